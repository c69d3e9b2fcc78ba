import { entryStatusAt, isLive, isUpcomingEntry } from '@domain/entryRules';
import type { Entry } from '@domain/schemas/entry';
import type { Destination } from '@/types/navigation';
import { stageOf } from './entryStage';

/** What is entered: a race or an event. */
export type EntryTarget = { raceId: string; eventId?: undefined } | { eventId: string; raceId?: undefined };

export const isFor = ({ raceId, eventId }: Entry, target: EntryTarget): boolean =>
  target.eventId ? eventId === target.eventId : raceId === target.raceId;

/** The entry that speaks for the member there, with its status as of `now`: a live one, their own first, or else an unpaid one. */
export function currentEntry(entries: readonly Entry[], target: EntryTarget, now: number): Entry | undefined {
  const own = entries.filter((entry) => isFor(entry, target));
  const live = own.filter((entry) => isLive(entryStatusAt(entry, now)));
  const entry =
    live.find(({ participants }) => participants.some(({ isMember }) => isMember)) ??
    live[0] ??
    own.find((each) => stageOf(each, now) === 'expired');
  return entry && { ...entry, status: entryStatusAt(entry, now) };
}

export const hasLiveEntryIn = (entries: readonly Entry[], raceId: string, now: number): boolean =>
  entries.some((entry) => entry.raceId === raceId && isLive(entryStatusAt(entry, now)));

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

/** Those that have a place or hope for one and have yet to take place, the nearest first. */
export const comingEntries = (entries: readonly Entry[], now: number): Entry[] =>
  entries.filter((entry) => isUpcomingEntry(entry, now) && isLive(entryStatusAt(entry, now))).sort(byStart);

/** The cancelled, the expired and those not drawn. One with a refund due stays listed after its day. */
export const endedEntries = (entries: readonly Entry[], now: number): Entry[] =>
  entries
    .filter((entry) =>
      isUpcomingEntry(entry, now) ? !isLive(entryStatusAt(entry, now)) : entry.refundDueYen > 0,
    )
    .sort(byStart);
