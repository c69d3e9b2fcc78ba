import { DAYS_OF_WEEK } from '@domain/daysOfWeek';
import { eventPool } from '@domain/entries/entryRecord';
import { eventStart } from '@domain/entryWindow';
import type { EventQuery } from '@domain/schemas/event';
import type { Followed } from '@domain/schemas/following';
import { DAY_KINDS, EVENT_LEVELS, EVENT_TYPES, TIMES_OF_DAY } from '@domain/vocabulary';
import type { Filters } from '../../search/narrowing';
import type { Order } from '../../search/ranking';
import { firstRows, type SearchPlan } from '../../search/search';
import type { EventRow } from '../rows';
import type { CatalogueView } from '../view';
import { asksForThePast, onWantedDay } from './eventDays';
import { DATE_PARAMS, dateFilters, NEAR_PARAMS, nearestFirst, nearFilter } from './sharedFilters';

type EventCriteria = Omit<EventQuery, 'limit'>;

/** A session that is over has left the list, unless the dates ask for the past. */
const eventDates = (view: CatalogueView, query: EventCriteria): Filters => [
  ...dateFilters(view.events.columns, ['firstDay', 'lastDay'], query, view.today),
  !asksForThePast(view, query) && view.events.columns.notBefore('endsAt', view.now),
];

function eventFilters(view: CatalogueView, query: EventCriteria): Filters {
  const { events, fullPools, now } = view;
  const { columns } = events;
  const { hasPlaces } = query;
  return [
    columns.oneOf('prefecture', query.prefecture),
    ...eventDates(view, query),
    nearFilter(columns, query),
    columns.anyOf('dayOfWeek', DAYS_OF_WEEK, query.dayOfWeek),
    columns.between('km', query.distanceMin, query.distanceMax),
    columns.anyOf('type', EVENT_TYPES, query.type),
    columns.anyOf('dayKinds', DAY_KINDS, query.days && [query.days]),
    columns.anyOf('timeOfDay', TIMES_OF_DAY, query.timeOfDay),
    columns.anyOf('levels', EVENT_LEVELS, query.level),
    columns.between('fastestPace', undefined, query.pace),
    columns.between('slowestPace', query.pace),
    columns.between('fee', undefined, query.feeMax),
    onWantedDay(view, query),
    hasPlaces && columns.between('capacity', 1),
    hasPlaces && columns.notBefore('closesAt', now),
    hasPlaces && fullPools.size > 0 && ((slot) => !fullPools.has(eventPool(events.rowAt(slot).id))),
  ];
}

function eventOrder(
  { events: { columns }, now }: CatalogueView,
  { sort = 'date', near }: EventCriteria,
): Order {
  const [startsAt, closesAt] = [columns.reader('startsAt'), columns.reader('closesAt')];
  switch (sort) {
    case 'date':
      return [startsAt, columns.reader('prefecture')];
    case 'closing':
      return [(slot) => (closesAt(slot) >= now ? closesAt(slot) : NaN), startsAt];
    case 'near':
      return [nearestFirst(columns, { near }), startsAt];
    case 'fee':
      return [columns.reader('fee'), startsAt];
  }
}

/** The coming events of a series or an organiser, for a race or on a course. */
export const linkedEvents = (
  view: CatalogueView,
  label: 'series' | 'organiser' | 'race' | 'course',
  value: string,
  count: number,
) =>
  firstRows(view.events, {
    slots: view.events.linkedSlots(`${label}:${value}`),
    filters: eventDates(view, {}),
    order: eventOrder(view, {}),
    count,
  });

const MOST_DATES = 500;

/** The coming dates of an organiser, or of one of its series. Two organisers' series of one name are two series. */
export const eventsOf = (
  view: CatalogueView,
  { organiser, series }: Pick<Followed, 'organiser' | 'series'>,
): EventRow[] =>
  series === null
    ? linkedEvents(view, 'organiser', organiser ?? '', MOST_DATES)
    : linkedEvents(view, 'series', series, MOST_DATES).filter((event) => event.organiser === organiser);

/** The coming dates of its series that lie around it, with as many before as after where there are enough. */
export function neighbouringDates(view: CatalogueView, event: EventRow, count: number): EventRow[] {
  const others = event.series === null ? [] : eventsOf(view, event).filter((other) => other !== event);
  const earlier = others.filter((other) => eventStart(other) < eventStart(event)).length;
  const first = Math.max(Math.min(earlier - Math.floor(count / 2), others.length - count), 0);
  return others.slice(first, first + count);
}

const withoutDates = ({ dateFrom, dateTo, month, ...others }: EventQuery): EventCriteria => others;

export const eventPlan = (view: CatalogueView): SearchPlan<EventRow, EventQuery> => ({
  name: 'events',
  index: view.events,
  filters: (query) => eventFilters(view, query),
  // The days are counted whatever dates are chosen.
  sideFilters: (query) => eventFilters(view, withoutDates(query)),
  order: (query) => eventOrder(view, query),
  filterParams: [
    ['prefecture'],
    NEAR_PARAMS,
    DATE_PARAMS,
    ['dayOfWeek'],
    ['distanceMin', 'distanceMax'],
    ['type'],
    ['days'],
    ['timeOfDay'],
    ['level'],
    ['pace'],
    ['feeMax'],
    ['hasPlaces'],
  ],
});
