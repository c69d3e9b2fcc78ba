import { desc, lt } from 'drizzle-orm';
import { isoInstant } from '@domain/time';
import { editorChanges } from '../../db/tables/office';
import type { Site } from '../site';

export type LoggedChange = typeof editorChanges.$inferSelect;
export type Change = Pick<LoggedChange, 'action' | 'section' | 'subject'> & { detail?: string };

export async function logChange(
  { db, clock, portal }: Site,
  editorId: string,
  change: Change,
): Promise<void> {
  const { email } = await portal.accounts.readAccount(editorId);
  await db.insert(editorChanges).values({ ...change, editorEmail: email, madeAt: isoInstant(clock.now()) });
}

/** The newest first. */
export const loggedChanges = ({ db }: Site, limit: number, before?: number): Promise<LoggedChange[]> =>
  db
    .select()
    .from(editorChanges)
    .where(before ? lt(editorChanges.id, before) : undefined)
    .orderBy(desc(editorChanges.id))
    .limit(limit);
