import type { SearchKind } from '@domain/vocabulary';
import type { Criteria } from '@/utils/search/filter';
import { readSearch, type Search } from '@/utils/search/search';
import { isText, recordOf } from '@/utils/shapes';
import { defineStore } from './defineStore';
import { usePreferences } from './preferences';

const KEYWORDS_KEPT = 8;

export const useKeptSearches = defineStore<{ keywords: string[]; saved: Search[] }>(
  { keywords: [], saved: [] },
  'device/searches',
  { keywords: isText, saved: recordOf(isText) },
);

/** The filters of the segments that are not in front. The one in front has them in its address. */
export const useParkedSearches = defineStore<Partial<Record<SearchKind, Search>>>({});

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

export const forgetKeywords = () => useKeptSearches.setState({ keywords: [] });

/** Resolves to whether the device has it. If not, it is taken off the list again. */
export async function saveSearch(search: Search): Promise<boolean> {
  useKeptSearches.setState(({ saved }) => ({ saved: [search, ...saved] }));
  const isStored = await useKeptSearches.isStored();
  if (!isStored) deleteSavedSearch(search);
  return isStored;
}

export const deleteSavedSearch = (search: Search) =>
  useKeptSearches.setState(({ saved }) => ({ saved: saved.filter((each) => !isSameSearch(each, search)) }));
