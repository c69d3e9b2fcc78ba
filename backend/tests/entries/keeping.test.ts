import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { prepared, send } from '@backend/db/pipelined';
import { raceDistances } from '@backend/db/tables/catalogue';
import { entries } from '@backend/db/tables/entries';
import { recordPayment } from '@backend/services/entries/payments';
import { fullPools, lockForEditing, POOL_TOTALS } from '@backend/services/entries/places';
import { sweepEntries } from '@backend/tasks/sweepEntries';
import { takenPlaces } from '@domain/entries/capacity';
import { distancePool, eventPool } from '@domain/entries/entryRecord';
import { isoInstant } from '@domain/time';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { entering, RUNNER } from './support';
import { entrantsOf } from './asEditor';

const context = siteUnderTest();
const { api, clock, member } = context;
const { attempt, enter, entered, openEvent, openRace } = entering(context);
beforeEach(() => clock.freeze(TEST_NOW));

const LATER = '2026-05-12T00:00:00Z';

describe('cancelling', () => {
  test('frees the place once, and lets the member enter anew', async () => {
    const race = await openRace({}, { capacity: 1 });
    const { as, cancel } = await entered(race);
    const twice = await Promise.all([cancel(), cancel()]);
    expect(twice.map(({ body }) => body.status)).toEqual(['cancelled', 'cancelled']);
    expect([(await enter(as, race)).status, (await attempt(race)).status]).toEqual([201, 409]);
  });

  test('an expired entry frees no second place', async () => {
    const race = await openRace({}, { capacity: 1 });
    const { cancel } = await entered(race);
    clock.freeze(LATER);
    await entered(race);
    expect((await cancel()).body.status).toBe('cancelled');
    expect((await attempt(race)).body.code).toBe('full');
  });

  test.each([
    ['a race', () => openRace(), '2026-11-01T00:00:00+09:00'],
    ['an event', () => openEvent(), '2026-05-21T19:00:00+09:00'],
  ])('ends as %s begins', async (_kind, open, start) => {
    const { cancel } = await entered(await open());
    clock.freeze(start);
    expect((await cancel()).body.code).toBe('too_late');
    clock.freeze(Date.parse(start) - 1);
    expect((await cancel()).status).toBe(200);
  });
});

test.each([
  'GET /entries/ID',
  'GET /entries/ID/pass',
  'POST /entries/ID/cancel',
  'POST /entries/ID/pay-link',
])('%s does not find the entry of another member', async (route) => {
  const { entry, reread } = await entered(await openRace());
  await recordPayment(context.site, { entryId: entry.id });
  const { body } = await api(route.replace('ID', entry.id), { as: await member() });
  expect([body.code, (await reread()).status]).toEqual(['not_found', 'paid']);
});

test("a member's entries and applications come in pages by date, past ones included", async () => {
  const as = await member();
  const [camp, june, sameDay, november] = [
    await openEvent({ startDate: '2026-05-21', endDate: '2026-06-02' }),
    await openRace({ raceDate: '2026-06-01' }),
    await openEvent({ startDate: '2026-06-01' }),
    await openRace(),
  ];
  for (const listing of [november, june, sameDay, camp]) {
    clock.freeze(clock.now() + 1);
    await enter(as, listing);
  }
  await entered(june);
  clock.freeze('2026-07-01T00:00:00Z');

  const list = async (query) => (await api(`GET /me/entries?${query}`, { as })).body;
  const listed = ({ items }) => items.map(({ raceId, eventId }) => raceId ?? eventId);
  const first = await list('limit=2');
  const second = await list(`limit=2&cursor=${first.nextCursor}`);
  expect([...listed(first), ...listed(second)]).toEqual([camp.id, june.id, sameDay.id, november.id]);
  expect([first.items[0].status, second.nextCursor]).toEqual(['expired', null]);
  expect(listed(await list('dateFrom=2026-06-02'))).toEqual([camp.id, november.id]);
  expect(listed(await list('dateFrom=0000-01-01'))).toHaveLength(4);
  expect(await list('cursor=forged')).toEqual({ items: [], nextCursor: null });
});

test('places are counted alike before and after a sweep', async () => {
  const { db } = context.site;
  const [race, event] = [await openRace({}, { capacity: 2 }), await openEvent({ capacity: 1, feeYen: 0 })];
  const [paid, unpaid] = [await entered(race), await entered(race), await entered(event)];
  await recordPayment(context.site, { entryId: paid.entry.id });
  const pools = [distancePool(race.distances[0].id), eventPool(event.id)];
  async function places() {
    const totals = await send(db, prepared('', POOL_TOTALS), {
      poolIds: pools,
      now: isoInstant(clock.now()),
    });
    const held = new Map(totals.map((pool) => [pool.id, takenPlaces(pool)]));
    const full = await fullPools(db, clock.now());
    return pools.map((pool) => `${held.get(pool)}${full.has(pool) ? ' full' : ''}`);
  }

  expect(await places()).toEqual(['2 full', '1 full']);
  clock.freeze(LATER);
  expect(await places()).toEqual(['1', '1 full']);
  await Promise.all([sweepEntries(context.site), sweepEntries(context.site)]);
  expect(await places()).toEqual(['1', '1 full']);
  expect(await db.select().from(entries).where(eq(entries.id, unpaid.entry.id))).toMatchObject([
    { status: 'expired' },
  ]);
});

test('an entry waits for a capacity cut that holds the lock, and is judged by the new capacity', async () => {
  const race = await openRace({}, { capacity: 5 });
  const [, as] = [await entered(race), await member()];
  const [{ id }] = race.distances;
  let reply;
  await context.site.db.transaction(async (tx) => {
    await lockForEditing(tx, [`race:${race.id}`], clock.now());
    reply = enter(as, race);
    await sleep(200);
    await tx.update(raceDistances).set({ capacity: 1 }).where(eq(raceDistances.id, id));
  });
  expect((await reply).body.code).toBe('full');
});

test('deleting an account frees its places, wipes its details and keeps the money owed', async () => {
  const race = await openRace({ asksRunnerDetails: true }, { capacity: 1 });
  const { as, entry } = await entered(race, { runner: RUNNER });
  await recordPayment(context.site, { entryId: entry.id });
  expect((await api('DELETE /me', { as })).status).toBe(204);

  const items = await entrantsOf(context.site, race.id);
  expect(items).toMatchObject([
    { status: 'cancelled', userId: null, memberEmail: null, runner: null, refundDueYen: 12_000 },
  ]);
  expect(items[0].answers).toEqual({});
  expect((await attempt(race, { runner: RUNNER })).status).toBe(201);
});
