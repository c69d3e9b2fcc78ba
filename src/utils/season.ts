// A member's entries, applications and clips as one calendar.
import { crowd } from '@domain/clashes';
import { hasPlaceBy, isStillToEnter } from '@domain/clipMarks';
import { entryStatusAt, isEntered, isLive, isUpcomingEntry } from '@domain/entryRules';
import { applicationsCloseAt } from '@domain/entryWindow';
import { eventEnd } from '@domain/eventDays';
import { currentFee } from '@domain/fees';
import { sumOf } from '@domain/lists';
import type { Entry, EntryListing } from '@domain/schemas/entry';
import type { RunEvent } from '@domain/schemas/event';
import { epochMs, tokyoDate, type Instant } from '@domain/time';
import { targetOf, type EntryTarget } from './entryTarget';
import { awaitedResultOf, isEnteredByMark, markedDay, markedDistance, type MarkedClip } from './markedClips';
import { nextEndOf } from './raceRounds';

export interface NextDate {
  kind: 'opening' | 'closing' | 'result' | 'payment' | 'offer';
  at: number;
}

type Listing = Pick<
  EntryListing,
  'kind' | 'name' | 'nameEn' | 'date' | 'endDate' | 'distanceKm' | 'distanceLabel' | 'prefectureCode'
>;

/** It has one of `entry`, `clip` and `event`, which is a clipped event. */
export interface SeasonItem {
  entry?: Entry;
  clip?: MarkedClip;
  event?: RunEvent;
  target: EntryTarget;
  id: string;
  listing: Listing;
  /** `hoped` is an application or a wait; `off` is a lost draw, or a race that is not held on this day. */
  certainty: 'entered' | 'hoped' | 'clipped' | 'off';
  next: NextDate | null;
  /** Null where it is not known. */
  feeYen: number | null;
}

const dateAhead = (kind: NextDate['kind'], instant: Instant | null | undefined, now: number) =>
  instant && epochMs(instant) >= now ? { kind, at: epochMs(instant) } : null;

function nextDateOfEntry(entry: Entry, now: number): NextDate | null {
  if (entry.status === 'pending_payment') return dateAhead('payment', entry.paymentDeadline, now);
  if (entry.status === 'offered') return dateAhead('offer', entry.offerExpiresAt, now);
  return entry.status === 'applied' ? dateAhead('result', entry.round?.resultAt, now) : null;
}

function entryItem(entry: Entry, now: number): SeasonItem {
  const isOff = entry.listing.disruption === 'cancelled';
  return {
    id: entry.id,
    entry,
    target: targetOf(entry),
    listing: entry.listing,
    certainty: isOff ? 'off' : isEntered(entry.status) ? 'entered' : 'hoped',
    next: isOff ? null : nextDateOfEntry(entry, now),
    feeYen: entry.feeYen,
  };
}

function nextDateOfClip(clip: MarkedClip, now: number): NextDate | null {
  const { race, mark } = clip;
  if (race.disruption) return null;
  if (!isStillToEnter(mark, race)) return dateAhead('result', awaitedResultOf(clip, now), now);
  const [next] = race.rounds.flatMap((round) => nextEndOf(round, now) ?? []).sort((a, b) => a.at - b.at);
  return next ? { kind: next.end, at: next.at } : null;
}

function clipItem(clip: MarkedClip, now: number): SeasonItem {
  const { race, mark } = clip;
  const distance = markedDistance(clip);
  const next = nextDateOfClip(clip, now);
  const isOff = !!race.disruption || (mark === 'not_drawn' && !next);
  return {
    id: `clip/${race.id}`,
    clip,
    target: { raceId: race.id },
    listing: {
      ...race,
      kind: 'race',
      date: markedDay(clip),
      endDate: null,
      distanceKm: distance?.distanceKm ?? null,
      distanceLabel: distance?.label ?? null,
    },
    certainty: isEnteredByMark(clip) ? (hasPlaceBy(mark) ? 'entered' : 'hoped') : isOff ? 'off' : 'clipped',
    next,
    feeYen: distance ? currentFee(race, distance, now) : null,
  };
}

const eventItem = (event: RunEvent, now: number): SeasonItem => ({
  id: `event/${event.id}`,
  event,
  target: { eventId: event.id },
  listing: {
    ...event,
    kind: 'event',
    name: event.title,
    nameEn: event.titleEn,
    date: event.startDate,
    distanceLabel: null,
  },
  certainty: event.disruption ? 'off' : 'clipped',
  next: event.disruption ? null : dateAhead('closing', applicationsCloseAt(event), now),
  feeYen: event.feeYen,
});

const isSameTarget = ({ target: a }: SeasonItem, { target: b }: SeasonItem) =>
  a.raceId === b.raceId && a.eventId === b.eventId;

/** What is still to come, by date. An entry speaks for its race or event, so a clip of that is left out. */
export function seasonOf(
  entries: readonly Entry[],
  clips: readonly MarkedClip[],
  events: readonly RunEvent[],
  now: number,
): SeasonItem[] {
  const entered = entries
    .filter((entry) => isUpcomingEntry(entry, now) && isLive(entryStatusAt(entry, now)))
    .map((entry) => entryItem(entry, now));
  const clipped = [
    ...clips
      .filter((clip) => !clip.isWithdrawn && markedDay(clip) >= tokyoDate(now))
      .map((clip) => clipItem(clip, now)),
    ...events.filter((event) => eventEnd(event) >= now).map((event) => eventItem(event, now)),
  ].filter((item) => !entered.some((other) => isSameTarget(item, other)));
  return [...entered, ...clipped].sort((a, b) => epochMs(a.listing.date) - epochMs(b.listing.date));
}

/** The others that are too near to it. A race that is only clipped is no worry to one that has been entered. */
export const crowdingOf = (item: SeasonItem, season: readonly SeasonItem[]): SeasonItem[] =>
  season.filter(
    (other) =>
      !isSameTarget(other, item) &&
      item.certainty !== 'off' &&
      other.certainty !== 'off' &&
      (other.certainty !== 'clipped' || item.certainty === 'clipped') &&
      crowd(item.listing, other.listing),
  );

export function feesOf(season: readonly SeasonItem[]) {
  const yenOf = (wanted: SeasonItem['certainty']) =>
    sumOf(season, ({ certainty, feeYen }) => (certainty === wanted ? (feeYen ?? 0) : 0));
  const counted = season.filter(({ certainty }) => certainty === 'entered' || certainty === 'hoped');
  return {
    enteredYen: yenOf('entered'),
    hopedYen: yenOf('hoped'),
    unknownCount: counted.filter(({ feeYen }) => feeYen === null).length,
    hasListedFees: counted.some(({ clip, feeYen }) => clip && feeYen !== null),
  };
}
