import { batched } from '../../core/batching';
import { catalogueRevision } from '../../db/catalogueChanges';
import type { Runtime } from '../../db/runtime';
import { heldPlaces } from '../entries/places';
import { readerOf } from './lentConnection';

/** What a reply never takes from memory. */
export interface LiveFacts {
  revision: number;
  /** Places held, by pool. A pool left out holds none. */
  held: ReadonlyMap<string, number>;
}

/** Requests that arrive together share one query. Each joins only a query that has not begun. */
export const createFactReader = ({ db, clock }: Runtime): ((poolIds: string[]) => Promise<LiveFacts>) =>
  batched(async (requests: string[][]) => {
    const poolIds = [...new Set(requests.flat())];
    const [revision, held] = await Promise.all([
      catalogueRevision(readerOf(db)),
      heldPlaces(readerOf(db), poolIds, clock.now()),
    ]);
    return requests.map(() => ({ revision, held }));
  });
