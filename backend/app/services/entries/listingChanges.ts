// Entries follow their race or event when an editor calls it off, takes that back, or moves it.
import { and, eq, gt, sql } from 'drizzle-orm';
import type { EntryBook } from '@domain/entries/book';
import { callOff, move, reinstate } from '@domain/entries/callOff';
import type { EntryRecord } from '@domain/entries/entryRecord';
import { findPool, type Guidelines } from '@domain/entries/guidelines';
import { changesEndAt, type ListingStart } from '@domain/entryRules';
import { isAmong, type Database } from '../../db/database';
import { entries, placeCounts } from '../../db/tables/entries';
import { changeBook } from './changeBook';
import { ENTRIES_AT_A_TIME, type LockedBook } from './lockedBook';
import { lockForEditing } from './places';
import { readBooks } from './readBooks';
import type { Storage } from './readEntries';

async function forEveryEntry(
  { book, load, write }: LockedBook,
  decide: (book: EntryBook, entry: EntryRecord) => void,
) {
  for (let lastId: string | undefined = ''; lastId !== undefined;) {
    const slice: EntryRecord[] = await load(gt(entries.id, lastId), {
      orderBy: entries.id,
      limit: ENTRIES_AT_A_TIME,
    });
    for (const { id } of slice) decide(book, book.get(id));
    await write();
    book.forgetEntries();
    lastId = slice.at(-1)?.id;
  }
}

/** Ends what still stands of a cancelled race or event, and applies its choice of refund. Twice is the same as once. */
export const callOffEntries = (storage: Storage, bookId: string): Promise<void> =>
  changeBook<void>(storage, bookId, async ({ guidelines }, locked) => {
    if (guidelines.disruption === 'cancelled') await forEveryEntry(locked, callOff);
  });

const startOf = ({ kind, date, startTime }: ListingStart) => changesEndAt({ kind, date, startTime });

function movedPools(before: Guidelines, after: Guidelines): string[] {
  const isDeclared = after.disruption === 'moved' && before.disruption !== 'moved';
  return after.pools.flatMap(({ id, listing }) => {
    const former = findPool(before, id)?.listing;
    return former && (isDeclared || startOf(former) !== startOf(listing)) ? id : [];
  });
}

async function follow(storage: Storage, before: Guidelines, after: Guidelines): Promise<void> {
  const wasCalledOff = before.disruption === 'cancelled';
  if (after.disruption === 'cancelled') {
    if (!wasCalledOff || before.callOffRefundYen !== after.callOffRefundYen)
      await callOffEntries(storage, after.bookId);
    return;
  }
  const moved = movedPools(before, after);
  // With nothing else to do, this still offers the places that the edit added to those who wait.
  await changeBook<void>(storage, after.bookId, async (book, locked) => {
    if (wasCalledOff) reinstate(book, await locked.load(eq(entries.endReason, 'called_off')));
    if (moved.length > 0)
      await forEveryEntry(locked, (_, entry) => moved.includes(entry.poolId) && move(book, entry));
  });
}

/** Runs `write`, which edits these races or events, and then brings their entries into line, in the same transaction. */
export async function withEntriesFollowing(
  tx: Database,
  bookIds: readonly string[],
  now: number,
  write: () => Promise<void>,
) {
  if (bookIds.length === 0) return write();
  await lockForEditing(tx, bookIds, now);
  const entered = await tx
    .selectDistinct({ id: placeCounts.bookId })
    .from(placeCounts)
    .where(isAmong(placeCounts.bookId, bookIds));
  const enteredIds = entered.map(({ id }) => id);
  const before = await readBooks(tx, enteredIds, now);
  await write();
  for (const [id, { guidelines }] of await readBooks(tx, enteredIds, now)) {
    const former = before.get(id)?.guidelines;
    if (former) await follow({ db: tx, clock: { now: () => now } }, former, guidelines);
  }
}

export const CANCELLED_BOOKS = sql`
  select 'race:' || id from races where disruption = 'cancelled'
  union all select 'event:' || id from events where disruption = 'cancelled'`;

/** Cancelled races and events whose entries still stand, because they were cancelled before a refund could be chosen. */
export async function booksAwaitingCallOff(db: Database): Promise<string[]> {
  const isCancelled = sql`${entries.bookId} in (${CANCELLED_BOOKS})`;
  const found = await db
    .selectDistinct({ id: entries.bookId })
    .from(entries)
    .where(and(isCancelled, eq(entries.status, 'paid')));
  return found.map(({ id }) => id);
}
