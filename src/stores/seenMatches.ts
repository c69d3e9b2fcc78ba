import type { Search } from '@/utils/search/search';
import { isText } from '@/utils/shapes';
import { definePersonalStore } from './personalStore';
import { useKeptSearches } from './searches';

const IDS_KEPT = 300;

/** For each saved search, the ids that it had found when the runner last looked. */
export const useSeenMatches = definePersonalStore<{ seen: Record<string, string[]> }>(
  { seen: {} },
  'seenMatches',
  {
    seen: (ids) => Array.isArray(ids) && ids.every(isText),
  },
);

export const keyOfSaved = (search: Search): string => JSON.stringify(search);

/** Also forgets the searches that are saved no longer. */
export function markSeen(search: Search, ids: readonly string[]): void {
  const key = keyOfSaved(search);
  const saved = useKeptSearches.getState().saved.map(keyOfSaved);
  useSeenMatches.setState(({ seen }) => {
    const all = { ...seen, [key]: [...new Set([...ids, ...(seen[key] ?? [])])].slice(0, IDS_KEPT) };
    return { seen: Object.fromEntries(Object.entries(all).filter(([each]) => saved.includes(each))) };
  });
}
