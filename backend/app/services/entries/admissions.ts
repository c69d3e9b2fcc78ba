import { getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Database } from '../../db/database';
import { entries } from '../../db/tables/entries';
import type { Admission } from './judging';
import { endEntries } from './rosters';

const COLUMNS = Object.entries(getTableColumns(entries));
const COLUMN_NAMES = sql.raw(COLUMNS.map(([field]) => toSnakeCase(field)).join());
const RECORD_TYPE = sql.raw(COLUMNS.map(([field, column]) => `"${field}" ${column.getSQLType()}`).join());

/**
 * Stores a batch's new entries with all that follows from them, in one statement. They travel as one JSON value:
 * building a parameter for each field of each row would cost more than the insert.
 */
export async function storeAdmissions(tx: Database, admissions: Admission[]): Promise<void> {
  if (admissions.length === 0) return;
  const replaced = admissions.flatMap(({ replaces }) => replaces ?? []);
  if (replaced.length > 0) await endEntries(tx, 'cancelled', inArray(entries.id, replaced));

  const rows = admissions.map(({ stored }) => stored);
  const wordings = Object.fromEntries(admissions.map(({ stored, terms }) => [stored.termsId, terms]));
  await tx.execute(sql`
    with added as (
      insert into entries (${COLUMN_NAMES})
      select * from json_to_recordset(${JSON.stringify(rows)}::json) as given (${RECORD_TYPE})
      returning user_id, roster_id, pool_id, bib_number, answers ->> 'tshirtSize' as tshirt_size, runner
    ), terms as (
      insert into agreed_terms (id, wording)
      select key, value from json_each_text(${JSON.stringify(wordings)}::json) order by key
      on conflict do nothing
    ), places as (
      insert into pools (id, held) select pool_id, count(*) from added group by pool_id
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
    set tshirt_size = excluded.tshirt_size, runner = coalesce(excluded.runner, runner_profiles.runner)`);
}
