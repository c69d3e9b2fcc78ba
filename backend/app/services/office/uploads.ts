import { randomUUID } from 'node:crypto';
import { and, eq, isNotNull, lt } from 'drizzle-orm';
import { DAY_MS, isoInstant } from '@domain/time';
import { orNotFound } from '../../core/refusal';
import type { Runtime } from '../../db/runtime';
import { uploads } from '../../db/tables/office';

type Stored = typeof uploads.$inferSelect;
export type Upload = Omit<Stored, 'content'> & { bytes: Buffer | null };

type NewUpload = Pick<Stored, 'editorId' | 'kind' | 'subjectId' | 'fileName'> & { bytes: Buffer };

/** Returns its id. */
export async function keepUpload({ db, clock }: Runtime, { bytes, ...upload }: NewUpload): Promise<string> {
  const id = randomUUID();
  await db
    .insert(uploads)
    .values({ ...upload, id, content: bytes.toString('base64'), uploadedAt: isoInstant(clock.now()) });
  return id;
}

export async function readUpload({ db }: Runtime, id: string): Promise<Upload> {
  const [stored] = await db.select().from(uploads).where(eq(uploads.id, id));
  const { content, ...upload } = orNotFound(stored);
  return { ...upload, bytes: content === null ? null : Buffer.from(content, 'base64') };
}

/** True for one caller only, however often the button was pressed. */
export async function claimUpload({ db }: Runtime, id: string): Promise<boolean> {
  const claimed = await db
    .update(uploads)
    .set({ content: null })
    .where(and(eq(uploads.id, id), isNotNull(uploads.content)))
    .returning({ id: uploads.id });
  return claimed.length > 0;
}

export async function keepReport({ db }: Runtime, id: string, report: object): Promise<void> {
  await db.update(uploads).set({ report }).where(eq(uploads.id, id));
}

/** A file or its report can hold members' addresses, so neither is kept for more than a day. */
export async function discardOldUploads({ db, clock }: Runtime): Promise<void> {
  await db.delete(uploads).where(lt(uploads.uploadedAt, isoInstant(clock.now() - DAY_MS)));
}
