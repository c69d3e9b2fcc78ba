// What is owed back is derived from the entries. A refund is a row only once it has been paid.
import { randomUUID } from 'node:crypto';
import { and, desc, eq, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import { refundDueYen } from '@domain/entries/balance';
import { Rejection } from '@domain/entries/rejection';
import { repay, repaySent, undoRepayment } from '@domain/entries/takeBack';
import { groupedBy } from '@domain/lists';
import { isoInstant } from '@domain/time';
import { orNotFound } from '../../core/refusal';
import { inChunks, isAmong, type Database } from '../../db/database';
import { users } from '../../db/tables/accounts';
import { entries } from '../../db/tables/entries';
import { payees, refunds } from '../../db/tables/money';
import { changeBook, changeEntry } from '../entries/changeBook';
import { lockBooks } from '../entries/readBooks';
import type { Storage } from '../entries/readEntries';
import type { Slice } from './queue';
import { loadPayers } from './receiving';
import { ENTRY_SUMS, LISTING_NAME } from './sums';

const ABOUT_ENTRY = {
  entryId: entries.id,
  reference: entries.paymentReference,
  listingName: LISTING_NAME,
  name: sql<string | null>`coalesce(${users.name}, ${payees.formerMember} ->> 'name')`,
};

/** Only narrows what is read: `refundDueYen` decides. */
const MAY_BE_OWED = sql`(paid_yen > repaid_yen and (status <> 'paid' or pays_at_venue or paid_yen - repaid_yen > fee_yen))`;

/** In the order of entering. One that is in a file for the bank stays listed even if it is owed no longer. */
export async function listRefundsDue(db: Database, bookId?: string, also?: SQL) {
  const rows = await db
    .select({
      ...ENTRY_SUMS,
      ...ABOUT_ENTRY,
      bookId: entries.bookId,
      email: sql<string | null>`coalesce(${users.email}, ${payees.formerMember} ->> 'email')`,
      isFormerMember: sql<boolean>`${entries.userId} is null`,
      account: payees.account,
      exportedYen: payees.exportedYen,
    })
    .from(entries)
    .leftJoin(users, eq(users.id, entries.userId))
    .leftJoin(payees, eq(payees.entryId, entries.id))
    .where(
      and(
        or(MAY_BE_OWED, isNotNull(payees.exportedYen)),
        bookId ? eq(entries.bookId, bookId) : undefined,
        also,
      ),
    )
    .orderBy(entries.createdAt, entries.id);
  return rows
    .map((row) => ({ ...row, amountYen: refundDueYen(row) }))
    .filter(({ amountYen, exportedYen }) => amountYen > 0 || exportedYen !== null);
}

export type RefundDue = Awaited<ReturnType<typeof listRefundsDue>>[number];
type Repayment = Pick<RefundDue, 'entryId' | 'amountYen'>;

/** Notes that these sums have been paid back, all or none, and erases the accounts that they went to. */
export const settleRefunds = (
  { db, clock }: Storage,
  repayments: readonly Repayment[],
  { isFromFile = false } = {},
): Promise<void> =>
  db.transaction(async (tx) => {
    const yenOf = new Map(repayments.map(({ entryId, amountYen }) => [entryId, amountYen]));
    const found = await tx
      .select({ id: entries.id, bookId: entries.bookId })
      .from(entries)
      .where(isAmong(entries.id, [...yenOf.keys()]));
    const byBook = groupedBy(found, ({ bookId }) => bookId);
    await lockBooks(tx, [...byBook.keys()]);

    for (const [bookId, own] of byBook) {
      await changeBook({ db: tx, clock }, bookId, async (book, locked) => {
        const settle = isFromFile ? repaySent : repay;
        for (const ids of inChunks(own.map(({ id }) => id))) {
          const rows = ids.map((entryId) => ({
            id: randomUUID(),
            entryId,
            amountYen: yenOf.get(entryId) ?? 0,
          }));
          await loadPayers(locked, ids);
          const outcomes = rows.map(({ entryId, amountYen }) => settle(book, book.get(entryId), amountYen));
          const rejection = outcomes.find((outcome) => outcome instanceof Rejection);
          if (rejection) return rejection;
          await tx.insert(refunds).values(rows.map((row) => ({ ...row, settledAt: book.instant })));

          const paidUp = ids.filter((id) => refundDueYen(book.get(id)) === 0);
          await tx.update(payees).set({ exportedYen: null }).where(isAmong(payees.entryId, ids));
          await tx.update(payees).set({ account: null }).where(isAmong(payees.entryId, paidUp));
        }
        return undefined;
      });
    }
  });

/** Undoing twice is the same as once. Resolves to the refund if this undid it. */
export const undoRefund = ({ db, clock }: Storage, id: string) =>
  db.transaction(async (tx) => {
    const [undone] = await tx
      .update(refunds)
      .set({ undoneAt: isoInstant(clock.now()) })
      .where(and(eq(refunds.id, id), isNull(refunds.undoneAt)))
      .returning();
    if (!undone) return void orNotFound((await tx.select().from(refunds).where(eq(refunds.id, id)))[0]);
    const { entryId, amountYen } = undone;
    const entry = await changeEntry({ db: tx, clock }, entryId, (book, owed) =>
      undoRepayment(book, owed, amountYen),
    );
    return { reference: entry.paymentReference, amountYen };
  });

/** The newest first. */
export const listSettledRefunds = (db: Database, bookId: string | undefined, { limit, offset }: Slice) =>
  db
    .select({ ...ABOUT_ENTRY, id: refunds.id, amountYen: refunds.amountYen, settledAt: refunds.settledAt })
    .from(refunds)
    .innerJoin(entries, eq(entries.id, refunds.entryId))
    .leftJoin(users, eq(users.id, entries.userId))
    .leftJoin(payees, eq(payees.entryId, entries.id))
    .where(and(isNull(refunds.undoneAt), bookId ? eq(entries.bookId, bookId) : undefined))
    .orderBy(desc(refunds.settledAt), refunds.id)
    .limit(limit)
    .offset(offset);

/** The refunds that have an account and are in no earlier file. They are marked, so that none is paid twice. */
export async function takeForBank(tx: Database, bookId?: string): Promise<RefundDue[]> {
  const isReady = and(isNotNull(payees.account), isNull(payees.exportedYen));
  const ready = await listRefundsDue(tx, bookId, isReady);
  const sums = JSON.stringify(
    Object.fromEntries(ready.map(({ entryId, amountYen }) => [entryId, amountYen])),
  );
  await tx.execute(sql`
    update payees set exported_yen = sums.value::int from json_each_text(${sums}::text::json) as sums
    where entry_id = sums.key`);
  return ready;
}

/** For a file that never went to the bank. */
export async function forgetExport(tx: Database, entryIds: readonly string[]): Promise<void> {
  await tx.update(payees).set({ exportedYen: null }).where(isAmong(payees.entryId, entryIds));
}
