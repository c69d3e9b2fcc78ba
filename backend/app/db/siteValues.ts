import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { siteValues } from './tables/site';

export async function readSiteValue<Value>(db: Database, key: string): Promise<Value | undefined> {
  const [row] = await db.select().from(siteValues).where(eq(siteValues.key, key));
  return row?.value as Value | undefined;
}

export async function writeSiteValue(db: Database, key: string, value: object): Promise<void> {
  await db
    .insert(siteValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: siteValues.key, set: { value } });
}

/** Stores `initial` unless a value is there, and returns the stored one. Processes that race agree on it. */
export async function settleSiteValue<Value extends object>(db: Database, key: string, initial: Value) {
  await db.insert(siteValues).values({ key, value: initial }).onConflictDoNothing();
  return (await readSiteValue<Value>(db, key)) ?? initial;
}
