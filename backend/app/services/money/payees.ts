// A member's bank account, and a deleted member's name and address, are kept only to pay a refund.
import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import { refundDueYen } from '@domain/entries/balance';
import type { EntryRecord } from '@domain/entries/entryRecord';
import { Rejection } from '@domain/entries/rejection';
import { cleanAccount, faultsOfAccount, type BankAccount } from '@domain/money/bankAccount';
import type { Entry } from '@domain/schemas/entry';
import { DAY_MS, isoInstant } from '@domain/time';
import { invalidInput } from '../../core/refusal';
import { isAmong, type Database } from '../../db/database';
import { users } from '../../db/tables/accounts';
import { entries } from '../../db/tables/entries';
import { payees, refunds } from '../../db/tables/money';
import { changeEntry } from '../entries/changeBook';
import type { Storage } from '../entries/readEntries';
import { ENTRY_SUMS } from './sums';

/** A transfer can come back from the bank, and its refund be undone, for about this long. */
const BOUNCE_MS = 7 * DAY_MS;

const nothingOwed = () =>
  new Rejection('not_owed', {
    ja: 'このエントリーに返金予定はありません',
    en: 'Nothing is owed for this entry',
  });

const onItsWay = () =>
  new Rejection('being_paid', {
    ja: '返金の振込手続き中のため、口座を変更できません。運営者にお問い合わせください',
    en: 'The refund has gone to the bank, so the account cannot be changed. Ask the operator',
  });

/** With `ownerId`, for a member; without, for an editor who was told the account. */
export function saveRefundAccount(
  storage: Storage,
  entryId: string,
  typed: BankAccount,
  ownerId?: string,
): Promise<Entry> {
  const account = cleanAccount(typed);
  const [fault] = Object.entries(faultsOfAccount(account));
  if (fault) throw invalidInput(...fault);
  return changeEntry(
    storage,
    entryId,
    async (_book, entry, { tx }) => {
      if (refundDueYen(entry) === 0) return nothingOwed();
      const saved = await tx
        .insert(payees)
        .values({ entryId, account })
        .onConflictDoUpdate({
          target: payees.entryId,
          set: { account },
          setWhere: isNull(payees.exportedYen),
        })
        .returning({ entryId: payees.entryId });
      return saved.length > 0 ? undefined : onItsWay();
    },
    ownerId,
  );
}

/** For the transaction that deletes an account, once its entries are cancelled. */
export async function keepPayee(tx: Database, userId: string, own: readonly EntryRecord[]): Promise<void> {
  const owed = own.filter((entry) => refundDueYen(entry) > 0);
  if (owed.length === 0) return;
  const [formerMember] = await tx
    .select({ name: users.name, email: users.email })
    .from(users)
    .where(eq(users.id, userId));
  await tx
    .insert(payees)
    .values(owed.map(({ id }) => ({ entryId: id, formerMember })))
    .onConflictDoUpdate({ target: payees.entryId, set: { formerMember } });
}

/** Erases what is kept for entries that are owed nothing any more, for whatever reason. */
export async function forgetPaidPayees({ db, clock }: Storage): Promise<void> {
  const lately = db
    .select({ id: refunds.id })
    .from(refunds)
    .where(
      and(eq(refunds.entryId, payees.entryId), gt(refunds.settledAt, isoInstant(clock.now() - BOUNCE_MS))),
    );
  const kept = await db
    .select({ ...ENTRY_SUMS, id: entries.id })
    .from(payees)
    .innerJoin(entries, eq(entries.id, payees.entryId))
    .where(and(isNull(payees.exportedYen), or(isNull(payees.formerMember), sql`not exists (${lately})`)));
  const paidUp = kept.filter((entry) => refundDueYen(entry) === 0).map(({ id }) => id);
  await db.delete(payees).where(isAmong(payees.entryId, paidUp));
}
