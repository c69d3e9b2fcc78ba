import { and, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { markChanged } from '../../../db/catalogueChanges';
import { isAmong, type Database, type TableWithId } from '../../../db/database';
import type { CatalogueKind } from '../../../db/tables/catalogue';
import type { Values } from '../column';
import type { Listing } from './draft';
import type { ListingStore } from './listingRules';

/** The rows travel as one JSON value, which is many times quicker than a parameter a cell. */
export async function upsert(
  tx: Database,
  table: TableWithId,
  records: readonly object[],
  keyFields = ['id'],
): Promise<void> {
  const columns: Record<string, PgColumn> = getTableColumns(table);
  const valueOf = (record: object, key: string) =>
    key in record ? (record as Values)[key] : columns[key]?.default;
  const fields = Object.keys(columns).filter((key) => key in (records[0] ?? {}));
  if (fields.length === 0) return;
  const names = fields.map((key) => [key, toSnakeCase(key)] as const);
  const json = JSON.stringify(
    records.map((record) => Object.fromEntries(names.map(([key, name]) => [name, valueOf(record, key)]))),
  );
  const list = (prefix = '') => sql.raw(names.map(([, name]) => `${prefix}"${name}"`).join(', '));
  await tx.execute(sql`
    insert into ${table} (${list()})
    select ${list()} from jsonb_populate_recordset(null::${table}, ${json}::text::jsonb)
    on conflict (${sql.raw(keyFields.map(toSnakeCase).join(', '))}) do update set (${list()}) = row(${list('excluded.')})`);
}

interface TableOptions {
  order: (PgColumn | SQL)[];
  /** The part of the table that belongs to the kind. */
  scope?: SQL;
}

export function tableStore<Table extends TableWithId>(
  kind: CatalogueKind,
  table: Table,
  { order, scope }: TableOptions,
): ListingStore<Table['$inferSelect']> {
  const source: TableWithId = table;
  const fields = Object.entries(getTableColumns(source));
  return {
    async outline(db, keys) {
      const selection = Object.fromEntries(fields.filter(([key]) => key === 'id' || keys.includes(key)));
      const rows = await db
        .select(selection)
        .from(source)
        .where(scope)
        .orderBy(...order, table.id);
      return rows as (Listing & Values)[];
    },
    load: (db, ids) =>
      db
        .select()
        .from(source)
        .where(and(scope, isAmong(table.id, ids))),
    save: (tx, drafts) =>
      upsert(
        tx,
        table,
        drafts.map(({ record }) => record),
      ),
    announce: (tx, records) =>
      markChanged(
        tx,
        kind,
        records.map(({ id }) => String(id)),
      ),
  };
}
