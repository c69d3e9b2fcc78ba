import holidayJp from '@holiday-jp/holiday_jp';
import { DAYS_OF_WEEK, dayOfWeekOn } from '@domain/daysOfWeek';
import { applicationsCloseAt, eventStart } from '@domain/entryWindow';
import { eventEnd } from '@domain/eventDays';
import { SEARCH_LIMITS } from '@domain/searchLimits';
import { dateOfDay, dayNumber } from '@domain/time';
import { timeOfDayAt } from '@domain/timeOfDay';
import { DAY_KINDS, EVENT_LEVELS, EVENT_TYPES, TIMES_OF_DAY } from '@domain/vocabulary';
import { bitsOf } from '../../search/columns';
import { ListingIndex } from '../../search/listingIndex';
import type { EventRow } from '../rows';
import { ifGiven, placeMeasures, placeTexts } from './listing';

export const isPublicHoliday = (date: string): boolean => date in holidayJp.holidays;

export function kindOfDay(day: number): (typeof DAY_KINDS)[number] {
  const isWeekend = ['sat', 'sun'].includes(dayOfWeekOn(day));
  return isWeekend || isPublicHoliday(dateOfDay(day)) ? 'holiday' : 'weekday';
}

export const lastDayNumberOf = ({ startDate, endDate }: EventRow): number => dayNumber(endDate ?? startDate);

/** Any fortnight holds every kind of day. */
function daysOf(event: EventRow): number[] {
  const first = dayNumber(event.startDate);
  return Array.from(
    { length: Math.min(lastDayNumberOf(event) - first + 1, 14) },
    (_, index) => first + index,
  );
}

/** One end alone leaves the other open, as in "7:00〜/km". */
function paceRangeOf({ fastestPaceSec, slowestPaceSec }: EventRow) {
  const [fastest, slowest] =
    (fastestPaceSec ?? slowestPaceSec) === null ? [null, null] : SEARCH_LIMITS.paceSec;
  return { fastestPace: fastestPaceSec ?? fastest, slowestPace: slowestPaceSec ?? slowest };
}

export const createEventIndex = () =>
  new ListingIndex({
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
      lastDay: lastDayNumberOf(event),
      startsAt: eventStart(event),
      endsAt: eventEnd(event),
      closesAt: applicationsCloseAt(event),
      ...placeMeasures(event),
      km: event.distanceKm,
      type: bitsOf(EVENT_TYPES, event.type),
      dayKinds: bitsOf(DAY_KINDS, ...daysOf(event).map(kindOfDay)),
      dayOfWeek: bitsOf(DAYS_OF_WEEK, ...daysOf(event).map(dayOfWeekOn)),
      timeOfDay: bitsOf(TIMES_OF_DAY, ifGiven(event.startTime, timeOfDayAt) ?? null),
      levels: bitsOf(EVENT_LEVELS, ...(event.level === 'all' ? EVENT_LEVELS : [event.level])),
      ...paceRangeOf(event),
      fee: event.feeYen,
      capacity: event.disruption ? 0 : event.capacity,
    }),
    links: ({ series, organiser, raceId, courseId }) =>
      Object.entries({ series, organiser, race: raceId, course: courseId }).flatMap(([label, value]) =>
        value === null ? [] : `${label}:${value}`,
      ),
  });
