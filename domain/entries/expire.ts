// What the clock alone does to an entry.
import { changesEndAt } from '../entryRules';
import { epochMs } from '../time';
import type { EntryBook } from './book';
import { holdsPlace, type EntryRecord } from './entryRecord';
import { findPool } from './guidelines';
import { end, withoutPlace } from './steps';

const hasPassed = (instant: string | null, now: number) => instant !== null && now > epochMs(instant);

/** An entry as it reads at `now`, whether or not that has been stored. Its place may be kept a little longer. */
export function entryAt(entry: EntryRecord, now: number): EntryRecord {
  if (!hasPassed(entry.dueAt, now)) return entry;
  return {
    ...entry,
    status: 'expired',
    endReason: entry.status === 'offered' ? 'offer_lapsed' : 'unpaid',
    waivedYen: entry.feeYen,
    heldUntil: hasPassed(entry.heldUntil, now) ? null : entry.heldUntil,
  };
}

/** For an entry whose `dueAt` has passed. */
export function expire(book: EntryBook, entry: EntryRecord): EntryRecord {
  const expired = entryAt(entry, book.now);
  const kind = entry.status === 'offered' ? 'offer_lapsed' : 'expired';
  return book.record(
    holdsPlace(expired) ? expired : withoutPlace(book, expired),
    entry.status === 'expired' ? undefined : { kind },
  );
}

/** The pools and statuses in which entries still hope for a place that can no longer come. */
export function hopelessQueues({ guidelines, counts, now }: EntryBook) {
  return counts.places.flatMap(({ poolId, waiting, applied }) => {
    const listing = findPool(guidelines, poolId)?.listing;
    // A race that is moved may not have its new date yet.
    if (!listing || guidelines.disruption === 'moved') return [];
    return [
      ...(waiting > 0 && now > guidelines.changeDeadline ? [{ poolId, status: 'waitlisted' as const }] : []),
      ...(applied > 0 && now > changesEndAt(listing) ? [{ poolId, status: 'applied' as const }] : []),
    ];
  });
}

export const endWaiting = (book: EntryBook, entry: EntryRecord): EntryRecord =>
  end(book, entry, { status: 'not_selected', reason: 'waiting_ended' }, { kind: 'waiting_ended' });
