// When an entry must be paid, when it can be cancelled and what state it is in. Races and events share these.
import { clash } from './clashes';
import { hasCheckedIn } from './entries/entryRecord';
import { eventStart } from './entryWindow';
import type { Entry, EntryListing } from './schemas/entry';
import { addDays, endOfTokyoDay, epochMs, startOfTokyoDay, tokyoDate } from './time';
import type { EntryStatus } from './vocabulary';

export const DAYS_TO_PAY = 7;

export type ListingStart = Pick<EntryListing, 'kind' | 'date' | 'startTime' | 'lateEntryUntil'>;
type ListingDays = Pick<EntryListing, 'date' | 'endDate'>;
type StoredState = Pick<Entry, 'status' | 'paymentDeadline'> & Partial<Pick<Entry, 'offerExpiresAt'>>;

/** Paying and cancelling end as race day begins, or at an event's start, unless it can still be joined then. */
export const changesEndAt = ({ kind, date, startTime, lateEntryUntil }: ListingStart): number =>
  kind === 'race'
    ? startOfTokyoDay(date)
    : epochMs(lateEntryUntil ?? eventStart({ startDate: date, startTime }));

/** The deadline of an entry that is made at `now`. */
export const paymentDeadlineFor = (listing: ListingStart, now: number, daysToPay = DAYS_TO_PAY): number =>
  Math.min(endOfTokyoDay(addDays(tokyoDate(now), daysToPay)), changesEndAt(listing));

/** An unpaid entry and an offer expire by the clock, whether or not anybody has stored that yet. */
export function entryStatusAt(
  { status, paymentDeadline, offerExpiresAt }: StoredState,
  now: number,
): EntryStatus {
  const ends = status === 'pending_payment' ? paymentDeadline : status === 'offered' ? offerExpiresAt : null;
  return now > epochMs(ends ?? Infinity) ? 'expired' : status;
}

/** It has a place or hopes for one, so its runners cannot enter a second time. */
export const isLive = (status: EntryStatus): boolean =>
  status !== 'cancelled' && status !== 'expired' && status !== 'not_selected';

/** Its runners are in the race, or will be once they pay. */
export const isEntered = (status: EntryStatus): boolean => status === 'paid' || status === 'pending_payment';

export const canCancelEntry = (entry: Pick<Entry, 'status' | 'listing'>, now: number): boolean =>
  entry.status !== 'cancelled' && entry.status !== 'not_selected' && now < changesEndAt(entry.listing);

export const canChangeEntry = (entry: Entry, now: number): boolean =>
  isLive(entryStatusAt(entry, now)) &&
  entry.listing.disruption !== 'cancelled' &&
  now <= epochMs(entry.changeDeadline) &&
  !hasCheckedIn(entry);

export const canReleaseEntry = (entry: Entry, now: number): boolean =>
  entry.status === 'paid' && entry.hasWaitingList && entry.releasedAt === null && canChangeEntry(entry, now);

export const lastDayOf = ({ date, endDate }: ListingDays): string => endDate ?? date;

/** Upcoming keeps an entry through the end of its last day. */
export const isUpcomingEntry = ({ listing }: Pick<Entry, 'listing'>, now: number): boolean =>
  lastDayOf(listing) >= tokyoDate(now);

/** The entries that hold a place or hope for one on the given days, or on the day before or after. */
export const clashingEntries = (entries: readonly Entry[], days: ListingDays, now: number): Entry[] =>
  entries.filter(
    (entry) =>
      isLive(entryStatusAt(entry, now)) &&
      entry.listing.disruption !== 'cancelled' &&
      clash(entry.listing, days),
  );
