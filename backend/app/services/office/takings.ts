import { and, count, eq, isNull, sum } from 'drizzle-orm';
import { bookIdOf } from '@domain/entries/entryRecord';
import type { Runtime } from '../../db/runtime';
import { entries, payments } from '../../db/tables/entries';

/** The money that is held for a race's or an event's paid entries. What is already owed back is left out. */
export async function takingsOf({ db }: Runtime, listing: { raceId: string } | { eventId: string }) {
  const [takings] = await db
    .select({ paidEntries: count(), paidYen: sum(payments.amountYen) })
    .from(payments)
    .innerJoin(entries, eq(entries.id, payments.entryId))
    .where(and(eq(entries.bookId, bookIdOf(listing)), isNull(payments.refundReason)));
  return { paidEntries: takings?.paidEntries ?? 0, paidYen: Number(takings?.paidYen ?? 0) };
}
