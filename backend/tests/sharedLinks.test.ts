import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { buildServer } from '@backend/server';
import { aRace, publish } from './listings';
import { scratchFolder } from './operations/scratch';
import { siteUnderTest } from './testSite';

const context = siteUnderTest({ appleTeamId: 'ABCDE12345' });

test("a race's page carries its name and date for a chat's preview, as text", async () => {
  const race = aRace({ name: '"$&<潮風>マラソン', raceDate: '2026-11-03', prefectureCode: 13, town: '港区' });
  await publish(context, { races: [race] });
  const webRoot = path.join(scratchFolder(), 'web');
  mkdirSync(webRoot);
  writeFileSync(path.join(webRoot, 'index.html'), '<head><title>Race Entry</title></head>');
  const server = await buildServer(context.site, { webRoot });

  const { body } = await server.inject(`/races/${race.id}`);
  expect(body).toContain('property="og:title" content="&quot;$&amp;&lt;潮風&gt;マラソン"');
  expect(body).toContain('property="og:description" content="2026年11月3日・東京都港区"');
  expect((await server.inject('/races/none')).body).toBe('<head><title>Race Entry</title></head>');
});

test("each platform's file names the app once its setting is given, and leaves the portal's pages to the browser", async () => {
  const apple = await context.server.inject('/.well-known/apple-app-site-association');
  const [{ appIDs, components }] = apple.json().applinks.details;
  expect(appIDs).toEqual(['ABCDE12345.app.raceentry']);
  expect(components).toContainEqual({ '/': '/races/*' });
  expect(JSON.stringify(components)).not.toMatch(/portal|signed-in|"\/\*"/);
  expect((await context.server.inject('/.well-known/assetlinks.json')).statusCode).toBe(404);
});

test('no phone may keep the feed, whose stamp would set its clock back', async () => {
  expect((await context.api('GET /feed')).headers).toMatchObject({
    'cache-control': 'no-store',
    etag: expect.any(String),
  });
});
