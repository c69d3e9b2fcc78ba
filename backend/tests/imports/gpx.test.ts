import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { courseTracks } from '@backend/db/tables/catalogue';
import { MAX_XML_BYTES } from '@backend/imports/limits';
import { aCourse, publish } from '../listings';
import { siteUnderTest } from '../testSite';
import { encoded, importing } from './support';

const context = siteUnderTest();
const { load, get } = importing(context);

const DEGREES_A_KM = 1 / 111.195;
const gpx = (body: string) =>
  `<?xml version="1.0" encoding="UTF-8"?><gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;

/** Due north, a point every 10 m. */
function points(tag: string, fromKm: number, toKm: number, heightAt?: (km: number, index: number) => number) {
  return Array.from({ length: (toKm - fromKm) * 100 + 1 }, (_, index) => {
    const km = fromKm + index / 100;
    const height = heightAt ? `<ele>${heightAt(km, index)}</ele>` : '';
    return `<${tag} lat="${35 + km * DEGREES_A_KM}" lon="139">${height}</${tag}>`;
  }).join('');
}
const track = (...segments: string[]) =>
  `<trk>${segments.map((segment) => `<trkseg>${segment}</trkseg>`).join('')}</trk>`;

async function courseFrom(file) {
  expect((await load('gpx', file, { courseId: 'hill' })).errors).toEqual([]);
  return get('/courses/hill');
}

beforeAll(() => publish(context, { courses: [aCourse({ id: 'hill' })] }));

test('a noisy track gives its distance, its real climb and a compact profile', async () => {
  const jitter = fc.sample(fc.integer({ min: -20, max: 20 }), { seed: 8, numRuns: 1001 });
  const hill = (km: number, index: number) => 100 + 60 * Math.min(km, 10 - km) + jitter[index] / 10;
  const course = await courseFrom(gpx(track(points('trkpt', 0, 10, hill))));
  expect(course.distanceKm).toBe(10);
  expect(Math.abs(course.elevationGainM - 300)).toBeLessThan(10);
  expect(course.profile).toHaveLength(401);
  expect(course.profile[200]).toBeCloseTo(400, -1);
});

test('the gap between segments, empty tracks and a route beside the track add nothing', async () => {
  const file = gpx(
    `<rte>${points('rtept', 0, 3)}</rte>${track('')}${track(points('trkpt', 0, 1), points('trkpt', 5, 7))}`,
  );
  expect(await courseFrom(file)).toMatchObject({ distanceKm: 3 });
});

test.each([undefined, () => 0])('a route without heights has an unknown gain', async (heightAt) => {
  const course = await courseFrom(gpx(`<rte>${points('rtept', 0, 2, heightAt)}</rte>`));
  expect(course).toMatchObject({ distanceKm: 2, elevationGainM: null, profile: null });
});

const recorded = gpx(
  `<metadata><author><name>走井 花子</name></author></metadata>${track(points('trkpt', 0, 2, () => 12)).replaceAll('</trkpt>', '<time>2026-04-01T00:00:00Z</time><extensions><hr>151</hr></extensions></trkpt>')}`,
);

async function expectRouteAlone() {
  const served = await get('/courses/hill/track.gpx');
  expect(served).not.toMatch(/花子|time|hr>/);
  expect(await courseFrom(served)).toMatchObject({ distanceKm: 2, elevationGainM: 0 });
}

test('only the route is kept for download', async () => {
  const saved = encoded(recorded.replace('UTF-8', 'Shift_JIS'), 'SJIS');
  expect(await courseFrom(saved)).toMatchObject({ hasGpx: true });
  expect(await load('gpx', saved, { courseId: 'hill' })).toMatchObject({ updated: 0, unchanged: 1 });
  await expectRouteAlone();
});

test('a file that the first release stored whole is served as its route', async () => {
  await context.site.db.update(courseTracks).set({ gpx: recorded });
  await expectRouteAlone();
});

/** A point every 100 m, as a planner writes them. A pair stands for a stray point's latitude and height. */
const planned = (heights) =>
  gpx(
    track(
      heights
        .map((each, index) => {
          const [lat, height] = Array.isArray(each) ? each : [35 + (index / 10) * DEGREES_A_KM, each];
          return `<trkpt lat="${lat}" lon="${lat && 139}"><ele>${height}</ele></trkpt>`;
        })
        .join(''),
    ),
  );
const level = (height: number, strays = {}) =>
  Array.from({ length: 21 }, (_, index) => strays[index] ?? height);

test.each([
  ['zeros at the start and on the way', level(800, { 0: 0, 1: 0, 9: 0 })],
  ['zeros on a low course', level(18, { 5: 0, 6: 0, 7: 0, 20: 0 })],
  ['spikes up and down', level(800, { 4: 1400, 5: 1390, 12: 650 })],
  ['a first and a last height far off', level(800, { 0: 1100, 20: 300 })],
  ["a device's mark for no height", level(40, { 3: -32_768, 8: 9999 })],
  ['a lost fix', level(800, { 7: [0, 0] })],
  ['a point in another town', level(800, { 7: [36, 800], 8: [36, 800] })],
])('a level course stays level with %s', async (_what, heights) => {
  const course = await courseFrom(planned(heights));
  expect(course).toMatchObject({ distanceKm: 2, elevationGainM: 0 });
  expect(new Set(course.profile).size).toBe(1);
});

test.each([
  ['a steep peak', [500, 540, 585, 630, 580, 535, 500], 130],
  ['a climb from the beach', [0, 0, 8, 17, 25, 25, 25], 25],
  ['a dip to the sea', [20, 14, 7, 0, 0, 7, 14, 20], 20],
])('%s is kept', async (_what, heights, gain) => {
  const course = await courseFrom(planned(heights));
  expect(Math.abs(course.elevationGainM - gain)).toBeLessThan(10);
  expect([Math.min(...course.profile), Math.max(...course.profile)]).toEqual([
    Math.min(...heights),
    Math.max(...heights),
  ]);
});

test('a fix that is too far for its time is dropped', async () => {
  const timed = Array.from({ length: 101 }, (_, index) => {
    const time = new Date(Date.UTC(2026, 3, 1, 0, 0, index * 3)).toISOString();
    return `<trkpt lat="${35 + (index / 100) * DEGREES_A_KM}" lon="${index === 40 ? 139.005 : 139}"><time>${time}</time></trkpt>`;
  });
  expect(await courseFrom(gpx(track(timed.join(''))))).toMatchObject({ distanceKm: 1 });
});

test('elements may have a prefix', async () => {
  const file = planned(level(30))
    .replace(/<(\/?)(?=\w)/g, '<$1ns1:')
    .replace('xmlns=', 'xmlns:ns1=');
  expect(await courseFrom(file)).toMatchObject({ distanceKm: 2, elevationGainM: 0 });
});

const SOUND = gpx(track(points('trkpt', 0, 1)));

test.each([
  ['not a GPX file', 'コース名,距離km', 'hill'],
  ['not a GPX file', '<kml></kml>', 'hill'],
  ['damaged', SOUND.slice(0, 900), 'hill'],
  ['no track or route', gpx('<wpt lat="35" lon="139"/>'), 'hill'],
  ['under 1,000 km', gpx(track('<trkpt lat="35" lon="139"/><trkpt lat="35" lon="10"/>')), 'hill'],
  ['8 MB', ' '.repeat(MAX_XML_BYTES + 1), 'hill'],
  ['64 levels', gpx('<a>'.repeat(100_000)), 'hill'],
  ['entities', '<!DOCTYPE gpx [<!ENTITY a "aa"><!ENTITY b "&a;&a;">]><gpx>&b;</gpx>', 'hill'],
  ['No course has the id', SOUND, 'nowhere'],
  ['--course', SOUND, undefined],
])('is refused: %s', async (cause, file, courseId) => {
  expect(await load('gpx', file, { courseId })).toMatchObject({
    isRefused: true,
    errors: [{ message: expect.stringContaining(cause) }],
  });
});
