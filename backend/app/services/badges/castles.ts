import { and, eq, or, sql } from 'drizzle-orm';
import type { Badge } from '@domain/schemas/member';
import { seriesOfName } from '@domain/series';
import type { Database } from '../../db/database';
import { races } from '../../db/tables/catalogue';

export type CastleRace = Pick<
  typeof races.$inferSelect,
  'name' | 'nameEn' | 'series' | 'prefectureCode' | 'raceDate' | 'category' | 'isCastleMarathon'
> & { id: string };

export type Castle = NonNullable<Badge['castle']> & { seriesEn: string | null };

export const castleSeriesOf = (race: Omit<CastleRace, 'id'>): string | null =>
  race.isCastleMarathon || race.category === 'castle' ? (race.series ?? seriesOfName(race.name)) : null;

/** Every series that has a stamp, north to south: those on offer, and those run that have since been withdrawn or cancelled. */
export async function castlesToCollect(db: Database, racesRun: CastleRace[]): Promise<Castle[]> {
  const { id, name, nameEn, series, prefectureCode, raceDate, category, isCastleMarathon } = races;
  const listed = await db
    .select({ id, name, nameEn, series, prefectureCode, raceDate, category, isCastleMarathon })
    .from(races)
    .where(
      and(
        or(eq(isCastleMarathon, true), eq(category, 'castle')),
        eq(races.withdrawn, false),
        sql`${races.disruption} is distinct from 'cancelled'`,
      ),
    )
    .orderBy(raceDate, id);

  const castles = new Map<string, Castle>();
  for (const race of [...racesRun, ...listed]) {
    const key = castleSeriesOf(race);
    if (key === null) continue;
    const seriesEn = race.nameEn ? seriesOfName(race.nameEn) : (castles.get(key)?.seriesEn ?? null);
    castles.set(key, { series: key, seriesEn, prefectureCode: race.prefectureCode, raceId: race.id });
  }
  return [...castles.values()].sort(
    (a, b) => a.prefectureCode - b.prefectureCode || a.series.localeCompare(b.series),
  );
}
