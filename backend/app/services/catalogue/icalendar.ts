import ical, { ICalEventStatus } from 'ical-generator';
import type { CalendarTiming, ListingCalendar } from '@domain/schemas/calendar';
import { addDays } from '@domain/time';
import type { Language } from '@domain/vocabulary';

/** An all-day item ends on the day after its last. */
const spanOf = (timing: CalendarTiming) =>
  'firstDay' in timing
    ? { allDay: true, start: new Date(timing.firstDay), end: new Date(addDays(timing.lastDay, 1)) }
    : timing;

export function icalendarOf({ url, notes, items }: ListingCalendar, language: Language, now: number): string {
  const events = items.map(({ id, title, timing, location, isCancelled }) => ({
    ...spanOf(timing),
    id,
    url,
    location,
    summary: title,
    description: notes,
    stamp: new Date(now),
    status: isCancelled ? ICalEventStatus.CANCELLED : null,
  }));
  return ical({ prodId: { company: 'Race Entry', product: 'Race Entry', language }, events }).toString();
}
