import type { EntryBook } from './book';
import type { EntryRecord } from './entryRecord';
import { takeReleaseBack } from './release';

/** The pass of somebody who was taken off the entry is as void as a cancelled entry's. */
export function checkIn(book: EntryBook, entry: EntryRecord, participantId: string) {
  const participant = entry.participants.find(({ id }) => id === participantId);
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
