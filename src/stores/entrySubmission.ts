import { randomUUID } from 'expo-crypto';
import { isLive } from '@domain/entryRules';
import type { Entry, EntryRequest } from '@domain/schemas/entry';
import { callApi } from '@/services/api';
import { refreshRoutes } from '@/services/apiQueries';
import { entriesQuery, noteEntry } from '@/services/entries';
import { queryClient } from '@/services/queryCache';
import { hasStatus, isDefiniteRefusal } from '@/types/callError';
import type { EntryOffer } from '@/utils/entryOffer';
import type { EntryTarget } from '@/utils/entryTarget';
import { setClipDraft } from './clips';
import { areDraftsStored, draftOf, dropDraft, markDraftedEntry, storeDraft } from './entryDrafts';
import { repeatAfterSignIn } from './signIn';

/** The entry that the key stands for. It may be an earlier one, which has ended since. */
async function post(target: EntryTarget, key: string, body: EntryRequest): Promise<Entry | undefined> {
  markDraftedEntry(target, key, { sent: 'as_shown' });
  try {
    return await repeatAfterSignIn(() =>
      callApi('POST', '/entries', { body, headers: { 'Idempotency-Key': key } }),
    );
  } catch (error) {
    if (hasStatus(error, 422) && error.code === 'key_reused') {
      // The form was edited after a reply was lost, and the first submission had gone through.
      markDraftedEntry(target, key, { sent: 'since_edited' });
      const entries = await queryClient.fetchQuery({ ...entriesQuery(), staleTime: 0 });
      return entries.find(({ idempotencyKey }) => idempotencyKey === key);
    }
    if (isDefiniteRefusal(error)) {
      markDraftedEntry(target, key, { sent: undefined });
      // Places, the fee, the window or the member's entries are not what the form showed.
      void refreshRoutes('/me/entries', target.eventId ? '/events/{id}' : '/races/{id}');
    }
    throw error;
  }
}

/** One attempt at the draft's entry in this position. It is safe to repeat, and resolves only once the entry stands. */
export async function submitEntry(
  target: EntryTarget,
  position: number,
  request: EntryRequest,
): Promise<void> {
  const key = draftOf(target)?.entries[position]?.idempotencyKey;
  if (key === undefined) return;
  const entry = await post(target, key, request);
  if (entry && isLive(entry.status)) return noteEntry(entry);
  // The key was spent on an entry that has since been cancelled or has expired.
  markDraftedEntry(target, key, { idempotencyKey: randomUUID() });
  return submitEntry(target, position, request);
}

/** Keeps the draft for the opening, with a clip and its reminder. Resolves to whether the device has it. */
export function prepareDraft({ target, race }: EntryOffer): Promise<boolean> {
  const draft = draftOf(target);
  if (draft) storeDraft(target, { ...draft, isPrepared: true });
  if (race) setClipDraft(race, true);
  return areDraftsStored();
}

export function closeDraft({ target, race }: EntryOffer): void {
  if (race && draftOf(target)?.isPrepared) setClipDraft(race, false);
  dropDraft(target);
}
