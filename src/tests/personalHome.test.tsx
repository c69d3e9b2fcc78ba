import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl, ScrollView } from 'react-native';
import { appNavigator } from '@/services/navigation';
import { narrowHome } from '@/stores/homeArea';
import { rememberMyTown } from '@/stores/myTown';
import { setPreferences } from '@/stores/preferences';
import { saveSearch } from '@/stores/searches';
import { useSeenMatches } from '@/stores/seenMatches';
import { device, expectPath, launchApp, openTab, press, standin } from './support/app';
import { entryFor, inDays, raceNamed } from './support/homeFeed';

const openRace = (id: string, more = {}) => raceNamed(id, inDays(-10), inDays(40), more);
const pullToRefresh = () => act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
const heading = (name: string | RegExp) => screen.findByRole('heading', { name });

test('with nothing opening or closing soon Home offers what is open, near my town once I have one', async () => {
  await standin.reset({ fixtures: false });
  await standin.addListings({
    races: [openRace('koto', { town: '江東区' }), openRace('kyoto', { prefectureCode: 26, town: '京都市' })],
  });
  await launchApp();
  await heading('Open now');
  expect(screen.getAllByRole('switch', { name: /^Clip/ })).toHaveLength(2);

  await act(async () => rememberMyTown({ near: '京都府宇治市', name: '宇治市', nameEn: 'Uji' }));
  await heading('Open now near Uji');
  expect(
    screen.getAllByRole('switch', { name: /^Clip/ }).map(({ props }) => props.accessibilityLabel),
  ).toEqual(['Clip kyoto']);
  expect(device.requests.filter(({ line }) => line.includes('/feed')).map(({ line }) => line)).toEqual([
    'GET /api/v1/feed',
  ]);
});

test('a race that is new to a saved search shows until I have looked, also after a restart', async () => {
  await launchApp();
  await act(() => saveSearch({ kind: 'races', prefecture: '13' }));
  await waitFor(() => expect(Object.keys(useSeenMatches.getState().seen)).toHaveLength(1));
  expect(screen.queryByText(/new for your saved search/)).toBeNull();

  await standin.addListings({ races: [openRace('fresh'), openRace('elsewhere', { prefectureCode: 1 })] });
  await pullToRefresh();
  await heading('1 new for your saved search');
  await launchApp();
  await press(/1 new for your saved search/);
  await screen.findByRole('searchbox');
  await waitFor(() => expect(Object.values(useSeenMatches.getState().seen)[0]).toContain('fresh'));
  openTab('Home');
  await expectPath('/');
  expect(screen.queryByText(/new for your saved search/)).toBeNull();
});

test("Home lists this weekend's sessions at my pace, and the lottery whose result I wait for", async () => {
  const member = await standin.newMember();
  await standin.addListings({ races: [openRace('lottery')] });
  await standin.importSheet(
    'rounds',
    'rounds.csv',
    '大会ID,受付名,方式,受付開始,受付終了,抽選結果日時\nlottery,一般,抽選,2026-04-20 10:00,2026-06-01 17:00,2026-06-20 12:00',
  );
  await standin.api('POST', '/entries', { as: member, body: entryFor('lottery') });
  await standin.setClock(inDays(6));
  await launchApp({ signedInAs: member });
  await heading('Lottery results due');
  expect(screen.getByText(/Jun 20, 2026 12:00/)).toBeOnTheScreen();
  expect(screen.queryByText('This weekend at your pace')).toBeNull();

  await act(async () => setPreferences({ paceSecPerKm: 450 }));
  await heading('This weekend at your pace');
  await press(/Saturday Morning Jog/);
  await expectPath('/events/event-weekend');
});

test('narrowed to my regions, Home keeps a general article that links a race elsewhere', async () => {
  await standin.reset({ fixtures: false });
  const article = { url: 'https://magazine.example/a', publishedAt: inDays(-1), raceIds: ['far'] };
  await standin.addListings({
    races: [openRace('far', { prefectureCode: 47 })],
    articles: [
      { ...article, id: 'packing', title: '持ち物リスト' },
      { ...article, id: 'local', title: '沖縄を走る' },
    ],
  });
  await launchApp();
  await screen.findByText('沖縄を走る');
  await act(async () => (setPreferences({ homeRegions: ['kanto'] }), narrowHome(true)));
  await waitFor(() => expect(screen.queryByText('沖縄を走る')).not.toBeOnTheScreen());
  expect(screen.getByText('持ち物リスト')).toBeOnTheScreen();
});

test("a scrolled detail's header carries its name, whose words do not break", async () => {
  await launchApp({ link: '/races/race-open', language: 'ja' });
  const title = await heading('みなと潮風マラソン');
  expect(title.props.children.split(/(?<!\u2060)(?!\u2060)/)).toHaveLength(3);
  const [page] = screen
    .UNSAFE_getAllByType(ScrollView)
    .filter(({ props }) => props.scrollEventThrottle === 100);
  for (const [y, headerTitle] of [
    [600, 'みなと潮風マラソン'],
    [0, undefined],
  ]) {
    fireEvent.scroll(page, { nativeEvent: { contentOffset: { y } } });
    await waitFor(() => expect(appNavigator.getCurrentOptions().headerTitle).toBe(headerTitle));
  }
});
