// Places as they stand at an instant, read without a lock.
import { and, lt, sql } from 'drizzle-orm';
import { takenPlaces, type PoolTotals } from '@domain/entries/capacity';
import { isoInstant } from '@domain/time';
import { isAmong, type Database } from '../../db/database';
import { prepared, send } from '../../db/pipelined';
import { entries } from '../../db/tables/entries';
import { catchUpBook } from './changeBook';
import { lockBooks } from './readBooks';

const NOW = sql.placeholder('now');

const totalsOf = (pools: unknown) => sql`
  select pool_id as id, max(distance_id) as distance_id, max(event_id) as event_id, sum(held)::int as held,
    sum(waiting)::int as waiting, coalesce(max(lapsed.places), 0)::int as lapsed
  from place_counts left join (
    select pool_id, sum(places - borrowed_places) as places from entries
    where due_at < ${NOW} and held_until < ${NOW} group by pool_id
  ) as lapsed using (pool_id)
  where ${pools} group by pool_id`;

export type PoolRow = PoolTotals & { id: string };

/** Selects a PoolRow for each pool in the placeholder `poolIds`, at the placeholder `now`. */
export const POOL_TOTALS = totalsOf(sql`pool_id = any(${sql.placeholder('poolIds')}::text[])`);

const READ_FILLED = prepared(
  'read_filled_pools',
  sql`
    select * from (
      select *, coalesce(
        (select capacity from race_distances where id = pool.distance_id),
        (select capacity from events where id = pool.event_id)) as capacity
      from (${totalsOf(sql`true`)}) as pool
    ) as capped where held + waiting >= capacity`,
);

/** The pools that entries have filled. */
export async function fullPools(db: Database, now: number): Promise<Set<string>> {
  const rows = await send<PoolRow & { capacity: number }>(db, READ_FILLED, { now: isoInstant(now) });
  return new Set(rows.filter((row) => takenPlaces(row) >= row.capacity).map(({ id }) => id));
}

/** For a transaction that is about to edit listings: nobody enters these books until it ends. Call it once, before writing. */
export async function lockForEditing(tx: Database, bookIds: readonly string[], now: number): Promise<void> {
  await lockBooks(tx, bookIds);
  const behind = await tx
    .selectDistinct({ bookId: entries.bookId })
    .from(entries)
    .where(and(lt(entries.dueAt, isoInstant(now)), isAmong(entries.bookId, bookIds)));
  for (const { bookId } of behind) await catchUpBook({ db: tx, clock: { now: () => now } }, bookId);
}
