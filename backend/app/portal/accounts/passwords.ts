import { hashPassword, verifyPassword } from 'better-auth/crypto';
import { eq } from 'drizzle-orm';
import { overloaded } from '../../core/refusal';
import type { Database } from '../../db/database';
import { credentials, users } from '../../db/tables/accounts';

/** scrypt is slow on purpose. With more than this in hand, a caller would time out before its turn. */
const MAX_HASHES_IN_HAND = 100;
let hashesInHand = 0;

async function unlessOverloaded<Result>(hash: () => Promise<Result>): Promise<Result> {
  if (hashesInHand >= MAX_HASHES_IN_HAND) throw overloaded();
  hashesInHand += 1;
  return hash().finally(() => (hashesInHand -= 1));
}

export const hashOfPassword = (password: string) => unlessOverloaded(() => hashPassword(password));

export const matchesHash = (given: { hash: string; password: string }) =>
  unlessOverloaded(() => verifyPassword(given));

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
