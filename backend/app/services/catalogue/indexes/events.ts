import holidayJp from '@holiday-jp/holiday_jp';
import { applicationsCloseAt, eventStart } from '@domain/entryWindow';
import { timeOfDayAt } from '@domain/timeOfDay';
import { DAY_MS } from '@domain/time';
import { DAY_KINDS, EVENT_LEVELS, EVENT_TYPES, TIMES_OF_DAY } from '@domain/vocabulary';
import { bitsOf } from '../../search/columns';
import { ListingIndex } from '../../search/listingIndex';
import type { EventRow } from '../rows';
import { dateOfDay, dayNumber, ifGiven, placeTexts } from './listing';

export const isPublicHoliday = (date: string): boolean => date in holidayJp.holidays;

function kindOfDay(day: number): (typeof DAY_KINDS)[number] {
  const isWeekend = [0, 6].includes(new Date(day * DAY_MS).getUTCDay());
  return isWeekend || isPublicHoliday(dateOfDay(day)) ? 'holiday' : 'weekday';
}

/** Any fortnight holds both kinds of day. */
const kindsOfDays = (first: number, last: number) =>
  Array.from({ length: Math.min(last - first + 1, 14) }, (_, index) => kindOfDay(first + index));

export const lastDayOf = ({ startDate, endDate }: EventRow): number => dayNumber(endDate ?? startDate);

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
