import { and, eq, gte, isNull } from 'drizzle-orm';
import type { EntryBook } from '@domain/entries/book';
import { freePlaces } from '@domain/entries/capacity';
import { whyNotDraw } from '@domain/entries/draw';
import { bookIdOf } from '@domain/entries/entryRecord';
import { findRound } from '@domain/entries/guidelines';
import type { Round } from '@domain/schemas/round';
import { epochMs, tokyoDate } from '@domain/time';
import { orNotFound } from '../../core/refusal';
import { races } from '../../db/tables/catalogue';
import { draws, placeCounts } from '../../db/tables/entries';
import { raceRounds } from '../../db/tables/rounds';
import { readBooks } from '../entries/readBooks';
import type { Storage } from '../entries/readEntries';

/** For each distance of a round. */
export const roundFigures = (book: EntryBook, round: Round) =>
  book.guidelines.pools
    .filter((pool) => findRound(pool, round.id))
    .map((pool) => ({ pool, ...book.counts.of(pool.id, round.id), free: freePlaces(book, pool, round.id) }));

/** Closed lotteries with applications, that no result time still to come will draw. */
export async function drawsDue(storage: Storage) {
  const { db, clock } = storage;
  const undrawn = await db
    .selectDistinct({ raceId: races.id, raceName: races.name, roundId: raceRounds.id })
    .from(raceRounds)
    .innerJoin(races, eq(races.id, raceRounds.raceId))
    .innerJoin(placeCounts, and(eq(placeCounts.roundId, raceRounds.id), gte(placeCounts.applied, 1)))
    .leftJoin(draws, eq(draws.roundId, raceRounds.id))
    .where(and(isNull(draws.drawnAt), gte(races.raceDate, tokyoDate(clock.now()))));
  const books = await readBooks(db, undrawn.map(bookIdOf), clock.now());
  return undrawn.flatMap((due) => {
    const { guidelines, now } = orNotFound(books.get(bookIdOf(due)));
    const round = findRound(guidelines, due.roundId);
    const isDue = round && epochMs(round.resultAt ?? 0) <= now && !whyNotDraw(guidelines, round, now);
    return isDue ? [{ ...due, round }] : [];
  });
}
