import { bookIdOf } from '@domain/entries/entryRecord';
import type { Runtime } from '../../db/runtime';
import { readTakings } from '../money/takings';

/** The money that is held for a race's or an event's paid entries. What is already owed back is left out. */
export async function takingsOf({ db }: Runtime, listing: { raceId: string } | { eventId: string }) {
  const { books, keptYen } = await readTakings(db, bookIdOf(listing));
  return { paidEntries: books[0]?.paidEntries ?? 0, paidYen: keptYen };
}
