import { screen } from '@testing-library/react-native';
import { expectPath, goOffline, goOnline, launchApp, openLink, press, signIn, standin } from './support/app';
import { seeText } from './support/entering';

const expectPending = async () =>
  expect(await screen.findByRole('button', { name: 'Request pending' })).toBeDisabled();

test('a guest asks to join, signs in, and the request stands for that team alone', async () => {
  const member = await standin.newMember();
  await launchApp({ link: '/teams/team-tokyo' });
  for (const fact of ['Koto, Tokyo', '42 members', '水曜夜・土曜朝', '初心者を歓迎しています。'])
    await seeText(fact);
  await press('Ask to join');
  await signIn(member);
  await expectPath('/teams/team-tokyo');
  await expectPending();
  const { items } = await standin.api('GET', '/me/team-requests', { as: member });
  expect(items).toMatchObject([{ teamId: 'team-tokyo', status: 'requested' }]);

  await launchApp({ link: '/teams/team-tokyo' });
  await expectPending();
  await openLink('/teams/team-osaka');
  expect(await screen.findByRole('button', { name: 'Ask to join' })).toBeEnabled();
});

test('a request that fails says so and can be sent again', async () => {
  await launchApp({ link: '/teams/team-tokyo', signedInAs: await standin.newMember() });
  await seeText('42 members');
  await goOffline();
  await press('Ask to join');
  await seeText('No connection. Check it and try again.');
  await goOnline();
  await press('Ask to join');
  await expectPending();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a request that meets an expired session is sent after signing in', async () => {
  const member = await standin.newMember();
  await launchApp({ link: '/teams/team-tokyo', signedInAs: member });
  await seeText('42 members');
  await standin.expireTokens();
  await press('Ask to join');
  await signIn(member);
  await expectPending();
});

test('a request is found from My and withdrawn there, and lost replies are not taken for failures', async () => {
  const member = await standin.newMember();
  await launchApp({ link: '/teams/team-tokyo', signedInAs: member });
  await standin.fault({ route: 'POST /team-requests', drop: 'reply' });
  await press('Ask to join');
  await expectPending();

  await openLink('/my');
  await press(/My teams/);
  await seeText('Request pending');
  await standin.fault({ route: 'DELETE /me/team-requests', drop: 'reply' });
  await press('Withdraw request');
  await press('Yes, withdraw it');
  await seeText('Request withdrawn');
  await seeText('No teams yet');
  expect((await standin.api('GET', '/me/team-requests', { as: member })).items).toEqual([]);
});
