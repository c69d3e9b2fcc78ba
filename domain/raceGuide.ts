/** The headed sections of a race's guidelines (大会要項), in their order. Each is also the name of a race's field. */
export const GUIDE_SECTIONS = ['eligibility', 'reception', 'baggage', 'aid', 'access'] as const;

/** A recorded track is seldom the certified length, but one further off than this is another course. */
const LENGTH_TOLERANCE = 0.15;

export const fitsTrack = (distanceKm: number | null, trackKm: number): boolean =>
  distanceKm !== null && Math.abs(distanceKm - trackKm) <= distanceKm * LENGTH_TOLERANCE;

/** The distances that a track of this length is the course of: all of the nearest length. */
export function distancesOfTrack<Distance extends { distanceKm: number | null }>(
  distances: Distance[],
  trackKm: number,
): Distance[] {
  const gap = ({ distanceKm }: Distance) => Math.abs((distanceKm ?? Infinity) - trackKm);
  const least = Math.min(...distances.map(gap));
  return distances.filter((distance) => gap(distance) === least && fitsTrack(distance.distanceKm, trackKm));
}
