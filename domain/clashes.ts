// When two things in a runner's calendar are too close to each other.
import { daysBetween } from './time';

interface Days {
  date: string;
  /** Of something that lasts several days. */
  endDate?: string | null;
}

interface Run extends Days {
  kind: 'race' | 'event';
  distanceKm: number | null;
}

const LONG_RACE_KM = 42;
const DAYS_TO_RECOVER = { anyRace: 7, longRace: 21 };

/** From the end of the first to the start of the second; 0 where they overlap. */
export const daysApart = (a: Days, b: Days): number =>
  Math.max(daysBetween(a.endDate ?? a.date, b.date), daysBetween(b.endDate ?? b.date, a.date), 0);

/** On the same day or the next: bibs are often collected on the day before, and travel takes a day. */
export const clash = (a: Days, b: Days): boolean => daysApart(a, b) <= 1;

/** They clash, or they are races that leave too little time to recover. */
export function crowd(a: Run, b: Run): boolean {
  if (a.kind === 'event' || b.kind === 'event') return clash(a, b);
  const areLong = [a, b].every(({ distanceKm }) => (distanceKm ?? 0) >= LONG_RACE_KM);
  return daysApart(a, b) <= DAYS_TO_RECOVER[areLong ? 'longRace' : 'anyRace'];
}
