import { endOfTokyoDay, epochMs, isoInstant, tokyoInstant, type Instant } from './time';

export interface EventTiming {
  startDate: string;
  startTime: string | null;
  endDate?: string | null;
  applicationDeadline: Instant | null;
}

/** An event whose time is unknown is taken to start as its first day ends. */
export const eventStart = ({ startDate, startTime }: Omit<EventTiming, 'applicationDeadline'>): number =>
  startTime === null ? endOfTokyoDay(startDate) : tokyoInstant(startDate, startTime);

/** The deadline of an event of several days that can still be joined once it has begun. */
export function lateEntryUntil(event: EventTiming): string | undefined {
  const { startDate, endDate, applicationDeadline: deadline } = event;
  const isLate =
    deadline !== null && (endDate ?? startDate) > startDate && epochMs(deadline) > eventStart(event);
  return isLate ? isoInstant(epochMs(deadline)) : undefined;
}

/** After this nobody joins, pays or cancels. */
export const lastMomentToJoin = (event: EventTiming): number =>
  epochMs(lateEntryUntil(event) ?? eventStart(event));

export const applicationsCloseAt = (event: EventTiming): number =>
  Math.min(lastMomentToJoin(event), epochMs(event.applicationDeadline ?? Infinity));

export const eventStatus = (event: EventTiming, now: number): 'open' | 'closed' =>
  now <= applicationsCloseAt(event) ? 'open' : 'closed';
