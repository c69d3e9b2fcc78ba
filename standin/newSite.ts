import { sql } from 'drizzle-orm';
import { markChanged } from '@backend/db/catalogueChanges';
import { CATALOGUE_KINDS } from '@backend/db/tables/catalogue';
import type { Site } from '@backend/services/site';

/**
 * Copies what a new site starts with, such as its sign-in client and its badges, and returns a function that takes
 * the site back to it. The log of catalogue changes runs on, since the search index follows it.
 */
export async function rememberNewSite({ db, catalogue }: Site): Promise<() => Promise<void>> {
  const { rows } = await db.execute<{ name: string }>(sql`
    select quote_ident(tablename) as name from pg_tables
    where schemaname = 'public' and tablename <> 'catalogue_changes'`);
  const onEveryTable = (statements: (table: string) => string) =>
    sql.raw(`do $$ begin ${rows.map(({ name }) => statements(name)).join(' ')} end $$`);

  await db.execute(sql`create schema new_site`);
  await db.execute(onEveryTable((table) => `create table new_site.${table} as table ${table};`));

  return async () => {
    await db.transaction(async (tx) => {
      for (const kind of CATALOGUE_KINDS) {
        const listed = await tx.execute<{ id: string }>(sql`select id from ${sql.identifier(kind)}`);
        const ids = listed.rows.map(({ id }) => id);
        await markChanged(tx, kind, ids);
      }
      // Turns off foreign keys, so that tables can go in any order. Deleting a few rows is far quicker than truncating.
      await tx.execute(sql`set local session_replication_role = replica`);
      await tx.execute(
        onEveryTable(
          (table) =>
            `delete from ${table}; insert into ${table} overriding system value table new_site.${table};`,
        ),
      );
    });
    await catalogue.refresh();
  };
}
