import { distanceBand } from '@domain/distance';
import { closesSoon, opensSoon, windowStatus, type EntryWindow } from '@domain/entryWindow';
import { cutoffsOf, paceToReach } from '@domain/finishing';
import type { RaceQuery } from '@domain/schemas/race';
import { minutesOfDay } from '@domain/time';
import { DISTANCE_BANDS, RACE_CATEGORIES } from '@domain/vocabulary';
import { distancePool } from '../../entries/places';
import { bitsOf } from '../../search/columns';
import { testsAmong, type Filters } from '../../search/narrowing';
import { allOf, type PartTest } from '../../search/parts';
import type { Order } from '../../search/ranking';
import type { SearchPlan } from '../../search/search';
import { Shelf } from '../../search/shelf';
import type { DistanceRow, RaceRow } from '../rows';
import type { Scene } from '../shelves';
import { dayNumber, daysAskedFor, ifGiven, instantMeasure, placeTexts } from './listing';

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

const NO_WINDOW: EntryWindow = { entryOpensAt: null, entryClosesAt: null };

function windowReader<Result>({ races }: Scene, read: (window: EntryWindow, slot: number) => Result) {
  const [opensAt, closesAt] = [races.columns.values('opensAt'), races.columns.values('closesAt')];
  // One object for the whole scan, which would otherwise spend its time allocating.
  const window = { entryOpensAt: NaN, entryClosesAt: NaN };
  return (slot: number): Result => {
    window.entryOpensAt = opensAt[slot] ?? NaN;
    window.entryClosesAt = closesAt[slot] ?? NaN;
    return read(Number.isNaN(window.entryOpensAt + window.entryClosesAt) ? NO_WINDOW : window, slot);
  };
}

export function raceFilters(scene: Scene, query: RaceCriteria): Filters {
  const { races, now, today } = scene;
  const { columns } = races;
  const { first, last } = daysAskedFor(query, today);
  const { status, soon } = query;
  const goesAhead = columns.values('goesAhead');
  return [
    columns.oneOf('prefecture', query.prefecture),
    columns.between('day', first, last),
    columns.anyOf('categories', RACE_CATEGORIES, query.category),
    columns.between('rating', query.minRating),
    query.noDayBeforePickup && columns.isSet('hasNoDayBeforePickup'),
    soon && windowReader(scene, (window) => (soon === 'opening' ? opensSoon : closesSoon)(window, now)),
    (soon || query.hasPlaces) && columns.isSet('goesAhead'),
    status &&
      windowReader(scene, (window, slot) => {
        const actual = windowStatus(window, now);
        const isOffered = goesAhead[slot] === 1 || (actual !== 'open' && actual !== 'opening_soon');
        return isOffered && status.includes(actual);
      }),
    races.somePart(distanceTests(scene, query)),
  ];
}

const STATUS_RANKS = { open: 0, opening_soon: 1, unannounced: 2, closed: 3 };

export function raceOrder(scene: Scene, query: RaceCriteria): Order {
  const { races, now } = scene;
  const day = races.columns.reader('day');
  const ifAhead = (measure: 'opensAt' | 'closesAt') => {
    const instant = races.columns.reader(measure);
    return (slot: number) => (instant(slot) >= now ? instant(slot) : NaN);
  };
  const rating = races.columns.reader('rating');
  const goesAhead = races.columns.reader('goesAhead');
  const statusRank = windowReader(
    scene,
    (window, slot) => STATUS_RANKS[goesAhead(slot) ? windowStatus(window, now) : 'closed'],
  );
  switch (query.sort ?? query.soon ?? 'date') {
    case 'status':
      return [statusRank, day];
    case 'date':
      return [day, races.columns.reader('prefecture')];
    case 'closing':
      return [ifAhead('closesAt'), day];
    case 'opening':
      return [ifAhead('opensAt'), day];
    case 'fee':
      return [races.leastOfParts('fee', distanceTests(scene, query)), day];
    case 'rating':
      return [(slot) => -rating(slot), day];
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
