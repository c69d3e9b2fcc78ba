import holidayJp from '@holiday-jp/holiday_jp';
import { applicationsCloseAt, eventStart } from '@domain/entryWindow';
import type { EventQuery } from '@domain/schemas/event';
import { timeOfDayAt } from '@domain/timeOfDay';
import { DAY_MS } from '@domain/time';
import { DAY_KINDS, EVENT_LEVELS, EVENT_TYPES, TIMES_OF_DAY } from '@domain/vocabulary';
import { eventPool } from '../../entries/places';
import { bitsOf } from '../../search/columns';
import { type Filters } from '../../search/narrowing';
import type { Order } from '../../search/ranking';
import { firstRows, type SearchPlan } from '../../search/search';
import { Shelf } from '../../search/shelf';
import type { EventRow } from '../rows';
import type { Scene } from '../shelves';
import { dateOfDay, dayNumber, daysAskedFor, ifGiven, placeTexts } from './listing';

type EventCriteria = Omit<EventQuery, 'limit'>;

const DAYS_COUNTED = 8 * 7;

const isPublicHoliday = (date: string): boolean => date in holidayJp.holidays;

function kindOfDay(day: number): (typeof DAY_KINDS)[number] {
  const isWeekend = [0, 6].includes(new Date(day * DAY_MS).getUTCDay());
  return isWeekend || isPublicHoliday(dateOfDay(day)) ? 'holiday' : 'weekday';
}

/** Any fortnight holds both kinds of day. */
const kindsOfDays = (first: number, last: number) =>
  Array.from({ length: Math.min(last - first + 1, 14) }, (_, index) => kindOfDay(first + index));

export const lastDayOf = ({ startDate, endDate }: EventRow): number => dayNumber(endDate ?? startDate);

export const createEventShelf = () =>
  new Shelf({
    texts: (event: EventRow) => ({
      name: event.title,
      reading: event.reading,
      englishName: event.titleEn,
      otherNames: event.aliases,
      places: [...placeTexts(event), event.venue, event.meetingPoint],
      details: [event.startDate.slice(0, 4), event.series, event.organiser],
    }),
    measures: (event) => ({
      firstDay: dayNumber(event.startDate),
      lastDay: lastDayOf(event),
      startsAt: eventStart(event),
      closesAt: applicationsCloseAt(event),
      prefecture: event.prefectureCode,
      type: bitsOf(EVENT_TYPES, event.type),
      dayKinds: bitsOf(DAY_KINDS, ...kindsOfDays(dayNumber(event.startDate), lastDayOf(event))),
      timeOfDay: bitsOf(TIMES_OF_DAY, ifGiven(event.startTime, timeOfDayAt) ?? null),
      levels: bitsOf(EVENT_LEVELS, ...(event.level === 'all' ? EVENT_LEVELS : [event.level])),
      fastestPace: event.fastestPaceSec ?? event.slowestPaceSec,
      slowestPace: event.slowestPaceSec ?? event.fastestPaceSec,
      fee: event.feeYen,
      capacity: event.disruption ? 0 : event.capacity,
    }),
    links: ({ series, raceId, courseId }) =>
      Object.entries({ series, race: raceId, course: courseId }).flatMap(([label, value]) =>
        value === null ? [] : `${label}:${value}`,
      ),
  });

/** An event of several days is on each of them. */
function dateFilters({ events: { columns }, today }: Scene, query: EventCriteria): Filters {
  const { first, last } = daysAskedFor(query, today);
  return [columns.between('lastDay', first), columns.between('firstDay', undefined, last)];
}

export function eventFilters(scene: Scene, query: EventCriteria): Filters {
  const { events, fullPools, now } = scene;
  const { columns } = events;
  const { hasPlaces } = query;
  return [
    columns.oneOf('prefecture', query.prefecture),
    ...dateFilters(scene, query),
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

function eventOrder({ events: { columns }, now }: Scene, { sort = 'date' }: EventCriteria): Order {
  const [startsAt, closesAt] = [columns.reader('startsAt'), columns.reader('closesAt')];
  switch (sort) {
    case 'date':
      return [startsAt, columns.reader('prefecture')];
    case 'closing':
      return [(slot) => (closesAt(slot) >= now ? closesAt(slot) : NaN), startsAt];
    case 'fee':
      return [columns.reader('fee'), startsAt];
  }
}

/** How many of these events are on each day of the coming eight weeks. A day without any is left out. */
export function countByDay({ events: { columns }, today }: Scene, slots: Int32Array): Record<string, number> {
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

export const comingHolidays = ({ today }: Scene): string[] =>
  Array.from({ length: DAYS_COUNTED }, (_, index) => dateOfDay(today + index)).filter(isPublicHoliday);

/** The coming events of a series, for a race or on a course. */
export const linkedEvents = (
  scene: Scene,
  label: 'series' | 'race' | 'course',
  value: string,
  count: number,
) =>
  firstRows(scene.events, {
    slots: scene.events.linkedSlots(`${label}:${value}`),
    filters: dateFilters(scene, {}),
    order: eventOrder(scene, {}),
    count,
  });

export const eventPlan = (scene: Scene): SearchPlan<EventRow, EventQuery> => ({
  name: 'events',
  shelf: scene.events,
  filters: (query) => eventFilters(scene, query),
  order: (query) => eventOrder(scene, query),
  filterParams: [
    ['prefecture'],
    ['dateFrom', 'dateTo'],
    ['type'],
    ['days'],
    ['timeOfDay'],
    ['level'],
    ['pace'],
    ['feeMax'],
    ['hasPlaces'],
  ],
});
