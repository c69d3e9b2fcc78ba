import type { Database } from '../../db/database';
import { refuse, type Draft } from './draft';
import { isAmong, type ListingTable } from './tableStore';

export async function existingIds(db: Database, table: ListingTable, ids: string[]): Promise<Set<unknown>> {
  if (ids.length === 0) return new Set();
  const found = await db.select({ id: table.id }).from(table).where(isAmong(table.id, ids));
  return new Set(found.map(({ id }) => id));
}

/** Refuses ids that `table` does not have. One that is stored already passes, though its listing may be gone. */
export async function checkReferences<Row>(
  db: Database,
  drafts: Draft<Row>[],
  key: keyof Row & string,
  table: ListingTable,
): Promise<void> {
  const idsOf = (row?: Row) => [row?.[key] ?? []].flat() as string[];
  const added = ({ record, stored }: Draft<Row>) => idsOf(record).filter((id) => !idsOf(stored).includes(id));
  const known = await existingIds(db, table, [...new Set(drafts.flatMap(added))]);
  for (const draft of drafts) {
    for (const id of added(draft).filter((id) => !known.has(id))) {
      refuse(draft, key, {
        ja: `ID「${id}」は登録されていません`,
        en: `Nothing is stored with the id "${id}"`,
      });
    }
  }
}
