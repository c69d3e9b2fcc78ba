// An entry's money, as its member sees it.
import { and, eq, isNull } from 'drizzle-orm';
import { dueYen } from '@domain/entries/balance';
import { entryAt } from '@domain/entries/expire';
import { sumOf } from '@domain/lists';
import type { EntryMoney } from '@domain/schemas/money';
import type { Language } from '@domain/vocabulary';
import type { Database } from '../../db/database';
import { entries } from '../../db/tables/entries';
import { payees, payments, refunds } from '../../db/tables/money';
import { findEntryRow, type EntryRow, type Storage } from '../entries/readEntries';
import { readOperatorTexts } from '../operatorTexts';

export async function describeMoney(
  db: Database,
  { stored, book }: EntryRow,
  language: Language,
): Promise<EntryMoney> {
  const [paid, repaid, [payee], { paymentInstructions }] = await Promise.all([
    db
      .select({ id: payments.id, amountYen: payments.amountYen, at: payments.paidAt })
      .from(payments)
      .where(and(eq(payments.entryId, stored.id), isNull(payments.voidedAt)))
      .orderBy(payments.paidAt),
    db
      .select({ id: refunds.id, amountYen: refunds.amountYen, at: refunds.settledAt })
      .from(refunds)
      .where(and(eq(refunds.entryId, stored.id), isNull(refunds.undoneAt)))
      .orderBy(refunds.settledAt),
    db.select().from(payees).where(eq(payees.entryId, stored.id)),
    readOperatorTexts(db),
  ]);
  return {
    payments: paid,
    refunds: repaid,
    instructions: book.guidelines.race?.paymentInstructions ?? paymentInstructions[language],
    refundAccount: payee?.account ?? null,
  };
}

/** What the member owes for this entry and their others in the same race, which one payment can cover. */
async function dueInAll(db: Database, { stored, entry, book }: EntryRow): Promise<number> {
  if (stored.userId === null) return entry.dueYen;
  const own = await db
    .select()
    .from(entries)
    .where(and(eq(entries.userId, stored.userId), eq(entries.bookId, stored.bookId)));
  return sumOf(own, (each) => dueYen(entryAt(each, book.now)));
}

export async function readPayPage(storage: Storage, entryId: string, language: Language) {
  const row = await findEntryRow(storage, eq(entries.id, entryId));
  if (!row) return undefined;
  const { instructions } = await describeMoney(storage.db, row, language);
  return { entry: row.entry, instructions, dueInAllYen: await dueInAll(storage.db, row) };
}

export type PayPage = NonNullable<Awaited<ReturnType<typeof readPayPage>>>;
