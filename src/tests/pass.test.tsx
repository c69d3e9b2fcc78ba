import { act, screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { queryClient } from '@/services/queryCache';
import {
  currentPath,
  device,
  goOffline,
  launchApp,
  openLink,
  openTab,
  pause,
  press,
  returnToForeground,
  standin,
} from './support/app';
import { deviceEvents } from './support/device';
import { clipBehindTheApp, HOUR, memberWithPass, PAY_BY } from './support/memberData';
import { memberRows, signOutInSettings, storedText, synced } from './support/myPages';
import { phone } from './support/phone';

const findCode = () => screen.findByLabelText('Check-in QR code');
const expectKept = (entryId: string, isKept = true) =>
  waitFor(() => expect(device.storage.has(`v2/member/pass/${entryId}`)).toBe(isKept));
const fetchesEnded = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));

test('check 8: a pass, kept without being opened, shows with its time after an offline cold start', async () => {
  const { member, entryId, pass } = await memberWithPass(standin);
  await launchApp({ signedInAs: member });
  await expectKept(entryId);
  await goOffline();
  await standin.setClock(PAY_BY + HOUR);

  await launchApp();
  openTab('My');
  await press(/Upcoming entries/);
  await press(/Minato Sea Breeze Marathon/);
  await press('Show check-in pass');
  await findCode();
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(pass.codePayload);
  for (const text of [pass.bibNumber, pass.initials, '42.195 km', /^Cached at Fri, May 1, 2026 09:0/])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('offline and never loaded, it says to connect once', async () => {
  const { member, passPath } = await memberWithPass(standin);
  await goOffline();
  await launchApp({ link: passPath, signedInAs: member });
  await screen.findByText('Connect once to load your pass');
  expect(phone.brightness).toBe(0.4);
});

test('the screen is bright and awake only while the pass is in front', async () => {
  const { member, passPath } = await memberWithPass(standin);
  const expectBrightness = (level: number) => waitFor(() => expect(phone.brightness).toBe(level));
  await launchApp({ link: passPath, signedInAs: member });
  await expectBrightness(1);
  expect(phone.isKeptAwake).toBe(true);
  await act(async () => deviceEvents.appState.emit('inactive'));
  await expectBrightness(0.4);
  await returnToForeground();
  await returnToForeground();
  await expectBrightness(1);
  await openLink('/my/settings');
  await expectBrightness(0.4);
  expect(phone.isKeptAwake).toBe(false);
});

test('a failure or an expired session leaves the pass in front; only a cancellation removes it', async () => {
  const { member, entryId, passPath } = await memberWithPass(standin);
  await launchApp({ link: passPath, signedInAs: member });
  await expectKept(entryId);
  for (const status of [500, 401]) {
    await standin.fault({ route: '*', status, count: 'always' });
    await launchApp({ link: passPath });
    await findCode();
    await fetchesEnded();
    expect(currentPath()).toBe(passPath);
    await findCode();
    await standin.clearFaults();
  }

  await standin.api('POST', `/entries/${entryId}/cancel`, { as: member });
  await returnToForeground();
  await screen.findByText('This entry has no pass');
  await expectKept(entryId, false);
});

test("a moved race's notice reaches the kept pass", async () => {
  const { member, entryId, passPath } = await memberWithPass(standin);
  await launchApp({ signedInAs: member });
  await expectKept(entryId);
  await standin.importSheet(
    'races',
    'moved.csv',
    'ID,中止・変更,お知らせ\nrace-open,日程変更,台風のため延期します',
  );
  await returnToForeground();
  await waitFor(() => expect(device.storage.get(`v2/member/pass/${entryId}`)).toContain('台風'));
  await goOffline();
  await launchApp({ link: passPath });
  await screen.findByText('台風のため延期します');
  await findCode();
});

test('check 11: after sign-out My shows the sign-in prompt, and the cached pass is gone', async () => {
  const { member, entryId, pass, passPath } = await memberWithPass(standin);
  await launchApp({ signedInAs: member });
  await expectKept(entryId);
  await goOffline();
  await signOutInSettings();
  expect(currentPath()).toBe('/my');
  await launchApp({ link: passPath });
  await screen.findByText('Sign in to continue');
  expect(screen.queryByLabelText('Check-in QR code')).not.toBeOnTheScreen();
  for (const trace of [pass.codePayload, entryId, member.id]) expect(storedText()).not.toContain(trace);
});

test('a pass, clips and reminders that arrive after sign-out refill nothing', async () => {
  const { member, entryId } = await memberWithPass(standin);
  await clipBehindTheApp(standin, member, 'race-opening');
  phone.permission = 'granted';
  // The backend has answered, and the replies are held on their way.
  const send = globalThis.fetch;
  const held: (() => void)[] = [];
  const holding = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    const reply = await send(url, init);
    if (/\/(pass|clips|reminders)$/.test(String(url)))
      await new Promise<void>((release) => held.push(release));
    return reply;
  });
  await launchApp({ link: '/my/settings', signedInAs: member });
  await waitFor(() => expect(held).toHaveLength(3));
  holding.mockRestore();
  await signOutInSettings();

  held.forEach((release) => release());
  await pause(500);
  expect(
    memberRows()
      .map((key) => device.storage.get(key))
      .join(),
  ).not.toMatch(new RegExp(`${entryId}|race-opening`));
  expect(queryClient.getQueriesData({ queryKey: ['member'] }).filter(([, data]) => data)).toEqual([]);
  expect(phone.scheduled.size).toBe(0);
});

test('with storage full, the pass and the reminders work for as long as the app runs', async () => {
  const { member, passPath } = await memberWithPass(standin);
  await clipBehindTheApp(standin, member, 'race-opening');
  device.isStorageFull = true;
  await launchApp({ signedInAs: member });
  await waitFor(() => expect(phone.scheduled.size).toBe(2));
  await synced();
  await goOffline();
  await openLink(passPath);
  await findCode();
  expect(screen.getByText(/^This pass could not be saved/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Cached at/)).not.toBeOnTheScreen();
});
