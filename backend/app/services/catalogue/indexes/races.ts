import { certifierOf } from '@domain/certifications';
import { DAYS_OF_WEEK, dayOfWeekOn } from '@domain/daysOfWeek';
import { distanceBand } from '@domain/distance';
import { areCutoffsKnown, cutoffsOf, paceToReach } from '@domain/finishing';
import { seriesKeyOf } from '@domain/series';
import { dayNumber, minutesOfDay } from '@domain/time';
import { DISTANCE_BANDS, RACE_CATEGORIES } from '@domain/vocabulary';
import { bitsOf } from '../../search/columns';
import { ListingIndex } from '../../search/listingIndex';
import type { DistanceRow, RaceRow } from '../rows';
import { ifGiven, placeMeasures, placeTexts } from './listing';

/** The slowest pace that meets every cutoff. */
export const slowestPace = (distance: DistanceRow, startDelayMin: number): number =>
  areCutoffsKnown(distance)
    ? Math.min(...cutoffsOf(distance).map((cutoff) => paceToReach(cutoff, startDelayMin)))
    : NaN;

export const SERIES_LINK = 'series:';
export const TAG_LINK = 'tag:';
export const NO_DISTANCES_LINK = 'no distances';
/** A timed distance has no length, which is not the same as an unknown one. */
const TIMED = -1;

const certificationTexts = (certification: string) => [
  certification,
  '公認',
  'certified',
  ...Object.values(certifierOf(certification) ?? {}),
];

export const createRaceIndex = () =>
  new ListingIndex({
    texts: (race: RaceRow) => ({
      name: race.name,
      reading: race.reading,
      englishName: race.nameEn,
      otherNames: [race.series, ...race.aliases],
      places: [...placeTexts(race), race.venue],
      details: [
        race.raceDate.slice(0, 4),
        ...race.distances.map(({ label }) => label),
        ...race.tags,
        ...race.certifications.flatMap(certificationTexts),
        ...race.gifts,
      ],
    }),
    measures: (race) => ({
      day: dayNumber(race.raceDate),
      ...placeMeasures(race),
      dayOfWeek: bitsOf(
        DAYS_OF_WEEK,
        ...[race.raceDate, ...race.distances.flatMap(({ date }) => date ?? [])]
          .map(dayNumber)
          .map(dayOfWeekOn),
      ),
      categories: bitsOf(RACE_CATEGORIES, race.category, race.isCastleMarathon ? 'castle' : null),
      rating: race.ratingAvg,
      goesAhead: Number(race.disruption === null),
      hasNoDayBeforePickup: race.bibPickup === null ? null : Number(race.bibPickup !== 'day_before'),
    }),
    links: (race) => [
      SERIES_LINK + seriesKeyOf(race),
      ...race.tags.map((tag) => TAG_LINK + tag),
      ...(race.distances.length === 0 ? [NO_DISTANCES_LINK] : []),
    ],
    parts: (race) =>
      race.distances.map((distance) => ({
        band: bitsOf(DISTANCE_BANDS, ifGiven(distance.distanceKm, distanceBand) ?? null),
        km: distance.distanceKm ?? TIMED,
        startMin: ifGiven(distance.startTime, minutesOfDay) ?? null,
        timeLimit: distance.timeLimitMin,
        capacity: distance.capacity,
        slowestPace: slowestPace(distance, 0),
        firstCutoffKm: Math.min(distance.distanceKm ?? Infinity, ...distance.gates.map(({ km }) => km)),
      })),
  });
