import { eq, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { users } from '@backend/db/tables/accounts';
import { attachResults } from '@backend/portal/results';
import { recordPayment } from '@backend/services/entries/payments';
import { aDistance, aRace, aTeam, publish } from '../listings';
import { siteUnderTest, TEST_NOW } from '../testSite';
import {
  aResult,
  callAsPortal,
  enter,
  PORTAL_SECRET,
  publishRace,
  reportResults,
  setVerified,
} from './support';

const context = siteUnderTest({ portalSecret: PORTAL_SECRET });
const { api, clock } = context;
let member;

beforeEach(async () => {
  clock.freeze(TEST_NOW);
  member = await context.member();
});

const records = async () => (await api('GET /me/records', { as: member })).body.items;
const summary = async () => (await api('GET /me/summary', { as: member })).body;
const reportActivity = (figures) =>
  callAsPortal(context, 'activity', { items: [{ email: member.email, ...figures }] });

describe('records', () => {
  it('show the race, the times and the splits, to their owner only', async () => {
    const half = aDistance({ label: 'ハーフ', distanceKm: 21.0975 });
    const race = await publishRace(context, { raceDate: '2026-03-01', distances: [aDistance(), half] });
    const splits = [
      { km: 5, timeSec: 1500 },
      { km: 10, timeSec: 3010 },
    ];
    const times = { distanceKm: 21.1, netTimeSec: 6400, grossTimeSec: 6520 };
    await reportResults(
      context,
      aResult({ email: member.email.toUpperCase() }, race, { ...times, splits: splits.toReversed() }),
    );

    const [record] = await records();
    expect(record).toMatchObject({
      ...times,
      splits,
      raceName: race.name,
      raceDate: '2026-03-01',
      prefectureCode: 13,
      distanceId: half.id,
    });
    expect((await api(`GET /me/records/${record.id}`, { as: member })).body).toEqual(record);
    expect((await api(`GET /me/records/${record.id}`, { as: await context.member() })).status).toBe(404);
  });

  it('are corrected in place: what is left out stays, and null clears', async () => {
    const race = await publishRace(context);
    const first = aResult(member, race, {
      netTimeSec: 14_000,
      grossTimeSec: 14_500,
      splits: [{ km: 5, timeSec: 1500 }],
    });
    expect(await reportResults(context, first)).toEqual({ created: 1, updated: 0 });
    const [{ id }] = await records();
    expect(
      await reportResults(
        context,
        aResult(member, race, { distanceKm: 30, netTimeSec: 13_900, splits: null }),
      ),
    ).toEqual({ created: 0, updated: 1 });
    expect(await records()).toMatchObject([
      { id, distanceKm: 30, distanceId: null, netTimeSec: 13_900, grossTimeSec: 14_500, splits: null },
    ]);
  });

  it('wait for their address to be verified', async () => {
    await setVerified(context, member, false);
    await reportResults(context, aResult(member, await publishRace(context)));
    await attachResults(context.site.db, member.id);
    expect(await records()).toEqual([]);
    expect((await summary()).mileagePoints).toBe(0);
    await setVerified(context, member, true);
    expect(await records()).toHaveLength(1);
  });

  it('page through 500, the latest first, with none lost among equal dates', async () => {
    const races = Array.from({ length: 500 }, (_, index) =>
      aRace({ raceDate: `${2000 + (index % 7)}-03-01` }),
    );
    await publish(context, { races });
    await reportResults(context, ...races.map((race) => aResult(member, race)));
    const listed = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await api(`GET /me/records?limit=100&cursor=${cursor}`, { as: member });
      listed.push(...body.items);
      cursor = body.nextCursor;
    }
    const dates = listed.map(({ raceDate }) => raceDate);
    expect(new Set(listed.map(({ id }) => id)).size).toBe(500);
    expect(dates).toEqual(
      races
        .map(({ raceDate }) => raceDate)
        .sort()
        .reverse(),
    );
  });

  it.each(['x', '0000-01-01_a', '2026-02-30_a', '2026-01-01_%00'])('refuse the cursor %s', async (cursor) => {
    expect((await api(`GET /me/records?cursor=${cursor}`, { as: member })).status).toBe(400);
  });
});

