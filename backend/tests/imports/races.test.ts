import { describe, expect, test } from 'vitest';
import { parseRows } from '@backend/imports/parseRows';
import { applyPlan } from '@backend/services/listings/applyPlan';
import { raceSheet } from '@backend/services/listings/sheets/races';
import { entering } from '../entries/support';
import { siteUnderTest } from '../testSite';
import { importing, places, sheet } from './support';

const context = siteUnderTest();
const { load, cells, get } = importing(context);
const { entered } = entering(context);

const HEADER =
  '大会ID,大会名,開催日,都道府県,受付開始,受付終了,種目,距離km,参加料,制限時間,スタート時刻,定員,関門';
const races = (...rows: string[]) => sheet(HEADER, ...rows);
const raceRow = (id: string, distance: string) =>
  `${id},${id}マラソン,2026-11-01,富山,2026-04-01,2026-06-30,${distance}`;
const FULL = ',42.195,14000,7:00,9:00,3,';
const TEN = ',10,4000,90,9:30,,';
const distancesOf = async (id: string) => (await get(`/races/${id}`)).distances;

describe('importing', () => {
  test('makes a race of its rows, and changes nothing the second time', async () => {
    const file = races(
      raceRow('tate', ',フル,"14,000円",7時間,9:00,"13,000人",25.6km 13:33; 15.8km 11:45'),
      ',,,,,,ジョギング,4,未定,,,要確認,',
    );
    expect(await load('races', file)).toMatchObject({ created: 1, updated: 0, errors: [] });
    expect(await get('/races/tate')).toMatchObject({
      prefectureCode: 16,
      status: 'open',
      entryOpensAt: '2026-03-31T15:00:00.000Z',
      entryClosesAt: '2026-06-30T14:59:59.999Z',
      distances: [
        {
          label: 'フルマラソン',
          distanceKm: 42.195,
          feeYen: 14_000,
          timeLimitMin: 420,
          capacity: 13_000,
          gates: [
            { km: 15.8, closesAt: '11:45' },
            { km: 25.6, closesAt: '13:33' },
          ],
        },
        { label: 'ジョギング', feeYen: null, capacity: null, startTime: null },
      ],
    });
    expect(await load('races', file)).toMatchObject({ created: 0, updated: 0, unchanged: 1 });
  });

  test('keeps long and exact distances, and a race that has none', async () => {
    await load(
      'races',
      races(raceRow('long', ',163,,,,,'), raceRow('bare', ',,,,,,'), raceRow('long', ',21.0975,,,,,')),
    );
    expect((await distancesOf('long')).map(({ distanceKm }) => distanceKm)).toEqual([163, 21.0975]);
    expect(await distancesOf('bare')).toEqual([]);
  });

  test.each(['2026年9月19日(土)~20日(日)', '2026/9/19-2026/9/20', '2026年9月19日(土)・20日(日)'])(
    'takes the first day of %s, and says so',
    async (days) => {
      const report = await load(
        'races',
        sheet('大会ID,大会名,開催日,都道府県', `days,二日,${days},富山県富山市`),
      );
      expect([report.errors, report.warnings.map(({ column }) => column)]).toEqual([[], ['開催日']]);
      expect((await get('/races/days')).raceDate).toBe('2026-09-19');
    },
  );

  test.each([
    ['申込期間', '12月1日(火)~1月31日(日)', '2026-11-30T15:00:00.000Z', '2027-01-31T14:59:59.999Z'],
    ['申込期間', '1/5 10:00~1/31', '2027-01-05T01:00:00.000Z', '2027-01-31T14:59:59.999Z'],
    ['受付開始,受付終了', '8月1日,12月20日必着', '2026-07-31T15:00:00.000Z', '2026-12-20T14:59:59.999Z'],
  ])(
    "reads %s %s in the year before the race's day",
    async (columns, window, entryOpensAt, entryClosesAt) => {
      await load(
        'races',
        sheet(`大会ID,大会名,開催日,都道府県,${columns}`, `year,年,2027/3/7,富山,${window}`),
      );
      expect(await get('/races/year')).toMatchObject({ entryOpensAt, entryClosesAt });
    },
  );

  test('guesses neither a year nor a day that is in doubt', async () => {
    const rows = ['一,2027/3/7,富山,3月10日', '二,2027/3/7,富山,1月31日(月)', '三,2027/3/7~4/7,富山,'];
    const report = await load('races', sheet('大会名,開催日,都道府県,受付終了', ...rows));
    expect(places(report)).toEqual(['2 受付終了', '3 受付終了', '4 開催日']);
  });

  test('matches a row without an id by name, date and prefecture', async () => {
    const header = 'Name,Date,Prefecture,Town';
    const { changes } = await load('races', sheet(header, 'ＡＢＣ ラン,2026-10-04,東京都,港区'));
    const again = await load(
      'races',
      sheet(header, 'abcラン,2026/10/4,13,北区', 'abcラン,2027/10/3,13,北区'),
    );
    expect(again).toMatchObject({ created: 1, updated: 1 });
    expect(await get(`/races/${changes[0].id}`)).toMatchObject({ town: '北区' });
  });

  test('keeps what a sheet leaves out, and clears what it leaves blank', async () => {
    await load('races', races(raceRow('keep', FULL), raceRow('keep', TEN)));
    const report = await load('races', sheet('大会ID,距離km,参加料,受付開始,メモ', 'keep,10,4500,,x'));
    expect(report).toMatchObject({
      unusedColumns: ['メモ'],
      changes: [{ action: 'update', columns: ['参加料', '受付開始'] }],
    });
    expect(await get('/races/keep')).toMatchObject({
      name: 'keepマラソン',
      entryOpensAt: null,
      distances: [{ feeYen: 14_000 }, { feeYen: 4500, timeLimitMin: 90 }],
    });
  });

  test('a dry run reports and writes nothing', async () => {
    expect(await load('races', races(raceRow('dry', FULL)), { dryRun: true })).toMatchObject({ created: 1 });
    expect(await cells('races', 'dry')).toBeNull();
  });

  test('shows its progress', async () => {
    const seen = [];
    const rows = Array.from({ length: 600 }, (_, index) => raceRow(`many${index}`, TEN));
    await load('races', races(...rows), { onProgress: ({ stage, done }) => seen.push(`${stage} ${done}`) });
    expect(seen).toEqual(['checking 500', 'checking 600', 'saving 500', 'saving 600']);
  });

  test('lets search answer meanwhile, from what is committed', async () => {
    await load('races', races(raceRow('midway', FULL)));
    const rows = await parseRows(raceSheet, [{ number: 2, cells: { id: 'midway', name: '改名ラン' } }]);
    const search = () => get('/races?q=midwayマラソン&hasPlaces=true');
    const failing = applyPlan(context.site, async (planContext) => {
      const plan = await raceSheet.plan(rows, planContext);
      await plan.write(() => undefined);
      expect((await search()).items[0]).toMatchObject({ name: 'midwayマラソン' });
      throw new Error('disk full');
    });
    await expect(failing).rejects.toThrow('disk full');
    expect((await cells('races', 'midway'))[0].name).toBe('midwayマラソン');
  });
});

