import { DAYS_OF_WEEK } from '@domain/daysOfWeek';
import { distancePool } from '@domain/entries/entryRecord';
import { currentFee } from '@domain/fees';
import type { RaceQuery } from '@domain/schemas/race';
import { dateOfDay, minutesOfDay } from '@domain/time';
import { DISTANCE_BANDS, RACE_CATEGORIES, ROUND_METHODS, WINDOW_STATUSES } from '@domain/vocabulary';
import type { Columns } from '../../search/columns';
import { among, either, testsAmong, type Filters, type Test } from '../../search/narrowing';
import { allOf, type PartTest } from '../../search/parts';
import { highestFirst, type Order, type RankKey } from '../../search/ranking';
import { narrowed } from '../../search/scanning';
import { isSet, type SearchPlan } from '../../search/search';
import { ifGiven } from '../indexes/listing';
import { NO_DISTANCES_LINK, slowestPace, TAG_LINK } from '../indexes/races';
import type { DistanceRow, RaceRow } from '../rows';
import type { CatalogueView } from '../view';
import { raceWindows, type WindowMeasure } from './raceWindows';
import { DATE_PARAMS, dateFilters, NEAR_PARAMS, nearestFirst, nearFilter } from './sharedFilters';

export type RaceCriteria = Omit<RaceQuery, 'limit'>;

const distanceAt = ({ races }: CatalogueView, part: number, slot: number): DistanceRow | undefined =>
  races.rowAt(slot).distances[part - races.firstPartOf(slot)];

function canBeFinished(
  view: CatalogueView,
  pace: number,
  { startDelay: startDelayMin = 0, includeUnknown }: RaceCriteria,
): PartTest {
  const slowest = view.races.parts.reader('slowestPace');
  const firstCutoffKm = view.races.parts.reader('firstCutoffKm');
  return (part, slot) => {
    if (!(pace <= slowest(part))) return !!includeUnknown && Number.isNaN(slowest(part));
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
  const { includeUnknown, distanceMin, distanceMax } = query;
  const tests = testsAmong<PartTest>([
    parts.anyOf('band', DISTANCE_BANDS, query.distance),
    (distanceMin ?? distanceMax) !== undefined && parts.between('km', distanceMin ?? 0, distanceMax),
    distances.between('fee', query.feeMin, query.feeMax, includeUnknown),
    parts.between(
      'startMin',
      ifGiven(query.startFrom, minutesOfDay),
      ifGiven(query.startTo, minutesOfDay),
      includeUnknown,
    ),
    parts.between('timeLimit', query.minTimeLimit, undefined, includeUnknown),
    query.hasPlaces && parts.between('capacity', 1, undefined, includeUnknown),
    query.pace !== undefined && canBeFinished(view, query.pace, query),
    query.hasPlaces && isNotFull(view),
  ]);
  return tests.length > 0 ? [...testsAmong(roundTests(distances, query)), ...tests] : [];
}

/** A race whose distances are not out yet may turn out to have the one that is asked for. */
function orUndecided(view: CatalogueView, query: RaceCriteria, someDistance: Test): Test {
  const { races } = view;
  const undecided = narrowed(
    races.linkedSlots(NO_DISTANCES_LINK),
    roundTests(raceWindows(view).races, query),
  );
  return either(someDistance, among(undecided, races.columns.size));
}

export function raceFilters(view: CatalogueView, query: RaceCriteria): Filters {
  const { races, today } = view;
  const { columns } = races;
  const { includeUnknown } = query;
  const someDistance = races.somePart(distanceTests(view, query));
  return [
    columns.oneOf('prefecture', query.prefecture),
    ...dateFilters(columns, ['day', 'day'], query, today),
    nearFilter(columns, query, includeUnknown),
    columns.anyOf('dayOfWeek', DAYS_OF_WEEK, query.dayOfWeek),
    query.tag && races.linkedTo(query.tag.map((tag) => TAG_LINK + tag)),
    columns.anyOf('categories', RACE_CATEGORIES, query.category),
    columns.between('rating', query.minRating, undefined, includeUnknown),
    query.noDayBeforePickup && columns.between('hasNoDayBeforePickup', 1, undefined, includeUnknown),
    query.hasPlaces && columns.isSet('goesAhead'),
    ...(someDistance
      ? [includeUnknown ? orUndecided(view, query, someDistance) : someDistance]
      : roundTests(raceWindows(view).races, query)),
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
    case 'near':
      return [nearestFirst(races.columns, query), day];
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

const MAY_BE_UNKNOWN = [
  'withinKm',
  'distance',
  'distanceMin',
  'distanceMax',
  'feeMin',
  'feeMax',
  'startFrom',
  'startTo',
  'minTimeLimit',
  'minRating',
  'pace',
  'hasPlaces',
  'noDayBeforePickup',
] as const;

export const racePlan = (view: CatalogueView): SearchPlan<RaceRow, RaceQuery> => ({
  name: 'races',
  index: view.races,
  filters: (query) => raceFilters(view, query),
  order: (query) => raceOrder(view, query),
  sideCounts: (query, total) => ({
    withUnknown:
      !query.includeUnknown && MAY_BE_UNKNOWN.some((param) => isSet(query[param]))
        ? { ...query, includeUnknown: true }
        : undefined,
    past:
      total === 0 && query.q && !DATE_PARAMS.some((param) => query[param])
        ? { ...query, dateTo: dateOfDay(view.today - 1) }
        : undefined,
  }),
  filterParams: [
    ['prefecture'],
    NEAR_PARAMS,
    DATE_PARAMS,
    ['dayOfWeek'],
    ['distance', 'distanceMin', 'distanceMax'],
    ['tag'],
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
