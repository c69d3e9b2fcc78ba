import { entryStatusAt } from '@domain/entryRules';
import type { Entry } from '@domain/schemas/entry';
import { entriesQuery } from '@/services/entries';
import { standingEntry, type EntryTarget } from '@/utils/entryTarget';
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
