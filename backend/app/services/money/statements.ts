// The deposits of a bank statement, from matching to recording.
import { and, isNotNull, TransactionRollbackError } from 'drizzle-orm';
import type { PaymentOutcome } from '@domain/entries/pay';
import { groupedBy } from '@domain/lists';
import { matchTransfers, type Match, type QueueReason, type Transfer } from '@domain/money/matching';
import { noveltyOf, statementKeyOf } from '@domain/money/repeats';
import { isAmong, type Database } from '../../db/database';
import { payments } from '../../db/tables/money';
import { changeBook } from '../entries/changeBook';
import { lockBooks } from '../entries/readBooks';
import type { Storage } from '../entries/readEntries';
import { readBills, type ListedBill } from './bills';
import { lockPayments } from './correcting';
import { insertPayments, newPayment, receive } from './receiving';

export interface Deposit extends Transfer {
  /** As a spreadsheet numbers it. */
  row: number;
  balanceYen: number | null;
}

/** `repeat` was imported before, and `known` was recorded by hand or by a portal. Any other is new money. */
export type DepositOutcome = PaymentOutcome | QueueReason | 'repeat' | 'known';

export interface JudgedDeposit extends Deposit {
  outcome: DepositOutcome;
  match?: { by: 'reference' | 'name'; bill: ListedBill };
}

async function judge(tx: Database, deposits: readonly Deposit[]): Promise<JudgedDeposit[]> {
  const lines = deposits.map((deposit) => ({ key: statementKeyOf(deposit), balanceYen: deposit.balanceYen }));
  const keys = lines.map(({ key }) => key);
  const stored = await tx
    .select({ key: payments.statementKey, balanceYen: payments.balanceYen })
    .from(payments)
    .where(and(isNotNull(payments.statementKey), isAmong(payments.statementKey, keys)));
  const novelties = noveltyOf(
    lines,
    stored.map(({ key, balanceYen }) => ({ key: key ?? '', balanceYen })),
  );

  const fresh = deposits.filter((_, at) => novelties[at] === 'new');
  const matches = matchTransfers(fresh, await readBills(tx, fresh));
  const matchOf = new Map<Deposit, Match<ListedBill> | undefined>(
    fresh.map((deposit, at) => [deposit, matches[at]]),
  );
  return deposits.map((deposit, at) => {
    const match = matchOf.get(deposit);
    if (match?.bill) return { ...deposit, match, outcome: 'paid' };
    return { ...deposit, outcome: match?.reason ?? (novelties[at] === 'repeat' ? 'repeat' : 'maybe_repeat') };
  });
}

const paymentOf = (deposit: Deposit) => {
  const { amountYen, paidAt, payerText, balanceYen } = deposit;
  const statementKey = statementKeyOf(deposit);
  return newPayment({ amountYen, paidAt, payerText, balanceYen, statementKey, source: 'statement' });
};

/** Records a statement's deposits in the caller's transaction, and says what became of each. */
export async function recordDeposits(
  storage: Storage,
  deposits: readonly Deposit[],
): Promise<JudgedDeposit[]> {
  const { db: tx } = storage;
  await lockPayments(tx);
  const judged = await judge(tx, deposits);
  await insertPayments(
    tx,
    judged.flatMap(({ outcome, ...deposit }) =>
      outcome === 'unknown' || outcome === 'ambiguous' || outcome === 'maybe_repeat'
        ? { ...paymentOf(deposit), queueReason: outcome }
        : [],
    ),
  );

  const matched = judged.flatMap((deposit) => (deposit.match ? { deposit, bill: deposit.match.bill } : []));
  const byBook = groupedBy(matched, ({ bill }) => bill.bookId);
  await lockBooks(tx, [...byBook.keys()]);
  for (const [bookId, lines] of byBook) {
    const named = lines.map(({ deposit, bill }) => ({ ...paymentOf(deposit), entryId: bill.entryId }));
    const outcomes = await changeBook(storage, bookId, (_book, locked) => receive(locked, named));
    lines.forEach(({ deposit }, at) => (deposit.outcome = outcomes[at] ?? deposit.outcome));
  }
  return judged;
}

/** Records them and takes it all back, so that a preview cannot differ from the import. */
export async function previewDeposits(
  { db, clock }: Storage,
  deposits: readonly Deposit[],
): Promise<JudgedDeposit[]> {
  let judged: JudgedDeposit[] = [];
  try {
    await db.transaction(async (tx) => {
      judged = await recordDeposits({ db: tx, clock }, deposits);
      tx.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  return judged;
}
