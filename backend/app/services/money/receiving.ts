// The one way in which money comes to an entry.
import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import type { EntryRecord } from '@domain/entries/entryRecord';
import { pay, payersEntries, type PaymentOutcome } from '@domain/entries/pay';
import { groupedBy } from '@domain/lists';
import { sameMoneyAs } from '@domain/money/sameMoney';
import { inChunks, isAmong, type Database } from '../../db/database';
import { entries } from '../../db/tables/entries';
import { payments } from '../../db/tables/money';
import type { LockedBook } from '../entries/lockedBook';

export type Payment = typeof payments.$inferSelect;
export type NamedPayment = Payment & { entryId: string };

export const newPayment = <Given extends Pick<Payment, 'amountYen' | 'paidAt' | 'source'> & Partial<Payment>>(
  given: Given,
): Payment & Given => ({
  id: randomUUID(),
  entryId: null,
  externalId: null,
  statementKey: null,
  balanceYen: null,
  payerText: null,
  queueReason: null,
  voidedAt: null,
  returnedAt: null,
  ...given,
});

export async function insertPayments(tx: Database, rows: readonly Payment[]): Promise<void> {
  for (const chunk of inChunks(rows)) await tx.insert(payments).values(chunk);
}

/** Brings these entries to hand with their members' others, and gives the payments that name any of them. */
export async function loadPayers({ tx, load }: LockedBook, entryIds: readonly string[]) {
  const named = await load(isAmong(entries.id, entryIds));
  const others = await load(
    isAmong(
      entries.userId,
      named.flatMap(({ userId }) => userId ?? []),
    ),
  );
  const ids = [...named, ...others].map(({ id }) => id);
  const recorded = await tx
    .select()
    .from(payments)
    .where(and(isAmong(payments.entryId, ids), isNull(payments.voidedAt)));
  const byEntry = groupedBy(recorded, ({ entryId }) => entryId);
  return ({ id }: Pick<EntryRecord, 'id'>): Payment[] => byEntry.get(id) ?? [];
}

/** Notes on a recorded payment that a portal or a statement has now shown it too. */
async function noteSighting(
  tx: Database,
  recorded: Payment,
  { externalId, statementKey, balanceYen, payerText }: Payment,
) {
  const marks = {
    ...(externalId !== null && { externalId }),
    ...(statementKey !== null && { statementKey, balanceYen, payerText }),
  };
  Object.assign(recorded, marks);
  await tx.update(payments).set(marks).where(eq(payments.id, recorded.id));
}

/** Records payments that name entries of this book, in their order. `known` is money that was recorded before. */
export async function receive(
  locked: LockedBook,
  incoming: readonly NamedPayment[],
): Promise<(PaymentOutcome | 'known')[]> {
  const { book, tx } = locked;
  const paymentsOf = await loadPayers(
    locked,
    incoming.map(({ entryId }) => entryId),
  );
  const outcomes: (PaymentOutcome | 'known')[] = [];
  for (const payment of incoming) {
    const entry = book.get(payment.entryId);
    const known = sameMoneyAs(payment, payersEntries(book, entry).flatMap(paymentsOf));
    if (known) await noteSighting(tx, known, payment);
    outcomes.push(known ? 'known' : pay(book, entry, payment));
  }
  await insertPayments(
    tx,
    incoming.filter((_, at) => outcomes[at] !== 'known'),
  );
  return outcomes;
}
