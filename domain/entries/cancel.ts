import { canCancelEntry } from '../entryRules';
import { keptOnCancelling } from '../money/refundTerms';
import { refundDueYen } from './balance';
import type { EntryBook } from './book';
import { hasCheckedIn, type EntryRecord } from './entryRecord';
import { poolOf } from './guidelines';
import { rejected, type Rejection } from './rejection';
import { end } from './steps';

/** Also withdraws an application, leaves a queue and declines an offer. Twice is the same as once. */
export function cancel(book: EntryBook, entry: EntryRecord): EntryRecord | Rejection {
  if (entry.status === 'cancelled' || entry.status === 'not_selected') return entry;
  const { listing } = poolOf(book.guidelines, entry);
  if (!canCancelEntry({ ...entry, listing }, book.now)) return rejected('too_late');
  if (hasCheckedIn(entry)) return rejected('checked_in');
  const waivedYen = entry.feeYen - keptOnCancelling(entry, book.guidelines.refundDeadline, book.now);
  return end(book, entry, { status: 'cancelled', reason: 'cancelled', waivedYen }, (cancelled) => ({
    kind: 'cancelled',
    refundDueYen: refundDueYen(cancelled),
  }));
}

/** For an account that is being deleted. The entry stays for the operator's books, without what the member told us. */
export function forgetMember(book: EntryBook, { id }: EntryRecord): EntryRecord {
  cancel(book, book.get(id));
  const entry = book.get(id);
  return book.record({
    ...entry,
    userId: null,
    participants: entry.participants.map((participant) => ({ ...participant, runner: null, answers: {} })),
    teamName: null,
    address: null,
    idempotencyKey: null,
    requestHash: null,
  });
}
