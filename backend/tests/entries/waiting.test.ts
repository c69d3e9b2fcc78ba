import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { raceDistances } from '@backend/db/tables/catalogue';
import { closeAccount } from '@backend/services/account';
import { aRound } from '../listings';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { companion, DAY, HOUR, runners, theMember } from './runners';
import { entering } from './support';

const context = siteUnderTest();
const { attempt, enter, openEvent, openRace } = entering(context);
const { runner, several, expectStatuses, sweepAt } = runners(context);
beforeEach(() => context.clock.freeze(TEST_NOW));

const NOW = Date.parse(TEST_NOW);
const WAIT = { waitlist: true };

describe.each([
  ['race', (more = {}) => openRace(more, { capacity: 1 })],
  ['event', (more = {}) => openEvent({ capacity: 1, ...more })],
])('a full %s', (_, open) => {
  test('says Full, and keeps a queue that one can leave', async () => {
    const listing = await open();
    const all = await several(4, listing, WAIT);
    expect((await attempt(listing)).body.code).toBe('full');
    expect(all[3].entry).toMatchObject({ status: 'waitlisted', waitingPosition: 3, dueYen: 0 });
    await all[1].cancel();
    await expectStatuses(all, ['pending_payment', 'cancelled', '#1', '#2']);
  });

  test('has no queue where the editor turned it off', async () => {
    const listing = await open({ hasWaitingList: false });
    const holder = await runner(listing);
    await holder.pay();
    expect([(await attempt(listing, WAIT)).body.code, (await holder.release()).code]).toEqual([
      'full',
      'cannot_release',
    ]);
  });

  test('offers a freed place for 24 hours, before any newcomer, and then passes it on', async () => {
    const listing = await open();
    const [holder, slow, quick] = await several(3, listing, WAIT);
    expect((await slow.accept()).code).toBe('no_offer');
    await holder.cancel();
    expect(Date.parse((await slow.read()).offerExpiresAt)).toBe(NOW + DAY);
    context.clock.freeze(NOW + DAY + 1);
    expect((await slow.read()).status).toBe('expired');
    expect([(await slow.accept()).code, (await attempt(listing)).body.code]).toEqual(['no_offer', 'full']);

    const accepted = await quick.accept();
    expect(accepted).toMatchObject({
      status: 'pending_payment',
      paymentDeadline: '2026-05-09T14:59:59.999Z',
    });
    expect(await quick.accept()).toEqual(accepted);
    expect((await quick.pay()).status).toBe('paid');
    expect(await slow.notices()).toEqual(['waitlisted', 'offered', 'offer_lapsed']);
    expect((await enter(slow.as, listing, WAIT)).body.waitingPosition).toBe(1);
  });

  test('lets a paid runner release the place, which is theirs until the next has paid', async () => {
    const listing = await open();
    const [holder, next] = await several(2, listing, WAIT);
    expect((await holder.release()).code).toBe('cannot_release');
    await holder.pay();
    await holder.release();
    await next.accept();
    await expectStatuses([holder, next], ['paid', 'pending_payment']);
    await next.pay();
    expect(await holder.read()).toMatchObject({
      status: 'cancelled',
      endReason: 'handed_on',
      hasPass: false,
      refundDueYen: holder.entry.feeYen,
    });
    expect([(await holder.takeBack()).code, (await attempt(listing)).body.code]).toEqual([
      'handed_on',
      'full',
    ]);
  });
});

async function released(waiters: number) {
  const race = await openRace({}, { capacity: 1 });
  const [holder, ...others] = await several(1 + waiters, race, WAIT);
  await holder.pay();
  await holder.release();
  return { race, holder, others };
}

test('a release that is taken back returns its successor to the head of the queue', async () => {
  const { holder, others } = await released(2);
  await others[0].accept();
  expect(await holder.takeBack()).toMatchObject({ status: 'paid', releasedAt: null, hasPass: true });
  await expectStatuses(others, ['#1', '#2']);
  expect(await others[0].read()).toMatchObject({ dueYen: 0, paymentDeadline: null });
});

test('a released place waits for somebody to join, and passes on when they let it go', async () => {
  const { race, holder } = await released(0);
  const others = await several(2, race, WAIT);
  expect(others[0].entry.status).toBe('offered');
  await others[0].cancel();
  await expectStatuses([holder, ...others], ['paid', 'cancelled', 'offered']);
});

test('a successor keeps the one place when its releaser cancels or deletes their account', async () => {
  const { holder, others } = await released(2);
  await closeAccount(context.site, holder.as.id);
  await expectStatuses(others, ['offered', '#1']);
  await others[0].accept();
  await others[0].pay();
  await expectStatuses(others, ['paid', '#1']);
});

