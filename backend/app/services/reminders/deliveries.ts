import { and, eq, gt, lte } from 'drizzle-orm';
import type { Delivered } from '@domain/reminders';
import type { DeviceRegistration } from '@domain/schemas/member';
import { isoInstant } from '@domain/time';
import { inChunks, type Database } from '../../db/database';
import type { Runtime } from '../../db/runtime';
import { deviceTokens, reminderDeliveries as deliveries } from '../../db/tables/member';

export async function deliveredTo(db: Database, userId: string, now: number): Promise<Delivered> {
  const rows = await db
    .select({ id: deliveries.reminderId, deadline: deliveries.deadline })
    .from(deliveries)
    .where(and(eq(deliveries.userId, userId), lte(deliveries.shownAt, isoInstant(now))));
  return new Map(rows.map(({ id, deadline }) => [id, deadline]));
}

const awaitedOn = (token: string, now: number) =>
  and(eq(deliveries.deviceToken, token), gt(deliveries.shownAt, isoInstant(now)));

/** Replaces what a device has yet to show. What it has shown stays on record. */
export async function replaceDeliveries(
  tx: Database,
  { userId, token }: { userId: string; token: string },
  byId: ReadonlyMap<string, { shownAt: string; deadline: string | null }>,
  now: number,
): Promise<void> {
  await tx.delete(deliveries).where(and(eq(deliveries.userId, userId), awaitedOn(token, now)));
  const rows = [...byId]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([reminderId, delivery]) => ({ userId, reminderId, deviceToken: token, ...delivery }));
  for (const chunk of inChunks(rows)) await tx.insert(deliveries).values(chunk).onConflictDoNothing();
}

/** A token belongs to whoever signed in on its device last. The device no longer reminds the one before. */
export function registerDevice(
  { db, clock }: Runtime,
  userId: string,
  { token, platform }: DeviceRegistration,
) {
  const now = clock.now();
  const owner = { userId, platform, updatedAt: isoInstant(now) };
  return db.transaction(async (tx) => {
    const [before] = await tx.select().from(deviceTokens).where(eq(deviceTokens.token, token));
    if (before && before.userId !== userId) {
      await tx.delete(deliveries).where(and(eq(deliveries.userId, before.userId), awaitedOn(token, now)));
    }
    await tx
      .insert(deviceTokens)
      .values({ token, ...owner })
      .onConflictDoUpdate({ target: deviceTokens.token, set: owner });
  });
}
