import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { aCourse, aDistance, anEvent, aRace, publish } from '../listings';
import { siteUnderTest } from '../testSite';
import { browsing } from './support';

const context = siteUnderTest();
const { get, idsAt, found } = browsing(context);
const half = (more = {}) => aDistance({ label: '21km', distanceKm: 21.0975, feeYen: 5000, ...more });

// Today is Friday 1 May 2026.
beforeAll(() =>
  publish(context, {
    races: [
      aRace({
        id: 'march',
        name: '春風マラソン',
        raceDate: '2027-03-07',
        distances: [aDistance(), half()],
        tags: ['フラット', '温泉'],
        certifications: ['JAAF'],
      }),
      aRace({
        id: 'furusato',
        name: 'ふるさとトレイル',
        prefectureCode: 20,
        category: 'trail',
        raceDate: '2026-06-06',
        distances: [half({ feeYen: null })],
      }),
      aRace({
        id: 'nagano',
        name: '長野マラソン',
        prefectureCode: 20,
        raceDate: '2027-04-18',
        gifts: ['タオル'],
        tags: ['温泉'],
      }),
      aRace({
        id: 'sapporo-half',
        name: '札幌ハーフマラソン',
        prefectureCode: 1,
        raceDate: '2026-10-04',
        distances: [],
      }),
      aRace({
        id: 'sapporo-park',
        name: '真駒内ロード',
        prefectureCode: 1,
        town: '札幌市',
        raceDate: '2026-07-05',
        distances: [half()],
      }),
      aRace({
        id: 'legacy',
        name: '東京レガシーハーフ',
        raceDate: '2027-05-16',
        distances: [half({ feeYen: 13_000 })],
      }),
      aRace({
        id: 'run-open',
        name: 'Valley Open',
        prefectureCode: 2,
        entryOpensAt: null,
        distances: [aDistance({ distanceKm: 5 })],
      }),
      aRace({ id: 'run', name: '桜川マラソン', raceDate: '2026-03-01' }),
    ],
    events: [
      anEvent({ id: 'thursday', level: 'beginner', distanceKm: 10 }),
      anEvent({ id: 'saturday', title: '朝の会', startDate: '2026-05-02', startTime: '07:00', feeYen: 0 }),
    ],
    courses: [
      aCourse({ id: 'lit', lighting: 'part', showers: true }),
      aCourse({ id: 'dark', showers: true, distanceKm: 10 }),
    ],
  }),
);

test.each([
  ['races', '3月 フルマラソン', ['march']],
  ['races', '来月 長野', ['furusato']],
  ['races', '5000円以下', ['march', 'sapporo-park']],
  ['races', '関東 ハーフ 2月', []],
  ['races', 'トレラン 長野', ['furusato']],
  ['races', 'フル', ['march', 'nagano']],
  ['races', '3月か5月', ['march']],
  ['races', '土曜', ['furusato']],
  ['races', '30km以上 温泉', ['march', 'nagano']],
  ['races', 'flat half in Tokyo', ['march']],
  ['races', '陸連公認', ['march']],
  ['races', 'Valley Open', ['run-open']],
  ['races', 'タオル', ['nagano']],
  ['events', '平日夜 初心者 10km 空きあり', ['thursday']],
  ['events', '今週末 無料', ['saturday']],
  ['events', 'thursday', ['thursday']],
  ['courses', 'lit, with showers', ['lit']],
  ['courses', '10キロ シャワー', ['dark']],
])('%s: %s', async (kind, q, ids) => expect(await found(`/${kind}?limit=1&q=${q}`)).toEqual(ids));

test('the first page says what was understood, and those parameters give the same races', async () => {
  const page = await get('/races?q=来年3月の春風ハーフ');
  expect(page.understood).toEqual({
    dateFrom: '2027-03-01',
    dateTo: '2027-03-31',
    distance: 'half',
    q: '春風',
  });
  expect(page.items[0].distances.map(({ label }) => label)).toEqual(['21km']);
  expect((await get(`/races?${new URLSearchParams(page.understood)}`)).items).toEqual(page.items);
});

test('a filter set by hand wins over the typed one, and the other typed ones hold', async () => {
  const page = await get('/races?q=3月 フル&dateFrom=2027-04-01');
  expect(page).toMatchObject({ items: [{ id: 'nagano' }], total: 1 });
  expect(page.understood).toEqual({ distance: 'full' });
});

test('a name wins over the conditions in it, and leads those that they find', async () => {
  for (const q of ['札幌ハーフ', '札幌 ハーフ']) {
    const page = await get(`/races?q=${q}`);
    expect([page.items[0].id, page.understood]).toEqual(['sapporo-half', {}]);
  }
  expect(await idsAt('/races?q=東京 ハーフ&limit=1')).toEqual(['legacy', 'march']);
});

test('an empty result names the typed condition to drop', async () => {
  expect((await get('/races?q=関東 ハーフ 2月')).loosen).toEqual([
    { params: ['dateFrom', 'dateTo'], total: 2 },
  ]);
});

test('months and tags are lists of which any will do', async () => {
  expect(await idsAt('/races?month=2027-04,2026-06')).toEqual(['furusato', 'nagano']);
  expect(await idsAt('/races?tag=フラット')).toEqual(['march']);
  expect((await get('/race-tags')).items).toEqual([
    { tag: '温泉', total: 2 },
    { tag: 'フラット', total: 1 },
  ]);
});

test('races hidden only by an unknown value are counted, and can be listed', async () => {
  expect(await get('/races?distance=half&feeMax=5000')).toMatchObject({ total: 2, hiddenAsUnknown: 2 });
  expect(await found('/races?distance=half&feeMax=5000&includeUnknown=true')).toEqual([
    'furusato',
    'march',
    'sapporo-half',
    'sapporo-park',
  ]);
  expect((await get('/races?prefecture=13&feeMax=5000')).hiddenAsUnknown).toBeUndefined();
});

test('a search for a race that has been run counts the past ones', async () => {
  expect(await get('/races?q=桜川')).toMatchObject({ total: 0, past: 1 });
});

test('no mix of condition words is refused', async () => {
  const pieces =
    '3 12 31 99999 0 2027 月 日 年 円 万 km キロ 時間 時 分 以下 以上 から まで 〜 / : の 周辺 府中 フル 東京 なし may under " 制限 評価 サブ 来月 下旬'.split(
      ' ',
    );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...pieces, ' '), { minLength: 1, maxLength: 7 }),
      fc.constantFrom('races', 'events', 'courses'),
      async (words, kind) => {
        await get(`/${kind}?q=${encodeURIComponent(words.join(''))}`);
      },
    ),
    { seed: 17, numRuns: 300 },
  );
});
