/** Distances have four decimals, so they are whole numbers in this unit and divide without error. */
const UNITS_A_KM = 10_000;

/** 10 km on a loop of 2.1 km is 4 laps and 1.6 km. */
export function lapsToCover(targetKm: number, lapKm: number): { laps: number; restKm: number } {
  const target = Math.round(targetKm * UNITS_A_KM);
  const lap = Math.round(lapKm * UNITS_A_KM);
  return { laps: Math.floor(target / lap), restKm: (target % lap) / UNITS_A_KM };
}
