import { useEffect } from 'react';
import type { EditorsPick, Feed } from '@domain/schemas/feed';
import type { Race } from '@domain/schemas/race';
import { MINUTE_MS } from '@domain/time';
import { callApi } from '@/services/api';
import { apiKey, keptAs, refreshRoutes } from '@/services/apiQueries';
import { queryClient } from '@/services/queryCache';
import { prefecturesIn } from '@/stores/homeArea';
import { usePreferences } from '@/stores/preferences';
import { hasStatus } from '@/types/callError';
import { isPickCurrent, racesSoon, type RaceSection } from '@/utils/feedSections';
import { useApiQuery } from './useApiQuery';
import { useClock } from './useClock';

/** Brings in the races that have come within 14 or 7 days while Home stayed open. */
const REVALIDATION_MS = 10 * MINUTE_MS;

// The key leaves out the home regions, so changing them offline keeps the cached feed.
const queryKey = apiKey('/feed');

type TaggedFeed = Feed & { etag: string | null };

async function fetchFeed(): Promise<TaggedFeed> {
  const known = queryClient.getQueryData<TaggedFeed>(queryKey);
  let etag: string | null = null;
  try {
    const feed = await callApi('GET', '/feed', {
      query: { prefecture: prefecturesIn(usePreferences.getState().homeRegions) },
      headers: known?.etag ? { 'If-None-Match': known.etag } : {},
      onHeaders: (headers) => (etag = headers.get('etag')),
      quiet: true,
    });
    return { ...feed, etag };
  } catch (error) {
    if (known && hasStatus(error, 304)) return known;
    throw error;
  }
}

const feedQuery = { queryKey, queryFn: fetchFeed, ...keptAs('always') };

export const prefetchFeed = (): void => void queryClient.prefetchQuery(feedQuery);

export function useFeed() {
  useEffect(
    () =>
      usePreferences.subscribe(({ homeRegions }, before) => {
        if (homeRegions.join() !== before.homeRegions.join()) void refreshRoutes('/feed');
      }),
    [],
  );
  return useApiQuery({ ...feedQuery, refetchInterval: REVALIDATION_MS });
}

export const useCachedFeed = () => useApiQuery({ ...feedQuery, enabled: false });

export const useRacesSoon = (races: readonly Race[], section: RaceSection): Race[] =>
  useClock(
    (now) => racesSoon(races, section, now),
    races.flatMap(({ entryOpensAt, entryClosesAt }) => [entryOpensAt, entryClosesAt]),
  );

export const useCurrentPicks = (picks: readonly EditorsPick[]): EditorsPick[] =>
  useClock(
    (now) => picks.filter((pick) => isPickCurrent(pick, now)),
    picks.map(({ publishedUntil }) => publishedUntil),
  );
