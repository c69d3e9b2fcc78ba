import { isUpcomingEntry, lastDayOf } from '@domain/entryRules';
import { eventStart } from '@domain/entryWindow';
import type { Entry } from '@domain/schemas/entry';
import type { Race } from '@domain/schemas/race';
import type { Round } from '@domain/schemas/round';
import { endOfTokyoDay, epochMs } from '@domain/time';
import { awaitsPayment, hasPlaceIn } from './entryTarget';
import { nextEndOf, type RoundEnd } from './raceRounds';

export interface WatchedRace {
  race: Race;
  hasDraft: boolean;
}

export type EntryDeadline = { kind: 'payment' | 'start'; at: number; entry: Entry };
export type WindowDeadline = { kind: RoundEnd; at: number; round: Round } & WatchedRace;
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

function windowDeadlines(watched: WatchedRace, now: number): WindowDeadline[] {
  const { race } = watched;
  if (race.disruption || race.isFull) return [];
  return race.rounds.flatMap((round) => {
    const next = nextEndOf(round, now);
    return next ? { kind: next.end, at: next.at, round, ...watched } : [];
  });
}

/** The nearest of: a payment, a start, and the opening or closing of a clipped or drafted race not yet entered. */
export function nextDeadline(
  entries: readonly Entry[],
  watched: readonly WatchedRace[],
  now: number,
): MemberDeadline | undefined {
  return [
    ...entries.flatMap((entry) => entryDeadline(entry, now)),
    ...watched.flatMap((each) => (hasPlaceIn(entries, each.race.id, now) ? [] : windowDeadlines(each, now))),
  ].sort((a, b) => a.at - b.at)[0];
}
