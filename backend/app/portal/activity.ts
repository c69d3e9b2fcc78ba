import { and, eq, sql, sum } from 'drizzle-orm';
import { mileagePointsFor, rewardPointsFor, stageFor } from '@domain/activity';
import { takingsOf } from '@domain/money/ledger';
import type { ActivitySummary } from '@domain/schemas/member';
import type { ActivityReport, MemberReceipt } from '@domain/schemas/portalCalls';
import { isoInstant, tokyoMonth } from '@domain/time';
import { inChunks, type Database } from '../db/database';
import type { Runtime } from '../db/runtime';
import { entries } from '../db/tables/entries';
import { activityFigures, monthDistances, raceRecords } from '../db/tables/member';
import { resultsOf } from './results';
import { matchMembers } from './verifiedMembers';

const FIGURES = ['mileagePoints', 'rewardPoints', 'membershipStage'] as const;
const FIGURE_COLUMNS = {
  mileagePoints: sql`excluded.mileage_points`,
  rewardPoints: sql`excluded.reward_points`,
  membershipStage: sql`excluded.membership_stage`,
};

/** Of several reports of one figure, the last holds. */
export async function saveActivity(tx: Database, reports: readonly ActivityReport[]): Promise<MemberReceipt> {
  const { matched, receipt } = await matchMembers(tx, reports);

  for (const figure of FIGURES) {
    const values = new Map(
      matched
        .filter((report) => report[figure] !== undefined)
        .map((report) => [report.userId, report[figure]]),
    );
    for (const chunk of inChunks([...values])) {
      await tx
        .insert(activityFigures)
        .values(chunk.map(([userId, value]) => ({ userId, [figure]: value })))
        .onConflictDoUpdate({ target: activityFigures.userId, set: { [figure]: FIGURE_COLUMNS[figure] } });
    }
  }

  const distances = new Map<string, typeof monthDistances.$inferInsert>();
  for (const { userId, month, monthDistanceKm: distanceKm } of matched) {
    if (month && distanceKm !== undefined) distances.set(`${month} ${userId}`, { userId, month, distanceKm });
  }
  for (const chunk of inChunks([...distances.values()])) {
    await tx
      .insert(monthDistances)
      .values(chunk)
      .onConflictDoUpdate({
        target: [monthDistances.userId, monthDistances.month],
        set: { distanceKm: sql`excluded.distance_km` },
      });
  }
  return receipt;
}

async function finishedKm(db: Database, userId: string): Promise<number> {
  const [total] = await db
    .select({ km: sum(raceRecords.distanceKm) })
    .from(raceRecords)
    .where(and(resultsOf(userId), eq(raceRecords.finished, true)));
  return Number(total?.km ?? 0);
}

/** Only money that has bought a place earns anything. */
async function paidYen(db: Database, userId: string): Promise<number> {
  const paid = await db
    .select()
    .from(entries)
    .where(and(eq(entries.userId, userId), eq(entries.status, 'paid')));
  return takingsOf(paid).keptYen;
}

/** Each figure is the one last reported, or else derived from the member's races. */
async function summarise(db: Database, userId: string, now: number): Promise<ActivitySummary> {
  const month = tokyoMonth(now);
  const [reported] = await db.select().from(activityFigures).where(eq(activityFigures.userId, userId));
  const [thisMonth] = await db
    .select()
    .from(monthDistances)
    .where(and(eq(monthDistances.userId, userId), eq(monthDistances.month, month)));
  const mileagePoints = reported?.mileagePoints ?? mileagePointsFor(await finishedKm(db, userId));
  return {
    userId,
    mileagePoints,
    rewardPoints: reported?.rewardPoints ?? rewardPointsFor(await paidYen(db, userId)),
    membershipStage: reported?.membershipStage ?? stageFor(mileagePoints),
    month,
    monthDistanceKm: thisMonth?.distanceKm ?? null,
    fetchedAt: isoInstant(now),
  };
}

export interface PortalActivity {
  summaryOf(userId: string): Promise<ActivitySummary>;
  report(reports: readonly ActivityReport[]): Promise<MemberReceipt>;
}

export const createActivity = ({ db, clock }: Runtime): PortalActivity => ({
  summaryOf: (userId) => summarise(db, userId, clock.now()),
  report: (reports) => db.transaction((tx) => saveActivity(tx, reports)),
});
