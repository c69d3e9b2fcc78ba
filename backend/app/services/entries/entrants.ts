// Entries as an editor sees them.
import { and, eq, sql } from 'drizzle-orm';
import type { RunnerDetails } from '@domain/runnerDetails';
import type { PageOf } from '@domain/schemas/common';
import type { Entry } from '@domain/schemas/entry';
import { entries } from '../../db/tables/entries';
import { afterCursor, toPage, type Paging } from './paging';
import { findEntryRow, selectEntries, toEntry, type Desk, type EntryRow } from './readEntries';
import { readReference } from './references';
import { rosterOf } from './rosters';

export interface Entrant extends Entry {
  /** Both are null once the account is deleted. */
  memberName: string | null;
  memberEmail: string | null;
  runner: RunnerDetails | null;
  checkedInAt: string | null;
}

export const toEntrant = (row: EntryRow, now: number): Entrant => ({
  ...toEntry(row, now),
  memberName: row.memberName,
  memberEmail: row.memberEmail,
  runner: row.stored.runner,
  checkedInAt: row.stored.checkedInAt,
});

const BY_ARRIVAL = sql`entries.created_at, entries.id`;

/** In the order of entering, cancelled and expired ones included. */
export async function listEntrants(
  { db, clock }: Desk,
  listing: { raceId: string } | { eventId: string },
  { limit, cursor }: Paging,
): Promise<PageOf<Entrant>> {
  const isAfterCursor = afterCursor(BY_ARRIVAL, sql`entries`, cursor ? eq(entries.id, cursor) : undefined);
  const rows = await selectEntries(db)
    .where(and(eq(entries.rosterId, rosterOf(listing)), isAfterCursor))
    .orderBy(BY_ARRIVAL)
    .limit(limit + 1);
  const now = clock.now();
  return toPage(
    rows.map((row) => toEntrant(row, now)),
    limit,
  );
}

export async function findByReference({ db, clock }: Desk, typed: string): Promise<Entrant | undefined> {
  const row = await findEntryRow(db, eq(entries.paymentReference, readReference(typed)));
  return row && toEntrant(row, clock.now());
}
