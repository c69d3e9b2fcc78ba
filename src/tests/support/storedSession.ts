import type { TestMember } from './standinControls';

/** What a sign-in leaves on a device, for tests that are about something else. */
export const storedSession = ({ id, email, token }: TestMember) => ({
  storage: {
    'v2/device/hasRun': 'true',
    'v2/member/session': JSON.stringify({ member: { id, email, displayName: email } }),
  },
  keychain: { 'v1.session': JSON.stringify({ memberId: id, accessToken: token }) },
});
