import { isLive } from '@domain/entryRules';
import type { Entry } from '@domain/schemas/entry';
import { MINUTE_MS } from '@domain/time';
import { entriesQuery } from '@/services/entries';
import { isHopeful, stageOf } from '@/utils/entryStage';
import { currentEntry, type EntryTarget } from '@/utils/entryTarget';
import { useApiQuery } from './useApiQuery';
import { useClock } from './useClock';

/** A draw, an offer and the taking of a released place happen without the member, so the app keeps asking. */
const refetchInterval = ({ state }: { state: { data?: Entry[] } }) =>
  state.data?.some((entry) => isHopeful(entry) || (entry.status === 'paid' && entry.releasedAt))
    ? MINUTE_MS
    : false;

/** For a screen that is about the entries: they are fetched again as it opens. */
export const useEntries = () => useApiQuery({ ...entriesQuery(), refetchOnMount: 'always', refetchInterval });

/** For a screen that only mentions them: it neither waits for them nor asks for a sign-in. */
export const useKnownEntries = (): readonly Entry[] =>
  useApiQuery({ ...entriesQuery(true), refetchInterval }).data ?? [];

/** From the deadlines and the server's clock, never from `entry.status` alone, which ages in the cache. */
export const useEntryStage = (entry: Entry) =>
  useClock((now) => stageOf(entry, now), [entry.paymentDeadline, entry.offerExpiresAt]);

export function useCurrentEntry(target: EntryTarget): Entry | undefined {
  const entries = useKnownEntries();
  return useClock((now) => currentEntry(entries, target, now));
}

/** The member's entry for it that has a place or hopes for one. */
export function useLiveEntry(target: EntryTarget): Entry | undefined {
  const entry = useCurrentEntry(target);
  return entry && isLive(entry.status) ? entry : undefined;
}
