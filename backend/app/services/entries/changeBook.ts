// Every change to entries but entering itself comes through here.
import { and, eq } from 'drizzle-orm';
import type { EntryBook } from '@domain/entries/book';
import type { EntryRecord } from '@domain/entries/entryRecord';
import { Rejection } from '@domain/entries/rejection';
import type { Entry } from '@domain/schemas/entry';
import { batchedByKey } from '../../core/batching';
import { orNotFound } from '../../core/refusal';
import type { Database } from '../../db/database';
import { limitLockWaits, type TakeLock } from '../../db/lockWaits';
import { entries } from '../../db/tables/entries';
import { catchUp, lockedBook, serveQueues, type LockedBook } from './lockedBook';
import { lockBooks, readBooks } from './readBooks';
import { findEntry, type Storage } from './readEntries';
import { refusalOf } from './refusals';

type Job = (takeLock: TakeLock) => Promise<unknown>;
const queuesByDatabase = new WeakMap<Database, (bookId: string, job: Job) => Promise<unknown>>();

/** Of the ten connections that are not reserved. */
const MOST_WAITING = 4;

function createQueues() {
  const limited = limitLockWaits(MOST_WAITING);
  return batchedByKey((_, jobs: Job[]) => Promise.all(jobs.map(limited)), { maxBatch: 1 });
}

/** Changes to one book wait in memory, so that a book that is locked for long takes one connection and not all. */
function inTurn<Result>(db: Database, bookId: string, job: (takeLock: TakeLock) => Promise<Result>) {
  const enqueue = queuesByDatabase.get(db) ?? createQueues();
  queuesByDatabase.set(db, enqueue);
  return enqueue(bookId, job) as Promise<Result>;
}

/**
 * Locks a book, brings it up to the clock, runs `work`, offers on the places that this freed, and writes it all in one
 * transaction. `db` may be a transaction; one that changes several books must take them in order, or `lockBooks` first.
 * A Rejection from `work` is thrown as a Refusal, and nothing is written.
 */
export const changeBook = <Result>(
  { db, clock }: Storage,
  bookId: string,
  work: (book: EntryBook, locked: LockedBook) => Result | Rejection | Promise<Result | Rejection>,
): Promise<Result> =>
  inTurn(db, bookId, (takeLock) =>
    db.transaction(async (tx) => {
      await takeLock(tx, () => lockBooks(tx, [bookId]));
      const book = orNotFound((await readBooks(tx, [bookId], clock.now())).get(bookId));
      const locked = lockedBook(tx, book);
      await catchUp(locked);
      const result = await work(book, locked);
      if (result instanceof Rejection) throw refusalOf(result);
      await serveQueues(locked);
      await locked.write();
      return result;
    }),
  );

export const catchUpBook = (storage: Storage, bookId: string): Promise<void> =>
  changeBook<void>(storage, bookId, () => undefined);

/** As `changeBook`, for one entry, with all of its member's in the book at hand. With `ownerId`, no other's is found. */
export async function changeEntry(
  storage: Storage,
  id: string,
  decide: (book: EntryBook, entry: EntryRecord, locked: LockedBook) => unknown,
  ownerId?: string,
): Promise<Entry> {
  const [found] = await storage.db
    .select({ bookId: entries.bookId, userId: entries.userId })
    .from(entries)
    .where(and(eq(entries.id, id), ownerId === undefined ? undefined : eq(entries.userId, ownerId)));
  const { bookId, userId } = orNotFound(found);
  await changeBook(storage, bookId, async (book, locked) => {
    if (userId !== null) await locked.loadMember(userId);
    if (!book.has(id)) await locked.load(eq(entries.id, id));
    return decide(book, book.get(id), locked);
  });
  return orNotFound(await findEntry(storage, id));
}
