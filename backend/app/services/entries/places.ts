import { sql } from 'drizzle-orm';
import { isoInstant } from '@domain/time';
import type { Database } from '../../db/database';

export const distancePool = (distanceId: string) => `distance:${distanceId}`;
export const eventPool = (eventId: string) => `event:${eventId}`;

/** Places held in each pool, by paid entries and by pending ones that are not overdue. A pool left out holds none. */
export async function heldPlaces(db: Database, poolIds: readonly string[], now: number) {
  const { rows } = await db.execute<{ id: string; held: number }>(sql`
    select id, held - (
      select count(*)::int from entries
      where pool_id = pools.id and status = 'pending_payment' and payment_deadline < ${isoInstant(now)}
    ) as held
    from pools where id = any(${sql.param(poolIds)}::text[])`);
  return new Map(rows.map(({ id, held }) => [id, held]));
}
