import { and, eq, isNull } from 'drizzle-orm';
import { cancel, forgetMember } from '@domain/entries/cancel';
import type { EntryRecord } from '@domain/entries/entryRecord';
import { Rejection } from '@domain/entries/rejection';
import type { Entry } from '@domain/schemas/entry';
import type { Database } from '../../db/database';
import { users } from '../../db/tables/accounts';
import { entries, payments } from '../../db/tables/entries';
import { changeBook, changeEntry } from './changeBook';
import { lockBooks } from './readBooks';
import type { Storage } from './readEntries';

async function oweBack(tx: Database, outcome: EntryRecord | Rejection) {
  if (outcome instanceof Rejection || outcome.status !== 'cancelled') return outcome;
  await tx
    .update(payments)
    .set({ refundReason: 'cancelled' })
    .where(and(eq(payments.entryId, outcome.id), isNull(payments.refundReason)));
  return outcome;
}

export const cancelEntry = (storage: Storage, userId: string, id: string): Promise<Entry> =>
  changeEntry(storage, id, (book, entry, { tx }) => oweBack(tx, cancel(book, entry)), userId);

/** For the transaction that deletes an account: cancels what still can be cancelled and wipes what the member told us. */
export async function releaseMember(tx: Database, userId: string, now: number): Promise<void> {
  const isOwn = eq(entries.userId, userId);
  const ownBookIds = async () =>
    (await tx.selectDistinct({ id: entries.bookId }).from(entries).where(isOwn)).map(({ id }) => id);
  // Entering locks a book and then the member. In the same order, no new entry can slip in behind this.
  await lockBooks(tx, await ownBookIds());
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
  for (const bookId of await ownBookIds()) {
    await changeBook({ db: tx, clock: { now: () => now } }, bookId, async (book, { load }) => {
      for (const entry of await load(isOwn)) await oweBack(tx, forgetMember(book, entry));
    });
  }
}
