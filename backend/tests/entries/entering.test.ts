import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { raceDistances, races } from '@backend/db/tables/catalogue';
import { aDistance } from '../listings';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { ANSWERS, entering, formFor, withKey } from './support';

const context = siteUnderTest();
const { api, clock, member } = context;
const { attempt, enter, entered, openRace } = entering(context);
beforeEach(() => clock.freeze(TEST_NOW));

const DEADLINE = '2026-05-08T14:59:59.999Z';
const AFTER_DEADLINE = '2026-05-08T15:00:00.000Z';

describe('a race entry', () => {
  test('is pending until the end of the seventh day, and reads back the same', async () => {
    const race = await openRace(
      { terms: '雨天決行', prefectureCode: 14, town: '鎌倉市', venue: '港公園' },
      { distanceKm: 21.0975 },
    );
    const { as, entry, reread } = await entered(race);
    expect(entry).toMatchObject({
      userId: as.id,
      raceId: race.id,
      distanceId: race.distances[0].id,
      eventId: null,
      status: 'pending_payment',
      paymentDeadline: DEADLINE,
      answers: ANSWERS,
      bibNumber: null,
      feeYen: 12_000,
      terms: '雨天決行',
      hasPass: false,
      listing: {
        name: race.name,
        date: '2026-11-01',
        startTime: '09:00',
        townEn: 'Kamakura',
        venue: '港公園',
        distanceKm: 21.0975,
      },
    });
    expect(await reread()).toEqual(entry);
    expect((await api('GET /me/entries', { as })).body).toEqual({ items: [entry], nextCursor: null });
  });

  test('keeps the fee and terms that were agreed to, and shows the race as it stands', async () => {
    const race = await openRace();
    const as = await member();
    const { body: entry } = await enter(as, race, {}, { 'accept-language': 'ja' });
    expect(entry.terms).toContain('交通ルール');

    const { db } = context.site;
    await db
      .update(races)
      .set({ terms: 'new', disruption: 'moved', notice: '延期' })
      .where(eq(races.id, race.id));
    await db.update(raceDistances).set({ feeYen: 1 }).where(eq(raceDistances.raceId, race.id));
    expect((await api(`GET /entries/${entry.id}`, { as })).body).toMatchObject({
      feeYen: 12_000,
      terms: entry.terms,
      listing: { disruption: 'moved', notice: '延期' },
    });
  });

  test('is refused if the fee is not the one that was shown', async () => {
    const race = await openRace();
    expect((await attempt(race, { shownFeeYen: 9000 })).body.code).toBe('fee_changed');
    expect((await attempt(race, { shownFeeYen: 12_000 })).status).toBe(201);
  });

  test('must be paid by the start of race day, and is not taken after it', async () => {
    const race = await openRace({ raceDate: '2026-05-03' });
    expect((await entered(race)).entry.paymentDeadline).toBe('2026-05-02T15:00:00.000Z');
    clock.freeze('2026-05-03T00:00:00.001+09:00');
    expect((await attempt(race)).body.code).toBe('not_open');
  });

  test('is paid at once when it is free', async () => {
    const { entry } = await entered(await openRace({}, { feeYen: 0 }));
    expect(entry).toMatchObject({ status: 'paid', paymentDeadline: null, bibNumber: '1', hasPass: true });
  });

  test.each([
    ['2026-04-01T00:59:59.999Z', 409],
    ['2026-04-01T01:00:00.000Z', 201],
    ['2026-06-30T14:59:59.999Z', 201],
    ['2026-06-30T15:00:00.000Z', 409],
  ])('at %s gets %i', async (now, status) => {
    clock.freeze(now);
    expect((await attempt(await openRace())).status).toBe(status);
  });

  test.each([
    [{ entryClosesAt: null }, {}, 'not been announced'],
    [{ disruption: 'cancelled' }, {}, 'cancelled'],
    [{ disruption: 'moved' }, {}, 'moved'],
    [{ withdrawn: true }, {}, 'no longer listed'],
    [{ enteredElsewhere: true }, {}, "organiser's site"],
    [{}, { feeYen: null }, 'fee is not announced'],
  ])('is not open with %j %j', async (race, distance, cause) => {
    const { status, body } = await attempt(await openRace(race, distance));
    expect([status, body]).toEqual([409, { code: 'not_open', message: expect.stringContaining(cause) }]);
  });

  test("needs a distance of that very race, or an event, and a member's token", async () => {
    const [race, other] = [await openRace(), await openRace()];
    expect((await attempt(race, { distanceId: other.distances[0].id })).status).toBe(404);
    expect((await attempt({ id: 'nothing' })).status).toBe(404);
    expect((await attempt(race, { distanceId: undefined })).body.field).toBe('distanceId');
    expect((await attempt(race, { eventId: 'both' })).body.field).toBe('eventId');
    expect((await api('POST /entries', { body: formFor(race) })).status).toBe(401);
  });
});

