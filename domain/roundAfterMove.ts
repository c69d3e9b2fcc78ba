import { isOpenToAll, leadingRound } from './rounds';
import type { Entry } from './schemas/entry';
import type { Round } from './schemas/round';

/**
 * The round of an entry that moves to another distance, among the `rounds` that serve it. It keeps its own if it can.
 * Else it needs one that a newcomer could enter now, so that no change gets round a lottery.
 */
export function roundAfterMove(
  { roundId, status }: Pick<Entry, 'roundId' | 'status'>,
  rounds: readonly Round[],
  isBarred: (round: Round) => boolean,
  now: number,
): Round | undefined {
  const own = rounds.find(({ id }) => id === roundId);
  if (own || status === 'applied') return own;
  const open = rounds.filter(
    (round) => round.method === 'first_come' && isOpenToAll(round) && !isBarred(round),
  );
  return leadingRound(open, now);
}
