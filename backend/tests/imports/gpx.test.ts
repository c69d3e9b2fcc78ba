import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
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
  expect(course.profile).toHaveLength(101);
  expect(course.profile[50]).toBeCloseTo(400, -1);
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

test('the file is kept for download, as UTF-8', async () => {
  const file = gpx(`<metadata><name>城山の周回コース</name></metadata>${track(points('trkpt', 0, 2))}`);
  const saved = encoded(file.replace('UTF-8', 'Shift_JIS'), 'SJIS');
  expect(await courseFrom(saved)).toMatchObject({ hasGpx: true });
  expect(await get('/courses/hill/track.gpx')).toBe(file);
  expect(await load('gpx', saved, { courseId: 'hill' })).toMatchObject({ updated: 0, unchanged: 1 });
});

const SOUND = gpx(track(points('trkpt', 0, 1)));

test.each([
  ['not a GPX file', 'コース名,距離km', 'hill'],
  ['not a GPX file', '<kml></kml>', 'hill'],
  ['damaged', SOUND.slice(0, 900), 'hill'],
  ['no track or route', gpx('<wpt lat="35" lon="139"/>'), 'hill'],
  ['under 1,000 km', gpx(track('<trkpt lat="35" lon="139"/><trkpt lat="0" lon="0"/>')), 'hill'],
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
