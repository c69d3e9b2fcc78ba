import { beforeEach, expect, test } from 'vitest';
import { entering } from '../entries/support';
import { aCourse, aDistance, anArticle, anEvent, aRace, publish } from '../listings';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { browsing } from './support';

const context = siteUnderTest();
const { get, found, idsAt, listOnly } = browsing(context);
const { entered } = entering(context);
const withDistance = (id: string, distance, race = {}) =>
  aRace({ id, distances: [aDistance(distance)], ...race });

beforeEach(() => context.clock.freeze(TEST_NOW));

test('one and the same distance must meet the filters, and the item shows that one', async () => {
  const distances = [
    aDistance({ id: 'dear-full', feeYen: 12_000 }),
    aDistance({ id: 'cheap-10k', distanceKm: 10, feeYen: 4000 }),
  ];
  await listOnly({ races: [aRace({ id: 'two', distances }), aRace({ id: 'none-yet', distances: [] })] });

  expect(await found('/races?distance=full&feeMax=5000')).toEqual([]);
  const { items } = await get('/races?feeMax=5000');
  expect(items.map((race) => race.distances.map(({ id }) => id))).toEqual([['cheap-10k']]);
  expect(await found('/races')).toEqual(['none-yet', 'two']);
});

test('bounds are inclusive, and what is unknown fails them', async () => {
  const unknown = { feeYen: null, timeLimitMin: null, startTime: null, capacity: null };
  await listOnly({
    races: [
      withDistance('known', { feeYen: 5000, startTime: '09:00' }, { ratingAvg: 4, bibPickup: 'mail' }),
      withDistance('unknown', unknown),
    ],
  });
  const atTheEdge = 'feeMin=5000 feeMax=5000 startFrom=09:00 startTo=09:00 minTimeLimit=360 minRating=4';
  for (const filter of `${atTheEdge} feeMin=0 hasPlaces=true noDayBeforePickup=true pace=300`.split(' ')) {
    expect(await found(`/races?${filter}`), filter).toEqual(['known']);
  }
  const pastTheEdge = 'feeMin=5001 feeMax=4999 startFrom=09:01 startTo=08:59 minTimeLimit=361 minRating=4.1';
  for (const filter of pastTheEdge.split(' ')) expect(await found(`/races?${filter}`), filter).toEqual([]);
});

test("a race is listed through Tokyo's race day, and afterwards only for dates that ask for it", async () => {
  await listOnly({ races: [aRace({ id: 'may', raceDate: '2026-05-03' })] });
  context.clock.freeze('2026-05-03T23:59:59.999+09:00');
  expect(await found('/races')).toEqual(['may']);
  context.clock.freeze('2026-05-04T00:00:00+09:00');
  expect(await found('/races')).toEqual([]);
  expect(await found('/races?dateTo=2026-12-31')).toEqual([]);
  expect(await found('/races?dateTo=2026-05-03')).toEqual(['may']);
  expect(await found('/races?dateFrom=2026-05-03&dateTo=2026-05-03')).toEqual(['may']);
});

test('both ends of the window are open, and a cancelled race is not offered as open', async () => {
  const window = { entryOpensAt: '2026-05-02T01:00:00.000Z', entryClosesAt: '2026-05-09T08:00:00.000Z' };
  await listOnly({
    races: [
      aRace({ id: 'window', ...window }),
      aRace({ id: 'called-off', ...window, disruption: 'cancelled' }),
      aRace({ id: 'no-window', entryClosesAt: null }),
    ],
  });
  expect(await found('/races?status=unannounced')).toEqual(['no-window']);
  for (const [now, status] of [
    ['2026-05-02T00:59:59.999Z', 'opening_soon'],
    [window.entryOpensAt, 'open'],
    [window.entryClosesAt, 'open'],
  ]) {
    context.clock.freeze(now);
    expect((await get(`/races?status=${status}`)).items).toMatchObject([{ id: 'window', status }]);
  }
  context.clock.freeze('2026-05-09T08:00:00.001Z');
  expect(await found('/races?status=open,opening_soon')).toEqual([]);
  expect(await found('/races?status=closed')).toEqual(['called-off', 'window']);

  context.clock.freeze(window.entryOpensAt);
  expect(await idsAt('/races?sort=status')).toEqual(['window', 'no-window', 'called-off']);
});

test('a race that is added is found by searches that were made before, and closes on time', async () => {
  const named = (number: number) => `${String.fromCodePoint(0x4e00 + number)}みち`;
  await listOnly({ races: Array.from({ length: 150 }, (_, number) => aRace({ name: named(number) })) });
  const total = async () => (await get('/races?q=みち&status=open&prefecture=13&distance=full')).total;
  expect(await total()).toBe(150);

  await publish(context, { races: [aRace({ name: named(7), entryClosesAt: TEST_NOW })] });
  expect(await total()).toBe(151);
  context.clock.freeze(Date.parse(TEST_NOW) + 1);
  expect(await total()).toBe(150);
});

test('a pace must make every gate after the start delay', async () => {
  const gates = [{ km: 10.5, closesAt: '11:04' }];
  await listOnly({ races: [withDistance('gated', { startTime: '09:10', timeLimitMin: 420, gates })] });
  expect(await found('/races?pace=480&startDelay=30')).toEqual(['gated']);
  expect(await found('/races?pace=481&startDelay=30')).toEqual([]);
  expect(await found('/races?pace=597')).toEqual(['gated']);
  expect(await found('/races?pace=598')).toEqual([]);
});

