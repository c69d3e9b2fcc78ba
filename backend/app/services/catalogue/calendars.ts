import ical, { ICalEventStatus, type ICalEventData } from 'ical-generator';
import { prefectureOf } from '@domain/prefectures';
import { addDays, tokyoInstant } from '@domain/time';
import type { Bilingual, Language } from '@domain/vocabulary';
import { orNotFound } from '../../core/refusal';
import type { Site } from '../site';
import type { EventRow, RaceRow } from './rows';

export interface CalendarFile {
  name: string;
  ics: string;
}

const MOMENTS = {
  opens: { ja: '受付開始', en: 'Entry opens' },
  closes: { ja: '申込締切', en: 'Entry closes' },
} satisfies Record<string, Bilingual>;

type Timing = Pick<ICalEventData, 'start' | 'end' | 'allDay'>;

/** An all-day item ends on the day after its last. */
const wholeDays = (first: string, last: string): Timing => ({
  allDay: true,
  start: new Date(first),
  end: new Date(addDays(last, 1)),
});

function eventTiming({ startDate, startTime, endDate, endTime }: EventRow): Timing {
  const lastDate = endDate ?? startDate;
  if (startTime === null || (endTime === null && lastDate !== startDate))
    return wholeDays(startDate, lastDate);
  const start = new Date(tokyoInstant(startDate, startTime));
  if (endTime === null) return { start };
  const endsNextDay = lastDate === startDate && endTime < startTime;
  return { start, end: new Date(tokyoInstant(endsNextDay ? addDays(lastDate, 1) : lastDate, endTime)) };
}

interface Calendared {
  /** Its path in the app, which also makes its items' ids: adding it again updates them. */
  path: string;
  name: string;
  listing: RaceRow | EventRow;
  place: string | null;
  timing: Timing;
  moments: Partial<Record<keyof typeof MOMENTS, string | null>>;
}

function calendarOf({ settings, clock }: Site, language: Language, item: Calendared): CalendarFile {
  const { path, name, listing, moments } = item;
  const url = settings.publicUrl + path;
  const common = {
    url,
    stamp: new Date(clock.now()),
    description: [listing.notice, url].filter(Boolean).join('\n'),
  };
  const calendar = ical({ prodId: { company: 'Race Entry', product: 'Race Entry', language } });
  calendar.createEvent({
    ...common,
    ...item.timing,
    id: url,
    summary: name,
    location: [item.place, listing.town, prefectureOf(listing.prefectureCode)[language]]
      .filter(Boolean)
      .join(', '),
    status: listing.disruption === 'cancelled' ? ICalEventStatus.CANCELLED : null,
  });
  for (const moment of ['opens', 'closes'] as const) {
    const instant = moments[moment];
    if (!instant || listing.disruption) continue;
    const summary = `${MOMENTS[moment][language]}: ${name}`;
    calendar.createEvent({ ...common, id: `${url}#${moment}`, summary, start: new Date(instant) });
  }
  return { name, ics: calendar.toString() };
}

export const raceCalendar = (site: Site, id: string, language: Language): Promise<CalendarFile> =>
  site.catalogue.read(({ races }) => {
    const race = orNotFound(races.listedRow(id));
    return calendarOf(site, language, {
      path: `/races/${encodeURIComponent(id)}`,
      name: (language === 'en' && race.nameEn) || race.name,
      listing: race,
      place: race.venue,
      timing: wholeDays(race.raceDate, race.raceDate),
      moments: { opens: race.entryOpensAt, closes: race.entryClosesAt },
    });
  });

export const eventCalendar = (site: Site, id: string, language: Language): Promise<CalendarFile> =>
  site.catalogue.read(({ events }) => {
    const event = orNotFound(events.listedRow(id));
    return calendarOf(site, language, {
      path: `/events/${encodeURIComponent(id)}`,
      name: (language === 'en' && event.titleEn) || event.title,
      listing: event,
      place: event.meetingPoint ?? event.venue,
      timing: eventTiming(event),
      moments: { closes: event.applicationDeadline },
    });
  });
