import { useMutation } from '@tanstack/react-query';
import { entryStatusAt, holdsPlace } from '@domain/entryRules';
import type { Entry } from '@domain/schemas/entry';
import { callApi } from '@/services/api';
import { entriesQuery, noteEntry } from '@/services/entries';
import { dropDraft } from '@/stores/entryDrafts';
import { standingEntry, targetOf, type EntryTarget } from '@/utils/entryTarget';
import { useApiQuery } from './useApiQuery';
import { useClock } from './useClock';

/** For a screen that is about the entries: they are fetched again as it opens. */
export const useEntries = () => useApiQuery({ ...entriesQuery(), refetchOnMount: 'always' });

/** For a screen that only mentions them: it neither waits for them nor asks for a sign-in. */
export const useKnownEntries = (): readonly Entry[] => useApiQuery(entriesQuery(true)).data ?? [];

/** From the deadline and the server's clock, never from `entry.status` alone, which ages in the cache. */
export const useEntryStatus = (entry: Entry) =>
  useClock((now) => entryStatusAt(entry, now), [entry.paymentDeadline]);

export function useStandingEntry(target: EntryTarget): Entry | undefined {
  const entries = useKnownEntries();
  return useClock((now) => standingEntry(entries, target, now));
}

/** The member's entry for it that has a place or hopes for one. */
export function useLiveEntry(target: EntryTarget): Entry | undefined {
  const entry = useStandingEntry(target);
  return entry && holdsPlace(entry.status) ? entry : undefined;
}

export const useCancelEntry = (entry: Entry) =>
  useMutation({
    mutationFn: () => callApi('POST', '/entries/{id}/cancel', { params: { id: entry.id } }),
    async onSuccess(cancelled) {
      // A submission whose reply was lost leaves its draft behind.
      dropDraft(targetOf(entry));
      await noteEntry(cancelled);
    },
  });
