import { SIGN_IN } from '@domain/signIn';
import { isDefiniteRefusal } from '@/types/callError';
import { jsonOf, askBackend } from './http';
import { keychain, type Tokens } from './keychain';
import { retried } from './retries';

const postForm = (path: string, fields: Record<string, string>) =>
  askBackend(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ client_id: SIGN_IN.clientId, ...fields }).toString(),
  });

export async function requestTokens(grant: Record<string, string>): Promise<Tokens> {
  const reply = jsonOf<{ access_token: string; refresh_token?: string }>(
    await postForm(SIGN_IN.tokenPath, grant),
  );
  return { accessToken: reply.access_token, refreshToken: reply.refresh_token };
}

// Changes to the stored list take turns, so that none overwrites another.
let lastChange = Promise.resolve();

function changeUnrevoked(change: (tokens: string[]) => string[]): Promise<void> {
  lastChange = lastChange
    .then(async () => {
      const tokens = change((await keychain.read('unrevoked')) ?? []);
      await keychain.write('unrevoked', tokens.length > 0 ? tokens : undefined);
    })
    .catch(() => undefined);
  return lastChange;
}

/** Tells the portal of the sign-outs that it has missed. */
export const sendRevocations = retried(async () => {
  for (const token of (await keychain.read('unrevoked')) ?? []) {
    await postForm(SIGN_IN.revokePath, { token }).catch((error: unknown) => {
      if (!isDefiniteRefusal(error)) throw error;
    });
    await changeUnrevoked((tokens) => tokens.filter((other) => other !== token));
  }
});

/** `lastCall` is a request that still needs them. */
export async function revokeTokens(
  { accessToken, refreshToken }: Tokens,
  lastCall = Promise.resolve(),
): Promise<void> {
  await changeUnrevoked((tokens) => [...tokens, accessToken, ...(refreshToken ? [refreshToken] : [])]);
  void lastCall.then(sendRevocations);
}
