import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { expireOverdue, isOverdue, lockRosters, rostersOfListings } from './rosters';

export const distancePool = (distanceId: string) => `distance:${distanceId}`;
export const eventPool = (eventId: string) => `event:${eventId}`;

/** A place is held by a paid entry, or a pending one that is not overdue, whether or not a sweep has run. */
const poolsAt = (now: number) => sql`
  select id, (held - coalesce(overdue.places, 0))::int as held
  from pools left join (
    select pool_id, count(*) as places from entries where ${isOverdue(now)} group by pool_id
  ) as overdue on overdue.pool_id = pools.id`;

/** Places held in each pool. A pool that never had an entry is left out. */
export async function heldPlaces(db: Database, poolIds: readonly string[], now: number) {
  const { rows } = await db.execute<{ id: string; held: number }>(
    sql`${poolsAt(now)} where id = any(${sql.param(poolIds)}::text[])`,
  );
  return new Map(rows.map(({ id, held }) => [id, held]));
}

/** The pools that entries have filled. */
export async function fullPools(db: Database, now: number): Promise<Set<string>> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select id from (${poolsAt(now)}) as pool
    where held >= case split_part(id, ':', 1)
      when 'event' then (select capacity from events where events.id = substr(pool.id, length('event:') + 1))
      else (select capacity from race_distances as d where d.id = substr(pool.id, length('distance:') + 1))
    end`);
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
