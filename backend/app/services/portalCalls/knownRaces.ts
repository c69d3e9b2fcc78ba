import { Refusal } from '../../core/refusal';
import { existingIds, type Database } from '../../db/database';
import { races } from '../../db/tables/catalogue';

/** Refuses a whole batch for its first item whose race is not in the catalogue. */
export async function refuseUnknownRaces(db: Database, items: readonly { raceId: string }[]): Promise<void> {
  const ids = items.map(({ raceId }) => raceId);
  const known = await existingIds(db, races, ids);
  const index = ids.findIndex((id) => !known.has(id));
  if (index < 0) return;
  throw new Refusal(
    422,
    'unknown_race',
    { ja: `大会ID「${ids[index]}」の大会はありません`, en: `No race has the id "${ids[index]}"` },
    { field: `items.${index}.raceId` },
  );
}
