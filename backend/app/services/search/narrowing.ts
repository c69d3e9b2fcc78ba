import { intersection, type SlotSet } from './slotSets';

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
