import { CLIP_MARKS, isStillToEnter } from '@domain/clipMarks';
import type { Clip, ClipMarking } from '@domain/schemas/member';
import type { Race } from '@domain/schemas/race';
import { hashKey } from '@tanstack/react-query';
import { callApi } from '@/services/api';
import { apiQuery } from '@/services/apiQueries';
import { queryClient } from '@/services/queryCache';
import { isDefiniteRefusal } from '@/types/callError';
import { among, isFlag, isRace, isText, orAbsent, withFields } from '@/utils/shapes';
import { wholeRace } from '@/utils/wholeRace';
import { defineStore } from './defineStore';
import { draftOf } from './entryDrafts';
import { inTurnForMember } from './memberWork';
import { asMember } from './signIn';

interface PendingClip extends Partial<ClipMarking> {
  /** Kept whole, so that Clips can show it offline. */
  race: Race;
  isClipped: boolean;
  hasDraft?: boolean;
}

/** The last change for each race, by its id, until the backend has acknowledged it. */
export const usePendingClips = defineStore<{ changes: Record<string, PendingClip> }>(
  { changes: {} },
  'member/pendingClips',
  {
    changes: withFields({
      race: isRace,
      isClipped: isFlag,
      hasDraft: orAbsent(isFlag),
      mark: orAbsent(among(CLIP_MARKS)),
      note: orAbsent(isText),
    }),
  },
);

export const useClipSending = defineStore({
  /** The runner has just made a change, so a 401 may open Sign-in. */
  isFresh: false,
  /** The last attempt did not get through. */
  isHeldUp: false,
  refusal: null as unknown,
});

export const clipsQuery = (quiet = true) => apiQuery('/me/clips', { keep: 'always', quiet });

const CLIPS_KEY = clipsQuery().queryKey;
const CLIPS_HASH = hashKey(CLIPS_KEY);

/** Whether the backend's list, as last heard, has this race. */
export function isClipListed(raceId: string): boolean {
  const listed = queryClient.getQueryCache().get<{ items: Clip[] }>(CLIPS_HASH)?.state.data;
  return !!listed?.items.some((clip) => clip.raceId === raceId);
}

export const onListedClips = (listener: () => void): (() => void) =>
  queryClient.getQueryCache().subscribe(({ query }) => query.queryHash === CLIPS_HASH && listener());

const changeOf = (raceId: string) => usePendingClips.getState().changes[raceId];

export type ClipState = ClipMarking & { isClipped: boolean; hasDraft: boolean };

/** A clip as the runner sees it: the backend's, with the change that is still to be sent laid over it. */
export function withChange(clip: Clip | undefined, change: PendingClip | undefined): ClipState {
  const { mark = null, distanceId = null, note = null, hasDraft = false } = { ...clip, ...change };
  return { isClipped: change?.isClipped ?? !!clip, hasDraft, mark, distanceId, note };
}

/** Undefined where the device has not heard from the backend yet. */
export function clipStateOf(raceId: string): ClipState | undefined {
  const change = changeOf(raceId);
  const clips = queryClient.getQueryData(CLIPS_KEY)?.items;
  if (!change && !clips) return undefined;
  return withChange(
    clips?.find((each) => each.raceId === raceId),
    change,
  );
}

/** Whether the race's openings and closings are worth a reminder, as far as the device knows. */
export function isWatchingEntry(raceId: string): boolean {
  const clip = clipStateOf(raceId);
  const race =
    changeOf(raceId)?.race ??
    queryClient.getQueryData(CLIPS_KEY)?.items.find((each) => each.raceId === raceId)?.race;
  return !clip || (clip.isClipped && !!race && isStillToEnter(clip.mark, race));
}

export const fetchClips = () => queryClient.fetchQuery({ ...clipsQuery(), staleTime: 0 });

async function sendChange({ race, isClipped, ...details }: PendingClip, quiet: boolean) {
  const raceId = race.id;
  if (isClipped) return callApi('PUT', '/me/clips', { body: { raceId, ...details }, quiet });
  await callApi('DELETE', '/me/clips', { query: { raceId }, quiet });
  return undefined;
}

/** Puts an acknowledged change into the cached list. A list that was already on its way may not have it. */
async function recordAcknowledged(raceId: string, clip: Clip | undefined): Promise<void> {
  const state = queryClient.getQueryState(CLIPS_KEY);
  void queryClient.cancelQueries({ queryKey: CLIPS_KEY });
  if (state?.data) {
    const items = [...state.data.items.filter((each) => each.raceId !== raceId), ...(clip ? [clip] : [])];
    queryClient.setQueryData(CLIPS_KEY, { ...state.data, items }, { updatedAt: state.dataUpdatedAt });
  }
  if (!state?.data) await fetchClips();
  else if (state.fetchStatus === 'fetching')
    void queryClient.prefetchQuery({ ...clipsQuery(), staleTime: 0 });
}

function settle(change: PendingClip): void {
  const { [change.race.id]: latest, ...others } = usePendingClips.getState().changes;
  if (latest === change) usePendingClips.setState({ changes: others });
}

/** Sends the pending changes. Whatever cannot be sent now stays, and is tried again. */
export const sendPendingClips = inTurnForMember(async (isStillIn) => {
  const quiet = !useClipSending.getState().isFresh;
  useClipSending.setState({ isFresh: false });
  for (const raceId of Object.keys(usePendingClips.getState().changes)) {
    const change = changeOf(raceId);
    if (!change || !isStillIn()) continue;
    try {
      await recordAcknowledged(raceId, await sendChange(change, quiet));
    } catch (error) {
      if (!isDefiniteRefusal(error)) {
        useClipSending.setState({ isHeldUp: isStillIn() });
        throw error;
      }
      useClipSending.setState({ refusal: error });
    }
    settle(change);
  }
  useClipSending.setState({ isHeldUp: false });
});

function queueChange(change: PendingClip): void {
  const race = wholeRace(change.race);
  const unsent = change.isClipped ? changeOf(race.id) : undefined;
  usePendingClips.setState(({ changes }) => ({
    changes: { ...changes, [race.id]: { ...unsent, ...change, race } },
  }));
  useClipSending.setState({ isFresh: true });
  void sendPendingClips();
}

/** Sets the clip. A guest signs in first, and keeps the clip even if their account had it already. */
export const clipRace = (race: Race) =>
  asMember(() => {
    const isPrepared = draftOf({ raceId: race.id })?.isPrepared;
    queueChange({ race, isClipped: true, ...(isPrepared && { hasDraft: true }) });
  });

export const markClip = (race: Race, marking: Partial<ClipMarking>) =>
  queueChange({ race, isClipped: true, ...marking });

/** Returns the way to undo it. */
export function unclipRace(race: Race): () => void {
  const before = clipStateOf(race.id);
  queueChange({ race, isClipped: false });
  return () => queueChange({ ...before, race, isClipped: true });
}

/** A prepared entry clips its race and earns a reminder just before opening. Discarding it leaves the clip. */
export function setClipDraft(race: Race, hasDraft: boolean): void {
  const clip = clipStateOf(race.id);
  if (hasDraft !== (!!clip?.isClipped && clip.hasDraft)) queueChange({ race, isClipped: true, hasDraft });
}
