// The loops that run once for each listing. They avoid branches, which the processor would mispredict for half of them.
import { bitOf, intersection, type SlotSet } from './slotSets';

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

/** Scans write here, since room for every listing is slow to allocate and to collect. */
let scratch = new Int32Array();

function keepInSet(source: Int32Array, set: SlotSet): Int32Array {
  const kept = scratch;
  let count = 0;
  for (let index = 0; index < source.length; index += 1)
    count += bitOf(set, (kept[count] = source[index] ?? 0));
  return kept.subarray(0, count);
}

function keepPassing(source: Int32Array, test: Test): Int32Array {
  const kept = scratch;
  let count = 0;
  for (let index = 0; index < source.length; index += 1)
    count += Number(test((kept[count] = source[index] ?? 0)));
  return kept.subarray(0, count);
}

/** The slots that meet every filter, for use at once: the next scan writes over them. */
export function scanned(slots: Int32Array, filters: Filters): Int32Array {
  if (scratch.length < slots.length) scratch = new Int32Array(2 * slots.length);
  const { set, others } = combined(testsAmong(filters), slots.length);
  return others.reduce(keepPassing, set ? keepInSet(slots, set) : slots);
}

/** The slots that meet every filter, to keep. */
export function narrowed(slots: Int32Array, filters: Filters): Int32Array {
  const kept = scanned(slots, filters);
  return kept.length === slots.length ? slots : kept.slice();
}
