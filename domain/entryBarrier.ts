// Why something cannot be entered here. Null means that nothing stands in the way but, perhaps, a lack of places.
import { eventStatus, windowStatus, type EntryWindow, type EventTiming } from './entryWindow';
import { endOfTokyoDay } from './time';
import type { Disruption, WindowStatus } from './vocabulary';

/** These do not pass with time: the app says why and links to the organiser's site. */
export type StandingBarrier = Disruption | 'entered_elsewhere' | 'no_fee';
export type EntryBarrier = StandingBarrier | Exclude<WindowStatus, 'open'>;

interface Priced {
  feeYen: number | null;
}

interface EnterableRace extends EntryWindow {
  raceDate: string;
  disruption: Disruption | null;
  enteredElsewhere: boolean;
}

/** For one distance. */
export const distanceBarrier = (race: EnterableRace, distance: Priced, now: number): EntryBarrier | null =>
  raceBarrier({ ...race, distances: [distance] }, now);

/** For a race as a whole: it can be entered while any of its distances can. */
export function raceBarrier(
  race: EnterableRace & { distances: readonly Priced[] },
  now: number,
): EntryBarrier | null {
  if (race.disruption) return race.disruption;
  if (race.enteredElsewhere) return 'entered_elsewhere';
  const status = now > endOfTokyoDay(race.raceDate) ? 'closed' : windowStatus(race, now);
  if (status === 'closed') return status;
  if (race.distances.every(({ feeYen }) => feeYen === null)) return 'no_fee';
  return status === 'open' ? null : status;
}

export function eventBarrier(
  event: EventTiming & Priced & { disruption: Disruption | null },
  now: number,
): EntryBarrier | null {
  if (event.disruption) return event.disruption;
  if (eventStatus(event, now) === 'closed') return 'closed';
  return event.feeYen === null ? 'no_fee' : null;
}
