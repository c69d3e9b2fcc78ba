import { endOfTokyoDay, epochMs, tokyoInstant, type Instant } from './time';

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
