import type { Account } from '@domain/schemas/account';
import { tagCrashReports } from '@/services/crashReports';
import { discardCredentials, keepTokens, resumeCredentials } from '@/services/credentials';
import { deviceStorage, onStoredByOtherTab } from '@/services/deviceStorage';
import type { Tokens } from '@/services/keychain';
import { queryClient } from '@/services/queryCache';
import { isFlag, isText, withFields } from '@/utils/shapes';
import { clearMemberStores, defineStore, restoreStoreAt } from './defineStore';
import { showPersonalDataOf } from './personalStore';

export type Identity = Pick<Account, 'id' | 'displayName' | 'email'>;

interface Session {
  /** Stored, so that a cold start offline still reaches the pass. */
  member: Identity | null;
  /** The tokens no longer work. The member's data stays until they sign out or somebody else signs in. */
  isExpired: boolean;
}

const SESSION_KEY = 'member/session';

export const useSession = defineStore<Session>({ member: null, isExpired: false }, SESSION_KEY, {
  member: withFields({ id: isText, displayName: isText, email: isText }),
  isExpired: isFlag,
});

/** Counts the members who have left in this run, so that what they left on screen can go with them. */
export const useDepartures = defineStore({ count: 0 });

export const useMember = (): Identity | null => useSession(({ member }) => member);

export function resumeSession(): void {
  const memberId = useSession.getState().member?.id;
  resumeCredentials(memberId);
  showPersonalDataOf(memberId);
  tagCrashReports(memberId);
  // The app may have been ended halfway through a sign-out. A session that could not be read is not gone.
  if (!memberId && !deviceStorage.isUnreadable(SESSION_KEY)) forgetMember();
}

/**
 * A tab left open would otherwise overwrite what another has saved, and go on showing the data of a member who has
 * signed out there.
 */
export const followOtherTabs = () =>
  onStoredByOtherTab((key) => {
    const memberId = useSession.getState().member?.id;
    restoreStoreAt(key);
    if (useSession.getState().member?.id !== memberId) location.reload();
  });

function forgetMember(): void {
  const { member } = useSession.getState();
  queryClient.removeQueries({ queryKey: ['member'] });
  queryClient.getMutationCache().clear();
  clearMemberStores();
  showPersonalDataOf(undefined);
  tagCrashReports(undefined);
  if (member) useDepartures.setState(({ count }) => ({ count: count + 1 }));
}

/** Takes effect at once, also offline; the portal is told when it can be reached, and after `lastCall`. */
export async function signOut(lastCall?: Promise<void>): Promise<void> {
  const discarding = discardCredentials(lastCall);
  forgetMember();
  await discarding;
}

export async function beginSession({ id, displayName, email }: Identity, tokens: Tokens): Promise<void> {
  if (useSession.getState().member?.id !== id) await signOut();
  await keepTokens(id, tokens);
  showPersonalDataOf(id);
  useSession.setState({ member: { id, displayName, email }, isExpired: false });
  tagCrashReports(id);
  void queryClient.invalidateQueries({ queryKey: ['member'] });
}
