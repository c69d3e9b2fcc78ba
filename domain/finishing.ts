// "Can I finish?": an even pace from the start line against the gates and the time limit, which run from the gun.
import { minutesOfDay } from './time';

const MINUTES_A_DAY = 24 * 60;

export interface TimedDistance {
  distanceKm: number | null;
  startTime: string | null;
  timeLimitMin: number | null;
  gates: readonly { km: number; closesAt: string }[];
}

export interface Runner {
  /** Seconds a kilometre. */
  paceSec: number;
  /** Minutes from the gun until the runner crosses the start line. */
  startDelayMin: number;
}

export interface Cutoff {
  km: number;
  /** The gate's time of day; null for the finish. */
  closesAt: string | null;
  /** Minutes from the gun. */
  limitMin: number;
}

export interface CutoffOutlook extends Cutoff {
  /** Seconds from the gun. */
  arrivalSec: number;
  /** Negative where the runner is too late. */
  marginSec: number;
  /** The slowest whole pace that is in time here; null where the start delay alone uses up the limit. */
  neededPaceSec: number | null;
}

export interface FinishOutlook {
  cutoffs: CutoffOutlook[];
  /** The cutoff that asks for the fastest pace. */
  tightest: CutoffOutlook;
  /** Null where the known cutoffs are met, but the time limit or the gates' times from the gun are unknown. */
  canFinish: boolean | null;
}

/**
 * A gate gives only a time of day. It closes after the one before it, and past that on whichever day is nearest to an
 * even share of the time limit, which matters where gates stand more than a day apart.
 */
function gateCutoffs({ distanceKm, startTime, timeLimitMin, gates }: TimedDistance): Cutoff[] {
  if (startTime === null || distanceKm === null) return [];
  let previousMin = 0;
  return [...gates]
    .sort((a, b) => a.km - b.km)
    .map(({ km, closesAt }) => {
      const sameDayMin = minutesOfDay(closesAt) - minutesOfDay(startTime);
      const evenShareMin = ((timeLimitMin ?? 0) * km) / distanceKm;
      const days = Math.max(
        Math.ceil((Math.max(previousMin, 1) - sameDayMin) / MINUTES_A_DAY),
        Math.round((evenShareMin - sameDayMin) / MINUTES_A_DAY),
      );
      previousMin = sameDayMin + days * MINUTES_A_DAY;
      return { km, closesAt, limitMin: previousMin };
    });
}

/** The gates in order, then the finish. Gates need a start time, and the finish a time limit. */
export function cutoffsOf(distance: TimedDistance): Cutoff[] {
  const { distanceKm: km, timeLimitMin: limitMin } = distance;
  return [
    ...gateCutoffs(distance),
    ...(limitMin === null || km === null ? [] : [{ km, closesAt: null, limitMin }]),
  ];
}

/** The slowest pace, in seconds a kilometre, that reaches a cutoff as it closes. */
export const paceToReach = ({ km, limitMin }: Cutoff, startDelayMin: number): number =>
  // Rounded to the microsecond, so that binary fractions cannot turn 8:00 into 7:59.99.
  Math.round(((limitMin - startDelayMin) * 60 * 1e6) / km) / 1e6;

/** Its gates close at a time of day, which says nothing until the start time is known. */
export const hasUntimedGates = ({ startTime, gates }: TimedDistance): boolean =>
  startTime === null && gates.length > 0;

/** Without all of them, nobody can be said to finish. */
export const areCutoffsKnown = (distance: TimedDistance): boolean =>
  distance.timeLimitMin !== null && distance.distanceKm !== null && !hasUntimedGates(distance);

/** Null where nothing is known of the distance's limits. */
export function finishOutlook(
  distance: TimedDistance,
  { paceSec, startDelayMin }: Runner,
): FinishOutlook | null {
  const cutoffs = cutoffsOf(distance).map((cutoff): CutoffOutlook => {
    const needed = Math.floor(paceToReach(cutoff, startDelayMin));
    const arrivalSec = Math.ceil(startDelayMin * 60 + paceSec * cutoff.km - 1e-6);
    const marginSec = cutoff.limitMin * 60 - arrivalSec;
    return { ...cutoff, arrivalSec, marginSec, neededPaceSec: needed > 0 ? needed : null };
  });
  const [tightest] = [...cutoffs].sort((a, b) => (a.neededPaceSec ?? 0) - (b.neededPaceSec ?? 0));
  if (!tightest) return null;
  const isInTime = cutoffs.every(({ marginSec }) => marginSec >= 0);
  return { cutoffs, tightest, canFinish: isInTime && !areCutoffsKnown(distance) ? null : isInTime };
}
