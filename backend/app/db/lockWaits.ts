// A transaction that waits for a lock keeps its connection. If any number of them could wait, an import that has
// locked a few races would take every connection, and stall the rest of the site.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Database } from './database';
import { isLockTimeout } from './outage';
import { allInOrder, prepared, send } from './pipelined';

const PAUSE_MS = 100;
const MAX_TRIES = 50;

const HURRY = prepared('hurry', sql`set local lock_timeout = 5`);
const RELAX = prepared('relax', sql`set local lock_timeout to default`);

/** Sends, at once and in order, the statements with which a transaction takes its first lock. */
export type TakeLock = (tx: Database, lock: () => Promise<unknown>) => Promise<unknown>;

const waiting: TakeLock = (_, lock) => lock();
const hurrying: TakeLock = (tx, lock) => allInOrder([send(tx, HURRY), lock(), send(tx, RELAX)]);

/** Lets `most` transactions wait in the database. Any other that finds its lock taken ends, and is tried again. */
export function limitLockWaits(most: number) {
  let mayBeWaiting = 0;
  return async <Result>(transaction: (takeLock: TakeLock) => Promise<Result>): Promise<Result> => {
    for (let tries = 1; mayBeWaiting >= most; tries += 1) {
      let hasLock = false;
      try {
        return await transaction((tx, lock) => hurrying(tx, lock).then(() => (hasLock = true)));
      } catch (error) {
        if (hasLock || !isLockTimeout(error) || tries === MAX_TRIES) throw error;
      }
      await sleep(PAUSE_MS);
    }
    mayBeWaiting += 1;
    return transaction(waiting).finally(() => (mayBeWaiting -= 1));
  };
}
