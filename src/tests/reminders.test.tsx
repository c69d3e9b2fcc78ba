import { act, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { toServerTime } from '@/services/serverClock';
import { setClipDraft } from '@/stores/clips';
import {
  device,
  expectPath,
  goOffline,
  goOnline,
  launchApp,
  press,
  returnToForeground,
  signIn,
  standin,
  TEST_START,
} from './support/app';
import { setDeviceClock } from './support/device';
import { clipBehindTheApp, enterMarathon, HOUR, PAY_BY } from './support/memberData';
import { signOutInSettings, synced } from './support/myPages';
import { fireDueBy, phone, runBackgroundTasks, tapNotification } from './support/phone';

const scheduled = () => [...phone.scheduled.keys()].map((id) => id.split(':', 2).join(':')).sort();
const expectScheduled = (...kinds: string[]) => waitFor(() => expect(scheduled()).toEqual(kinds));
const expectPaymentsScheduled = () => expectScheduled('payment_deadline:1440', 'payment_deadline:4320');
const owedTo = async (member) => (await standin.api('GET', '/me/reminders', { as: member })).items;

/** The phone fires what has come due, whether or not the app runs. */
async function passTimeTo(instant: number) {
  const deviceTime = instant - toServerTime(0);
  await standin.setClock(instant);
  setDeviceClock(deviceTime);
  fireDueBy(deviceTime);
}

async function launchWithUnpaidEntry(link = '/my/settings') {
  const member = await standin.newMember();
  const entryId = await enterMarathon(standin, member);
  await launchApp({ link, signedInAs: member });
  return { member, entryId };
}

test('check 6: 72 hours before the deadline one reminder arrives, and no sync or restart repeats it', async () => {
  const { entryId } = await launchWithUnpaidEntry();
  await expectPaymentsScheduled();
  await synced();
  await passTimeTo(PAY_BY - 72.1 * HOUR);
  await synced();
  expect(phone.delivered).toEqual([]);

  await passTimeTo(PAY_BY - 71.9 * HOUR);
  await returnToForeground();
  await launchApp();
  await synced();
  expect(phone.delivered.map(({ content }) => content)).toMatchObject([
    { title: 'Minato Sea Breeze Marathon', body: expect.stringMatching(/^Pay by .*8 May 2026, 23:59/) },
  ]);
  expect(scheduled()).toEqual(['payment_deadline:1440']);

  await act(async () => tapNotification(phone.delivered[0]!));
  await expectPath(`/my/entries/${entryId}`);
});

test('a reminder that fired is not repeated, even if the backend never heard that it was scheduled', async () => {
  await standin.fault({ route: 'PUT /me/reminders/report', status: 500, count: 'always' });
  await launchWithUnpaidEntry();
  await expectPaymentsScheduled();
  await passTimeTo(PAY_BY - 70 * HOUR);
  await launchApp();
  await synced();
  expect(phone.delivered).toHaveLength(1);
});

test('of the reminders missed before the app came, only the latest is shown, once', async () => {
  const member = await standin.newMember();
  await enterMarathon(standin, member);
  await standin.setClock(PAY_BY - 2 * HOUR);
  await launchApp({ signedInAs: member });
  await waitFor(() => expect(phone.delivered).toHaveLength(1));
  await launchApp();
  await synced();
  expect(phone.delivered.map(({ identifier }) => identifier)).toEqual([expect.stringContaining(':1440:')]);
  expect(await owedTo(member)).toEqual([]);
});

test('check 7: with the payment topic turned off, even offline, no further reminder arrives', async () => {
  const { member } = await launchWithUnpaidEntry();
  await expectPaymentsScheduled();
  await goOffline();
  await press(/Payment deadlines/, 'switch');
  await expectScheduled();
  await screen.findByText(/will be saved to your account/);

  await goOnline();
  await waitFor(async () => expect(await owedTo(member)).toEqual([]));
  await passTimeTo(PAY_BY - HOUR);
  await launchApp();
  await synced();
  expect(phone.delivered).toEqual([]);
});

test('a topic turned off and on again offline gets its reminders back, and a payment removes them', async () => {
  const { entryId } = await launchWithUnpaidEntry();
  await expectPaymentsScheduled();
  await goOffline();
  await press(/Payment deadlines/, 'switch');
  await expectScheduled();
  await press(/Payment deadlines/, 'switch');
  await expectPaymentsScheduled();
  await standin.pay(entryId);
  await goOnline();
  await expectScheduled();
});

test('permission is asked after the first clip; a draft adds its reminder, and an offline unclip drops all', async () => {
  await launchApp({ link: '/races/race-opening', signedInAs: await standin.newMember() });
  await synced();
  expect(phone.prompts).toBe(0);
  await press(/^Clip Sapporo/, 'switch');
  await expectScheduled('clip_entry_close:2880', 'clip_entry_open:1440');
  expect(phone.prompts).toBe(1);

  const race = await standin.api('GET', '/races/race-opening');
  await act(async () => setClipDraft(race, true));
  await expectScheduled('clip_entry_close:2880', 'clip_entry_open:10', 'clip_entry_open:1440');
  const { date } = phone.scheduled.get('clip_entry_open:10:race-opening')!;
  expect(toServerTime(date!) / 60_000).toBeCloseTo(Date.parse(race.entryOpensAt) / 60_000 - 10, 0);

  await goOffline();
  await act(async () => setClipDraft(race, false));
  await expectScheduled('clip_entry_close:2880', 'clip_entry_open:1440');
  await press(/^Clip Sapporo/, 'switch');
  await expectScheduled();
});

test('with permission denied, Settings links to the system, topics are saved, and nothing counts as sent', async () => {
  phone.allowsNotifications = false;
  const { member } = await launchWithUnpaidEntry();
  await screen.findByText('Notifications are turned off');
  await press('Open system settings');
  expect(openSettings).toHaveBeenCalled();
  await press(/New articles and picks/, 'switch');
  await waitFor(async () =>
    expect(await standin.api('GET', '/me/topics', { as: member })).toMatchObject({ news: true }),
  );
  await passTimeTo(PAY_BY - 70 * HOUR);
  await synced();
  expect([phone.prompts, phone.delivered, scheduled()]).toEqual([1, [], []]);

  phone.permission = 'granted';
  await returnToForeground();
  await waitFor(() => expect(phone.delivered).toHaveLength(1));
  expect(screen.queryByText('Notifications are turned off')).not.toBeOnTheScreen();
});

test('the background task announces news, whose tap opens the article from a cold start, once', async () => {
  const member = await standin.newMember();
  await launchApp({ link: '/my/settings', signedInAs: member });
  await press(/New articles and picks/, 'switch');
  await synced();
  const publishedAt = new Date(Date.parse(TEST_START) + HOUR).toISOString();
  await standin.addListings({ articles: [{ id: 'fresh', title: '夏の給水', body: '本文', publishedAt }] });
  await standin.setClock(Date.parse(publishedAt) + HOUR);
  await act(runBackgroundTasks);
  expect(phone.delivered.map(({ content }) => content.body)).toEqual(['夏の給水']);

  phone.tapListeners.clear();
  tapNotification(phone.delivered[0]!);
  await launchApp();
  await expectPath('/articles/fresh');
  await launchApp();
  await synced();
  await expectPath('/');
});

test('the soonest 60 are scheduled, and scheduled again at launch after a force stop', async () => {
  const member = await standin.newMember();
  const races = Array.from({ length: 70 }, (_, index) => ({
    id: `many-${index}`,
    name: `大会${index}`,
    prefectureCode: 13,
    raceDate: '2026-11-01',
    entryOpensAt: TEST_START,
    entryClosesAt: new Date(PAY_BY + index * HOUR).toISOString(),
    distances: [],
  }));
  await standin.addListings({ races });
  await Promise.all(races.map(({ id }) => clipBehindTheApp(standin, member, id)));
  const soonest = races.slice(0, 60).map(({ id }) => `clip_entry_close:2880:${id}`);
  await launchApp({ link: '/my/settings', signedInAs: member });
  await waitFor(() => expect([...phone.scheduled.keys()]).toEqual(soonest));
  await synced();

  await goOffline();
  phone.scheduled.clear();
  await launchApp({ link: '/my/settings' });
  await waitFor(() => expect([...phone.scheduled.keys()]).toEqual(soonest));
});

test('a change of language rewords what is scheduled, and the install is registered by one token', async () => {
  await launchWithUnpaidEntry();
  await expectPaymentsScheduled();
  await press('日本語', 'radio');
  await screen.findByText('支払期限');
  await waitFor(() => expect([...phone.scheduled.values()][0]!.content.title).toBe('みなと潮風マラソン'));
  await launchApp();
  await synced();
  const bodies = device.requests
    .filter(({ line }) => line.endsWith('/me/device-token'))
    .map(({ body }) => body);
  expect(bodies).toEqual([expect.stringMatching(/"token":"[\da-f-]{36}"/), bodies[0]]);
});

test('sign-out takes the notifications down, and leaves those to come owed to another device', async () => {
  const member = await standin.newMember();
  await enterMarathon(standin, member);
  await launchApp({ link: '/sign-in' });
  await signIn(member);
  await expectPaymentsScheduled();
  await passTimeTo(PAY_BY - 70 * HOUR);
  await synced();
  await signOutInSettings();
  await waitFor(() => expect([scheduled(), phone.tray]).toEqual([[], []]));

  await waitFor(() => expect(device.requests.some(({ line }) => line.includes('revoke'))).toBe(true));
  await standin.setClock(PAY_BY - HOUR);
  expect(await owedTo(member)).toMatchObject([{ offsetMin: 1440, isOverdue: true }]);
});
