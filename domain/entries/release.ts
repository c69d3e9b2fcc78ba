// A paid runner who cannot run offers the place to those who wait, and keeps it until one of them has paid.
import type { EntryBook } from './book';
import { freePlaces } from './capacity';
import { hasCheckedIn, type EntryRecord } from './entryRecord';
import { poolOf } from './guidelines';
import { pastChangeDeadline, rejected, Rejection } from './rejection';
import { withoutLender, withoutPlace } from './steps';

export function release(book: EntryBook, entry: EntryRecord): EntryRecord | Rejection {
  const { hasWaitingList, disruption, changeDeadline } = book.guidelines;
  if (entry.releasedAt !== null || entry.endReason === 'handed_on') return entry;
  if (entry.status !== 'paid' || !hasWaitingList || disruption === 'cancelled')
    return rejected('cannot_release');
  if (hasCheckedIn(entry)) return rejected('checked_in');
  if (book.now > changeDeadline) return pastChangeDeadline();
  return book.record({ ...entry, releasedAt: book.instant }, { kind: 'released' });
}

/** Whoever was offered the place takes a free one if there is one, or else is first in the queue again. */
function displace(book: EntryBook, successor: EntryRecord, lenderId: string): void {
  const unlinked = withoutLender(book, successor, lenderId);
  const free = freePlaces(book, poolOf(book.guidelines, successor), successor.roundId);
  if (successor.borrowedPlaces - unlinked.borrowedPlaces <= free) book.record(unlinked);
  else if (successor.status === 'expired') book.record(withoutPlace(book, unlinked));
  else {
    const waiting = { ...withoutPlace(book, unlinked), status: 'waitlisted' as const, paymentDeadline: null };
    book.record(waiting, { kind: 'offer_withdrawn' });
  }
}

export function takeReleaseBack(book: EntryBook, entry: EntryRecord): EntryRecord | Rejection {
  if (entry.endReason === 'handed_on') {
    return new Rejection('handed_on', {
      ja: '次の方の支払いが済んだため、譲渡は取り消せません',
      en: 'The next runner has paid, so the release cannot be taken back',
    });
  }
  if (entry.releasedAt === null) return entry;
  if (entry.successorId) displace(book, book.get(entry.successorId), entry.id);
  return book.record({ ...entry, releasedAt: null, successorId: null }, { kind: 'release_taken_back' });
}
