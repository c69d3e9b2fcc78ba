import { setTimeout as sleep } from 'node:timers/promises';
import { SIGN_IN } from '@domain/signIn';
import { Refusal } from '../../core/refusal';
import type { Runtime } from '../../db/runtime';
import { oauthClients } from '../../db/tables/accounts';
import { isReturnAddress, NEEDS_SIGN_IN, type Auth } from './auth';
import type { Cookies } from './sessions';
import { endPortalSessionsOf, isBeingRefreshed, isGrantStillBacked, revokeSignIn } from './tokens';

type Parameters = Record<string, string | undefined>;

export interface AppSignIn {
  /**
   * Where to send the browser for an authorization request: back to the app with a code or an error, or null for a
   * sound request that has no session yet. The session is that of a sign-in just made, never the browser's own, so
   * a cookie left by the last member signs nobody in.
   */
  authorize(request: URLSearchParams, session?: Cookies): Promise<string | null>;
  /** Exchanges a code or a refresh token, and answers as OAuth specifies. */
  grantTokens(request: Parameters & { grant_type: string }): Promise<{ status: number; body: unknown }>;
  revoke(token: string): Promise<void>;
}

const PASSED_ON = [
  'client_id',
  'redirect_uri',
  'response_type',
  'scope',
  'state',
  'code_challenge',
  'code_challenge_method',
];

const THE_APP = {
  id: SIGN_IN.clientId,
  clientId: SIGN_IN.clientId,
  tokenEndpointAuthMethod: 'none',
  skipConsent: true,
};

const unknownRequest = () =>
  new Refusal(400, 'bad_sign_in_request', {
    ja: 'ログインの要求が正しくありません。アプリからやり直してください',
    en: 'This sign-in request is not valid. Start again from the app',
  });

export const createAppSignIn = ({ db, settings }: Runtime, auth: Auth): AppSignIn => ({
  async authorize(request, session = []) {
    await db.insert(oauthClients).values(THE_APP).onConflictDoNothing();
    const { headers } = await auth.api.oauth2Authorize({
      query: Object.fromEntries([...request].filter(([name]) => PASSED_ON.includes(name))),
      body: {},
      headers: new Headers({ cookie: session.map((cookie) => cookie.split(';')[0]).join('; ') }),
      asResponse: true,
    });
    const location = headers.get('location') ?? '';
    const [address = ''] = location.split(/[?#]/);
    if (address === NEEDS_SIGN_IN) return null;
    if (!isReturnAddress(address, settings.publicUrl)) throw unknownRequest();
    return location;
  },

  async grantTokens(body) {
    const grant = () => auth.api.oauth2Token({ body, headers: new Headers(), asResponse: true });
    const usedRefreshToken = body.grant_type === 'refresh_token' ? body.refresh_token : undefined;
    let reply = await grant();
    // Of two refreshes at once the library refuses the second, until it can repeat the first one's reply.
    while (!reply.ok && usedRefreshToken && (await isBeingRefreshed(db, usedRefreshToken))) {
      await sleep(100);
      reply = await grant();
    }
    const granted: { access_token?: string } = await reply.json();
    if (granted.access_token && !(await isGrantStillBacked(db, granted.access_token, usedRefreshToken))) {
      await revokeSignIn(db, granted.access_token);
      return { status: 400, body: { error: 'invalid_grant' } };
    }
    return { status: reply.status, body: granted };
  },

  async revoke(token) {
    await endPortalSessionsOf(db, token);
    await revokeSignIn(db, token);
  },
});
