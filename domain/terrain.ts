import type { COURSE_TERRAINS } from './vocabulary';

export type Terrain = (typeof COURSE_TERRAINS)[number];

/** Metres of gain a kilometre at which each terrain begins. */
export const TERRAIN_FROM = { rolling: 10, hilly: 25 } as const;

export function terrainOf(course: { distanceKm: number; elevationGainM: number | null }): Terrain | null {
  if (course.elevationGainM === null) return null;
  const gainPerKm = course.elevationGainM / course.distanceKm;
  if (gainPerKm >= TERRAIN_FROM.hilly) return 'hilly';
  return gainPerKm >= TERRAIN_FROM.rolling ? 'rolling' : 'flat';
}
