import { beforeEach, expect, it } from 'vitest';
import { deleteBadgeDefinition, saveBadgeDefinitions } from '@backend/services/badges/definitions';
import { aRace, publish } from '../listings';
import { siteUnderTest } from '../testSite';
import { aResult, changeRace, PORTAL_SECRET, publishRace, reportResults } from './support';

const context = siteUnderTest({ portalSecret: PORTAL_SECRET });
let member;

beforeEach(async () => {
  member = await context.member();
});

const badges = async (language = 'ja') =>
  (await context.api('GET /me/badges', { as: member, headers: { 'accept-language': language } })).body;
const badge = async (id, language?) => (await badges(language)).items.find((item) => item.id === id);
const earned = async (kind) =>
  (await badges()).items.filter((item) => item.kind === kind && item.earnedAt).map(({ id }) => id);

async function finish(races, overrides = {}) {
  await publish(context, { races });
  await reportResults(context, ...races.map((race) => aResult(member, race, overrides)));
}

it("lists a new site's badges locked, in both languages", async () => {
  const { items, prefectureCodes } = await badges();
  expect(items.map(({ earnedAt }) => earnedAt)).toEqual(Array(12).fill(null));
  expect(prefectureCodes).toEqual([]);
  expect((await badge('distance-full')).title).toBe('フル完走');
  expect((await badge('distance-full', 'en')).title).toBe('Marathon Finisher');
});

it.each([
  [9.99, 0],
  [10, 1],
  [21.08, 1],
  [21.09, 2],
  [41, 2],
  [42, 3],
  [42.19, 3],
  [42.195, 3],
  [100, 3],
])('gives a finish of %d km %d distance badges', async (distanceKm, count) => {
  await finish([aRace()], { distanceKm });
  expect(await earned('distance')).toEqual(
    ['distance-10k', 'distance-half', 'distance-full'].slice(0, count),
  );
});

it('counts 42.19 km as a marathon where the race lists no such distance', async () => {
  await finish([aRace({ distances: [] })], { distanceKm: 42.19 });
  expect(await earned('distance')).toContain('distance-full');
});

it('offers no stamp for a cancelled castle race, and keeps one that was earned in an earlier year', async () => {
  const castle = (series, overrides) => aRace({ series, isCastleMarathon: true, ...overrides });
  await finish([castle('走った城', { raceDate: '2025-10-05' })]);
  const cancelled = ['走った城', '中止の城'].map((series) => castle(series, { disruption: 'cancelled' }));
  await publish(context, { races: cancelled });
  const stamps = (await badges()).items.flatMap(({ castle }) => castle?.series ?? []);
  expect(stamps).toContain('走った城');
  expect(stamps).not.toContain('中止の城');
});

it('dates a badge by the first race that earned it, and follows corrections', async () => {
  const [later, first] = ['2026-03-01', '2025-10-05'].map((raceDate) =>
    aRace({ raceDate, category: 'trail' }),
  );
  await finish([later, first]);
  expect(await earned('category')).toEqual(['category-trail']);
  expect((await badge('category-trail')).earnedAt).toBe('2025-10-04T15:00:00.000Z');

  await reportResults(context, aResult(member, first, { finished: false }));
  const [record] = (await context.api('GET /me/records', { as: member })).body.items;
  expect(await badge('category-trail')).toMatchObject({
    earnedAt: '2026-02-28T15:00:00.000Z',
    raceRecordId: record.id,
  });
  await reportResults(context, aResult(member, later, { finished: false }));
  expect((await badges()).items.filter(({ earnedAt }) => earnedAt)).toEqual([]);
});

it('gives the prefecture badge with a finish in the 47th', async () => {
  await finish(
    [1, ...Array.from({ length: 46 }, (_, index) => index + 1)].map((prefectureCode) =>
      aRace({ prefectureCode }),
    ),
  );
  await finish([aRace({ prefectureCode: 47 })], { finished: false });
  expect(await badge('prefecture-all')).toMatchObject({
    earnedAt: null,
    progress: { count: 46, target: 47 },
  });
  await finish([aRace({ prefectureCode: 47 })]);
  expect(await earned('prefecture_all')).toEqual(['prefecture-all']);
  expect((await badges()).prefectureCodes).toHaveLength(47);
});

it('gives one stamp a castle series, lists the locked ones, and counts stamps for titles', async () => {
  const castle = (name, overrides = {}) => aRace({ name, isCastleMarathon: true, ...overrides });
  await publishRace(context, {
    name: '白雲城マラソン2026',
    nameEn: 'Hakuun Castle Marathon 2026',
    category: 'castle',
  });
  const withdrawn = castle('丙城マラソン');
  await finish([
    castle('第1回 甲城マラソン'),
    castle('第2回甲城マラソン 2026'),
    castle('新・甲城ラン', { series: '甲城マラソン' }),
    castle('乙城マラソン'),
    withdrawn,
    aRace({ name: '丁城マラソン', category: 'castle' }),
    aRace({ name: '茨城マラソン' }),
  ]);
  await changeRace(context, withdrawn, { withdrawn: true });
  expect(await earned('castle_stamp')).toHaveLength(4);
  expect(await badge('castle-stamp:白雲城マラソン', 'en')).toMatchObject({
    earnedAt: null,
    title: 'Hakuun Castle Marathon',
  });
  expect(await badge('castle-title-5')).toMatchObject({ earnedAt: null, progress: { count: 4, target: 5 } });

  await finish([castle('戊城マラソン')]);
  expect(await earned('castle_title')).toEqual(['castle-title-5']);
  await finish(Array.from({ length: 15 }, (_, index) => castle(`城${index}`)));
  expect(await earned('castle_title')).toHaveLength(3);
});

it('follows a new, a changed and a deleted definition', async () => {
  const { db } = context.site;
  const ultra = { id: 'ultra', kind: 'distance', rule: { minKm: 50 }, title: 'ウルトラ完走', titleEn: null };
  await finish([aRace()], { distanceKm: 60 });
  expect(await db.transaction((tx) => saveBadgeDefinitions(tx, [ultra]))).toEqual({ created: 1, updated: 0 });
  expect(await badge('ultra', 'en')).toMatchObject({ title: 'ウルトラ完走', earnedAt: expect.any(String) });
  await db.transaction((tx) => saveBadgeDefinitions(tx, [{ ...ultra, rule: { minKm: 100 } }]));
  expect(await earned('distance')).toHaveLength(3);
  await db.transaction((tx) => deleteBadgeDefinition(tx, 'ultra'));
  expect(await badge('ultra')).toBeUndefined();
});
