import { entryStatusAt, holdsPlace, isUpcomingEntry } from '@domain/entryRules';
import type { Entry } from '@domain/schemas/entry';
import type { Destination } from '@/types/navigation';

/** What is entered: a race or an event. */
export type EntryTarget = { raceId: string; eventId?: undefined } | { eventId: string; raceId?: undefined };

/** The member's one entry for it that is not cancelled, with its status as of `now`. */
export function standingEntry(
  entries: readonly Entry[],
  target: EntryTarget,
  now: number,
): Entry | undefined {
  const entry = entries.find(
    ({ raceId, eventId, status }) =>
      status !== 'cancelled' && (target.eventId ? eventId === target.eventId : raceId === target.raceId),
  );
  return entry && { ...entry, status: entryStatusAt(entry, now) };
}

export const hasPlaceIn = (entries: readonly Entry[], raceId: string, now: number): boolean =>
  entries.some((entry) => entry.raceId === raceId && holdsPlace(entryStatusAt(entry, now)));

/** Nobody is asked to pay for what the organiser has called off. */
export const awaitsPayment = (entry: Entry, now: number): boolean =>
  entryStatusAt(entry, now) === 'pending_payment' && entry.listing.disruption !== 'cancelled';

export const targetOf = ({ raceId, eventId }: Entry): EntryTarget =>
  eventId ? { eventId } : { raceId: raceId ?? '' };

export const formOf = ({ raceId, eventId }: EntryTarget, roundId?: string): Destination =>
  eventId === undefined
    ? ['EntryForm', { raceId, ...(roundId && { roundId }) }]
    : ['EventApplication', { eventId }];

export const detailOf = ({ raceId, eventId }: EntryTarget): Destination =>
  eventId === undefined ? ['Race', { id: raceId }] : ['Event', { id: eventId }];

const startOf = ({ listing }: Entry) => `${listing.date} ${listing.startTime ?? ''}`;
const byStart = (a: Entry, b: Entry) => Number(startOf(a) > startOf(b)) - Number(startOf(a) < startOf(b));

/** Those that hold a place and have yet to take place, the nearest first. */
export const comingEntries = (entries: readonly Entry[], now: number): Entry[] =>
  entries
    .filter((entry) => isUpcomingEntry(entry, now) && holdsPlace(entryStatusAt(entry, now)))
    .sort(byStart);

/** The cancelled and the expired. One with a refund due stays listed after its day. */
export const endedEntries = (entries: readonly Entry[], now: number): Entry[] =>
  entries
    .filter((entry) =>
      isUpcomingEntry(entry, now) ? !holdsPlace(entryStatusAt(entry, now)) : entry.refundDueYen > 0,
    )
    .sort(byStart);
