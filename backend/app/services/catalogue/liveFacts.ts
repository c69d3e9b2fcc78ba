import { sql } from 'drizzle-orm';
import { isoInstant } from '@domain/time';
import { batched } from '../../core/batching';
import { prepared, sendForRow } from '../../db/pipelined';
import type { Runtime } from '../../db/runtime';
import { fullPools, HELD_PLACES } from '../entries/places';
import { readerOf } from './lentConnection';

/** What a reply never takes from memory. */
export interface LiveFacts {
  revision: number;
  /** Places held, by pool. A pool left out holds none. */
  held: Partial<Record<string, number>>;
}

const READ_FACTS = prepared(
  'read_live_facts',
  sql`
    select json_build_object(
      'revision', (select coalesce(max(revision), 0) from catalogue_changes),
      'held', coalesce(json_object_agg(id, held), '{}')
    ) as facts from (${HELD_PLACES}) as places`,
);

/** Requests that arrive together share their queries. Each joins only queries that have not begun. */
export function createFactReaders({ db, clock }: Runtime) {
  return {
    readFacts: batched(async (requests: string[][]): Promise<LiveFacts[]> => {
      const values = { poolIds: [...new Set(requests.flat())], now: isoInstant(clock.now()) };
      const { facts } = await sendForRow<{ facts: LiveFacts }>(readerOf(db), READ_FACTS, values);
      return requests.map(() => facts);
    }),

    readFullPools: batched(async (requests: void[]) => {
      const full = await fullPools(readerOf(db), clock.now());
      return requests.map(() => full);
    }),
  };
}
