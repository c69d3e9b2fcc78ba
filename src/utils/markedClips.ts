import { hasPlaceBy } from '@domain/clipMarks';
import type { ClipMarking } from '@domain/schemas/member';
import type { Race, RaceDistance } from '@domain/schemas/race';
import { epochMs } from '@domain/time';

export interface MarkedClip extends ClipMarking {
  race: Race;
  isWithdrawn: boolean;
}

/** The one that the member named, or the race's only one. */
export const markedDistance = ({ race: { distances }, distanceId }: MarkedClip): RaceDistance | undefined =>
  distances.length === 1 ? distances[0] : distances.find(({ id }) => id === distanceId);

export const markedDay = (clip: MarkedClip): string => markedDistance(clip)?.date ?? clip.race.raceDate;

/** The member has a place elsewhere or hopes for one, in a race that is still on. */
export const isEnteredByMark = ({ mark, race, isWithdrawn }: MarkedClip): boolean =>
  (mark === 'applied' || hasPlaceBy(mark)) && !race.disruption && !isWithdrawn;

/** When an application made elsewhere gets its answer, if the listing says. */
export function awaitedResultOf({ mark, race }: MarkedClip, now: number): number | undefined {
  const ahead = race.rounds.map(({ resultAt }) => epochMs(resultAt ?? 0)).filter((instant) => instant >= now);
  return mark === 'applied' && ahead.length > 0 ? Math.min(...ahead) : undefined;
}
