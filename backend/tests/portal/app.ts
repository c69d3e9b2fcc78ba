import { createHash, randomUUID } from 'node:crypto';
import { SIGN_IN } from '@domain/signIn';
import { newBrowser } from './browser';

const APP_RETURN = 'raceentry://signed-in';
const VERIFIER = 'a-verifier-of-at-least-forty-three-characters-in-all';

export const aNewcomer = () => ({
  name: '山田 花子',
  email: `${randomUUID()}@example.com`,
  password: 'correct horse',
});

export const authorizeUrl = (overrides = {}) =>
  `${SIGN_IN.authorizePath}?${new URLSearchParams({
    client_id: SIGN_IN.clientId,
    redirect_uri: APP_RETURN,
    response_type: 'code',
    scope: SIGN_IN.scopes.join(' '),
    state: 'the-state',
    code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
    code_challenge_method: 'S256',
    prompt: 'login',
    ...overrides,
  })}`;

/** The app's side of signing in. */
export function theApp(context) {
  async function call(path: string, fields) {
    const { status, html, headers } = await newBrowser(context).post(
      path,
      { client_id: SIGN_IN.clientId, ...fields },
      { origin: 'http://localhost:8081' },
    );
    const body = JSON.parse(html);
    return { status, headers, ...body, token: body.access_token };
  }

  /** Fills in the form that the request leads to, and returns where the browser is sent. */
  async function returnAddress(fields, request = {}, browser = newBrowser(context)) {
    const { location: form } = await browser.get(authorizeUrl(request));
    return new URL((await browser.post(form, fields)).location);
  }

  const exchange = (returned: URL, overrides = {}) =>
    call(SIGN_IN.tokenPath, {
      grant_type: 'authorization_code',
      code: returned.searchParams.get('code'),
      code_verifier: VERIFIER,
      redirect_uri: returned.href.split('?')[0],
      ...overrides,
    });

  return {
    returnAddress,
    exchange,
    signIn: async (member) => exchange(await returnAddress(member)),
    signUp: async (member) => exchange(await returnAddress(member, { prompt: 'create' })),
    refresh: ({ refresh_token }) => call(SIGN_IN.tokenPath, { grant_type: 'refresh_token', refresh_token }),
    revoke: (token: string) => call(SIGN_IN.revokePath, { token }),
    isSignedIn: async (as) => (await context.api('GET /me', { as })).status === 200,
  };
}
