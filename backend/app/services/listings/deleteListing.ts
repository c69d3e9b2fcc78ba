import { eq } from 'drizzle-orm';
import { orNotFound, Refusal } from '../../core/refusal';
import { lockCatalogue, markChanged } from '../../db/catalogueChanges';
import type { Database } from '../../db/database';
import type { Runtime } from '../../db/runtime';
import { articles, courses, events, raceDistances, races, teams } from '../../db/tables/catalogue';
import { raceRecords } from '../../db/tables/member';
import { deleteBadgeDefinition } from '../badges/definitions';
import { lockHeldPlaces } from '../entries/places';
import type { Site } from '../site';
import { listingOf, type ListingSheetName } from './allSheets';

const TABLES = { races, events, courses, teams, articles };

const inUse = () =>
  new Refusal(409, 'in_use', {
    ja: '申込または記録があるため削除できません。掲載停止にしてください',
    en: 'It has entries or records and cannot be deleted. Withdraw it instead',
  });

async function isInUse(tx: Database, kind: ListingSheetName, id: string, now: number): Promise<boolean> {
  if (kind === 'events') return (await lockHeldPlaces(tx, { distanceIds: [], eventIds: [id] }, now)).size > 0;
  if (kind !== 'races') return false;
  const distances = await tx
    .select({ id: raceDistances.id })
    .from(raceDistances)
    .where(eq(raceDistances.raceId, id));
  const held = await lockHeldPlaces(tx, { distanceIds: distances.map(({ id }) => id), eventIds: [] }, now);
  return held.size > 0 || (await tx.$count(raceRecords, eq(raceRecords.raceId, id))) > 0;
}

async function remove(tx: Database, kind: ListingSheetName, id: string): Promise<void> {
  if (kind === 'badges') return deleteBadgeDefinition(tx, id);
  const catalogueKind = kind === 'picks' ? 'articles' : kind;
  await tx.delete(TABLES[catalogueKind]).where(eq(TABLES[catalogueKind].id, id));
  await markChanged(tx, catalogueKind, [id]);
}

export async function deleteListing(
  site: Site,
  kind: ListingSheetName,
  id: string,
  beforeCommit?: (inTransaction: Runtime) => Promise<void>,
): Promise<void> {
  await site.db.transaction(async (tx) => {
    await lockCatalogue(tx);
    orNotFound((await listingOf(kind).store.load(tx, [id]))[0]);
    if (await isInUse(tx, kind, id, site.clock.now())) throw inUse();
    await remove(tx, kind, id);
    await beforeCommit?.({ ...site, db: tx });
  });
  await site.catalogue.refresh();
}
