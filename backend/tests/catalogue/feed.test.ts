import { gunzipSync } from 'node:zlib';
import { beforeEach, expect, test } from 'vitest';
import { feedSchema } from '@domain/schemas/feed';
import { DAY_MS, isoInstant } from '@domain/time';
import { entering } from '../entries/support';
import { aCourse, aDistance, anArticle, anEvent, aRace } from '../listings';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { browsing } from './support';

const context = siteUnderTest();
const { get, idsAt, listOnly } = browsing(context);
const { entered } = entering(context);

const inDays = (days: number, extraMs = 0) => isoInstant(Date.parse(TEST_NOW) + days * DAY_MS + extraMs);
const aPick = (id: string, overrides = {}) =>
  anArticle({ id, kind: 'editors_pick', url: null, ...overrides });

async function sections(query = '') {
  const feed = await get(`/feed${query}`);
  return Object.fromEntries(Object.entries(feed).map(([name, items]) => [name, items.map(({ id }) => id)]));
}

beforeEach(() => context.clock.freeze(TEST_NOW));

test('14 and 7 days are inclusive, to the millisecond', async () => {
  await listOnly({
    races: [
      aRace({ id: 'opens-at-edge', entryOpensAt: inDays(14) }),
      aRace({ id: 'opens-past-edge', entryOpensAt: inDays(14, 1) }),
      aRace({ id: 'opens-and-closes', entryOpensAt: inDays(0, 1), entryClosesAt: inDays(2) }),
      aRace({ id: 'closes-now', entryClosesAt: inDays(0) }),
      aRace({ id: 'closes-at-edge', entryClosesAt: inDays(7) }),
      aRace({ id: 'closes-past-edge', entryClosesAt: inDays(7, 1) }),
      aRace({ id: 'called-off', entryClosesAt: inDays(1), disruption: 'cancelled' }),
    ],
  });
  expect(await sections()).toMatchObject({
    openingSoon: ['opens-and-closes', 'opens-at-edge'],
    closingSoon: ['closes-now', 'closes-at-edge'],
  });
  context.clock.freeze(inDays(0, 1));
  const closingSoon = ['opens-and-closes', 'closes-at-edge', 'closes-past-edge'];
  expect(await sections()).toMatchObject({ openingSoon: ['opens-at-edge', 'opens-past-edge'], closingSoon });
  expect(await idsAt('/races?soon=closing&limit=2')).toEqual(closingSoon);
});

test('home prefectures come first, even from beyond the thirtieth place', async () => {
  const tokyo = Array.from({ length: 31 }, (_, index) => aRace({ entryClosesAt: inDays(1, index) }));
  await listOnly({
    races: [...tokyo, aRace({ id: 'home', prefectureCode: 40, entryClosesAt: inDays(6) })],
    articles: [
      aPick('first-pick', { position: 1 }),
      aPick('home-pick', { position: 2, targetKind: 'race', targetId: 'home' }),
      anArticle({ id: 'newest', publishedAt: inDays(-1) }),
      anArticle({ id: 'home-article', raceIds: ['home'] }),
    ],
  });
  const [anywhere, atHome] = await Promise.all([sections(), sections('?prefecture=40,41')]);
  expect(anywhere).toMatchObject({
    closingSoon: tokyo.slice(0, 30).map(({ id }) => id),
    picks: ['first-pick', 'home-pick'],
    articles: ['newest', 'home-article'],
  });
  expect(atHome.closingSoon[0]).toBe('home');
  expect(atHome).toMatchObject({ picks: ['home-pick', 'first-pick'], articles: ['home-article', 'newest'] });
  expect(await idsAt('/picks?prefecture=40&limit=1')).toEqual(['home-pick', 'first-pick']);
});

test('the feed is a 304 until a place is taken, and a full race then goes last', async () => {
  const small = aRace({ id: 'small', entryClosesAt: inDays(1), distances: [aDistance({ capacity: 1 })] });
  await listOnly({ races: [small, aRace({ id: 'roomy', entryClosesAt: inDays(2) })] });
  const { etag } = (await context.api('GET /feed')).headers;
  const again = (options = {}) =>
    context.api('GET /feed', { headers: { 'if-none-match': etag }, ...options });

  context.clock.freeze(inDays(0, 60_000));
  expect(await again()).toMatchObject({ status: 304, body: '', headers: { etag } });
  expect((await again({ as: await context.member() })).status).toBe(304);

  await entered(small);
  expect((await again()).body.closingSoon).toMatchObject([{ id: 'roomy' }, { id: 'small', isFull: true }]);
});

