import { and, count, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import { MAX_CLIPS, type ClipSource } from '@domain/activity';
import type { ClipRequest } from '@domain/schemas/member';
import type { MemberReceipt, PlanReport } from '@domain/schemas/portalCalls';
import { isoInstant } from '@domain/time';
import { orNotFound, Refusal } from '../core/refusal';
import type { Database } from '../db/database';
import type { Runtime } from '../db/runtime';
import { plans } from '../db/tables/member';
import { matchMembers } from './verifiedMembers';

export type Plan = typeof plans.$inferSelect;

export interface PortalPlans {
  /** The newest first. */
  of(userId: string): Promise<Plan[]>;
  /** A plan that is there already keeps its source and its date. */
  add(userId: string, request: ClipRequest, source: ClipSource): Promise<Plan>;
  remove(userId: string, raceId: string): Promise<void>;
  report(reports: readonly PlanReport[]): Promise<MemberReceipt>;
}

async function refuseOverLimit(tx: Database, userIds: string[]): Promise<void> {
  const overLimit = await tx
    .select({ userId: plans.userId })
    .from(plans)
    .where(inArray(plans.userId, userIds))
    .groupBy(plans.userId)
    .having(gt(count(), MAX_CLIPS));
  if (overLimit.length === 0) return;
  throw new Refusal(409, 'too_many_clips', {
    ja: `クリップできる大会は${MAX_CLIPS}件までです。不要なクリップを外してください`,
    en: `A member can clip up to ${MAX_CLIPS} races. Remove some first`,
  });
}

async function applyReports(tx: Database, reports: readonly PlanReport[], createdAt: string) {
  const { matched, receipt } = await matchMembers(tx, reports);
  const latest = [
    ...new Map(matched.map((report) => [`${report.userId} ${report.raceId}`, report])).values(),
  ];
  const dropped = latest
    .filter(({ planned }) => !planned)
    .map(({ userId, raceId }) => sql`(${userId}, ${raceId})`);
  const added = latest
    .filter(({ planned }) => planned)
    .map(({ userId, raceId }) => ({ userId, raceId, source: 'portal_plan' as const, createdAt }));

  if (dropped.length > 0) await tx.delete(plans).where(sql`(${plans.userId}, ${plans.raceId}) in ${dropped}`);
  if (added.length > 0) {
    await tx.insert(plans).values(added).onConflictDoNothing();
    await refuseOverLimit(
      tx,
      added.map(({ userId }) => userId),
    );
  }
  return receipt;
}

export const createPlans = ({ db, clock }: Runtime): PortalPlans => ({
  of: (userId) =>
    db.select().from(plans).where(eq(plans.userId, userId)).orderBy(desc(plans.createdAt), plans.raceId),

  add: (userId, { raceId, hasDraft, ...marking }, source) =>
    db.transaction(async (tx) => {
      const [plan] = await tx
        .insert(plans)
        .values({ userId, raceId, source, hasDraft, ...marking, createdAt: isoInstant(clock.now()) })
        .onConflictDoUpdate({
          target: [plans.userId, plans.raceId],
          set: { hasDraft: hasDraft ?? plans.hasDraft, ...marking },
        })
        .returning();
      await refuseOverLimit(tx, [userId]);
      return orNotFound(plan);
    }),

  async remove(userId, raceId) {
    await db.delete(plans).where(and(eq(plans.userId, userId), eq(plans.raceId, raceId)));
  },

  report: (reports) => db.transaction((tx) => applyReports(tx, reports, isoInstant(clock.now()))),
});
