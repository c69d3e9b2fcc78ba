import { max, sql } from 'drizzle-orm';
import { LOCKS, type Database } from './database';
import { catalogueChanges, type CatalogueKind } from './tables/catalogue';

/** Makes writers of the catalogue take turns, so that revisions rise in the order of their commits. */
export async function lockCatalogue(tx: Database): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${LOCKS.catalogue})`);
}

export async function catalogueRevision(db: Database): Promise<number> {
  const [latest] = await db.select({ revision: max(catalogueChanges.revision) }).from(catalogueChanges);
  return latest?.revision ?? 0;
}

/** Every transaction that writes or deletes listings calls this. A distance counts as its race. */
export async function markChanged(tx: Database, kind: CatalogueKind, ids: readonly string[]): Promise<void> {
  await lockCatalogue(tx);
  const revision = (await catalogueRevision(tx)) + 1;
  await tx.execute(sql`
    insert into ${catalogueChanges} (kind, id, revision)
    select distinct ${kind}::text, unnest(${sql.param(ids)}::text[]), ${revision}::bigint
    on conflict (kind, id) do update set revision = excluded.revision`);
}