describe('refusals', () => {
  test('come in order: replay, already entered, not open, full', async () => {
    const race = await openRace({ entryClosesAt: '2026-05-02T00:00:00Z' }, { capacity: 1 });
    const as = await member();
    const first = await enter(as, race, {}, withKey('one'));
    expect(await attempt(race)).toMatchObject({ status: 409, body: { code: 'full', message: 'Full' } });

    clock.freeze('2026-05-03T00:00:00Z');
    expect(await enter(as, race, {}, withKey('one'))).toMatchObject({ status: 201, body: first.body });
    expect((await enter(as, race, {}, withKey('two'))).body.code).toBe('already_entered');
    expect((await attempt(race)).body.code).toBe('not_open');
  });

  test("a key is one member's, for one request, and a refusal does not use it up", async () => {
    const race = await openRace();
    const [as, other] = [await member(), await member()];
    expect((await enter(as, race, { agreedToTerms: false }, withKey('k'))).status).toBe(400);
    expect((await enter(as, race, {}, withKey('k'))).status).toBe(201);
    expect((await enter(as, race, { answers: { ...ANSWERS, tshirtSize: 'S' } }, withKey('k'))).status).toBe(
      422,
    );
    expect((await enter(as, await openRace(), {}, withKey('k'))).body.code).toBe('key_reused');
    expect((await enter(other, race, {}, withKey('k'))).body.userId).toBe(other.id);
  });
});

describe('an unpaid entry', () => {
  test('expires at its deadline and keeps its place for three more days, with no sweep', async () => {
    const race = await openRace({}, { capacity: 1 });
    const { reread } = await entered(race);
    clock.freeze(DEADLINE);
    expect([(await reread()).status, (await attempt(race)).status]).toEqual(['pending_payment', 409]);
    clock.freeze(AFTER_DEADLINE);
    expect([(await reread()).status, (await attempt(race)).status]).toEqual(['expired', 409]);
    clock.freeze('2026-05-11T14:59:59.999Z');
    expect((await attempt(race)).status).toBe(409);
    clock.freeze('2026-05-11T15:00:00.000Z');
    expect((await attempt(race)).status).toBe(201);
  });

  test('blocks a plain second entry, and is cancelled only by an "enter again" that succeeds', async () => {
    const race = await openRace({ distances: [aDistance(), aDistance({ capacity: 0 })] });
    const { as, reread } = await entered(race);
    expect((await enter(as, race, { enterAgain: true })).body.code).toBe('already_entered');

    clock.freeze(AFTER_DEADLINE);
    expect((await enter(as, race)).body.code).toBe('entry_expired');
    expect((await enter(as, race, { enterAgain: true, distanceId: race.distances[1].id })).body.code).toBe(
      'full',
    );
    expect((await reread()).status).toBe('expired');
    expect((await enter(as, race, { enterAgain: true })).body.paymentDeadline).toBe(
      '2026-05-16T14:59:59.999Z',
    );
    expect((await reread()).status).toBe('cancelled');
  });
});
