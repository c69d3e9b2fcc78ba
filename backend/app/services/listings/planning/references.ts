import { existingIds, type Database, type TableWithId } from '../../../db/database';
import { refuse, type Draft } from './draft';

/** Refuses ids that `table` does not have. One that is stored already passes, though its listing may be gone. */
export async function checkReferences<Row>(
  db: Database,
  drafts: Draft<Row>[],
  key: keyof Row & string,
  table: TableWithId,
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
