// The embedded database has one connection, which a large import's transaction holds for seconds. Meanwhile the
// import lends it to the reads that every search makes, so that search keeps answering.
import { setImmediate } from 'node:timers/promises';
import type { Database } from '../../db/database';
import type { Runtime } from '../../db/runtime';

const lent = new WeakMap<Database, Database>();

/** For one query that reads the catalogue's revision or the places held. Never for listings, which may be uncommitted. */
export const readerOf = (db: Database): Database => lent.get(db) ?? db;

/** `work` must not call markChanged: a revision that is seen before it is committed could be rolled back. */
export async function lendingConnection<Result>(
  { db, settings }: Runtime,
  tx: Database,
  work: () => Promise<Result>,
): Promise<Result> {
  if (settings.databaseUrl) return work();
  lent.set(db, tx);
  try {
    return await work();
  } finally {
    lent.delete(db);
    // Lets a read that has just been given the transaction run before it ends.
    await setImmediate();
  }
}
