import { distanceBand } from '@domain/distance';
import { cutoffsOf, paceToReach } from '@domain/finishing';
import type { RaceQuery } from '@domain/schemas/race';
import { minutesOfDay } from '@domain/time';
import { DISTANCE_BANDS, RACE_CATEGORIES, WINDOW_STATUSES } from '@domain/vocabulary';
import { distancePool } from '../../entries/places';
import { bitsOf } from '../../search/columns';
import { testsAmong, type Filters } from '../../search/narrowing';
import { allOf, type PartTest } from '../../search/parts';
import { highestFirst, type Order } from '../../search/ranking';
import type { SearchPlan } from '../../search/search';
import { Shelf } from '../../search/shelf';
import type { DistanceRow, RaceRow } from '../rows';
import type { Scene } from '../shelves';
import { dayNumber, daysAskedFor, ifGiven, instantMeasure, placeTexts } from './listing';
import { raceWindows } from './raceWindows';

export type RaceCriteria = Omit<RaceQuery, 'limit'>;

/** The slowest pace that meets every cutoff. Without a time limit nobody can be said to finish. */
const slowestPace = (distance: DistanceRow, startDelayMin: number): number =>
  distance.timeLimitMin === null
    ? NaN
    : Math.min(...cutoffsOf(distance).map((cutoff) => paceToReach(cutoff, startDelayMin)));

export const createRaceShelf = () =>
  new Shelf({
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
      opensAt: instantMeasure(race.entryOpensAt),
      closesAt: instantMeasure(race.entryClosesAt),
      goesAhead: Number(race.disruption === null),
      hasNoDayBeforePickup: Number(race.bibPickup === 'mail' || race.bibPickup === 'race_day'),
    }),
    parts: (race) =>
      race.distances.map((distance) => ({
        band: bitsOf(DISTANCE_BANDS, distanceBand(distance.distanceKm)),
        fee: distance.feeYen,
        startMin: ifGiven(distance.startTime, minutesOfDay) ?? null,
        timeLimit: distance.timeLimitMin,
        capacity: distance.capacity,
        slowestPace: slowestPace(distance, 0),
        firstCutoffKm: Math.min(distance.distanceKm, ...distance.gates.map(({ km }) => km)),
      })),
  });

const distanceAt = ({ races }: Scene, part: number, slot: number): DistanceRow | undefined =>
  races.rowAt(slot).distances[part - races.firstPartOf(slot)];

function canBeFinished(scene: Scene, pace: number, startDelayMin: number): PartTest {
  const slowest = scene.races.parts.reader('slowestPace');
  const firstCutoffKm = scene.races.parts.reader('firstCutoffKm');
  return (part, slot) => {
    if (!(pace <= slowest(part))) return false;
    // The delay costs most at the first cutoff. Only a pace within that much of the limit needs the gates themselves.
    if (startDelayMin === 0 || pace + (startDelayMin * 60) / firstCutoffKm(part) < slowest(part)) return true;
    const distance = distanceAt(scene, part, slot);
    return distance !== undefined && pace <= slowestPace(distance, startDelayMin);
  };
}

export const isNotFull =
  (scene: Scene): PartTest =>
  (part, slot) =>
    scene.fullPools.size === 0 || !scene.fullPools.has(distancePool(distanceAt(scene, part, slot)?.id ?? ''));

/** One and the same distance must meet all of these. */
export function distanceTests(scene: Scene, query: RaceCriteria): PartTest[] {
  const { parts } = scene.races;
  return testsAmong<PartTest>([
    parts.anyOf('band', DISTANCE_BANDS, query.distance),
    parts.between('fee', query.feeMin, query.feeMax),
    parts.between('startMin', ifGiven(query.startFrom, minutesOfDay), ifGiven(query.startTo, minutesOfDay)),
    parts.between('timeLimit', query.minTimeLimit),
    query.hasPlaces && parts.between('capacity', 1),
    query.pace !== undefined && canBeFinished(scene, query.pace, query.startDelay ?? 0),
    query.hasPlaces && isNotFull(scene),
  ]);
}

export function raceFilters(scene: Scene, query: RaceCriteria): Filters {
  const { races, today } = scene;
  const { columns } = races;
  const { first, last } = daysAskedFor(query, today);
  const { status, soon } = query;
  return [
    columns.oneOf('prefecture', query.prefecture),
    columns.between('day', first, last),
    columns.anyOf('categories', RACE_CATEGORIES, query.category),
    columns.between('rating', query.minRating),
    query.noDayBeforePickup && columns.isSet('hasNoDayBeforePickup'),
    query.hasPlaces && columns.isSet('goesAhead'),
    soon && raceWindows(scene).columns.isSet(soon),
    status && raceWindows(scene).columns.anyOf('status', WINDOW_STATUSES, status),
    races.somePart(distanceTests(scene, query)),
  ];
}

export function raceOrder(scene: Scene, query: RaceCriteria): Order {
  const { races, now } = scene;
  const [day, prefecture] = [races.columns.reader('day'), races.columns.reader('prefecture')];
  const ifAhead = (measure: 'opensAt' | 'closesAt') => {
    const instant = races.columns.reader(measure);
    return (slot: number) => (instant(slot) >= now ? instant(slot) : NaN);
  };
  switch (query.sort ?? query.soon ?? 'date') {
    case 'status':
      return [raceWindows(scene).columns.reader('statusThenDay'), prefecture];
    case 'date':
      return [day, prefecture];
    case 'closing':
      return [ifAhead('closesAt'), day];
    case 'opening':
      return [ifAhead('opensAt'), day];
    case 'fee':
      return [races.leastOfParts('fee', distanceTests(scene, query)), day];
    case 'rating':
      return [highestFirst(races.columns.values('rating')), day];
  }
}

/** Gives the distances of a listed race that meet the query's filters. */
export function matchingDistances(scene: Scene, query: RaceCriteria): (race: RaceRow) => DistanceRow[] {
  const meetsAll = allOf(distanceTests(scene, query));
  return ({ id, distances }) => {
    const slot = scene.races.slotOf(id) ?? 0;
    return distances.filter((_, index) => meetsAll(scene.races.firstPartOf(slot) + index, slot));
  };
}

export const racePlan = (scene: Scene): SearchPlan<RaceRow, RaceQuery> => ({
  name: 'races',
  shelf: scene.races,
  filters: (query) => raceFilters(scene, query),
  order: (query) => raceOrder(scene, query),
  filterParams: [
    ['prefecture'],
    ['dateFrom', 'dateTo'],
    ['distance'],
    ['category'],
    ['minRating'],
    ['startFrom', 'startTo'],
    ['minTimeLimit'],
    ['feeMin', 'feeMax'],
    ['status'],
    ['soon'],
    ['hasPlaces'],
    ['noDayBeforePickup'],
    ['pace', 'startDelay'],
  ],
});
