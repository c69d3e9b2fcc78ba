import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { SIGN_IN } from '@domain/signIn';
import { isoInstant } from '@domain/time';
import { orNotFound, Refusal } from '../../core/refusal';
import type { Database } from '../../db/database';
import type { Runtime } from '../../db/runtime';
import { credentials, users } from '../../db/tables/accounts';
import { credentialOf, hashOfPassword } from './passwords';
import { digest, randomToken } from './tokens';

export type Member = typeof users.$inferSelect;

export interface NewMember {
  email: string;
  name: string;
  password: string;
  /** True unless given. */
  emailVerified?: boolean;
  isEditor?: boolean;
}

export interface EnrolledMember {
  id: string;
  email: string;
  token: string;
}

export const ENROLLED_PASSWORD = 'enrolled-runner';

const addressTaken = () =>
  new Refusal(
    409,
    'address_taken',
    {
      ja: 'このメールアドレスは登録済みです。ログインするか、パスワードを再設定してください',
      en: 'This address has an account. Sign in, or reset its password',
    },
    { field: 'email' },
  );

export async function readMember(db: Database, id: string): Promise<Member> {
  const [member] = await db.select().from(users).where(eq(users.id, id));
  return orNotFound(member);
}

export async function addMember({ db, clock }: Runtime, { password, ...member }: NewMember): Promise<string> {
  // Hashed first: the embedded database serves nobody else during a transaction.
  const passwordHash = await hashOfPassword(password);
  return db.transaction(async (tx) => {
    const [added] = await tx
      .insert(users)
      .values({ emailVerified: true, ...member, id: randomUUID(), createdAt: new Date(clock.now()) })
      .onConflictDoNothing()
      .returning({ id: users.id });
    if (!added) throw addressTaken();
    await tx.insert(credentials).values(credentialOf(added.id, passwordHash));
    return added.id;
  });
}

export async function dismissEditor(db: Database, email: string): Promise<boolean> {
  const dismissed = await db
    .update(users)
    .set({ isEditor: false })
    .where(and(eq(users.email, email), eq(users.isEditor, true)))
    .returning({ id: users.id });
  return dismissed.length > 0;
}

let enrolledPasswordHash: Promise<string> | undefined;

export async function enrolMembers({ db, clock }: Runtime, count: number): Promise<EnrolledMember[]> {
  const members = Array.from({ length: count }, () => randomUUID())
    .sort()
    .map((id) => ({ id, email: `${id}@example.com`, token: randomToken() }));
  const column = (values: string[]) => sql`${sql.param(values)}::text[]`;
  const passwordHash = await (enrolledPasswordHash ??= hashOfPassword(ENROLLED_PASSWORD));

  await db.execute(sql`
    with given (id, email, token) as (
      select * from unnest(
        ${column(members.map(({ id }) => id))},
        ${column(members.map(({ email }) => email))},
        ${column(members.map(({ token }) => digest(token)))})
    ), added_users as (
      insert into users (id, email, name, email_verified, created_at)
      select id, email, 'Runner', true, ${isoInstant(clock.now())}::timestamptz from given
    ), added_credentials as (
      insert into credentials (id, user_id, account_id, provider_id, password)
      select id, id, id, 'credential', ${passwordHash} from given
    )
    insert into access_tokens (id, user_id, token, client_id, scopes, expires_at)
    select id, id, token, ${SIGN_IN.clientId}, '{}', '9999-01-01' from given`);
  return members;
}
