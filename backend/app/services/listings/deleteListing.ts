import { and, eq } from 'drizzle-orm';
import { orNotFound, Refusal } from '../../core/refusal';
import { lockCatalogue, markChanged } from '../../db/catalogueChanges';
import type { Database } from '../../db/database';
import type { Runtime } from '../../db/runtime';
import { CATALOGUE_TABLES } from '../../db/tables/catalogue';
import { raceRecords } from '../../db/tables/member';
import { raceQuestions, raceRounds } from '../../db/tables/rounds';
import { deleteBadgeDefinition } from '../badges/definitions';
import type { Site } from '../site';
import { listingOf, type EditedSheetName } from './allSheets';
import { countEntries, lockEntries, type EnteredKind, type EntryFilter } from './entered';
import { questionStore } from './sheets/questionStore';
import { roundStore } from './sheets/roundStore';

const inUse = () =>
  new Refusal(409, 'in_use', {
    ja: '申込または記録があるため削除できません。掲載停止にしてください',
    en: 'It has entries or records and cannot be deleted. Withdraw it instead',
  });

const partInUse = () =>
  new Refusal(409, 'in_use', {
    ja: '申込があるため削除できません',
    en: 'It has entries and cannot be deleted',
  });

const takesLosers = (label: string) =>
  new Refusal(409, 'in_use', {
    ja: `「${label}」の落選時の受付です。先にそちらを変更してください`,
    en: `"${label}" passes its losers to this round. Change that first`,
  });

async function entriesOf(tx: Database, kind: EnteredKind, id: string, now: number, filter?: EntryFilter) {
  await lockEntries(tx, kind, [id], now);
  return (await countEntries(tx, kind, [id]))(id, filter);
}

async function removeRound(tx: Database, id: string, now: number): Promise<void> {
  const { raceId } = orNotFound((await roundStore.load(tx, [id]))[0]);
  if ((await entriesOf(tx, 'races', raceId, now, { roundId: id })).ever > 0) throw partInUse();
  const [earlier] = await tx.select().from(raceRounds).where(eq(raceRounds.losersRoundId, id));
  if (earlier) throw takesLosers(earlier.label);
  await tx.delete(raceRounds).where(eq(raceRounds.id, id));
  await markChanged(tx, 'races', [raceId]);
}

async function removeQuestion(tx: Database, id: string, now: number): Promise<void> {
  const { raceId, questionId } = orNotFound((await questionStore.load(tx, [id]))[0]);
  if ((await entriesOf(tx, 'races', raceId, now, { questionId })).live > 0) throw partInUse();
  await tx
    .delete(raceQuestions)
    .where(and(eq(raceQuestions.raceId, raceId), eq(raceQuestions.id, questionId)));
  await markChanged(tx, 'races', [raceId]);
}

async function remove(tx: Database, kind: EditedSheetName, id: string, now: number): Promise<void> {
  if (kind === 'rounds') return removeRound(tx, id, now);
  if (kind === 'questions') return removeQuestion(tx, id, now);
  orNotFound((await listingOf(kind).store.load(tx, [id]))[0]);
  if (kind === 'badges') return deleteBadgeDefinition(tx, id);
  if ((kind === 'races' || kind === 'events') && (await entriesOf(tx, kind, id, now)).ever > 0) throw inUse();
  if (kind === 'races' && (await tx.$count(raceRecords, eq(raceRecords.raceId, id))) > 0) throw inUse();
  const catalogueKind = kind === 'picks' ? 'articles' : kind;
  await tx.delete(CATALOGUE_TABLES[catalogueKind]).where(eq(CATALOGUE_TABLES[catalogueKind].id, id));
  await markChanged(tx, catalogueKind, [id]);
}

export async function deleteListing(
  site: Site,
  kind: EditedSheetName,
  id: string,
  beforeCommit?: (inTransaction: Runtime) => Promise<void>,
): Promise<void> {
  await site.db.transaction(async (tx) => {
    await lockCatalogue(tx);
    await remove(tx, kind, id, site.clock.now());
    await beforeCommit?.({ ...site, db: tx });
  });
  await site.catalogue.refresh();
}
