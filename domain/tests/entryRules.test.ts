import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clashingEntries, isUpcomingEntry, paymentDeadlineFor } from '../entryRules';
import { DAY_MS, tokyoTime } from '../time';

const NOW = Date.parse('2026-05-01T10:00:00+09:00');

const anEntry = (date, { listing = {}, ...rest } = {}) => ({
  status: 'paid',
  paymentDeadline: null,
  listing: { date, endDate: null, disruption: null, ...listing },
  ...rest,
});

test('a deadline far from race day is a Tokyo midnight, seven to eight days away', () => {
  const isWeekAway = (now) => {
    const deadline = paymentDeadlineFor({ kind: 'race', date: '2030-01-01', startTime: null }, now);
    expect([tokyoTime(deadline + 1), Math.floor((deadline - now) / DAY_MS)]).toEqual(['00:00', 7]);
  };
  fc.assert(fc.property(fc.integer({ min: NOW, max: NOW + 700 * DAY_MS }), isWeekAway), { seed: 7 });
});

test('an entry is upcoming through the end of its last day in Tokyo', () => {
  const camp = anEntry('2026-06-01', { listing: { endDate: '2026-06-03' } });
  expect(isUpcomingEntry(camp, Date.parse('2026-06-03T23:59:59.999+09:00'))).toBe(true);
  expect(isUpcomingEntry(camp, Date.parse('2026-06-04T00:00:00+09:00'))).toBe(false);
});

test('entries clash when they hold a place, or hope for one, on the same day or the one next to it', () => {
  const clashing = [
    anEntry('2026-10-31'),
    anEntry('2026-11-01'),
    anEntry('2026-11-02'),
    anEntry('2026-11-02', { status: 'applied' }),
    anEntry('2026-10-28', { listing: { endDate: '2026-10-31' } }),
  ];
  const clear = [
    anEntry('2026-10-30'),
    anEntry('2026-11-03'),
    anEntry('2026-11-01', { status: 'cancelled' }),
    anEntry('2026-11-01', { status: 'pending_payment', paymentDeadline: '2026-04-30T00:00:00Z' }),
    anEntry('2026-11-01', { listing: { disruption: 'cancelled' } }),
  ];
  expect(clashingEntries([...clear, ...clashing], { date: '2026-11-01', endDate: null }, NOW)).toEqual(
    clashing,
  );
});
