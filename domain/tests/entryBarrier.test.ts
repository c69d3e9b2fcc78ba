import { expect, test } from 'vitest';
import { distanceBarrier, eventBarrier, raceBarrier } from '../entryBarrier';

const NOW = Date.parse('2026-05-01T10:00:00+09:00');
const RACE = {
  raceDate: '2026-11-01',
  entryOpensAt: NOW,
  entryClosesAt: NOW,
  disruption: null,
  enteredElsewhere: false,
  distances: [{ feeYen: null }, { feeYen: 0 }],
};

test.each([
  [{}, null],
  [{ disruption: 'moved', enteredElsewhere: true }, 'moved'],
  [{ enteredElsewhere: true }, 'entered_elsewhere'],
  [{ distances: [] }, 'no_fee'],
  [{ entryOpensAt: NOW + 1 }, 'opening_soon'],
  [{ entryClosesAt: null }, 'unannounced'],
  [{ entryClosesAt: NOW - 1, distances: [] }, 'closed'],
  [{ raceDate: '2026-04-30' }, 'closed'],
])('a race with %j has the barrier %s', (changes, barrier) => {
  expect(raceBarrier({ ...RACE, ...changes }, NOW)).toBe(barrier);
});

test('a distance or an event without a fee cannot be entered here', () => {
  const event = { startDate: '2026-05-01', startTime: '10:00', applicationDeadline: null, disruption: null };
  expect(distanceBarrier(RACE, { feeYen: null }, NOW)).toBe('no_fee');
  expect(eventBarrier({ ...event, feeYen: null }, NOW)).toBe('no_fee');
  expect(eventBarrier({ ...event, feeYen: 0 }, NOW)).toBeNull();
  expect(eventBarrier({ ...event, feeYen: 0 }, NOW + 1)).toBe('closed');
});
