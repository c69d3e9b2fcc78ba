/** Whether the listing, or the part of one, in a slot meets a filter. */
export type Test = (slot: number) => boolean;

/** A filter that the query does not set is left undefined or false. */
export type Filters = (Test | undefined | false)[];

/** Null is unknown. It is stored as NaN, which fails every comparison and so every filter. */
export type Measures<Name extends string> = Record<Name, number | null>;

export const setFilters = <Filter extends object>(filters: (Filter | undefined | false)[]): Filter[] =>
  filters.filter((test) => test !== undefined && test !== false);

/** Some values of a closed list as one number, a bit for each. */
export const bitsOf = <Value>(list: readonly Value[], ...values: (Value | null)[]): number =>
  list.reduce((bits, value, index) => (values.includes(value) ? bits | (1 << index) : bits), 0);

const NO_VALUES = new Float64Array();

/** What filters and sorts read, an array for each measure, which scans many times faster than the rows would. */
export class Columns<Name extends string> {
  size = 0;
  private readonly arrays: Partial<Record<Name, Float64Array>> = {};

  append(measures: Measures<Name>): void {
    for (const name in measures) {
      let values = this.values(name);
      if (this.size === values.length) {
        const grown = new Float64Array(Math.max(64, 2 * this.size));
        grown.set(values);
        this.arrays[name] = values = grown;
      }
      values[this.size] = measures[name] ?? NaN;
    }
    this.size += 1;
  }

  values(name: Name): Float64Array {
    return this.arrays[name] ?? NO_VALUES;
  }

  /** Reads a measure for sorting; unknown gives NaN. */
  reader(name: Name): (slot: number) => number {
    const values = this.values(name);
    return (slot) => values[slot] ?? NaN;
  }

  /** Both bounds are inclusive, and either may be left out. */
  between(name: Name, min: number | undefined, max?: number): Test | undefined {
    if (min === undefined && max === undefined) return undefined;
    const values = this.values(name);
    const [low, high] = [min ?? -Infinity, max ?? Infinity];
    return (slot) => (values[slot] ?? NaN) >= low && (values[slot] ?? NaN) <= high;
  }

  /** For a measure that is 1 or 0. */
  isSet(name: Name): Test | undefined {
    return this.between(name, 1);
  }

  oneOf(name: Name, wanted: readonly number[] | undefined): Test | undefined {
    if (!wanted) return undefined;
    const values = this.values(name);
    const isWanted = new Uint8Array(Math.max(0, ...wanted) + 1);
    for (const value of wanted) isWanted[value] = 1;
    return (slot) => isWanted[(values[slot] ?? 0) | 0] === 1;
  }

  /** For a measure made by `bitsOf` from the same list. */
  anyOf<Value>(name: Name, list: readonly Value[], wanted: readonly Value[] | undefined): Test | undefined {
    if (!wanted) return undefined;
    const [values, bits] = [this.values(name), bitsOf(list, ...wanted)];
    return (slot) => ((values[slot] ?? 0) & bits) !== 0;
  }

  allOf<Value>(name: Name, list: readonly Value[], wanted: readonly Value[] | undefined): Test | undefined {
    if (!wanted) return undefined;
    const [values, bits] = [this.values(name), bitsOf(list, ...wanted)];
    return (slot) => ((values[slot] ?? 0) & bits) === bits;
  }
}
