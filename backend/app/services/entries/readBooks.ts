// A book's guidelines and counts, read in one statement, and the lock that every change to it takes.
import { sql } from 'drizzle-orm';
import { EntryBook, type StoredBook } from '@domain/entries/book';
import { eventGuidelines, raceGuidelines, type Guidelines } from '@domain/entries/guidelines';
import { isoInstant } from '@domain/time';
import type { Database } from '../../db/database';
import { rowReader, type JsonRow } from '../../db/jsonRows';
import { prepared, send, unprepared } from '../../db/pipelined';
import { events, raceDistances, races } from '../../db/tables/catalogue';
import { entryBooks, placeCounts } from '../../db/tables/entries';
import { raceQuestions, raceRounds } from '../../db/tables/rounds';

const RACE_IDS = sql`${sql.placeholder('raceIds')}::text[]`;
const EVENT_IDS = sql`${sql.placeholder('eventIds')}::text[]`;

/** The values of the statements here. */
export function listingsOf(bookIds: readonly string[]) {
  const idsAfter = (prefix: string) =>
    bookIds.filter((id) => id.startsWith(prefix)).map((id) => id.slice(prefix.length));
  return { raceIds: idsAfter('race:'), eventIds: idsAfter('event:') };
}

/**
 * It makes the rows that are new. They are taken in order, so that transactions cannot deadlock, and `where false`
 * takes the lock without writing a new version of the row.
 */
export const LOCK_BOOKS = prepared(
  'lock_books',
  sql`
    insert into entry_books (id)
    select 'race:' || id from races where id = any(${RACE_IDS})
    union all select 'event:' || id from events where id = any(${EVENT_IDS}) order by 1
    on conflict (id) do update set last_queue_number = 0 where false`,
);

export const lockBooks = (tx: Database, bookIds: readonly string[]) =>
  send(tx, unprepared(LOCK_BOOKS), listingsOf(bookIds));

const partsIn = (table: unknown) =>
  sql`(select coalesce(json_agg(part order by position, id), '[]') from ${table} part where race_id = races.id)`;

/** Selects a BookRow for each. */
export const BOOKS = sql`
    select listed.*,
      (select to_json(entry_books) from entry_books where id = listed.id) as book,
      (select coalesce(json_agg(place_counts), '[]') from place_counts where book_id = listed.id) as places
    from (
      select 'race:' || id as id, to_json(races) as race, null::json as event,
        ${partsIn(raceDistances)} as distances, ${partsIn(raceRounds)} as rounds,
        ${partsIn(raceQuestions)} as questions,
        (select json_object_agg(round_id, drawn_at) from race_rounds join draws on round_id = race_rounds.id
          where race_id = races.id and drawn_at is not null) as "drawnAt"
      from races where id = any(${RACE_IDS})
      union all
      select 'event:' || id, null, to_json(events), '[]', '[]', '[]', null from events where id = any(${EVENT_IDS})
    ) as listed`;
const READ_BOOKS = prepared('', BOOKS);

export type BookRow = Record<'race' | 'event' | 'book', JsonRow | null> &
  Record<'distances' | 'rounds' | 'questions' | 'places', JsonRow[]> & {
    drawnAt: Record<string, string> | null;
  };

const read = {
  race: rowReader(races),
  event: rowReader(events),
  distance: rowReader(raceDistances),
  round: rowReader(raceRounds),
  question: rowReader(raceQuestions),
  book: rowReader(entryBooks),
  places: rowReader(placeCounts),
};

function guidelinesIn({ race, event, distances, rounds, questions, drawnAt }: BookRow): Guidelines {
  if (!race) return eventGuidelines(read.event(event ?? {}));
  const listed = {
    distances: distances.map(read.distance),
    rounds: rounds.map(read.round),
    questions: questions.map(read.question),
    ...read.race(race),
  };
  const draws = Object.entries(drawnAt ?? {}).map(([roundId, at]) => [roundId, isoInstant(at)]);
  return raceGuidelines(listed, Object.fromEntries(draws));
}

const NEW_BOOK: Omit<StoredBook, 'places'> = {
  usedBibs: [],
  lastApplicationNumber: 0,
  lastQueueNumber: 0,
  stockHeld: {},
};

export const toBook = (row: BookRow, now: number): EntryBook =>
  new EntryBook(guidelinesIn(row), now, {
    places: row.places.map(read.places),
    ...(row.book ? read.book(row.book) : NEW_BOOK),
  });

/** By id, as they are stored, with no entry at hand. A race or event that does not exist is left out. */
export async function readBooks(db: Database, bookIds: readonly string[], now: number) {
  const rows = bookIds.length > 0 ? await send<BookRow>(db, READ_BOOKS, listingsOf(bookIds)) : [];
  return new Map(rows.map((row) => toBook(row, now)).map((book) => [book.guidelines.bookId, book]));
}
