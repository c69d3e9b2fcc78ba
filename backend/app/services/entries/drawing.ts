// A draw is one transaction under its race's lock: it happens once however many processes try, and a kill undoes it whole.
import { hash, randomBytes } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { and, eq, sql } from 'drizzle-orm';
import { nextToDraw, whyNotDraw } from '@domain/entries/draw';
import { bookIdOf } from '@domain/entries/entryRecord';
import { findRound, raceGuidelines } from '@domain/entries/guidelines';
import { rejected, Rejection } from '@domain/entries/rejection';
import { ticketText } from '@domain/entries/ticket';
import type { Draw } from '@domain/schemas/entry';
import { orNotFound } from '../../core/refusal';
import { inChunks, type Database } from '../../db/database';
import { draws, entries } from '../../db/tables/entries';
import { raceRounds } from '../../db/tables/rounds';
import { changeBook } from './changeBook';
import { giveOutcomes, type Ticket } from './drawOutcomes';
import { ENTRIES_AT_A_TIME, type LockedBook } from './lockedBook';
import type { Storage } from './readEntries';

export interface DrawResult {
  won: number;
  lost: number;
}

async function drawRow(db: Database, roundId: string) {
  const { seed, drawnAt, isOrganisersList } = draws;
  const find = async () =>
    (await db.select({ seed, drawnAt, isOrganisersList }).from(draws).where(eq(draws.roundId, roundId)))[0];
  const stored = await find();
  if (stored) return stored;
  await db
    .insert(draws)
    .values({ roundId, seed: randomBytes(32).toString('hex') })
    .onConflictDoNothing();
  return orNotFound(await find());
}

async function lotteryBookId(db: Database, roundId: string): Promise<string> {
  const isLottery = and(eq(raceRounds.id, roundId), eq(raceRounds.method, 'lottery'));
  const [round] = await db.select({ raceId: raceRounds.raceId }).from(raceRounds).where(isLottery);
  return bookIdOf(orNotFound(round));
}

/** The order that was last asked for. It never changes, and everybody in a large draw asks for it on the same day. */
let lastOrder: { seed: string; order: number[] | null } | undefined;

async function drawnOrderOf(db: Database, roundId: string, seed: string) {
  if (lastOrder?.seed === seed) return lastOrder.order;
  const [row] = await db.select({ order: draws.drawnOrder }).from(draws).where(eq(draws.roundId, roundId));
  lastOrder = { seed, order: row?.order ?? null };
  return lastOrder.order;
}

export async function describeDraw({ db }: Storage, roundId: string): Promise<Draw> {
  await lotteryBookId(db, roundId);
  const { seed, drawnAt, isOrganisersList } = await drawRow(db, roundId);
  return {
    seedHash: hash('sha256', seed),
    seed: drawnAt && seed,
    order: drawnAt === null ? null : await drawnOrderOf(db, roundId, seed),
    drawnAt,
    isOrganisersList,
  };
}

/** They are sorted in piles by their first byte, so that other requests get their turns in between. */
async function inDrawnOrder(tickets: Ticket[], seed: string): Promise<Ticket[]> {
  const piles = Array.from({ length: 256 }, (): (Ticket & { digest: string })[] => []);
  for (const chunk of inChunks(tickets, ENTRIES_AT_A_TIME)) {
    for (const ticket of chunk) {
      const digest = hash('sha256', ticketText(seed, ticket.number));
      piles[parseInt(digest.slice(0, 2), 16)]?.push({ ...ticket, digest });
    }
    await nextTurn();
  }
  for (const pile of piles) {
    pile.sort((a, b) => (a.digest < b.digest ? -1 : 1));
    await nextTurn();
  }
  return piles.flat();
}

const listRejection = (ja: string, en: string) => new Rejection('invalid', { ja, en }, 'winners');

function unknownWinners(winners: ReadonlySet<number>, tickets: Ticket[]): Rejection | null {
  const known = new Set(tickets.map(({ number }) => number));
  const unknown = [...winners].filter((number) => !known.has(number));
  const some = unknown.slice(0, 10).join(', ') + (unknown.length > 10 ? ' …' : '');
  return unknown.length > 0
    ? listRejection(
        `この受付にない申込番号です: ${some}`,
        `These are not applications in this round: ${some}`,
      )
    : null;
}

async function draw(locked: LockedBook, roundId: string, winners?: ReadonlySet<number>) {
  const { book, tx, write } = locked;
  const { race, drawnAt } = book.guidelines;
  const round = findRound(book.guidelines, roundId);
  if (!race || !round) return rejected('not_found');
  const obstacle = whyNotDraw(book.guidelines, round, book.now);
  if (obstacle) return obstacle;

  const { seed } = await drawRow(tx, roundId);
  await write();
  const applications = await tx
    .select({ id: entries.id, number: entries.applicationNumber, poolId: entries.poolId })
    .from(entries)
    .where(
      and(
        eq(entries.bookId, bookIdOf({ raceId: race.id })),
        eq(entries.roundId, roundId),
        eq(entries.status, 'applied'),
      ),
    );
  const drawn = await inDrawnOrder(applications as Ticket[], seed);
  const unknown = winners && unknownWinners(winners, drawn);
  if (unknown) return unknown;
  const isListed = ({ number }: Ticket) => winners?.has(number) ?? true;
  const order = [...drawn.filter(isListed), ...drawn.filter((ticket) => !isListed(ticket))];

  const won = await giveOutcomes(locked, roundId, order, isListed);
  if (winners && won < winners.size)
    return listRejection(
      '当選者が定員または募集人数を超えています',
      'The list has more winners than there are places',
    );

  const drawnOrder = order.map(({ number }) => number);
  await tx
    .update(draws)
    .set({ drawnAt: book.instant, drawnOrder, isOrganisersList: winners !== undefined })
    .where(eq(draws.roundId, roundId));
  book.guidelines = raceGuidelines(race, { ...drawnAt, [roundId]: book.instant });
  return { won, lost: order.length - won };
}

/** For an editor, once the round has closed. With `winners`, those application numbers win in place of the seed's. */
export const drawRound = async (
  storage: Storage,
  roundId: string,
  winners?: readonly number[],
): Promise<DrawResult> =>
  changeBook(storage, await lotteryBookId(storage.db, roundId), (_, locked) =>
    draw(locked, roundId, winners && new Set(winners)),
  );

/** Draws the book's lotteries whose result time has come, each in a transaction of its own. */
export async function drawDueRounds(storage: Storage, bookId: string): Promise<void> {
  const hasDrawn = await changeBook(storage, bookId, (book, locked) => {
    const round = nextToDraw(book.guidelines, book.now);
    return round && draw(locked, round.id);
  });
  if (hasDrawn) await drawDueRounds(storage, bookId);
}

/** A draw among nobody binds nobody. It is forgotten if its round is given new dates, as after a mistyped year. */
export async function forgetEmptyDraws({ db }: Storage): Promise<void> {
  await db.execute(sql`
    delete from draws using race_rounds
    where race_rounds.id = round_id and least(closes_at, result_at) > drawn_at and drawn_order = '[]'`);
}
