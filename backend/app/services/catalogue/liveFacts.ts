import { batched } from '../../core/batching';
import { catalogueRevision } from '../../db/catalogueChanges';
import type { Runtime } from '../../db/runtime';
import { fullPools, heldPlaces } from '../entries/places';
import { readerOf } from './lentConnection';

/** What a reply never takes from memory. */
export interface LiveFacts {
  revision: number;
  /** Places held, by pool. A pool left out holds none. */
  held: ReadonlyMap<string, number>;
}

/** Requests that arrive together share their queries. Each joins only queries that have not begun. */
export function createFactReaders({ db, clock }: Runtime) {
  return {
    readFacts: batched(async (requests: string[][]): Promise<LiveFacts[]> => {
      const poolIds = [...new Set(requests.flat())];
      const [revision, held] = await Promise.all([
        catalogueRevision(readerOf(db)),
        poolIds.length > 0 ? heldPlaces(readerOf(db), poolIds, clock.now()) : new Map<string, number>(),
      ]);
      return requests.map(() => ({ revision, held }));
    }),

    readFullPools: batched(async (requests: void[]) => {
      const full = await fullPools(readerOf(db), clock.now());
      return requests.map(() => full);
    }),
  };
}
