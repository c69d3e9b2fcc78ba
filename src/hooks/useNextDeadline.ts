import { useQueries } from '@tanstack/react-query';
import { isStillToEnter } from '@domain/clipMarks';
import { useDraftedRaceIds } from '@/stores/entryDrafts';
import { isDefiniteRefusal } from '@/types/callError';
import { nextDeadline, type MemberDeadline, type WatchedRace } from '@/utils/nextDeadline';
import { useClips, type ShownClip } from './useClips';
import { useClock } from './useClock';
import { useKnownEntries } from './useEntries';
import { detailQuery } from './useListingDetail';

/** The clips still to be entered, and the races with a draft. A race that has been withdrawn is neither. */
function useWatchedRaces(clips: readonly ShownClip[]): WatchedRace[] {
  const draftedIds = useDraftedRaceIds();
  const unclipped = useQueries({
    queries: draftedIds
      .filter((id) => !clips.some((clip) => clip.id === id))
      .map((id) => detailQuery('races', id)),
  }).flatMap(({ data, error }) => (data && !isDefiniteRefusal(error) ? data : []));
  const clipped = clips.filter(({ race, mark, isWithdrawn }) => !isWithdrawn && isStillToEnter(mark, race));
  return [...clipped.map(({ race }) => race), ...unclipped].map((race) => ({
    race,
    hasDraft: draftedIds.includes(race.id),
  }));
}

/** Undefined for a guest, and for a member with nothing ahead. */
export function useNextDeadline(): MemberDeadline | undefined {
  const entries = useKnownEntries();
  const { clips } = useClips({ quiet: true });
  const watched = useWatchedRaces(clips);
  return useClock((now) => nextDeadline(entries, watched, clips, now));
}
