import { beforeAll, expect, test } from 'vitest';
import { exportSheet } from '@backend/imports/exportSheet';
import { aRace, publish } from '../listings';
import { siteUnderTest } from '../testSite';
import { importing, places, sheet } from './support';

const context = siteUnderTest();
const { load, get } = importing(context);
const results = (...rows: string[]) =>
  sheet('会員メール,大会ID,距離km,完走,ネットタイム,グロスタイム,スプリット', ...rows);

beforeAll(() =>
  publish(context, { races: [aRace({ id: 'spring', raceDate: '2026-03-01', distances: [] })] }),
);

test('a result becomes a record and earns badges, a new definition included', async () => {
  const member = await context.member();
  const file = results(`${member.email.toUpperCase()},spring,フル,○,3:45:12,3:48:00,10km 0:52:00; 5km 26:10`);
  expect(await load('results', file)).toMatchObject({ created: 1, errors: [] });
  expect((await get('/me/records', member)).items).toMatchObject([
    {
      netTimeSec: 13_512,
      grossTimeSec: 13_680,
      splits: [
        { km: 5, timeSec: 1570 },
        { km: 10, timeSec: 3120 },
      ],
    },
  ]);
  expect(await load('results', await exportSheet(context.site, 'results', 'csv'))).toMatchObject({
    unchanged: 1,
    updated: 0,
  });

  await load('badges', sheet('バッジID,バッジ名,種類,距離km', 'thirty,30km完走,距離,30'));
  const earned = async () =>
    (await get('/me/badges', member)).items.filter(({ earnedAt }) => earnedAt).map(({ id }) => id);
  expect(await earned()).toContain('thirty');

  expect(
    await load('results', sheet('会員メール,大会ID,距離km,完走', `${member.email},spring,42.195,DNF`)),
  ).toMatchObject({ updated: 1 });
  expect(await earned()).toEqual([]);
  expect((await get('/me/records', member)).items).toMatchObject([{ finished: false, netTimeSec: 13_512 }]);
});

test("a timer's marks for a runner without a time are no time", async () => {
  const member = await context.member();
  expect(await load('results', results(`${member.email},spring,10,リタイア,DNF,--:--:--,`))).toMatchObject({
    created: 1,
  });
  expect((await get('/me/records', member)).items).toMatchObject([
    { finished: false, netTimeSec: null, grossTimeSec: null },
  ]);
});

test.each([
  ['2 大会ID', ['a@example.com,autumn,10,○,,,']],
  ['2 会員メール', ['nobody,spring,10,○,,,']],
  ['2 完走', ['a@example.com,spring,10,,,,']],
  ['2 ネットタイム', ['a@example.com,spring,42.195,○,3:45,,']],
  ['2 ネットタイム', ['a@example.com,spring,10,○,48:30:00,,']],
  ['2 ネットタイム', ['a@example.com,spring,10,○,50:00,49:00,']],
  ['2 スプリット', ['a@example.com,spring,10,○,,,5km 25:00; 10km 24:00']],
  ['3 会員メール', ['a@example.com,spring,10,○,,,', 'A@example.com,spring,5,○,,,']],
])('a result is refused at %s', async (place, rows) => {
  expect(places(await load('results', results(...rows)))).toEqual([place]);
});

test('a badge needs the rule of its kind', async () => {
  expect(places(await load('badges', sheet('バッジ名,種類,スタンプ数', '大名,城主の称号,')))).toEqual([
    '2 スタンプ数',
  ]);
});

test("activity figures reach the member's summary", async () => {
  const member = await context.member();
  const header = '会員メール,マイレージポイント,会員ステージ,対象月,月間距離km';
  const file = sheet(
    header,
    `${member.email},"1,200",ゴールド,2026年4月,150`,
    `${member.email},,,2026年5月,20.5km`,
  );
  expect(await load('activity', file)).toMatchObject({ created: 1, errors: [] });
  await load('activity', sheet('会員メール,リワードポイント', `${member.email},30`));
  expect(await get('/me/summary', member)).toMatchObject({
    mileagePoints: 1200,
    rewardPoints: 30,
    membershipStage: 'gold',
    monthDistanceKm: 20.5,
  });
  expect(await load('activity', await exportSheet(context.site, 'activity', 'csv'))).toMatchObject({
    unchanged: 1,
    updated: 0,
  });

  const faulty = sheet(header, 'stranger@example.com,1,,,', `${member.email},,,,12`);
  expect(places(await load('activity', faulty))).toEqual(['2 会員メール', '3 対象月']);
});
