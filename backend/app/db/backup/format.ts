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

/** Every table of ours. Asking the database means that none is forgotten. */
export async function tableNames(db: Database): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(sql`
    select relname::text as name from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace order by relname`);
  return rows.map(({ name }) => name);
}
