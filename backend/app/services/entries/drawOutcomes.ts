// Gives each application of a draw its outcome, a few thousand at a time.
import { freePlaces } from '@domain/entries/capacity';
import { fitsInDraw, lose, win } from '@domain/entries/draw';
import type { EntryRecord } from '@domain/entries/entryRecord';
import { inChunks } from '../../db/database';
import { ENTRIES_AT_A_TIME, type LockedBook } from './lockedBook';

export interface Ticket {
  id: string;
  number: number;
  poolId: string;
}

interface Drawn extends Ticket {
  /** Its place in the queue, should it lose and wait. */
  queueNumber: number;
}

/** The database writes one chunk and reads the next while this process decides another. */
async function decideEach(
  locked: LockedBook,
  tickets: Drawn[],
  decide: (entry: EntryRecord, ticket: Drawn) => void,
) {
  const chunks = [...inChunks(tickets, ENTRIES_AT_A_TIME)];
  const read = (chunk: Drawn[] = []) => locked.readByIds(chunk.map(({ id }) => id));
  let stored = await read(chunks[0]);
  let writing = Promise.resolve();
  for (const [index, chunk] of chunks.entries()) {
    const underWay = Promise.all([read(chunks[index + 1]), writing]);
    // Should a decision throw, a failure of these is of no more interest.
    underWay.catch(() => undefined);
    await locked.include(stored);
    for (const ticket of chunk) decide(locked.book.get(ticket.id), ticket);
    writing = locked.write();
    writing.catch(() => undefined);
    locked.book.forgetEntries();
    [stored] = await underWay;
  }
  await writing;
}

/** `order` is the drawn order. Returns how many won: those that may, for as long as they fit. */
export async function giveOutcomes(
  locked: LockedBook,
  roundId: string,
  order: readonly Ticket[],
  mayWin: (ticket: Ticket) => boolean,
): Promise<number> {
  const { book } = locked;
  const firstQueueNumber = book.numbers.lastQueueNumber + 1;
  book.numbers.lastQueueNumber += order.length;
  let won = 0;
  const losers: Drawn[] = [];

  const drawn = order.map((ticket, rank): Drawn => ({ ...ticket, queueNumber: firstQueueNumber + rank }));
  for (const chunk of inChunks(drawn, 4 * ENTRIES_AT_A_TIME)) {
    const open = book.guidelines.pools
      .filter((pool) => freePlaces(book, pool, roundId) > 0)
      .map(({ id }) => id);
    const hopeful: Drawn[] = [];
    for (const ticket of chunk)
      (mayWin(ticket) && open.includes(ticket.poolId) ? hopeful : losers).push(ticket);
    await decideEach(locked, hopeful, (entry, { queueNumber }) => {
      if (!fitsInDraw(book, entry)) return lose(book, entry, queueNumber);
      won += 1;
      return win(book, entry);
    });
  }

  // In the order of applying, which is the order of their rows on the disk.
  losers.sort((a, b) => a.number - b.number);
  await decideEach(locked, losers, (entry, { queueNumber }) => lose(book, entry, queueNumber));
  return won;
}
