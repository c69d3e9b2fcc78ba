import type { TIMES_OF_DAY } from './vocabulary';

export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

/** The Tokyo time at which each part of the day begins. Morning is whatever starts before daytime. */
export const TIME_OF_DAY_FROM = { daytime: '11:00', evening: '17:00' } as const;

export function timeOfDayAt(time: string): TimeOfDay {
  if (time >= TIME_OF_DAY_FROM.evening) return 'evening';
  return time >= TIME_OF_DAY_FROM.daytime ? 'daytime' : 'morning';
}
