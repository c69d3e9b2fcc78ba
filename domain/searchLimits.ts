/** The least and the most that a search takes. They stand apart from the schemas so that the app can check them too. */
export const SEARCH_LIMITS = {
  paceSec: [120, 1800],
  startDelayMin: [0, 180],
  yen: [0, 100_000_000],
  timeLimitMin: [0, 100_000],
  rating: [1, 5],
  withinKm: [0.1, 3000],
  courseKm: [0, 1000],
} as const;

export const MAX_KEYWORD_LENGTH = 100;

export const isWithin = (value: number, [least, most]: readonly [number, number]): boolean =>
  value >= least && value <= most;
