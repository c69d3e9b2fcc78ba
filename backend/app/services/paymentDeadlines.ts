import { and, eq, sql } from 'drizzle-orm';
import { changesEndAt, paymentDeadlineFor, type ListingStart } from '@domain/entryRules';
import { epochMs, isoInstant } from '@domain/time';
import { isAmong, type Database } from '../db/database';
import { entries } from '../db/tables/entries';
import { rosterOf } from './entries/rosters';

export type MovedListing = ListingStart & { id: string };

/**
 * Gives the unpaid entries of moved races and events the deadline that the new start would have given them. Their
 * rosters must be locked. A start that is already past moves nothing, so that a mistyped year expires nobody.
 */
export async function movePaymentDeadlines(tx: Database, moved: MovedListing[], now: number): Promise<void> {
  const starts = new Map(
    moved
      .filter((listing) => changesEndAt(listing) > now)
      .map(({ id, ...start }) => [rosterOf(start.kind === 'race' ? { raceId: id } : { eventId: id }), start]),
  );
  if (starts.size === 0) return;
  const unpaid = await tx
    .select({ id: entries.id, rosterId: entries.rosterId, createdAt: entries.createdAt })
    .from(entries)
    .where(and(isAmong(entries.rosterId, [...starts.keys()]), eq(entries.status, 'pending_payment')));
  const deadlines = unpaid.flatMap(({ id, rosterId, createdAt }) => {
    const start = starts.get(rosterId);
    return start ? { id, deadline: isoInstant(paymentDeadlineFor(start, epochMs(createdAt))) } : [];
  });
  await tx.execute(sql`
    update entries set payment_deadline = moved.deadline
    from json_to_recordset(${JSON.stringify(deadlines)}::text::json) as moved (id text, deadline timestamptz)
    where entries.id = moved.id`);
}
