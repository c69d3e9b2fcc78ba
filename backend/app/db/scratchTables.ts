import { drizzle } from 'drizzle-orm/node-postgres';
import { DRIZZLE_OPTIONS, type Database } from './database';
import { divertPrepared, keepingPlans } from './pipelined';
import { openPool } from './postgres';
import type { Runtime } from './runtime';

// For its own connection, a temporary table hides the real one of its name.
const HIDE_REAL_TABLES = `
  begin;
  do $$ declare name text; begin
    for name in select tablename from pg_tables where schemaname = current_schema() loop
      execute format('create temporary table %I (like %I including all) on commit drop', name, name);
    end loop;
  end $$`;

/**
 * On PostgreSQL: runs `work` with the prepared statements turned to empty copies of the tables, once `fill` has put
 * its rows there. The copies are in a transaction that is never committed, so nobody else sees them.
 */
export async function onScratchTables<Filling>(
  { db, settings, log }: Runtime,
  fill: (scratch: Database) => Promise<Filling>,
  work: (filling: Filling) => Promise<void>,
): Promise<void> {
  const pool = keepingPlans(openPool({ connectionString: settings.databaseUrl, max: 1 }, log));
  try {
    const client = await pool.connect();
    const filling = await client
      .query(HIDE_REAL_TABLES)
      .then(() => fill(drizzle(client, DRIZZLE_OPTIONS)))
      .finally(() => client.release());
    await divertPrepared(db, pool, () => work(filling));
  } finally {
    await pool.end();
  }
}
