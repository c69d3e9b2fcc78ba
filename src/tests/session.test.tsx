import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { useEntrySending } from '@/hooks/useEntrySending';
import { callApi } from '@/services/api';
import { apiKey, apiQuery } from '@/services/apiQueries';
import { goBack, openScreen } from '@/services/navigation';
import { queryClient } from '@/services/queryCache';
import { defineStore } from '@/stores/defineStore';
import { storeDraft } from '@/stores/entryDrafts';
import { beginSession, signOut, useSession } from '@/stores/session';
import { asMember, leaveSignIn, repeatAfterSignIn } from '@/stores/signIn';
import { isText } from '@/utils/shapes';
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
import { setDeviceClock } from './support/device';
import { submittedKeys } from './support/entering';
import { entryFor } from './support/homeFeed';
import { submitPortalForm } from './support/portalForms';

const useNotes = defineStore({ note: '' }, 'member/notes', { note: isText });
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

test("a 401 opens Sign-in again after the device's clock is set back", async () => {
  await launchApp({ link: '/sign-in', signedInAs: await standin.newMember() });
  await act(async () => leaveSignIn());
  await openLink('/search');
  await standin.expireTokens();
  setDeviceClock(Date.now() - 3_600_000);
  await act(() => askWhoAmI().catch(() => undefined));
  await expectPath('/sign-in');
});

test("a form that is still mounted never repeats one member's entry as the next", async () => {
  await launchApp({ link: '/my/settings', signedInAs: await standin.newMember() });
  await standin.fault({ route: 'POST /entries', status: 429, retryAfterSec: 1 });
  const next = await standin.newMember();
  const target = { raceId: 'race-cheap' };
  storeDraft(target, { entries: [{ idempotencyKey: 'first' }] });
  const { result, unmount } = renderHook(() => useEntrySending(target, 'the form', jest.fn()));
  await act(async () => result.current.send([{ position: 0, request: entryFor(target.raceId) }]));
  await waitFor(() => expect(result.current.sending.step).toBe('waiting'));
  await act(() => beginSession({ ...next, displayName: 'Next' }, { accessToken: next.token }));

  await waitFor(() => expect(result.current.sending.step).toBe('failed'));
  expect(submittedKeys()).toHaveLength(1);
  unmount();
});
