// Only the library's older API opens the system's form without first asking for access to the calendar.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarItem, CalendarTiming, ListingCalendar } from '@domain/schemas/calendar';

/** A phone reads an all-day item's dates in its own zone. */
const middayHere = (date: string) => new Date(`${date}T12:00:00`);

const spanOf = (timing: CalendarTiming) =>
  'firstDay' in timing
    ? { allDay: true, startDate: middayHere(timing.firstDay), endDate: middayHere(timing.lastDay) }
    : { startDate: new Date(timing.start), endDate: new Date(timing.end ?? timing.start) };

/** Opens the system's form for a new item, filled in. False where the runner has refused the access that it needs. */
export async function offerToCalendar(
  { url, notes }: ListingCalendar,
  { title, timing, location }: CalendarItem,
): Promise<boolean> {
  const needsAccess = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  if (needsAccess && !(await requestCalendarPermissionsAsync()).granted) return false;
  await createEventInCalendarAsync({ title, location, notes, url, ...spanOf(timing) });
  return true;
}
