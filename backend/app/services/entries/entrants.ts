// Entries as an editor sees them.
import { eq } from 'drizzle-orm';
import { readReference } from '@domain/money/references';
import type { RunnerDetails } from '@domain/runnerDetails';
import type { Entry } from '@domain/schemas/entry';
import { entries } from '../../db/tables/entries';
import { findEntryRow, type EntryRow, type Storage } from './readEntries';

export interface Entrant extends Entry, Pick<EntryRow, 'memberName' | 'memberEmail'> {
  /** The first participant's. */
  runner: Partial<RunnerDetails> | null;
}

export const toEntrant = ({ entry, memberName, memberEmail }: EntryRow): Entrant => ({
  ...entry,
  memberName,
  memberEmail,
  runner: entry.participants[0]?.runner ?? null,
});

export async function findByReference(storage: Storage, typed: string): Promise<Entrant | undefined> {
  const row = await findEntryRow(storage, eq(entries.paymentReference, readReference(typed)));
  return row && toEntrant(row);
}
