// A race's stored results, for editors.
import { and, eq, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { users } from '../../db/tables/accounts';
import { raceRecords } from '../../db/tables/member';

const contains = (column: unknown, text: string) =>
  sql`strpos(replace(lower(${column}), ' ', ''), ${text}) > 0`;

/** By distance, then in the order of finishing. `memberName` is null while no member has the result. */
export async function findResults(
  db: Database,
  raceId: string,
  q: string,
  page: { limit: number; offset: number },
) {
  const typed = q.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  const found = await db
    .select({ result: raceRecords, memberName: users.name, total: sql<number>`count(*) over ()::int` })
    .from(raceRecords)
    .leftJoin(users, eq(users.id, raceRecords.userId))
    .where(
      and(
        eq(raceRecords.raceId, raceId),
        typed ? or(contains(raceRecords.email, typed), contains(users.name, typed)) : undefined,
      ),
    )
    .orderBy(
      sql`${raceRecords.distanceKm} desc, ${raceRecords.finished} desc`,
      raceRecords.rank,
      sql`coalesce(${raceRecords.grossTimeSec}, ${raceRecords.netTimeSec})`,
      raceRecords.id,
    )
    .limit(page.limit)
    .offset(page.offset);
  return { items: found, total: found[0]?.total ?? 0 };
}

/** One, or all of the race's. Records and badges follow, since they are worked out from what is left. */
export async function removeResults(db: Database, raceId: string, id?: string): Promise<number> {
  const removed = await db
    .delete(raceRecords)
    .where(and(eq(raceRecords.raceId, raceId), id ? eq(raceRecords.id, id) : undefined))
    .returning({ id: raceRecords.id });
  return removed.length;
}
