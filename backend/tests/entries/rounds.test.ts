import { beforeEach, expect, test } from 'vitest';
import { aDistance, aRound } from '../listings';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { runners } from './runners';
import { ANSWERS, entering } from './support';

const context = siteUnderTest();
const { attempt, enter, openRace } = entering(context);
const { runner, several, expectStatuses, sweepAt } = runners(context);
beforeEach(() => context.clock.freeze(TEST_NOW));

const EARLY_CLOSES = '2026-05-02T14:59:59.999Z';
const codeOf = async (race, form = {}) => (await attempt(race, form)).body.code ?? 'entered';

test("an entry goes to its distance's leading round unless it names one, and pays that round's fee", async () => {
  const [full, ten] = [aDistance(), aDistance({ label: '10km', feeYen: 5000 })];
  const early = aRound({ label: '早割', closesAt: EARLY_CLOSES, feeYen: 9000, distanceIds: [full.id] });
  const general = aRound();
  const late = aRound({ opensAt: '2026-07-01T00:00:00Z', closesAt: '2026-07-09T00:00:00Z' });
  const abroad = aRound({ method: 'elsewhere', eligibility: '海外在住', url: 'https://tour.example' });
  const race = await openRace({ distances: [full, ten], rounds: [early, general, late, abroad] });

  expect((await runner(race)).entry).toMatchObject({
    roundId: early.id,
    feeYen: 9000,
    round: { label: '早割' },
  });
  expect((await runner(race, { roundId: general.id })).entry.feeYen).toBe(12_000);
  expect((await runner(race, { distanceId: ten.id })).entry).toMatchObject({
    roundId: general.id,
    feeYen: 5000,
  });
  expect(await codeOf(race, { distanceId: ten.id, roundId: early.id })).toBe('not_found');
  for (const { id } of [late, abroad]) expect(await codeOf(race, { roundId: id })).toBe('not_open');
});

test('a round for residents needs a confirmation and an address in its prefectures', async () => {
  const race = await openRace({ rounds: [aRound({ eligibility: '奈良県在住', prefectureCodes: [29] })] });
  const address = { postalCode: '630-8501', prefectureCode: 29, city: '奈良市', street: '見本町1-1' };
  const form = { meetsEligibility: true, runner: { name: '見本 花子' }, address };
  const fieldOf = async (change) => (await attempt(race, { ...form, ...change })).body.field;
  expect(await fieldOf({ meetsEligibility: false })).toBe('meetsEligibility');
  expect(await fieldOf({ address: { ...address, prefectureCode: 27 } })).toBe('address.prefectureCode');
  const { as, entry } = await runner(race, form);
  expect(entry.address).toMatchObject({ prefectureCode: 29, city: '奈良市' });
  expect((await context.api('GET /me/runner', { as })).body).toMatchObject({
    address: entry.address,
    tshirtSize: ANSWERS.tshirtSize,
  });
});

test('a quota is set aside until its round closes, and what it leaves goes first to those who wait', async () => {
  const [local, general] = [aRound({ quota: 2, closesAt: EARLY_CLOSES }), aRound()];
  const race = await openRace({ rounds: [local, general] }, { capacity: 4 });
  const inGeneral = await several(3, race, { roundId: general.id, waitlist: true });
  await runner(race, { roundId: local.id });
  await expectStatuses(inGeneral, ['pending_payment', 'pending_payment', '#1']);

  context.clock.freeze(Date.parse(EARLY_CLOSES) + 1);
  expect(await codeOf(race)).toBe('full');
  await expectStatuses(inGeneral, ['pending_payment', 'pending_payment', 'offered']);
});

test('a quota caps its round, and the capacity caps quotas that add up to more', async () => {
  const [first, second] = [aRound({ quota: 2 }), aRound({ quota: 2 })];
  const race = await openRace({ rounds: [first, second] }, { capacity: 3 });
  const codes = [];
  for (const { id } of [second, second, first, first, first]) codes.push(await codeOf(race, { roundId: id }));
  expect(codes).toEqual(['entered', 'full', 'entered', 'entered', 'full']);
});

test('a freed place returns to its round, past somebody who has waited longer in another', async () => {
  const [first, second] = [aRound(), aRound()];
  const race = await openRace({ rounds: [first, second] }, { capacity: 1 });
  const holder = await runner(race, { roundId: second.id });
  const waiters = [
    await runner(race, { roundId: first.id, waitlist: true }),
    await runner(race, { roundId: second.id, waitlist: true }),
  ];
  await holder.cancel();
  await expectStatuses(waiters, ['#1', 'offered']);
  await sweepAt('2026-05-03T00:00:00Z');
  await expectStatuses(waiters, ['offered', 'expired']);
});

test('an entry in one round keeps its member out of the others', async () => {
  const [lottery, general] = [aRound({ method: 'lottery' }), aRound()];
  const race = await openRace({ rounds: [lottery, general] });
  const { as } = await runner(race, { roundId: lottery.id });
  expect((await enter(as, race, { roundId: general.id })).body.code).toBe('already_entered');
});

test.each([
  ['its own quota is used up', [{ quota: 1 }], null],
  ['the rest is set aside for residents', [{}, { quota: 2, eligibility: '町民' }], 3],
])('a row is full, and fails hasPlaces, once %s', async (_, rounds, capacity) => {
  const race = await openRace({ rounds: rounds.map((round) => aRound(round)) }, { capacity });
  const rows = async (query = '') =>
    (await context.api(`GET /races?limit=100${query}`)).body.items.filter(({ id }) => id === race.id);
  const HAS_PLACES = '&hasPlaces=true&includeUnknown=true';
  const holder = await runner(race);
  expect(await rows()).toMatchObject([{ isFull: true, distances: [{ placesLeft: 0 }] }]);
  expect(await rows(HAS_PLACES)).toEqual([]);
  await holder.cancel();
  expect(await rows(HAS_PLACES)).toMatchObject([{ isFull: false, distances: [{ placesLeft: 1 }] }]);
});
