import { sql } from 'drizzle-orm';
import type { Site } from './site';

/** Fails while the database does not answer. */
export async function checkHealth({ db }: Site): Promise<{ status: 'ok' }> {
  await db.execute(sql`select 1`);
  return { status: 'ok' };
}
