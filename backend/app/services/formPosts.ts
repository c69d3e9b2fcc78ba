import { createHmac } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { symmetricDecrypt, symmetricEncrypt } from 'better-auth/crypto';
import { eq, lt } from 'drizzle-orm';
import { HOUR_MS, isoInstant } from '@domain/time';
import { Refusal } from '../core/refusal';
import type { Runtime } from '../db/runtime';
import { formPosts } from '../db/tables/formPosts';

/** Tells one post from every other. Its repeats have the same. */
export interface PostKeys {
  id: string;
  answerKey: string;
}

const LOOK_AGAIN_MS = 100;
const MAX_LOOKS = 300;

const stillAtWork = () =>
  new Refusal(409, 'already_sent', {
    ja: 'この内容はすでに送信され、処理中です。もう一度送る前に、結果を確認してください',
    en: 'This was already sent and is still at work. Check its result before you send it again',
  });

export function keysOfPost({ secret }: Runtime, wholePost: unknown): PostKeys {
  const keyFor = (purpose: string) =>
    createHmac('sha256', secret)
      .update(JSON.stringify([purpose, wholePost]))
      .digest('base64url');
  return { id: keyFor('form-post'), answerKey: keyFor('form-answer') };
}

/** Null for the post that is to act. A repeat waits for that one's answer, and takes its turn if it was refused. */
export async function claimPost({ db, clock }: Runtime, { id, answerKey }: PostKeys): Promise<string | null> {
  for (let looks = 0; looks < MAX_LOOKS; looks += 1) {
    const claimed = await db
      .insert(formPosts)
      .values({ id, postedAt: isoInstant(clock.now()) })
      .onConflictDoNothing()
      .returning({ id: formPosts.id });
    if (claimed.length > 0) return null;
    const [first] = await db.select().from(formPosts).where(eq(formPosts.id, id));
    if (first?.answer) return symmetricDecrypt({ key: answerKey, data: first.answer });
    await sleep(LOOK_AGAIN_MS);
  }
  throw stillAtWork();
}

export async function keepAnswer({ db }: Runtime, { id, answerKey }: PostKeys, answer: string) {
  await db
    .update(formPosts)
    .set({ answer: await symmetricEncrypt({ key: answerKey, data: answer }) })
    .where(eq(formPosts.id, id));
}

export async function forgetPost({ db }: Runtime, { id }: PostKeys): Promise<void> {
  await db.delete(formPosts).where(eq(formPosts.id, id));
}

export async function discardOldPosts({ db, clock }: Runtime): Promise<void> {
  await db.delete(formPosts).where(lt(formPosts.postedAt, isoInstant(clock.now() - HOUR_MS)));
}
