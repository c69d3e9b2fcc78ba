import { createInterface } from 'node:readline';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { OperatorError } from '../../core/settings';
import { MIGRATIONS, type Database } from '../database';
import { holdsData } from '../holdsData';
import { BACKUP_FORMAT, headerSchema, tableNames, type BackupLine } from './format';

const unreadable = (cause?: unknown) =>
  new OperatorError('The file is not a whole race-entry backup. Nothing was changed.', { cause });

async function* readLines(source: Readable): AsyncGenerator<unknown> {
  try {
    const input = pipeline(source, createGunzip(), () => undefined);
    for await (const line of createInterface({ input })) yield JSON.parse(line);
  } catch (error) {
    throw unreadable(error);
  }
}

async function applyMigrations(tx: Database, migrations: MigrationMeta[]): Promise<void> {
  for (const statement of migrations.flatMap((migration) => migration.sql))
    await tx.execute(sql.raw(statement));
}

async function loadRows(tx: Database, lines: AsyncIterable<BackupLine>): Promise<void> {
  let isWhole = false;
  for await (const line of lines) {
    if ('end' in line) {
      for (const { name, value } of line.sequences)
        await tx.execute(sql`select setval(quote_ident(${name}), ${value})`);
      isWhole = true;
    } else {
      const table = sql.identifier(line.table);
      await tx.execute(sql`
        insert into ${table} overriding system value
        select * from json_populate_recordset(null::${table}, ${`[${line.rows.join()}]`}::text::json)`);
    }
  }
  if (!isWhole) throw unreadable();
}

/** Foreign keys are checked once all rows are in, since no order suits two tables that refer to each other. */
async function withoutForeignKeys(tx: Database, work: () => Promise<void>): Promise<void> {
  const { rows: keys } = await tx.execute<Record<'drop' | 'add', string>>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  for (const { drop } of keys) await tx.execute(sql.raw(drop));
  await work();
  for (const { add } of keys) await tx.execute(sql.raw(add));
}

/**
 * Fills an empty site from a backup, in one transaction. The tables are made as they were when the backup was
 * taken and then migrated, so a backup from any earlier release opens.
 */
export async function restoreBackup(
  db: Database,
  source: Readable,
  migrations = readMigrationFiles(MIGRATIONS),
): Promise<void> {
  const lines = readLines(source);
  const { data: header } = headerSchema.safeParse((await lines.next()).value);
  if (!header) throw unreadable();
  if (header.raceEntryBackup > BACKUP_FORMAT || header.migrations > migrations.length) {
    throw new OperatorError('The backup was made by a newer release. Upgrade race-entry first.');
  }

  await db.transaction(async (tx) => {
    if (await holdsData(tx)) {
      throw new OperatorError(
        'This site already holds data. Restore into a new DATA_DIR or an empty database.',
      );
    }
    for (const table of await tableNames(tx))
      await tx.execute(sql`drop table ${sql.identifier(table)} cascade`);
    await applyMigrations(tx, migrations.slice(0, header.migrations));
    for (const table of await tableNames(tx))
      await tx.execute(sql`truncate ${sql.identifier(table)} cascade`);
    await withoutForeignKeys(tx, () => loadRows(tx, lines as AsyncIterable<BackupLine>));
    await applyMigrations(tx, migrations.slice(header.migrations));
  });
}
