export interface Position {
  lat: number;
  lng: number;
}

export const KM_A_DEGREE = 111.2;

/** How much shorter a degree of longitude is there than one of latitude. */
const shrinkAt = (lat: number): number => Math.cos((lat * Math.PI) / 180);

/** In a straight line, taking the earth for flat between them. Across Japan that is right to within 1%. */
export function kmBetween(a: Position, b: Position): number {
  const north = a.lat - b.lat;
  const east = (a.lng - b.lng) * shrinkAt((a.lat + b.lat) / 2);
  return Math.sqrt(north * north + east * east) * KM_A_DEGREE;
}

/** A listing is placed at a station or a town's office, so any finer figure would mislead. */
export const roughKm = (km: number): number => Math.round(km * 10) / 10;
