import { act, screen, waitFor } from '@testing-library/react-native';
import { callApi } from '@/services/api';
import { apiKey, apiQuery } from '@/services/apiQueries';
import { goBack, openScreen } from '@/services/navigation';
import { queryClient } from '@/services/queryCache';
import { defineStore } from '@/stores/defineStore';
import { signOut, useSession } from '@/stores/session';
import { asMember, repeatAfterSignIn } from '@/stores/signIn';
import {
  currentPath,
  device,
  expectPath,
  goOffline,
  goOnline,
  launchApp,
  openLink,
  pause,
  press,
  signIn,
  signUp,
  standin,
} from './support/app';
import { submitPortalForm } from './support/portalForms';

const useNotes = defineStore({ note: '' }, 'member/notes');
const memberId = () => useSession.getState().member?.id;
const askWhoAmI = () => callApi<{ id: string }>('GET', '/me');
const tokenRequests = () => device.requests.filter(({ line }) => line.endsWith('/token'));
const everythingStored = () => JSON.stringify([...device.storage, ...device.keychain]);

async function launchAndSignIn() {
  const member = await standin.newMember();
  await launchApp({ link: '/sign-in' });
  await signIn(member);
  return member;
}

test("a guest's intent runs once after signing up, back on their screen", async () => {
  const intent = jest.fn();
  await launchApp({ link: '/races/race-open' });
  await act(async () => asMember(intent));
  await signUp();
  expect(currentPath()).toBe('/races/race-open');
  expect(intent).toHaveBeenCalledTimes(1);
  expect(await askWhoAmI()).toMatchObject({ email: 'aoi@example.com' });
});

test('an abandoned sign-in drops the intent', async () => {
  const intent = jest.fn();
  await launchApp();
  await act(async () => asMember(intent));
  await press('Close');
  await act(async () => openScreen('SignIn'));
  await signIn(await standin.newMember());
  expect(intent).not.toHaveBeenCalled();
});

test('a sign-in finishes from its link when the app was ended meanwhile, and only once', async () => {
  const { id, email, password } = await standin.newMember();
  let answer = '';
  device.inAuthBrowser = async (url) => void (answer = await submitPortalForm(url, { email, password }));
  await launchApp({ link: '/sign-in' });
  await press('Sign in');
  await waitFor(() => expect(answer).not.toBe(''));

  await launchApp({ link: answer });
  await openLink(answer);
  await waitFor(() => expect(memberId()).toBe(id));
  expect(tokenRequests()).toHaveLength(1);
});

test('a return link that answers no attempt signs nobody in', async () => {
  await launchApp();
  await openLink('raceentry://signed-in?code=abc&state=xyz');
  await pause(50);
  expect(tokenRequests()).toEqual([]);
  expect(currentPath()).toBe('/');
});

test('many refused calls share one renewal of the token', async () => {
  const member = await launchAndSignIn();
  await standin.expireTokens({ refresh: false });
  const replies = await Promise.all([askWhoAmI(), askWhoAmI(), askWhoAmI()]);
  expect(replies.map(({ id }) => id)).toEqual([member.id, member.id, member.id]);
  expect(tokenRequests().filter(({ body }) => body?.includes('grant_type=refresh_token'))).toHaveLength(1);
  expect(currentPath()).toBe('/my');
});

test('many 401s open one Sign-in, keep the screen and the data, and the request is repeated', async () => {
  const member = await standin.newMember();
  await launchApp({ link: '/races/race-open', signedInAs: member });
  useNotes.setState({ note: 'mine' });
  await standin.expireTokens();
  const repeated = repeatAfterSignIn(askWhoAmI);
  await act(() => Promise.allSettled([askWhoAmI(), askWhoAmI(), askWhoAmI()]));

  expect(screen.getAllByText('Please sign in again', { includeHiddenElements: true })).toHaveLength(1);
  await signIn(member);
  expect(currentPath()).toBe('/races/race-open');
  expect(await repeated).toMatchObject({ id: member.id });
  expect(useNotes.getState().note).toBe('mine');
});

test("signing in as somebody else clears the first member's data and does not repeat their request", async () => {
  const first = await standin.newMember();
  await launchApp({ signedInAs: first });
  useNotes.setState({ note: 'mine' });
  await queryClient.fetchQuery(apiQuery('/me', { keep: 'always' }));
  await standin.expireTokens();
  const outcome = repeatAfterSignIn(askWhoAmI).catch((error) => error.status);
  await signIn(await standin.newMember());

  expect(await outcome).toBe(401);
  expect(useNotes.getState().note).toBe('');
  await pause(400);
  expect(everythingStored()).not.toContain(first.email);
});

test('sign-out works offline, and the tokens are revoked on reconnecting', async () => {
  const member = await launchAndSignIn();
  const token = JSON.parse(device.keychain.get('v1.session')!).accessToken;
  await goOffline();
  await act(signOut);
  await launchApp();
  expect(memberId()).toBeUndefined();
  expect(everythingStored()).not.toContain(member.email);

  await goOnline();
  await waitFor(() => expect(device.keychain.size).toBe(0));
  await expect(standin.api('GET', '/me', { as: { ...member, token } })).rejects.toThrow('401');
});

test('a reply that arrives after sign-out refills no cache', async () => {
  const member = await standin.newMember();
  await launchApp({ signedInAs: member });
  await standin.fault({ route: 'GET /me', count: 'always', delayMs: 300 });
  const late = askWhoAmI().catch((error) => error.kind);
  void queryClient.prefetchQuery(apiQuery('/me', { keep: 'always' }));
  await act(signOut);

  expect(await late).toBe('dropped');
  await pause(500);
  expect(queryClient.getQueriesData({ queryKey: apiKey('/me') })).toEqual([]);
  expect(everythingStored()).not.toContain(member.email);
  expect(currentPath()).toBe('/');
});

test('a locked keychain is not a sign-out', async () => {
  const member = await standin.newMember();
  device.isKeychainLocked = true;
  await launchApp({ signedInAs: member });
  await expect(askWhoAmI()).rejects.toMatchObject({ kind: 'offline' });
  await expectPath('/');

  device.isKeychainLocked = false;
  expect(await askWhoAmI()).toMatchObject({ id: member.id });
});

test('a new install does not inherit the keychain of the last', async () => {
  await launchApp({ signedInAs: await standin.newMember() });
  device.storage.clear();
  await launchApp();
  expect(memberId()).toBeUndefined();
  expect(device.keychain.size).toBe(0);
});

test('an intent may open a screen, which then leads back to where the guest was', async () => {
  await launchApp({ link: '/races/race-open' });
  await act(async () => asMember(() => openScreen('EntryForm', { raceId: 'race-open' })));
  await signIn(await standin.newMember());
  await expectPath('/races/race-open/enter');
  await act(async () => goBack());
  expect(currentPath()).toBe('/races/race-open');
});
