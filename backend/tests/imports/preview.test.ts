import { expect, test } from 'vitest';
import { saveCells } from '@backend/services/listings/editing';
import { entering } from '../entries/support';
import { siteUnderTest } from '../testSite';
import { importing, places, sheet } from './support';

const context = siteUnderTest();
const { load, get } = importing(context);
const { entered } = entering(context);

const races = (id: string, ...rows: string[]) =>
  sheet(
    '大会ID,大会名,開催日,都道府県,受付開始,受付終了,種目,距離km,参加料,会場',
    ...rows.map((row) => `${id},湖,2026-11-01,滋賀,2026-04-01,2026-06-30,${row}`),
  );

async function enteredRace(id: string) {
  await load('races', races(id, '一般,フル,9000,湖畔公園', ',10,4000,'));
  await entered(await get(`/races/${id}`));
}

test('a preview gives old and new values and, first, what would be lost', async () => {
  await enteredRace('lake');
  const oneRow = races('lake', '一般,フル,9500,');
  const { losses, changes, ...preview } = await load('races', oneRow, { dryRun: true });
  expect(preview).toMatchObject({ isRefused: false, needsConfirmation: true });
  expect(losses).toMatchObject([
    { kind: 'removed', entrants: 0, message: '"10km" will be removed' },
    { kind: 'cleared', entrants: 1, message: 'Venue (湖畔公園) will be cleared' },
  ]);
  expect(changes[0].values).toContainEqual({ column: '参加料', part: '一般', before: '9000', after: '9500' });

  for (const skipInvalid of [false, true]) {
    expect(await load('races', oneRow, { skipInvalid })).toMatchObject({
      isRefused: true,
      errors: [{ row: 2, message: expect.stringContaining('--confirm') }],
    });
  }
  expect((await get('/races/lake')).distances).toMatchObject([{ feeYen: 9000 }, { distanceKm: 10 }]);
  await load('races', oneRow, { isConfirmed: true });
  expect((await get('/races/lake')).distances).toMatchObject([{ feeYen: 9500 }]);
});

test('a length that changes under entries is confirmed in a form too, and a small correction is not', async () => {
  await enteredRace('short');
  const save = (distanceKm: string, isConfirmed = false) =>
    saveCells(context.site, 'races', [{ id: 'short', label: '一般', distanceKm }], { isConfirmed });
  expect(await save('42')).toMatchObject({ id: 'short', losses: [] });
  expect(await save('30')).toMatchObject({
    id: null,
    errors: [],
    needsConfirmation: true,
    losses: [{ kind: 'resized', entrants: 1 }],
  });
  expect(await save('30', true)).toMatchObject({ id: 'short' });
});

test('a hint leaves a value unknown or as stored in a sheet, and is an error in a form or a required column', async () => {
  const hinted = (id: string) =>
    sheet(
      '大会ID,大会名,開催日,都道府県,距離km,参加料,公式サイト,申込期間',
      `${id},岬,2026-11-01,山口県萩市,10,"例年11,000円前後",/run/,6月上旬~9月中旬`,
    );
  expect((await load('races', hinted('cape'))).warnings.map(({ column }) => column)).toEqual([
    '参加料',
    '公式サイト',
    '申込期間',
    '申込期間',
  ]);
  expect(await get('/races/cape')).toMatchObject({
    town: '萩市',
    officialUrl: null,
    entryOpensAt: null,
    distances: [{ feeYen: null }],
  });
  await load('races', sheet('大会ID,参加料', 'cape,10000'));
  expect(await load('races', hinted('cape'))).toMatchObject({ unchanged: 1 });

  expect(places(await saveCells(context.site, 'races', [{ id: 'cape', capacity: '約3000人' }], {}))).toEqual([
    '1 capacity',
  ]);
  expect(places(await load('races', sheet('大会名,開催日,都道府県', '岬,2027年11月上旬,山口')))).toEqual([
    '2 開催日',
  ]);
});
