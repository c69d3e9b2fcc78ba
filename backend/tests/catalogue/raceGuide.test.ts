import { expect, test } from 'vitest';
import { importFile } from '@backend/imports/importFile';
import { lastKnownOpening } from '@domain/editions';
import { aDistance, aRace, publish } from '../listings';
import { siteUnderTest } from '../testSite';
import { browsing } from './support';

const context = siteUnderTest();
const { get } = browsing(context);
const importText = (kind, text: string, options = {}) =>
  importFile(context.site, kind, { name: 'upload', bytes: Buffer.from(text) }, options);

/** Due north for about 10 km, climbing 200 m. */
const TRACK = `<gpx><trk><trkseg>${Array.from(
  { length: 201 },
  (_, step) => `<trkpt lat="${35 + step * 0.00045}" lon="139"><ele>${step}</ele></trkpt>`,
).join('')}</trkseg></trk></gpx>`;

test("a sheet's guidelines are the page's sections, and what cannot be placed is warned of", async () => {
  const report = await importText(
    'races',
    '大会ID,大会名,開催日,都道府県,市区町村,アクセス,参加資格\na,丘マラソン,2026-11-01,群馬県,前橋市〜高崎市,駅から徒歩5分,18歳以上\nb,川マラソン,2026-11-01,群馬県,利根川河川敷,,\n',
  );
  expect(report).toMatchObject({
    created: 2,
    warnings: [{ row: 3, column: '市区町村', message: expect.stringContaining('利根川河川敷') }],
  });
  expect((await get('/races/a')).guidelines).toEqual([
    { section: 'eligibility', text: '18歳以上' },
    { section: 'access', text: '駅から徒歩5分' },
  ]);
  expect((await importText('races', '大会ID,タグ\nb,フラット\n')).warnings).toEqual([]);
});

test('a GPX file gives its gain and profile to the distance of about its length', async () => {
  const ten = aDistance({ id: 'ten', label: '10km', distanceKm: 10 });
  await publish(context, {
    races: [aRace({ id: 'hill', distances: [aDistance(), ten] }), aRace({ id: 'long' })],
  });
  expect(await importText('gpx', TRACK, { raceId: 'hill' })).toMatchObject({ updated: 1, errors: [] });
  expect(await importText('gpx', TRACK, { raceId: 'hill' })).toMatchObject({ unchanged: 1 });

  const { distances, profiles } = await get('/races/hill');
  expect(distances).toMatchObject([
    { elevationGainM: null },
    { distanceKm: 10, elevationGainM: expect.closeTo(200, -1.3) },
  ]);
  expect(profiles.map(({ distanceId }) => distanceId)).toEqual(['ten']);
  expect((await importText('gpx', TRACK, { raceId: 'long' })).errors[0].message).toContain(
    'no distance of about that length',
  );
});

test('a race links its other editions, and one without dates knows when the last opened', async () => {
  const window = (entryOpensAt) => ({ entryOpensAt, entryClosesAt: null });
  await publish(context, {
    races: [
      aRace({
        id: 'y25',
        name: '第1回 峠マラソン大会',
        raceDate: '2025-03-02',
        ...window('2024-10-01T01:00:00.000Z'),
      }),
      aRace({
        id: 'y26',
        name: '峠マラソン2026',
        raceDate: '2026-03-01',
        ...window('2025-09-20T11:00:00.000Z'),
      }),
      aRace({ id: 'y27', name: '峠マラソン 2027', raceDate: '2027-03-07', ...window(null) }),
    ],
  });
  const [coming, last] = [await get('/races/y27'), await get('/races/y26')];
  expect(coming.editions.map(({ id }) => id)).toEqual(['y26', 'y25']);
  const opening = { raceDate: '2026-03-01', opensAt: '2025-09-20T11:00:00.000Z' };
  expect(lastKnownOpening(coming, coming.editions, '2026-05-01')).toEqual({ ...opening, isOwn: false });
  expect(lastKnownOpening(last, last.editions, '2026-05-01')).toBeUndefined();
  expect(lastKnownOpening(last, [], '2026-05-01')).toEqual({ ...opening, isOwn: true });
});
