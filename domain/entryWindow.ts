import { DAY_MS, endOfTokyoDay, epochMs, tokyoInstant, type Instant } from './time';
import type { WindowStatus } from './vocabulary';

export interface EntryWindow {
  entryOpensAt: Instant | null;
  entryClosesAt: Instant | null;
}

export const OPENING_SOON_DAYS = 14;
export const CLOSING_SOON_DAYS = 7;

/** Both ends belong to the window. */
export function windowStatus({ entryOpensAt, entryClosesAt }: EntryWindow, now: number): WindowStatus {
  if (entryOpensAt === null || entryClosesAt === null) return 'unannounced';
  if (now < epochMs(entryOpensAt)) return 'opening_soon';
  return now <= epochMs(entryClosesAt) ? 'open' : 'closed';
}

const isWithinDays = (instant: Instant | null, days: number, now: number): boolean =>
  instant !== null && epochMs(instant) - now <= days * DAY_MS;

export const opensSoon = (window: EntryWindow, now: number): boolean =>
  windowStatus(window, now) === 'opening_soon' && isWithinDays(window.entryOpensAt, OPENING_SOON_DAYS, now);

export const closesSoon = (window: EntryWindow, now: number): boolean =>
  windowStatus(window, now) === 'open' && isWithinDays(window.entryClosesAt, CLOSING_SOON_DAYS, now);

/** Just after each of these, a window's status changes or it starts to open or close soon. */
export function lastInstantsBeforeChanges({ entryOpensAt, entryClosesAt }: EntryWindow): number[] {
  if (entryOpensAt === null || entryClosesAt === null) return [];
  const [opens, closes] = [epochMs(entryOpensAt), epochMs(entryClosesAt)];
  return [opens - OPENING_SOON_DAYS * DAY_MS - 1, opens - 1, closes - CLOSING_SOON_DAYS * DAY_MS - 1, closes];
}

export interface EventTiming {
  startDate: string;
  startTime: string | null;
  applicationDeadline: Instant | null;
}

/** Paying and cancelling end here. An event whose time is unknown is taken to start as its first day ends. */
export const eventStart = ({ startDate, startTime }: Omit<EventTiming, 'applicationDeadline'>): number =>
  startTime === null ? endOfTokyoDay(startDate) : tokyoInstant(startDate, startTime);

export const applicationsCloseAt = (event: EventTiming): number =>
  Math.min(eventStart(event), epochMs(event.applicationDeadline ?? Infinity));

export const eventStatus = (event: EventTiming, now: number): 'open' | 'closed' =>
  now <= applicationsCloseAt(event) ? 'open' : 'closed';
