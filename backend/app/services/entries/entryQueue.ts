// Entering. The requests that wait for one race or event share a transaction, so a rush pays for one lock and one
// sync a batch.
import { hash, randomUUID } from 'node:crypto';
import { enter } from '@domain/entries/enter';
import { bookIdOf, type EntryRecord } from '@domain/entries/entryRecord';
import { Rejection } from '@domain/entries/rejection';
import type { Entry, EntryRequest } from '@domain/schemas/entry';
import type { Language } from '@domain/vocabulary';
import { encodeAlike } from '../../core/alikeObjects';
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
import { profileWrites } from './runnerProfiles';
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
  /** The same for a reply: a batch's JSON is made while the database is still writing. */
  enterForJson(application: Application): Promise<Buffer>;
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

const writesOfEntering = bookWriter('store_entered', [TERMS_INSERTION]);

async function enterTogether(storage: Storage, bookId: string, batch: Application[], takeLock: TakeLock) {
  const now = storage.clock.now();
  const { verdicts, replies } = await pipelinedTransaction(storage.db, async (tx, sendAhead) => {
    const state = await lockBatchState(tx, bookId, batch, now, takeLock);
    const locked = state.book && lockedBook(tx, state.book);
    await locked?.include(state.earlier.filter((entry) => entry.bookId === bookId));
    const verdicts = judge(batch, state);
    if (!locked) return { verdicts };

    await serveQueues(locked);
    const made = verdicts.flatMap((verdict) =>
      verdict instanceof Refusal || !verdict.terms ? [] : { entry: verdict.entry, terms: verdict.terms },
    );
    // The database does each step while the next is made ready: the profiles, the entries, the replies.
    sendAhead(profileWrites(made.map(({ entry }) => entry)));
    sendAhead(writesOfEntering(locked.book, termsValues(made.map(({ terms }) => terms))));
    const shown = made
      .filter(({ entry }) => entry.status !== 'waitlisted')
      .map(({ entry, terms }) => toEntry(locked.book, entry, terms.wording));
    return { verdicts, replies: encodeAlike(shown) };
  });

  // A position in a queue has to be counted, and an earlier entry may be in another book.
  const rereadIds = verdicts.flatMap((verdict) =>
    verdict instanceof Refusal || replies?.has(verdict.entry.id) ? [] : verdict.entry.id,
  );
  const rows = rereadIds.length > 0 ? await readEntryRows(storage, isAmong(entries.id, rereadIds)) : [];
  const reread = encodeAlike(rows.map(({ entry }) => entry));
  return verdicts.map((verdict) =>
    verdict instanceof Refusal
      ? verdict
      : (replies?.get(verdict.entry.id) ?? reread.get(verdict.entry.id) ?? notFound()),
  );
}

/** Of the four reserved connections, which token checks need too. */
const MOST_WAITING = 2;

export function createEntryQueue(storage: Storage): EntryQueue {
  const limited = limitLockWaits(MOST_WAITING);
  const enqueue = batchedByKey<Application, Buffer>(
    (bookId, batch) => limited((takeLock) => enterTogether(storage, bookId, batch, takeLock)),
    { answersLater: true },
  );
  async function enterForJson(application: Application) {
    const { raceId, distanceId, eventId } = application.request;
    if (eventId && (raceId || distanceId)) throw noTarget('eventId');
    if (!eventId && !(raceId && distanceId)) throw noTarget(raceId ? 'distanceId' : 'raceId');
    return enqueue(bookIdOf(application.request), application);
  }
  return { enterForJson, enter: async (application) => JSON.parse(String(await enterForJson(application))) };
}
