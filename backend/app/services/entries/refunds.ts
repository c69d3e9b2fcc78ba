import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import type { PageOf } from '@domain/schemas/common';
import { orNotFound } from '../../core/refusal';
import { entries, payments, type RefundReason } from '../../db/tables/entries';
import { changeEntry } from './changeBook';
import { toEntrant, type Entrant } from './entrants';
import { afterCursor, toPage, type Paging } from './paging';
import { readEntryRows, type Storage } from './readEntries';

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
  { db, clock }: Storage,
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
  const rows = await readEntryRows({ db, clock }, inArray(entries.id, entryIds));
  const entrants = new Map(rows.map((row) => [row.stored.id, toEntrant(row)]));

  const refunds = owed.flatMap(({ id, entryId, amountYen, paidAt, refundReason: reason }) => {
    const entrant = entrants.get(entryId);
    return entrant && reason ? { id, amountYen, paidAt, reason, entrant } : [];
  });
  return toPage(refunds, limit);
}

/** Notes that the operator has dealt with a refund. Settling it again keeps the first time. */
export async function settleRefund(storage: Storage, paymentId: string): Promise<void> {
  const isOwed = and(eq(payments.id, paymentId), isNotNull(payments.refundReason));
  const { entryId } = orNotFound((await storage.db.select().from(payments).where(isOwed))[0]);
  await changeEntry(storage, entryId, async (book, entry, { tx }) => {
    const [settled] = await tx
      .update(payments)
      .set({ refundedAt: book.instant })
      .where(and(isOwed, isNull(payments.refundedAt)))
      .returning({ yen: payments.amountYen });
    if (settled)
      book.record(
        { ...entry, repaidYen: entry.repaidYen + settled.yen },
        { kind: 'refund_paid', ...settled },
      );
  });
}
