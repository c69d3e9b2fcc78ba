import { useMemo } from 'react';
import { MINUTE_MS } from '@domain/time';
import { seasonOf } from '@/utils/season';
import { useClips } from './useClips';
import { useClock } from './useClock';
import { useEntries } from './useEntries';
import { useEventClips } from './useFollowing';

/** The season, with its two queries as one. It waits for both, since half of it would give wrong totals. */
export function useSeason() {
  const entries = useEntries();
  const { query: clipsQuery, clips } = useClips();
  const eventClips = useEventClips().data;
  const minute = useClock((now) => now - (now % MINUTE_MS));
  const season = useMemo(
    () => seasonOf(entries.data ?? [], clips, eventClips?.map(({ event }) => event) ?? [], minute),
    [entries.data, clips, eventClips, minute],
  );
  const query = {
    data: entries.data && clipsQuery.data && season,
    error: entries.error ?? clipsQuery.error,
    dataUpdatedAt: Math.min(entries.dataUpdatedAt, clipsQuery.dataUpdatedAt),
    isFetching: entries.isFetching || clipsQuery.isFetching,
    refetch: () => Promise.all([entries.refetch(), clipsQuery.refetch()]),
  };
  return { query, season: query.data ?? [] };
}
