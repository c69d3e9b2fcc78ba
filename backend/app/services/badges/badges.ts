import { firstFinishes, progressTowards, type Finish } from '@domain/badges';
import { finishedKm } from '@domain/distance';
import type { Badge, BadgeList } from '@domain/schemas/member';
import type { Race } from '@domain/schemas/race';
import { isoInstant, startOfTokyoDay } from '@domain/time';
import type { Language } from '@domain/vocabulary';
import type { RaceResult } from '../../portal/results';
import type { Site } from '../site';
import { castleSeriesOf, castlesToCollect, type CastleRace } from './castles';
import { readBadgeDefinitions } from './definitions';

interface RecordedFinish extends Finish {
  recordId: string;
  race: CastleRace;
}

const toFinish = ({ result, race, distance }: RaceResult, listed: Race | undefined): RecordedFinish => ({
  recordId: result.id,
  race: { ...race, id: result.raceId },
  distanceKm: finishedKm(
    result.distanceKm,
    listed?.distances.find(({ id }) => id === distance?.id)?.distanceKm,
  ),
  category: race.category,
  prefectureCode: race.prefectureCode,
  castleSeries: castleSeriesOf(race),
});

const earning = (finish: RecordedFinish | null | undefined) => ({
  earnedAt: finish ? isoInstant(startOfTokyoDay(finish.race.raceDate)) : null,
  raceRecordId: finish?.recordId ?? null,
});

/** Badges are worked out from the records on each call, so no correction or new definition can leave one stale. */
export async function badgesOf(
  { db, portal, catalogue }: Site,
  userId: string,
  language: Language,
): Promise<BadgeList> {
  const [results, definitions] = await Promise.all([portal.results.of(userId), readBadgeDefinitions(db)]);
  const listed = await catalogue.racesById(results.map(({ result }) => result.raceId));
  const finishes = results
    .filter(({ result }) => result.finished)
    .map((each) => toFinish(each, listed.get(each.result.raceId)))
    .reverse();
  const stamps = firstFinishes(finishes, ({ castleSeries }) => castleSeries);
  const castles = await castlesToCollect(
    db,
    finishes.map(({ race }) => race),
  );
  const inLanguage = (ja: string, en: string | null) => (language === 'en' && en) || ja;
  const stampDefinition = definitions.find(({ kind }) => kind === 'castle_stamp');

  const items = definitions.flatMap(({ id, kind, rule, title, titleEn }): Badge[] => {
    if (kind !== 'castle_stamp') {
      const { earnedBy, progress } = progressTowards({ kind, rule }, finishes);
      return [
        { id, kind, rule, title: inLanguage(title, titleEn), ...earning(earnedBy), progress, castle: null },
      ];
    }
    // A series has one stamp, however many definitions ask for it.
    if (id !== stampDefinition?.id) return [];
    return castles.map(({ seriesEn, ...castle }) => ({
      id: `${id}:${castle.series}`,
      kind,
      rule,
      title: inLanguage(castle.series, seriesEn),
      ...earning(stamps.get(castle.series)),
      progress: null,
      castle,
    }));
  });

  const prefectureCodes = [...new Set(finishes.map(({ prefectureCode }) => prefectureCode))].sort(
    (a, b) => a - b,
  );
  return { items, nextCursor: null, prefectureCodes };
}
