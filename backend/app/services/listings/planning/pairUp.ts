import type { Values } from '../column';

export type Likeness<Stored> = (given: Partial<Stored>, stored: Stored) => boolean;

/**
 * Finds the stored part that each row means: by its id, or else by the first of `likenesses` that fits exactly one.
 * Entries point to those ids, so a row keeps one whenever that leaves no doubt.
 */
export function pairUp<Stored>(
  rows: Values[],
  stored: Stored[],
  idKey: keyof Stored & string,
  likenesses: Likeness<Stored>[],
): (Stored | undefined)[] {
  const given = rows as Partial<Stored>[];
  const pairs = new Map<Partial<Stored>, Stored>();
  const free = new Set(stored);
  for (const isLike of [null, ...likenesses]) {
    const waiting = given.filter((row) => !pairs.has(row) && !row[idKey] === Boolean(isLike));
    const fits = isLike ?? ((row, part) => row[idKey] === part[idKey]);
    for (const row of waiting) {
      const [only, another] = [...free].filter((part) => fits(row, part));
      if (!only || another || (isLike && waiting.some((rival) => rival !== row && fits(rival, only))))
        continue;
      pairs.set(row, only);
      free.delete(only);
    }
  }
  return given.map((row) => pairs.get(row));
}

/** The stored parts in their order, each replaced by its new form, and then the new ones. */
export const laidOver = <Part>(stored: Part[], given: Part[], idKey: keyof Part): Part[] => [
  ...new Set([...stored.map((old) => given.find((part) => part[idKey] === old[idKey]) ?? old), ...given]),
];
