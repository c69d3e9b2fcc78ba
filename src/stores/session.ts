import type { Account } from '@domain/schemas/account';
import { tagCrashReports } from '@/services/crashReports';
import { discardCredentials, keepTokens, resumeCredentials } from '@/services/credentials';
import { onStoredByOtherTab } from '@/services/deviceStorage';
import type { Tokens } from '@/services/keychain';
import { queryClient } from '@/services/queryCache';
import { clearMemberStores, defineStore } from './defineStore';

export type Identity = Pick<Account, 'id' | 'displayName' | 'email'>;

interface Session {
  /** Stored, so that a cold start offline still reaches the pass. */
  member: Identity | null;
  /** The tokens no longer work. The member's data stays until they sign out or somebody else signs in. */
  isExpired: boolean;
}

const SESSION_KEY = 'member/session';

export const useSession = defineStore<Session>({ member: null, isExpired: false }, SESSION_KEY);

export const useMember = (): Identity | null => useSession(({ member }) => member);

export function resumeSession(): void {
  const memberId = useSession.getState().member?.id;
  resumeCredentials(memberId);
  tagCrashReports(memberId);
}

/** A tab left open would otherwise go on showing, and storing, the data of a member who has signed out. */
export const followOtherTabs = () =>
  onStoredByOtherTab(SESSION_KEY, (stored) => {
    if ((stored as Session | undefined)?.member?.id !== useSession.getState().member?.id) location.reload();
  });

function forgetMember(): void {
  queryClient.removeQueries({ queryKey: ['member'] });
  queryClient.getMutationCache().clear();
  clearMemberStores();
  tagCrashReports(undefined);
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
  useSession.setState({ member: { id, displayName, email }, isExpired: false });
  tagCrashReports(id);
  void queryClient.invalidateQueries({ queryKey: ['member'] });
}
