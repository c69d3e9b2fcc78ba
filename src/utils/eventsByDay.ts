import type { RunEvent } from '@domain/schemas/event';

export type EventOnDay = RunEvent & { day?: string };

const firstDayOf = (event: RunEvent) => event.days?.[0] ?? event.startDate;

/**
 * For a list by day: an event of several days stands under each of them. While further pages are to come, the days that
 * they may yet add to are left for then.
 */
export function eventsByDay(events: readonly RunEvent[], hasMore: boolean): EventOnDay[] {
  const last = events.at(-1);
  const lastDay = hasMore && last ? firstDayOf(last) : undefined;
  return events
    .flatMap((event): EventOnDay[] => event.days?.map((day) => ({ ...event, day })) ?? [event])
    .filter(({ day }) => !day || !lastDay || day <= lastDay)
    .sort((a, b) => Date.parse(a.day ?? a.startDate) - Date.parse(b.day ?? b.startDate));
}
