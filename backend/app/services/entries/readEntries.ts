import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { EntryBook } from '@domain/entries/book';
import type { EntryRecord } from '@domain/entries/entryRecord';
import type { PageOf } from '@domain/schemas/common';
import type { Entry, EntryListQuery } from '@domain/schemas/entry';
import { orNotFound } from '../../core/refusal';
import type { Runtime } from '../../db/runtime';
import { users } from '../../db/tables/accounts';
import { agreedTerms, entries } from '../../db/tables/entries';
import { afterCursor, toPage } from './paging';
import { toEntry } from './present';
import { readBooks } from './readBooks';
import { waitingPositions } from './waitingPositions';

export type Storage = Pick<Runtime, 'db' | 'clock'>;

/** An entry with all that is shown about it, to the member or to an editor. */
export interface EntryRow {
  entry: Entry;
  stored: EntryRecord;
  /** Its guidelines and counts. It is not locked, so nothing may be recorded on it. */
  book: EntryBook;
  /** Both are null once the account is deleted. */
  memberName: string | null;
  memberEmail: string | null;
}

const HAS_REFUND_ACCOUNT = sql<boolean>`exists (select from payees where entry_id = entries.id and account is not null)`;

export async function readEntryRows(
  { db, clock }: Storage,
  which: SQL | undefined,
  page?: { orderBy: SQL; limit: number },
): Promise<EntryRow[]> {
  const query = db
    .select({
      stored: entries,
      terms: agreedTerms.wording,
      hasRefundAccount: HAS_REFUND_ACCOUNT,
      memberName: users.name,
      memberEmail: users.email,
    })
    .from(entries)
    .innerJoin(agreedTerms, eq(agreedTerms.id, entries.termsId))
    .leftJoin(users, eq(users.id, entries.userId))
    .where(which);
  const rows = await (page ? query.orderBy(page.orderBy).limit(page.limit) : query);
  const books = await readBooks(db, [...new Set(rows.map(({ stored }) => stored.bookId))], clock.now());
  const positionOf = waitingPositions(db);
  return Promise.all(
    rows.map(async ({ stored, terms, hasRefundAccount, ...member }) => {
      const book = orNotFound(books.get(stored.bookId));
      const lookedUp = { waitingPosition: await positionOf(book, stored), hasRefundAccount };
      return { entry: toEntry(book, stored, terms, lookedUp), stored, book, ...member };
    }),
  );
}

export const findEntryRow = async (storage: Storage, which: SQL | undefined): Promise<EntryRow | undefined> =>
  (await readEntryRows(storage, which))[0];

export const findEntry = async (storage: Storage, id: string): Promise<Entry | undefined> =>
  (await findEntryRow(storage, eq(entries.id, id)))?.entry;

export const ownEntry = (userId: string, id: string) => and(eq(entries.id, id), eq(entries.userId, userId));

/** Another member's entry is not found, like one that does not exist. */
export const memberEntry = async (storage: Storage, userId: string, id: string): Promise<Entry> =>
  orNotFound(await findEntryRow(storage, ownEntry(userId, id))).entry;

const dayOf = (eventDay: SQL) => sql`coalesce(
  (select date from race_distances where id = entries.distance_id),
  (select race_date from races where id = entries.race_id),
  (select ${eventDay} from events where id = entries.event_id))`;
const BY_DATE = sql`${dayOf(sql`start_date`)}, entries.created_at, entries.id`;
const LAST_DAY = dayOf(sql`coalesce(end_date, start_date)`);

export async function memberEntries(
  storage: Storage,
  userId: string,
  { limit, cursor, dateFrom }: EntryListQuery,
): Promise<PageOf<Entry>> {
  const which = and(
    eq(entries.userId, userId),
    // Compared as text, since PostgreSQL has no year 0000 to read a date into.
    dateFrom ? sql`to_char(${LAST_DAY}, 'YYYY-MM-DD') >= ${dateFrom}` : undefined,
    afterCursor(BY_DATE, sql`entries`, cursor ? ownEntry(userId, cursor) : undefined),
  );
  const rows = await readEntryRows(storage, which, { orderBy: BY_DATE, limit: limit + 1 });
  return toPage(
    rows.map(({ entry }) => entry),
    limit,
  );
}
