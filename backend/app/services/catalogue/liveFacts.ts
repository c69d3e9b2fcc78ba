import { sql } from 'drizzle-orm';
import { takenPlaces } from '@domain/entries/capacity';
import { isoInstant } from '@domain/time';
import { batched } from '../../core/batching';
import { prepared, sendForRow } from '../../db/pipelined';
import type { Runtime } from '../../db/runtime';
import { fullPools, POOL_TOTALS, type PoolRow } from '../entries/places';
import { BOOKS_WITH_QUOTAS, booksNearQuotas, placesAfterQuotas } from '../entries/quotas';
import { readerOf } from './lentConnection';

/** What a reply never takes from memory. */
export interface LiveFacts {
  revision: number;
  /** Places held, by pool. A pool left out holds none. */
  held: Partial<Record<string, number>>;
  /** Places left, by pool, where quotas decide them. */
  afterQuotas: ReadonlyMap<string, number>;
}

const READ_FACTS = prepared(
  'read_live_facts',
  sql`
    select (select to_json(coalesce(max(revision), 0)) from catalogue_changes) as revision,
      coalesce(json_agg(pool), '[]') as pools, to_json(array(${BOOKS_WITH_QUOTAS})) as books
    from (${POOL_TOTALS}) as pool`,
);

/** Requests that arrive together share their queries. Each joins only queries that have not begun. */
export function createFactReaders({ db, clock }: Runtime) {
  return {
    readFacts: batched(async (requests: string[][]): Promise<LiveFacts[]> => {
      const values = { poolIds: [...new Set(requests.flat())], now: isoInstant(clock.now()) };
      const { revision, pools, books } = await sendForRow<{
        revision: number;
        pools: PoolRow[];
        books: string[];
      }>(readerOf(db), READ_FACTS, values);
      const facts = {
        revision,
        held: Object.fromEntries(pools.map((pool) => [pool.id, takenPlaces(pool)])),
        afterQuotas: await placesAfterQuotas(readerOf(db), books, clock.now()),
      };
      return requests.map(() => facts);
    }),

    readFullPools: batched(async (requests: void[]) => {
      const now = clock.now();
      const [full, books] = await Promise.all([
        fullPools(readerOf(db), now),
        booksNearQuotas(readerOf(db), now),
      ]);
      for (const [pool, places] of await placesAfterQuotas(readerOf(db), books, now))
        if (places === 0) full.add(pool);
      return requests.map(() => full);
    }),
  };
}
