import { eventBarrier, raceBarrier, type EntryBarrier } from '@domain/entryBarrier';
import { applicationsCloseAt, lateEntryUntil } from '@domain/entryWindow';
import { roundNameIn } from '@domain/rounds';
import type { EventInDetail, RaceInDetail } from '@domain/schemas/details';
import type { EntryListing } from '@domain/schemas/entry';
import type { RaceDistance } from '@domain/schemas/race';
import type { Round } from '@domain/schemas/round';
import type { Instant } from '@domain/time';
import type { EntryTarget } from './entryTarget';

/** A race in one of its rounds, or an event, as entering sees it, so that one bar and one form serve both. */
export interface EntryOffer {
  target: EntryTarget;
  listing: Omit<EntryListing, 'distanceLabel' | 'distanceKm'>;
  /** Null for an event, which has no distances and asks no questions. */
  race: RaceInDetail | null;
  round?: Round;
  /** Null unless the race has several rounds. */
  roundName: string | null;
  /** An event's. A race's fee is that of the chosen distance. */
  feeYen: number | null;
  paysAtVenue: boolean;
  isFull: boolean;
  hasWaitingList: boolean;
  terms: string;
  officialUrl: string | null;
  opensAt: Instant | null;
  closesAt: Instant | null;
  barrierAt: (now: number) => EntryBarrier | null;
}

export const raceOffer = (race: RaceInDetail, round: Round | undefined): EntryOffer => ({
  target: { raceId: race.id },
  listing: { ...race, kind: 'race', date: race.raceDate, endDate: null, startTime: null },
  race,
  round,
  roundName: round ? roundNameIn(race, round) : null,
  feeYen: null,
  paysAtVenue: false,
  isFull: race.isFull && round?.method !== 'lottery',
  hasWaitingList: race.hasWaitingList,
  terms: race.terms,
  officialUrl: round?.url ?? race.officialUrl,
  opensAt: round?.opensAt ?? null,
  closesAt: round?.closesAt ?? null,
  barrierAt: (now) => raceBarrier(race, now, round),
});

export const eventOffer = (event: EventInDetail): EntryOffer => ({
  target: { eventId: event.id },
  listing: {
    ...event,
    kind: 'event',
    name: event.title,
    nameEn: event.titleEn,
    date: event.startDate,
    lateEntryUntil: lateEntryUntil(event),
    venue: event.meetingPoint ?? event.venue,
  },
  race: null,
  roundName: null,
  feeYen: event.feeYen,
  paysAtVenue: event.payment === 'at_venue',
  isFull: event.placesLeft === 0,
  hasWaitingList: event.hasWaitingList,
  terms: event.terms,
  officialUrl: event.officialUrl,
  opensAt: null,
  closesAt: applicationsCloseAt(event),
  barrierAt: (now) => eventBarrier(event, now),
});

/** Many a distance is labelled with its length alone, which need not be shown twice. */
export const isJustKm = ({ label, distanceKm }: Pick<RaceDistance, 'label' | 'distanceKm'>): boolean =>
  label.replace(/\s/g, '') === `${distanceKm}km`;
