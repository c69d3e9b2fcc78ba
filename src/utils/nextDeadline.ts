import { isUpcomingEntry, lastDayOf } from '@domain/entryRules';
import { eventStart, windowStatus } from '@domain/entryWindow';
import type { Entry } from '@domain/schemas/entry';
import type { Race } from '@domain/schemas/race';
import { endOfTokyoDay, epochMs } from '@domain/time';
import { awaitsPayment, hasPlaceIn } from './entryTarget';
import { instantOf, type RaceSection } from './feedSections';

export interface WatchedRace {
  race: Race;
  hasDraft: boolean;
}

export type EntryDeadline = { kind: 'payment' | 'start'; at: number; entry: Entry };
export type WindowDeadline = { kind: RaceSection; at: number } & WatchedRace;
export type MemberDeadline = EntryDeadline | WindowDeadline;

function entryDeadline(entry: Entry, now: number): EntryDeadline | [] {
  const { listing, paymentDeadline } = entry;
  if (paymentDeadline && awaitsPayment(entry, now))
    return { kind: 'payment', at: epochMs(paymentDeadline), entry };
  if (entry.status !== 'paid' || listing.disruption || !isUpcomingEntry(entry, now)) return [];
  // Once it has started it stays for the day, behind anything else that is due that day.
  const start = eventStart({ startDate: listing.date, startTime: listing.startTime });
  return { kind: 'start', at: now <= start ? start : endOfTokyoDay(lastDayOf(listing)), entry };
}

function windowDeadline({ race, hasDraft }: WatchedRace, now: number): WindowDeadline | [] {
  const status = windowStatus(race, now);
  if (race.disruption || race.isFull || status === 'closed' || status === 'unannounced') return [];
  const kind = status === 'open' ? 'closing' : 'opening';
  return { kind, at: instantOf(race, kind), race, hasDraft };
}

/** The nearest of: a payment, a start, and the opening or closing of a clipped or drafted race not yet entered. */
export function nextDeadline(
  entries: readonly Entry[],
  watched: readonly WatchedRace[],
  now: number,
): MemberDeadline | undefined {
  return [
    ...entries.flatMap((entry) => entryDeadline(entry, now)),
    ...watched.flatMap((each) => (hasPlaceIn(entries, each.race.id, now) ? [] : windowDeadline(each, now))),
  ].sort((a, b) => a.at - b.at)[0];
}
