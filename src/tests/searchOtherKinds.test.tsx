import { screen } from '@testing-library/react-native';
import { expectPath, launchApp, openTab, press, returnToForeground, signIn, standin } from './support/app';
import { typeInto } from './support/entering';
import { choose, expectCount, expectListed, openFilters } from './support/searching';

const session = (titleEn: string, startDate: string) => ({
  id: titleEn,
  title: titleEn,
  titleEn,
  type: 'practice',
  prefectureCode: 13,
  startDate,
  startTime: '23:45',
});

async function withOnly(now: string, events: object[]) {
  await standin.reset({ fixtures: false, now });
  await standin.addListings({ events });
}

test('a beginner finds a weeknight session in Tokyo at 7:30/km, with room, under ¥1,500, and holds a place', async () => {
  const member = await standin.newMember();
  await launchApp();
  openTab('Search');
  await press('Events', 'radio');
  await openFilters();
  await press('Choose prefectures');
  await choose('Area', 'Tokyo');
  await choose('Days', 'Weekdays');
  await choose('Time of day', 'Evening');
  await typeInto('Pace per km (min)', '7');
  await typeInto('Pace per km (sec)', '30');
  await press(/^Places left/, 'switch');
  await choose('Fee', 'Up to ¥1,500');
  await press('Show 2 events');

  await expectListed('Wed, May 13', 'First Night Run', 'Wed, May 20', 'First Night Run');
  expect(screen.queryByText('Easygoing Speed Session')).not.toBeOnTheScreen();

  await press('Wed, May 13 · 1 event', 'checkbox');
  await expectCount('1 event');
  await press('First Night Run');
  await expectPath('/events/event-beginner');
  await press('Apply');
  await signIn(member);
  await press('I agree to the entry terms', 'checkbox');
  await press('Submit application');
  await screen.findAllByText('Application received');
  const { items } = await standin.api('GET', '/me/entries', { as: member });
  expect(items).toMatchObject([{ eventId: 'event-beginner', status: 'pending_payment' }]);
});

test('my pace is one: set for events, it is the pace of races, and both follow a change', async () => {
  await launchApp({ link: '/search?kind=events' });
  await press('At my pace');
  await typeInto('Pace per km (min)', '5');
  await press('Show 1 event');
  await expectListed('Easygoing Speed Session');

  await press('Races', 'radio');
  await press('Can I finish?');
  await screen.findByRole('button', { name: 'Remove Can finish at 5:00/km' });
  await openFilters();
  await typeInto('Pace per km (min)', '7');
  await press('Close');
  await press('Events', 'radio');
  await screen.findByRole('button', { name: 'Remove Pace 7:00/km' });
});

test("at 23:30 in Tokyo and after midnight, the presets are Tokyo's days on a device in Los Angeles", async () => {
  await withOnly('2026-05-08T23:30:00+09:00', [
    session('Friday', '2026-05-08'),
    session('Saturday', '2026-05-09'),
    session('Sunday', '2026-05-10'),
    session('Monday', '2026-05-11'),
  ]);
  await launchApp({ link: '/search?kind=events' });
  await expectCount('4 events');
  await openFilters();
  await choose('Dates', 'This weekend');
  await screen.findByRole('button', { name: 'Show 2 events' });
  await expectListed('Saturday', 'Sunday');
  await choose('Dates', 'Today');
  await expectListed('Friday');
  await choose('Dates', 'Tomorrow');
  await press('Show 1 event');
  await expectListed('Saturday');

  await standin.setClock('2026-05-09T00:30:00+09:00');
  await returnToForeground();
  await expectListed('Sunday');
  await expectCount('1 event');
});

test('the week strip counts each day, marks a holiday Monday and picks a day', async () => {
  await withOnly('2026-07-17T09:00:00+09:00', [
    session('Marine Day run', '2026-07-20'),
    session('Tuesday run', '2026-07-21'),
    { ...session('Summer camp', '2026-07-16'), endDate: '2026-07-20' },
  ]);
  await launchApp({ link: '/search?kind=events' });
  await expectListed(
    ...['Fri, Jul 17', 'Summer camp', 'Sat, Jul 18', 'Summer camp', 'Sun, Jul 19', 'Summer camp'],
    ...['Mon, Jul 20', 'Summer camp', 'Marine Day run', 'Tue, Jul 21', 'Tuesday run'],
  );

  await press('Tue, Jul 21 · 1 event', 'checkbox');
  await expectCount('1 event');
  await press('Mon, Jul 20 · Public holiday · 2 events', 'checkbox');
  await expectCount('2 events');
  await press(/^Mon, Jul 20/, 'checkbox');
  await expectCount('3 events');

  await press('Weekdays');
  await screen.findByRole('checkbox', { name: 'Mon, Jul 20 · Public holiday · 0 events' });
  expect(screen.getAllByText('Summer camp')).toHaveLength(1);
  expect(screen.queryByText('Marine Day run')).not.toBeOnTheScreen();
});

test('a saved "this weekend" means this weekend after a restart a week later, and can be deleted', async () => {
  await withOnly('2026-05-01T09:00:00+09:00', [
    session('First', '2026-05-02'),
    session('Second', '2026-05-10'),
  ]);
  await launchApp({ link: '/search?kind=events&prefecture=13' });
  await press('This weekend');
  await expectCount('1 event');
  await expectListed('First');
  await press('Save this search', 'switch');

  await standin.setClock('2026-05-08T09:00:00+09:00');
  await launchApp({ link: '/search' });
  await press('Saved searches');
  await press(/^Tokyo · This weekend/);
  await expectListed('Second');
  expect(screen.getByRole('switch', { name: 'Save this search' })).toBeChecked();

  await press('Saved searches');
  await press('Delete Tokyo · This weekend');
  await press('Close');
  expect(screen.queryByText('Saved searches')).not.toBeOnTheScreen();
});

test('on a business trip: a lit loop of about 5 km near my station, with showers', async () => {
  await launchApp({ link: '/search' });
  await press('Courses', 'radio');
  await expectCount('5 courses');
  await screen.findByText('Bright at night, with no signals.');
  await typeInto('Keyword', '豊洲駅');
  await expectCount('2 courses');
  await press('Distance');
  await choose('Distance', 'About 5\u00A0km');
  await press('Show 2 courses');
  await press('Lit');
  await openFilters();
  await choose('Shape', 'Loop');
  await choose('Facilities', 'Showers');
  await press('Show 1 course');
  await press(/Canal Night Loop/);
  await expectPath('/courses/course-night-loop');
  await screen.findByText(/7:00〜22:30/);
});

test('teams are found by prefecture and by keyword, in Japanese', async () => {
  await launchApp({ language: 'ja', link: '/search?kind=teams' });
  await expectCount('2件のチーム');
  await press('エリア');
  await choose('エリア', '大阪府');
  await press('1件のチームを表示');
  await expectListed('なにわ夜風ランナーズ');
  await press('大阪府を解除');
  await typeInto('キーワード', 'ｱｻﾋ');
  await expectCount('1件のチーム');
  await press(/あさひ走友会/);
  await expectPath('/teams/team-tokyo');
});
