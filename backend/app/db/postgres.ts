import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../core/log';
import { DRIZZLE_OPTIONS, LOCKS, MIGRATIONS, type Connection, type Database } from './database';
import { reserveForPrepared } from './pipelined';
import { watchForSilence } from './silence';

const BOUNDED_WAITS = {
  connectionTimeoutMillis: 5000,
  lock_timeout: 5000,
  // Frees the locks of a process that is paused in the middle of a transaction.
  idle_in_transaction_session_timeout: 60_000,
  keepAlive: true,
};

export function openPool(config: pg.PoolConfig, log: Log): pg.Pool {
  const pool = new pg.Pool({ ...config, ...BOUNDED_WAITS, pipeline: true });
  // Without listeners a dropped connection would end the process. The query that was using it fails by itself.
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

async function migrateOnce(pool: pg.Pool): Promise<void> {
  const migrator = await pool.connect();
  try {
    await migrator.query('set lock_timeout = 0');
    await migrator.query('select pg_advisory_lock($1)', [LOCKS.migration]);
    await migrate(drizzle(migrator), MIGRATIONS);
  } finally {
    // Closing the connection releases its lock.
    migrator.release(true);
  }
}

/** Drizzle's own transaction on a pool never gives back a connection whose BEGIN failed. */
function databaseOn(pool: pg.Pool): Database {
  const db: Database = drizzle(pool, DRIZZLE_OPTIONS);
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const own: Database = drizzle(client, DRIZZLE_OPTIONS);
    return own.transaction(work, config).finally(() => client.release());
  };
  return db;
}

export async function connectPostgres(connectionString: string, log: Log): Promise<Connection> {
  const pool = openPool({ connectionString, max: 10 }, log);
  await migrateOnce(pool);

  const db = databaseOn(pool);
  const reserved = openPool({ connectionString, max: 4, min: 4 }, log);
  reserveForPrepared(db, reserved);
  const probes = openPool({ connectionString, max: 1 }, log);
  const stopWatching = watchForSilence([pool, reserved], probes, log);
  return {
    db,
    async close() {
      await Promise.all([pool.end(), reserved.end()]);
      stopWatching();
      await probes.end();
    },
  };
}
