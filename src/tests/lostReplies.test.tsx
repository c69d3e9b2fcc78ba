import { screen, waitFor } from '@testing-library/react-native';
import { currentPath, expectPath, launchApp, openLink, press, standin } from './support/app';
import { launchAsMember, seeText } from './support/entering';
import { enterMarathon, memberWithPass, plansOf } from './support/memberData';
import { storedText, synced } from './support/myPages';

test('a clip, a topic and the fetch of a pass are tried again while the app stays open', async () => {
  const { member, pass } = await memberWithPass(standin);
  for (const route of ['PUT /me/clips', 'PUT /me/topics', 'GET /entries/{id}/pass'])
    await standin.fault({ route, status: 500 });
  await launchApp({ link: '/races/race-opening', signedInAs: member });
  await press(/^Clip/, 'switch');
  await openLink('/my/settings');
  await press(/Payment deadlines/, 'switch');

  await waitFor(async () => {
    expect(await plansOf(standin, member)).toEqual(['race-opening']);
    expect(await standin.api('GET', '/me/topics', { as: member })).toMatchObject({ payment_deadline: false });
    expect(storedText()).toContain(pass.codePayload);
  });
});

test('a cancel whose reply is lost shows as done', async () => {
  const member = await standin.newMember();
  await launchApp({ link: `/my/entries/${await enterMarathon(standin, member)}`, signedInAs: member });
  await standin.fault({ route: 'POST /entries/{id}/cancel', drop: 'reply' });
  await press('Cancel entry');
  await press('Yes, cancel it');
  await seeText('This entry was cancelled.');
  expect(screen.queryByText(/No connection/)).not.toBeOnTheScreen();
});

describe('a deletion of the account whose reply is lost', () => {
  async function deleteAccount() {
    await standin.fault({ route: 'DELETE /me', drop: 'reply' });
    await press(/Delete account/);
    await press('Delete for good');
  }

  test('shows as done', async () => {
    await launchAsMember('/my/settings');
    await deleteAccount();
    await seeText('Your account has been deleted');
    await seeText('Sign in to continue');
  });

  test('is not called a failure where that cannot be checked, and a second try ends it', async () => {
    await launchAsMember('/my/settings');
    await seeText('Linked on');
    await synced();
    await standin.fault({ route: 'GET /deleted-accounts/{id}', drop: 'request' });
    await deleteAccount();
    await seeText(/may or may not have gone through/);
    await press('Delete for good');
    await seeText('Your account has been deleted');
    await expectPath('/my');
  });
});

test('with an expired session, Sign-in opens once on the way to a kept pass', async () => {
  const { member } = await memberWithPass(standin);
  await launchApp({ signedInAs: member });
  await synced();
  await standin.expireTokens();
  await launchApp({ link: '/my' });
  await expectPath('/sign-in');
  await press('Close');

  for (const step of [/Upcoming entries/, /Minato Sea Breeze/]) {
    await press(step);
    await screen.findByRole('button', { name: 'Sign in again', disabled: false });
    expect(currentPath()).toMatch(/^\/my\/entries/);
  }
  await press('Show check-in pass');
  await screen.findByLabelText('Check-in QR code');
});
