import type { KeywordIndex } from './keywords/keywordIndex';
import type { Test } from './narrowing';
import { highestFirst, type RankKey } from './ranking';
import { narrowed } from './scanning';

export interface HasKeywords {
  keywords: KeywordIndex;
  listedSlots(): Int32Array;
  filled(slots: Int32Array): Int32Array;
}

/** Its arrays are reused for the index's next keyword, so it never leaves this folder. */
export interface KeywordMatch {
  slots: Int32Array;
  /** By slot. */
  scores: Float32Array;
  isApproximate: boolean;
}

/** With fewer characters before it, a keyword's last is too much of its meaning to be taken for a slip. */
const SHORTEST_STEM = 4;

/** More than any keyword scores. */
const LEAD = 1000;

function scored(index: HasKeywords, keyword: string, allowsSlips: boolean): KeywordMatch {
  const { slots, scores } = index.keywords.score(keyword, { allowsSlips });
  return { slots: index.filled(slots), scores, isApproximate: allowsSlips };
}

export const exactMatch = (index: HasKeywords, keyword: string): KeywordMatch =>
  scored(index, keyword, false);

/** The exact matches; failing those the near spellings; failing those the matches without the last character. */
function bestMatch(index: HasKeywords, keyword: string): KeywordMatch {
  const exact = exactMatch(index, keyword);
  if (exact.slots.length > 0) return exact;
  const near = scored(index, keyword, true);
  const stem = [...keyword].slice(0, -1);
  if (near.slots.length > 0 || stem.length < SHORTEST_STEM) return near;
  return { ...exactMatch(index, stem.join('')), isApproximate: true };
}

/** Listings that come before all others, by slot, each with its score. */
export type Leading = Map<number, number>;

/** The listings whose names alone match a keyword. */
export function namedFor(index: HasKeywords, keyword: string): Leading {
  const { slots, scores } = index.keywords.score(keyword, { namesOnly: true });
  const named: Leading = new Map();
  for (const slot of index.filled(slots)) named.set(slot, scores[slot] ?? 0);
  return named;
}

/** What lies around the place that a keyword names. */
export interface Surroundings {
  /** The keyword without 駅. */
  name: string;
  isNear: Test;
  km: RankKey;
  radiusKm: number;
}

/** What a keyword finds before the filters, and in which order. */
export interface Candidates {
  slots: Int32Array;
  rank?: RankKey;
  isApproximate?: boolean;
}

/** Those named for the place, then the others by distance. 東京駅 finds a 東京 in a name only where it may be near. */
function aroundPlace(
  index: HasKeywords,
  keyword: string,
  { name, isNear, km, radiusKm }: Surroundings,
): Candidates {
  const named = namedFor(index, name);
  const matching = new Set(exactMatch(index, keyword).slots);
  for (const slot of named.keys()) if (!(km(slot) > radiusKm)) matching.add(slot);
  const near = narrowed(index.listedSlots(), [isNear]);
  const further = [...matching].filter((slot) => !isNear(slot));
  const slots = new Int32Array(near.length + further.length);
  slots.set(near);
  slots.set(further, near.length);
  return { slots, rank: (slot) => (named.has(slot) ? -(named.get(slot) ?? 0) : km(slot)) };
}

export function candidatesFor(
  index: HasKeywords,
  keyword: string | undefined,
  { leading, surroundings }: { leading?: Leading; surroundings?: Surroundings },
): Candidates {
  const around = keyword && surroundings ? aroundPlace(index, keyword, surroundings) : undefined;
  if (around?.slots.length) return around;
  const match = keyword === undefined ? undefined : bestMatch(index, keyword);
  const { slots = index.listedSlots(), isApproximate } = match ?? {};
  const byScore = match && highestFirst(match.scores);
  if (!leading?.size) return { slots, isApproximate, rank: byScore };
  return {
    slots,
    isApproximate,
    rank: (slot) => (byScore?.(slot) ?? 0) - (leading.has(slot) ? LEAD + (leading.get(slot) ?? 0) : 0),
  };
}
