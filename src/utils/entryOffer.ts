import { eventBarrier, raceBarrier, type EntryBarrier } from '@domain/entryBarrier';
import { applicationsCloseAt } from '@domain/entryWindow';
import type { EventInDetail, RaceInDetail } from '@domain/schemas/details';
import type { EntryListing } from '@domain/schemas/entry';
import type { Race, RaceDistance } from '@domain/schemas/race';
import type { Instant } from '@domain/time';
import type { EntryTarget } from './entryTarget';

/** A race or an event as entering sees it, so that one bar and one form serve both. */
export interface EntryOffer {
  target: EntryTarget;
  listing: Omit<EntryListing, 'distanceLabel' | 'distanceKm'>;
  /** Null for an event, which has no distances and asks no questions. */
  race: Race | null;
  /** An event's. A race's fee is that of the chosen distance. */
  feeYen: number | null;
  paysAtVenue: boolean;
  isFull: boolean;
  terms: string;
  officialUrl: string | null;
  opensAt: Instant | null;
  closesAt: Instant | null;
  barrierAt: (now: number) => EntryBarrier | null;
}

export const raceOffer = (race: RaceInDetail): EntryOffer => ({
  target: { raceId: race.id },
  listing: { ...race, kind: 'race', date: race.raceDate, endDate: null, startTime: null },
  race,
  feeYen: null,
  paysAtVenue: false,
  isFull: race.isFull,
  terms: race.terms,
  officialUrl: race.officialUrl,
  opensAt: race.entryOpensAt,
  closesAt: race.entryClosesAt,
  barrierAt: (now) => raceBarrier(race, now),
});

export const eventOffer = (event: EventInDetail): EntryOffer => ({
  target: { eventId: event.id },
  listing: { ...event, kind: 'event', name: event.title, nameEn: event.titleEn, date: event.startDate },
  race: null,
  feeYen: event.feeYen,
  paysAtVenue: event.payment === 'at_venue',
  isFull: event.placesLeft === 0,
  terms: event.terms,
  officialUrl: event.officialUrl,
  opensAt: null,
  closesAt: applicationsCloseAt(event),
  barrierAt: (now) => eventBarrier(event, now),
});

/** Many a distance is labelled with its length alone, which need not be shown twice. */
export const isJustKm = ({ label, distanceKm }: Pick<RaceDistance, 'label' | 'distanceKm'>): boolean =>
  label.replace(/\s/g, '') === `${distanceKm}km`;
