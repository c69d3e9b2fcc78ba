import { prefectureOf } from '@domain/prefectures';
import { roundNameIn, roundsOf } from '@domain/rounds';
import type { CalendarTiming, ListingCalendar } from '@domain/schemas/calendar';
import { addDays, isoInstant, MINUTE_MS, tokyoInstant } from '@domain/time';
import type { Bilingual, Language } from '@domain/vocabulary';
import { orNotFound } from '../../core/refusal';
import type { Site } from '../site';
import type { EventRow, RaceRow } from './rows';

const MOMENTS = {
  opens: { ja: '受付開始', en: 'Entry opens' },
  closes: { ja: '申込締切', en: 'Entry closes' },
  result: { ja: '抽選結果', en: 'Lottery result' },
} satisfies Record<string, Bilingual>;

const wholeDays = (firstDay: string, lastDay: string): CalendarTiming => ({ firstDay, lastDay });

function eventTiming({ startDate, startTime, endDate, endTime }: EventRow): CalendarTiming {
  const lastDate = endDate ?? startDate;
  if (startTime === null || (endTime === null && lastDate !== startDate))
    return wholeDays(startDate, lastDate);
  const start = isoInstant(tokyoInstant(startDate, startTime));
  if (endTime === null) return { start };
  const endsNextDay = lastDate === startDate && endTime < startTime;
  return { start, end: isoInstant(tokyoInstant(endsNextDay ? addDays(lastDate, 1) : lastDate, endTime)) };
}

/** From the first gun to the last time limit. Whole days stand in for what is not known. */
function raceTiming({ raceDate, distances }: RaceRow): CalendarTiming {
  const days = distances.map(({ date }) => date ?? raceDate);
  const lastDay = days.reduce((last, day) => (day > last ? day : last), raceDate);
  const guns = distances.flatMap(({ date, startTime, timeLimitMin }) => {
    const start = startTime === null ? null : tokyoInstant(date ?? raceDate, startTime);
    return start === null ? [] : { start, end: start + (timeLimitMin ?? NaN) * MINUTE_MS };
  });
  if (guns.length === 0) return wholeDays(raceDate, lastDay);
  const start = isoInstant(Math.min(...guns.map((gun) => gun.start)));
  const end = Math.max(...guns.map((gun) => gun.end));
  if (guns.length === distances.length && Number.isFinite(end)) return { start, end: isoInstant(end) };
  return lastDay === raceDate ? { start } : wholeDays(raceDate, lastDay);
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
  timing: CalendarTiming;
  moments: Moment[];
}

function calendarOf({ settings }: Site, language: Language, item: Calendared): ListingCalendar {
  const { path, name, listing, timing } = item;
  const url = settings.publicUrl + path;
  const location = [item.place, listing.town, prefectureOf(listing.prefectureCode)[language]]
    .filter(Boolean)
    .join(', ');
  const moments = (listing.disruption ? [] : item.moments).flatMap(({ key, kind, at, roundName }) => {
    const title = `${MOMENTS[kind][language]}: ${[name, roundName].filter(Boolean).join(' ')}`;
    return at === null ? [] : { id: `${url}#${key}`, title, timing: { start: at } };
  });
  return {
    name,
    url,
    notes: [listing.notice, url].filter(Boolean).join('\n'),
    items: [
      { id: url, title: name, timing, location, isCancelled: listing.disruption === 'cancelled' },
      ...moments,
    ],
  };
}

export const raceCalendar = (site: Site, id: string, language: Language): Promise<ListingCalendar> =>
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

export const eventCalendar = (site: Site, id: string, language: Language): Promise<ListingCalendar> =>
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
