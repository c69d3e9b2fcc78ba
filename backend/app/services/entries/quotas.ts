// Places left in the races whose rounds have quotas, read without a lock.
import { sql } from 'drizzle-orm';
import { placesInLeadingRound } from '@domain/entries/capacity';
import { isoInstant } from '@domain/time';
import type { Database } from '../../db/database';
import { prepared, send } from '../../db/pipelined';
import { readBooks } from './readBooks';

/** By pool, what a newcomer can take in its leading round. It stands in place of the capacity less what is held. */
export async function placesAfterQuotas(db: Database, bookIds: readonly string[], now: number) {
  const books = [...(await readBooks(db, bookIds, now)).values()];
  return new Map(
    books.flatMap((book) =>
      book.guidelines.pools.flatMap((pool) => {
        const places = placesInLeadingRound(book, pool);
        return places === undefined ? [] : [[pool.id, places] as const];
      }),
    ),
  );
}

const READ_NEAR_QUOTAS = prepared(
  'read_books_near_quotas',
  sql`
    select distinct book_id as id from place_counts counts,
      lateral (select sum(quota) as quotas, min(quota) filter (where id = counts.round_id) as quota,
        max(coalesce(closes_at, 'infinity')) as closes_at
        from race_rounds where race_id = substr(counts.book_id, length('race:') + 1)) as rounds
    where quotas is not null and closes_at >= ${sql.placeholder('now')} and (waiting > 0 or held >= quota
      or quotas + (select sum(held) from place_counts where pool_id = counts.pool_id)
        >= (select capacity from race_distances where id = counts.distance_id))`,
);

/** The races still taking entries in which a quota could be what fills a round. It only narrows what is read. */
export const booksNearQuotas = async (db: Database, now: number): Promise<string[]> =>
  (await send<{ id: string }>(db, READ_NEAR_QUOTAS, { now: isoInstant(now) })).map(({ id }) => id);
