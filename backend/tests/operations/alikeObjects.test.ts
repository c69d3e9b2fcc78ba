import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeAlike } from '@backend/core/alikeObjects';

const value = fc.constantFrom(undefined, null, 0, '', '"髙"}\\', [], [{ a: 1 }], { a: 1 }, { a: 1, b: null });
const fields = fc.record({ fee: value, name: value, listing: value });

test('objects that are encoded together each read back as they would alone', () => {
  fc.assert(
    fc.property(fc.array(fields, { maxLength: 4 }), (all) => {
      const items = all.map((each, index) => ({ ...each, id: `e${index}`, terms: '同じ' }));
      const readBack = [...encodeAlike(items)].map(([id, json]) => [id, JSON.parse(json)]);
      expect(readBack).toEqual(items.map((item) => [item.id, JSON.parse(JSON.stringify(item))]));
    }),
    { seed: 21, numRuns: 500 },
  );
});
