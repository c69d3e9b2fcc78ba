// The sign-in library stamps sessions and tokens with the system's time, so they are judged by it and not by the
// site's clock, which a test may set.
import { hash, randomBytes } from 'node:crypto';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Language } from '@domain/vocabulary';
import { batched } from '../../core/batching';
import type { Database } from '../../db/database';
import { prepared, sendForRow } from '../../db/pipelined';
import { accessTokens, portalSessions, refreshTokens } from '../../db/tables/accounts';

export const randomToken = () => randomBytes(24).toString('base64url');

/** The form in which a token is stored. */
export const digest = (token: string) => hash('sha256', token, 'base64url');

const READ_HOLDERS = prepared(
  'read_token_holders',
  sql`
    select json_agg((
      select json_build_object('userId', user_id, 'language', (select language from users where id = user_id))
      from access_tokens where token = digest and expires_at > now() and revoked is null
    ) order by turn) as holders
    from json_array_elements_text(${sql.placeholder('digests')}::text::json) with ordinality as given (digest, turn)`,
);

export interface Caller {
  token: string;
  /** Left out where the request names none of ours. */
  language?: Language;
}

interface Holder {
  userId: string;
  language: Language | null;
}

/** A member who is locked just now is passed over, so that nobody's request waits. Their next one makes up for it. */
const rememberLanguages = (db: Database, languages: Map<string, Language>) =>
  db.execute(sql`
    update users set language = ${JSON.stringify(Object.fromEntries(languages))}::text::jsonb ->> id
    where id in (
      select id from users where id = any(${sql.param([...languages.keys()])}::text[]) for no key update skip locked)`);

/** One query for all the requests that arrive together. Nothing is cached, so a revocation holds at once. */
export const createTokenLookup = (db: Database): ((caller: Caller) => Promise<string | null>) =>
  batched(async (callers: Caller[]) => {
    const digests = JSON.stringify(callers.map(({ token }) => digest(token)));
    const { holders } = await sendForRow<{ holders: (Holder | null)[] }>(db, READ_HOLDERS, { digests });

    const changed = new Map<string, Language>();
    callers.forEach(({ language }, index) => {
      const holder = holders[index];
      if (holder && language && language !== holder.language) changed.set(holder.userId, language);
    });
    if (changed.size > 0) await rememberLanguages(db, changed);
    return holders.map((holder) => holder?.userId ?? null);
  });

/**
 * Ends the one sign-in that a token of either kind belongs to. The library's own revocation is not used: repeated
 * after a lost reply, it signs the member out of every device.
 */
export async function revokeSignIn(db: Database, token: string): Promise<void> {
  const signInOf = (table: typeof accessTokens | typeof refreshTokens) =>
    db
      .select({ id: table.authorizationCodeId })
      .from(table)
      .where(eq(table.token, digest(token)));
  const signIn = signInOf(accessTokens).union(signInOf(refreshTokens));
  await db.delete(refreshTokens).where(inArray(refreshTokens.authorizationCodeId, signIn));
  await db.delete(accessTokens).where(eq(accessTokens.token, digest(token)));
}

/** The app cannot reach the cookies of its phone's browser, so its sign-out ends the member's sessions in all. */
export async function endPortalSessionsOf(db: Database, token: string): Promise<void> {
  const holderIn = (table: typeof accessTokens | typeof refreshTokens) =>
    db
      .select({ id: table.userId })
      .from(table)
      .where(eq(table.token, digest(token)));
  await db
    .delete(portalSessions)
    .where(inArray(portalSessions.userId, holderIn(accessTokens).union(holderIn(refreshTokens))));
}

/** Whether a refresh under this token began in the last seconds, and so may not have stored its reply yet. */
export async function isBeingRefreshed(db: Database, refreshToken: string): Promise<boolean> {
  const isRecent = gt(refreshTokens.rotatedAt, new Date(Date.now() - 10_000));
  return (await db.$count(refreshTokens, and(eq(refreshTokens.token, digest(refreshToken)), isRecent))) > 0;
}

/** A code that is not yet exchanged dies with its session. */
export async function signOutEverywhere(tx: Database, userId: string): Promise<void> {
  for (const table of [portalSessions, refreshTokens, accessTokens]) {
    await tx.delete(table).where(eq(table.userId, userId));
  }
}

/**
 * Whether what a new access token was granted on, a refresh token or else a session, is still there. If it is not, a
 * sign-out ran during the grant and has missed the new tokens.
 */
export async function isGrantStillBacked(db: Database, accessToken: string, usedRefreshToken?: string) {
  const itsSession = db
    .select({ id: accessTokens.sessionId })
    .from(accessTokens)
    .where(eq(accessTokens.token, digest(accessToken)));
  const [source, isSource] = usedRefreshToken
    ? [refreshTokens, eq(refreshTokens.token, digest(usedRefreshToken))]
    : [portalSessions, inArray(portalSessions.id, itsSession)];
  return (await db.select({ id: source.id }).from(source).where(isSource).for('share')).length > 0;
}
