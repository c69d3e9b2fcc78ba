import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgDatabase, PgQueryResultHKT, PgTable } from 'drizzle-orm/pg-core';
import { packageFile } from '../core/packageFiles';

type Rows<Row> = { rows: Row[] };

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/**
 * The database or a transaction on it. Inside a transaction use only the handle that it gives you: the embedded
 * database has one connection, so a query on the outer handle would wait for ever.
 */
export type Database = PgDatabase<RowsResult>;

export interface Connection {
  db: Database;
  close(): Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
export const MIGRATIONS = { migrationsFolder: packageFile('backend/migrations') };

/** Advisory lock numbers. */
export const LOCKS = { migration: 7001, catalogue: 7002, payments: 7003, reminders: 7004 } as const;

const ROWS_PER_STATEMENT = 500;

/** Splits rows so that no statement passes PostgreSQL's limit on parameters. */
export function* inChunks<Row>(rows: readonly Row[], size = ROWS_PER_STATEMENT): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += size) yield rows.slice(start, start + size);
}

/** One parameter, however many values there are. */
export const isAmong = (column: PgColumn, values: readonly unknown[]): SQL =>
  sql`${column} = any(${sql.param(values)}::text[])`;

export type TableWithId = PgTable & { id: PgColumn };

export async function existingIds(db: Database, table: TableWithId, ids: string[]): Promise<Set<unknown>> {
  if (ids.length === 0) return new Set();
  const found = await db.select({ id: table.id }).from(table).where(isAmong(table.id, ids));
  return new Set(found.map(({ id }) => id));
}
