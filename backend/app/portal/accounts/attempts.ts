import { and, eq, ne, sql } from 'drizzle-orm';
import { epochMs, HOUR_MS, isoInstant, MINUTE_MS } from '@domain/time';
import { Refusal } from '../../core/refusal';
import type { Database } from '../../db/database';
import type { Runtime } from '../../db/runtime';
import { attempts } from '../../db/tables/accounts';
import { digest } from './tokens';

// Every allowance belongs to one mail address. Thousands of members can share a carrier's network address, so none
// belongs to a network address alone.
interface Allowance {
  activity: string;
  max: number;
  windowMs: number;
}

const MAILS: Allowance = { activity: 'mail', max: 5, windowMs: HOUR_MS };
const SIGN_INS: Allowance = { activity: 'sign-in', max: 100, windowMs: HOUR_MS };

/** Stops one guesser long before the member is locked out everywhere else. */
const signInsFrom = (clientAddress: string): Allowance => ({
  activity: `sign-in:${digest(clientAddress)}`,
  max: 10,
  windowMs: 15 * MINUTE_MS,
});

function tooManyAttempts(waitMs: number) {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  return new Refusal(
    429,
    'rate_limited',
    {
      ja: `回数の上限に達しました。${minutes}分後にもう一度お試しください`,
      en: `Too many attempts. Try again in ${minutes} min`,
    },
    { retryAfterSec: Math.ceil(waitMs / 1000) },
  );
}

async function spend({ db, clock }: Runtime, email: string, { activity, max, windowMs }: Allowance) {
  const now = clock.now();
  const hasLapsed = sql`${attempts.resetsAt} <= ${isoInstant(now)}`;
  const [spent] = await db
    .insert(attempts)
    .values({ emailHash: digest(email), activity, count: 1, resetsAt: isoInstant(now + windowMs) })
    .onConflictDoUpdate({
      target: [attempts.emailHash, attempts.activity],
      set: {
        count: sql`case when ${hasLapsed} then 1 else ${attempts.count} + 1 end`,
        resetsAt: sql`case when ${hasLapsed} then excluded.resets_at else ${attempts.resetsAt} end`,
      },
    })
    .returning();
  if (spent && spent.count > max) throw tooManyAttempts(epochMs(spent.resetsAt) - now);
}

export const countMail = (runtime: Runtime, email: string) => spend(runtime, email, MAILS);

/** A mail that never went out troubles nobody, so it leaves the allowance as it was. */
export async function uncountMail(db: Database, email: string): Promise<void> {
  await db
    .update(attempts)
    .set({ count: sql`greatest(least(${attempts.count}, ${MAILS.max}) - 1, 0)` })
    .where(and(eq(attempts.emailHash, digest(email)), eq(attempts.activity, MAILS.activity)));
}

/** Called before the password is checked, so that guesses sent at once are all counted. */
export async function countSignIn(runtime: Runtime, email: string, clientAddress: string): Promise<void> {
  await spend(runtime, email, signInsFrom(clientAddress));
  await spend(runtime, email, SIGN_INS);
}

export async function forgiveSignIns(db: Database, email: string): Promise<void> {
  await db
    .delete(attempts)
    .where(and(eq(attempts.emailHash, digest(email)), ne(attempts.activity, MAILS.activity)));
}
