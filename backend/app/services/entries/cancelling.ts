import { and, eq, inArray, isNull } from 'drizzle-orm';
import { canCancelEntry } from '@domain/entryRules';
import type { Entry } from '@domain/schemas/entry';
import type { Database } from '../../db/database';
import { users } from '../../db/tables/accounts';
import { entries, payments } from '../../db/tables/entries';
import { memberEntry, ownEntry, selectEntries, toEntry, type Desk } from './readEntries';
import { conflict } from './refusals';
import { endEntries, lockRosters, rostersOfEntries } from './rosters';

/** Frees the places, and owes back whatever was paid for them. */
async function cancel(tx: Database, ids: string[]): Promise<void> {
  await endEntries(tx, 'cancelled', inArray(entries.id, ids));
  await tx
    .update(payments)
    .set({ refundReason: 'cancelled' })
    .where(and(inArray(payments.entryId, ids), isNull(payments.refundReason)));
}

/** Cancelling twice is the same as once, so a retry is safe. */
export const cancelEntry = ({ db, clock }: Desk, userId: string, id: string): Promise<Entry> =>
  db.transaction(async (tx) => {
    await lockRosters(tx, rostersOfEntries(ownEntry(userId, id)));
    const entry = await memberEntry({ db: tx, clock }, userId, id);
    if (entry.status === 'cancelled') return entry;
    if (!canCancelEntry(entry, clock.now())) throw conflict('too_late');
    await cancel(tx, [id]);
    return memberEntry({ db: tx, clock }, userId, id);
  });

/**
 * For the transaction that deletes an account: cancels what still can be cancelled and wipes what the member told
 * us. The entries and their payments stay, without a name, for the operator's books.
 */
export async function releaseMember(tx: Database, userId: string, now: number): Promise<void> {
  const isOwn = eq(entries.userId, userId);
  // Entering locks the member too, so no new entry can slip in behind this.
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
  await lockRosters(tx, rostersOfEntries(isOwn));
  const own = (await selectEntries(tx).where(isOwn)).map((row) => toEntry(row, now));
  await cancel(
    tx,
    own.filter((entry) => canCancelEntry(entry, now)).map(({ id }) => id),
  );
  await tx
    .update(entries)
    .set({ answers: {}, runner: null, idempotencyKey: null, requestHash: null })
    .where(isOwn);
}
