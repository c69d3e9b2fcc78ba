// What a batch of requests for one book is judged by, locked and read in one round trip.
import { sql } from 'drizzle-orm';
import type { EntryBook } from '@domain/entries/book';
import type { EntryRecord } from '@domain/entries/entryRecord';
import { isoInstant } from '@domain/time';
import type { Bilingual } from '@domain/vocabulary';
import type { Database } from '../../db/database';
import type { JsonRow } from '../../db/jsonRows';
import type { TakeLock } from '../../db/lockWaits';
import { allInOrder, prepared, send, sendForRow } from '../../db/pipelined';
import { INITIAL_TEXTS, OPERATOR_TEXTS_KEY, type OperatorTexts } from '../operatorTexts';
import { catchUp, hasQueuesToTend, lockedBook, readEntryRecord } from './lockedBook';
import { listingsOf, BOOKS, LOCK_BOOKS, toBook, type BookRow } from './readBooks';

export interface BatchState {
  /** Undefined where there is no such race or event. */
  book: EntryBook | undefined;
  /** Those whose accounts still exist. */
  memberIds: Set<string>;
  /** The members' entries in this book, and any that one of the batch's keys has made. */
  earlier: EntryRecord[];
  operatorTerms: Bilingual;
}

const USER_IDS = sql`${sql.placeholder('userIds')}::text[]`;
const BOOK_ID = sql.placeholder('bookId');

// A member's row keeps one key from being used for two races at once, and the account from going meanwhile.
const LOCK_MEMBERS = prepared(
  'lock_members',
  sql`
    select coalesce(json_agg(id), '[]') as "memberIds"
    from (select id from users where id = any(${USER_IDS}) order by id for no key update) as locked`,
);

// Each `offset 0` makes it look among a few entries, the members' or those that are due, and not among all the book's.
const READ_STATE = prepared(
  'read_batch_state',
  sql`
    select
      (select to_json(one) from (${BOOKS}) as one) as "bookRow",
      (select coalesce(json_agg(own), '[]') from (select * from entries where user_id = any(${USER_IDS}) offset 0) own
        where book_id = ${BOOK_ID} or idempotency_key = any(${sql.placeholder('keys')}::text[])) as earlier,
      (select value from site_values where key = ${OPERATOR_TEXTS_KEY}) as texts,
      exists (
        select from (select book_id from entries where due_at < ${sql.placeholder('now')} offset 0) due
        where book_id = ${BOOK_ID}
      ) as "hasDue"`,
);

interface StateRow {
  bookRow: BookRow | null;
  earlier: JsonRow[];
  texts: OperatorTexts | null;
  hasDue: boolean;
}

export async function lockBatchState(
  tx: Database,
  bookId: string,
  batch: { userId: string; idempotencyKey?: string }[],
  now: number,
  takeLock: TakeLock,
): Promise<BatchState> {
  const values = {
    bookId,
    ...listingsOf([bookId]),
    userIds: batch.map(({ userId }) => userId),
    keys: batch.flatMap(({ idempotencyKey }) => idempotencyKey ?? []),
    now: isoInstant(now),
  };
  // The book comes first, so that a batch that waits for it keeps no member from entering another.
  const [, { memberIds }, firstRead] = await allInOrder([
    takeLock(tx, () => send(tx, LOCK_BOOKS, values)),
    sendForRow<{ memberIds: string[] }>(tx, LOCK_MEMBERS, values),
    sendForRow<StateRow>(tx, READ_STATE, values),
  ]);

  const book = firstRead.bookRow ? toBook(firstRead.bookRow, now) : undefined;
  let read = firstRead;
  if (book && (read.hasDue || hasQueuesToTend(book))) {
    const locked = lockedBook(tx, book);
    await catchUp(locked);
    await locked.write();
    read = await sendForRow<StateRow>(tx, READ_STATE, values);
  }
  return {
    book,
    memberIds: new Set(memberIds),
    earlier: read.earlier.map(readEntryRecord),
    operatorTerms: (read.texts ?? INITIAL_TEXTS).terms,
  };
}
