import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../database';

/** A backup is gzipped lines of JSON: a header, rows in chunks, and an end line that shows it to be whole. */
export const BACKUP_FORMAT = 1;

export const headerSchema = z.object({
  raceEntryBackup: z.int(),
  /** How many migrations had been applied, which fixes the shape of the rows. */
  migrations: z.int(),
});

export type BackupLine =
  { table: string; rows: string[] } | { end: true; sequences: { name: string; value: string }[] };

/** Every table of ours, each after those that it refers to. Asking the database means that none is forgotten. */
export async function tablesInOrder(db: Database): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(sql`
    with recursive depths(id, depth) as (
      select oid, 0 from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace
      union
      select conrelid, depth + 1 from pg_constraint join depths on confrelid = id where conrelid <> confrelid
    )
    select relname::text as name from depths join pg_class on oid = id group by relname order by max(depth), relname`);
  return rows.map(({ name }) => name);
}
