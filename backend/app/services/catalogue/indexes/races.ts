import { distanceBand } from '@domain/distance';
import { cutoffsOf, paceToReach } from '@domain/finishing';
import { minutesOfDay } from '@domain/time';
import { DISTANCE_BANDS, RACE_CATEGORIES } from '@domain/vocabulary';
import { bitsOf } from '../../search/columns';
import { ListingIndex } from '../../search/listingIndex';
import type { DistanceRow, RaceRow } from '../rows';
import { dayNumber, ifGiven, placeTexts } from './listing';

/** The slowest pace that meets every cutoff. Without a time limit nobody can be said to finish. */
export const slowestPace = (distance: DistanceRow, startDelayMin: number): number =>
  distance.timeLimitMin === null || distance.distanceKm === null
    ? NaN
    : Math.min(...cutoffsOf(distance).map((cutoff) => paceToReach(cutoff, startDelayMin)));

export const createRaceIndex = () =>
  new ListingIndex({
    texts: (race: RaceRow) => ({
      name: race.name,
      reading: race.reading,
      englishName: race.nameEn,
      otherNames: [race.series, ...race.aliases],
      places: [...placeTexts(race), race.venue],
      details: [race.raceDate.slice(0, 4), ...race.distances.map(({ label }) => label)],
    }),
    measures: (race) => ({
      day: dayNumber(race.raceDate),
      prefecture: race.prefectureCode,
      categories: bitsOf(RACE_CATEGORIES, race.category, race.isCastleMarathon ? 'castle' : null),
      rating: race.ratingAvg,
      goesAhead: Number(race.disruption === null),
      hasNoDayBeforePickup: Number(race.bibPickup === 'mail' || race.bibPickup === 'race_day'),
    }),
    parts: (race) =>
      race.distances.map((distance) => ({
        band: bitsOf(DISTANCE_BANDS, ifGiven(distance.distanceKm, distanceBand) ?? null),
        startMin: ifGiven(distance.startTime, minutesOfDay) ?? null,
        timeLimit: distance.timeLimitMin,
        capacity: distance.capacity,
        slowestPace: slowestPace(distance, 0),
        firstCutoffKm: Math.min(distance.distanceKm ?? Infinity, ...distance.gates.map(({ km }) => km)),
      })),
  });
