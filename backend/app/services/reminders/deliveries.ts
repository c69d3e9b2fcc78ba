import { and, eq, gt, lte } from 'drizzle-orm';
import type { DeviceRegistration } from '@domain/schemas/member';
import { isoInstant } from '@domain/time';
import { inChunks, type Database } from '../../db/database';
import type { Runtime } from '../../db/runtime';
import { deviceTokens, reminderDeliveries as deliveries } from '../../db/tables/member';

export async function deliveredIds(db: Database, userId: string, now: number): Promise<Set<string>> {
  const rows = await db
    .select({ id: deliveries.reminderId })
    .from(deliveries)
    .where(and(eq(deliveries.userId, userId), lte(deliveries.shownAt, isoInstant(now))));
  return new Set(rows.map(({ id }) => id));
}

const awaitedOn = (token: string, now: number) =>
  and(eq(deliveries.deviceToken, token), gt(deliveries.shownAt, isoInstant(now)));

/** Replaces what a device has yet to show. What it has shown stays on record. */
export async function replaceDeliveries(
  tx: Database,
  { userId, token }: { userId: string; token: string },
  shownAtById: ReadonlyMap<string, number>,
  now: number,
): Promise<void> {
  await tx.delete(deliveries).where(and(eq(deliveries.userId, userId), awaitedOn(token, now)));
  const rows = [...shownAtById.keys()].sort().map((reminderId) => ({
    userId,
    reminderId,
    deviceToken: token,
    shownAt: isoInstant(shownAtById.get(reminderId) ?? now),
  }));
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
