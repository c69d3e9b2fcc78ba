import type { RaceQuery } from '@domain/schemas/race';
import { minutesOfDay } from '@domain/time';
import { DISTANCE_BANDS, RACE_CATEGORIES, WINDOW_STATUSES } from '@domain/vocabulary';
import { distancePool } from '../../entries/places';
import { testsAmong, type Filters } from '../../search/narrowing';
import { allOf, type PartTest } from '../../search/parts';
import { highestFirst, type Order } from '../../search/ranking';
import type { SearchPlan } from '../../search/search';
import { daysAskedFor, ifGiven } from '../indexes/listing';
import { slowestPace } from '../indexes/races';
import type { DistanceRow, RaceRow } from '../rows';
import type { CatalogueView } from '../view';
import { raceWindows } from './raceWindows';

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

/** One and the same distance must meet all of these. */
export function distanceTests(view: CatalogueView, query: RaceCriteria): PartTest[] {
  const { parts } = view.races;
  return testsAmong<PartTest>([
    parts.anyOf('band', DISTANCE_BANDS, query.distance),
    parts.between('fee', query.feeMin, query.feeMax),
    parts.between('startMin', ifGiven(query.startFrom, minutesOfDay), ifGiven(query.startTo, minutesOfDay)),
    parts.between('timeLimit', query.minTimeLimit),
    query.hasPlaces && parts.between('capacity', 1),
    query.pace !== undefined && canBeFinished(view, query.pace, query.startDelay ?? 0),
    query.hasPlaces && isNotFull(view),
  ]);
}

export function raceFilters(view: CatalogueView, query: RaceCriteria): Filters {
  const { races, today } = view;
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
    soon && raceWindows(view).columns.isSet(soon),
    status && raceWindows(view).columns.anyOf('status', WINDOW_STATUSES, status),
    races.somePart(distanceTests(view, query)),
  ];
}

export function raceOrder(view: CatalogueView, query: RaceCriteria): Order {
  const { races, now } = view;
  const [day, prefecture] = [races.columns.reader('day'), races.columns.reader('prefecture')];
  const ifAhead = (measure: 'opensAt' | 'closesAt') => {
    const instant = races.columns.reader(measure);
    return (slot: number) => (instant(slot) >= now ? instant(slot) : NaN);
  };
  switch (query.sort ?? query.soon ?? 'date') {
    case 'status':
      return [raceWindows(view).columns.reader('statusThenDay'), prefecture];
    case 'date':
      return [day, prefecture];
    case 'closing':
      return [ifAhead('closesAt'), day];
    case 'opening':
      return [ifAhead('opensAt'), day];
    case 'fee':
      return [races.leastOfParts('fee', distanceTests(view, query)), day];
    case 'rating':
      return [highestFirst(races.columns.values('rating')), day];
  }
}

/** Gives the distances of a listed race that meet the query's filters. */
export function matchingDistances(
  view: CatalogueView,
  query: RaceCriteria,
): (race: RaceRow) => DistanceRow[] {
  const meetsAll = allOf(distanceTests(view, query));
  return ({ id, distances }) => {
    const slot = view.races.slotOf(id) ?? 0;
    return distances.filter((_, index) => meetsAll(view.races.firstPartOf(slot) + index, slot));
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
    ['soon'],
    ['hasPlaces'],
    ['noDayBeforePickup'],
    ['pace', 'startDelay'],
  ],
});
