import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { entryStatusAt } from '@domain/entryRules';
import type { PageOf } from '@domain/schemas/common';
import type { Entry, EntryListing, EntryListQuery } from '@domain/schemas/entry';
import { orNotFound } from '../../core/refusal';
import type { Database } from '../../db/database';
import type { Runtime } from '../../db/runtime';
import { users } from '../../db/tables/accounts';
import { events, raceDistances, races } from '../../db/tables/catalogue';
import { agreedTerms, entries } from '../../db/tables/entries';
import { EVENT_LISTING, RACE_LISTING } from './entryListings';
import { afterCursor, toPage } from './paging';

export type Desk = Pick<Runtime, 'db' | 'clock'>;

/** Entries with all that is shown about them, to the member or to an editor. */
export const selectEntries = (db: Database) =>
  db
    .select({
      stored: entries,
      terms: agreedTerms.wording,
      listing: sql<EntryListing>`case when events.id is null then ${RACE_LISTING} else ${EVENT_LISTING} end`,
      refundDueYen: sql<number>`(
        select coalesce(sum(amount_yen), 0)::int from payments as owed
        where owed.entry_id = entries.id and owed.refund_reason is not null and owed.refunded_at is null)`,
      memberName: users.name,
      memberEmail: users.email,
    })
    .from(entries)
    .innerJoin(agreedTerms, eq(agreedTerms.id, entries.termsId))
    .leftJoin(users, eq(users.id, entries.userId))
    .leftJoin(races, eq(races.id, entries.raceId))
    .leftJoin(raceDistances, eq(raceDistances.id, entries.distanceId))
    .leftJoin(events, eq(events.id, entries.eventId));

export type EntryRow = Awaited<ReturnType<typeof selectEntries>>[number];
export type EntryParts = Pick<EntryRow, 'stored' | 'terms' | 'listing' | 'refundDueYen'>;

export const toEntry = ({ stored, terms, listing, refundDueYen }: EntryParts, now: number): Entry => ({
  id: stored.id,
  userId: stored.userId,
  raceId: stored.raceId,
  distanceId: stored.distanceId,
  eventId: stored.eventId,
  status: entryStatusAt(stored, now),
  paymentDeadline: stored.paymentDeadline,
  answers: stored.answers,
  bibNumber: stored.bibNumber,
  createdAt: stored.createdAt,
  feeYen: stored.feeYen,
  paysAtVenue: stored.paysAtVenue,
  terms,
  paymentReference: stored.paymentReference,
  refundDueYen,
  hasPass: stored.status === 'paid' && stored.bibNumber !== null,
  listing,
});

export async function findEntryRow(db: Database, which: SQL | undefined): Promise<EntryRow | undefined> {
  const [row] = await selectEntries(db).where(which);
  return row;
}

export async function findEntry({ db, clock }: Desk, id: string): Promise<Entry | undefined> {
  const row = await findEntryRow(db, eq(entries.id, id));
  return row && toEntry(row, clock.now());
}

export async function entriesById(db: Database, ids: string[], now: number): Promise<Map<string, Entry>> {
  const rows = ids.length > 0 ? await selectEntries(db).where(inArray(entries.id, ids)) : [];
  return new Map(rows.map((row) => [row.stored.id, toEntry(row, now)]));
}

export const ownEntry = (userId: string, id: string) => and(eq(entries.id, id), eq(entries.userId, userId));

/** Another member's entry is not found, like one that does not exist. */
export const memberEntry = async ({ db, clock }: Desk, userId: string, id: string): Promise<Entry> =>
  toEntry(orNotFound(await findEntryRow(db, ownEntry(userId, id))), clock.now());

const FIRST_DAY = sql`coalesce(races.race_date, events.start_date)`;
const BY_DATE = sql`${FIRST_DAY}, entries.created_at, entries.id`;

export async function memberEntries(
  { db, clock }: Desk,
  userId: string,
  { limit, cursor, dateFrom }: EntryListQuery,
): Promise<PageOf<Entry>> {
  const isOwn = eq(entries.userId, userId);
  const source = sql`entries
    left join races on races.id = entries.race_id left join events on events.id = entries.event_id`;
  const rows = await selectEntries(db)
    .where(
      and(
        isOwn,
        // Compared as text, since PostgreSQL has no year 0000 to read a date into.
        dateFrom
          ? sql`to_char(coalesce(events.end_date, ${FIRST_DAY}), 'YYYY-MM-DD') >= ${dateFrom}`
          : undefined,
        afterCursor(BY_DATE, source, cursor ? ownEntry(userId, cursor) : undefined),
      ),
    )
    .orderBy(BY_DATE)
    .limit(limit + 1);
  const now = clock.now();
  return toPage(
    rows.map((row) => toEntry(row, now)),
    limit,
  );
}
