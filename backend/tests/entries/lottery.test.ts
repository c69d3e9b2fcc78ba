import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { races } from '@backend/db/tables/catalogue';
import { raceRounds } from '@backend/db/tables/rounds';
import { drawRound } from '@backend/services/entries/drawing';
import { sweepEntries } from '@backend/tasks/sweepEntries';
import { aQuestion, aRound } from '../listings';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { companion, runners, theMember } from './runners';
import { ANSWERS, entering } from './support';

const context = siteUnderTest();
const { attempt, enter, openRace } = entering(context);
const { runner, several, expectStatuses, sweepAt } = runners(context);
beforeEach(() => context.clock.freeze(TEST_NOW));

const RESULT_AT = '2026-05-20T03:00:00.000Z';
const aLottery = (more = {}) =>
  aRound({ method: 'lottery', closesAt: '2026-05-10T14:59:59.999Z', resultAt: RESULT_AT, ...more });
const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');
const drawOf = async ({ id }) => (await context.api(`GET /rounds/${id}/draw`)).body;

async function inDrawnOrder(round, applicants) {
  const { order } = await drawOf(round);
  return order.map((number) => applicants.find(({ entry }) => entry.applicationNumber === number));
}

test('applying takes no place and no money, and shows the odds', async () => {
  const round = aLottery();
  const race = await openRace({ rounds: [round] }, { capacity: 2 });
  const [first, , , last] = await several(4, race);
  expect(last.entry).toMatchObject({
    status: 'applied',
    applicationNumber: 4,
    dueYen: 0,
    paymentDeadline: null,
    hasPass: false,
    round: { method: 'lottery', resultAt: RESULT_AT },
  });
  await last.cancel();
  expect((await first.read()).odds).toEqual({ applied: 3, places: 2 });
  expect((await context.api(`POST /entries/${first.entry.id}/pay-link`, first)).body.code).toBe(
    'nothing_to_pay',
  );
});

test('anybody can check the draw, which is made once at the result time', async () => {
  const [round, later] = [aLottery({ quota: 2 }), aRound({ opensAt: RESULT_AT })];
  const race = await openRace({ rounds: [round, later] }, { capacity: 3 });
  const published = await drawOf(round);
  expect(published).toMatchObject({ seed: null, order: null });
  const applicants = await several(6, race);

  await sweepAt(Date.parse(RESULT_AT) - 1);
  expect(await drawOf(round)).toEqual(published);
  context.clock.freeze(RESULT_AT);
  await Promise.all([sweepEntries(context.site), sweepEntries(context.site)]);

  const { seed, seedHash, order } = await drawOf(round);
  expect([seedHash, sha256(seed)]).toEqual([published.seedHash, published.seedHash]);
  expect(order).toEqual(
    [1, 2, 3, 4, 5, 6].sort((a, b) => sha256(`${seed}:${a}`).localeCompare(sha256(`${seed}:${b}`))),
  );
  const drawn = await inDrawnOrder(round, applicants);
  await expectStatuses(drawn, ['pending_payment', 'pending_payment', ...Array(4).fill('not_selected')]);
  expect(await drawn[0].read()).toMatchObject({
    paymentDeadline: '2026-05-27T14:59:59.999Z',
    dueYen: 12_000,
  });
  expect([await drawn[0].notices(), await drawn[5].notices()]).toEqual([
    ['applied', 'won'],
    ['applied', 'lost'],
  ]);
  expect((await drawn[0].pay()).hasPass).toBe(true);
  expect((await enter(drawn[5].as, race)).body).toMatchObject({
    status: 'pending_payment',
    roundId: later.id,
  });
  expect((await context.api(`GET /rounds/${later.id}/draw`)).status).toBe(404);
});

test('losers who asked to wait do so in the drawn order, and get the places that winners leave unpaid', async () => {
  const round = aLottery();
  const race = await openRace({ rounds: [round] }, { capacity: 1 });
  const applicants = await several(3, race, { waitlist: true });
  await sweepAt(RESULT_AT);
  const drawn = await inDrawnOrder(round, applicants);
  await expectStatuses(drawn, ['pending_payment', '#1', '#2']);
  await sweepAt('2026-05-31T00:00:00Z');
  await expectStatuses(drawn, ['expired', 'offered', '#1']);
});

