import fc from 'fast-check';
import { nextWindow } from '@/utils/listWindow';

const sum = (heights) => heights.reduce((total, height) => total + height, 0);
const forAnyList = (check) =>
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 20, max: 400 }), { maxLength: 200, size: 'max' }),
      fc.record({
        top: fc.integer({ min: -900, max: 30_000 }),
        height: fc.integer({ min: 300, max: 1500 }),
        isRising: fc.boolean(),
      }),
      fc.record({ first: fc.nat(200), end: fc.nat(200) }),
      check,
    ),
    { seed: 1 },
  );

test('one step from anywhere draws every line in view, and keeps the height of the list', () =>
  forAnyList((heights, view, drawn) => {
    const { first, end, above, below } = nextWindow(heights, view, drawn);
    const bottom = above + sum(heights.slice(first, end));
    expect(above).toBeLessThanOrEqual(Math.max(0, view.top));
    expect(bottom).toBeGreaterThanOrEqual(Math.min(sum(heights), view.top + view.height));
    expect(bottom + below).toBe(sum(heights));
  }));

test.each([
  ['down', false, ['499-507', '498-509', '497-510', '497-511', '497-512', '497-512']],
  ['up', true, ['498-506', '496-507', '495-507', '494-507', '493-507', '493-507']],
])(
  'scrolling %s, the margins grow in ever shorter steps, most ahead, and come to rest',
  (_way, isRising, windows) => {
    const heights = Array(1000).fill(100);
    const view = { top: 50_000, height: 450, isRising };
    let drawn = { first: 500, end: 505 };
    const steps = windows.map(() => (drawn = nextWindow(heights, view, drawn)));
    expect(steps.map(({ first, end }) => `${first}-${end}`)).toEqual(windows);
  },
);
