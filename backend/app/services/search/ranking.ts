/** Lower comes first, and NaN last. */
export interface RankKey {
  (slot: number): number;
  /** The same keys by slot, where there is such an array. */
  values?: Float64Array | Float32Array;
  /** -1 where the keys are those values negated. */
  sign?: number;
}

export const highestFirst = (values: Float64Array | Float32Array): RankKey =>
  Object.assign((slot: number) => -(values[slot] ?? NaN), { values, sign: -1 });

/** Listings that tie on both keys go by their ids, so every process gives the same order. */
export type Order = [first: RankKey, second: RankKey];

/** Where a listing stands in an order. It outlives the listing, so a page can follow one that has since gone. */
export type SortPosition = [first: number, second: number, id: string];

interface Ranked {
  slot: number;
  position: SortPosition;
}

const LAST = Number.MAX_VALUE;

const orLast = (key: number): number => (Number.isNaN(key) ? LAST : key);

const comesBefore = (a: SortPosition, b: SortPosition): boolean =>
  a[0] !== b[0] ? a[0] < b[0] : a[1] !== b[1] ? a[1] < b[1] : a[2] < b[2];

/** Kept out of the scan's loop, where a closure would cost an allocation for every slot. */
function insertInOrder(best: Ranked[], ranked: Ranked): void {
  const place = best.findLastIndex(({ position }) => comesBefore(position, ranked.position)) + 1;
  best.splice(place, 0, ranked);
}

export interface PageRequest {
  order: Order;
  /** By slot. */
  ids: readonly string[];
  count: number;
  after?: SortPosition;
}

/** The first `count` slots after a position, in one pass that costs the same wherever the page lies. */
export function firstRanked(slots: Int32Array, { order, ids, count, after }: PageRequest): Ranked[] {
  const [firstKey, secondKey] = order;
  const best: Ranked[] = [];
  const { values: firstValues, sign: firstSign = 1 } = firstKey;
  const { values: secondValues, sign: secondSign = 1 } = secondKey;
  const [fromFirst, fromSecond] = after ?? [-Infinity, -Infinity];
  let [worstFirst, worstSecond, worstId] = [Infinity, Infinity, ''];

  for (let index = 0; index < slots.length; index += 1) {
    const slot = slots[index] ?? 0;
    const first = orLast(firstValues ? firstSign * (firstValues[slot] ?? NaN) : firstKey(slot));
    if (first > worstFirst || first < fromFirst) continue;
    const second = orLast(secondValues ? secondSign * (secondValues[slot] ?? NaN) : secondKey(slot));
    if (first === fromFirst && second < fromSecond) continue;
    if (first === worstFirst && (second === worstSecond ? (ids[slot] ?? '') > worstId : second > worstSecond))
      continue;
    const position: SortPosition = [first, second, ids[slot] ?? ''];
    if (after && !comesBefore(after, position)) continue;

    insertInOrder(best, { slot, position });
    if (best.length > count) best.pop();
    const worst = best[count - 1];
    if (worst) [worstFirst, worstSecond, worstId] = worst.position;
  }
  return best;
}
