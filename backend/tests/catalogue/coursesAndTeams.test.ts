import { beforeAll, expect, test } from 'vitest';
import { markChanged } from '@backend/db/catalogueChanges';
import { courseTracks } from '@backend/db/tables/catalogue';
import { aCourse, aTeam, publish } from '../listings';
import { siteUnderTest } from '../testSite';
import { browsing } from './support';

const context = siteUnderTest();
const { get, found, idsAt } = browsing(context);

const COURSES = {
  night: {
    town: '江東区',
    nearestStation: '豊洲駅',
    elevationGainM: 49,
    shape: 'loop',
    surface: 'paved',
    lighting: 'part',
    trafficSignals: 0,
    showers: true,
    lockers: true,
    featured: true,
    featuredOrder: 2,
    themes: ['night', 'waterside'],
  },
  dark: {
    town: '江東区',
    distanceKm: 5.1,
    elevationGainM: 51,
    lighting: 'none',
    trafficSignals: 3,
    showers: true,
  },
  hill: { prefectureCode: 20, distanceKm: 12, elevationGainM: 300, featured: true, featuredOrder: 1 },
  unknown: { distanceKm: 4.9 },
};

beforeAll(() =>
  publish(context, {
    courses: Object.entries(COURSES).map(([id, course]) => aCourse({ id, ...course })),
    teams: [aTeam({ id: 'asahi' }), aTeam({ id: 'naniwa', name: '浪速ランナーズ', prefectureCode: 27 })],
  }),
);

test.each([
  ['q=とよす&lit=true&shape=loop&distanceMin=4&distanceMax=6&facility=showers', ['night']],
  ['distanceMin=5&distanceMax=5.1', ['dark', 'night']],
  ['terrain=flat', ['night']],
  ['terrain=rolling', ['dark']],
  ['terrain=hilly', ['hill']],
  ['surface=paved,trail', ['night']],
  ['lit=true', ['night']],
  ['noSignals=true', ['night']],
  ['facility=showers', ['dark', 'night']],
  ['facility=showers,lockers', ['night']],
  ['theme=castle,night', ['night']],
  ['featured=true&prefecture=13', ['night']],
  ['lit=false', ['dark', 'hill', 'night', 'unknown']],
])('courses with %s', async (filters, ids) => {
  expect(await found(`/courses?${filters}`)).toEqual(ids);
});

test("courses come in the editors' order, or by distance or gain with the unknown last", async () => {
  expect(await idsAt('/courses?limit=1')).toEqual(['hill', 'night', 'dark', 'unknown']);
  expect(await idsAt('/courses?limit=1&sort=distance')).toEqual(['unknown', 'night', 'dark', 'hill']);
  expect(await idsAt('/courses?limit=1&sort=gain')).toEqual(['night', 'dark', 'hill', 'unknown']);
});

test("nearby courses are those of the prefecture, the town's first", async () => {
  expect((await get('/courses/dark')).nearby).toMatchObject([{ id: 'night' }, { id: 'unknown' }]);
});

test('a track can be downloaded once it is stored', async () => {
  const points = '<trkpt lat="35" lon="139"/><trkpt lat="35.01" lon="139"/>';
  expect((await context.api('GET /courses/hill/track.gpx')).status).toBe(404);
  await context.site.db.transaction(async (tx) => {
    await tx
      .insert(courseTracks)
      .values({ courseId: 'hill', gpx: `<gpx><trk><trkseg>${points}</trkseg></trk></gpx>` });
    await markChanged(tx, 'courses', ['hill']);
  });
  expect((await get('/courses/hill')).hasGpx).toBe(true);
  expect(await context.api('GET /courses/hill/track.gpx')).toMatchObject({
    body: expect.stringMatching(/lat="35\.01/),
    headers: { 'content-disposition': expect.stringContaining(encodeURIComponent('けやき公園周回.gpx')) },
  });
});

test('teams are found by keyword and prefecture', async () => {
  expect(await found('/teams?q=なにわ')).toEqual(['naniwa']);
  expect(await found('/teams?prefecture=13,14')).toEqual(['asahi']);
  expect(await get('/teams/asahi')).toMatchObject({ name: 'あさひ走友会', membersCount: null });
  expect((await context.api('GET /teams/nobody')).status).toBe(404);
});
