import type { RunEvent } from './schemas/event';
import { addDays, endOfTokyoDay, HOUR_MS, tokyoInstant } from './time';

/** Few practice sessions or seminars last longer. */
const USUAL_LENGTH_MS = 3 * HOUR_MS;

type Hours = Pick<RunEvent, 'startDate' | 'startTime' | 'endDate' | 'endTime'>;

export const lastsSeveralDays = ({ startDate, endDate }: Hours): boolean =>
  (endDate ?? startDate) > startDate;

/** When it is over. Without an end time, that is three hours after a session's start, or else the end of its last day. */
export function eventEnd(event: Hours): number {
  const { startDate, startTime, endDate, endTime } = event;
  const lastDay = endDate ?? startDate;
  const isOvernight = !lastsSeveralDays(event) && endTime !== null && endTime < (startTime ?? '');
  if (endTime !== null) return tokyoInstant(isOvernight ? addDays(lastDay, 1) : lastDay, endTime);
  if (startTime === null || lastsSeveralDays(event)) return endOfTokyoDay(lastDay);
  return tokyoInstant(startDate, startTime) + USUAL_LENGTH_MS;
}
