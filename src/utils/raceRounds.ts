// Which of a race's rounds a screen speaks of. Worked out from the instants, never from `status`, which ages in the cache.
import { closesSoon, isOpenToAll, leadingRound, opensSoon, roundsServing, roundStatus } from '@domain/rounds';
import type { Race } from '@domain/schemas/race';
import type { Round } from '@domain/schemas/round';
import { endOfTokyoDay, epochMs } from '@domain/time';
import type { WindowStatus } from '@domain/vocabulary';

export type RoundEnd = 'opening' | 'closing';

export const instantOfEnd = (round: Round | undefined, end: RoundEnd): number =>
  epochMs((end === 'opening' ? round?.opensAt : round?.closesAt) ?? Infinity);

/** A search's row has only the distances that matched, and only their rounds count. */
const shownRounds = (race: Race): Round[] => roundsServing(race.rounds, race.distances);

export const leadingRoundOf = (race: Race, now: number): Round | undefined =>
  leadingRound(shownRounds(race), now);

/** The first of the rounds that put it in "Opening soon" or "Closing soon". */
export const roundSoon = (race: Race, end: RoundEnd, now: number): Round | undefined =>
  shownRounds(race)
    .filter((round) => (end === 'opening' ? opensSoon : closesSoon)(round, now))
    .sort(
      (a, b) =>
        instantOfEnd(a, end) - instantOfEnd(b, end) || Number(isOpenToAll(b)) - Number(isOpenToAll(a)),
    )[0];

export function statusIn(race: Race, round: Round | undefined, now: number): WindowStatus {
  if (now > endOfTokyoDay(race.raceDate)) return 'closed';
  return round ? roundStatus(round, now) : 'unannounced';
}

/** The end of a round that is waited for. One that stays open until it is full has no closing to count down to. */
export function nextEndOf(round: Round, now: number): { end: RoundEnd; at: number } | null {
  const end = roundStatus(round, now) === 'opening_soon' ? 'opening' : 'closing';
  const at = instantOfEnd(round, end);
  const isUndated = end === 'closing' && round.closesWhenFull && !closesSoon(round, now);
  return at < now || at === Infinity || isUndated ? null : { end, at };
}

export const roundInstants = ({ rounds }: Race) =>
  rounds.flatMap(({ opensAt, closesAt }) => [opensAt, closesAt]);

/** One first-come window for anybody, which needs no timeline. */
export const hasPlainEntry = ({ rounds }: Race): boolean =>
  rounds.length <= 1 &&
  rounds.every((round) => round.method !== 'lottery' && isOpenToAll(round) && round.quota === null);
