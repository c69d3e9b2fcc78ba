// A locked book with its transaction: brings entries to hand, and keeps the book up with the clock.
import { and, eq, isNotNull, isNull, lt, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { EntryBook } from '@domain/entries/book';
import { linkedIds, type EntryRecord } from '@domain/entries/entryRecord';
import { endedHopes, endHope, expire } from '@domain/entries/expire';
import { offerPlaces, queuesToServe } from '@domain/entries/waiting';
import { isoInstant } from '@domain/time';
import { isAmong, type Database } from '../../db/database';
import { rowReader, type JsonRow } from '../../db/jsonRows';
import { sendTogether } from '../../db/pipelined';
import { entries } from '../../db/tables/entries';
import { writesOf } from './writer';

/** How many entries are in memory at a time, where a change reaches all of a book's. */
export const ENTRIES_AT_A_TIME = 2000;

const IS_ON_OFFER = and(isNotNull(entries.releasedAt), isNull(entries.successorId));

interface Slice {
  orderBy?: PgColumn;
  limit?: number;
}

export interface LockedBook {
  book: EntryBook;
  tx: Database;
  /** Reads entries of this book, and those that are linked to them. What was recorded so far is written first. */
  load(which: SQL | undefined, slice?: Slice): Promise<EntryRecord[]>;
  /** As `load`, for all of one member's. */
  loadMember(userId: string): Promise<EntryRecord[]>;
  /** As they are stored, without bringing them to hand. */
  readByIds(ids: readonly string[]): Promise<EntryRecord[]>;
  /** For entries that were read elsewhere, under the lock. */
  include(stored: EntryRecord[]): Promise<EntryRecord[]>;
  write(): Promise<void>;
}

export const readEntryRecord = rowReader(entries);

export function lockedBook(tx: Database, book: EntryBook): LockedBook {
  const isInBook = eq(entries.bookId, book.guidelines.bookId);
  const write = () => sendTogether(tx, writesOf(book));

  // Rows are mapped here because Drizzle's own mapping costs more than all the rest of a draw.
  const read = async (which: SQL | undefined) =>
    (await tx.execute<JsonRow>(sql`select * from entries where ${which}`)).rows.map(readEntryRecord);

  // `is true` keeps the planner from going through the whole book, as it may where its statistics are stale.
  const readFew = (which: SQL) => read(sql`${which} and (${isInBook}) is true`);
  const readByIds = async (ids: readonly string[]) =>
    ids.length > 0 ? readFew(isAmong(entries.id, ids)) : [];

  async function include(stored: EntryRecord[]): Promise<EntryRecord[]> {
    const included = stored.map((entry) => book.include(entry));
    const missing = included.flatMap(linkedIds).filter((id) => !book.has(id));
    if (missing.length > 0) await include(await readByIds(missing));
    return included;
  }

  async function load(which: SQL | undefined, { orderBy, limit }: Slice = {}) {
    await write();
    const slice = sql`${orderBy && sql`order by ${orderBy}`} ${limit && sql`limit ${limit}`}`;
    return include(await read(sql`${and(isInBook, which)} ${slice}`));
  }

  const loadMember = async (userId: string) => include(await readFew(eq(entries.userId, userId)));

  return { book, tx, load, loadMember, readByIds, include, write };
}

/** `decide` must leave each entry outside `which`. Afterwards none is at hand. */
async function decideAll({ book, load, write }: LockedBook, which: SQL | undefined, decide: typeof expire) {
  for (let isDone = false; !isDone;) {
    const found = await load(which, { limit: ENTRIES_AT_A_TIME });
    for (const { id } of found) decide(book, book.get(id));
    await write();
    book.forgetEntries();
    isDone = found.length < ENTRIES_AT_A_TIME;
  }
}

export async function serveQueues({ book, load }: LockedBook): Promise<void> {
  const queues = queuesToServe(book);
  const heads: EntryRecord[][] = [];
  for (const { poolId, roundId, places } of queues) {
    const waits = and(
      eq(entries.status, 'waitlisted'),
      eq(entries.poolId, poolId),
      eq(entries.roundId, roundId),
    );
    heads.push(await load(waits, { orderBy: entries.queueNumber, limit: places }));
  }
  const hasReleased = queues.some(({ released }) => released > 0);
  const released = hasReleased ? await load(IS_ON_OFFER) : [];
  offerPlaces(book, heads, released);
}

/** Whether `catchUp` has work that the counts alone show. */
export const hasQueuesToTend = (book: EntryBook): boolean =>
  queuesToServe(book).length > 0 || endedHopes(book).length > 0;

/** Does all that the clock has brought about. It comes before any other decision, so that nobody is passed over. */
export async function catchUp(locked: LockedBook): Promise<void> {
  await decideAll(locked, lt(entries.dueAt, locked.book.instant), expire);
  for (const { poolId, status, deadline } of endedHopes(locked.book)) {
    const isEnded = and(
      eq(entries.poolId, poolId),
      eq(entries.status, status),
      lte(entries.createdAt, isoInstant(deadline)),
    );
    await decideAll(locked, and(isEnded, status === 'paid' ? IS_ON_OFFER : undefined), endHope);
  }
  await serveQueues(locked);
}
