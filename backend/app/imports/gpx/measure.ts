import type { Station } from './strayHeights';

export interface Measures {
  distanceKm: number;
  elevationGainM: number | null;
  profile: number[] | null;
}

const PROFILE = { stepM: 25, fewestSteps: 100, mostSteps: 2000 };
const STEP_M = 10;
/** Recorded heights jitter: adding up every rise overstates a trail's gain by half. */
const SMOOTHING_M = 60;
const SMALLEST_CLIMB_M = 3;

/** Heights at `count` even steps along the whole length, between the stations that have one. */
function resample(stations: [Station, ...Station[]], lengthM: number, count: number): number[] {
  let next = 0;
  return Array.from({ length: count }, (_, step) => {
    const atM = (lengthM * step) / (count - 1);
    while ((stations[next]?.atM ?? Infinity) < atM) next += 1;
    const from = stations[next - 1] ?? stations[0];
    const to = stations[next] ?? from;
    const share = to.atM > from.atM ? (atM - from.atM) / (to.atM - from.atM) : 0;
    return from.heightM + (to.heightM - from.heightM) * share;
  });
}

/** The window narrows towards the ends, so that the start and the finish keep their heights. */
const smoothed = (heights: number[]): number[] =>
  heights.map((_, index) => {
    const reach = Math.min(SMOOTHING_M / STEP_M / 2, index, heights.length - 1 - index);
    const around = heights.slice(index - reach, index + reach + 1);
    return around.reduce((sum, height) => sum + height) / around.length;
  });

/** Adds up each climb from its foot to its top. A dip or a bump under SMALLEST_CLIMB_M is noise. */
function gainOf(heights: number[]): number {
  let [gain, foot, top] = [0, Infinity, Infinity];
  for (const height of [...heights, -Infinity]) {
    if (height > top) top = height;
    else if (height < foot || height <= top - SMALLEST_CLIMB_M) {
      if (top - foot >= SMALLEST_CLIMB_M) gain += top - foot;
      foot = top = height;
    }
  }
  return Math.round(gain);
}

/** No course is this long, so a stray point cannot make the resampling endless. */
const MAX_TRACK_KM = 1000;

/** The highest and the lowest point keep their heights, though they lie between two steps. */
function profileOf(stations: [Station, ...Station[]], lengthM: number): number[] {
  const steps = Math.min(
    Math.max(Math.ceil(lengthM / PROFILE.stepM), PROFILE.fewestSteps),
    PROFILE.mostSteps,
  );
  const heights = resample(stations, lengthM, steps + 1);
  for (const sign of [1, -1]) {
    const { atM, heightM } = stations.reduce((best, next) =>
      next.heightM * sign > best.heightM * sign ? next : best,
    );
    heights[Math.round((atM / lengthM) * steps)] = heightM;
  }
  return heights.map((height) => Math.round(height * 10) / 10);
}

export function measure([first, ...others]: Station[], lengthM: number): Measures {
  const distanceKm = Math.round(lengthM / 10) / 100;
  const coveredM = (others.at(-1)?.atM ?? 0) - (first?.atM ?? 0);
  if (!first || coveredM <= lengthM / 2 || distanceKm >= MAX_TRACK_KM)
    return { distanceKm, elevationGainM: null, profile: null };

  const stations: [Station, ...Station[]] = [first, ...others];
  return {
    distanceKm,
    elevationGainM: gainOf(smoothed(resample(stations, lengthM, Math.ceil(lengthM / STEP_M) + 1))),
    profile: profileOf(stations, lengthM),
  };
}
