import { oauthProvider } from '@better-auth/oauth-provider';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { betterAuth } from 'better-auth/minimal';
import { SIGN_IN } from '@domain/signIn';
import type { Runtime } from '../../db/runtime';
import * as tables from '../../db/tables/accounts';
import { hashOfPassword, matchesHash } from './passwords';
import { digest } from './tokens';

const DAY_SEC = 24 * 3600;
const LOOPBACK_RETURN = new RegExp(
  `^http://(localhost|127\\.0\\.0\\.1|\\[::1\\])(:\\d+)?/${SIGN_IN.returnPath}$`,
);

/** Where the library redirects a sound request that has no session. */
export const NEEDS_SIGN_IN = '/needs-sign-in';

/** The phone app or our own web app. A site on loopback has many names, and Expo's dev server beside it. */
export function isReturnAddress(uri: string, publicUrl: string): boolean {
  const onTheWeb = `${publicUrl}/${SIGN_IN.returnPath}`;
  if (uri === onTheWeb || uri === `${SIGN_IN.appScheme}://${SIGN_IN.returnPath}`) return true;
  return LOOPBACK_RETURN.test(onTheWeb) && LOOPBACK_RETURN.test(uri);
}

/**
 * The library's HTTP handler is never mounted. Our own routes call the few functions that we use, so its other
 * endpoints, such as the one that lets a member register an OAuth client, cannot be reached.
 */
export const createAuth = ({ db, secret, settings: { publicUrl } }: Runtime) =>
  betterAuth({
    baseURL: publicUrl,
    basePath: '/portal/auth',
    secret,
    database: drizzleAdapter(db, {
      provider: 'pg',
      schema: {
        user: tables.users,
        account: tables.credentials,
        session: tables.portalSessions,
        verification: tables.authorizationCodes,
        oauthClient: tables.oauthClients,
        oauthAccessToken: tables.accessTokens,
        oauthRefreshToken: tables.refreshTokens,
      },
    }),
    user: { additionalFields: { isEditor: { type: 'boolean', input: false } } },
    emailAndPassword: { enabled: true, password: { hash: hashOfPassword, verify: matchesHash } },
    session: { expiresIn: 7 * DAY_SEC, disableSessionRefresh: true },
    advanced: {
      cookiePrefix: 'race-entry',
      ipAddress: { disableIpTracking: true },
      // The tables leave out what only the unused endpoints need.
      database: { validateSchema: false },
    },
    // Its messages quote addresses. Its errors reach our own log.
    logger: { disabled: true },
    telemetry: { enabled: false },
    plugins: [
      oauthProvider({
        loginPage: NEEDS_SIGN_IN,
        consentPage: NEEDS_SIGN_IN,
        scopes: [...SIGN_IN.scopes],
        grantTypes: ['authorization_code', 'refresh_token'],
        disableJwtPlugin: true,
        storeTokens: { hash: digest },
        accessTokenExpiresIn: DAY_SEC,
        refreshTokenExpiresIn: 180 * DAY_SEC,
        // A phone that lost the reply to a refresh may ask again, and gets the same tokens.
        refreshTokenReuseInterval: 3600,
        validateRedirectUri: (uri) => isReturnAddress(uri, publicUrl),
        allowInsecureRedirectUri: (url) => url.origin === publicUrl,
      }),
    ],
  });

export type Auth = ReturnType<typeof createAuth>;
