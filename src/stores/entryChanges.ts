import type { Entry } from '@domain/schemas/entry';
import { entriesQuery, noteEntry } from '@/services/entries';
import { sendAndConfirm } from '@/services/lostReplies';
import { queryClient } from '@/services/queryCache';
import { refreshEntries } from './memberSync';

/**
 * Sends a change to an entry, and shows the result. Where the reply is lost, the entry is read again and `isChanged`
 * tells whether the change was made.
 */
export async function changeEntry(
  entryId: string,
  send: () => Promise<Entry>,
  isChanged: (entry: Entry) => boolean,
): Promise<Entry> {
  async function findChanged() {
    await queryClient.cancelQueries({ queryKey: entriesQuery().queryKey });
    const entries = await queryClient.fetchQuery({ ...entriesQuery(true), staleTime: 0 });
    return entries.find((entry) => entry.id === entryId && isChanged(entry));
  }
  try {
    const changed = await sendAndConfirm(send, findChanged);
    await noteEntry(changed);
    return changed;
  } catch (error) {
    // After a refusal, or no answer at all, the entry may not be what the screen shows.
    void refreshEntries();
    throw error;
  }
}
