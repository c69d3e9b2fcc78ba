import { expect, test } from 'vitest';
import { exportSheet } from '@backend/imports/exportSheet';
import { ANSWERS, entering } from '../entries/support';
import { siteUnderTest } from '../testSite';
import { importing, places, sheet } from './support';

const context = siteUnderTest();
const { load, get } = importing(context);
const { entered } = entering(context);

/** A race in full, whose first row is followed by the others' own cells. */
const race = (id: string, header: string, ...rows: string[]) =>
  sheet(
    `大会ID,大会名,開催日,都道府県,受付開始,受付終了,${header}`,
    ...rows.map((row, index) =>
      index ? `,,,,,,${row}` : `${id},${id},2026-11-01,長野,2026-04-01,2026-06-30,${row}`,
    ),
  );
async function imported(id: string, header: string, ...rows: string[]) {
  expect((await load('races', race(id, header, ...rows))).errors).toEqual([]);
  return get(`/races/${id}`);
}

test('a division is a further row of its distance, and its name tells who it is for', async () => {
  const rows = [
    'ハーフ,男子39歳以下,,,5000,800',
    'ハーフ,男子40~59歳,,,5000,',
    ',一般女子,,,5000,800',
    ',高校生,不問,18,3000,',
    '5,,,,2000,',
  ];
  const header = '距離km,部門,性別,年齢上限,参加料,定員';
  expect((await imported('classes', header, ...rows)).distances).toMatchObject([
    {
      capacity: 800,
      feeYen: 5000,
      divisions: [
        { label: '男子39歳以下', sex: 'male', minAge: null, maxAge: 39 },
        { sex: 'male', minAge: 40, maxAge: 59 },
        { sex: 'female', maxAge: null },
        { sex: null, maxAge: 18, feeYen: 3000 },
      ],
    },
    { distanceKm: 5, divisions: [] },
  ]);
  expect(await load('races', race('classes', header, ...rows))).toMatchObject({ unchanged: 1 });

  await load('races', sheet('大会ID,距離km,参加料', 'classes,ハーフ,5500'));
  const [{ divisions }] = (await get('/races/classes')).distances;
  expect(divisions.map(({ feeYen }) => feeYen)).toEqual([5500, 5500, 5500, 3000]);
});

test.each([
  ['3 定員', '距離km,部門,定員', ['10,男子,500', '10,女子,300']],
  ['4 参加料', '距離km,部門,参加料', ['10,一般,4000', '10,高校生,2000', '10,中学生,']],
  ['3 部門', '距離km,部門', ['10,一般', '10,一般']],
  ['2 年齢上限', '距離km,年齢下限,年齢上限', ['10,40,39']],
  ['2 料金単位', '距離km,参加料,料金単位', ['10,3000円/1組,1人']],
  ['2 距離km', '種目,距離km,制限時間', ['一般,,90']],
])('refuses at %s', async (place, header, rows) => {
  expect(places(await load('races', race('wrong', header, ...rows)))).toEqual([place]);
});

test('pairs, relays and timed classes are read as guidelines give them', async () => {
  const rows = [
    '親子,2,"3,000円/1組",150ペア,,',
    '4時間リレー,,1人3000円,80チーム,4-10,',
    ',6時間走,5000,,,',
  ];
  expect(
    (await imported('parties', '種目,距離km,参加料,定員,人数,制限時間', ...rows)).distances,
  ).toMatchObject([
    { feeYen: 3000, feeUnit: 'party', partyMin: 2, partyMax: 2, capacity: 150 },
    { distanceKm: null, timeLimitMin: 240, feeUnit: 'person', partyMin: 4, partyMax: 10 },
    { label: '6時間走', distanceKm: null, timeLimitMin: 360 },
  ]);
});

test("a race of two days starts on the first, and its distances' days move with it", async () => {
  await load(
    'races',
    sheet(
      '大会ID,大会名,開催日,都道府県,距離km',
      'ridge,尾根,2026/9/20,新潟,50',
      'ridge,尾根,2026/9/19,新潟,160',
    ),
  );
  expect(await get('/races/ridge')).toMatchObject({
    raceDate: '2026-09-19',
    distances: [{ date: '2026-09-20' }, { date: '2026-09-19' }],
  });
  await load('races', sheet('大会ID,開催日', 'ridge,2026/10/3'));
  expect((await get('/races/ridge')).distances).toMatchObject([
    { date: '2026-10-04' },
    { date: '2026-10-03' },
  ]);
});

test("a race's settings, tags and gates are read", async () => {
  const header =
    '距離km,スタート時刻,関門,支払日数,返金期限,キャンセル待ち,Tシャツ,住所を尋ねる,タグ,公認,参加賞,ゼッケン受取';
  const row =
    'ハーフ,9:00,①5.2km付近 9:50・第2関門 中間点 10時30分,3日,なし,×,なし,○,フラット、温泉,○,タオル,前日または当日';
  expect(await imported('settings', header, row)).toMatchObject({
    daysToPay: 3,
    refundDeadline: 'never',
    hasWaitingList: false,
    givesShirt: false,
    asksAddress: true,
    tags: ['フラット', '温泉'],
    certifications: ['JAAF'],
    gifts: ['タオル'],
    bibPickup: 'both_days',
    distances: [
      {
        gates: [
          { km: 5.2, closesAt: '09:50' },
          { km: 10.5488, closesAt: '10:30' },
        ],
      },
    ],
  });
  expect((await get('/races?noDayBeforePickup=true')).items).toMatchObject([{ id: 'settings' }]);
});

test('a division that has entries is kept, and one without goes once that is confirmed', async () => {
  const header = '距離km,部門,参加料';
  const listed = await imported('kept', header, 'フル,男子,9000', 'フル,女子,9000');
  await entered(listed, { answers: ANSWERS, runner: { sex: 'female', birthDate: '1990-04-01' } });
  const only = (division: string, isConfirmed: boolean) =>
    load('races', race('kept', header, `フル,${division},9000`), { isConfirmed });
  expect((await only('男子', true)).errors).toMatchObject([
    { message: expect.stringContaining('"女子" has entries') },
  ]);
  expect(await only('女子', false)).toMatchObject({ isRefused: true, needsConfirmation: true });
  expect(await only('女子', true)).toMatchObject({ updated: 1 });
});

test.each(['csv', 'xlsx'] as const)('all of these, exported as %s, import back unchanged', async (format) => {
  expect(await load('races', await exportSheet(context.site, 'races', format))).toMatchObject({
    errors: [],
    changes: [],
    unchanged: 5,
  });
});