test('a full race that was crowded out of the feed comes back when a place is freed', async () => {
  const crowded = aRace({ id: 'crowded', entryClosesAt: inDays(1), distances: [aDistance({ capacity: 1 })] });
  const roomy = Array.from({ length: 30 }, () => aRace({ entryClosesAt: inDays(2) }));
  await listOnly({ races: [crowded, ...roomy] });
  const { cancel } = await entered(crowded);
  expect((await sections()).closingSoon).not.toContain('crowded');

  await cancel();
  expect((await sections()).closingSoon[0]).toBe('crowded');
});

test('nothing shows outside its period, or when its target is withdrawn, cancelled or over', async () => {
  const pointingTo = (targetKind: string, targetId: string) =>
    aPick(`to-${targetId}`, { targetKind, targetId });
  await listOnly({
    races: [aRace({ id: 'run', raceDate: '2026-04-30' }), aRace({ id: 'off', disruption: 'cancelled' })],
    events: [anEvent({ id: 'today', startDate: '2026-05-01' })],
    courses: [aCourse({ id: 'hidden', withdrawn: true })],
    articles: [
      anArticle({ id: 'embargoed', publishedAt: inDays(1) }),
      aPick('ending', { publishedUntil: inDays(0), position: 1 }),
      pointingTo('race', 'run'),
      pointingTo('race', 'off'),
      pointingTo('race', 'deleted'),
      pointingTo('event', 'today'),
      pointingTo('course', 'hidden'),
      pointingTo('article', 'embargoed'),
    ],
  });
  expect(await sections()).toMatchObject({ picks: ['ending', 'to-today'], articles: [] });
  expect((await context.api('GET /articles/embargoed')).status).toBe(404);
  expect((await context.server.inject('/portal/articles/embargoed')).statusCode).toBe(404);

  context.clock.freeze(inDays(1));
  expect(await get('/feed')).toMatchObject({
    picks: [{ id: 'to-embargoed', article: { id: 'embargoed' }, race: null }],
    articles: [{ id: 'embargoed' }],
  });
});

test('a kept feed changes at the very instant of each edge, and with one place taken', async () => {
  const race = aRace({ id: 'race', entryOpensAt: inDays(14, 10), entryClosesAt: inDays(22) });
  await listOnly({
    races: [race],
    articles: [anArticle({ id: 'brief', publishedAt: inDays(0, 20), publishedUntil: inDays(0, 30) })],
  });
  const edges = [
    [inDays(0, 10), 'openingSoon', ['race']],
    [inDays(0, 20), 'articles', ['brief']],
    [inDays(0, 31), 'articles', []],
    [inDays(14, 10), 'openingSoon', []],
    [inDays(22, 1), 'closingSoon', []],
    [inDays(15), 'closingSoon', ['race']],
  ];
  for (const [instant, section, ids] of edges) {
    context.clock.freeze(Date.parse(instant) - 1);
    expect((await sections())[section]).not.toEqual(ids);
    context.clock.freeze(instant);
    expect((await sections())[section]).toEqual(ids);
  }
  await entered(race);
  const zipped = await context.server.inject({
    url: '/api/v1/feed',
    headers: { 'accept-encoding': 'gzip, br' },
  });
  const feed = feedSchema.parse(JSON.parse(gunzipSync(zipped.rawPayload)));
  expect(feed).toEqual(await get('/feed'));
  expect(feed.closingSoon[0].distances[0].placesLeft).toBe(99);
});

test('articles are searched by keyword and tag', async () => {
  await listOnly({
    articles: [
      anArticle({ id: 'shoes', title: '靴の選び方', tags: ['道具', '初心者'], summary: '試し履きの要点' }),
      anArticle({ id: 'pace', title: 'ペース配分', tags: ['初心者'], publishedAt: inDays(-1) }),
    ],
  });
  expect(await get('/articles?tag=初心者')).toMatchObject({
    items: [{ id: 'pace' }, { id: 'shoes' }],
    tags: ['初心者', '道具'],
  });
  for (const query of ['tag=道具', 'q=くつ', 'q=要点'])
    expect(await idsAt(`/articles?${query}`)).toEqual(['shoes']);
});

test('an article of our own has a page that our app may frame, and its text stays text', async () => {
  const body = '前書き\n<script>x</script>\n\n## 持ち物\n- 帽子\n- 塩\nあとがき';
  await listOnly({ articles: [anArticle({ id: 'own/1', url: null, body })] });
  const { url } = await get('/articles/own%2F1');
  const page = await context.server.inject(new URL(url).pathname);
  expect(page.headers['content-security-policy']).toContain("frame-ancestors 'self'");
  expect(page.body.replace(/\s*\n\s*/g, '')).toContain(
    '<p>前書き<br />&lt;script&gt;x&lt;/script&gt;</p><h2>持ち物</h2><ul><li>帽子</li><li>塩</li></ul><p>あとがき</p>',
  );
});
