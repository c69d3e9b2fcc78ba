// Entering. The requests that wait for one race or event share a transaction, so a rush pays for one lock and one
// sync a batch.
import { hash, randomUUID } from 'node:crypto';
import { enter } from '@domain/entries/enter';
import { bookIdOf, type EntryRecord } from '@domain/entries/entryRecord';
import { Rejection } from '@domain/entries/rejection';
import type { Entry, EntryRequest } from '@domain/schemas/entry';
import type { Language } from '@domain/vocabulary';
import { batchedByKey } from '../../core/batching';
import { notFound, Refusal, signInNeeded } from '../../core/refusal';
import { isAmong } from '../../db/database';
import { limitLockWaits, type TakeLock } from '../../db/lockWaits';
import { pipelinedTransaction } from '../../db/pipelined';
import { entries } from '../../db/tables/entries';
import { TERMS_INSERTION, termsOf, termsValues, type Terms } from './agreedTerms';
import { lockBatchState, type BatchState } from './batchState';
import { lockedBook, serveQueues } from './lockedBook';
import { toEntry } from './present';
import { readEntryRows, type Storage } from './readEntries';
import { newReference } from './references';
import { keyReused, noTarget, refusalOf } from './refusals';
import { PROFILE_MERGE, profileValues } from './runnerProfiles';
import { bookWriter } from './writer';

export interface Application {
  userId: string;
  request: EntryRequest;
  /** The language in which the operator's terms were shown. */
  language: Language;
  idempotencyKey?: string;
}

export interface EntryQueue {
  /** Enters a race or applies for an event. It resolves once the entry is committed. */
  enter(application: Application): Promise<Entry>;
}

/** Without `terms`, the entry was made by an earlier request with the same key. */
type Verdict = { entry: EntryRecord; terms?: Terms } | Refusal;

/** What the runner filled in. The flags around it may differ between a request and its retry. */
function requestHashOf(request: EntryRequest): string {
  const { raceId, distanceId, eventId, answers, runner, participants, teamName, address } = request;
  const others = [participants, teamName, address].filter((part) => part !== undefined);
  return hash(
    'sha256',
    JSON.stringify([raceId, distanceId, eventId, answers, runner, ...others]),
    'base64url',
  );
}

/** One after another, each request seeing what those before it took. */
function judge(batch: Application[], { book, memberIds, earlier, operatorTerms }: BatchState): Verdict[] {
  const keyOf = (userId: string | null, key: string | null) => `${userId} ${key}`;
  const keyed = earlier.filter(({ idempotencyKey }) => idempotencyKey !== null);
  const byKey = new Map(keyed.map((entry) => [keyOf(entry.userId, entry.idempotencyKey), entry]));
  const termsIn: Partial<Record<Language, Terms>> = {};

  return batch.map(({ userId, request, language, idempotencyKey = null }) => {
    if (!memberIds.has(userId)) return signInNeeded();
    const requestHash = idempotencyKey && requestHashOf(request);
    const original = idempotencyKey && byKey.get(keyOf(userId, idempotencyKey));
    if (original) return original.requestHash === requestHash ? { entry: original } : keyReused();
    if (!book) return notFound();

    const terms = (termsIn[language] ??= termsOf(book.guidelines.terms ?? operatorTerms[language]));
    const [id, paymentReference] = [randomUUID(), newReference()];
    const entry = enter(book, { id, paymentReference, userId, request, terms, idempotencyKey, requestHash });
    if (entry instanceof Rejection) return refusalOf(entry);
    if (idempotencyKey) byKey.set(keyOf(userId, idempotencyKey), entry);
    return { entry, terms };
  });
}

const writesOfEntering = bookWriter('store_entered', [TERMS_INSERTION, PROFILE_MERGE]);

async function enterTogether(storage: Storage, bookId: string, batch: Application[], takeLock: TakeLock) {
  const now = storage.clock.now();
  const { book, verdicts } = await pipelinedTransaction(storage.db, async (tx) => {
    const state = await lockBatchState(tx, bookId, batch, now, takeLock);
    const locked = state.book && lockedBook(tx, state.book);
    await locked?.include(state.earlier.filter((entry) => entry.bookId === bookId));
    const result = { book: state.book, verdicts: judge(batch, state) };
    if (!locked) return { result, lastWrites: [] };

    await serveQueues(locked);
    const made = result.verdicts.flatMap((verdict) =>
      verdict instanceof Refusal || !verdict.terms ? [] : { entry: verdict.entry, terms: verdict.terms },
    );
    const lastWrites = writesOfEntering(locked.book, {
      ...termsValues(made.map(({ terms }) => terms)),
      ...profileValues(made.map(({ entry }) => entry)),
    });
    return { result, lastWrites };
  });

  // A position in a queue has to be counted, and an earlier entry may be in another book.
  const rereadIds = verdicts.flatMap((verdict) =>
    verdict instanceof Refusal || (verdict.terms && verdict.entry.status !== 'waitlisted')
      ? []
      : verdict.entry.id,
  );
  const rows = rereadIds.length > 0 ? await readEntryRows(storage, isAmong(entries.id, rereadIds)) : [];
  const reread = new Map(rows.map(({ entry }) => [entry.id, entry]));
  return verdicts.map((verdict) => {
    if (verdict instanceof Refusal) return verdict;
    const { entry, terms } = verdict;
    return reread.get(entry.id) ?? (book && terms ? toEntry(book, entry, terms.wording) : notFound());
  });
}

/** Of the four reserved connections, which token checks need too. */
const MOST_WAITING = 2;

export function createEntryQueue(storage: Storage): EntryQueue {
  const limited = limitLockWaits(MOST_WAITING);
  const enqueue = batchedByKey<Application, Entry>(
    (bookId, batch) => limited((takeLock) => enterTogether(storage, bookId, batch, takeLock)),
    { answersLater: true },
  );
  return {
    async enter(application) {
      const { raceId, distanceId, eventId } = application.request;
      if (eventId && (raceId || distanceId)) throw noTarget('eventId');
      if (!eventId && !(raceId && distanceId)) throw noTarget(raceId ? 'distanceId' : 'raceId');
      return enqueue(bookIdOf(application.request), application);
    },
  };
}
