import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/services/queryCache';
import {
  currentPath,
  goOffline,
  launchApp,
  openLink,
  press,
  returnToForeground,
  standin,
} from './support/app';
import { enterBehindTheApp, launchAsMember, seeText } from './support/entering';
import { inDays, raceNamed } from './support/homeFeed';
import { clipBehindTheApp, importResults, memberWithPass } from './support/memberData';
import { choose, expectCount, expectListed, openFilters } from './support/searching';

const keptQueries = () =>
  queryClient.getQueryCache().findAll({ predicate: ({ meta, state }) => !!meta?.keep && !!state.data });
const unrefreshed = () =>
  keptQueries()
    .filter(({ state }) => state.isInvalidated || state.status !== 'success' || state.fetchStatus !== 'idle')
    .map(({ queryHash }) => queryHash);

test('every kept reply is refreshed after it has been read back from the device', async () => {
  const { member } = await memberWithPass(standin);
  async function visitEverything() {
    await launchApp({ signedInAs: member });
    for (const path of [
      ...['/races/race-open', '/events/event-beginner', '/courses/course-castle', '/teams/team-tokyo'],
      ...[
        '/featured-courses',
        '/articles/article-packing',
        '/my',
        '/my/badges',
        '/my/notices',
        '/my/following',
        '/my/settings',
        '/my/records',
      ],
    ])
      await openLink(path);
    await waitFor(() => expect(unrefreshed()).toEqual([]));
  }
  await visitEverything();
  expect(keptQueries().length).toBeGreaterThan(13);

  await importResults(standin, member, ['race-past,42.195,yes,3:28:05,3:30:41,']);
  await visitEverything();
  await seeText('3:30:41');
});

test('a race opened offline from a filtered list has all its distances, and so has its clip', async () => {
  await launchAsMember('/search?kind=races&distance=10k&prefecture=13');
  await expectCount('1 race');
  expect(screen.queryByText('¥12,000')).not.toBeOnTheScreen();
  await goOffline();
  await press(/^Clip Minato/, 'switch');
  await press(/^(?!Clip).*Minato Sea Breeze Marathon/);
  await screen.findAllByText('フルマラソン');
  await openLink('/my/clips');
  await seeText('¥12,000');
});

test("the filter sheet's button states no count while it waits for one", async () => {
  await launchApp({ link: '/search' });
  await openFilters();
  await seeText('Show 15 races');
  await standin.fault({ route: 'GET /races', delayMs: 1000 });
  await choose('Area', 'Kanto');
  await seeText('Counting…');
  await seeText('Show 6 races');
});

test('a list of open races drops one that closes while it is shown', async () => {
  await standin.addListings({ races: [raceNamed('Brief', inDays(-1), inDays(1), { prefectureCode: 47 })] });
  await launchApp({ link: '/search?kind=races&status=open&prefecture=47' });
  await expectListed('Brief');
  await standin.setClock(inDays(1, -2000));
  await returnToForeground();
  await seeText('No matches');
});

test('Clips puts run and withdrawn races last, and Home does not count down to them', async () => {
  const member = await standin.newMember();
  const gone = raceNamed('Gone', inDays(-1), inDays(1), { raceDate: '2026-05-20', withdrawn: true });
  await standin.addListings({ races: [gone] });
  for (const id of ['race-past', 'Gone', 'race-open']) await clipBehindTheApp(standin, member, id);
  await launchApp({ signedInAs: member });
  await waitFor(() => expect(screen.getByTestId('hero')).toHaveTextContent(/Minato Sea Breeze/));

  await openLink('/my/clips');
  await expectListed('Minato Sea Breeze Marathon', 'Past and withdrawn', 'Gone', 'Matsue Moatside Marathon');
  await press(/No longer listed/);
  await seeText('This race has been taken off the listings.');
  expect(currentPath()).toBe('/my/clips');
});

test('the places left on an open page are read again when a deadline has passed', async () => {
  await standin.addListings({ races: [raceNamed('Hundred', inDays(-1), inDays(9))] });
  await standin.setClock('2026-05-01T23:59:52+09:00');
  await launchApp({ link: '/races/Hundred' });
  await screen.findAllByText(/100 (places )?left/);
  await enterBehindTheApp(await standin.newMember(), 'Hundred', '10k');
  await screen.findAllByText(/99 (places )?left/);
});