describe('errors', () => {
  const mixed = races(
    raceRow('good', FULL),
    '',
    raceRow('bad', FULL),
    raceRow('bad', ',10,"5,000円〜8,000円",,,,'),
    'odd,名前,3/7/2027,関東,,,,5,,,,,',
  );

  test('each is named by row, column and cause, and nothing is written', async () => {
    const report = await load('races', mixed);
    expect(places(report)).toEqual(['5 参加料', '6 開催日', '6 都道府県']);
    expect(report.errors[0].message).toMatch(/5,000円〜8,000円.*one exact whole number/);
    expect((await load('races', mixed, { language: 'ja' })).errors[1].message).toContain('あいまい');
    expect(report).toMatchObject({ created: 0, isRefused: true });
    expect(await cells('races', 'good')).toBeNull();
  });

  test('skipping leaves out a whole race, never one of its distances', async () => {
    expect(await load('races', mixed, { skipInvalid: true })).toMatchObject({ created: 1, isRefused: false });
    expect(await cells('races', 'bad')).toBeNull();
    const unnamed = sheet(
      '大会名,開催日,都道府県,距離km',
      '無名,2026-11-01,東京,10',
      '無名,2026-11-O1,東京,5',
    );
    expect(await load('races', unnamed, { skipInvalid: true })).toMatchObject({ created: 0 });
  });

  test.each([
    ['2 受付終了', ['x,x,2026-11-01,東京,2026-06-01,2026-05-01,,,,,,,']],
    ['2 受付終了', ['x,x,2026-11-01,東京,2026-06-01,2027-07-01,,,,,,,']],
    ['2 大会名', ['x,未定,2026-11-01,東京,,,,,,,,,']],
    ['2 距離km', [raceRow('x', '親子,,1000,,,,')]],
    ['2 制限時間', [raceRow('x', ',42.195,,6,,,')]],
    ['2 関門', [raceRow('x', ',10,,90,9:00,,12km 10:00')]],
    ['2 関門', [raceRow('x', ',10,,90,9:00,,3km 10:00; 6km 9:40')]],
    ['2 参加料', [raceRow('x', ',10,#REF!,,,,')]],
    ['2 種目', [raceRow('x', 'a\vb,10,,,,,')]],
    ['2 null', [raceRow('x', ',10,,,,,,surplus')]],
    ['3 種目', [raceRow('x', TEN), raceRow('x', TEN)]],
    ['3 開催日', [raceRow('x', FULL), raceRow('x', TEN).replace('11-01', '12-01')]],
  ])('refuses at %s', async (place, rows) => {
    expect(places(await load('races', races(...rows)))).toEqual([place]);
  });
});

