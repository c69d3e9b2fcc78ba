import { expect, test } from 'vitest';
import { SHEET_NAMES } from '@backend/services/listings/allSheets';
import { MAX_FILE_BYTES } from '@backend/imports/limits';
import { discardOldUploads } from '@backend/services/office/uploads';
import { aCourse, aRace, publish } from '../listings';
import { siteUnderTest, TEST_NOW } from '../testSite';
import { editorAt, tickOn } from './editor';

const context = siteUnderTest();
const editor = editorAt(context);

const sheet = (...rows: string[]) => ['大会ID,大会名,開催日,都道府県,距離km,参加料,担当', ...rows].join('\n');
const uploadRaces = (...rows: string[]) => editor.upload('/office/races/sheets', '大会.csv', sheet(...rows));
const exists = async (id: string) => (await context.api(`GET /races/${id}`)).status === 200;

test('a preview changes nothing; applying it shows progress, imports once and is logged', async () => {
  const preview = await uploadRaces('first,一番マラソン,2026-11-01,東京,10,3000,佐藤');
  expect(preview.text).toContain('New 1 Changed 0 Unchanged 0 Errors 0');
  expect(preview.text).toContain('Columns that are not used: 担当');
  expect(await exists('first')).toBe(false);

  const applied = await editor.post(preview.url);
  expect(applied.text).toContain('Saving 100% The file is imported.');
  expect(await exists('first')).toBe(true);

  expect((await editor.post(preview.url)).text).toContain('The file is imported. New 1');
  expect((await editor.get('/office/log')).text.match(/Imported 大会.csv 1 new, 0 changed/g)).toHaveLength(1);

  const again = await uploadRaces('first,一番マラソン,2026-11-01,東京,10,4000,');
  expect(again.text).toContain('2 Changed 一番マラソン 10km · 参加料: 3000 → 4000');
});

test('errors are named by row and column, and stop the file unless the editor skips them', async () => {
  const rows = [
    'sound,二番マラソン,2026-11-01,東京,10,3000,',
    'faulty,三番マラソン,2026-11-01,東京,10,三千円か四千円,',
  ];
  const preview = await uploadRaces(...rows);
  expect(preview.text).toContain('3 参加料 "三千円か四千円"');
  expect((await editor.post(preview.url)).text).toContain('Nothing was imported');
  expect(await exists('sound')).toBe(false);

  await editor.post((await uploadRaces(...rows)).url, { skipInvalid: 'true' });
  expect([await exists('sound'), await exists('faulty')]).toEqual([true, false]);
});

test('what a sheet would remove is shown first, and goes only with a tick for just that', async () => {
  const rows = ['5', '10', 'ハーフ'].map((km) => `three,四番マラソン,2026-11-01,東京,${km},3000,`);
  await editor.post((await uploadRaces(...rows.slice(0, 2))).url);
  const lengths = async () =>
    (await context.api('GET /races/three')).body.distances.map(({ distanceKm }) => distanceKm);

  const preview = await uploadRaces(rows[0]);
  expect(preview.text).toMatch(
    /What would be lost 四番マラソン : "10km" will be removed Touches 0 entrants.* New 0/,
  );
  await editor.post((await uploadRaces(rows[0])).url);
  expect(await lengths()).toEqual([5, 10]);

  await editor.post((await uploadRaces(...rows)).url);
  const shownAgain = await editor.post(preview.url, { confirmed: tickOn(preview, 'confirmed') });
  expect(shownAgain.text).toContain('"ハーフマラソン" will be removed');
  expect(await lengths()).toHaveLength(3);
  await editor.post(preview.url, { confirmed: tickOn(shownAgain, 'confirmed') });
  expect(await lengths()).toEqual([5]);
});

test.each(['xlsx', 'csv'])('an export as %s uploads unchanged', async (format) => {
  await publish(context, { races: [aRace({ name: '=1+1' })] });
  const { bytes, headers } = await editor.get(`/office/races/export?format=${format}`);
  expect(headers['content-disposition']).toBe(`attachment; filename="races.${format}"`);
  const { text } = await editor.upload('/office/races/sheets', `races.${format}`, bytes);
  expect(text).toMatch(/New 0 Changed 0 Unchanged [1-9]\d* Errors 0/);
});

test.each(SHEET_NAMES)('%s has a page and a template', async (kind) => {
  expect((await editor.get(`/office/${kind}`)).status).toBe(200);
  expect((await editor.get(`/office/${kind}/template?format=csv`)).html).toMatch(/^\uFEFF[^\n]+,[^\n]+\r\n$/);
});

test('a GPX file gives its course a profile', async () => {
  await publish(context, { courses: [aCourse({ id: 'hill', distanceKm: 5.56 })] });
  const points = Array.from(
    { length: 51 },
    (_, at) => `<trkpt lat="${35 + at / 1000}" lon="139"><ele>${at * 4}</ele></trkpt>`,
  );
  const gpx = `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`;
  await editor.post((await editor.upload('/office/gpx?course=hill', 'hill.gpx', gpx)).url);
  expect((await context.api('GET /courses/hill')).body.elevationGainM).toBeGreaterThan(150);
});

test('a feed becomes articles', async () => {
  const item =
    '<title>冬の練習</title><link>https://magazine.example/winter</link><pubDate>Mon, 20 Apr 2026 00:00:00 GMT</pubDate>';
  const feed = `<?xml version="1.0"?><rss version="2.0"><channel><title>誌</title><item>${item}</item></channel></rss>`;
  await editor.post((await editor.upload('/office/articles/sheets', 'feed.xml', feed)).url);
  expect((await context.api('GET /feed')).body.articles).toMatchObject([{ title: '冬の練習' }]);
});

test("activity figures reach the member's summary", async () => {
  const member = await context.member();
  const figures = `会員メール,マイレージポイント\n${member.email},350`;
  await editor.post((await editor.upload('/office/activity', 'activity.csv', figures)).url);
  expect((await context.api('GET /me/summary', { as: member })).body.mileagePoints).toBe(350);
});

test('a missing, broken or oversized file is refused with its cause', async () => {
  expect((await editor.post('/office/races/sheets')).text).toContain('Choose a file');
  const headers = { 'content-type': 'multipart/form-data; boundary=x' };
  expect((await editor.browser().post('/office/races/sheets', { not: 'multipart' }, headers)).status).toBe(
    400,
  );
  expect(
    (await editor.upload('/office/races/sheets', 'photo.png', Buffer.from([137, 80, 0, 0]))).text,
  ).toContain('Errors 1');

  const oversized = await editor.upload(
    '/office/races/sheets',
    'big.csv',
    Buffer.alloc(MAX_FILE_BYTES + 1, 'a'),
  );
  expect(oversized.status).toBe(413);
  expect(oversized.text).toContain('32 MB');
});

test('an upload is discarded after a day', async () => {
  const { url } = await uploadRaces('left,忘れ物マラソン,2026-11-01,東京,10,3000,');
  const statusAt = async (now: string) => {
    context.clock.freeze(now);
    await discardOldUploads(context.site);
    context.clock.freeze(TEST_NOW);
    return (await editor.get(url)).status;
  };
  expect(await statusAt('2026-05-02T09:59:00+09:00')).toBe(200);
  expect(await statusAt('2026-05-02T10:01:00+09:00')).toBe(404);
});
