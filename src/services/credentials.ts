import { CallError, hasStatus, isDefiniteRefusal } from '@/types/callError';
import { keychain, type Tokens } from './keychain';
import { requestTokens, revokeTokens } from './portalTokens';

/** One member's stay on this device. A request compares it before and after, to tell a late reply. */
export interface Credentials {
  readonly memberId: string;
  tokens?: Tokens;
  renewal?: Promise<boolean>;
}

let current: Credentials | undefined;

export const currentCredentials = () => current;

/** Takes up a stored session. Its tokens are read when first needed, so a locked keychain signs nobody out. */
export function resumeCredentials(memberId: string | undefined): void {
  current = memberId === undefined ? undefined : { memberId };
}

async function storedTokens({ memberId }: Credentials): Promise<Tokens | undefined> {
  const stored = await keychain.read('session');
  return stored?.memberId === memberId ? stored : undefined;
}

export async function accessTokenOf(credentials: Credentials): Promise<string | undefined> {
  if (!credentials.tokens) {
    const stored = await storedTokens(credentials).catch(() => undefined);
    credentials.tokens ??= stored;
  }
  return credentials.tokens?.accessToken;
}

export async function keepTokens(memberId: string, tokens: Tokens): Promise<void> {
  if (current?.memberId !== memberId) current = { memberId };
  current.tokens = tokens;
  await keychain.write('session', { ...tokens, memberId });
}

export async function discardCredentials(lastCall?: Promise<void>): Promise<void> {
  const leaving = current;
  current = undefined;
  if (!leaving) return;
  await accessTokenOf(leaving);
  await keychain.write('session', undefined);
  if (leaving.tokens) await revokeTokens(leaving.tokens, lastCall);
}

async function renew(credentials: Credentials): Promise<boolean> {
  const stored = await storedTokens(credentials).catch(() => {
    if (!credentials.tokens) throw new CallError('offline');
    return undefined;
  });
  // Another browser tab may have renewed since, and a refresh token works only once.
  const refreshToken = (stored ?? credentials.tokens)?.refreshToken;
  if (!refreshToken) return false;
  try {
    const tokens = await requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken });
    await (credentials === current ? keepTokens(credentials.memberId, tokens) : revokeTokens(tokens));
    return true;
  } catch (error) {
    if (isDefiniteRefusal(error) || hasStatus(error, 401)) return false;
    throw error;
  }
}

/** Resolves to whether there is now a newer token than the refused one. Callers share one request. */
export function renewCredentials(credentials: Credentials, refused: string | undefined): Promise<boolean> {
  if (credentials.tokens?.accessToken !== refused) return Promise.resolve(true);
  credentials.renewal ??= renew(credentials).finally(() => (credentials.renewal = undefined));
  return credentials.renewal;
}
