import { PREFECTURES } from './prefectures';
import type { RaceCategory } from './vocabulary';

export const BADGE_KINDS = [
  'distance',
  'category',
  'prefecture_all',
  'castle_stamp',
  'castle_title',
] as const;
export type BadgeKind = (typeof BADGE_KINDS)[number];

/** Each kind reads only its own field; `prefecture_all` and `castle_stamp` need none. */
export interface BadgeRule {
  minKm?: number;
  category?: RaceCategory;
  stamps?: number;
}

export interface Finish {
  distanceKm: number;
  category: RaceCategory;
  prefectureCode: number;
  /** Null unless the race is a castle marathon. */
  castleSeries: string | null;
}

export interface BadgeProgress<Earner> {
  earnedBy: Earner | null;
  progress: { count: number; target: number } | null;
}

/** The first finish for each value of `keyOf`, in the order given. */
export function firstFinishes<Item extends Finish, Key>(
  finishes: Item[],
  keyOf: (finish: Item) => Key | null,
) {
  const firsts = new Map<Key, Item>();
  for (const finish of finishes) {
    const key = keyOf(finish);
    if (key !== null && !firsts.has(key)) firsts.set(key, finish);
  }
  return firsts;
}

/** How far a runner has got with one badge. `finishes` are oldest first, so it goes to the one that earned it. */
export function progressTowards<Item extends Finish>(
  { kind, rule }: { kind: Exclude<BadgeKind, 'castle_stamp'>; rule: BadgeRule },
  finishes: Item[],
): BadgeProgress<Item> {
  const single = (earns: (finish: Item) => boolean) => ({
    earnedBy: finishes.find(earns) ?? null,
    progress: null,
  });
  const collection = (keyOf: (finish: Item) => unknown, target: number) => {
    const firsts = [...firstFinishes(finishes, keyOf).values()];
    return {
      earnedBy: firsts[target - 1] ?? null,
      progress: { count: Math.min(firsts.length, target), target },
    };
  };

  switch (kind) {
    case 'distance':
      return single(({ distanceKm }) => distanceKm >= (rule.minKm ?? Infinity));
    case 'category':
      return single(({ category }) => category === rule.category);
    case 'prefecture_all':
      return collection(({ prefectureCode }) => prefectureCode, PREFECTURES.length);
    case 'castle_title':
      return collection(({ castleSeries }) => castleSeries, rule.stamps ?? Infinity);
  }
}
