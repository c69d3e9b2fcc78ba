import { and, eq } from 'drizzle-orm';
import { bookIdOf } from '@domain/entries/entryRecord';
import { moveDeadline } from '@domain/entries/moving';
import type { ListingStart } from '@domain/entryRules';
import { isAmong, type Database } from '../db/database';
import { entries } from '../db/tables/entries';
import { changeBook } from './entries/changeBook';

export type MovedListing = ListingStart & { id: string };

/** For races and events whose new start has just been written, with their books locked. */
export async function movePaymentDeadlines(tx: Database, moved: MovedListing[], now: number): Promise<void> {
  if (moved.length === 0) return;
  const bookIds = moved.map(({ kind, id }) => bookIdOf(kind === 'race' ? { raceId: id } : { eventId: id }));
  const isUnpaid = eq(entries.status, 'pending_payment');
  const books = await tx
    .selectDistinct({ id: entries.bookId })
    .from(entries)
    .where(and(isAmong(entries.bookId, bookIds), isUnpaid));
  for (const { id } of books) {
    await changeBook({ db: tx, clock: { now: () => now } }, id, async (book, { load }) => {
      for (const entry of await load(isUnpaid)) moveDeadline(book, entry);
    });
  }
}
