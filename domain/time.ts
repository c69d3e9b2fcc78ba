// Instants are epoch milliseconds in rules and ISO strings in data. Dates (YYYY-MM-DD) and times of day (HH:mm)
// are always Tokyo's, whatever the zone of the device or the server.
import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Japan has no daylight saving. dayjs's timezone plugin would find the same through `Intl`, which differs on Hermes. */
export const TOKYO_OFFSET_MS = 9 * HOUR_MS;

export type Instant = number | string | Date;

export const epochMs = (instant: Instant): number =>
  typeof instant === 'number' ? instant : new Date(instant).getTime();

// Spelling an instant is slow, and a batch of entries or a page of results spells the same few over and over.
const spelt = new Map<number, string>();

export function isoInstant(instant: Instant): string {
  const ms = epochMs(instant);
  const known = spelt.get(ms);
  if (known) return known;
  if (spelt.size >= 1000) spelt.clear();
  const text = new Date(ms).toISOString();
  spelt.set(ms, text);
  return text;
}

/** An instant as Tokyo's wall clock reads it, for display. */
export const tokyoWallClock = (instant: Instant): Dayjs => dayjs.utc(epochMs(instant) + TOKYO_OFFSET_MS);

export const tokyoDate = (instant: Instant): string =>
  isoInstant(epochMs(instant) + TOKYO_OFFSET_MS).slice(0, 10);
export const tokyoTime = (instant: Instant): string => tokyoWallClock(instant).toISOString().slice(11, 16);
export const tokyoMonth = (instant: Instant): string => tokyoDate(instant).slice(0, 7);

export const startOfTokyoDay = (date: string): number => Date.parse(date) - TOKYO_OFFSET_MS;

export const endOfTokyoDay = (date: string): number => startOfTokyoDay(date) + DAY_MS - 1;

export const tokyoInstant = (date: string, time: string): number =>
  startOfTokyoDay(date) + minutesOfDay(time) * MINUTE_MS;

export const minutesOfDay = (time: string): number => Number(time.slice(0, -3)) * 60 + Number(time.slice(-2));

/** A date alone, for formatting and for its weekday. */
export const calendarDay = (date: string): Dayjs => dayjs.utc(date);

export const addDays = (date: string, days: number): string =>
  isoInstant(Date.parse(date) + days * DAY_MS).slice(0, 10);

export const addMonths = (date: string, months: number): string =>
  calendarDay(date).add(months, 'month').format('YYYY-MM-DD');

export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;
