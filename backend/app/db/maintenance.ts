import { sql } from 'drizzle-orm';
import type { Runtime } from './runtime';

/** The embedded database has no autovacuum and no checkpointer of its own. */
export async function tidyEmbeddedDatabase({ db, settings }: Runtime): Promise<void> {
  if (settings.databaseUrl) return;
  await db.execute(sql`vacuum (analyze)`);
  await db.execute(sql`checkpoint`);
}
