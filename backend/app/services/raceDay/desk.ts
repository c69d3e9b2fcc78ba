// Check-in. A desk serves one race.
import { and, eq, exists, gte, sql } from 'drizzle-orm';
import { checkIn, undoCheckIn, type CheckInVerdict } from '@domain/entries/checkIn';
import { bookIdOf, entryIdOf } from '@domain/entries/entryRecord';
import { addDays, tokyoDate } from '@domain/time';
import { orNotFound } from '../../core/refusal';
import { races } from '../../db/tables/catalogue';
import { entries, entryBooks } from '../../db/tables/entries';
import { changeBook } from '../entries/changeBook';
import type { Storage } from '../entries/readEntries';
import { MAX_DAYS_A_RACE } from '../listings/limits';

export type DeskVerdict = CheckInVerdict | 'other_race' | 'unknown';

/** Those that have entries and may not be over, the soonest first. */
export async function racesToCheckIn({ db, clock }: Storage, q: string, limit: number) {
  const today = tokyoDate(clock.now());
  const hasBook = db
    .select()
    .from(entryBooks)
    .where(eq(entryBooks.id, sql`'race:' || ${races.id}`));
  return db
    .select({ id: races.id, name: races.name, raceDate: races.raceDate, disruption: races.disruption })
    .from(races)
    .where(
      and(
        gte(races.raceDate, addDays(today, -MAX_DAYS_A_RACE)),
        exists(hasBook),
        sql`strpos(lower(${races.name}), lower(${q.trim()})) > 0`,
      ),
    )
    .orderBy(sql`${races.raceDate} < ${today}`, races.raceDate, races.id)
    .limit(limit);
}

/** Of two desks that scan one pass at once, only one is told that it is valid. */
export async function checkInRunner(
  storage: Storage,
  raceId: string,
  participantId: string,
): Promise<DeskVerdict> {
  const isItsEntry = eq(entries.id, entryIdOf(participantId));
  const [found] = await storage.db.select({ raceId: entries.raceId }).from(entries).where(isItsEntry);
  if (!found) return 'unknown';
  if (found.raceId !== raceId) return 'other_race';
  return changeBook(storage, bookIdOf({ raceId }), async (book, { load }) =>
    checkIn(book, orNotFound((await load(isItsEntry))[0]), participantId),
  );
}

/** False if the runner was not checked in. */
export const undoRunnerCheckIn = (
  storage: Storage,
  raceId: string,
  participantId: string,
): Promise<boolean> =>
  changeBook(storage, bookIdOf({ raceId }), async (book, { load }) => {
    const [entry] = await load(eq(entries.id, entryIdOf(participantId)));
    return undoCheckIn(book, orNotFound(entry), participantId);
  });
