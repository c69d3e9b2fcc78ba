import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lapsToCover } from '../laps';

test.each([
  [10, 2.1, 4, 1.6],
  [10, 5, 2, 0],
  [3, 0.1, 30, 0],
  [21.0975, 5, 4, 1.0975],
  [5, 8, 0, 5],
])('%f km on a loop of %f km is %i laps and %f km', (targetKm, lapKm, laps, restKm) => {
  expect(lapsToCover(targetKm, lapKm)).toEqual({ laps, restKm });
});

test('any whole laps and a rest shorter than a lap are found again exactly', () => {
  const lapAndRest = fc
    .integer({ min: 1, max: 1_000_000 })
    .chain((lap) => fc.tuple(fc.constant(lap), fc.nat(lap - 1)));
  fc.assert(
    fc.property(lapAndRest, fc.nat(200), ([lap, rest], laps) => {
      expect(lapsToCover((laps * lap + rest) / 10_000, lap / 10_000)).toEqual({
        laps,
        restKm: rest / 10_000,
      });
    }),
    { seed: 5 },
  );
});
