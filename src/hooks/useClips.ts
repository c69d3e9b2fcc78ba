import { useMemo } from 'react';
import type { Race } from '@domain/schemas/race';
import { clipsQuery, usePendingClips } from '@/stores/clips';
import { useApiQuery } from './useApiQuery';

/** Renders again only when this race's clip changes. It fetches nothing: the member's sync keeps the list fresh. */
export function useIsClipped(raceId: string): boolean {
  const pending = usePendingClips(({ changes }) => changes[raceId]?.isClipped);
  const { data: isListed } = useApiQuery({
    ...clipsQuery(),
    enabled: false,
    select: ({ items }) => items.some((clip) => clip.raceId === raceId),
  });
  return pending ?? isListed ?? false;
}

export interface ShownClip {
  /** The race's. */
  id: string;
  race: Race;
  isPending: boolean;
  isFromPortal: boolean;
  hasDraft: boolean;
}

/** The backend's list with the pending changes laid over it, by race date. */
export function useClips({ quiet = false } = {}) {
  const query = useApiQuery(clipsQuery(quiet));
  const changes = usePendingClips((pending) => pending.changes);
  const listed = query.data?.items;

  const clips = useMemo(() => {
    const shown = new Map<string, ShownClip>();
    for (const { raceId: id, race, source, hasDraft } of listed ?? [])
      shown.set(id, { id, race, hasDraft, isFromPortal: source === 'portal_plan', isPending: false });
    for (const [id, change] of Object.entries(changes)) {
      const clip = shown.get(id) ?? { id, race: change.race, isFromPortal: false, hasDraft: false };
      if (!change.isClipped) shown.delete(id);
      else shown.set(id, { ...clip, hasDraft: change.hasDraft ?? clip.hasDraft, isPending: true });
    }
    return [...shown.values()].sort((a, b) => (a.race.raceDate + a.id < b.race.raceDate + b.id ? -1 : 1));
  }, [listed, changes]);

  return { query, clips, pendingCount: Object.keys(changes).length };
}
