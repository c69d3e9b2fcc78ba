import type { EntryBook } from './book';
import type { EntryRecord } from './entryRecord';
import { takeReleaseBack } from './release';

export type CheckInVerdict = 'valid' | 'already_used' | 'unpaid' | 'cancelled' | 'called_off';

/** The pass of somebody who was taken off the entry is as void as a cancelled entry's. */
export function checkIn(book: EntryBook, entry: EntryRecord, participantId: string): CheckInVerdict {
  const participant = entry.participants.find(({ id }) => id === participantId);
  if (book.guidelines.disruption === 'cancelled') return 'called_off';
  if (entry.status === 'pending_payment') return 'unpaid';
  if (entry.status !== 'paid' || !participant) return 'cancelled';
  if (participant.checkedInAt !== null) return 'already_used';
  // Whoever turns up has kept the place.
  takeReleaseBack(book, entry);
  const participants = entry.participants.map((each) =>
    each === participant ? { ...each, checkedInAt: book.instant } : each,
  );
  book.record({ ...book.get(entry.id), participants });
  return 'valid';
}

/** False if the runner was not checked in. */
export function undoCheckIn(book: EntryBook, entry: EntryRecord, participantId: string): boolean {
  const participant = entry.participants.find(({ id }) => id === participantId);
  if (!participant?.checkedInAt) return false;
  const participants = entry.participants.map((each) =>
    each === participant ? { ...each, checkedInAt: null } : each,
  );
  book.record({ ...entry, participants });
  return true;
}
