// An editor's changes to a recorded payment. The entries that it touches are judged again.
import { eq, sql } from 'drizzle-orm';
import { pay, reconsider } from '@domain/entries/pay';
import { takeBack } from '@domain/entries/takeBack';
import { sumOf } from '@domain/lists';
import { orNotFound, Refusal } from '../../core/refusal';
import { LOCKS, type Database } from '../../db/database';
import { payments } from '../../db/tables/money';
import { changeEntry } from '../entries/changeBook';
import type { Storage } from '../entries/readEntries';
import { loadPayers, receive, type Payment } from './receiving';

/** Corrections and statements take turns, since each reads payments before it knows which books to lock. */
export const lockPayments = (tx: Database) =>
  tx.execute(sql`select pg_advisory_xact_lock(${LOCKS.payments})`);

export const readPayment = async (db: Database, id: string): Promise<Payment> =>
  orNotFound((await db.select().from(payments).where(eq(payments.id, id)))[0]);

export const isUnmatched = ({ entryId, voidedAt, returnedAt }: Payment): boolean =>
  entryId === null && voidedAt === null && returnedAt === null;

export const alreadyDealtWith = () =>
  new Refusal(409, 'changed', {
    ja: 'この入金は、ほかの操作ですでに変更されています。最新の内容を確認してください',
    en: 'This payment has been changed meanwhile. Look at it as it stands now',
  });

export type Correction = Partial<
  Pick<Payment, 'entryId' | 'amountYen' | 'paidAt' | 'voidedAt' | 'returnedAt'>
>;

const creditedEntry = ({ entryId, voidedAt }: Payment) => (voidedAt === null ? entryId : null);

const takeOut = (storage: Storage, entryId: string, yen: number) =>
  changeEntry(storage, entryId, async (book, entry, locked) => {
    const paymentsOf = await loadPayers(locked, [entryId]);
    return takeBack(book, entry, yen, (id) => sumOf(paymentsOf({ id }), ({ amountYen }) => amountYen));
  });

/** `correct` sees the payment as it stands under the lock, and may refuse. */
export const correctPayment = (
  { db, clock }: Storage,
  id: string,
  correct: (payment: Payment) => Correction | Promise<Correction>,
): Promise<{ before: Payment; after: Payment }> =>
  db.transaction(async (tx) => {
    const storage = { db: tx, clock };
    await lockPayments(tx);
    const before = await readPayment(tx, id);
    const correction = await correct(before);
    const after = { ...before, ...correction };
    const [from, to] = [creditedEntry(before), creditedEntry(after)];
    await tx.update(payments).set(correction).where(eq(payments.id, id));

    if (from !== null && from === to) {
      const moreYen = after.amountYen - before.amountYen;
      if (moreYen < 0) await takeOut(storage, from, -moreYen);
      await changeEntry(storage, from, (book, entry) =>
        moreYen > 0
          ? pay(book, entry, { ...after, amountYen: moreYen })
          : reconsider(book, entry, after.paidAt),
      );
      return { before, after };
    }
    if (from !== null) await takeOut(storage, from, before.amountYen);
    if (to !== null) {
      // It comes to its entry as new money does, so a line that was also confirmed by hand counts once.
      await tx.delete(payments).where(eq(payments.id, id));
      await changeEntry(storage, to, (_book, _entry, locked) => receive(locked, [{ ...after, entryId: to }]));
    }
    return { before, after };
  });