test('losers pass to the next lottery at its fee, even where both are drawn at one instant', async () => {
  const general = aLottery();
  const local = aLottery({ quota: 1, feeYen: 8000, losersRoundId: general.id });
  const race = await openRace({ rounds: [general, local] }, { capacity: 3 });
  const applicants = await several(4, race, { roundId: local.id });
  await sweepAt(RESULT_AT);
  const [winner] = await inDrawnOrder(local, applicants);
  const passedOn = await inDrawnOrder(general, applicants);
  expect(await winner.read()).toMatchObject({ roundId: local.id, dueYen: 8000 });
  await expectStatuses(passedOn, ['pending_payment', 'pending_payment', 'not_selected']);
  expect(await passedOn[0].read()).toMatchObject({ roundId: general.id, dueYen: 12_000 });
});

test('a group wins or loses whole, and a winner whose option has run out is not charged for it', async () => {
  const round = aLottery();
  const parking = aQuestion({ options: [{ label: '利用する', feeYen: 1000, stock: 1 }] });
  const race = await openRace({ rounds: [round], questions: [parking] }, { capacity: 5 });
  const participants = [
    theMember({ answers: { questions: { parking: '利用する' } } }),
    companion('見本 次郎'),
  ];
  const couples = await several(3, race, { participants });
  await sweepAt(RESULT_AT);
  const results = await Promise.all((await inDrawnOrder(round, couples)).map(({ read }) => read()));
  expect(results.map(({ status, dueYen }) => [status, dueYen])).toEqual([
    ['pending_payment', 25_000],
    ['pending_payment', 24_000],
    ['not_selected', 0],
  ]);
  const [, second] = await inDrawnOrder(round, couples);
  expect((await context.api('GET /me/notices', second)).body.items[0].body).toContain('駐車場: 利用する');
  expect(results[1].participants[0].answers).toEqual({ ...ANSWERS, questions: {} });
});

test("with no result time it waits for an editor, who may give the organiser's list", async () => {
  const round = aLottery({ resultAt: null });
  const race = await openRace({ rounds: [round] }, { capacity: 2 });
  const applicants = await several(4, race);
  await expect(drawRound(context.site, round.id)).rejects.toMatchObject({ code: 'still_open' });
  await sweepAt('2026-06-01T00:00:00Z');
  await expect(drawRound(context.site, round.id, [1, 9])).rejects.toThrow(
    /not applications in this round: 9/,
  );
  await expect(drawRound(context.site, round.id, [1, 2, 3])).rejects.toThrow(
    /more winners than there are places/,
  );
  await expectStatuses(applicants, Array(4).fill('applied'));

  expect(await drawRound(context.site, round.id, [3])).toEqual({ won: 1, lost: 3 });
  await expectStatuses(applicants, ['not_selected', 'not_selected', 'pending_payment', 'not_selected']);
  expect(await drawOf(round)).toMatchObject({ isOrganisersList: true, order: { 0: 3, length: 4 } });
  await expect(drawRound(context.site, round.id)).rejects.toMatchObject({ code: 'already_drawn' });
});

test('a round that is drawn takes no more, and one that never is ends on race day', async () => {
  const drawnEarly = await openRace({ rounds: [aLottery({ closesAt: null, closesWhenFull: true })] });
  const forgotten = await runner(await openRace({ rounds: [aLottery({ resultAt: null })] }));
  await sweepAt(RESULT_AT);
  expect((await attempt(drawnEarly)).body.code).toBe('not_open');
  await sweepAt('2026-11-01T00:00:00Z');
  await expectStatuses([forgotten], ['not_selected']);
});

test('a mistyped year costs nobody their application, and closes no round for good', async () => {
  const { db } = context.site;
  const lastYear = {
    opensAt: '2025-04-01T00:00:00Z',
    closesAt: '2025-05-10T00:00:00Z',
    resultAt: '2025-05-20T00:00:00Z',
  };
  const [round, { opensAt, closesAt, resultAt }] = [aLottery(lastYear), aLottery()];
  const correct = (dates) => db.update(raceRounds).set(dates).where(eq(raceRounds.id, round.id));
  const race = await openRace({ rounds: [round] });
  await sweepAt(TEST_NOW);
  const spent = await drawOf(round);
  await correct({ opensAt, closesAt, resultAt });
  await sweepAt(TEST_NOW);
  expect((await drawOf(round)).seedHash).not.toBe(spent.seedHash);
  const applicant = await runner(race);

  await correct({ resultAt: lastYear.resultAt });
  await sweepAt(TEST_NOW);
  await db.update(races).set({ raceDate: '2025-11-01' }).where(eq(races.id, race.id));
  await sweepAt(TEST_NOW);
  await expectStatuses([applicant], ['applied']);
});
