// Entries as an editor sees them.
import { and, eq, sql } from 'drizzle-orm';
import { bookIdOf } from '@domain/entries/entryRecord';
import type { RunnerDetails } from '@domain/runnerDetails';
import type { PageOf } from '@domain/schemas/common';
import type { Entry } from '@domain/schemas/entry';
import { entries } from '../../db/tables/entries';
import { afterCursor, toPage, type Paging } from './paging';
import { findEntryRow, readEntryRows, type EntryRow, type Storage } from './readEntries';
import { readReference } from './references';

export interface Entrant extends Entry, Pick<EntryRow, 'memberName' | 'memberEmail'> {
  /** One participant's. */
  runner: Partial<RunnerDetails> | null;
  checkedInAt: string | null;
}

export function toEntrant({ entry, memberName, memberEmail }: EntryRow, participantId?: string): Entrant {
  const participant = entry.participants.find(({ id }) => id === participantId) ?? entry.participants[0];
  const { runner = null, checkedInAt = null, bibNumber = null } = participant ?? {};
  return { ...entry, memberName, memberEmail, runner, checkedInAt, bibNumber };
}

const BY_ARRIVAL = sql`entries.created_at, entries.id`;

/** In the order of entering, cancelled and expired ones included. */
export async function listEntrants(
  storage: Storage,
  listing: { raceId: string } | { eventId: string },
  { limit, cursor }: Paging,
): Promise<PageOf<Entrant>> {
  const isAfterCursor = afterCursor(BY_ARRIVAL, sql`entries`, cursor ? eq(entries.id, cursor) : undefined);
  const which = and(eq(entries.bookId, bookIdOf(listing)), isAfterCursor);
  const rows = await readEntryRows(storage, which, { orderBy: BY_ARRIVAL, limit: limit + 1 });
  return toPage(
    rows.map((row) => toEntrant(row)),
    limit,
  );
}

export async function findByReference(storage: Storage, typed: string): Promise<Entrant | undefined> {
  const row = await findEntryRow(storage, eq(entries.paymentReference, readReference(typed)));
  return row && toEntrant(row);
}
