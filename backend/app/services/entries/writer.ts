// The one place where entries, their counts and the notices that they owe are written. It decides nothing.
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { BookChanges, EntryBook } from '@domain/entries/book';
import type { EntryRecord } from '@domain/entries/entryRecord';
import { givenRows } from '../../db/jsonRows';
import { prepared, type Write } from '../../db/pipelined';
import { entries, entryBooks, placeCounts } from '../../db/tables/entries';
import { NOTICE_INSERTION, noticeValues, type OwedNotice } from '../notices/write';

const FIELDS = Object.keys(getTableColumns(entries)) as (keyof EntryRecord)[];
const ADDED = givenRows(entries, 'added');
const COUNTS = givenRows(placeCounts, 'counts');
const BOOK = givenRows(entryBooks, 'book');

const storing = (alongside: SQL[]) => sql`
    with added as (${ADDED.insertion}),
    counted as (
      ${COUNTS.insertion}
      on conflict (pool_id, round_id) do update
      set held = excluded.held, waiting = excluded.waiting, applied = excluded.applied, released = excluded.released
    ),
    numbered as (${BOOK.update})
    ${sql.join(alongside.map((write, index) => sql`, ${sql.identifier(`also${index}`)} as (${write})`))}
    ${NOTICE_INSERTION}`;

/** Only the fields that some entry has changed are sent, which is what keeps a large draw quick. */
function updateOf(changes: BookChanges['entries']): Write[] {
  const changed = new Set<keyof EntryRecord>();
  const updated = changes.flatMap(({ before, after }) => {
    if (!before) return [];
    for (const field of FIELDS) if (before[field] !== after[field]) changed.add(field);
    return after;
  });
  if (changed.size === 0) return [];
  const { update, values } = givenRows(entries, 'updated', ['id', ...changed]);
  return [[prepared('', update), values(updated)]];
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

/**
 * Gives the statements that store what was recorded on a locked book since it was last written. The writes `alongside`
 * share the main one, which spares a rush the cost of their own; `more` holds their values.
 */
export function bookWriter(name: string, alongside: SQL[] = []) {
  const store = prepared(name, storing(alongside));
  return (book: EntryBook, more: Record<string, unknown> = {}): Write[] => {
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
      ...more,
      ...ADDED.values(changes.entries.filter(({ before }) => !before).map(({ after }) => after)),
      ...COUNTS.values(touchedCounts(book, changes.entries)),
      ...BOOK.values([{ id: book.guidelines.bookId, ...book.numbers, stockHeld: book.counts.stock }]),
      ...noticeValues(notices, book.instant),
    };
    return [...updateOf(changes.entries), [store, values]];
  };
}

export const writesOf = bookWriter('store_book');
