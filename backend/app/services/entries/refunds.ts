import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import type { PageOf } from '@domain/schemas/common';
import { isoInstant } from '@domain/time';
import { orNotFound } from '../../core/refusal';
import { entries, payments, type RefundReason } from '../../db/tables/entries';
import { toEntrant, type Entrant } from './entrants';
import { afterCursor, toPage, type Paging } from './paging';
import { selectEntries, type Desk } from './readEntries';

export interface RefundDue {
  /** The payment's. */
  id: string;
  amountYen: number;
  paidAt: string;
  reason: RefundReason;
  entrant: Entrant;
}

const OLDEST_FIRST = sql`payments.paid_at, payments.id`;

export async function listRefundsDue(
  { db, clock }: Desk,
  { limit, cursor }: Paging,
): Promise<PageOf<RefundDue>> {
  const isAfterCursor = afterCursor(
    OLDEST_FIRST,
    sql`payments`,
    cursor ? eq(payments.id, cursor) : undefined,
  );
  const owed = await db
    .select()
    .from(payments)
    .where(and(isNotNull(payments.refundReason), isNull(payments.refundedAt), isAfterCursor))
    .orderBy(OLDEST_FIRST)
    .limit(limit + 1);
  const entryIds = owed.map(({ entryId }) => entryId);
  const rows = await selectEntries(db).where(inArray(entries.id, entryIds));
  const entrants = new Map(rows.map((row) => [row.stored.id, toEntrant(row, clock.now())]));

  const refunds = owed.flatMap(({ id, entryId, amountYen, paidAt, refundReason: reason }) => {
    const entrant = entrants.get(entryId);
    return entrant && reason ? { id, amountYen, paidAt, reason, entrant } : [];
  });
  return toPage(refunds, limit);
}

/** Notes that the operator has dealt with a refund. Settling it again keeps the first time. */
export async function settleRefund({ db, clock }: Desk, paymentId: string): Promise<void> {
  const [settled] = await db
    .update(payments)
    .set({ refundedAt: sql`coalesce(refunded_at, ${isoInstant(clock.now())})` })
    .where(and(eq(payments.id, paymentId), isNotNull(payments.refundReason)))
    .returning({ id: payments.id });
  orNotFound(settled);
}
