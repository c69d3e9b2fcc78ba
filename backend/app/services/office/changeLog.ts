import { desc, lt } from 'drizzle-orm';
import { isoInstant } from '@domain/time';
import type { Bilingual } from '@domain/vocabulary';
import type { Runtime } from '../../db/runtime';
import { editorChanges } from '../../db/tables/office';
import { readMember } from '../../portal/accounts/members';

export type LoggedChange = typeof editorChanges.$inferSelect;
type Change = Pick<LoggedChange, 'action' | 'section' | 'subject'> & { detail?: Bilingual | string };

/** Give it the transaction that makes the change, so that both are kept or neither is. */
export async function logChange(
  { db, clock }: Runtime,
  editorId: string,
  { detail = '', ...change }: Change,
): Promise<void> {
  await db.insert(editorChanges).values({
    ...change,
    detail: typeof detail === 'string' ? { ja: detail, en: detail } : detail,
    editorEmail: (await readMember(db, editorId)).email,
    madeAt: isoInstant(clock.now()),
  });
}

/** Runs `act` and logs it in one transaction. `describe` gives false where nothing changed. */
export function actAsEditor<Result>(
  runtime: Runtime,
  editorId: string,
  act: (inTransaction: Runtime) => Promise<Result>,
  describe: (result: Result) => Change | false,
): Promise<Result> {
  return runtime.db.transaction(async (tx) => {
    const inTransaction = { ...runtime, db: tx };
    const result = await act(inTransaction);
    const change = describe(result);
    if (change) await logChange(inTransaction, editorId, change);
    return result;
  });
}

/** The newest first. */
export const loggedChanges = ({ db }: Runtime, limit: number, before?: number): Promise<LoggedChange[]> =>
  db
    .select()
    .from(editorChanges)
    .where(before ? lt(editorChanges.id, before) : undefined)
    .orderBy(desc(editorChanges.id))
    .limit(limit);
