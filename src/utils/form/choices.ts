// The distance and the round of a drafted entry: what was chosen, or else the only or the leading one.
import { roundBarrier } from '@domain/entryBarrier';
import { leadingRound, roundsFor, roundsOf, servesDistance } from '@domain/rounds';
import type { Entry } from '@domain/schemas/entry';
import type { Race, RaceDistance } from '@domain/schemas/race';
import type { Round } from '@domain/schemas/round';

/** Those in which it can be entered here, now or once they open. */
export const comingRounds = (race: Race, distance: RaceDistance, now: number): Round[] =>
  roundsFor(race, distance.id).filter((round) =>
    [null, 'opening_soon'].includes(roundBarrier(race, round, distance, now)),
  );

interface RoundChoice {
  roundId?: string;
  /** An entry that is being changed keeps its round wherever that serves the distance. */
  changed?: Pick<Entry, 'roundId'>;
  now: number;
}

export function distanceRound(
  race: Race,
  distance: RaceDistance | undefined,
  { roundId, changed, now }: RoundChoice,
) {
  const all = distance ? roundsFor(race, distance.id) : roundsOf(race);
  const coming = (distance ? [distance] : race.distances).flatMap((each) => comingRounds(race, each, now));
  const rounds = coming.length > 0 ? coming : all;
  return (
    all.find(({ id }) => id === changed?.roundId) ??
    rounds.find(({ id }) => id === roundId) ??
    leadingRound(rounds, now)
  );
}

export function onlyDistance(race: Race, roundId: string | undefined, now: number): RaceDistance | undefined {
  const round = roundsOf(race).find(({ id }) => id === roundId);
  const open = race.distances.filter(
    (distance) =>
      comingRounds(race, distance, now).length > 0 && (!round || servesDistance(round, distance.id)),
  );
  return [race.distances, open].find(({ length }) => length === 1)?.[0];
}
