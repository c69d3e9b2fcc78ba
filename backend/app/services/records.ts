import { dateSchema, type PageOf } from '@domain/schemas/common';
import type { RaceRecord } from '@domain/schemas/member';
import { invalidInput, orNotFound } from '../core/refusal';
import type { RaceResult } from '../portal/results';
import type { Site } from './site';

const toRecord = (userId: string, { result, race, distance }: RaceResult): RaceRecord => ({
  id: result.id,
  userId,
  raceId: result.raceId,
  raceName: race.name,
  raceNameEn: race.nameEn,
  raceDate: race.raceDate,
  prefectureCode: race.prefectureCode,
  distanceId: distance?.id ?? null,
  distanceLabel: distance?.label ?? null,
  distanceKm: result.distanceKm,
  netTimeSec: result.netTimeSec,
  grossTimeSec: result.grossTimeSec,
  rank: result.rank,
  splits: result.splits?.length ? result.splits : null,
  finished: result.finished,
});

function readCursor(cursor: string) {
  const [raceDate = '', id] = cursor.split('_');
  if (id && dateSchema.safeParse(raceDate).success && !raceDate.startsWith('0000')) return { raceDate, id };
  throw invalidInput('cursor', {
    ja: 'cursor の値が正しくありません',
    en: 'cursor: Not one that this list gave',
  });
}

export async function recordsOf(
  { portal }: Site,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<PageOf<RaceRecord>> {
  const results = await portal.results.of(userId, {
    after: cursor ? readCursor(cursor) : undefined,
    limit: limit + 1,
  });
  const items = results.slice(0, limit).map((result) => toRecord(userId, result));
  const last = items.at(-1);
  return { items, nextCursor: last && results.length > limit ? `${last.raceDate}_${last.id}` : null };
}

export async function recordOf({ portal }: Site, userId: string, id: string): Promise<RaceRecord> {
  const [result] = await portal.results.of(userId, { id });
  return toRecord(userId, orNotFound(result));
}
