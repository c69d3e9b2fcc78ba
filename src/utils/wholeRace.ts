import type { Race } from '@domain/schemas/race';

/** A search's row shows only the distances that meet its filters. Anywhere else the race needs them all. */
export const wholeRace = ({ allDistances, ...race }: Race): Race => ({
  ...race,
  distances: allDistances ?? race.distances,
});
