// A lottery can leave 100,000 in one queue, and counting those ahead for each of them would stall the database. So a
// queue is read once for all the entries at hand, and a long one is remembered until it moves.
import { sql } from 'drizzle-orm';
import type { EntryBook } from '@domain/entries/book';
import type { EntryRecord } from '@domain/entries/entryRecord';
import type { Database } from '../../db/database';
import { bisect } from '../search/keywords/bisect';

const LONG_QUEUE = 100;
const MOST_REMEMBERED = 50;

type Remembered = Map<string, { version: string; numbers: Promise<number[]> }>;
const rememberedByDatabase = new WeakMap<Database, Remembered>();

async function readQueue(db: Database, { poolId, roundId }: EntryRecord): Promise<number[]> {
  const { rows } = await db.execute<{ numbers: number[] | null }>(sql`
    select json_agg(queue_number order by queue_number) as numbers from entries
    where status = 'waitlisted' and pool_id = ${poolId} and round_id = ${roundId}`);
  return rows[0]?.numbers ?? [];
}

/** For one reading of entries. A position counts from 1, and is null for an entry that does not wait. */
export function waitingPositions(db: Database) {
  const longQueues: Remembered = rememberedByDatabase.get(db) ?? new Map();
  rememberedByDatabase.set(db, longQueues);
  const shortQueues: Remembered = new Map();

  function queueOf(book: EntryBook, entry: EntryRecord): Promise<number[]> {
    const { waiting } = book.counts.of(entry.poolId, entry.roundId);
    const queues = waiting < LONG_QUEUE ? shortQueues : longQueues;
    const [key, version] = [
      `${entry.poolId}\n${entry.roundId}`,
      `${waiting} ${book.numbers.lastQueueNumber}`,
    ];
    const known = queues.get(key);
    if (known?.version === version) return known.numbers;
    if (queues.size >= MOST_REMEMBERED) queues.clear();
    const numbers = readQueue(db, entry);
    queues.set(key, { version, numbers });
    numbers.catch(() => queues.delete(key));
    return numbers;
  }

  return async (book: EntryBook, entry: EntryRecord): Promise<number | null> => {
    if (entry.status !== 'waitlisted') return null;
    const numbers = await queueOf(book, entry);
    return 1 + bisect(numbers.length, (index) => (numbers[index] ?? 0) < (entry.queueNumber ?? 0));
  };
}
