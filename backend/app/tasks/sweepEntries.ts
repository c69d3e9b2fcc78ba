import { sql } from 'drizzle-orm';
import { entries } from '../db/tables/entries';
import type { Desk } from '../services/entries/readEntries';
import { expireOverdue, isOverdue, lockRosters } from '../services/entries/rosters';

/**
 * Stores overdue entries as expired. No answer depends on this: it keeps their number small, since every count of
 * places has to subtract them. A roster at a time, so that entering never waits long.
 */
export async function sweepEntries({ db, clock }: Desk): Promise<void> {
  const now = clock.now();
  const overdue = await db.selectDistinct({ rosterId: entries.rosterId }).from(entries).where(isOverdue(now));
  for (const { rosterId } of overdue) {
    const roster = sql`select ${rosterId}::text`;
    await db.transaction(async (tx) => {
      await lockRosters(tx, roster);
      await expireOverdue(tx, roster, now);
    });
  }
}
