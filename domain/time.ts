// Instants are epoch milliseconds in rules and ISO strings in data. Dates (YYYY-MM-DD) and times of day (HH:mm)
// are always Tokyo's, whatever the zone of the device or the server.
import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { remembered } from './remembered';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Japan has no daylight saving. dayjs's timezone plugin would find the same through `Intl`, which differs on Hermes. */
export const TOKYO_OFFSET_MS = 9 * HOUR_MS;

export type Instant = number | string | Date;

// Reading and spelling an instant are slow, and a batch of entries or a page of results has the same few over and over.
const MAX_REMEMBERED = 2000;
const parsed = remembered((text: string) => Date.parse(text), MAX_REMEMBERED);
const spelt = remembered((ms: number) => new Date(ms).toISOString(), MAX_REMEMBERED);

export const epochMs = (instant: Instant): number =>
  typeof instant === 'string' ? parsed(instant) : instant.valueOf();

export const isoInstant = (instant: Instant): string => spelt(epochMs(instant));

/** An instant as Tokyo's wall clock reads it, for display. */
export const tokyoWallClock = (instant: Instant): Dayjs => dayjs.utc(epochMs(instant) + TOKYO_OFFSET_MS);

/** A date as a count of days, and back. */
export const dayNumber = (date: string): number => parsed(date) / DAY_MS;
export const dateOfDay = remembered((day: number) => isoInstant(day * DAY_MS).slice(0, 10), MAX_REMEMBERED);

export const tokyoDate = (instant: Instant): string =>
  dateOfDay(Math.floor((epochMs(instant) + TOKYO_OFFSET_MS) / DAY_MS));
export const tokyoTime = (instant: Instant): string =>
  isoInstant(epochMs(instant) + TOKYO_OFFSET_MS).slice(11, 16);
export const tokyoMonth = (instant: Instant): string => tokyoDate(instant).slice(0, 7);

export const startOfTokyoDay = (date: string): number => parsed(date) - TOKYO_OFFSET_MS;

export const endOfTokyoDay = (date: string): number => startOfTokyoDay(date) + DAY_MS - 1;

export const tokyoInstant = (date: string, time: string): number =>
  startOfTokyoDay(date) + minutesOfDay(time) * MINUTE_MS;

export const minutesOfDay = (time: string): number => Number(time.slice(0, -3)) * 60 + Number(time.slice(-2));

/** A date alone, for formatting and for its weekday. */
export const calendarDay = (date: string): Dayjs => dayjs.utc(date);

export const addDays = (date: string, days: number): string => dateOfDay(dayNumber(date) + days);

export const addMonths = (date: string, months: number): string =>
  calendarDay(date).add(months, 'month').format('YYYY-MM-DD');

export const daysBetween = (from: string, to: string): number => dayNumber(to) - dayNumber(from);
