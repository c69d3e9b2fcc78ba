import ical, { ICalEventStatus, type ICalEventData } from 'ical-generator';
import { prefectureOf } from '@domain/prefectures';
import { roundNameIn, roundsOf } from '@domain/rounds';
import { addDays, MINUTE_MS, tokyoInstant } from '@domain/time';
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
  result: { ja: '抽選結果', en: 'Lottery result' },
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

/** From the first gun to the last time limit. Whole days stand in for what is not known. */
function raceTiming({ raceDate, distances }: RaceRow): Timing {
  const days = distances.map(({ date }) => date ?? raceDate);
  const lastDay = days.reduce((last, day) => (day > last ? day : last), raceDate);
  const guns = distances.flatMap(({ date, startTime, timeLimitMin }) => {
    const start = startTime === null ? null : tokyoInstant(date ?? raceDate, startTime);
    return start === null ? [] : { start, end: start + (timeLimitMin ?? NaN) * MINUTE_MS };
  });
  const start = new Date(Math.min(...guns.map((gun) => gun.start)));
  const end = Math.max(...guns.map((gun) => gun.end));
  if (guns.length === distances.length && Number.isFinite(end)) return { start, end: new Date(end) };
  return guns.length > 0 && lastDay === raceDate ? { start } : wholeDays(raceDate, lastDay);
}

interface Moment {
  key: string;
  kind: keyof typeof MOMENTS;
  at: string | null;
  roundName?: string | null;
}

const roundMoments = (race: RaceRow): Moment[] =>
  roundsOf(race).flatMap((round) => {
    const roundName = roundNameIn(race, round);
    const moment = (kind: Moment['kind'], at: string | null): Moment => ({
      key: roundName === null ? kind : `${kind}-${encodeURIComponent(round.id)}`,
      kind,
      at,
      roundName,
    });
    return [
      moment('opens', round.opensAt),
      moment('closes', round.closesWhenFull ? null : round.closesAt),
      moment('result', round.resultAt),
    ];
  });

interface Calendared {
  /** Its path in the app, which also makes its items' ids: adding it again updates them. */
  path: string;
  name: string;
  listing: RaceRow | EventRow;
  place: string | null;
  timing: Timing;
  moments: Moment[];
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
  for (const { key, kind, at, roundName } of listing.disruption ? [] : moments) {
    if (at === null) continue;
    const summary = `${MOMENTS[kind][language]}: ${[name, roundName].filter(Boolean).join(' ')}`;
    calendar.createEvent({ ...common, id: `${url}#${key}`, summary, start: new Date(at) });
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
      timing: raceTiming(race),
      moments: roundMoments(race),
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
      moments: [{ key: 'closes', kind: 'closes', at: event.applicationDeadline }],
    });
  });
