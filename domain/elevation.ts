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

/** The gradient is that between the point's neighbours. */
export function pointOnProfile({ distanceKm, heights }: HeightProfile, index: number): ProfilePoint {
  const stepKm = distanceKm / (heights.length - 1);
  const around = heights.slice(Math.max(index - 1, 0), index + 2);
  const rise = (around[around.length - 1] ?? 0) - (around[0] ?? 0);
  const runMetres = (around.length - 1) * stepKm * 1000;
  return {
    km: Number((index * stepKm).toFixed(2)),
    metres: Math.round(heights[index] ?? 0),
    gradient: Math.round((rise / runMetres) * 1000) / 10,
  };
}
