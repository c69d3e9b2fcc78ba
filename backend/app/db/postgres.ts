import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../core/log';
import { DRIZZLE_OPTIONS, LOCKS, MIGRATIONS, type Connection } from './database';
import { reserveForPrepared } from './pipelined';

function openPool(config: pg.PoolConfig, log: Log): pg.Pool {
  const pool = new pg.Pool({ ...config, connectionTimeoutMillis: 5000, pipeline: true });
  // Without listeners a dropped connection would end the process. The query that was using it fails by itself.
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export async function connectPostgres(connectionString: string, log: Log): Promise<Connection> {
  const pool = openPool({ connectionString, max: 10 }, log);
  const migrator = await pool.connect();
  try {
    await migrator.query('select pg_advisory_lock($1)', [LOCKS.migration]);
    await migrate(drizzle(migrator), MIGRATIONS);
  } finally {
    // Closing the connection releases its lock.
    migrator.release(true);
  }

  const db = drizzle(pool, DRIZZLE_OPTIONS);
  const reserved = openPool({ connectionString, max: 4, min: 4, keepAlive: true }, log);
  reserveForPrepared(db, reserved);
  return { db, close: async () => void (await Promise.all([pool.end(), reserved.end()])) };
}
