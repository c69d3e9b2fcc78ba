import { expect, test } from 'vitest';
import { distanceBarrier, eventBarrier, raceBarrier } from '../entryBarrier';

const NOW = Date.parse('2026-05-01T10:00:00+09:00');
const at = (offsetMs) => new Date(NOW + offsetMs).toISOString();
const priced = (feeYen) => ({ id: 'distance', feeYen, divisions: [] });
const RACE = {
  id: 'race',
  rounds: [],
  raceDate: '2026-11-01',
  entryOpensAt: at(0),
  entryClosesAt: at(0),
  disruption: null,
  enteredElsewhere: false,
  distances: [priced(null), priced(0)],
};

test.each([
  [{}, null],
  [{ disruption: 'moved', enteredElsewhere: true }, 'moved'],
  [{ enteredElsewhere: true }, 'entered_elsewhere'],
  [{ distances: [] }, 'no_fee'],
  [{ entryOpensAt: at(1) }, 'opening_soon'],
  [{ entryClosesAt: null }, 'unannounced'],
  [{ entryClosesAt: at(-1), distances: [] }, 'closed'],
  [{ raceDate: '2026-04-30' }, 'closed'],
])('a race with %j has the barrier %s', (changes, barrier) => {
  expect(raceBarrier({ ...RACE, ...changes }, NOW)).toBe(barrier);
});

test('a distance or an event without a fee cannot be entered here', () => {
  const event = { startDate: '2026-05-01', startTime: '10:00', applicationDeadline: null, disruption: null };
  expect(distanceBarrier(RACE, priced(null), NOW)).toBe('no_fee');
  expect(eventBarrier({ ...event, feeYen: null }, NOW)).toBe('no_fee');
  expect(eventBarrier({ ...event, feeYen: 0 }, NOW)).toBeNull();
  expect(eventBarrier({ ...event, feeYen: 0 }, NOW + 1)).toBe('closed');
});
