import { screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { expectPath, launchApp, openLink, press, signIn, standin } from './support/app';
import { launchAsMember, seeText } from './support/entering';
import { NEIGHBOURING_JOG } from './support/memberData';
import { phone } from './support/phone';

const SERIES = { series: 'はじめてのナイトラン', organiser: 'あさひ走友会' };

test('a guest clips an event, is reminded of its closing, and finds it in Clips and the season', async () => {
  await launchApp({ link: '/events/event-dear' });
  await standin.fault({ route: 'PUT /me/event-clips', drop: 'reply' });
  const { titleEn, title } = await standin.api('GET', '/events/event-dear');
  const name = titleEn ?? title;
  await press(`Clip ${name}`, 'switch');
  await signIn(await standin.newMember());
  await waitFor(() => expect(phone.scheduled.size).toBe(1));
  await openLink('/my/season');
  await seeText(/^Closes: /);

  await openLink('/my/clips');
  await press(`Clip ${name}`, 'switch');
  await seeText('No clips yet');
  await waitFor(() => expect(phone.scheduled.size).toBe(0));
  await press(/^Undo/);
  await seeText(name);
});

test("a followed series' new date comes to Home, until it is unfollowed", async () => {
  await launchAsMember('/events/event-beginner');
  await press(/^Follow はじめて/, 'switch');
  await openLink('/');
  await seeText('From those you follow');
  expect(screen.queryByText('New date')).not.toBeOnTheScreen();

  await standin.addListings({ events: [{ ...NEIGHBOURING_JOG, ...SERIES }] });
  await launchApp();
  expect(await screen.findByRole('button', { name: 'New date' })).toHaveTextContent(/前日ジョグ/);
  await press('See all: From those you follow');
  await press(/^Follow はじめて/, 'switch');
  await seeText('You follow nobody yet');
});

test('the organiser can be called, and the other dates that were applied for are marked', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const member = await standin.newMember();
  await standin.addListings({ events: [{ ...NEIGHBOURING_JOG, ...SERIES, contact: '事務局 03-1234-5678' }] });
  await standin.api('POST', '/entries', {
    as: member,
    body: { eventId: 'event-beginner-next', agreedToTerms: true },
  });
  await launchApp({ link: '/events/eve', signedInAs: member });
  await press(/^Call/, 'link');
  expect(openURL).toHaveBeenCalledWith('tel:0312345678');
  await press('Payment pending');
  await expectPath('/events/event-beginner-next');
});

test('an event of several days stands under each, with its start on the first and its end on the last', async () => {
  const days = { startDate: '2026-05-08', startTime: '13:00', endDate: '2026-05-10', endTime: '11:30' };
  await standin.addListings({
    events: [{ ...NEIGHBOURING_JOG, ...days, title: 'Camp', prefectureCode: 47 }],
  });
  await launchApp({ link: '/search?kind=events&prefecture=47' });
  for (const text of ['Fri, May 8', 'Sat, May 9', 'Sun, May 10', 'Day 2']) await seeText(text);
  expect(screen.getAllByText('Camp')).toHaveLength(3);
  expect(screen.getAllByText('13:00')).toHaveLength(1);
  within(screen.getByRole('button', { name: /^Day 3/ })).getByText(/^.11:30$/);
});
