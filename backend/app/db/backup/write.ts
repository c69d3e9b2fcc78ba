import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { Database } from '../database';
import { BACKUP_FORMAT, tableNames } from './format';

const line = (value: object) => `${JSON.stringify(value)}\n`;

async function* backupLines(tx: Database): AsyncGenerator<string> {
  const { rows: migrations } = await tx.execute(sql`select id from drizzle.__drizzle_migrations`);
  yield line({ raceEntryBackup: BACKUP_FORMAT, migrations: migrations.length });

  for (const table of await tableNames(tx)) {
    // Rows stay the database's own JSON text, so that no number is rounded on the way.
    await tx.execute(
      sql`declare dump cursor for select to_json(t)::text as json from ${sql.identifier(table)} t`,
    );
    for (;;) {
      const { rows } = await tx.execute<{ json: string }>(sql`fetch 200 from dump`);
      if (rows.length === 0) break;
      yield line({ table, rows: rows.map(({ json }) => json) });
    }
    await tx.execute(sql`close dump`);
  }

  const { rows: sequences } = await tx.execute(sql`
    select sequencename as name, last_value::text as value
    from pg_sequences where schemaname = 'public' and last_value is not null`);
  yield line({ end: true, sequences });
}

/** Writes the whole database as it was at one moment. */
export function writeBackup(db: Database, destination: Writable): Promise<void> {
  return db.transaction((tx) => pipeline(backupLines(tx), createGzip(), destination), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
