import { act, screen } from '@testing-library/react-native';
import { syncMember } from '@/stores/memberSync';
import { device, openLink, press } from './app';

/** Resolves once the syncs that are under way, and one more, have ended. */
export const synced = () => act(() => syncMember());

export const memberRows = () => [...device.storage.keys()].filter((key) => key.startsWith('v2/member/'));
export const storedText = () => [...device.storage.values()].join('\n');

export async function signOutInSettings(): Promise<void> {
  await openLink('/my/settings');
  await press(/Sign out$/);
  await press('Yes, sign out');
  await screen.findByText('Sign in to continue');
}
