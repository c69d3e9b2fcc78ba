import { eq } from 'drizzle-orm';
import { cancel, forgetMember } from '@domain/entries/cancel';
import type { Entry } from '@domain/schemas/entry';
import type { Database } from '../../db/database';
import { users } from '../../db/tables/accounts';
import { entries } from '../../db/tables/entries';
import { keepPayee } from '../money/payees';
import { changeBook, changeEntry } from './changeBook';
import { lockBooks } from './readBooks';
import type { Storage } from './readEntries';

export const cancelEntry = (storage: Storage, userId: string, id: string): Promise<Entry> =>
  changeEntry(storage, id, cancel, userId);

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
      const forgotten = (await load(isOwn)).map((entry) => forgetMember(book, entry));
      await keepPayee(tx, userId, forgotten);
    });
  }
}
