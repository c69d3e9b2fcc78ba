import type { EntryBook } from '@domain/entries/book';
import { bookIdOf } from '@domain/entries/entryRecord';
import { orNotFound } from '../../core/refusal';
import { readBooks } from '../entries/readBooks';
import type { Storage } from '../entries/readEntries';

/** Its guidelines and counts, to be read and not changed. */
export const readBook = async ({ db, clock }: Storage, bookId: string): Promise<EntryBook> =>
  orNotFound((await readBooks(db, [bookId], clock.now())).get(bookId));

export const readRaceBook = (storage: Storage, raceId: string) => readBook(storage, bookIdOf({ raceId }));