test('an unpaid place is kept three days for its member, whose "enter again" passes the queue', async () => {
  const race = await openRace({}, { capacity: 2 });
  const [gone, back, ...waiters] = await several(4, race, WAIT);
  await sweepAt(Date.parse(gone.entry.paymentDeadline) + 3 * DAY);
  await expectStatuses([gone, ...waiters], ['expired', '#1', '#2']);
  expect((await enter(back.as, race, { enterAgain: true })).body.status).toBe('pending_payment');
  await sweepAt(Date.parse(gone.entry.paymentDeadline) + 3 * DAY + 1);
  await expectStatuses(waiters, ['offered', '#1']);
});

test('nobody passes a group that needs two places, and a raised capacity reaches the queue', async () => {
  const race = await openRace({}, { capacity: 2 });
  const [holder] = await several(2, race);
  const couple = await runner(race, { ...WAIT, participants: [theMember(), companion('見本 次郎')] });
  const single = await runner(race, WAIT);
  await holder.cancel();
  await expectStatuses([couple, single], ['#1', '#2']);
  expect((await attempt(race)).body.code).toBe('full');
  await context.site.db.update(raceDistances).set({ capacity: 3 }).where(eq(raceDistances.raceId, race.id));
  await sweepAt(NOW);
  await expectStatuses([couple, single], ['offered', '#1']);
});

test('waiting, offers, releases and changes end at the change deadline', async () => {
  const deadline = NOW + 5 * HOUR;
  const race = await openRace({ changeDeadline: new Date(deadline).toISOString() }, { capacity: 2 });
  const [paid, leaving, offered, waiter] = await several(4, race, WAIT);
  await paid.pay();
  await leaving.cancel();
  expect(Date.parse((await offered.read()).offerExpiresAt)).toBe(deadline);
  await sweepAt(deadline + 1);
  await expectStatuses([offered, waiter], ['expired', 'not_selected']);
  expect([(await paid.release()).code, (await paid.change({})).code]).toEqual(['too_late', 'too_late']);
  await runner(race);
  expect((await attempt(race, WAIT)).body.code).toBe('full');
});

test('a release that nobody has taken ends at the change deadline, and its runner is told', async () => {
  const { holder } = await released(0);
  await sweepAt(Date.parse(holder.entry.changeDeadline) + 1);
  expect(await holder.read()).toMatchObject({ status: 'paid', releasedAt: null });
  expect((await holder.notices()).at(-1)).toBe('release_ended');
});

describe('a race with an early round and a general one', () => {
  async function fullAfterEarlyRound() {
    const [early, general] = [aRound({ closesAt: '2026-05-02T14:59:59.999Z' }), aRound()];
    const race = await openRace({ rounds: [early, general] }, { capacity: 2 });
    const holders = await several(2, race, { roundId: early.id });
    const waiter = await runner(race, { ...WAIT, roundId: general.id });
    return { race, early, holders, waiter };
  }

  test('offers a released place in its own round first, and else to whoever waits in the other', async () => {
    const { race, early, holders, waiter } = await fullAfterEarlyRound();
    const earlyWaiter = await runner(race, { ...WAIT, roundId: early.id });
    await holders[0].pay();
    await holders[0].release();
    await expectStatuses([earlyWaiter, waiter], ['offered', '#1']);
    await earlyWaiter.cancel();
    await waiter.accept();
    await waiter.pay();
    expect(await holders[0].read()).toMatchObject({ endReason: 'handed_on', refundDueYen: 12_000 });
    expect((await attempt(race)).body.code).toBe('full');
  });

  test('gives "Enter again" the place that is kept in the closed round, ahead of the queue', async () => {
    const { race, holders, waiter } = await fullAfterEarlyRound();
    await sweepAt(Date.parse(holders[0].entry.paymentDeadline) + 1);
    const again = await enter(holders[0].as, race, { ...WAIT, enterAgain: true });
    expect(again.body.status).toBe('pending_payment');
    await expectStatuses([...holders, waiter], ['cancelled', 'expired', '#1']);
  });
});

test('"Enter again" keeps a released place that was accepted and not paid for in time', async () => {
  const race = await openRace({}, { capacity: 1 });
  const [holder, successor, next] = await several(3, race, WAIT);
  await holder.pay();
  await holder.release();
  await sweepAt(Date.parse((await successor.accept()).paymentDeadline) + 1);
  expect((await enter(successor.as, race, { enterAgain: true })).body.status).toBe('pending_payment');
  await expectStatuses([holder, next], ['paid', '#1']);
  await successor.pay();
  await expectStatuses([holder, next], ['cancelled', '#1']);
});
