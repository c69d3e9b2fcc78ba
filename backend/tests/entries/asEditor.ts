import { eq, sql } from 'drizzle-orm';
import { bookIdOf, entryIdOf } from '@domain/entries/entryRecord';
import { entries } from '@backend/db/tables/entries';
import { toEntrant } from '@backend/services/entries/entrants';
import { participantOfPass } from '@backend/services/entries/passes';
import { findEntry, readEntryRows } from '@backend/services/entries/readEntries';
import { checkInRunner } from '@backend/services/raceDay/desk';

/** Scans a pass at the desk of its own race. */
export async function scanPass(site, code: string) {
  const participantId = participantOfPass(site, code);
  if (!participantId) return 'unknown';
  return checkInRunner(site, (await findEntry(site, entryIdOf(participantId)))!.raceId!, participantId);
}

const OLDEST_FIRST = { orderBy: sql`entries.created_at, entries.id`, limit: 100_000 };

export const entrantsOf = async (site, raceId: string) =>
  (await readEntryRows(site, eq(entries.bookId, bookIdOf({ raceId })), OLDEST_FIRST)).map(toEntrant);
