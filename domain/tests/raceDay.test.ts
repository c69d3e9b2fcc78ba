import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bibKey, isInRange, nextBib, withUsedBibs } from '../raceDay/bibNumbers';
import { startBlockOf } from '../raceDay/startBlocks';

test('no bib is given twice, and none leaves its range while that has room', () => {
  const ranges = [
    { bibFrom: 3, bibTo: 8 },
    { bibFrom: 20, bibTo: 40 },
    { bibFrom: null, bibTo: null },
  ];
  const step = fc.oneof(fc.constantFrom(...ranges), fc.integer({ min: 1, max: 45 }));
  const property = fc.property(fc.array(step, { maxLength: 60, size: 'max' }), (steps) => {
    const given = new Set<number>();
    let used = withUsedBibs([], []);
    for (const rangeOrUploaded of steps) {
      const isUploaded = typeof rangeOrUploaded === 'number';
      const bib = isUploaded ? rangeOrUploaded : nextBib(used, rangeOrUploaded, ranges);
      if (!isUploaded) {
        const free = Array.from({ length: 200 }, (_, at) => at + 1).filter((number) => !given.has(number));
        const isIn = (range) => (number) => range.bibFrom !== null && isInRange(`${number}`, range);
        const outside = free.find((number) => !ranges.some((range) => isIn(range)(number)));
        expect(bib).toBe(free.find(isIn(rangeOrUploaded)) ?? outside);
      }
      given.add(bib);
      used = withUsedBibs(used, [bib]);
    }
  });
  fc.assert(property, { seed: 19, numRuns: 40 });
});

test('a bib is the same however it is spelled', () => {
  expect(['0012', '１２', 'a-012', 'Ａ１２', '1002', '0'].map(bibKey)).toEqual([
    '12',
    '12',
    'A12',
    'A12',
    '1002',
    '0',
  ]);
});

test.each([
  [180, null, 'A'],
  [181, null, 'B'],
  [400, null, 'B'],
  [undefined, null, 'B'],
  [400, 'S', 'S'],
])('an estimate of %s with the choice %s starts in %s', (estimatedFinishMin, startBlock, block) => {
  const blocks = [
    { label: 'A', upToMin: 180 },
    { label: 'B', upToMin: 300 },
  ];
  expect(startBlockOf({ startBlock, answers: { estimatedFinishMin } }, blocks)).toBe(block);
});
