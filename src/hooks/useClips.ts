import { useMemo, useSyncExternalStore } from 'react';
import type { Race } from '@domain/schemas/race';
import {
  clipsQuery,
  isClipListed,
  onListedClips,
  usePendingClips,
  withChange,
  type ClipState,
} from '@/stores/clips';
import { useApiQuery } from './useApiQuery';

/** Renders again only when this race's clip changes. It fetches nothing: the member's sync keeps the list fresh. */
export function useIsClipped(raceId: string): boolean {
  const pending = usePendingClips(({ changes }) => changes[raceId]?.isClipped);
  // Not `useApiQuery`, whose observer would be a large part of the cost of each row.
  const isListed = useSyncExternalStore(onListedClips, () => isClipListed(raceId));
  return pending ?? isListed;
}

export interface ShownClip extends ClipState {
  /** The race's. */
  id: string;
  race: Race;
  isPending: boolean;
  isFromPortal: boolean;
  isWithdrawn: boolean;
}

/** The backend's list with the pending changes laid over it, by race date. */
export function useClips({ quiet = false } = {}) {
  const query = useApiQuery(clipsQuery(quiet));
  const changes = usePendingClips((pending) => pending.changes);
  const listed = query.data?.items;

  const clips = useMemo(() => {
    const stored = new Map(listed?.map((clip) => [clip.raceId, clip]));
    const races = new Map([...Object.values(changes), ...stored.values()].map(({ race }) => [race.id, race]));
    return [...races]
      .map(([id, race]): ShownClip => ({
        ...withChange(stored.get(id), changes[id]),
        id,
        race,
        isPending: id in changes,
        isFromPortal: stored.get(id)?.source === 'portal_plan',
        isWithdrawn: stored.get(id)?.isWithdrawn ?? false,
      }))
      .filter(({ isClipped }) => isClipped)
      .sort((a, b) => (a.race.raceDate + a.id < b.race.raceDate + b.id ? -1 : 1));
  }, [listed, changes]);

  return { query, clips, pendingCount: Object.keys(changes).length };
}
