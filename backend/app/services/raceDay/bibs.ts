import { and, eq } from 'drizzle-orm';
import type { EntryBook } from '@domain/entries/book';
import { bookIdOf, entryIdOf, type EntryRecord, type Participant } from '@domain/entries/entryRecord';
import { bibKey, isInRange, withUsedBibs } from '@domain/raceDay/bibNumbers';
import type { Bilingual } from '@domain/vocabulary';
import { inChunks, isAmong } from '../../db/database';
import type { StoredRace } from '../../db/raceParts';
import { entries } from '../../db/tables/entries';
import { changeBook } from '../entries/changeBook';
import { ENTRIES_AT_A_TIME } from '../entries/lockedBook';
import type { Storage } from '../entries/readEntries';
import { lockBooks } from '../entries/readBooks';
import { listColumns } from '../listings/column';
import { parseRow } from '../listings/parseRow';
import { bibColumn, blockColumn } from './bibColumn';
import { findRunners } from './runners';

/** A null bib asks for the next free one. */
export type BibChange = Partial<Pick<Participant, 'bibNumber' | 'startBlock'>>;

/** Whoever calls this has locked the race's book, and made sure that no two runners get one bib. */
export const changeBibs = (storage: Storage, raceId: string, changes: ReadonlyMap<string, BibChange>) =>
  changeBook<void>(storage, bookIdOf({ raceId }), async (book, { load, write }) => {
    const given = [...changes.values()].flatMap(({ bibNumber }) => bibNumber ?? []);
    book.numbers.usedBibs = withUsedBibs(book.numbers.usedBibs, given);
    for (const ids of inChunks([...new Set([...changes.keys()].map(entryIdOf))], ENTRIES_AT_A_TIME)) {
      for (const entry of await load(isAmong(entries.id, ids))) {
        const participants = entry.participants.map((each) => ({ ...each, ...changes.get(each.id) }));
        book.record({ ...entry, participants });
      }
      await write();
      book.forgetEntries();
    }
  });

const COLUMNS = listColumns({ bibNumber: bibColumn, startBlock: blockColumn });
const BIB_TAKEN = { ja: 'このゼッケンは他の参加者が使っています', en: 'Another runner has this bib' };

/** One runner's, in a locked book that has their entry at hand. Blank gives it automatically. Returns why not. */
export async function correctBib(
  { db }: Storage,
  book: EntryBook,
  participantId: string,
  key: keyof BibChange,
  typed: string,
): Promise<Bilingual | null> {
  const read = parseRow({ number: 1, cells: { [key]: typed } }, COLUMNS);
  if (read?.faults[0]) return read.faults[0].messages;
  const value = (read?.values[key] as string | undefined) ?? null;
  const entry = book.get(entryIdOf(participantId));
  if (key === 'bibNumber' && value) {
    const { ids } = await findRunners(db, entry.bookId, { bib: bibKey(value), status: 'paid' });
    const isOnThisEntry = entry.participants.some(
      ({ id, bibNumber }) => id !== participantId && bibKey(bibNumber ?? '') === bibKey(value),
    );
    if (isOnThisEntry || ids.some((id) => entryIdOf(id) !== entry.id)) return BIB_TAKEN;
  }
  const participants = entry.participants.map((each) =>
    each.id === participantId ? { ...each, [key]: value } : each,
  );
  book.record({ ...entry, participants });
  return null;
}

/** Paid runners whose bib was counted out before their distance had its present range, or after that ran out. */
export async function bibsOutOfRange({ db }: Storage, race: StoredRace) {
  const paid: Pick<EntryRecord, 'distanceId' | 'participants'>[] = await db
    .select({ distanceId: entries.distanceId, participants: entries.participants })
    .from(entries)
    .where(and(eq(entries.bookId, bookIdOf({ raceId: race.id })), eq(entries.status, 'paid')))
    .orderBy(entries.confirmedAt, entries.id);
  return paid.flatMap(({ distanceId, participants }) => {
    const distance = race.distances.find(({ id }) => id === distanceId);
    const isOutside = ({ bibNumber, checkedInAt }: Participant) =>
      distance && !checkedInAt && /^\d+$/.test(bibNumber ?? '') && !isInRange(bibNumber ?? '', distance);
    return participants.filter(isOutside).map(({ id }) => ({ id, distanceId }));
  });
}

/** Returns how many got a new bib. `storage` is a transaction. */
export async function renumberIntoRanges(storage: Storage, race: StoredRace): Promise<number> {
  await lockBooks(storage.db, [bookIdOf({ raceId: race.id })]);
  const outside = await bibsOutOfRange(storage, race);
  await changeBibs(storage, race.id, new Map(outside.map(({ id }) => [id, { bibNumber: null }])));
  return outside.length;
}
