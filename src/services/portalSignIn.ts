import { AuthRequest } from 'expo-auth-session';
import { Platform } from 'react-native';
import { SIGN_IN } from '@domain/signIn';
import type { Language } from '@domain/vocabulary';
import { BACKEND_ORIGIN } from '@/config/backend';
import { keychain, type Tokens } from './keychain';
import { requestTokens } from './portalTokens';

/** Which form the portal opens on. `login` also keeps a left-over cookie from signing the last member back in. */
export type PortalForm = 'login' | 'create';

const PORTAL = { authorizationEndpoint: BACKEND_ORIGIN + SIGN_IN.authorizePath };
const RETURN_URL =
  Platform.OS === 'web'
    ? `${location.origin}/${SIGN_IN.returnPath}`
    : `${SIGN_IN.appScheme}://${SIGN_IN.returnPath}`;

export const isPortalReturn = (url: string): boolean => url.startsWith(RETURN_URL);

/** Shows the portal. Resolves to the address that it sent the runner back to, unless they closed it. */
export async function visitPortal(form: PortalForm, language: Language): Promise<string | undefined> {
  const request = new AuthRequest({
    clientId: SIGN_IN.clientId,
    scopes: [...SIGN_IN.scopes],
    redirectUri: RETURN_URL,
    extraParams: { prompt: form, ui_locales: language },
  });
  // Only a hash is awaited before the pop-up opens: browsers block one that comes long after the tap.
  const url = await request.makeAuthUrlAsync(PORTAL);
  const saving = keychain.write('attempt', { state: request.state, verifier: request.codeVerifier ?? '' });
  const result = await request.promptAsync(PORTAL, { url, preferEphemeralSession: true });
  await saving;
  return 'url' in result ? result.url : undefined;
}

/** Exchanges the code in a return address. One that answers no attempt of this device's is ignored. */
export async function redeemPortalReturn(url: string): Promise<Tokens | undefined> {
  const answer = new URL(url).searchParams;
  const attempt = await keychain.read('attempt');
  if (!attempt || attempt.state !== answer.get('state')) return undefined;
  await keychain.write('attempt', undefined);
  return requestTokens({
    grant_type: 'authorization_code',
    code: answer.get('code') ?? '',
    code_verifier: attempt.verifier,
    redirect_uri: RETURN_URL,
  });
}