describe('the summary', () => {
  it('starts at nothing, with the distance unknown', async () => {
    expect(await summary()).toMatchObject({
      mileagePoints: 0,
      rewardPoints: 0,
      membershipStage: 'regular',
      month: '2026-05',
      monthDistanceKm: null,
    });
  });

  it('derives points from finished kilometres and money kept', async () => {
    const races = [aRace({ distances: [aDistance({ feeYen: 5550 })] }), aRace(), aRace(), aRace()];
    await publish(context, { races });
    await reportResults(
      context,
      ...races.map((race, index) => aResult(member, race, { finished: index > 0 })),
    );
    const [paid, refunded] = await Promise.all(races.slice(0, 3).map((race) => enter(context, member, race)));
    for (const { id } of [paid, refunded]) await recordPayment(context.site, { entryId: id });
    await api(`POST /entries/${refunded.id}/cancel`, { as: member });
    expect(await summary()).toMatchObject({
      mileagePoints: 126,
      rewardPoints: 55,
      membershipStage: 'silver',
    });
  });

  it('prefers each figure that was reported', async () => {
    await reportActivity({ mileagePoints: 320 });
    await reportActivity({ rewardPoints: 7 });
    expect(await summary()).toMatchObject({ mileagePoints: 320, rewardPoints: 7, membershipStage: 'gold' });
    await reportActivity({ mileagePoints: null, membershipStage: 'platinum' });
    expect(await summary()).toMatchObject({ mileagePoints: 0, rewardPoints: 7, membershipStage: 'platinum' });
  });

  it("shows only the distance of Tokyo's present month", async () => {
    await reportActivity({ month: '2026-05', monthDistanceKm: 84.26 });
    await reportActivity({ month: '2026-04', monthDistanceKm: 200 });
    clock.freeze('2026-05-31T23:59:59+09:00');
    expect((await summary()).monthDistanceKm).toBe(84.3);
    clock.freeze('2026-06-01T00:00:00+09:00');
    expect(await summary()).toMatchObject({ month: '2026-06', monthDistanceKm: null });
  });
});

it("deletes all of a member's data with the member", async () => {
  const [race, earlierRace, team] = [aRace(), aRace(), aTeam()];
  await publish(context, { races: [race, earlierRace], teams: [team] });
  await setVerified(context, member, false);
  await reportResults(context, aResult(member, earlierRace));
  await setVerified(context, member, true);
  await attachResults(context.site.db, member.id);
  await reportResults(context, aResult(member, race));
  await reportActivity({ rewardPoints: 1, month: '2026-05', monthDistanceKm: 1 });
  await api('PUT /me/clips', { as: member, body: { raceId: race.id } });
  await api('PUT /me/topics', { as: member, body: { news: false } });
  await api('PUT /me/device-token', { as: member, body: { token: 'phone', platform: 'android' } });
  await api('POST /team-requests', { as: member, body: { teamId: team.id } });
  const [{ id }] = (await api('GET /me/reminders', { as: member })).body.items;
  await api('PUT /me/reminders/report', {
    as: member,
    body: { token: 'phone', scheduled: [], delivered: [id] },
  });

  const tables =
    'race_records plans topic_choices device_tokens reminder_deliveries activity_figures month_distances team_requests';
  const traces = () =>
    Promise.all(
      tables.split(' ').map(async (table) => {
        const { rows } = await context.site.db.execute(
          sql`select 1 from ${sql.identifier(table)} t where strpos(t::text, ${member.id}) + strpos(t::text, ${member.email}) > 0`,
        );
        return rows.length;
      }),
    );
  expect(await traces()).toEqual([2, 1, 1, 1, 1, 1, 1, 1]);
  await context.site.db.delete(users).where(eq(users.id, member.id));
  expect(await traces()).toEqual([0, 0, 0, 0, 0, 0, 0, 0]);
});
