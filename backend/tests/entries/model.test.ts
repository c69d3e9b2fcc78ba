// Random sequences of what members, payments and the clock can do, against a reference that counts and keeps no locks.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listEntrants } from '@backend/services/entries/entrants';
import { recordPayment } from '@backend/services/entries/payments';
import { distancePool, heldPlaces } from '@backend/services/entries/places';
import { sweepEntries } from '@backend/tasks/sweepEntries';
import { aDistance } from '../listings';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { entering, withKey } from './support';

const context = siteUnderTest();
const { enter, openRace } = entering(context);

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const CAPACITIES = [2, 1];
const FEE = 12_000;
const CLOSES = Date.parse('2026-06-04T12:00:00+09:00');
const RACE_DAY = Date.parse('2026-06-08T00:00:00+09:00');

function referenceDesk() {
  const entries = [];
  const desk = { now: Date.parse(TEST_NOW), entries, statusOf, heldIn, enter: admit, pay, cancel };

  function statusOf(entry) {
    return entry.status === 'pending_payment' && desk.now > entry.deadline ? 'expired' : entry.status;
  }
  function heldIn(distance) {
    return entries.filter((entry) => entry.distance === distance && /paid|pending/.test(statusOf(entry)))
      .length;
  }
  const isFull = (distance) => heldIn(distance) >= CAPACITIES[distance];

  function admit({ who, distance, key, enterAgain }) {
    const original = entries.find((entry) => entry.who === who && entry.key === key);
    if (original) return original.distance === distance ? original : 'key_reused';
    const standing = entries.find((entry) => entry.who === who && entry.status !== 'cancelled');
    if (standing && statusOf(standing) !== 'expired') return 'already_entered';
    if (standing && !enterAgain) return 'entry_expired';
    if (desk.now > CLOSES) return 'not_open';
    if (isFull(distance)) return 'full';
    if (standing) standing.status = 'cancelled';
    const midnight = desk.now - ((desk.now + 9 * HOUR) % DAY);
    const deadline = Math.min(midnight + 8 * DAY - 1, RACE_DAY);
    entries.push({ who, distance, key, deadline, status: 'pending_payment', received: 0 });
    return entries.at(-1);
  }

  function pay(entry, paidAt) {
    if (entry.received) return;
    entry.received = FEE;
    const hasPlace =
      statusOf(entry) === 'pending_payment' || (statusOf(entry) === 'expired' && !isFull(entry.distance));
    if (hasPlace && paidAt <= entry.deadline) entry.status = 'paid';
  }

  function cancel(entry) {
    if (desk.now < RACE_DAY) entry.status = 'cancelled';
  }
  return desk;
}

const step = (kind: string, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });
const which = fc.nat();
const steps = fc.array(
  fc.oneof(
    {
      weight: 6,
      arbitrary: step('enter', {
        who: fc.nat(4),
        distance: fc.nat(1),
        key: fc.nat(9),
        enterAgain: fc.boolean(),
      }),
    },
    { weight: 1, arbitrary: step('retry', { which }) },
    { weight: 1, arbitrary: step('pay', { which, daysAgo: fc.constantFrom(0, 3) }) },
    { weight: 2, arbitrary: step('pay', { which, daysAgo: fc.constant(60), among: fc.constant('expired') }) },
    { weight: 2, arbitrary: step('cancel', { which }) },
    { weight: 2, arbitrary: step('wait', { hours: fc.constantFrom(5, 190) }) },
    { weight: 1, arbitrary: step('reachDeadline', { which, past: fc.nat(1) }) },
    { weight: 1, arbitrary: step('sweep') },
  ),
  { minLength: 25, maxLength: 45, size: 'max' },
);

async function play(sequence) {
  const { site, clock, api } = context;
  const model = referenceDesk();
  const members = await site.portal.accounts.enrol(5);
  const race = await openRace({
    raceDate: '2026-06-08',
    entryClosesAt: new Date(CLOSES).toISOString(),
    distances: CAPACITIES.map((capacity) => aDistance({ capacity })),
  });

  const pools = race.distances.map(({ id }) => distancePool(id));

  async function submit(request) {
    const { who, distance, key, enterAgain } = request;
    const form = { distanceId: race.distances[distance].id, enterAgain };
    const { body } = await enter(members[who], race, form, withKey(`key-${key}`));
    const expected = model.enter(request);
    expect(body.code ?? body.id).toBe(typeof expected === 'string' ? expected : (expected.id ??= body.id));
  }

  for (const action of sequence) {
    clock.freeze(model.now);
    const candidates = model.entries.filter((item) => !action.among || model.statusOf(item) === action.among);
    const entry = candidates[action.which % candidates.length];
    if (action.kind === 'enter') await submit(action);
    if (action.kind === 'sweep') await sweepEntries(site);
    if (action.kind === 'wait') model.now += action.hours * HOUR;
    if (entry && action.kind === 'retry') await submit(entry);
    if (entry && action.kind === 'reachDeadline')
      model.now = Math.max(model.now, entry.deadline + action.past);
    if (entry && action.kind === 'pay') {
      const paidAt = model.now - action.daysAgo * DAY;
      await recordPayment(site, { entryId: entry.id, paidAt: new Date(paidAt).toISOString() });
      model.pay(entry, paidAt);
    }
    if (entry && action.kind === 'cancel') {
      await api(`POST /entries/${entry.id}/cancel`, { as: members[entry.who] });
      model.cancel(entry);
    }

    clock.freeze(model.now);
    const { items } = await listEntrants(site, { raceId: race.id }, { limit: 100 });
    const actual = items.map((item) => [
      item.id,
      item.status,
      Date.parse(item.paymentDeadline),
      item.refundDueYen,
    ]);
    const expected = model.entries.map((item) => [
      item.id,
      model.statusOf(item),
      item.deadline,
      item.status === 'paid' ? 0 : item.received,
    ]);
    expect(actual.sort()).toEqual(expected.sort());
    const held = await heldPlaces(site.db, pools, model.now);
    expect(pools.map((pool) => held.get(pool) ?? 0)).toEqual([0, 1].map(model.heldIn));
  }
}

test('entering, retrying, paying, expiring and cancelling agree with the reference', () =>
  fc.assert(fc.asyncProperty(steps, play), { seed: 2026, numRuns: 15 }));
