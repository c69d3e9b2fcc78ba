// The searches behind Home's personal sections. They are asked apart from the feed, which is the same for everybody.
import { useEffect } from 'react';
import { tokyoDate } from '@domain/time';
import { apiQuery } from '@/services/apiQueries';
import { isSameSearch, searchFrom, useKeptSearches } from '@/stores/searches';
import { usePreferences } from '@/stores/preferences';
import { keyOfSaved, markSeen, useSeenMatches } from '@/stores/seenMatches';
import { newMatches } from '@/utils/newMatches';
import { apiQueryOf, readSearch, type Search } from '@/utils/search/search';
import { useApiQuery } from './useApiQuery';
import { useClock } from './useClock';
import type { ResultsPage } from './useSearchResults';

const RESULTS_WATCHED = 100;

/** Near spellings are no match. */
function useFirstResults(
  search: Search | undefined,
  limit: number,
  keep?: 'recent',
): ResultsPage | undefined {
  const today = useClock(tokyoDate);
  const asked = readSearch(search, usePreferences());
  const query = { ...apiQueryOf(asked, today), limit };
  const { data } = useApiQuery({
    ...apiQuery(`/${asked.kind}`, { query, keep, quiet: true }),
    enabled: !!search,
  });
  const page = search && (data as ResultsPage | undefined);
  return page?.approximate ? { ...page, items: [], nextCursor: null } : page;
}

export const useFirstFew = (search: Search | undefined, count: number) =>
  useFirstResults(search, count, 'recent')?.items ?? [];

/** Nothing is new to a search whose results have never been noted. */
export function useNewMatches(saved: Search) {
  const page = useFirstResults(saved, RESULTS_WATCHED);
  const seen = useSeenMatches((state) => state.seen[keyOfSaved(saved)]);
  useEffect(() => {
    if (page && !seen)
      markSeen(
        saved,
        page.items.map(({ id }) => id),
      );
  }, [page, seen, saved]);
  return page && seen ? newMatches(page, seen) : [];
}

/** While a saved search is in front of the runner, what it finds counts as seen. */
export function useSeeingSaved(search: Search, isInFront: boolean): void {
  const saved = useKeptSearches((kept) => kept.saved.find((each) => isSameSearch(each, searchFrom(search))));
  const ids = JSON.stringify(
    useFirstResults(isInFront ? saved : undefined, RESULTS_WATCHED)?.items.map(({ id }) => id),
  );
  useEffect(() => {
    if (saved && ids) markSeen(saved, JSON.parse(ids));
  }, [saved, ids]);
}
