import type { Clip } from '@domain/schemas/member';
import type { Race } from '@domain/schemas/race';
import { callApi } from '@/services/api';
import { apiQuery } from '@/services/apiQueries';
import { queryClient } from '@/services/queryCache';
import { isDefiniteRefusal } from '@/types/callError';
import { isFlag, isRace, orAbsent, withFields } from '@/utils/shapes';
import { defineStore } from './defineStore';
import { inTurnForMember } from './memberWork';
import { asMember } from './signIn';

interface PendingClip {
  /** Kept whole, so that Clips can show it offline. */
  race: Race;
  isClipped: boolean;
  hasDraft?: boolean;
}

/** The last wish for each race, by its id, until the backend has acknowledged it. */
export const usePendingClips = defineStore<{ wishes: Record<string, PendingClip> }>(
  { wishes: {} },
  'member/pendingClips',
  { wishes: withFields({ race: isRace, isClipped: isFlag, hasDraft: orAbsent(isFlag) }) },
);

export const useClipSending = defineStore({
  /** The runner has just made a wish, so a 401 may open Sign-in. */
  isFresh: false,
  /** The last attempt did not get through. */
  isHeldUp: false,
  refusal: null as unknown,
});

export const clipsQuery = (quiet = true) => apiQuery('/me/clips', { keep: 'always', quiet });

const CLIPS_KEY = clipsQuery().queryKey;

const wishFor = (raceId: string) => usePendingClips.getState().wishes[raceId];

/** A race's clip as the runner sees it. Undefined where the device has not heard from the backend yet. */
export function clipStateOf(raceId: string): { isClipped: boolean; hasDraft: boolean } | undefined {
  const wish = wishFor(raceId);
  const clips = queryClient.getQueryData(CLIPS_KEY)?.items;
  if (!wish && !clips) return undefined;
  const clip = clips?.find((each) => each.raceId === raceId);
  return { isClipped: wish?.isClipped ?? !!clip, hasDraft: wish?.hasDraft ?? clip?.hasDraft ?? false };
}

export const fetchClips = () => queryClient.fetchQuery({ ...clipsQuery(), staleTime: 0 });

async function sendWish({ race, isClipped, hasDraft }: PendingClip, quiet: boolean) {
  const raceId = race.id;
  if (isClipped) return callApi('PUT', '/me/clips', { body: { raceId, hasDraft }, quiet });
  await callApi('DELETE', '/me/clips', { query: { raceId }, quiet });
  return undefined;
}

/** Puts an acknowledged wish into the cached list. A list that was already on its way may not have it. */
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

function settle(wish: PendingClip): void {
  const { [wish.race.id]: latest, ...others } = usePendingClips.getState().wishes;
  if (latest === wish) usePendingClips.setState({ wishes: others });
}

/** Sends the pending wishes. Whatever cannot be sent now stays for the next time. */
export const sendPendingClips = inTurnForMember(async (isStillIn) => {
  const quiet = !useClipSending.getState().isFresh;
  useClipSending.setState({ isFresh: false });
  for (const raceId of Object.keys(usePendingClips.getState().wishes)) {
    const wish = wishFor(raceId);
    if (!wish || !isStillIn()) continue;
    try {
      await recordAcknowledged(raceId, await sendWish(wish, quiet));
    } catch (error) {
      if (!isDefiniteRefusal(error)) return useClipSending.setState({ isHeldUp: isStillIn() });
      useClipSending.setState({ refusal: error });
    }
    settle(wish);
  }
  useClipSending.setState({ isHeldUp: false });
});

function makeWish(wish: PendingClip): void {
  usePendingClips.setState(({ wishes }) => ({ wishes: { ...wishes, [wish.race.id]: wish } }));
  useClipSending.setState({ isFresh: true });
  void sendPendingClips();
}

/** Sets the clip. A guest signs in first, and keeps the clip even if their account had it already. */
export const clipRace = (race: Race) =>
  asMember(() => makeWish({ race, isClipped: true, hasDraft: wishFor(race.id)?.hasDraft }));

export const unclipRace = (race: Race) => makeWish({ race, isClipped: false });

/** A prepared entry clips its race and earns a reminder just before opening. Discarding it leaves the clip. */
export function setClipDraft(race: Race, hasDraft: boolean): void {
  const clip = clipStateOf(race.id);
  if (hasDraft !== (!!clip?.isClipped && clip.hasDraft)) makeWish({ race, isClipped: true, hasDraft });
}
