// All that editing knows of entries.
import { count, sql } from 'drizzle-orm';
import { isAmong, type Database } from '../../db/database';
import { entries } from '../../db/tables/entries';
import { lockRosters, expireOverdue, rosterOf } from '../entries/rosters';

export interface Entered {
  /** Entries of any status, which keep a listing or a distance from being deleted. */
  ever: number;
  /** Those that hold a place or are after one. */
  live: number;
  /** Places, or pieces of an option's stock. */
  held: number;
}

/** Left out, each stands for all. */
export interface EntryFilter {
  distanceId?: string;
  roundId?: string;
  divisionId?: string;
  questionId?: string;
  option?: string;
}

export type EnteredKind = 'races' | 'events';

const bookOf = (kind: EnteredKind, id: string) =>
  rosterOf(kind === 'races' ? { raceId: id } : { eventId: id });

/** Nobody enters these until the transaction ends. Call it once, before counting what is to be protected. */
export async function lockEntries(
  tx: Database,
  kind: EnteredKind,
  ids: string[],
  now: number,
): Promise<void> {
  if (ids.length === 0) return;
  const books = sql`select unnest(${sql.param(ids.map((id) => bookOf(kind, id)))}::text[])`;
  await lockRosters(tx, books);
  await expireOverdue(tx, books, now);
}

export async function countEntries(tx: Database, kind: EnteredKind, ids: string[]) {
  const groups = await tx
    .select({
      bookId: entries.rosterId,
      distanceId: entries.distanceId,
      status: entries.status,
      count: count(),
    })
    .from(entries)
    .where(
      isAmong(
        entries.rosterId,
        ids.map((id) => bookOf(kind, id)),
      ),
    )
    .groupBy(entries.rosterId, entries.distanceId, entries.status);
  return (id: string, { distanceId, ...finer }: EntryFilter = {}): Entered => {
    const found = groups.filter(
      (group) =>
        group.bookId === bookOf(kind, id) &&
        (!distanceId || group.distanceId === distanceId) &&
        Object.keys(finer).length === 0,
    );
    const total = (some: typeof groups) => some.reduce((sum, group) => sum + group.count, 0);
    const held = total(found.filter(({ status }) => status === 'paid' || status === 'pending_payment'));
    return { ever: total(found), live: held, held };
  };
}
