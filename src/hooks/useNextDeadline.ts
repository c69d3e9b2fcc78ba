import { useMemo } from 'react';
import type { Race } from '@domain/schemas/race';
import { cachedListing } from '@/services/cachedListings';
import { useDraftedRaceIds } from '@/stores/entryDrafts';
import { nextDeadline, type MemberDeadline, type WatchedRace } from '@/utils/nextDeadline';
import { useClips } from './useClips';
import { useClock } from './useClock';
import { useKnownEntries } from './useEntries';

/** The clips, and the races with a draft. Such a race is in the cache from the time its form was filled in. */
function useWatchedRaces(): WatchedRace[] {
  const { clips } = useClips({ quiet: true });
  const draftedIds = useDraftedRaceIds();
  return useMemo(() => {
    const unclipped = draftedIds
      .filter((id) => !clips.some((clip) => clip.id === id))
      .flatMap((id) => (cachedListing('races', id)?.item as Race | undefined) ?? []);
    return [...clips.map(({ race }) => race), ...unclipped].map((race) => ({
      race,
      hasDraft: draftedIds.includes(race.id),
    }));
  }, [clips, draftedIds]);
}

/** Undefined for a guest, and for a member with nothing ahead. */
export function useNextDeadline(): MemberDeadline | undefined {
  const entries = useKnownEntries();
  const watched = useWatchedRaces();
  return useClock((now) => nextDeadline(entries, watched, now));
}
