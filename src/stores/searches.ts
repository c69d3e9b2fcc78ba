import type { SearchKind } from '@domain/vocabulary';
import type { Criteria } from '@/utils/search/filter';
import { putBack } from '@/utils/putBack';
import { readSearch, type Search } from '@/utils/search/search';
import { isText, recordOf } from '@/utils/shapes';
import { defineStore } from './defineStore';
import { definePersonalStore } from './personalStore';
import { usePreferences } from './preferences';
import { useDepartures } from './session';

const KEYWORDS_KEPT = 8;

export const useKeptSearches = definePersonalStore<{ keywords: string[]; saved: Search[] }>(
  { keywords: [], saved: [] },
  'searches',
  { keywords: isText, saved: recordOf(isText) },
);

/** The filters of the segments that are not in front. The one in front has them in its address. */
export const useParkedSearches = defineStore<Partial<Record<SearchKind, Search>>>({});
useDepartures.subscribe(() => useParkedSearches.setState({}, true));

export const searchFrom = (given: Criteria | undefined): Search =>
  readSearch(given, usePreferences.getState());

export const isSameSearch = (one: Search, other: Search): boolean =>
  JSON.stringify(searchFrom(one)) === JSON.stringify(searchFrom(other));

export function rememberKeyword(keyword: string | undefined): void {
  if (!keyword) return;
  useKeptSearches.setState(({ keywords }) => ({
    keywords: [...new Set([keyword, ...keywords])].slice(0, KEYWORDS_KEPT),
  }));
}

/** Returns the way to undo it. */
export function forgetKeywords(): () => void {
  const forgotten = useKeptSearches.getState().keywords;
  useKeptSearches.setState({ keywords: [] });
  return () => [...forgotten].reverse().forEach((keyword) => rememberKeyword(keyword));
}

/** Resolves to whether the device has it. If not, it is taken off the list again. */
export async function saveSearch(search: Search): Promise<boolean> {
  useKeptSearches.setState(({ saved }) => ({ saved: [search, ...saved] }));
  const isStored = await useKeptSearches.isStored();
  if (!isStored) deleteSavedSearch(search);
  return isStored;
}

/** Returns the way to undo it. */
export function deleteSavedSearch(search: Search): () => void {
  const before = useKeptSearches.getState().saved;
  const isDeleted = (each: Search) => isSameSearch(each, search);
  useKeptSearches.setState({ saved: before.filter((each) => !isDeleted(each)) });
  return () => useKeptSearches.setState(({ saved }) => ({ saved: putBack(saved, before, isDeleted) }));
}
