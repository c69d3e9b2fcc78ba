import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';
import { noteServerTime, serverNow } from '@/services/serverClock';
import { device, expectPath, goOffline, launchApp, press, signIn, standin } from './support/app';
import { inDays, raceNamed } from './support/homeFeed';

const inRail = async (section: string) => within(await screen.findByTestId(`${section}-rail`));

/** The races of a rail, in order, read from their clip buttons. */
const racesIn = (section: string) => {
  const rail = screen.queryByTestId(`${section}-rail`);
  const clips = rail ? within(rail).queryAllByRole('switch') : [];
  return clips.map(({ props }) => props.accessibilityLabel.replace('Clip ', ''));
};
const expectRaces = (section: string, names: string[]) =>
  waitFor(() => expect(racesIn(section)).toEqual(names));

async function siteWith(listings: object) {
  await standin.reset({ fixtures: false });
  await standin.addListings(listings);
}

/** Moves the app's clock on without a request. */
const letTimePass = (ms: number) => act(async () => noteServerTime(serverNow() + ms, Date.now(), Date.now()));

const pullToRefresh = () => act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
const feedRequests = () => device.requests.filter(({ line }) => line.startsWith('GET /api/v1/feed'));

test('a guest sees the top pick and four rails from one request, and nothing before its time', async () => {
  await launchApp({ language: 'ja' });
  expect(within(await screen.findByTestId('hero')).getByText('みなと潮風マラソン')).toBeOnTheScreen();
  expect((await inRail('opening')).getByText('5月4日(月) 20:00 受付開始')).toBeOnTheScreen();
  expect((await inRail('closing')).getByText('あと4日')).toBeOnTheScreen();
  expect((await inRail('picks')).getByText('駅から近く、シャワーもあります。')).toBeOnTheScreen();
  expect((await inRail('articles')).getByText('シューズの選び方')).toBeOnTheScreen();
  expect(screen.queryByText('来週公開の特集')).not.toBeOnTheScreen();
  expect(feedRequests()).toHaveLength(1);
});

test.each([
  ['仕事帰りの練習会', '/events/event-beginner'],
  ['出張の夜に走るなら', '/courses/course-night-loop'],
  ['大会前に読みたい記事', '/articles/article-packing'],
  ['初フルに選びたい一本', '/races/race-open'],
])('the pick %s opens %s', async (title, path) => {
  await launchApp();
  await press(new RegExp(title));
  await expectPath(path);
});

test('the 14th and the 7th day are inside the sections, and what lies beyond joins in its time', async () => {
  const beyond = 10 * MINUTE_MS;
  await siteWith({
    races: [
      raceNamed('opens-at-14', inDays(14), inDays(60)),
      raceNamed('opens-past-14', inDays(14, beyond), inDays(60)),
      raceNamed('closes-at-7', inDays(-1), inDays(7)),
      raceNamed('closes-past-7', inDays(-1), inDays(7, beyond)),
    ],
  });
  await launchApp();
  await expectRaces('opening', ['opens-at-14']);
  await expectRaces('closing', ['closes-at-7']);

  await standin.setClock(inDays(0, beyond));
  await pullToRefresh();
  await expectRaces('opening', ['opens-at-14', 'opens-past-14']);
  await expectRaces('closing', ['closes-at-7', 'closes-past-7']);
});

test('cached cards move and leave as their instants pass, and a pick ends with its period', async () => {
  const pick = { kind: 'editors_pick', body: 'Text', publishedAt: inDays(-1) };
  await siteWith({
    races: [raceNamed('brief', inDays(1), inDays(3)), raceNamed('ending', inDays(-5), inDays(0, HOUR_MS))],
    articles: [
      { ...pick, id: 'short', title: 'Until tomorrow', position: 1, publishedUntil: inDays(1) },
      { ...pick, id: 'long', title: 'For good', position: 2 },
    ],
  });
  await launchApp();
  await expectRaces('closing', ['ending']);
  expect(screen.getByTestId('hero')).toHaveTextContent(/Until tomorrow/);
  await goOffline();
  await launchApp();
  await expectRaces('opening', ['brief']);

  await letTimePass(2 * HOUR_MS);
  await screen.findByText('No race closes in the next 7 days');
  await letTimePass(DAY_MS);
  await expectRaces('closing', ['brief']);
  await expectRaces('opening', []);
  expect(screen.queryByText('Until tomorrow')).not.toBeOnTheScreen();
  expect(screen.getByTestId('hero')).toHaveTextContent(/For good/);
});

test('an offline cold start shows the cached feed with its time, and the races behind it open', async () => {
  await launchApp();
  await inRail('closing');
  await goOffline();
  await launchApp();

  expect(await screen.findByText(/^Last updated today 09:0\d$/)).toBeOnTheScreen();
  await press(/Sakura Canola Half/);
  await expectPath('/races/race-closing');
  expect(await screen.findByRole('heading', { name: 'Sakura Canola Half' })).toBeOnTheScreen();
});

test('offline with nothing cached, Home offers Retry', async () => {
  device.isOnline = false;
  await launchApp();
  await screen.findByText('No connection');
  device.isOnline = true;
  await press('Retry');
  await inRail('opening');
});

