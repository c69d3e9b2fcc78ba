import { act, screen, waitFor } from '@testing-library/react-native';
import { noteServerTime } from '@/services/serverClock';
import {
  device,
  expectPath,
  goOffline,
  launchApp,
  openLink,
  press,
  returnToForeground,
  signUp,
  standin,
} from './support/app';
import { importResults, raceInEveryPrefecture } from './support/memberData';
import { storedText } from './support/myPages';

const findTile = (label: string) => screen.findByLabelText(new RegExp(`^${label}`));

test('a guest is asked to sign in, and still reaches saved courses and the language', async () => {
  await launchApp({ link: '/my' });
  await screen.findByText('Sign in to continue');
  expect(screen.getByRole('button', { name: /Saved courses/ })).toBeOnTheScreen();
  await press(/Settings/);
  await screen.findByText('Not linked');
  await press('日本語', 'radio');
  await launchApp({ link: '/my' });
  await screen.findByText('ログインが必要です');
});

test("the summary is kept with its time, and last month's distance is not shown as this month's", async () => {
  const member = await standin.newMember();
  const sheet = `Member email,Mileage points,Reward points,Month,Month distance km\n${member.email},1234,560,2026-05,88.4`;
  await standin.importSheet('activity', 'activity.csv', sheet);
  await launchApp({ link: '/my', signedInAs: member });
  await screen.findByText('88.4 km');
  await goOffline();
  await launchApp({ link: '/my' });
  for (const text of ['88.4 km', 'Distance in May', '1,234', '560', 'Platinum', /^Last updated today 09:0/])
    expect(await screen.findByText(text)).toBeOnTheScreen();

  await act(async () => noteServerTime(Date.parse('2026-05-31T15:00:00Z'), Date.now(), Date.now()));
  await screen.findByText('Distance in Jun');
  expect(screen.getByText('Not reported yet this month')).toBeOnTheScreen();
  expect(screen.queryByText(/88\.4/)).not.toBeOnTheScreen();
});

test('a new member has empty lists that lead to Search, and only locked badges', async () => {
  await launchApp({ link: '/my/badges', signedInAs: await standin.newMember() });
  await findTile('Badges earned: 0 of 9');
  expect(screen.getAllByLabelText(/, locked/)).toHaveLength(9);
  await openLink('/my/clips');
  await screen.findByText('No clips yet');
  await openLink('/my/records');
  await screen.findByText('No records yet');
  await press('Search races');
  await expectPath('/search?kind=races');
});

test('a record shows its times, rank and splits, offline too, and earns its castle stamp', async () => {
  const member = await standin.newMember();
  await importResults(standin, member, ['race-past,42.195,yes,3:28:05,3:30:41,10km 0:50:00; 20km 1:38:20']);
  const ranked = `Member email,Race ID,Distance km,Finished,Rank\n${member.email},race-past,42.195,yes,128`;
  await standin.importSheet('results', 'ranks.csv', ranked);
  await launchApp({ link: '/my/badges', signedInAs: member });
  await press('Castles', 'radio');
  await findTile('Matsue Moatside Marathon, earned');
  await findTile('Fleet-Footed Lord, locked · 1 / 5');

  await openLink('/my/records');
  await screen.findByText('3:30:41');
  await goOffline();
  await press(/Matsue Moatside Marathon/);
  for (const text of ['Net time', '3:28:05', '3:30:41', '#128', '4:56/km', '1:38:20', '4:50/km'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('check 9: a finish in a 47th prefecture earns the badge for all of them', async () => {
  const member = await standin.newMember();
  const results = await raceInEveryPrefecture(standin);
  await importResults(standin, member, results.slice(0, 46));
  await launchApp({ link: '/my/badges', signedInAs: member });
  await findTile('All 47 Prefectures, locked · 46 / 47');
  await press('Prefectures', 'radio');
  await findTile('Okinawa, not yet');

  await importResults(standin, member, results.slice(46));
  await returnToForeground();
  await findTile('Prefectures covered: 47 of 47');
  await press('Finishes', 'radio');
  await findTile('All 47 Prefectures, earned');
});

test('Settings shows the link and an unverified address, and deletes the account only when the backend has', async () => {
  await launchApp({ link: '/my/settings' });
  await press(/Sign in or create an account/);
  await signUp();
  await screen.findByText('Linked on');
  await press('Send the mail again');
  await screen.findByText('Verification mail sent');

  await standin.fault({ route: 'DELETE /me', status: 500 });
  await press(/Delete account/);
  await press('Delete for good');
  await screen.findByText('Something went wrong');
  const { Authorization } = device.requests.findLast(({ line }) => line === 'DELETE /api/v1/me')!.headers;
  const readAccount = () => host.fetch(`${standin.origin}/api/v1/me`, { headers: { Authorization } });
  expect((await readAccount()).status).toBe(200);

  await press('Delete for good');
  await screen.findByText('Your account has been deleted');
  await screen.findByText('Sign in to continue');
  expect((await readAccount()).status).toBe(401);
  await waitFor(() => expect(storedText()).not.toContain('aoi@example.com'));
});
