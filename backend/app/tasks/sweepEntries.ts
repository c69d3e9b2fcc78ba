import { and, eq, gt, isNull, lt, lte, or } from 'drizzle-orm';
import { nextToDraw } from '@domain/entries/draw';
import { bookIdOf } from '@domain/entries/entryRecord';
import { isoInstant } from '@domain/time';
import { inChunks, type Database } from '../db/database';
import { isLockTimeout } from '../db/outage';
import { draws, entries, placeCounts } from '../db/tables/entries';
import { raceRounds } from '../db/tables/rounds';
import { drawDueRounds, forgetEmptyDraws } from '../services/entries/drawing';
import { hasQueuesToTend } from '../services/entries/lockedBook';
import { readBooks } from '../services/entries/readBooks';
import type { Storage } from '../services/entries/readEntries';

/** The books in which somebody waits, a place is released or a lottery is not drawn yet. */
async function watchedBookIds(db: Database, now: number): Promise<string[]> {
  const hoping = await db
    .selectDistinct({ id: placeCounts.bookId })
    .from(placeCounts)
    .where(or(gt(placeCounts.waiting, 0), gt(placeCounts.applied, 0), gt(placeCounts.released, 0)));
  const undrawn = await db
    .selectDistinct({ raceId: raceRounds.raceId })
    .from(raceRounds)
    .leftJoin(draws, eq(draws.roundId, raceRounds.id))
    .where(
      and(eq(raceRounds.method, 'lottery'), lte(raceRounds.resultAt, isoInstant(now)), isNull(draws.drawnAt)),
    );
  return [...hoping.map(({ id }) => id), ...undrawn.map(bookIdOf)];
}

/**
 * Does what the clock has brought about in books that nobody has touched since: expiries, offers and draws. A book at
 * a time, so that entering never waits long and one that fails holds up no other.
 */
export async function sweepEntries(storage: Storage): Promise<void> {
  const { db, clock } = storage;
  const now = clock.now();
  await forgetEmptyDraws(storage);
  const due = await db
    .selectDistinct({ id: entries.bookId })
    .from(entries)
    .where(lt(entries.dueAt, isoInstant(now)));
  const behind = new Set(due.map(({ id }) => id));
  for (const bookIds of inChunks(await watchedBookIds(db, now))) {
    for (const [id, book] of await readBooks(db, bookIds, now))
      if (hasQueuesToTend(book) || nextToDraw(book.guidelines, now)) behind.add(id);
  }

  const failures: unknown[] = [];
  for (const bookId of behind) await drawDueRounds(storage, bookId).catch((error) => failures.push(error));
  // Another process is at work on that book, and whatever it leaves is there for the next sweep.
  const failure = failures.find((error) => !isLockTimeout(error));
  if (failure) throw failure;
}
