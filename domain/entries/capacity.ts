// How many places a round can give.
import { sumOf } from '../lists';
import { leadingRound, roundStatus } from '../rounds';
import type { Round } from '../schemas/round';
import { placesHeldBy, type Counts } from './counts';
import type { EntryRecord } from './entryRecord';
import { findRound, poolOf, type Guidelines, type Pool } from './guidelines';

export interface Supply {
  guidelines: Pick<Guidelines, 'drawnAt'>;
  counts: Counts;
  now: number;
}
type CappedPool = Pick<Pool, 'id' | 'capacity' | 'rounds'>;

/** Nobody here learns what a round that is entered elsewhere has left, so its quota stays set aside. */
function isSetAside({ guidelines, now }: Supply, round: Round | undefined): boolean {
  if (!round || round.quota === null) return false;
  if (round.method === 'lottery') return !guidelines.drawnAt[round.id];
  return round.method === 'elsewhere' || roundStatus(round, now) !== 'closed';
}

const quotaLeft = ({ counts }: Supply, pool: CappedPool, round: Round | undefined) =>
  round ? Math.max((round.quota ?? Infinity) - counts.of(pool.id, round.id).held, 0) : Infinity;

/** The capacity less what is held, and less what is set aside for other rounds. */
function capacityLeft(supply: Supply, pool: CappedPool, round: Round | undefined): number {
  // Where quotas add up to more than the capacity, the round that is listed first has its own in full.
  const others =
    round && isSetAside(supply, round) ? pool.rounds.slice(0, pool.rounds.indexOf(round)) : pool.rounds;
  const setAside = sumOf(others, (other) => (isSetAside(supply, other) ? quotaLeft(supply, pool, other) : 0));
  const held = sumOf(supply.counts.inPool(pool.id), (count) => count.held);
  return Math.max((pool.capacity ?? Infinity) - held - setAside, 0);
}

/** For a draw, and for those who wait. Infinity where nothing caps it. */
export function freePlaces(supply: Supply, pool: CappedPool, roundId: string): number {
  const round = findRound(pool, roundId);
  return Math.min(capacityLeft(supply, pool, round), quotaLeft(supply, pool, round));
}

/** What is free once everybody who waits, in any round, has been served. */
export function placesForNewcomers(supply: Supply, pool: CappedPool, roundId: string): number {
  const queues = supply.counts.inPool(pool.id).filter(({ waiting }) => waiting > 0);
  if (queues.some((queue) => queue.roundId === roundId)) return 0;
  const round = findRound(pool, roundId);
  const ahead = queues.filter(
    (queue) => !isSetAside(supply, round) && !isSetAside(supply, findRound(pool, queue.roundId)),
  );
  const awaited = sumOf(ahead, (queue) => Math.min(queue.waiting, freePlaces(supply, pool, queue.roundId)));
  const left = capacityLeft(supply, pool, round) - awaited;
  return Math.max(Math.min(left, quotaLeft(supply, pool, round)), 0);
}

/** What a list shows as places left. Undefined unless the leading round gives a limited number, first come. */
export function placesInLeadingRound(supply: Supply, pool: CappedPool): number | undefined {
  const round = leadingRound(pool.rounds, supply.now);
  if (round?.method !== 'first_come' || roundStatus(round, supply.now) === 'closed') return undefined;
  const places = placesForNewcomers(supply, pool, round.id);
  return Number.isFinite(places) ? places : undefined;
}

/**
 * Whether a place that is released in one round can go to somebody who waits in another, as a freed one would. A
 * successor is counted in its own round only once it has paid, so that round must have no quota to pass meanwhile.
 */
export const canPassBetween = (supply: Supply, pool: CappedPool, fromId: string, toId: string): boolean =>
  fromId === toId ||
  (!isSetAside(supply, findRound(pool, fromId)) && (findRound(pool, toId)?.quota ?? null) === null);

type Claim = Pick<EntryRecord, 'poolId' | 'roundId' | 'places'>;

/** Whether places can be taken now. Those of the entries that are given up for them go to their member first. */
export function hasRoomFor(
  { guidelines, counts, now }: Supply & { guidelines: Guidelines },
  claim: Claim,
  givenUp: readonly EntryRecord[] = [],
): boolean {
  const own = givenUp.filter(({ poolId, roundId }) => poolId === claim.poolId && roundId === claim.roundId);
  if (claim.places <= sumOf(own, placesHeldBy)) return true;
  const supply = { guidelines, counts: counts.without(givenUp), now };
  return claim.places <= placesForNewcomers(supply, poolOf(guidelines, claim), claim.roundId);
}

/** A group that is larger than all that its round can ever give would block the queue behind it. */
export function couldEverFit(guidelines: Guidelines, claim: Claim): boolean {
  const pool = poolOf(guidelines, claim);
  const quota = findRound(pool, claim.roundId)?.quota;
  return claim.places <= Math.min(pool.capacity ?? Infinity, quota ?? Infinity);
}

/** A pool over all its rounds. `lapsed` are among `held`: their time has run out, but that is not stored yet. */
export type PoolTotals = Record<'held' | 'waiting' | 'lapsed', number>;

/** For showing places left. A place that has lapsed is free at once, unless somebody waits for it. */
export const takenPlaces = ({ held, waiting, lapsed }: PoolTotals): number =>
  held - Math.max(lapsed - waiting, 0);
