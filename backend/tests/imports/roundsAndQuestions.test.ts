import { describe, expect, test } from 'vitest';
import { exportSheet } from '@backend/imports/exportSheet';
import { deleteListing } from '@backend/services/listings/deleteListing';
import { racePartCells } from '@backend/services/listings/editing';
import { runners } from '../entries/runners';
import { ANSWERS } from '../entries/support';
import { siteUnderTest } from '../testSite';
import { importing, places, sheet } from './support';

const context = siteUnderTest();
const { load, get } = importing(context);
const { runner, expectStatuses } = runners(context);

async function raceWith(id: string, kind, header: string, ...rows: string[]) {
  await load(
    'races',
    sheet(
      '大会ID,大会名,開催日,都道府県,受付開始,受付終了,距離km,参加料',
      `${id},${id},2026-11-01,奈良,2026-04-01,2026-06-30,フル,9000`,
      ',,,,,,10,4000',
    ),
  );
  const file = (...lines: string[]) => sheet(`大会ID,${header}`, ...lines.map((line) => `${id},${line}`));
  const edit = (lines: string[], options = {}) => load(kind, file(...lines), options);
  return { report: await edit(rows), race: await get(`/races/${id}`), edit };
}

describe('rounds', () => {
  const HEADER = '受付名,方式,申込期間,対象種目,募集人数,対象都道府県,抽選結果日時,落選時の受付';

  test('name their distances and each other, and are matched by name', async () => {
    const rows = [
      '県民枠,抽選,2026年4月1日(水)~5月10日(日),フル,500,奈良県,2026/5/15 12:00,一般枠',
      '一般枠,抽選,2026/5/20 10:00〜30日,,,,2026/6/5,',
      '追加,,2026/7/1~定員になり次第,10km,,,,',
    ];
    const { report, race, edit } = await raceWith('deer', 'rounds', HEADER, ...rows);
    const [full, ten] = race.distances.map(({ id }) => id);
    expect(report).toMatchObject({ created: 3, errors: [] });
    expect(race.rounds).toMatchObject([
      {
        method: 'lottery',
        status: 'open',
        distanceIds: [full],
        quota: 500,
        prefectureCodes: [29],
        losersRoundId: race.rounds[1].id,
      },
      { opensAt: '2026-05-20T01:00:00.000Z', closesAt: '2026-05-30T14:59:59.999Z', distanceIds: [] },
      { method: 'first_come', closesWhenFull: true, distanceIds: [ten] },
    ]);
    expect(await edit(rows)).toMatchObject({ unchanged: 3 });
    await expect(deleteListing(context.site, 'rounds', race.rounds[1].id)).rejects.toMatchObject({
      status: 409,
    });
    await deleteListing(context.site, 'rounds', race.rounds[2].id);
    expect((await racePartCells(context.site, 'rounds', 'deer')).size).toBe(2);
  });

  test.each([
    [['2 対象種目'], ['A,,,ハーフ,,,,']],
    [['2 Entry closes'], ['A,,2026/10/1~11/2,,,,,']],
    [['2 抽選結果日時'], ['A,先着,,,,,2026/6/5,']],
    [['2 抽選結果日時'], ['A,抽選,2026/5/1~6/30,,,,2026/6/5,']],
    [['2 落選時の受付'], ['A,抽選,,,,,,B']],
    [
      ['2 落選時の受付', '3 落選時の受付'],
      ['A,抽選,,,,,,B', 'B,抽選,,,,,,A'],
    ],
    [['3 受付名'], ['A,,,,,,,', 'ａ,,,,,,,']],
  ])('are refused at %s', async (where, rows) => {
    expect(places((await raceWith('wrong', 'rounds', HEADER, ...rows)).report)).toEqual(where);
  });

  test('with entries keep their method, distances and places, and a raised quota reaches who waits', async () => {
    const round = (method: string, distance: string, quota: number) => [
      `一般,${method},2026/4/1~6/30,${distance},${quota},,,`,
    ];
    const { race, edit } = await raceWith('held', 'rounds', HEADER, ...round('', '', 1));
    const both = [await runner(race), await runner(race, { waitlist: true })];
    expect(places(await edit(round('抽選', '', 1)))).toEqual(['2 方式']);
    expect(places(await edit(round('', '10', 1)))).toEqual(['2 対象種目']);
    expect(places(await edit(round('', '', 0)))).toEqual(['2 募集人数']);
    await expect(deleteListing(context.site, 'rounds', race.rounds[0].id)).rejects.toMatchObject({
      status: 409,
    });
    await edit(round('', '', 2));
    await expectStatuses(both, ['pending_payment', 'offered']);
  });
});

test('a raised capacity reaches who waits at once', async () => {
  const { race, edit } = await raceWith('raised', 'races', '距離km,定員', 'フル,1');
  const both = [await runner(race), await runner(race, { waitlist: true })];
  await edit(['フル,2']);
  await expectStatuses(both, ['pending_payment', 'offered']);
});

describe('questions', () => {
  const HEADER = '質問ID,質問,選択肢,料金,数量,必須,対象種目';
  const parking = (stock: number) => `park,駐車場,第1,"1,000円",${stock},必須,フル`;
  const NO_CAR = 'park,,不要,,,,';

  test('have a row an option, and keep what has been chosen', async () => {
    const { race, edit } = await raceWith('asks', 'questions', HEADER, parking(50), NO_CAR, 'club,所属,,,,,');
    expect(race.questions).toMatchObject([
      {
        id: 'park',
        isRequired: true,
        distanceIds: [race.distances[0].id],
        options: [
          { label: '第1', feeYen: 1000, stock: 50 },
          { feeYen: 0, stock: null },
        ],
      },
      { id: 'club', isRequired: false, options: [] },
    ]);
    await runner(race, { answers: { ...ANSWERS, questions: { park: '第1' } } });

    expect(places(await edit([parking(0), NO_CAR]))).toEqual(['2 数量']);
    expect(places(await edit([NO_CAR.replace(',,', ',駐車場,')], { isConfirmed: true }))).toEqual([
      '2 選択肢',
    ]);
    expect(await edit([parking(50)])).toMatchObject({
      isRefused: true,
      losses: [{ kind: 'removed', entrants: 0 }],
    });
    const [park, club] = (await racePartCells(context.site, 'questions', 'asks')).keys();
    await expect(deleteListing(context.site, 'questions', park)).rejects.toMatchObject({ status: 409 });
    await deleteListing(context.site, 'questions', club);
    expect((await get('/races/asks')).questions).toHaveLength(1);
  });

  test('keep the distances that they are for', async () => {
    const { edit } = await raceWith('tied', 'questions', HEADER, 'bus,バス,,,,,10');
    const without = sheet('大会ID,大会名,開催日,都道府県,距離km', 'tied,tied,2026-11-01,奈良,フル');
    expect((await load('races', without, { isConfirmed: true })).errors[0].message).toContain('"バス"');
    expect(places(await edit(['bus,バス,,500,,,']))).toEqual(['2 選択肢']);
    expect(places(await edit(['bus,バス,往復,未定,,,']))).toEqual(['2 料金']);
  });
});

test.each(['rounds', 'questions'] as const)('exported %s import back unchanged', async (kind) => {
  const report = await load(kind, await exportSheet(context.site, kind, 'xlsx'));
  expect(report).toMatchObject({ errors: [], changes: [], unusedColumns: [] });
  expect(report.unchanged).toBeGreaterThan(1);
});
