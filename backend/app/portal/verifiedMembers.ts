import { and } from 'drizzle-orm';
import { isAmong, type Database } from '../db/database';
import { users } from '../db/tables/accounts';

/** Member ids by address. An address proves nothing until it is verified, so the others are left out. */
export async function verifiedMemberIds(
  db: Database,
  emails: readonly string[],
): Promise<Map<string, string>> {
  const members = await db
    .select({ id: users.id, email: users.email })
    .from(users)
    .where(and(users.emailVerified.getSQL(), isAmong(users.email, emails)));
  return new Map(members.map(({ id, email }) => [email, id]));
}

/** Pairs reports with the members whom they are about, and gives the receipt for their sender. */
export async function matchMembers<Report extends { email: string }>(
  db: Database,
  reports: readonly Report[],
) {
  const emails = [...new Set(reports.map(({ email }) => email))];
  const ids = await verifiedMemberIds(db, emails);
  const matched = reports.flatMap((report) => {
    const userId = ids.get(report.email);
    return userId ? [{ ...report, userId }] : [];
  });
  return {
    matched,
    receipt: { applied: matched.length, unmatched: emails.filter((email) => !ids.has(email)) },
  };
}
