// The steps that decisions are made of. Each moves an entry to a status and keeps the entries linked to it in step.
import { paymentDeadlineFor } from '../entryRules';
import { sumOf } from '../lists';
import type { Notice } from '../notices/notice';
import { DAY_MS, isoInstant } from '../time';
import { dueYen, refundDueYen } from './balance';
import type { EntryBook } from './book';
import { hasRoomFor } from './capacity';
import { holdsPlace, type EndReason, type EntryRecord } from './entryRecord';
import { poolOf } from './guidelines';
import { firstSoldOut } from './stock';

/** A transfer is seen days after it is made, so an unpaid place is kept this long after its deadline. */
const GRACE_MS = 3 * DAY_MS;

/** A notice, or how to make it from the entry as the step leaves it. */
type Telling = Notice | ((entry: EntryRecord) => Notice);

const recordTelling = (book: EntryBook, entry: EntryRecord, telling?: Telling) =>
  book.record(entry, typeof telling === 'function' ? telling(entry) : telling);

/** The successor as it stands once one of the entries that it was to take over is no longer on offer. */
export function withoutLender(book: EntryBook, successor: EntryRecord, lenderId: string): EntryRecord {
  const takesOverIds = successor.takesOverIds.filter((id) => id !== lenderId);
  const lent = sumOf(takesOverIds, (id) => book.get(id).places);
  return { ...successor, takesOverIds, borrowedPlaces: Math.min(successor.borrowedPlaces, lent) };
}

/** The entry without its place. What it was to take over is on offer again; what it had released goes to its successor. */
export function withoutPlace(book: EntryBook, entry: EntryRecord): EntryRecord {
  for (const id of entry.takesOverIds) book.record({ ...book.get(id), successorId: null });
  if (entry.successorId) book.record(withoutLender(book, book.get(entry.successorId), entry.id));
  return {
    ...entry,
    heldUntil: null,
    releasedAt: null,
    successorId: null,
    takesOverIds: [],
    borrowedPlaces: 0,
  };
}

interface Ending {
  status: 'cancelled' | 'expired' | 'not_selected';
  reason: EndReason;
  /** Left out, none of the fee is kept. */
  waivedYen?: number;
}

export function end(book: EntryBook, entry: EntryRecord, ending: Ending, telling?: Telling): EntryRecord {
  const { status, reason: endReason, waivedYen = entry.feeYen } = ending;
  return recordTelling(book, { ...withoutPlace(book, entry), status, endReason, waivedYen }, telling);
}

/** The place is the entry's for good, and those who released it are owed their fee. */
export function confirm(book: EntryBook, entry: EntryRecord, telling?: Telling): EntryRecord {
  for (const id of entry.takesOverIds) {
    const lender = { ...book.get(id), successorId: null };
    end(book, lender, { status: 'cancelled', reason: 'handed_on' }, (ended) => ({
      kind: 'handed_on',
      refundDueYen: refundDueYen(ended),
    }));
  }
  const confirmed: EntryRecord = {
    ...entry,
    status: 'paid',
    endReason: null,
    waivedYen: 0,
    heldUntil: null,
    takesOverIds: [],
    borrowedPlaces: 0,
    confirmedAt: entry.confirmedAt ?? book.instant,
  };
  return recordTelling(book, confirmed, telling);
}

export function awaitPayment(book: EntryBook, entry: EntryRecord, deadline: number, telling?: Telling) {
  const pending: EntryRecord = {
    ...entry,
    status: 'pending_payment',
    endReason: null,
    waivedYen: 0,
    paymentDeadline: isoInstant(deadline),
    heldUntil: isoInstant(deadline + GRACE_MS),
  };
  return recordTelling(book, pending, telling);
}

/** The deadline for money that falls due at `from`. */
export const deadlineFor = ({ guidelines, now }: EntryBook, entry: EntryRecord, from = now): number =>
  paymentDeadlineFor(poolOf(guidelines, entry).listing, from, guidelines.daysToPay);

/** For an entry that has been found a place: it waits for its money, or is confirmed if none is due. */
export function takePlace(
  book: EntryBook,
  entry: EntryRecord,
  news: { kind: 'entered' } | { kind: 'won'; soldOut?: string[] },
): EntryRecord {
  const due = dueYen({ ...entry, status: 'pending_payment' });
  if (due === 0) return confirm(book, entry, { dueYen: 0, payBy: null, ...news });
  const deadline = deadlineFor(book, entry);
  return awaitPayment(book, entry, deadline, { dueYen: due, payBy: isoInstant(deadline), ...news });
}

export function joinQueue(book: EntryBook, entry: EntryRecord, notice: Notice): EntryRecord {
  const queueNumber = (book.numbers.lastQueueNumber += 1);
  return book.record({ ...entry, status: 'waitlisted', queueNumber }, notice);
}

/** For an expired entry: its place is still kept, or it can take one, with its options, as a newcomer would. */
export const canRetakePlace = (book: EntryBook, entry: EntryRecord): boolean =>
  holdsPlace(entry) || (hasRoomFor(book, entry) && !firstSoldOut(book, entry));
