import { randomUUID } from 'node:crypto';
import { eq, or } from 'drizzle-orm';
import { refundDueYen } from '@domain/entries/balance';
import type { EntryBook } from '@domain/entries/book';
import type { EntryRecord } from '@domain/entries/entryRecord';
import { canRetakePlace, confirm } from '@domain/entries/steps';
import type { Entry } from '@domain/schemas/entry';
import { epochMs, isoInstant } from '@domain/time';
import { orNotFound } from '../../core/refusal';
import type { Database } from '../../db/database';
import { entries, payments, type RefundReason } from '../../db/tables/entries';
import { changeEntry } from './changeBook';
import type { Storage } from './readEntries';
import { readReference } from './references';
import { conflict, wrongAmount } from './refusals';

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

function whyOwedBack(book: EntryBook, entry: EntryRecord, paidAt: string): RefundReason | null {
  if (entry.status === 'cancelled') return 'cancelled';
  if (entry.status === 'paid') return 'paid_twice';
  if (book.guidelines.disruption === 'cancelled') return 'called_off';
  if (epochMs(paidAt) > epochMs(entry.paymentDeadline ?? Infinity)) return 'late';
  return entry.status === 'expired' && !canRetakePlace(book, entry) ? 'full' : null;
}

/** Records money received. It is judged by when it was paid, and it never takes a place beyond the capacity. */
export async function recordPayment(storage: Storage, report: PaymentReport): Promise<RecordedPayment> {
  const which =
    'entryId' in report
      ? eq(entries.id, report.entryId)
      : eq(entries.paymentReference, readReference(report.reference));
  const { id: entryId } = orNotFound(
    (await storage.db.select({ id: entries.id }).from(entries).where(which))[0],
  );

  const recorded = { refundReason: null as RefundReason | null, isRepeat: false };
  const entry = await changeEntry(storage, entryId, async (book, before, { tx }) => {
    const { feeYen } = before;
    if (before.paymentDeadline === null) throw conflict('nothing_to_pay');
    if ((report.amountYen ?? feeYen) !== feeYen) throw wrongAmount(feeYen);
    const earlier = await earlierRecordOf(tx, entryId, report.externalId);
    if (earlier) return Object.assign(recorded, { refundReason: earlier.refundReason, isRepeat: true });

    const paidAt = isoInstant(report.paidAt ?? book.now);
    const refundReason = (recorded.refundReason = whyOwedBack(book, before, paidAt));
    const { externalId } = report;
    await tx
      .insert(payments)
      .values({ id: randomUUID(), entryId, externalId, amountYen: feeYen, paidAt, refundReason });
    const credited = { ...before, paidYen: before.paidYen + feeYen };
    return refundReason
      ? book.record(credited, { kind: 'refund_due', refundDueYen: refundDueYen(credited) })
      : confirm(book, credited, (paid) => ({ kind: 'paid', refundDueYen: refundDueYen(paid) }));
  });
  return { outcome: recorded.refundReason ? 'refund_due' : 'paid', isRepeat: recorded.isRepeat, entry };
}
