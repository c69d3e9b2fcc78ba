import { randomUUID } from 'expo-crypto';
import { holdsPlace } from '@domain/entryRules';
import { runnerProblems } from '@domain/runnerDetails';
import type { Entry, EntryRequest } from '@domain/schemas/entry';
import { callApi } from '@/services/api';
import { refreshRoutes } from '@/services/apiQueries';
import { entriesQuery, noteEntry } from '@/services/entries';
import { queryClient } from '@/services/queryCache';
import { serverNow } from '@/services/serverClock';
import { hasStatus, isDefiniteRefusal } from '@/types/callError';
import type { EntryOffer } from '@/utils/entryOffer';
import { standingEntry, type EntryTarget } from '@/utils/entryTarget';
import { setClipDraft } from './clips';
import { areDraftsStored, changeDraft, draftOf, dropDraft } from './entryDrafts';
import { repeatAfterSignIn } from './signIn';

const answersOf = ({ distanceId, answers, runner }: EntryRequest) =>
  JSON.stringify([distanceId, answers, runner]);

/** The entry that the draft's key stands for. It may be an earlier one, which has ended since. */
async function post(target: EntryTarget, body: EntryRequest): Promise<Entry | undefined> {
  const { idempotencyKey } = changeDraft(target, { sentAnswers: answersOf(body) });
  try {
    return await repeatAfterSignIn(() =>
      callApi('POST', '/entries', { body, headers: { 'Idempotency-Key': idempotencyKey } }),
    );
  } catch (error) {
    if (hasStatus(error, 422) && error.code === 'key_reused') {
      // The form was edited after a reply was lost, and the first submission had gone through.
      changeDraft(target, { sentAnswers: 'earlier' });
      const entries = await queryClient.fetchQuery({ ...entriesQuery(), staleTime: 0 });
      return standingEntry(entries, target, serverNow());
    }
    if (isDefiniteRefusal(error)) {
      changeDraft(target, { sentAnswers: undefined });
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

/** Whether the form has changed since the submission that made its entry. */
export function isEditedSinceSent(target: EntryTarget, request: EntryRequest): boolean {
  const sent = draftOf(target)?.sentAnswers;
  return sent !== undefined && sent !== answersOf(request);
}

/** This only spares typing in another form: the draft has the details, and entering saves them too. */
function saveRunner({ answers, runner }: EntryRequest): void {
  if (!runner || !answers?.tshirtSize || runnerProblems(runner, serverNow()).length > 0) return;
  callApi('PUT', '/me/runner', { body: { runner, tshirtSize: answers.tshirtSize }, quiet: true })
    .then(() => refreshRoutes('/me/runner'))
    .catch(() => undefined);
}

/** Keeps the draft for the opening, with a clip and its reminder. Resolves to whether the device has it. */
export function prepareDraft({ target, race }: EntryOffer, request: EntryRequest): Promise<boolean> {
  changeDraft(target, { isPrepared: true });
  if (race) setClipDraft(race, true);
  saveRunner(request);
  return areDraftsStored();
}

export function closeDraft({ target, race }: EntryOffer): void {
  if (race && draftOf(target)?.isPrepared) setClipDraft(race, false);
  dropDraft(target);
}
