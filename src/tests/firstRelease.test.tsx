// The fixture is what a member's phone held after using the first release. Never edit it: a release that stores
// something differently must convert it.
import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import fixture from './fixtures/firstRelease.json';
import { device, goOffline, launchApp, openLink, press, startApp, TEST_START } from './support/app';
import { setDeviceClock } from './support/device';
import { expectFormKept, seeText } from './support/entering';
import { HOUR } from './support/memberData';

const [passRow, pass] = Object.entries(fixture.storage).find(([key]) => key.includes('member/pass/'))!;
const PASS_PATH = `/my/entries/${passRow.split('/').at(-1)}/pass`;

async function installFixture(change = (_key: string, value: unknown) => value) {
  for (const [key, value] of Object.entries(fixture.storage))
    device.storage.set(key, JSON.stringify(change(key, value)));
  for (const [key, value] of Object.entries(fixture.keychain))
    device.keychain.set(key, JSON.stringify(value));
  setDeviceClock(Date.parse(TEST_START) + HOUR);
  await goOffline();
}

test('all that the first release stored is on its screen, offline', async () => {
  await installFixture();
  await launchApp({ language: 'ja' });
  await screen.findAllByText('初マラソンの持ち物');
  await screen.findAllByText('Read');
  await seeText('Kanto');

  await openLink('/my/entries');
  await press(/Edogawa Sunset Run/);
  await press('Show check-in pass');
  await seeText(/^Cached at Fri, May 1, 2026 09:0/);
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(pass.codePayload);

  await openLink('/my/clips');
  await seeText(/1 change is not synced yet/);
  for (const name of ['Minato Sea Breeze Marathon', 'Yodogawa Blue Sky 10K'])
    await screen.findByRole('button', { name: `Remove ${name}` });

  await openLink('/races/race-opening/enter');
  await expectFormKept();

  await openLink('/my/settings');
  await seeText(/aoi@example\.com/);
  await screen.findByRole('switch', { name: /Payment deadlines/, checked: false });

  await openLink('/saved-courses');
  await press(/^(?!Remove).*Canal Night Loop/);
  await seeText('ひろばから運河沿いに南へ進みます。');
  await screen.findAllByText(/6:30/);

  await openLink('/search');
  await press('Saved searches');
  await screen.findByRole('button', { name: /^Tokyo · This weekend/ });
});

/** Puts `junk` in the place of everything that lies so many levels down. */
function damaged(value: unknown, depth: number, junk: unknown): unknown {
  if (depth === 0) return junk;
  if (typeof value !== 'object' || value === null) return value;
  const parts = Object.entries(value).map(([name, part]) => [name, damaged(part, depth - 1, junk)]);
  return Array.isArray(value) ? parts.map(([, part]) => part) : Object.fromEntries(parts);
}

const isReply = (key: string) => key.includes('/reply/');

test.each([
  [0, null],
  [0, 1e300],
  [1, [7]],
  [2, null],
  [3, {}],
  [4, 'x'],
])('no screen crashes when what the runner saved is, %i levels down, %j', async (depth, junk) => {
  await installFixture((key, value) =>
    isReply(key) || key.endsWith('/session') ? value : damaged(value, depth, junk),
  );
  await launchApp();
  for (const path of ['/my/clips', '/races/race-opening/enter', '/saved-courses', '/search', PASS_PATH])
    await openLink(path);
  await openLink('/my/settings');
  await seeText(/aoi@example\.com/);
});

test('the app starts with half a row under every key', async () => {
  await installFixture();
  for (const rows of [device.storage, device.keychain])
    for (const key of rows.keys()) rows.set(key, '{"half');
  await launchApp({ link: '/my' });
  await seeText('Sign in to continue');
});

test('damaged replies crash the app only once, and cost nothing that the runner saved', async () => {
  const silenced = jest.spyOn(console, 'error').mockImplementation();
  await installFixture((key, value) =>
    isReply(key) ? { ...value, data: damaged(value.data, 2, 7) } : value,
  );
  await startApp();
  await screen.findByRole('button', { name: 'Restart' });
  silenced.mockRestore();

  await launchApp({ link: PASS_PATH });
  await screen.findByLabelText('Check-in QR code');
  await openLink('/');
  await openLink('/saved-courses');
  await seeText('Canal Night Loop');
});
