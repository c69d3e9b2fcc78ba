import { currentFee } from '@domain/fees';
import type { RaceQuery } from '@domain/schemas/race';
import { minutesOfDay } from '@domain/time';
import { DISTANCE_BANDS, RACE_CATEGORIES, ROUND_METHODS, WINDOW_STATUSES } from '@domain/vocabulary';
import { distancePool } from '../../entries/places';
import type { Columns } from '../../search/columns';
import { testsAmong, type Filters } from '../../search/narrowing';
import { allOf, type PartTest } from '../../search/parts';
import { highestFirst, type Order, type RankKey } from '../../search/ranking';
import type { SearchPlan } from '../../search/search';
import { daysAskedFor, ifGiven } from '../indexes/listing';
import { slowestPace } from '../indexes/races';
import type { DistanceRow, RaceRow } from '../rows';
import type { CatalogueView } from '../view';
import { raceWindows, type WindowMeasure } from './raceWindows';

export type RaceCriteria = Omit<RaceQuery, 'limit'>;

const distanceAt = ({ races }: CatalogueView, part: number, slot: number): DistanceRow | undefined =>
  races.rowAt(slot).distances[part - races.firstPartOf(slot)];

function canBeFinished(view: CatalogueView, pace: number, startDelayMin: number): PartTest {
  const slowest = view.races.parts.reader('slowestPace');
  const firstCutoffKm = view.races.parts.reader('firstCutoffKm');
  return (part, slot) => {
    if (!(pace <= slowest(part))) return false;
    // The delay costs most at the first cutoff. Only a pace within that much of the limit needs the gates themselves.
    if (startDelayMin === 0 || pace + (startDelayMin * 60) / firstCutoffKm(part) < slowest(part)) return true;
    const distance = distanceAt(view, part, slot);
    return distance !== undefined && pace <= slowestPace(distance, startDelayMin);
  };
}

export const isNotFull =
  (view: CatalogueView): PartTest =>
  (part, slot) =>
    view.fullPools.size === 0 || !view.fullPools.has(distancePool(distanceAt(view, part, slot)?.id ?? ''));

/** A status and a method are asked of the same round. */
function roundTests(columns: Columns<WindowMeasure>, { status, method, soon }: RaceCriteria): Filters {
  return [
    soon && columns.between(soon, 0),
    columns.anyOf('status', WINDOW_STATUSES, status),
    columns.anyOf(status ? 'methodsInStatus' : 'methods', ROUND_METHODS, method),
  ];
}

/** One and the same distance must meet all of these. Once a query asks about distances, only their own rounds count. */
export function distanceTests(view: CatalogueView, query: RaceCriteria): PartTest[] {
  const { parts } = view.races;
  const { distances } = raceWindows(view);
  const tests = testsAmong<PartTest>([
    parts.anyOf('band', DISTANCE_BANDS, query.distance),
    distances.between('fee', query.feeMin, query.feeMax),
    parts.between('startMin', ifGiven(query.startFrom, minutesOfDay), ifGiven(query.startTo, minutesOfDay)),
    parts.between('timeLimit', query.minTimeLimit),
    query.hasPlaces && parts.between('capacity', 1),
    query.pace !== undefined && canBeFinished(view, query.pace, query.startDelay ?? 0),
    query.hasPlaces && isNotFull(view),
  ]);
  return tests.length > 0 ? [...testsAmong(roundTests(distances, query)), ...tests] : [];
}

export function raceFilters(view: CatalogueView, query: RaceCriteria): Filters {
  const { races, today } = view;
  const { columns } = races;
  const { first, last } = daysAskedFor(query, today);
  const someDistance = races.somePart(distanceTests(view, query));
  return [
    columns.oneOf('prefecture', query.prefecture),
    columns.between('day', first, last),
    columns.anyOf('categories', RACE_CATEGORIES, query.category),
    columns.between('rating', query.minRating),
    query.noDayBeforePickup && columns.isSet('hasNoDayBeforePickup'),
    query.hasPlaces && columns.isSet('goesAhead'),
    ...(someDistance ? [someDistance] : roundTests(raceWindows(view).races, query)),
  ];
}

/** Reads a measure of the rounds that count for the query. */
function windowKey(view: CatalogueView, query: RaceCriteria, measure: WindowMeasure): RankKey {
  const { races, distances, anyDiffersByDistance } = raceWindows(view);
  const [ofRace, tests] = [races.reader(measure), distanceTests(view, query)];
  if (tests.length === 0 || !anyDiffersByDistance) return ofRace;
  const differs = races.reader('differsByDistance');
  const ofDistances = view.races.leastOfParts(distances.values(measure), tests);
  return (slot) => (differs(slot) ? ofDistances(slot) : ofRace(slot));
}

export function raceOrder(view: CatalogueView, query: RaceCriteria): Order {
  const { races } = view;
  const [day, prefecture] = [races.columns.reader('day'), races.columns.reader('prefecture')];
  switch (query.sort ?? query.soon ?? 'date') {
    case 'status':
      return [windowKey(view, query, 'statusThenDay'), prefecture];
    case 'date':
      return [day, prefecture];
    case 'closing':
      return [windowKey(view, query, query.soon === 'closing' ? 'closing' : 'nextClosing'), day];
    case 'opening':
      return [windowKey(view, query, 'nextOpening'), day];
    case 'fee':
      return [races.leastOfParts(raceWindows(view).distances.values('fee'), distanceTests(view, query)), day];
    case 'rating':
      return [highestFirst(races.columns.values('rating')), day];
  }
}

/** Gives the distances of a listed race that meet the query's filters, each at the fee that it has now. */
export function matchingDistances(
  view: CatalogueView,
  query: RaceCriteria,
): (race: RaceRow) => DistanceRow[] {
  const meetsAll = allOf(distanceTests(view, query));
  return (race) => {
    const slot = view.races.slotOf(race.id) ?? 0;
    return race.distances
      .filter((_, index) => meetsAll(view.races.firstPartOf(slot) + index, slot))
      .map((distance) => {
        const feeYen = currentFee(race, distance, view.now);
        return feeYen === distance.feeYen ? distance : { ...distance, feeYen };
      });
  };
}

export const racePlan = (view: CatalogueView): SearchPlan<RaceRow, RaceQuery> => ({
  name: 'races',
  index: view.races,
  filters: (query) => raceFilters(view, query),
  order: (query) => raceOrder(view, query),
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
    ['method'],
    ['soon'],
    ['hasPlaces'],
    ['noDayBeforePickup'],
    ['pace', 'startDelay'],
  ],
});
