// The distance and the round of a drafted entry: what was chosen, or else the only or the leading one.
import { roundBarrier } from '@domain/entryBarrier';
import { roundAfterMove } from '@domain/roundAfterMove';
import { leadingRound, roundsFor, roundsOf, servesDistance } from '@domain/rounds';
import type { Entry } from '@domain/schemas/entry';
import type { Race, RaceDistance } from '@domain/schemas/race';
import type { Round } from '@domain/schemas/round';

/** Those in which it can be entered here, now or once they open. */
export const comingRounds = (race: Race, distance: RaceDistance, now: number): Round[] =>
  roundsFor(race, distance.id).filter((round) =>
    [null, 'opening_soon'].includes(roundBarrier(race, round, distance, now)),
  );

type ChangedEntry = Pick<Entry, 'distanceId' | 'roundId' | 'status'>;

function roundOnceChanged(race: Race, distance: RaceDistance, changed: ChangedEntry, now: number) {
  const isBarred = (round: Round) => roundBarrier(race, round, distance, now) !== null;
  return roundAfterMove(changed, roundsFor(race, distance.id), isBarred, now);
}

/** All of them for a new entry. One that is being changed is offered only those that it may move to. */
export const offeredDistances = (race: Race, { changed, now }: RoundChoice): RaceDistance[] =>
  race.distances.filter(
    (distance) =>
      !changed || distance.id === changed.distanceId || roundOnceChanged(race, distance, changed, now),
  );

interface RoundChoice {
  roundId?: string;
  changed?: ChangedEntry;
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
    (changed && distance && roundOnceChanged(race, distance, changed, now)) ??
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
