import { screen, waitFor } from '@testing-library/react-native';
import { expectPath, launchApp, openLink, press, signIn, standin } from './support/app';
import { phone } from './support/phone';
import { seeText } from './support/entering';

test('shows every fact of a session, and adds it to the calendar', async () => {
  await launchApp({ link: '/events/event-beginner' });
  await screen.findByRole('heading', { name: 'First Night Run' });
  const facts = [
    'Wed, May 13, 2026',
    '7:00–8:00 /km',
    '会話ができるペースで5kmを走ります。',
    '運河ひろばの時計前',
    '豊洲駅',
    '飲み物、タオル',
    'Held in light rain',
    '¥1,000 · Pay in advance',
    '20 people',
    'あさひ走友会',
  ];
  for (const fact of facts) expect(screen.getByText(fact)).toBeOnTheScreen();
  expect(screen.getAllByText('Yes')).toHaveLength(2);
  await press('Add to calendar');
  await waitFor(() => expect(phone.calendarForms).toMatchObject([{ title: 'First Night Run' }]));
});

test.each([
  ['its other date', /First Night Run/, '/events/event-beginner-next'],
  ['its course', /Canal Night Loop/, '/courses/course-night-loop'],
  ['the race that it prepares for', /Minato Sea Breeze Marathon/, '/races/race-open'],
])('leads to %s', async (_, name, path) => {
  await launchApp({ link: '/events/event-beginner' });
  await press(name);
  await expectPath(path);
});

test('a guest who applies signs in and goes on, and the session then shows the application', async () => {
  const member = await standin.newMember();
  await launchApp({ link: '/events/event-weekend' });
  await press('Apply');
  await signIn(member);
  await expectPath('/events/event-weekend/apply');
  await press(/I agree/, 'checkbox');
  await press('Submit application');
  await seeText('Application received');
  await openLink('/events/event-weekend');
  expect(await screen.findByRole('button', { name: 'View application' })).toBeEnabled();
});

test('a cancelled session shows its notice and takes no applications', async () => {
  await launchApp({ link: '/events/event-cancelled' });
  await seeText('コーチの都合により中止します。');
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  expect(screen.queryByText('Places left')).not.toBeOnTheScreen();
});

test('an event of several days with no stated fee invents nothing, and is not applied for here', async () => {
  await launchApp({ link: '/events/event-unpriced' });
  await seeText('Sat, May 9, 2026–Sun, May 10, 2026');
  expect(screen.queryByText(/Free|¥/)).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  expect(screen.getByRole('link', { name: 'Official site' })).toBeOnTheScreen();
});

test("somebody else's event says how to apply, and cannot be applied for here", async () => {
  const row = 'event-beginner,あり,市役所へ電話で申込,スポーツ課 03-0000-0000';
  await standin.importSheet('events', 'town.csv', `イベントID,外部申込,申込方法,連絡先\n${row}\n`);
  await launchApp({ link: '/events/event-beginner' });
  await seeText('市役所へ電話で申込');
  await seeText('スポーツ課 03-0000-0000');
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  expect(screen.queryByText('Places left')).not.toBeOnTheScreen();
});
