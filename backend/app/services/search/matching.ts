import type { KeywordIndex } from './keywords/keywordIndex';

export interface HasKeywords {
  keywords: KeywordIndex;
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

function scored(index: HasKeywords, keyword: string, allowsSlips: boolean): KeywordMatch {
  const { slots, scores } = index.keywords.score(keyword, allowsSlips);
  return { slots: index.filled(slots), scores, isApproximate: allowsSlips };
}

export const exactMatch = (index: HasKeywords, keyword: string): KeywordMatch =>
  scored(index, keyword, false);

/** The exact matches; failing those the near spellings; failing those the matches without the last character. */
export function bestMatch(index: HasKeywords, keyword: string): KeywordMatch {
  const exact = exactMatch(index, keyword);
  if (exact.slots.length > 0) return exact;
  const near = scored(index, keyword, true);
  const stem = [...keyword].slice(0, -1);
  if (near.slots.length > 0 || stem.length < SHORTEST_STEM) return near;
  return { ...exactMatch(index, stem.join('')), isApproximate: true };
}