test('places left follow entries and expiry at once, and a full race suggests open ones nearby', async () => {
  const small = withDistance('small', { capacity: 1 });
  await listOnly({
    races: [
      small,
      withDistance('far', {}, { prefectureCode: 1 }),
      withDistance('near', {}, { prefectureCode: 14, raceDate: '2026-11-15' }),
      withDistance('other-distance', { distanceKm: 5 }),
      withDistance('shut', {}, { entryClosesAt: '2026-04-30T00:00:00.000Z' }),
    ],
  });
  expect((await get('/races/small')).alternatives).toEqual([]);

  const { entry } = await entered(small);
  expect(await get('/races/small')).toMatchObject({
    status: 'open',
    isFull: true,
    distances: [{ placesLeft: 0 }],
    alternatives: [{ id: 'near' }, { id: 'far' }],
  });
  expect((await get('/races/shut')).alternatives.map(({ id }) => id)).toEqual(['near', 'far']);
  expect(await found('/races?hasPlaces=true')).not.toContain('small');

  context.clock.freeze(Date.parse(entry.heldUntil) + 1);
  expect(await get('/races/small')).toMatchObject({ isFull: false, distances: [{ placesLeft: 1 }] });
  expect(await found('/races?hasPlaces=true')).toContain('small');
});

test('an empty result names what to loosen and where else the keyword is found', async () => {
  await listOnly({
    races: [
      withDistance('a', { feeYen: 9000 }, { name: '桜坂ラン' }),
      withDistance('b', { feeYen: 8000 }, { name: '桜並木ラン' }),
      withDistance('c', { feeYen: 3000 }, { name: '桜島ラン', prefectureCode: 46 }),
    ],
    courses: [aCourse({ name: '桜堤コース' })],
  });
  expect(await get('/races?q=桜&prefecture=13&feeMin=0&feeMax=5000')).toEqual({
    items: [],
    nextCursor: null,
    understood: {},
    total: 0,
    loosen: [
      { params: ['feeMin', 'feeMax'], total: 2 },
      { params: ['prefecture'], total: 1 },
    ],
    elsewhere: { courses: 1 },
  });
  expect((await get('/races?q=桜堤')).loosen).toEqual([{ params: ['q'], total: 3 }]);
});

test('a cursor survives a change, and is refused when altered or used for another search', async () => {
  const dated = (day: number) => aRace({ id: `day-${day}`, raceDate: `2026-10-${day}` });
  await listOnly({ races: [11, 12, 13].map(dated) });
  const { nextCursor, total } = await get('/races?limit=2');
  expect(total).toBe(3);
  await listOnly({ races: [10, 14].map(dated) });
  expect(await get(`/races?cursor=${nextCursor}`)).toMatchObject({
    items: [{ id: 'day-14' }],
    nextCursor: null,
  });

  const forged = `${Buffer.from('[0,0,""]').toString('base64url')}.${nextCursor.split('.')[1]}`;
  for (const path of [
    `/races?cursor=${forged}`,
    `/races?sort=fee&cursor=${nextCursor}`,
    `/teams?cursor=${nextCursor}`,
  ]) {
    expect(await context.api(`GET ${path}`)).toMatchObject({ status: 400, body: { field: 'cursor' } });
  }
});

test.each([
  'prefecture=48',
  'dateFrom=2026-02-30',
  'feeMax=abc',
  'feeMax=',
  'startFrom=9',
  'limit=101',
  'q=%00',
])('%s is refused by name', async (parameter) => {
  const { status, body } = await context.api(`GET /races?${parameter}`);
  expect({ status, field: body.field.split('.')[0] }).toEqual({
    status: 400,
    field: parameter.split('=')[0],
  });
});

test("a detail holds the terms and the race's coming events and published articles", async () => {
  await listOnly({
    races: [
      aRace({ id: 'plain' }),
      aRace({ id: 'own', terms: '雨天決行' }),
      aRace({ id: 'gone', withdrawn: true }),
    ],
    events: [
      anEvent({ id: 'coming', raceId: 'plain' }),
      anEvent({ id: 'over', raceId: 'plain', startDate: '2026-04-30' }),
    ],
    articles: [
      anArticle({ id: 'out', raceIds: ['plain', 'gone'] }),
      anArticle({ id: 'embargoed', raceIds: ['plain'], publishedAt: '2026-06-01T00:00:00.000Z' }),
    ],
  });
  expect(await get('/races/plain', { headers: { 'accept-language': 'ja' } })).toMatchObject({
    terms: expect.stringContaining('支払期限'),
    events: [{ id: 'coming' }],
    articles: [{ id: 'out', races: [{ id: 'plain' }] }],
  });
  expect((await get('/races/own')).terms).toBe('雨天決行');
  expect((await context.api('GET /races/gone')).status).toBe(404);
  expect(await idsAt('/races')).not.toContain('gone');
  expect([...(await context.site.catalogue.racesById(['gone', 'never'])).keys()]).toEqual(['gone']);
});

test('the calendar holds the race from its start to its limit, and both ends of its window', async () => {
  await listOnly({ races: [aRace({ id: 'ics', name: '改行\nと;記号,のラン' })] });
  const { headers, body } = await context.api('GET /races/ics/calendar.ics?lang=ja');
  expect(headers['content-type']).toContain('text/calendar');
  expect(body.split('\r\n')).toEqual(
    expect.arrayContaining([
      'DTSTART:20261101T000000Z',
      'DTEND:20261101T060000Z',
      'DTSTART:20260401T010000Z',
      'DTSTART:20260630T145959Z',
      'SUMMARY:申込締切: 改行\\nと\\;記号\\,のラン',
    ]),
  );
});
