// Rows as one JSON value, for statements in which a parameter or a round trip for each would cost more than the work.
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { isoInstant } from '@domain/time';
import { variesAmong } from '../core/alikeObjects';

export type JsonRow = Record<string, unknown>;

const columnsOf = (table: PgTable, fields?: readonly string[]) =>
  Object.entries(getTableColumns(table))
    .filter(([field]) => fields?.includes(field) ?? true)
    .map(([field, column]) => ({
      field,
      name: toSnakeCase(field),
      isInstant: column.getSQLType().startsWith('timestamp'),
    }));

/** Reads what `to_json` makes of a table's row into what a select would give. */
export function rowReader<Table extends PgTable>(table: Table): (json: JsonRow) => Table['$inferSelect'] {
  const columns = columnsOf(table);
  // An object that gains its fields one by one becomes a hash table, which is slow to copy.
  const blank = Object.fromEntries(columns.map(({ field }) => [field, null]));
  return (json) => {
    const row: JsonRow = { ...blank };
    for (const { field, name, isInstant } of columns) {
      const value = json[name];
      row[field] = isInstant && typeof value === 'string' ? isoInstant(value) : value;
    }
    return row;
  };
}

/**
 * Rows for a statement, under the placeholder `name`. What they all share is sent and parsed only once,
 * and in a rush or a draw that is most of each row.
 */
export function givenRows<Table extends PgTable>(table: Table, name: string, fields?: readonly string[]) {
  const columns = columnsOf(table, fields);
  const names = sql.raw(columns.map((column) => column.name).join());
  const json = (placeholder: string) => sql`${sql.placeholder(placeholder)}::text::json`;
  const first = sql`json_populate_record(null::${table}, ${json(`${name}First`)})`;
  const source = sql`json_populate_recordset(${first}, ${json(name)}) as given`;
  const assignments = columns.flatMap((column) =>
    column.name === 'id' ? [] : `${column.name} = given.${column.name}`,
  );

  function values(rows: readonly Partial<Table['$inferSelect']>[]) {
    const own = columns.filter(({ field }) => variesAmong(rows, field));
    const rests = rows.map((row) => {
      const rest: JsonRow = {};
      for (const { field, name } of own) rest[name] = row[field] ?? null;
      return rest;
    });
    const firstRow = columns.map(
      ({ field, name }) => `"${name}":${JSON.stringify(rows[0]?.[field] ?? null)}`,
    );
    return { [`${name}First`]: `{${firstRow.join()}}`, [name]: JSON.stringify(rests) };
  }

  return {
    insertion: sql`insert into ${table} (${names}) select ${names} from ${source}`,
    /** By `id`, which must be among the fields. */
    update: sql`update ${table} set ${sql.raw(assignments.join())} from ${source} where ${table}.id = given.id`,
    values,
  };
}
