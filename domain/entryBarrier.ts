// Why something cannot be entered here. Null means that nothing stands in the way but, perhaps, a lack of places.
import { eventStatus, type EventTiming } from './entryWindow';
import { adultFee, type PricedDistance } from './fees';
import {
  leadingRound,
  roundsFor,
  roundsOf,
  roundStatus,
  servesDistance,
  type RaceWithRounds,
} from './rounds';
import type { Round } from './schemas/round';
import { endOfTokyoDay } from './time';
import type { Disruption, WindowStatus } from './vocabulary';

/** These do not pass with time: the app says why and links to the organiser's site. */
export type LastingBarrier = Disruption | 'entered_elsewhere' | 'no_fee';
export type EntryBarrier = LastingBarrier | Exclude<WindowStatus, 'open'>;

type Distance = PricedDistance & { id: string };

interface HeldRace {
  raceDate: string;
  disruption: Disruption | null;
}

function barrierOf(race: HeldRace, round: Round | undefined, distances: readonly Distance[], now: number) {
  if (race.disruption) return race.disruption;
  if (!round) return 'unannounced';
  if (round.method === 'elsewhere') return 'entered_elsewhere';
  const status = now > endOfTokyoDay(race.raceDate) ? 'closed' : roundStatus(round, now);
  if (status === 'closed') return status;
  const served = distances.filter(({ id }) => servesDistance(round, id));
  if (served.every((distance) => adultFee(distance, round) === null)) return 'no_fee';
  return status === 'open' ? null : status;
}

/** For one distance in one round. */
export const roundBarrier = (
  race: HeldRace,
  round: Round,
  distance: Distance,
  now: number,
): EntryBarrier | null => barrierOf(race, round, [distance], now);

/** For one distance, in its leading round. */
export const distanceBarrier = (
  race: HeldRace & RaceWithRounds,
  distance: Distance,
  now: number,
): EntryBarrier | null => barrierOf(race, leadingRound(roundsFor(race, distance.id), now), [distance], now);

/** For a race as a whole, in the given round or its leading one: it can be entered while any of its distances can. */
export const raceBarrier = (
  race: HeldRace & RaceWithRounds & { distances: readonly Distance[] },
  now: number,
  round = leadingRound(roundsOf(race), now),
): EntryBarrier | null => barrierOf(race, round, race.distances, now);

export function eventBarrier(
  event: EventTiming & { feeYen: number | null; disruption: Disruption | null; enteredElsewhere: boolean },
  now: number,
): EntryBarrier | null {
  if (event.disruption) return event.disruption;
  if (eventStatus(event, now) === 'closed') return 'closed';
  if (event.enteredElsewhere) return 'entered_elsewhere';
  return event.feeYen === null ? 'no_fee' : null;
}
