export interface HeightProfile {
  distanceKm: number;
  /** Metres at even steps from start to finish; at least two. */
  heights: readonly number[];
}

export interface ProfilePoint {
  km: number;
  metres: number;
  /** Percent, to one decimal; negative downhill. */
  gradient: number;
}

/** Over less than this, a gradient shows the recording's noise more than the ground. */
const LEAST_GRADIENT_LENGTH_M = 100;
const OUTLINE_STEPS = 100;

const stepMetres = ({ distanceKm, heights }: HeightProfile) => (distanceKm * 1000) / (heights.length - 1);

/** How many points to either side a gradient reaches. */
const reachOf = (profile: HeightProfile) =>
  Math.max(1, Math.round(LEAST_GRADIENT_LENGTH_M / 2 / stepMetres(profile)));

/** The stretch around a point over which its gradient is taken, to the nearest 10 m. */
export const gradientLengthM = (profile: HeightProfile): number =>
  Math.round((2 * reachOf(profile) * stepMetres(profile)) / 10) * 10;

export function pointOnProfile(profile: HeightProfile, index: number): ProfilePoint {
  const { heights } = profile;
  const reach = reachOf(profile);
  const around = heights.slice(Math.max(index - reach, 0), index + reach + 1);
  const rise = (around[around.length - 1] ?? 0) - (around[0] ?? 0);
  const runMetres = (around.length - 1) * stepMetres(profile);
  return {
    km: Number(((index * stepMetres(profile)) / 1000).toFixed(2)),
    metres: Math.round(heights[index] ?? 0),
    gradient: Math.round((rise / runMetres) * 1000) / 10,
  };
}

/** Enough of a profile for the cover in a list. */
export const outlineOf = (heights: number[]): number[] =>
  heights.length <= OUTLINE_STEPS + 1
    ? heights
    : Array.from(
        { length: OUTLINE_STEPS + 1 },
        (_, step) => heights[Math.round((step * (heights.length - 1)) / OUTLINE_STEPS)] ?? 0,
      );
