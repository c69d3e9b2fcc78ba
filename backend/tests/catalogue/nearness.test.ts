import { beforeAll, expect, test } from 'vitest';
import { placeOfListing } from '@backend/services/places/placing';
import { aCourse, anEvent, aRace, publish } from '../listings';
import { siteUnderTest } from '../testSite';
import { browsing } from './support';

const context = siteUnderTest();
const { get, idsAt } = browsing(context);

beforeAll(() =>
  publish(context, {
    races: [
      aRace({ id: 'maebashi', prefectureCode: 10, town: '前橋市〜高崎市' }),
      aRace({ id: 'shinjuku', town: '八王子市', nearestStation: 'JR新宿駅' }),
      aRace({ id: 'yokohama', prefectureCode: 14, town: '神奈川県横浜市中区山下町1' }),
      aRace({ id: 'hokuto', name: '北杜高原マラソン', prefectureCode: 19, town: '北杜市' }),
      aRace({ id: 'nowhere', town: '多摩川河川敷' }),
    ],
    events: [anEvent({ id: 'umeda', prefectureCode: 27, town: '大阪市北区' })],
    courses: [
      aCourse({ id: 'palace', name: '皇居一周', town: '千代田区' }),
      aCourse({ id: 'toyosu', name: '豊洲ぐるり公園', town: '江東区' }),
      aCourse({ id: 'canal', name: '運河の道', nearestStation: '豊洲駅', showers: true }),
      aCourse({ id: 'sayama', name: '東京都立狭山公園', town: '東村山市' }),
      aCourse({ id: 'ohori', name: '大濠公園', prefectureCode: 40, town: '福岡市中央区' }),
    ],
  }),
);

test.each([
  [3, '岩手県一関市', null, '一関市'],
  [1, '札幌市南区真駒内公園3番1号', null, '札幌市 南区'],
  [20, '長野県木曽郡王滝村', null, '王滝村'],
  [29, '大和郡山市', null, '大和郡山市'],
  [8, '竜ヶ崎', null, '龍ケ崎市'],
  [13, '港区', '東京メトロ東西線「竹橋」駅 徒歩5分', '竹橋'],
  [13, '港区', '架空駅', '港区'],
  [13, '大阪市', null, undefined],
  [14, '南区', null, undefined],
])('prefecture %i, %s, %s is placed at %s', (prefectureCode, town, nearestStation, name) => {
  expect(placeOfListing({ prefectureCode, town, nearestStation })?.name).toBe(name);
});

test('races within a radius say how far they are, and one that cannot be placed is left out', async () => {
  const page = await get('/races?near=東京駅&withinKm=50&sort=near');
  expect(page.items.map(({ id, kmAway }) => [id, Math.round(kmAway)])).toEqual([
    ['shinjuku', 6],
    ['yokohama', 29],
  ]);
  expect(page.hiddenAsUnknown).toBe(1);
  expect(await idsAt('/races?near=東京駅&sort=near&limit=2')).toEqual([
    'shinjuku',
    'yokohama',
    'maebashi',
    'hokuto',
    'nowhere',
  ]);
});

test('a name that several places share is asked about, and each choice names one', async () => {
  const { status, body } = await context.api('GET /races?near=府中市&withinKm=30');
  expect([status, body.code]).toEqual([400, 'ambiguous_place']);
  expect(body.message).toMatch(/東京都府中市.*広島県府中市/);
  expect(await idsAt('/races?near=府中市&prefecture=13&withinKm=25')).toEqual(['shinjuku']);

  const { items } = await get('/places?q=fuchu');
  expect(items[0]).toMatchObject({ name: '府中市', nameEn: 'Fuchu' });
  for (const { near } of items) await get(`/races?near=${near}`);
  expect((await get('/races?q=府中から30km以内')).around.places.length).toBeGreaterThan(2);
});

test.each(['near=存在しない町', 'withinKm=10', 'sort=near'])('%s is refused', async (query) => {
  expect(await context.api(`GET /courses?${query}`)).toMatchObject({ status: 400, body: { field: 'near' } });
});

test('a typed place and radius become the filter', async () => {
  expect(await get('/races?q=新宿駅から10km以内')).toMatchObject({
    items: [{ id: 'shinjuku', kmAway: 0 }],
    understood: { near: '東京都新宿駅', withinKm: '10' },
  });
});

test.each([
  ['courses', '博多', ['ohori']],
  ['courses', '東京駅', ['palace', 'canal', 'toyosu']],
  ['courses', '豊洲', ['toyosu', 'canal', 'palace']],
  ['courses', 'Toyosu', ['toyosu', 'canal', 'palace']],
  ['courses', 'Toyosu Station', ['toyosu', 'canal', 'palace']],
  ['courses', '東京駅 シャワー', ['canal']],
  ['events', '梅田', ['umeda']],
])('%s: %s lists those named for it, then the nearest', async (kind, q, ids) => {
  expect(await idsAt(`/${kind}?q=${q}&limit=1`)).toEqual(ids);
});

test('towns have their readings and their names in English', async () => {
  for (const q of ['ほくと', 'hokuto kogen']) expect(await idsAt(`/races?q=${q}`)).toEqual(['hokuto']);
  const { items } = await get('/races');
  expect(Object.fromEntries(items.map(({ id, townEn }) => [id, townEn]))).toMatchObject({
    maebashi: 'Maebashi–Takasaki',
    yokohama: 'Naka, Yokohama',
    nowhere: null,
  });
});
