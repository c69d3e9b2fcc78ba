import type { Test } from './narrowing';
import type { RankKey } from './ranking';
import { addBit, emptySet, isWorthASet, type SlotSet } from './slotSets';

/** Null is unknown. It is stored as NaN, which fails every comparison and so every filter. */
export type Measures<Name extends string> = Record<Name, number | null>;

/** Some values of a closed list as one number, a bit for each. */
export const bitsOf = <Value>(list: readonly Value[], ...values: (Value | null)[]): number =>
  list.reduce((bits, value, index) => (values.includes(value) ? bits | (1 << index) : bits), 0);

/** Holds every prefecture's code, since reading past a table's end is slow. */
const SMALLEST_TABLE = 64;
const NO_VALUES = new Float64Array();
/** Different searches share most of their filters: from today, a region, a fee from the presets. */
const MAX_SETS_KEPT = 500;

/** Met where the value is within the bounds and, if there is a table, has 1 at that index of it. */
interface Bounds {
  low: number;
  high: number;
  table: Uint8Array | undefined;
  passesUnknown: boolean;
}

const isWithin = ({ low, high, table, passesUnknown }: Bounds, value = NaN): number =>
  passesUnknown
    ? Number(!(value < low || value > high))
    : Number(value >= low) & Number(value <= high) & (table ? (table[value | 0] ?? 0) : 1);

function setWithin(bounds: Bounds, values: Float64Array, size: number): SlotSet {
  const set = emptySet(size);
  for (let slot = 0; slot < size; slot += 1) addBit(set, slot, isWithin(bounds, values[slot]));
  return set;
}

/** What filters and sorts read, an array for each measure, which scans many times faster than the rows would. */
export class Columns<Name extends string> {
  size = 0;
  private readonly arrays: Partial<Record<Name, Float64Array>> = {};
  private readonly keptSets = new Map<string, SlotSet>();
  private readonly nextValues = new Map<string, { from: number; value: number }>();

  append(measures: Measures<Name>): void {
    this.put(this.size, measures);
  }

  put(slot: number, measures: Partial<Measures<Name>>): void {
    for (const name in measures) {
      let values = this.values(name);
      if (slot >= values.length) {
        const grown = new Float64Array(Math.max(64, 2 * slot));
        grown.set(values);
        this.arrays[name] = values = grown;
      }
      values[slot] = measures[name] ?? NaN;
    }
    this.size = Math.max(this.size, slot + 1);
    for (const kept of [this.keptSets, this.nextValues]) if (kept.size > 0) kept.clear();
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
  between(name: Name, min: number | undefined, max?: number, passesUnknown = false): Test | undefined {
    if (min === undefined && max === undefined) return undefined;
    const bounds = { low: min ?? -Infinity, high: max ?? Infinity, table: undefined, passesUnknown };
    return this.test(name, `${min} ${max} ${passesUnknown}`, bounds);
  }

  /** For a measure that is 1 or 0. */
  isSet(name: Name): Test | undefined {
    return this.between(name, 1);
  }

  /** For a bound that moves with the clock: it is raised to the next value, so that its set can be kept. */
  notBefore(name: Name, now: number): Test | undefined {
    const next = this.nextValues.get(name);
    if (next && next.from <= now && now <= next.value) return this.between(name, next.value);
    const values = this.values(name).subarray(0, this.size);
    const value = values.reduce((least, each) => (each >= now && each < least ? each : least), Infinity);
    this.nextValues.set(name, { from: now, value });
    return this.between(name, value);
  }

  oneOf(name: Name, wanted: readonly number[] | undefined): Test | undefined {
    if (!wanted) return undefined;
    return this.wholeNumbers(name, `one ${wanted}`, Math.max(0, ...wanted), (value) =>
      wanted.includes(value),
    );
  }

  /** For a measure made by `bitsOf` from the same list. */
  anyOf<Value>(name: Name, list: readonly Value[], wanted: readonly Value[] | undefined): Test | undefined {
    if (!wanted) return undefined;
    const bits = bitsOf(list, ...wanted);
    return this.wholeNumbers(name, `any ${bits}`, 2 ** list.length, (value) => (value & bits) !== 0);
  }

  allOf<Value>(name: Name, list: readonly Value[], wanted: readonly Value[] | undefined): Test | undefined {
    if (!wanted) return undefined;
    const bits = bitsOf(list, ...wanted);
    return this.wholeNumbers(name, `all ${bits}`, 2 ** list.length, (value) => (value & bits) === bits);
  }

  /** Gives a test the set of all that meet it, which is kept under `key` until a listing changes. */
  withKeptSet(key: string, test: (slot: number) => boolean, makeSet: () => SlotSet): Test {
    const { keptSets, size } = this;
    function setFor(slotCount: number): SlotSet | undefined {
      if (!keptSets.has(key) && isWorthASet(slotCount, size)) {
        if (keptSets.size >= MAX_SETS_KEPT) keptSets.clear();
        keptSets.set(key, makeSet());
      }
      return keptSets.get(key);
    }
    return Object.assign(test, { setFor });
  }

  private wholeNumbers(name: Name, key: string, high: number, isWanted: (value: number) => boolean): Test {
    const table = new Uint8Array(Math.max(high + 1, SMALLEST_TABLE));
    for (let value = 0; value <= high; value += 1) table[value] = Number(isWanted(value));
    return this.test(name, key, { low: 0, high, table, passesUnknown: false });
  }

  private test(name: Name, key: string, bounds: Bounds): Test {
    const values = this.values(name);
    return this.withKeptSet(
      `${name} ${key}`,
      (slot) => isWithin(bounds, values[slot]) === 1,
      () => setWithin(bounds, values, this.size),
    );
  }
}