test('on a warm start the cached feed is on screen before any request returns', async () => {
  await launchApp();
  await inRail('opening');
  const hanging = jest.spyOn(globalThis, 'fetch').mockImplementation(() => new Promise(() => undefined));
  try {
    await launchApp();
    expect((await inRail('opening')).getByText('Sapporo Poplar Avenue Marathon')).toBeOnTheScreen();
    await waitFor(() => expect(hanging).toHaveBeenCalled());
  } finally {
    hanging.mockRestore();
  }
});

test('a failed refresh keeps the feed, on screen and for the next start', async () => {
  await launchApp();
  await inRail('opening');
  await standin.fault({ route: 'GET /feed', count: 'always', status: 500 });
  await pullToRefresh();
  await screen.findByText(/^Last updated/);
  await expectRaces('opening', ['Sapporo Poplar Avenue Marathon']);

  await launchApp();
  await screen.findByText(/^Last updated/);
  await expectRaces('opening', ['Sapporo Poplar Avenue Marathon']);
});

test('an unchanged feed is revalidated by its ETag, which counts as an update', async () => {
  await launchApp();
  await inRail('opening');
  await standin.fault({ route: 'GET /feed', status: 500 });
  await pullToRefresh();
  await press('Retry');

  await waitFor(() => expect(screen.queryByText(/^Last updated/)).not.toBeOnTheScreen());
  const tag = feedRequests().at(-1)!.headers['If-None-Match'];
  const reply = await fetch(`${standin.origin}/api/v1/feed`, { headers: { 'If-None-Match': tag } });
  expect(reply.status).toBe(304);
  await expectRaces('opening', ['Sapporo Poplar Avenue Marathon']);
});

test('home regions come first and can narrow Home, also when chosen offline', async () => {
  await siteWith({
    races: [
      raceNamed('tokyo', inDays(-1), inDays(2)),
      raceNamed('osaka', inDays(-1), inDays(3), { prefectureCode: 27 }),
      raceNamed('tokyo-later', inDays(2), inDays(60)),
    ],
  });
  await launchApp();
  await expectRaces('closing', ['tokyo', 'osaka']);
  await goOffline();
  await press('Choose home regions');
  await press('Kansai', 'checkbox');
  await press('Done');
  await expectRaces('closing', ['osaka', 'tokyo']);

  await press('Only these', 'checkbox');
  await launchApp();
  await expectRaces('closing', ['osaka']);
  fireEvent.press(screen.getAllByRole('button', { name: 'Show all Japan' })[0]);
  await expectRaces('opening', ['tokyo-later']);
});

test("a home region's race is found beyond the part of the section that the feed held", async () => {
  const nearer = Array.from({ length: 31 }, (_, index) => raceNamed(`tokyo-${index}`, inDays(-1), inDays(1)));
  await siteWith({ races: [...nearer, raceNamed('naha', inDays(-1), inDays(5), { prefectureCode: 47 })] });
  await launchApp();
  await press('Choose home regions');
  await press('Kyushu & Okinawa', 'checkbox');
  await press('Done');
  await waitFor(() => expect(racesIn('closing')[0]).toBe('naha'));
});

test('a guest clips a card in place, by way of signing in', async () => {
  const member = await standin.newMember();
  await launchApp();
  await press('Clip Sakura Canola Half', 'switch');
  await signIn(member);
  await expectPath('/');
  await screen.findByRole('switch', { name: 'Clip Sakura Canola Half', checked: true });
  await waitFor(() => expect(screen.getByTestId('hero')).toHaveTextContent(/Sakura Canola Half/));
});

test('See all groups races by day and pages through them', async () => {
  const later = Array.from({ length: 20 }, (_, index) => raceNamed(`later-${index}`, inDays(3), inDays(60)));
  const races = [
    raceNamed('tonight', inDays(0, 11 * HOUR_MS), inDays(60)),
    raceNamed('next', inDays(1), inDays(60)),
  ];
  await siteWith({ races: [...races, ...later] });
  await launchApp();
  await press('See all: Opening soon');
  await expectPath('/feed/opening');
  for (const name of ['Today', 'Tomorrow', 'Mon, May 4']) await screen.findByRole('heading', { name });
  await waitFor(() =>
    expect(device.requests.some(({ line }) => /soon=opening.*cursor=/.test(line))).toBe(true),
  );
});

test('offline, See all shows what the cached feed holds', async () => {
  await launchApp();
  await inRail('picks');
  await goOffline();
  await launchApp({ link: '/feed/picks' });
  await screen.findByRole('button', { name: /出張の夜に走るなら/ });
  await screen.findByText(/^Last updated/);
});

test('an empty site says what each section will hold, and leads to Search', async () => {
  await standin.reset({ fixtures: false });
  await launchApp();
  await screen.findByText('No race opens in the next 14 days');
  expect(screen.queryByText(/are invented/)).not.toBeOnTheScreen();
  await press(/Find your next start line/);
  await expectPath('/search?kind=races');
});

test('sample data is announced', async () => {
  await siteWith({ races: [raceNamed('made-up', inDays(1), inDays(30), { isSample: true })] });
  await launchApp();
  expect(await screen.findByText('Listings marked “Sample” are invented.')).toBeOnTheScreen();
});
