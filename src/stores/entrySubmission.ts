import { randomUUID } from 'expo-crypto';
import { holdsPlace } from '@domain/entryRules';
import type { Entry, EntryRequest } from '@domain/schemas/entry';
import { callApi } from '@/services/api';
import { refreshRoutes } from '@/services/apiQueries';
import { entriesQuery, noteEntry } from '@/services/entries';
import { queryClient } from '@/services/queryCache';
import { serverNow } from '@/services/serverClock';
import { hasStatus, isDefiniteRefusal } from '@/types/callError';
import { standingEntry, type EntryTarget } from '@/utils/entryTarget';
import { changeDraft } from './entryDrafts';
import { repeatAfterSignIn } from './signIn';

/** The entry that the draft's key stands for. It may be an earlier one, which has ended since. */
async function post(target: EntryTarget, body: EntryRequest): Promise<Entry | undefined> {
  const { idempotencyKey } = changeDraft(target, { isUnanswered: true });
  try {
    return await repeatAfterSignIn(() =>
      callApi<Entry>('POST', '/entries', { body, headers: { 'Idempotency-Key': idempotencyKey } }),
    );
  } catch (error) {
    if (hasStatus(error, 422) && error.code === 'key_reused') {
      // The form was edited after a reply was lost, and the first submission had gone through.
      const entries = await queryClient.fetchQuery({ ...entriesQuery(), staleTime: 0 });
      return standingEntry(entries, target, serverNow());
    }
    if (isDefiniteRefusal(error)) {
      changeDraft(target, { isUnanswered: false });
      // Places, the fee, the window or the member's entries are not what the form showed.
      void refreshRoutes('/me/entries', target.eventId ? '/events/{id}' : '/races/{id}');
    }
    throw error;
  }
}

/** One attempt, which is safe to repeat. Resolves only to an entry that holds a place. */
export async function submitEntry(target: EntryTarget, request: EntryRequest): Promise<Entry> {
  const entry = await post(target, request);
  if (!entry || !holdsPlace(entry.status)) {
    // The key was spent on an entry that has since been cancelled or has expired.
    changeDraft(target, { idempotencyKey: randomUUID() });
    return submitEntry(target, request);
  }
  await noteEntry(entry);
  return entry;
}
