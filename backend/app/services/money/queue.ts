// Money that no entry has been found for, and the list of all payments.
import { and, desc, eq, isNull, or, sql } from 'drizzle-orm';
import { likelyBills } from '@domain/money/matching';
import { readReference } from '@domain/money/references';
import { isAmong, type Database } from '../../db/database';
import { entries } from '../../db/tables/entries';
import { payments } from '../../db/tables/money';
import { readBills } from './bills';
import type { Payment } from './receiving';
import { LISTING_NAME } from './sums';

export interface Slice {
  limit: number;
  offset: number;
}

const IS_UNMATCHED = and(isNull(payments.entryId), isNull(payments.voidedAt), isNull(payments.returnedAt));

export const countUnmatched = (db: Database): Promise<number> => db.$count(payments, IS_UNMATCHED);

const transferOf = (payment: Payment) => ({ ...payment, payerText: payment.payerText ?? '' });

/** The oldest first, each with its likely entries. */
export async function listUnmatched(db: Database, { limit, offset }: Slice) {
  const waiting = await db
    .select()
    .from(payments)
    .where(IS_UNMATCHED)
    .orderBy(payments.paidAt, payments.id)
    .limit(limit)
    .offset(offset);
  const bills = await readBills(db, waiting.map(transferOf));
  return waiting.map((payment) => ({ payment, likely: likelyBills(transferOf(payment), bills) }));
}

/** The newest first. `typed` is a reference, an amount, or part of a payer's text in any width. */
export function listPayments(
  db: Database,
  which: { typed: string } | { entryIds: string[] },
  { limit, offset }: Slice,
) {
  const text = 'typed' in which ? which.typed.normalize('NFKC').replace(/[\s,¥円]/g, '') : '';
  const fitsText = or(
    eq(entries.paymentReference, readReference(text)),
    sql`${payments.amountYen}::text = ${text}`,
    sql`strpos(${payments.statementKey}, ${text}) > 0`,
  );
  return db
    .select({ payment: payments, reference: entries.paymentReference, listingName: LISTING_NAME })
    .from(payments)
    .leftJoin(entries, eq(entries.id, payments.entryId))
    .where('entryIds' in which ? isAmong(payments.entryId, which.entryIds) : text ? fitsText : undefined)
    .orderBy(desc(payments.paidAt), payments.id)
    .limit(limit)
    .offset(offset);
}

export type ListedPayment = Awaited<ReturnType<typeof listPayments>>[number];
