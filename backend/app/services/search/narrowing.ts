import { addBit, bitOf, emptySet, intersection, type SlotSet } from './slotSets';

export interface HasSet {
  /** All that meet the test, where that is quicker than trying so many slots one by one. */
  setFor?(slotCount: number): SlotSet | undefined;
}

/** Whether the listing, or the part of one, in a slot meets a filter. */
export type Test = HasSet & ((slot: number) => boolean);

/** A filter that the query does not set is left undefined or false. */
export type Filters = (Test | undefined | false)[];

export const testsAmong = <Filter extends object>(filters: (Filter | undefined | false)[]): Filter[] =>
  filters.filter((test) => test !== undefined && test !== false);

/** One set for all the tests that offer one, and the tests that are left to be tried. */
export function combined<Each extends HasSet>(tests: Each[], slotCount: number) {
  let set: SlotSet | undefined;
  const others: Each[] = [];
  for (const test of tests) {
    const own = test.setFor?.(slotCount);
    if (own) set = set ? intersection(set, own) : own;
    else others.push(test);
  }
  return { set, others };
}

/** Met by these slots, out of so many. */
export function among(slots: Iterable<number>, size: number): Test {
  const set = emptySet(size);
  for (const slot of slots) addBit(set, slot, 1);
  return Object.assign((slot: number) => bitOf(set, slot) === 1, { setFor: () => set });
}

export function either(first: Test, second: Test): Test {
  function setFor(slotCount: number): SlotSet | undefined {
    const [one, other] = [first.setFor?.(slotCount), second.setFor?.(slotCount)];
    return one && other && one.map((word, index) => word | (other[index] ?? 0));
  }
  return Object.assign((slot: number) => first(slot) || second(slot), { setFor });
}
