import { hashPassword, verifyPassword } from 'better-auth/crypto';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import { overloaded } from '../../core/refusal';
import type { Database } from '../../db/database';
import { credentials, users } from '../../db/tables/accounts';
import { digest } from './tokens';

/** scrypt is slow on purpose, and runs on the four threads that Node also needs for files and host names. */
const inTurn = pLimit(2);
/** With more than this waiting, a caller would time out before its turn. */
const MAX_WAITING = 200;

const unlessOverloaded = <Result>(hash: () => Promise<Result>): Promise<Result> =>
  inTurn.pendingCount >= MAX_WAITING ? Promise.reject(overloaded()) : inTurn(hash);

/** The sign-in that follows a sign-up is checked against these, so it cannot be told "busy" with the account made. */
const justHashed = new Set<string>();
const JUST_HASHED_MS = 30_000;

export async function hashOfPassword(password: string): Promise<string> {
  const hash = await unlessOverloaded(() => hashPassword(password));
  const pair = digest(hash + password);
  justHashed.add(pair);
  setTimeout(() => justHashed.delete(pair), JUST_HASHED_MS).unref();
  return hash;
}

export const matchesHash = async (given: { hash: string; password: string }): Promise<boolean> =>
  justHashed.delete(digest(given.hash + given.password)) || unlessOverloaded(() => verifyPassword(given));

/** The row of `credentials` in which the sign-in library looks for a member's password. */
export const credentialOf = (userId: string, passwordHash: string) => ({
  id: userId,
  userId,
  accountId: userId,
  providerId: 'credential',
  password: passwordHash,
});

/** Waits for a reset that is under way. */
export async function passwordHashOf(db: Database, email: string) {
  const [credential] = await db
    .select({ hash: credentials.password })
    .from(credentials)
    .innerJoin(users, eq(users.id, credentials.userId))
    .where(eq(users.email, email))
    .for('share', { of: credentials });
  return credential?.hash;
}
