import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  device,
  expectPath,
  goOffline,
  goOnline,
  launchApp,
  openLink,
  press,
  returnToForeground,
  signIn,
  standin,
} from './support/app';
import { clipBehindTheApp, plansOf } from './support/memberData';
import { signOutInSettings, storedText, synced } from './support/myPages';

const NAME = 'Minato Sea Breeze Marathon';
const pressClip = () => press(`Clip ${NAME}`, 'switch');
const expectClipped = (checked: boolean) => screen.findByRole('switch', { name: `Clip ${NAME}`, checked });
const expectPlans = (member, raceIds: string[]) =>
  waitFor(async () => expect(await plansOf(standin, member)).toEqual(raceIds));

async function memberWithClip() {
  const member = await standin.newMember();
  await clipBehindTheApp(standin, member, 'race-open');
  return member;
}

test("check 1: a guest's Clip opens Sign-in, and the race is then clipped and shown in Clips", async () => {
  const member = await standin.newMember();
  await launchApp({ link: '/races/race-open' });
  await pressClip();
  await signIn(member);
  await expectPath('/races/race-open');
  await expectClipped(true);
  await expectPlans(member, ['race-open']);
  await openLink('/my/clips');
  await screen.findByRole('button', { name: `Remove ${NAME}` });
});

test('a guest whose account had the clip already keeps it', async () => {
  const member = await memberWithClip();
  await launchApp({ link: '/races/race-open' });
  await pressClip();
  await signIn(member);
  await synced();
  await expectClipped(true);
  expect(await plansOf(standin, member)).toEqual(['race-open']);
});

test('check 10: a clip removed offline is hidden, also after a restart, and its plan is deleted on reconnect', async () => {
  const member = await memberWithClip();
  await launchApp({ link: '/my/clips', signedInAs: member });
  await screen.findByText(NAME);
  await goOffline();
  await press(`Remove ${NAME}`);
  await screen.findByText('No clips yet');

  await launchApp({ link: '/my/clips' });
  await screen.findByText(/1 change is not synced yet/);
  expect(screen.queryByText(NAME)).not.toBeOnTheScreen();
  expect(await plansOf(standin, member)).toEqual(['race-open']);

  await goOnline();
  await expectPlans(member, []);
  await waitFor(() => expect(screen.queryByText(/not synced yet/)).not.toBeOnTheScreen());
  expect(screen.queryByText(NAME)).not.toBeOnTheScreen();
});

test('a swipe removes a clip', async () => {
  const member = await memberWithClip();
  await launchApp({ link: '/my/clips', signedInAs: member });
  await screen.findByText(NAME);
  fireEvent(screen.UNSAFE_getByProps({ testID: 'swipe-race-open' }), 'swipeableOpen');
  await screen.findByText('No clips yet');
  await expectPlans(member, []);
});

test('a clip that the server failed to take is flagged, and is sent on returning to the foreground', async () => {
  const member = await standin.newMember();
  await launchApp({ link: '/races/race-open', signedInAs: member });
  await standin.fault({ route: 'PUT /me/clips', status: 500, count: 'always' });
  await pressClip();
  await openLink('/my/clips');
  await screen.findByText('Waiting to sync');
  await screen.findByText(/1 change is not synced yet/);

  await standin.clearFaults();
  await returnToForeground();
  await expectPlans(member, ['race-open']);
  await waitFor(() => expect(screen.queryByText('Waiting to sync')).not.toBeOnTheScreen());
  expect(screen.getByRole('button', { name: `Remove ${NAME}` })).toBeOnTheScreen();
});

test('the last of several quick taps wins over a slow reply', async () => {
  const member = await standin.newMember();
  await launchApp({ link: '/races/race-open', signedInAs: member });
  await standin.fault({ route: 'PUT /me/clips', delayMs: 500 });
  for (const isClipped of [true, false, true, false]) {
    await pressClip();
    await expectClipped(isClipped);
  }
  await synced();
  await expectClipped(false);
  expect(await plansOf(standin, member)).toEqual([]);
});

test('a refused clip is taken back, and the reason is shown', async () => {
  await launchApp({ link: '/races/race-open', signedInAs: await standin.newMember() });
  await standin.fault({ route: 'PUT /me/clips', status: 409, message: 'You have too many clips' });
  await pressClip();
  await screen.findByText(/You have too many clips/);
  await expectClipped(false);
});

test('a clip that meets an expired session opens Sign-in and is sent afterwards', async () => {
  const member = await standin.newMember();
  await launchApp({ link: '/races/race-open', signedInAs: member });
  await synced();
  await standin.fault({ route: 'PUT /me/clips', status: 401 });
  await pressClip();
  await signIn(member);
  await expectPlans(member, ['race-open']);
});

test("a second member on the device sees and sends nothing of the first's", async () => {
  const [first, second] = [await memberWithClip(), await standin.newMember()];
  await launchApp({ link: '/sign-in' });
  await signIn(first);
  await openLink('/races/race-cheap');
  await screen.findByRole('switch', { name: 'Clip Edogawa Sunset Run' });
  await synced();
  await goOffline();
  await press('Clip Edogawa Sunset Run', 'switch');
  await openLink('/my/settings');
  await press(/Payment deadlines/, 'switch');
  await signOutInSettings();

  await goOnline();
  device.requests.length = 0;
  await press('Sign in or create an account');
  await signIn(second);
  await synced();
  await openLink('/my/clips');
  await screen.findByText('No clips yet');

  expect(device.requests.filter(({ line }) => /^(PUT|DELETE) .*(clips|topics)/.test(line))).toEqual([]);
  expect(await plansOf(standin, first)).toEqual(['race-open']);
  expect(await plansOf(standin, second)).toEqual([]);
  for (const trace of [first.id, first.email]) expect(storedText()).not.toContain(trace);
});

test("a proxy's error page is no refusal: the clip stays pending, and is sent later", async () => {
  const member = await standin.newMember();
  await launchApp({ link: '/races/race-open', signedInAs: member });
  await expectClipped(false);
  await synced();
  const forbidden = {
    ok: false,
    status: 403,
    headers: new Headers(),
    text: async () => '<h1>Guest Wi-Fi</h1>',
  };
  const proxy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(forbidden);
  await pressClip();
  await synced();
  proxy.mockRestore();
  await returnToForeground();
  await expectPlans(member, ['race-open']);
});
