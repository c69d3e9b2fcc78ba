// What money does to entries. One member's entries in one race share it, so one payment can cover them all.
import { isUpcomingEntry } from '../entryRules';
import type { Notice } from '../notices/notice';
import { epochMs } from '../time';
import { dueYen, refundDueYen, toPay, type Sums } from './balance';
import type { EntryBook } from './book';
import { callOff } from './callOff';
import { holdsPlace, type EntryRecord } from './entryRecord';
import { poolOf } from './guidelines';
import { canRetakePlace, confirm } from './steps';

export interface Money {
  amountYen: number;
  /** When it was paid, which may be days before it is seen. */
  paidAt: string;
}

export const PAYMENT_OUTCOMES = ['paid', 'short', 'refund_due'] as const;
export type PaymentOutcome = (typeof PAYMENT_OUTCOMES)[number];

/** The entry first, then its member's others, the most pressing first. A deleted account's entries stand alone. */
export function payersEntries(book: EntryBook, entry: EntryRecord): EntryRecord[] {
  const others =
    entry.userId === null ? [] : book.entriesOf(entry.userId).filter(({ id }) => id !== entry.id);
  const deadlineOf = ({ paymentDeadline }: EntryRecord) => epochMs(paymentDeadline ?? 0);
  return [book.get(entry.id), ...others.sort((a, b) => deadlineOf(a) - deadlineOf(b))];
}

/** While its place is kept any money pays for it. After that it takes money that was paid in time, and a free place. */
function canBeRevived(book: EntryBook, entry: EntryRecord, paidAt: string): boolean {
  const { guidelines, now } = book;
  if (entry.endReason !== 'unpaid') return false;
  if (guidelines.disruption === 'cancelled' || !isUpcomingEntry(poolOf(guidelines, entry), now)) return false;
  return (
    holdsPlace(entry) ||
    (epochMs(paidAt) <= epochMs(entry.paymentDeadline ?? 0) && canRetakePlace(book, entry))
  );
}

/** What the entry still needs for its place, as it would if it had not expired. */
export const neededYen = (entry: Sums & Pick<EntryRecord, 'endReason'>): number =>
  dueYen(entry.endReason === 'unpaid' ? { ...entry, waivedYen: 0 } : entry);

const paidNotice = (entry: EntryRecord): Notice => ({ kind: 'paid', refundDueYen: refundDueYen(entry) });

function credit(book: EntryBook, before: EntryRecord, { amountYen, paidAt }: Money): PaymentOutcome {
  const entry = { ...before, paidYen: before.paidYen + amountYen };
  const wasAwaited = dueYen(before) > 0;
  if (neededYen(entry) === 0 && (wasAwaited || canBeRevived(book, entry, paidAt))) {
    confirm(book, entry, paidNotice);
    return 'paid';
  }
  if (wasAwaited) {
    book.record(entry, { kind: 'short', ...toPay(entry) });
    return 'short';
  }
  book.record(entry, { kind: 'refund_due', refundDueYen: refundDueYen(entry) });
  return 'refund_due';
}

/**
 * Money pays for the entry that it names, then for the member's others. What is left stays with the named one and is
 * owed back. An expired entry takes a share only if that is enough for it.
 */
export function pay(book: EntryBook, named: EntryRecord, { amountYen, paidAt }: Money): PaymentOutcome {
  // An entry can still stand if its race was cancelled before refunds could be chosen.
  for (const entry of book.guidelines.disruption === 'cancelled' ? payersEntries(book, named) : [])
    if (dueYen(entry) > 0) callOff(book, entry);

  let left = amountYen;
  const shares = payersEntries(book, named).map((entry) => {
    const needed = neededYen(entry);
    const takes = entry.status !== 'expired' || (needed <= left && canBeRevived(book, entry, paidAt));
    const yen = takes ? Math.min(needed, left) : 0;
    left -= yen;
    return { id: entry.id, yen };
  });
  const outcomes = shares
    .map(({ id, yen }) => ({ id, yen: id === named.id ? yen + left : yen }))
    .filter(({ yen }) => yen > 0)
    .map(({ id, yen }) => credit(book, book.get(id), { amountYen: yen, paidAt }));
  return PAYMENT_OUTCOMES.find((outcome) => outcomes.includes(outcome)) ?? 'refund_due';
}

/** For a payment whose day was put right: money that was owed back as late may have been in time. */
export function reconsider(book: EntryBook, entry: EntryRecord, paidAt: string): void {
  if (neededYen(entry) === 0 && canBeRevived(book, entry, paidAt)) confirm(book, entry, paidNotice);
}
