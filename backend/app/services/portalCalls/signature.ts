import { createHmac, timingSafeEqual } from 'node:crypto';
import { lt } from 'drizzle-orm';
import { isoInstant, MINUTE_MS } from '@domain/time';
import { Refusal } from '../../core/refusal';
import type { Runtime } from '../../db/runtime';
import { portalCalls } from '../../db/tables/member';

const MAX_CLOCK_GAP_MS = 5 * MINUTE_MS;

export interface SignedCall {
  /** Unix seconds, as sent. */
  time: string;
  id: string;
  path: string;
  body: Buffer;
  signature: string;
}

function isGenuine({ time, id, path, body, signature }: SignedCall, secret: string): boolean {
  // The forms keep line breaks out of the parts, so no two calls share a signed text.
  if (!/^\d{1,12}$/.test(time) || !/^[\w-]{1,100}$/.test(id) || !/^[\da-f]{64}$/i.test(signature))
    return false;
  const expected = createHmac('sha256', secret).update(`${time}\n${id}\n${path}\n`).update(body).digest();
  return timingSafeEqual(expected, Buffer.from(signature, 'hex'));
}

/** Lets a genuine, recent call through once, whichever process it reaches. */
export async function admitCall({ db, clock }: Runtime, secret: string, call: SignedCall): Promise<void> {
  if (!isGenuine(call, secret)) {
    throw new Refusal(401, 'bad_signature', {
      ja: '署名が正しくありません',
      en: 'X-Portal-Time, X-Portal-Id or X-Portal-Signature is missing or wrong',
    });
  }
  const now = clock.now();
  const signedAt = Number(call.time) * 1000;
  if (Math.abs(now - signedAt) > MAX_CLOCK_GAP_MS) {
    throw new Refusal(401, 'stale', {
      ja: '署名の時刻がサーバーの時刻と5分以上ずれています',
      en: "X-Portal-Time is more than 5 minutes from the server's time",
    });
  }

  await db.delete(portalCalls).where(lt(portalCalls.expiresAt, isoInstant(now)));
  // Kept twice as long as the signature holds, since the clocks of our own processes differ too.
  const admitted = await db
    .insert(portalCalls)
    .values({ id: call.id, expiresAt: isoInstant(signedAt + 2 * MAX_CLOCK_GAP_MS) })
    .onConflictDoNothing()
    .returning();
  if (admitted.length === 0) {
    throw new Refusal(409, 'replayed', {
      ja: 'このIDの呼び出しはすでに受信しています',
      en: 'A call with this X-Portal-Id was already received. Sign a retry with a new one',
    });
  }
}
