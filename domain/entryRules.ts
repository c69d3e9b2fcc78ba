// When an entry must be paid, when it can be cancelled and what state it is in. Races and events share these.
import { eventStart } from './entryWindow';
import type { Entry, EntryListing } from './schemas/entry';
import { addDays, daysBetween, endOfTokyoDay, epochMs, startOfTokyoDay, tokyoDate } from './time';
import type { EntryStatus } from './vocabulary';

const DAYS_TO_PAY = 7;

export type ListingStart = Pick<EntryListing, 'kind' | 'date' | 'startTime'>;
type ListingDays = Pick<EntryListing, 'date' | 'endDate'>;
type StoredState = Pick<Entry, 'status' | 'paymentDeadline'>;

/** Paying and cancelling end as race day begins, or at an event's start. */
export const changesEndAt = ({ kind, date, startTime }: ListingStart): number =>
  kind === 'race' ? startOfTokyoDay(date) : eventStart({ startDate: date, startTime });

/** The deadline of an entry that is made at `now`. */
export const paymentDeadlineFor = (listing: ListingStart, now: number): number =>
  Math.min(endOfTokyoDay(addDays(tokyoDate(now), DAYS_TO_PAY)), changesEndAt(listing));

/** An unpaid entry expires by the clock, whether or not anybody has stored that yet. */
export const entryStatusAt = ({ status, paymentDeadline }: StoredState, now: number): EntryStatus =>
  status === 'pending_payment' && now > epochMs(paymentDeadline ?? Infinity) ? 'expired' : status;

export const holdsPlace = (status: EntryStatus): boolean => status === 'paid' || status === 'pending_payment';

export const canCancelEntry = (entry: Pick<Entry, 'status' | 'listing'>, now: number): boolean =>
  entry.status !== 'cancelled' && now < changesEndAt(entry.listing);

export const lastDayOf = ({ date, endDate }: ListingDays): string => endDate ?? date;

/** Upcoming keeps an entry through the end of its last day. */
export const isUpcomingEntry = ({ listing }: Pick<Entry, 'listing'>, now: number): boolean =>
  lastDayOf(listing) >= tokyoDate(now);

/** The entries that hold a place on the given days, or on the day before or after. */
export const clashingEntries = (entries: readonly Entry[], days: ListingDays, now: number): Entry[] =>
  entries.filter(
    (entry) =>
      holdsPlace(entryStatusAt(entry, now)) &&
      entry.listing.disruption !== 'cancelled' &&
      daysBetween(lastDayOf(days), entry.listing.date) <= 1 &&
      daysBetween(lastDayOf(entry.listing), days.date) <= 1,
  );
