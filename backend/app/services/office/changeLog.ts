import { desc, lt } from 'drizzle-orm';
import { isoInstant } from '@domain/time';
import type { Bilingual } from '@domain/vocabulary';
import { editorChanges } from '../../db/tables/office';
import type { Site } from '../site';

export type LoggedChange = typeof editorChanges.$inferSelect;
export type Change = Pick<LoggedChange, 'action' | 'section' | 'subject'> & { detail?: Bilingual | string };

export async function logChange(
  { db, clock, portal }: Site,
  editorId: string,
  { detail = '', ...change }: Change,
): Promise<void> {
  const { email } = await portal.accounts.readAccount(editorId);
  await db
    .insert(editorChanges)
    .values({
      ...change,
      detail: typeof detail === 'string' ? { ja: detail, en: detail } : detail,
      editorEmail: email,
      madeAt: isoInstant(clock.now()),
    });
}

/** The newest first. */
export const loggedChanges = ({ db }: Site, limit: number, before?: number): Promise<LoggedChange[]> =>
  db
    .select()
    .from(editorChanges)
    .where(before ? lt(editorChanges.id, before) : undefined)
    .orderBy(desc(editorChanges.id))
    .limit(limit);
