import { sql } from 'drizzle-orm';
import { takenPlaces } from '@domain/entries/capacity';
import { isoInstant } from '@domain/time';
import { batched } from '../../core/batching';
import { prepared, sendForRow } from '../../db/pipelined';
import type { Runtime } from '../../db/runtime';
import { fullPools, POOL_TOTALS, type PoolRow } from '../entries/places';
import { booksNearQuotas, placesAfterQuotas } from '../entries/quotas';
import { readerOf } from './lentConnection';

/** A pool whose places a reply shows, or depends on. */
export interface ShownPool {
  id: string;
  /** Its book, where its race's rounds have quotas. */
  quotaBookId: string | undefined;
}

/** What a reply never takes from memory. */
export interface LiveFacts {
  revision: number;
  /** Places held, by pool. A pool left out holds none. */
  held: ReadonlyMap<string, number>;
  /** Places left, by pool, where quotas decide them. */
  afterQuotas: ReadonlyMap<string, number>;
}

interface FactsRow {
  revision: number;
  totals?: PoolRow[] | null;
}

const REVISION = sql`select (select to_json(coalesce(max(revision), 0)) from catalogue_changes) as revision`;
const READ_REVISION = prepared('read_revision', REVISION);
const READ_FACTS = prepared(
  'read_live_facts',
  sql`${REVISION}, json_agg(pool) as totals from (${POOL_TOTALS}) as pool`,
);

/** Requests that arrive together share their queries. Each joins only queries that have not begun. */
export function createFactReaders({ db, clock }: Runtime) {
  return {
    readFacts: batched(async (requests: ShownPool[][]): Promise<LiveFacts[]> => {
      const pools = requests.flat();
      const values = { poolIds: [...new Set(pools.map(({ id }) => id))], now: isoInstant(clock.now()) };
      const statement = pools.length > 0 ? READ_FACTS : READ_REVISION;
      const { revision, totals } = await sendForRow<FactsRow>(readerOf(db), statement, values);
      const held = new Map(totals?.map((pool) => [pool.id, takenPlaces(pool)]));
      const books = new Set(
        pools.flatMap(({ id, quotaBookId }) => (quotaBookId && held.has(id) ? quotaBookId : [])),
      );
      const afterQuotas = await placesAfterQuotas(readerOf(db), [...books], clock.now());
      return requests.map(() => ({ revision, held, afterQuotas }));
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
