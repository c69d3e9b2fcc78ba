// The loops that run once for each listing. They avoid branches, which the processor would mispredict for half of them.

/** Met where the value is within the bounds and, if there is a table, has 1 at that index of it. */
export interface Bounds {
  values: Float64Array;
  low: number;
  high: number;
  table?: Uint8Array;
}

/** Whether the listing, or the part of one, in a slot meets a filter. */
export interface Test {
  (slot: number): boolean;
  /** The same test as data, which a scan applies several times faster than it can call a function. */
  bounds?: Bounds;
  /** The same test in the form that is quickest for so many slots. */
  suitedTo?(slotCount: number): Test;
}

/** A filter that the query does not set is left undefined or false. */
export type Filters = (Test | undefined | false)[];

export const testsAmong = <Filter extends object>(filters: (Filter | undefined | false)[]): Filter[] =>
  filters.filter((test) => test !== undefined && test !== false);

export function isWithin({ values, low, high, table }: Bounds, slot: number): number {
  const value = values[slot] ?? NaN;
  return Number(value >= low) & Number(value <= high) & (table ? (table[value | 0] ?? 0) : 1);
}

export const boundsTest = (bounds: Bounds): Test =>
  Object.assign((slot: number) => isWithin(bounds, slot) === 1, { bounds });

function keepWithin(bounds: Bounds, source: Int32Array, kept: Int32Array): number {
  let count = 0;
  for (let index = 0; index < source.length; index += 1) {
    count += isWithin(bounds, (kept[count] = source[index] ?? 0));
  }
  return count;
}

function keepPassing(test: Test, source: Int32Array, kept: Int32Array): number {
  let count = 0;
  for (let index = 0; index < source.length; index += 1)
    count += Number(test((kept[count] = source[index] ?? 0)));
  return count;
}

/** Scans write here and copy out what is left, since room for every listing is slow to allocate and to collect. */
let scratch = new Int32Array();

/** The slots that meet every filter. */
export function narrowed(slots: Int32Array, filters: Filters): Int32Array {
  const tests = testsAmong(filters);
  if (tests.length === 0) return slots;
  if (scratch.length < slots.length) scratch = new Int32Array(2 * slots.length);
  const keep = (source: Int32Array, test: Test) =>
    scratch.subarray(
      0,
      test.bounds
        ? keepWithin(test.bounds, source, scratch)
        : keepPassing(test.suitedTo?.(source.length) ?? test, source, scratch),
    );
  return tests.reduce(keep, slots).slice();
}
