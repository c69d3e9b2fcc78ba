import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { prepared, type Outcome } from '../../db/pipelined';
import { entries } from '../../db/tables/entries';
import type { Admission } from './judging';

const COLUMNS = Object.entries(getTableColumns(entries));
const COLUMN_NAMES = sql.raw(COLUMNS.map(([field]) => toSnakeCase(field)).join());
const RECORD_TYPE = sql.raw(COLUMNS.map(([field, column]) => `"${field}" ${column.getSQLType()}`).join());

// Entries travel as one JSON value: a parameter for each field of each row would cost more than the insert.
const STORE = prepared(
  'store_admissions',
  sql`
    with replaced as (
      update entries set status = 'cancelled' where id = any(${sql.placeholder('replacedIds')}::text[])
    ), added as (
      insert into entries (${COLUMN_NAMES})
      select * from json_to_recordset(${sql.placeholder('rows')}::json) as given (${RECORD_TYPE})
      returning user_id, roster_id, pool_id, distance_id, event_id, bib_number,
        answers ->> 'tshirtSize' as tshirt_size, runner
    ), terms as (
      insert into agreed_terms (id, wording)
      select key, value from json_each_text(${sql.placeholder('wordings')}::json) order by key
      on conflict do nothing
    ), places as (
      insert into pools (id, distance_id, event_id, held)
      select pool_id, distance_id, event_id, count(*) from added group by pool_id, distance_id, event_id
      on conflict (id) do update set held = pools.held + excluded.held
    ), bibs as (
      update rosters set last_bib = issued.last_bib
      from (select roster_id, max(bib_number::int) as last_bib from added group by roster_id) as issued
      where rosters.id = issued.roster_id and issued.last_bib is not null
    )
    insert into runner_profiles (user_id, tshirt_size, runner)
    select distinct on (user_id) user_id, tshirt_size, runner from added
    where tshirt_size is not null order by user_id, runner is null
    on conflict (user_id) do update
    set tshirt_size = excluded.tshirt_size, runner = coalesce(excluded.runner, runner_profiles.runner)`,
);

/** The one statement that stores a batch's new entries, with all that follows from them. */
export function storingOf(admissions: Admission[]): Outcome<unknown>['lastWrite'] {
  if (admissions.length === 0) return undefined;
  const values = {
    rows: JSON.stringify(admissions.map(({ stored }) => stored)),
    wordings: JSON.stringify(
      Object.fromEntries(admissions.map(({ stored, terms }) => [stored.termsId, terms])),
    ),
    replacedIds: admissions.flatMap(({ replaces }) => replaces ?? []),
  };
  return [STORE, values];
}
