import type { DistanceBand } from './vocabulary';

export const HALF_MARATHON_KM = 21.0975;
export const MARATHON_KM = 42.195;

export function distanceBand(km: number): DistanceBand {
  if (km < 10) return 'under_10k';
  if (km < 20) return '10k';
  if (km < 25) return 'half';
  if (km < 42) return '30k';
  return km < 43 ? 'full' : 'ultra';
}

/** Results print a marathon as 42.19 or 42.2 km. A finish also counts as the listed distance that it is named after. */
export function finishedKm(resultKm: number, listedKm: number | null | undefined): number {
  const km = Math.max(resultKm, listedKm ?? 0);
  return Math.abs(km - MARATHON_KM) < 0.01 ? MARATHON_KM : km;
}
