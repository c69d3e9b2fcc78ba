import type { BadgeDefinition } from '@domain/schemas/member';
import { lockCatalogue } from '../../db/catalogueChanges';
import type { Database } from '../../db/database';
import { readSiteValue, writeSiteValue } from '../../db/siteValues';
import { DEFAULT_BADGES } from './defaults';

const KEY = 'badgeDefinitions';

/** In the order in which they are shown. */
export const readBadgeDefinitions = async (db: Database): Promise<BadgeDefinition[]> =>
  (await readSiteValue<BadgeDefinition[]>(db, KEY)) ?? DEFAULT_BADGES;

/** They are stored as one list, so editors take turns. */
async function lockedDefinitions(tx: Database): Promise<BadgeDefinition[]> {
  await lockCatalogue(tx);
  return readBadgeDefinitions(tx);
}

/** Replaces those of the same id and appends the others. */
export async function saveBadgeDefinitions(tx: Database, definitions: readonly BadgeDefinition[]) {
  const stored = await lockedDefinitions(tx);
  const merged = new Map([...stored, ...definitions].map((definition) => [definition.id, definition]));
  await writeSiteValue(tx, KEY, [...merged.values()]);
  const created = merged.size - stored.length;
  return { created, updated: definitions.length - created };
}

export async function deleteBadgeDefinition(tx: Database, id: string): Promise<void> {
  const kept = (await lockedDefinitions(tx)).filter((definition) => definition.id !== id);
  await writeSiteValue(tx, KEY, kept);
}
