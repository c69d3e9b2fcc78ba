import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gradientLengthM, pointOnProfile } from '../elevation';

test('reads distance, height and gradient, at the ends too', () => {
  const hill = { distanceKm: 4, heights: [10, 30, 90, 30, 20] };
  expect(hill.heights.map((_, index) => pointOnProfile(hill, index))).toEqual([
    { km: 0, metres: 10, gradient: 2 },
    { km: 1, metres: 30, gradient: 4 },
    { km: 2, metres: 90, gradient: 0 },
    { km: 3, metres: 30, gradient: -3.5 },
    { km: 4, metres: 20, gradient: -1 },
  ]);
});

test('a fine profile takes its gradient over 100 m, and a coarse one between neighbours', () => {
  const bump = { distanceKm: 0.2, heights: [0, 0, 0, 0, 1, 3, 2, 2, 2] };
  expect([gradientLengthM(bump), pointOnProfile(bump, 4).gradient]).toEqual([100, 2]);
  expect(gradientLengthM({ distanceKm: 4, heights: [10, 30, 90, 30, 20] })).toBe(2000);
});

test('an even slope has its own gradient at every point', () => {
  const percents = fc.integer({ min: -30, max: 30 }).filter((percent) => percent !== 0);
  fc.assert(
    fc.property(
      percents,
      fc.integer({ min: 1, max: 100 }),
      fc.integer({ min: 1, max: 50 }),
      (percent, steps, distanceKm) => {
        const heights = Array.from(
          { length: steps + 1 },
          (_, step) => (step / steps) * distanceKm * 10 * percent,
        );
        const gradients = heights.map((_, index) => pointOnProfile({ distanceKm, heights }, index).gradient);
        expect(new Set(gradients)).toEqual(new Set([percent]));
      },
    ),
    { seed: 5 },
  );
});
