// What the clock alone does to an entry.
import { changesEndAt } from '../entryRules';
import { epochMs } from '../time';
import type { EntryBook } from './book';
import { holdsPlace, type EntryRecord } from './entryRecord';
import { poolOf } from './guidelines';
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

interface Ended {
  poolId: string;
  /** `paid` stands for the places that are released and offered to nobody. */
  status: 'waitlisted' | 'applied' | 'paid';
  /** An entry that was made after this is left alone: its deadline can only be a slip of an editor's. */
  deadline: number;
}

/** Where entries still hope for a place, or for a successor, that can no longer come. */
export function endedHopes({ guidelines, counts, now }: EntryBook): Ended[] {
  // A race that is moved may not have its new date yet.
  if (guidelines.disruption === 'moved') return [];
  return counts.places.flatMap(({ poolId, waiting, applied, released }) => {
    const hopes: [number, Ended['status'], number][] = [
      [waiting, 'waitlisted', guidelines.changeDeadline],
      [released, 'paid', guidelines.changeDeadline],
      [applied, 'applied', applied && changesEndAt(poolOf(guidelines, { poolId }).listing)],
    ];
    return hopes.flatMap(([count, status, deadline]) =>
      count > 0 && now > deadline ? { poolId, status, deadline } : [],
    );
  });
}

export const endHope = (book: EntryBook, entry: EntryRecord): EntryRecord =>
  entry.status === 'paid'
    ? book.record({ ...entry, releasedAt: null }, { kind: 'release_ended' })
    : end(book, entry, { status: 'not_selected', reason: 'waiting_ended' }, { kind: 'waiting_ended' });
