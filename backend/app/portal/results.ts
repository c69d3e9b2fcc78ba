import { and, desc, eq, isNull, or, sql } from 'drizzle-orm';
import type { ResultReport } from '@domain/schemas/portalCalls';
import { inChunks, type Database } from '../db/database';
import type { Runtime } from '../db/runtime';
import { users } from '../db/tables/accounts';
import { races } from '../db/tables/catalogue';
import { raceRecords } from '../db/tables/member';

const RESULTS_PER_STATEMENT = 2000;

const verifiedAddressOf = (userId: string) =>
  sql`(select ${users.email} from ${users} where ${users.id} = ${userId} and ${users.emailVerified})`;

const awaiting = (userId: string) =>
  and(isNull(raceRecords.userId), eq(raceRecords.email, verifiedAddressOf(userId)));

/** The address is matched too, for a result that was being saved while the address was verified. */
export const resultsOf = (userId: string) => or(eq(raceRecords.userId, userId), awaiting(userId));

/** Gives a member who has just verified an address the results that were waiting for it. */
export async function attachResults(db: Database, userId: string): Promise<void> {
  await db.update(raceRecords).set({ userId }).where(awaiting(userId));
}

type SavedResult = ResultReport & { userId?: string; ordinal?: number };

const asColumns = (report: SavedResult) => ({
  email: report.email,
  user_id: report.userId,
  ordinal: report.ordinal ?? 0,
  race_id: report.raceId,
  distance_km: report.distanceKm,
  finished: report.finished,
  net_time_sec: report.netTimeSec,
  gross_time_sec: report.grossTimeSec,
  rank: report.rank,
  splits: report.splits && report.splits.toSorted((a, b) => a.km - b.km),
});

/** A later report corrects the one of its address, race and ordinal. */
export async function saveResults(tx: Database, reports: readonly SavedResult[]) {
  const latest = new Map(
    reports.map((report) => [`${report.email} ${report.raceId} ${report.ordinal ?? 0}`, report]),
  );
  let created = 0;
  for (const chunk of inChunks([...latest.values()], RESULTS_PER_STATEMENT)) {
    // jsonb_populate_record takes the fields that a report leaves out from the stored row.
    const { rows } = await tx.execute<{ is_new: boolean }>(sql`
      insert into race_records
        (email, user_id, race_id, ordinal, distance_km, finished, net_time_sec, gross_time_sec, rank, splits)
      select merged.email,
        coalesce(merged.user_id, (select id from users where email = merged.email and email_verified)),
        race_id, ordinal, distance_km, finished, net_time_sec, gross_time_sec, rank, splits
      from jsonb_array_elements(${JSON.stringify(chunk.map(asColumns))}::text::jsonb) report,
        jsonb_populate_record(
          (select stored from race_records stored
            where email = report->>'email' and race_id = report->>'race_id' and ordinal = (report->>'ordinal')::int),
          report
        ) merged
      order by merged.email, race_id, ordinal
      on conflict (email, race_id, ordinal) do update set
        user_id = excluded.user_id, distance_km = excluded.distance_km, finished = excluded.finished,
        net_time_sec = excluded.net_time_sec, gross_time_sec = excluded.gross_time_sec,
        rank = excluded.rank, splits = excluded.splits
      returning xmax = 0 as is_new`);
    created += rows.filter((row) => row.is_new).length;
  }
  return { created, updated: latest.size - created };
}

export interface ResultSelection {
  id?: string;
  /** Only what follows this result in the list. */
  after?: { raceDate: string; id: string };
  limit?: number;
}

function selectResults(db: Database, userId: string, { id, after, limit }: ResultSelection) {
  const { name, nameEn, series, raceDate, prefectureCode, category, isCastleMarathon } = races;
  const query = db
    .select({
      result: raceRecords,
      race: { name, nameEn, series, raceDate, prefectureCode, category, isCastleMarathon },
      // Organisers round distances, so the nearest one within 1% is the same.
      distance: sql<{ id: string; label: string } | null>`(
        select json_build_object('id', listed.id, 'label', listed.label) from race_distances listed
        where listed.race_id = race_records.race_id
          and abs(listed.distance_km - race_records.distance_km) <= listed.distance_km / 100
        order by abs(listed.distance_km - race_records.distance_km), listed.position limit 1)`,
    })
    .from(raceRecords)
    .innerJoin(races, eq(races.id, raceRecords.raceId))
    .where(
      and(
        resultsOf(userId),
        id === undefined ? undefined : eq(raceRecords.id, id),
        after && sql`(${raceDate}, ${raceRecords.id}) < (${after.raceDate}::date, ${after.id})`,
      ),
    )
    .orderBy(desc(raceDate), desc(raceRecords.id));
  return limit === undefined ? query : query.limit(limit);
}

export type RaceResult = Awaited<ReturnType<typeof selectResults>>[number];

export interface PortalResults {
  /** A member's results, the latest race first. */
  of(userId: string, selection?: ResultSelection): Promise<RaceResult[]>;
  report(reports: readonly ResultReport[]): Promise<{ created: number; updated: number }>;
}

export const createResults = ({ db }: Runtime): PortalResults => ({
  of: (userId, selection = {}) => selectResults(db, userId, selection),
  report: (reports) => db.transaction((tx) => saveResults(tx, reports)),
});
