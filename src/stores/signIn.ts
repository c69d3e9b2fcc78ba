import type { Account } from '@domain/schemas/account';
import { currentLanguage } from '@/i18n';
import { apiPath, onSessionExpiry } from '@/services/api';
import { currentCredentials } from '@/services/credentials';
import { jsonOf, askBackend } from '@/services/http';
import { closeSignIn, currentScreen, openScreen } from '@/services/navigation';
import { keptPass } from '@/services/passes';
import { redeemPortalReturn, visitPortal, type PortalForm } from '@/services/portalSignIn';
import { hasStatus } from '@/types/callError';
import { defineStore } from './defineStore';
import { forgetDeletedAccount, isAccountDeleted } from './deletedAccount';
import { beginSession, useSession } from './session';

interface SignInProgress {
  /** Those waiting to hear whether they may go on. */
  waiting: ((mayGoOn: boolean) => void)[];
  abandonedAt: number;
  /** The member has closed Sign-in on an expired session, and goes on with what the device has. */
  isPutOff: boolean;
  /** The portal's answer can come both from the browser and as a link; its code works only once. */
  lastReturn: string | null;
  isFinishing: boolean;
  hasFailed: boolean;
}

export const useSignIn = defineStore<SignInProgress>({
  waiting: [],
  abandonedAt: 0,
  isPutOff: false,
  lastReturn: null,
  isFinishing: false,
  hasFailed: false,
});

function release(mayGoOn: boolean): void {
  const { waiting } = useSignIn.getState();
  useSignIn.setState({ waiting: [], hasFailed: false });
  waiting.forEach((resolve) => resolve(mayGoOn));
}

function askToSignIn(): Promise<boolean> {
  openScreen('SignIn');
  return new Promise((resolve) => useSignIn.setState(({ waiting }) => ({ waiting: [...waiting, resolve] })));
}

/** Runs `intent` at once for a member, and for a guest after they have signed in. Backing out drops it. */
export function asMember(intent: () => void): void {
  if (useSession.getState().member) intent();
  else void askToSignIn().then((mayGoOn) => mayGoOn && intent());
}

/** Runs a request, and once more if it met a 401 and the same member has signed in again. */
export async function repeatAfterSignIn<Reply>(request: () => Promise<Reply>): Promise<Reply> {
  try {
    return await request();
  } catch (error) {
    if (hasStatus(error, 401) && (await askToSignIn())) return request();
    throw error;
  }
}

/** Sign-in has left the screen. After a success nobody is waiting any more. */
export function leaveSignIn(): void {
  useSignIn.setState({ abandonedAt: performance.now(), isPutOff: useSession.getState().isExpired });
  release(false);
}

export async function finishSignIn(returnUrl: string): Promise<void> {
  if (useSignIn.getState().lastReturn === returnUrl) return;
  useSignIn.setState({ lastReturn: returnUrl, isFinishing: true, hasFailed: false });
  try {
    const tokens = await redeemPortalReturn(returnUrl);
    if (!tokens) return;
    const headers = { Authorization: `Bearer ${tokens.accessToken}` };
    const account = jsonOf<Account>(await askBackend(apiPath('/me'), { method: 'GET', headers }));
    const previous = useSession.getState().member;
    await beginSession(account, tokens);
    useSignIn.setState({ isPutOff: false });
    // What one member set out to do is never done in another's name.
    release(!previous || previous.id === account.id);
    closeSignIn();
  } catch {
    useSignIn.setState({ hasFailed: true });
    openScreen('SignIn');
  } finally {
    useSignIn.setState({ isFinishing: false });
  }
}

export async function signInAtPortal(form: PortalForm): Promise<void> {
  useSignIn.setState({ hasFailed: false });
  try {
    const returnUrl = await visitPortal(form, currentLanguage());
    if (returnUrl) await finishSignIn(returnUrl);
  } catch {
    useSignIn.setState({ hasFailed: true });
  }
}

/** At the check-in desk the pass matters more than the session. */
function isShowingPass(): boolean {
  const screen = currentScreen();
  return screen?.[0] === 'Pass' && !!keptPass(screen[1].entryId);
}

onSessionExpiry(async ({ quiet, isRead, sentAt }) => {
  const refused = currentCredentials();
  const refusedToken = refused?.tokens;
  if (!refused) return;
  if (await isAccountDeleted(refused.memberId).catch(() => false))
    return forgetDeletedAccount(refused.memberId);
  if (refused !== currentCredentials() || refused.tokens !== refusedToken) return;

  useSession.setState({ isExpired: true });
  const { isPutOff, abandonedAt } = useSignIn.getState();
  if (quiet || (isRead && isPutOff) || isShowingPass()) return;
  // A straggler from before Sign-in was closed does not bring it back.
  if (sentAt > abandonedAt) openScreen('SignIn');
});
