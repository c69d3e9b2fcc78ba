// Members' stars count towards the rating of the edition that they ran, and of every later one.
import { count, eq, inArray, sql } from 'drizzle-orm';
import { groupedBy } from '@domain/lists';
import { combinedRating, type Rating, type Stars } from '@domain/reviews';
import { seriesKeyOf, type OfSeries } from '@domain/series';
import { markChanged } from '../../db/catalogueChanges';
import type { Database } from '../../db/database';
import { races } from '../../db/tables/catalogue';
import { reviews } from '../../db/tables/raceGuide';

type Edition = OfSeries & { raceDate: string };

const EDITION = {
  id: races.id,
  name: races.name,
  series: races.series,
  prefectureCode: races.prefectureCode,
  raceDate: races.raceDate,
};

/** Gives, for each of these races, the reviewed editions that count for it. */
export async function reviewedEditions(db: Database, among: Edition[]) {
  const prefectures = [...new Set(among.map(({ prefectureCode }) => prefectureCode))];
  const reviewed = await db
    .select({ ...EDITION, sum: sql`sum(${reviews.stars})`.mapWith(Number), count: count() })
    .from(reviews)
    .innerJoin(races, eq(races.id, reviews.raceId))
    .where(inArray(races.prefectureCode, prefectures))
    .groupBy(races.id);
  const bySeries = groupedBy(reviewed, seriesKeyOf);
  return (race: Edition) =>
    (bySeries.get(seriesKeyOf(race)) ?? []).filter(({ raceDate }) => raceDate <= race.raceDate);
}

export const totalStars = (editions: Stars[]): Stars =>
  editions.reduce((total, each) => ({ sum: total.sum + each.sum, count: total.count + each.count }), {
    sum: 0,
    count: 0,
  });

export async function withMembersStars<Race extends Edition & Rating>(
  db: Database,
  rows: Race[],
): Promise<Race[]> {
  const editionsFor = await reviewedEditions(db, rows);
  return rows.map((race) => Object.assign(race, combinedRating(race, totalStars(editionsFor(race)))));
}

/** Has the catalogue read the ratings of every edition of these races again. */
export async function announceStars(tx: Database, raceIds: string[]): Promise<void> {
  if (raceIds.length === 0) return;
  const reviewed = await tx.select(EDITION).from(races).where(inArray(races.id, raceIds));
  const keys = new Set(reviewed.map(seriesKeyOf));
  const neighbours = await tx
    .select(EDITION)
    .from(races)
    .where(
      inArray(
        races.prefectureCode,
        reviewed.map(({ prefectureCode }) => prefectureCode),
      ),
    );
  await markChanged(
    tx,
    'races',
    neighbours.filter((race) => keys.has(seriesKeyOf(race))).map(({ id }) => id),
  );
}
