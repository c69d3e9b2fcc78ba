import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeDeadlineOf, lastInstantsBeforeChanges, leadingRound, roundStatus } from '../rounds';

const NOW = 50;
const anybody = { eligibility: null, prefectureCodes: [] };
const residents = { eligibility: '県民', prefectureCodes: [] };
const round = (id, opensAt, closesAt, audience = anybody) => ({ id, opensAt, closesAt, ...audience });

test.each([
  [
    'the first to close of those open to all',
    [round('a', 0, 60, residents), round('b', 0, 90), round('c', 0, 70)],
    'c',
  ],
  ['else any open one', [round('a', 55, 90), round('b', 0, 60, residents)], 'b'],
  ['else the next to open', [round('a', 0, 10), round('b', 70, 90), round('c', 60, null, residents)], 'c'],
  ['else a general one without dates', [round('a', 0, 10, residents), round('b', null, null)], 'b'],
  ['else the last to close', [round('a', 0, 40), round('b', 0, 10), round('c', 0, null, residents)], 'a'],
])('the leading round is %s', (_, rounds, id) => {
  expect(leadingRound(rounds, NOW).id).toBe(id);
});

test('a status changes only just after one of the instants that its round names', () => {
  const end = fc.option(fc.integer({ min: 0, max: 20 }));
  fc.assert(
    fc.property(end, end, fc.integer({ min: -1, max: 21 }), (opensAt, closesAt, now) => {
      const window = { opensAt, closesAt };
      const changes = roundStatus(window, now) !== roundStatus(window, now + 1);
      if (changes) expect(lastInstantsBeforeChanges(window)).toContain(now);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('changes end two weeks after the last closing or draw, and before race day', () => {
  const lottery = { id: 'draw', method: 'lottery', closesAt: '2026-06-01T00:00:00Z', resultAt: null };
  const race = { id: 'race', raceDate: '2026-11-01', changeDeadline: null, rounds: [lottery] };
  const eve = Date.parse('2026-11-01T00:00:00+09:00') - 1;
  expect(changeDeadlineOf(race)).toBe(eve);
  expect(changeDeadlineOf(race, { draw: '2026-07-01T00:00:00Z' })).toBe(Date.parse('2026-07-15T00:00:00Z'));
  expect(changeDeadlineOf({ ...race, changeDeadline: '2026-12-01T00:00:00Z' })).toBe(eve);
});
