import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../core/log';
import { DRIZZLE_OPTIONS, LOCKS, MIGRATIONS, type Connection } from './database';

export async function connectPostgres(connectionString: string, log: Log): Promise<Connection> {
  const pool = new pg.Pool({ connectionString, max: 10, connectionTimeoutMillis: 5000, pipeline: true });
  // Without listeners a dropped connection would end the process. The query that was using it fails by itself.
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));

  const migrator = await pool.connect();
  try {
    await migrator.query('select pg_advisory_lock($1)', [LOCKS.migration]);
    await migrate(drizzle(migrator), MIGRATIONS);
  } finally {
    // Closing the connection releases its lock.
    migrator.release(true);
  }
  return { db: drizzle(pool, DRIZZLE_OPTIONS), close: () => pool.end() };
}
