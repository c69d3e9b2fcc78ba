import { DAYS_OF_WEEK } from '@domain/daysOfWeek';
import type { EventQuery } from '@domain/schemas/event';
import { DAY_KINDS, EVENT_LEVELS, EVENT_TYPES, TIMES_OF_DAY } from '@domain/vocabulary';
import { eventPool } from '../../entries/places';
import type { Filters } from '../../search/narrowing';
import type { Order } from '../../search/ranking';
import { firstRows, type SearchPlan } from '../../search/search';
import { isPublicHoliday } from '../indexes/events';
import { dateOfDay } from '../indexes/listing';
import type { EventRow } from '../rows';
import type { CatalogueView } from '../view';
import { DATE_PARAMS, dateFilters, NEAR_PARAMS, nearestFirst, nearFilter } from './sharedFilters';

type EventCriteria = Omit<EventQuery, 'limit'>;

const DAYS_COUNTED = 8 * 7;

const eventDates = ({ events, today }: CatalogueView, query: EventCriteria): Filters =>
  dateFilters(events.columns, ['firstDay', 'lastDay'], query, today);

export function eventFilters(view: CatalogueView, query: EventCriteria): Filters {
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
    hasPlaces && columns.between('capacity', 1),
    hasPlaces && columns.between('closesAt', now),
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

/** How many of these events are on each day of the coming eight weeks. A day without any is left out. */
export function countByDay(
  { events: { columns }, today }: CatalogueView,
  slots: Int32Array,
): Record<string, number> {
  const [firstDay, lastDay] = [columns.values('firstDay'), columns.values('lastDay')];
  const counts = new Int32Array(DAYS_COUNTED);
  for (let index = 0; index < slots.length; index += 1) {
    const slot = slots[index] ?? 0;
    // As integers, these index the counts several times faster.
    const last = Math.min(((lastDay[slot] ?? 0) - today) | 0, DAYS_COUNTED - 1);
    for (let day = Math.max(((firstDay[slot] ?? 0) - today) | 0, 0); day <= last; day += 1) {
      counts[day] = (counts[day] ?? 0) + 1;
    }
  }
  return Object.fromEntries(
    [...counts].flatMap((count, index) => (count ? [[dateOfDay(today + index), count]] : [])),
  );
}

export const comingHolidays = ({ today }: CatalogueView): string[] =>
  Array.from({ length: DAYS_COUNTED }, (_, index) => dateOfDay(today + index)).filter(isPublicHoliday);

/** The coming events of a series, for a race or on a course. */
export const linkedEvents = (
  view: CatalogueView,
  label: 'series' | 'race' | 'course',
  value: string,
  count: number,
) =>
  firstRows(view.events, {
    slots: view.events.linkedSlots(`${label}:${value}`),
    filters: eventDates(view, {}),
    order: eventOrder(view, {}),
    count,
  });

export const eventPlan = (view: CatalogueView): SearchPlan<EventRow, EventQuery> => ({
  name: 'events',
  index: view.events,
  filters: (query) => eventFilters(view, query),
  // The days are counted whatever dates are chosen.
  sideFilters: (query) =>
    eventFilters(view, { ...query, dateFrom: undefined, dateTo: undefined, month: undefined }),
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
