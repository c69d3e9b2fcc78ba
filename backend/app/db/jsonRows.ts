// Rows as one JSON value, for statements in which a parameter or a round trip for each would cost more than the work.
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { isoInstant } from '@domain/time';

export type JsonRow = Record<string, unknown>;

const columnsOf = (table: PgTable, fields?: readonly string[]) =>
  Object.entries(getTableColumns(table))
    .filter(([field]) => fields?.includes(field) ?? true)
    .map(([field, column]) => ({ field, name: toSnakeCase(field), type: column.getSQLType() }));

/** Reads what `to_json` makes of a table's row into what a select would give. */
export function rowReader<Table extends PgTable>(table: Table): (json: JsonRow) => Table['$inferSelect'] {
  const columns = columnsOf(table).map((column) => ({
    ...column,
    isInstant: column.type.startsWith('timestamp'),
  }));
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

const givenRows = (columns: ReturnType<typeof columnsOf>, json: unknown) =>
  sql`json_to_recordset(${json}::text::json) as given (${sql.raw(columns.map(({ field, type }) => `"${field}" ${type}`).join())})`;

/** `json` is a list of whole rows, as the code names their fields. */
export function rowInsertion(table: PgTable, json: unknown): SQL {
  const columns = columnsOf(table);
  const names = sql.raw(columns.map(({ name }) => name).join());
  return sql`insert into ${table} (${names}) select * from ${givenRows(columns, json)}`;
}

/** `json` is a list of rows that have an id and the fields to set. */
export function rowUpdate(table: PgTable, fields: readonly string[], json: unknown): SQL {
  const assignments = columnsOf(table, fields).map(({ field, name }) => `${name} = given."${field}"`);
  return sql`
    update ${table} set ${sql.raw(assignments.join())}
    from ${givenRows(columnsOf(table, ['id', ...fields]), json)} where ${table}.id = given.id`;
}
