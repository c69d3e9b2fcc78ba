import { sql } from 'drizzle-orm';
import { isoInstant } from '@domain/time';
import type { Database } from '../../db/database';
import { prepared, send } from '../../db/pipelined';
import { expireOverdue, isOverdue, lockRosters, rostersOfListings } from './rosters';

export const distancePool = (distanceId: string) => `distance:${distanceId}`;
export const eventPool = (eventId: string) => `event:${eventId}`;

/** A place is held by a paid entry, or a pending one that is not overdue, whether or not a sweep has run. */
const POOLS_NOW = sql`
  select id, distance_id, event_id, (held - coalesce(overdue.places, 0))::int as held
  from pools left join (
    select pool_id, count(*) as places from entries where ${isOverdue(sql.placeholder('now'))} group by pool_id
  ) as overdue on overdue.pool_id = pools.id`;

/** Selects the `id` and `held` of the pools in the placeholder `poolIds`, at the placeholder `now`. */
export const HELD_PLACES = sql`${POOLS_NOW} where id = any(${sql.placeholder('poolIds')}::text[])`;
// Unnamed, since it also runs on connections that would keep a poor plan.
const READ_HELD = prepared('', HELD_PLACES);

/** Places held in each pool. A pool that never had an entry is left out. */
export async function heldPlaces(db: Database, poolIds: readonly string[], now: number) {
  const rows = await send<{ id: string; held: number }>(db, READ_HELD, { poolIds, now: isoInstant(now) });
  return new Map(rows.map(({ id, held }) => [id, held]));
}

const READ_FULL = prepared(
  'read_full_pools',
  sql`
    select id from (${POOLS_NOW}) as pool
    where held >= coalesce(
      (select capacity from race_distances where id = pool.distance_id),
      (select capacity from events where id = pool.event_id))`,
);

/** The pools that entries have filled. */
export async function fullPools(db: Database, now: number): Promise<Set<string>> {
  const rows = await send<{ id: string }>(db, READ_FULL, { now: isoInstant(now) });
  return new Set(rows.map(({ id }) => id));
}

/**
 * As `heldPlaces`, for a transaction that is about to cut capacities or delete listings: nobody enters these until
 * it ends. Call it once, before writing.
 */
export async function lockHeldPlaces(
  tx: Database,
  { distanceIds, eventIds }: { distanceIds: readonly string[]; eventIds: readonly string[] },
  now: number,
) {
  const rosterIds = rostersOfListings(sql.param(distanceIds), sql.param(eventIds));
  await lockRosters(tx, rosterIds);
  await expireOverdue(tx, rosterIds, now);
  return heldPlaces(tx, [...distanceIds.map(distancePool), ...eventIds.map(eventPool)], now);
}
