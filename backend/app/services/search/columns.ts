import { boundsTest, type Test } from './narrowing';
import type { RankKey } from './ranking';

/** Null is unknown. It is stored as NaN, which fails every comparison and so every filter. */
export type Measures<Name extends string> = Record<Name, number | null>;

/** Some values of a closed list as one number, a bit for each. */
export const bitsOf = <Value>(list: readonly Value[], ...values: (Value | null)[]): number =>
  list.reduce((bits, value, index) => (values.includes(value) ? bits | (1 << index) : bits), 0);

/** Holds every prefecture's code, since reading past a table's end is slow. */
const SMALLEST_TABLE = 64;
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
  reader(name: Name): RankKey {
    const values = this.values(name);
    return Object.assign((slot: number) => values[slot] ?? NaN, { values });
  }

  /** Both bounds are inclusive, and either may be left out. */
  between(name: Name, min: number | undefined, max?: number): Test | undefined {
    if (min === undefined && max === undefined) return undefined;
    return boundsTest({
      values: this.values(name),
      low: min ?? -Infinity,
      high: max ?? Infinity,
      table: undefined,
    });
  }

  /** For a measure that is 1 or 0. */
  isSet(name: Name): Test | undefined {
    return this.between(name, 1);
  }

  oneOf(name: Name, wanted: readonly number[] | undefined): Test | undefined {
    return wanted && this.wholeNumbers(name, Math.max(0, ...wanted), (value) => wanted.includes(value));
  }

  /** For a measure made by `bitsOf` from the same list. */
  anyOf<Value>(name: Name, list: readonly Value[], wanted: readonly Value[] | undefined): Test | undefined {
    const bits = bitsOf(list, ...(wanted ?? []));
    return wanted && this.wholeNumbers(name, 2 ** list.length, (value) => (value & bits) !== 0);
  }

  allOf<Value>(name: Name, list: readonly Value[], wanted: readonly Value[] | undefined): Test | undefined {
    const bits = bitsOf(list, ...(wanted ?? []));
    return wanted && this.wholeNumbers(name, 2 ** list.length, (value) => (value & bits) === bits);
  }

  private wholeNumbers(name: Name, high: number, isWanted: (value: number) => boolean): Test {
    const table = new Uint8Array(Math.max(high + 1, SMALLEST_TABLE)).map((_, value) =>
      Number(isWanted(value)),
    );
    return boundsTest({ values: this.values(name), low: 0, high, table });
  }
}
