import { randomUUID } from 'node:crypto';
import { eq, or, sql } from 'drizzle-orm';
import type { Entry } from '@domain/schemas/entry';
import { epochMs, isoInstant } from '@domain/time';
import { orNotFound } from '../../core/refusal';
import type { Database } from '../../db/database';
import { entries, payments, rosters, type RefundReason } from '../../db/tables/entries';
import { findEntry, findEntryRow, type Desk, type EntryRow } from './readEntries';
import { readReference } from './references';
import { conflict, wrongAmount } from './refusals';
import { expireOverdue, lockRosters, rostersOfEntries } from './rosters';

export type PaymentReport = ({ entryId: string } | { reference: string }) & {
  /** Left out by an editor who confirms the fee as it stands. */
  amountYen?: number;
  /** When the money was paid, which may be well before it is reported. Left out, it is now. */
  paidAt?: string;
  /** The reporting system's id for it. Only two different ids make two payments for one entry. */
  externalId?: string;
};

export interface RecordedPayment {
  outcome: 'paid' | 'refund_due';
  /** It had been recorded before, and nothing changed. */
  isRepeat: boolean;
  entry: Entry;
}

async function earlierRecordOf(tx: Database, entryId: string, externalId: string | undefined) {
  const recorded = await tx
    .select()
    .from(payments)
    .where(or(eq(payments.entryId, entryId), externalId ? eq(payments.externalId, externalId) : undefined));
  if (!externalId) return recorded.find(({ refundReason }) => !refundReason) ?? recorded[0];

  const same = recorded.find((payment) => payment.externalId === externalId);
  if (same && same.entryId !== entryId) throw conflict('payment_id_reused');
  if (same) return same;
  // An editor may have confirmed the same money by hand before it was reported.
  const confirmedByHand = recorded.find((payment) => payment.externalId === null);
  if (confirmedByHand)
    await tx.update(payments).set({ externalId }).where(eq(payments.id, confirmedByHand.id));
  return confirmedByHand;
}

/** Takes a place again for an expired entry, if one is left. */
async function retakePlace(
  tx: Database,
  { poolId, distanceId, eventId }: EntryRow['stored'],
): Promise<boolean> {
  const { rows } = await tx.execute(sql`
    update pools set held = held + 1
    where id = ${poolId} and held < coalesce(
      (select capacity from race_distances where id = ${distanceId}),
      (select capacity from events where id = ${eventId}),
      held + 1)
    returning id`);
  return rows.length > 0;
}

async function confirm(tx: Database, { id, rosterId, raceId }: EntryRow['stored'], now: number) {
  const [issued] = raceId
    ? await tx
        .update(rosters)
        .set({ lastBib: sql`last_bib + 1` })
        .where(eq(rosters.id, rosterId))
        .returning()
    : [];
  await tx
    .update(entries)
    .set({ status: 'paid', confirmedAt: isoInstant(now), bibNumber: issued ? String(issued.lastBib) : null })
    .where(eq(entries.id, id));
}

/** Lets the money pay for its entry, or says why it is owed back. */
async function spend(tx: Database, row: EntryRow, paidAt: string, now: number): Promise<RefundReason | null> {
  const { stored, listing } = row;
  if (stored.status === 'cancelled') return 'cancelled';
  if (stored.status === 'paid') return 'paid_twice';
  if (listing.disruption === 'cancelled') return 'called_off';
  if (epochMs(paidAt) > epochMs(stored.paymentDeadline ?? Infinity)) return 'late';
  if (stored.status === 'expired' && !(await retakePlace(tx, stored))) return 'full';
  await confirm(tx, stored, now);
  return null;
}

/** Records money received. It is judged by when it was paid, and it never takes a place beyond the capacity. */
export function recordPayment({ db, clock }: Desk, report: PaymentReport): Promise<RecordedPayment> {
  const which =
    'entryId' in report
      ? eq(entries.id, report.entryId)
      : eq(entries.paymentReference, readReference(report.reference));

  return db.transaction(async (tx) => {
    await lockRosters(tx, rostersOfEntries(which));
    const now = clock.now();
    await expireOverdue(tx, rostersOfEntries(which), now);
    const row = orNotFound(await findEntryRow(tx, which));
    const { id: entryId, feeYen, paymentDeadline } = row.stored;
    if (paymentDeadline === null) throw conflict('nothing_to_pay');
    if ((report.amountYen ?? feeYen) !== feeYen) throw wrongAmount(feeYen);

    const earlier = await earlierRecordOf(tx, entryId, report.externalId);
    const paidAt = isoInstant(report.paidAt ?? now);
    const refundReason = earlier ? earlier.refundReason : await spend(tx, row, paidAt, now);
    if (!earlier) {
      const { externalId } = report;
      await tx
        .insert(payments)
        .values({ id: randomUUID(), entryId, externalId, amountYen: feeYen, paidAt, refundReason });
    }
    const entry = orNotFound(await findEntry({ db: tx, clock }, entryId));
    return { outcome: refundReason ? 'refund_due' : 'paid', isRepeat: Boolean(earlier), entry };
  });
}