describe('distances', () => {
  test('keep their ids when reordered, renamed or corrected, and go when their row does', async () => {
    await load(
      'races',
      races(
        raceRow('ids', ',21.1,,,,,'),
        raceRow('ids', '一般,10,,,,,'),
        raceRow('ids', '高校生,10,,,,,'),
        raceRow('ids', ',3,,,,,'),
      ),
    );
    const [half, open, school] = (await distancesOf('ids')).map(({ id }) => id);
    await load(
      'races',
      races(
        raceRow('ids', '高校生,10,,,,,'),
        raceRow('ids', '一般の部,10,,,,,'),
        raceRow('ids', ',ハーフ,,,,,'),
      ),
      { isConfirmed: true },
    );
    expect((await distancesOf('ids')).map(({ id, label }) => [id, label])).toEqual([
      [school, '高校生'],
      [open, '一般の部'],
      [half, 'ハーフマラソン'],
    ]);
  });

  test('cannot be taken over by a copied row', async () => {
    await load('races', races(raceRow('first', FULL)));
    const [{ id }] = await distancesOf('first');
    const copy = sheet(
      '大会ID,大会名,開催日,都道府県,距離km,種目ID',
      `second,翌年,2027-11-01,富山,42.195,${id}`,
    );
    expect(places(await load('races', copy))).toEqual(['2 種目ID']);
  });

  test('with entries are never dropped, nor cut below the places held', async () => {
    await load('races', races(raceRow('held', FULL), raceRow('held', TEN)));
    const race = await get('/races/held');
    await entered(race);
    await entered(race);
    const withCapacity = (capacity: number) => sheet('大会ID,距離km,定員', `held,42.195,${capacity}`);

    expect((await load('races', races(raceRow('held', TEN)))).errors[0].message).toContain('has entries');
    expect((await load('races', withCapacity(1))).errors).toMatchObject([
      { row: 2, column: '定員', message: expect.stringContaining('2 places') },
    ]);
    expect(await load('races', withCapacity(2))).toMatchObject({ updated: 1 });
    expect(await distancesOf('held')).toMatchObject([
      { id: race.distances[0].id, placesLeft: 0 },
      { distanceKm: 10 },
    ]);
  });

  test('with entries are not guessed at when name and length point to different rows', async () => {
    await load('races', races(raceRow('swap', '一般,10,4000,,,,'), raceRow('swap', '親子,5,2000,,,,')));
    const race = await get('/races/swap');
    const { reread } = await entered(race, { answers: { tshirtSize: 'M', estimatedFinishMin: 60 } });
    const swapped = (id: string) =>
      sheet(
        '大会ID,大会名,開催日,都道府県,種目,距離km,種目ID',
        `swap,入替,2026-11-01,富山,一般,15,${id}`,
        ',,,,親子,10,',
      );

    const { errors } = await load('races', swapped(''));
    expect(errors).toMatchObject([
      { column: '種目', message: expect.stringContaining(race.distances[0].id) },
    ]);
    expect(await load('races', swapped(race.distances[0].id), { isConfirmed: true })).toMatchObject({
      updated: 1,
    });
    expect((await reread()).listing).toMatchObject({ distanceLabel: '一般', distanceKm: 15 });
  });

  test('are not oversold when a cut meets a rush', async () => {
    await load('races', races(raceRow('rush', ',42.195,1000,7:00,9:00,50,')));
    const race = await get('/races/rush');
    const members = await context.site.portal.accounts.enrol(20);
    const [, ...replies] = await Promise.all([
      load('races', sheet('大会ID,定員', 'rush,5')),
      ...members.map((member) => entering(context).enter(member, race)),
    ]);
    const [{ capacity }] = await distancesOf('rush');
    expect(replies.filter(({ status }) => status === 201)).toHaveLength(Math.min(capacity, 20));
  });
});
