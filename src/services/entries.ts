import type { Entry } from '@domain/schemas/entry';
import { refreshRoutes, wholeListQuery } from './apiQueries';
import { queryClient } from './queryCache';

/** All of the member's entries, by date. Every screen reads an entry from this list, so they never disagree. */
export const entriesQuery = (quiet = false) => wholeListQuery('/me/entries', { keep: 'always', quiet });

/** Shows an entry that the backend has just made or changed, without waiting for the list to be fetched again. */
export async function noteEntry(entry: Entry): Promise<void> {
  const { queryKey, meta, gcTime } = entriesQuery();
  // A list still on its way was read before the change.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryDefaults(queryKey, { meta, gcTime });
  queryClient.setQueryData(queryKey, (known = []) => [...known.filter(({ id }) => id !== entry.id), entry]);
  const listings = entry.eventId ? '/events' : '/races';
  void refreshRoutes(
    '/me/entries',
    '/me/notices/unread',
    '/me/reminders',
    '/me/runner',
    '/me/summary',
    listings,
    `${listings}/{id}`,
  );
}
