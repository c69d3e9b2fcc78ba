// The one place where entries, their counts and the notices that they owe are written. It decides nothing.
import { sql } from 'drizzle-orm';
import type { BookChanges, EntryBook } from '@domain/entries/book';
import type { EntryRecord } from '@domain/entries/entryRecord';
import { rowInsertion, rowUpdate } from '../../db/jsonRows';
import { prepared, type Write } from '../../db/pipelined';
import { entries, entryBooks, placeCounts } from '../../db/tables/entries';
import { noticeInsertion, type OwedNotice } from '../notices/write';

const BOOK_FIELDS = ['usedBibs', 'lastApplicationNumber', 'lastQueueNumber', 'stockHeld'];

const STORE = prepared(
  'store_book',
  sql`
    with added as (${rowInsertion(entries, sql.placeholder('added'))}),
    counted as (
      ${rowInsertion(placeCounts, sql.placeholder('counts'))}
      on conflict (pool_id, round_id) do update
      set held = excluded.held, waiting = excluded.waiting, applied = excluded.applied, released = excluded.released
    ),
    numbered as (${rowUpdate(entryBooks, BOOK_FIELDS, sql.placeholder('book'))})
    ${noticeInsertion(sql.placeholder('notices'), sql.placeholder('now'))}`,
);

/** Only the fields that some entry has changed are sent, which is what keeps a large draw quick. */
function updateOf(changes: BookChanges['entries']): Write[] {
  const changed = new Set<keyof EntryRecord>();
  const updated = changes.flatMap(({ before, after }) => {
    if (!before) return [];
    for (const field of Object.keys(before) as (keyof EntryRecord)[])
      if (before[field] !== after[field]) changed.add(field);
    return after;
  });
  if (changed.size === 0) return [];
  const rows = updated.map((entry) => {
    const row: Record<string, unknown> = { id: entry.id };
    for (const field of changed) row[field] = entry[field];
    return row;
  });
  return [[prepared('', rowUpdate(entries, [...changed], JSON.stringify(rows)))]];
}

function touchedCounts({ counts }: EntryBook, changes: BookChanges['entries']) {
  const touched = new Map<object, EntryRecord>();
  for (const { before, after } of changes)
    for (const entry of before ? [before, after] : [after])
      touched.set(counts.of(entry.poolId, entry.roundId), entry);
  return [...touched].map(([count, { bookId, distanceId, eventId }]) => ({
    ...count,
    bookId,
    distanceId,
    eventId,
  }));
}

/** The statements that store what was recorded on a locked book since it was last written. */
export function writesOf(book: EntryBook): Write[] {
  const changes = book.takeChanges();
  if (changes.entries.length === 0) return [];
  const notices = changes.notices.map(({ entry: { id, userId, raceId, eventId }, notice }): OwedNotice => ({
    userId,
    entryId: id,
    raceId,
    eventId,
    notice,
  }));
  const values = {
    added: JSON.stringify(changes.entries.filter(({ before }) => !before).map(({ after }) => after)),
    counts: JSON.stringify(touchedCounts(book, changes.entries)),
    book: JSON.stringify([{ id: book.guidelines.bookId, ...book.numbers, stockHeld: book.counts.stock }]),
    notices: JSON.stringify(notices),
    now: book.instant,
  };
  return [...updateOf(changes.entries), [STORE, values]];
}
