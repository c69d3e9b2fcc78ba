// Filters on the parts of listings, such as a race's distances.
import { combined, type HasSet, type Test } from './narrowing';
import { addBit, emptySet, isWorthASet, type SlotSet } from './slotSets';

export type PartTest = HasSet & ((part: number, slot: number) => boolean);

export interface PartLayout {
  /** Slot N has the parts from starts[N] up to starts[N + 1]. */
  starts: number[];
  /** The slot of each part. */
  owners: number[];
}

export const allOf = ([first = () => true, ...rest]: PartTest[]): PartTest =>
  rest.reduce((earlier, test) => (part, slot) => earlier(part, slot) && test(part, slot), first);

function ownersOf(parts: SlotSet, { starts, owners }: PartLayout): SlotSet {
  const slots = emptySet(starts.length - 1);
  for (let word = 0; word < parts.length; word += 1) {
    // Each turn takes the lowest bit that is left.
    for (let bits = parts[word] ?? 0; bits !== 0; bits &= bits - 1) {
      addBit(slots, owners[word * 32 + 31 - Math.clz32(bits & -bits)] ?? 0, 1);
    }
  }
  return slots;
}

export function somePartMeets(layout: PartLayout, tests: PartTest[]): Test {
  const { starts, owners } = layout;
  const meetsAll = allOf(tests);

  function hasPartThatMeets(slot: number): boolean {
    for (let part = starts[slot] ?? 0, end = starts[slot + 1] ?? 0; part < end; part += 1) {
      if (meetsAll(part, slot)) return true;
    }
    return false;
  }

  function setFor(slotCount: number): SlotSet | undefined {
    if (!isWorthASet(slotCount, starts.length) || !tests.every((test) => test.setFor)) return undefined;
    const { set } = combined(tests, owners.length);
    return set && ownersOf(set, layout);
  }
  return Object.assign(hasPartThatMeets, { setFor });
}
