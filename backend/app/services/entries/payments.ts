// One payment, as an editor, a portal or the demo's pay page reports it.
import { eq } from 'drizzle-orm';
import { dueYen, refundDueYen } from '@domain/entries/balance';
import type { EntryRecord } from '@domain/entries/entryRecord';
import { neededYen, type PaymentOutcome } from '@domain/entries/pay';
import { rejected } from '@domain/entries/rejection';
import { readReference } from '@domain/money/references';
import type { PaymentSource } from '@domain/money/sameMoney';
import type { Entry } from '@domain/schemas/entry';
import { isoInstant, tokyoDate } from '@domain/time';
import { orNotFound } from '../../core/refusal';
import { entries } from '../../db/tables/entries';
import { payments } from '../../db/tables/money';
import { changeEntry } from './changeBook';
import type { Storage } from './readEntries';
import { newPayment, receive, type Payment } from '../money/receiving';

export type PaymentReport = ({ entryId: string } | { reference: string }) & {
  /** Left out, it is a test payment of what the entry needs, and a repeat unless it names another day. */
  amountYen?: number;
  /** When the money was paid, which may be well before it is reported. Left out, it is now. */
  paidAt?: string;
  /** A portal's own id for it, under which it counts once however often it is reported. */
  externalId?: string;
  /** Where that is not what the rest implies. */
  source?: PaymentSource;
};

export interface RecordedPayment {
  outcome: PaymentOutcome;
  /** It had been recorded before, and nothing changed. */
  isRepeat: boolean;
  entry: Entry;
}

const sourceOf = ({ amountYen, externalId }: PaymentReport): PaymentSource =>
  externalId ? 'portal' : amountYen === undefined ? 'test' : 'editor';

/** What a repeat is answered with: how the entry's money stands now. */
function outcomeNow(entry: EntryRecord): PaymentOutcome {
  if (dueYen(entry) > 0) return 'short';
  const isSpent = entry.status === 'paid' || (entry.endReason === 'entered_again' && entry.paidYen === 0);
  return isSpent && refundDueYen(entry) === 0 ? 'paid' : 'refund_due';
}

/** Records money, whatever its amount. It is judged by when it was paid, and never takes a place beyond the capacity. */
export async function recordPayment(storage: Storage, report: PaymentReport): Promise<RecordedPayment> {
  const which =
    'entryId' in report
      ? eq(entries.id, report.entryId)
      : eq(entries.paymentReference, readReference(report.reference));
  const [found] = await storage.db.select({ id: entries.id }).from(entries).where(which);
  const entryId = orNotFound(found).id;
  const { externalId = null } = report;
  const source = report.source ?? sourceOf(report);

  let recorded: Omit<RecordedPayment, 'entry'> | undefined;
  const entry = await changeEntry(storage, entryId, async (book, before, locked) => {
    const isAskedFor = before.paymentDeadline !== null || dueYen(before) > 0;
    if (source !== 'editor' && !isAskedFor) return rejected('nothing_to_pay');
    const isEarlier =
      externalId === null ? eq(payments.entryId, entryId) : eq(payments.externalId, externalId);
    const earlier = source === 'editor' ? [] : await locked.tx.select().from(payments).where(isEarlier);
    if (earlier.some((payment) => payment.entryId !== entryId)) return rejected('payment_id_reused');

    const amountYen = report.amountYen ?? (neededYen(before) || before.feeYen);
    const paidAt = isoInstant(report.paidAt ?? book.now);
    const isOfSameDay = (payment: Payment) =>
      !report.paidAt || tokyoDate(payment.paidAt) === tokyoDate(paidAt);
    const isRepeat =
      source === 'test' ? neededYen(before) === 0 && earlier.some(isOfSameDay) : earlier.length > 0;
    const [outcome = 'known'] = isRepeat
      ? []
      : await receive(locked, [newPayment({ entryId, amountYen, paidAt, source, externalId })]);
    recorded =
      outcome === 'known'
        ? { outcome: outcomeNow(book.get(entryId)), isRepeat: true }
        : { outcome, isRepeat: false };
    return undefined;
  });
  return { ...orNotFound(recorded), entry };
}
