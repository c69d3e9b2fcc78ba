// Filters on the parts of listings, such as a race's distances. Slot N has the parts from starts[N] up to starts[N + 1].
import { isWithin, type Bounds, type Test } from './narrowing';

export interface PartTest extends Pick<Test, 'bounds'> {
  (part: number, slot: number): boolean;
}

/** Trying every part in one sweep costs about as much as visiting this share of the listings one by one. */
const SHARE_WORTH_A_SWEEP = 0.3;

export const allOf = ([first = () => true, ...rest]: PartTest[]): PartTest =>
  rest.reduce((earlier, test) => (part, slot) => earlier(part, slot) && test(part, slot), first);

/** For each part, how many of those before it are within all the bounds. */
function runningCounts(allBounds: Bounds[], partCount: number): Int32Array {
  const counts = new Int32Array(partCount + 1);
  for (const bounds of allBounds) {
    for (let part = 0; part < partCount; part += 1)
      counts[part] = (counts[part] ?? 0) + isWithin(bounds, part);
  }
  for (let part = 0, total = 0; part <= partCount; part += 1) {
    const isMet = counts[part] === allBounds.length;
    counts[part] = total;
    total += Number(isMet);
  }
  return counts;
}

export function somePartMeets(starts: readonly number[], tests: PartTest[]): Test {
  const meetsAll = allOf(tests);
  const oneByOne: Test = (slot) => {
    for (let part = starts[slot] ?? 0, end = starts[slot + 1] ?? 0; part < end; part += 1) {
      if (meetsAll(part, slot)) return true;
    }
    return false;
  };

  const allBounds = tests.flatMap(({ bounds }) => bounds ?? []);
  function suitedTo(slotCount: number): Test {
    if (allBounds.length < tests.length || slotCount < starts.length * SHARE_WORTH_A_SWEEP) return oneByOne;
    const counts = runningCounts(allBounds, starts.at(-1) ?? 0);
    return (slot) => counts[starts[slot] ?? 0] !== counts[starts[slot + 1] ?? 0];
  }
  return Object.assign(oneByOne, { suitedTo });
}
