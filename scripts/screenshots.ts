// Makes the README's screenshots from the demo. It shows the web build in dist/web, or the one in WEB_ROOT.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { freePort } from '@backend/core/network';
import { packageFile } from '@backend/core/packageFiles';
import { readSettings } from '@backend/core/settings';
import { seedDemo } from '@backend/demo/seedDemo';
import { buildServer } from '@backend/server';
import { openSite } from '@backend/services/site';
import browserTests, { CHROMIUM } from '../playwright.config';

/** `shows` is on screen only once the screen has its data. */
const SHOTS = [
  { name: 'home', route: '/', shows: 'まもなく締切' },
  { name: 'search', route: '/search?kind=races&status=open', shows: /締切$/ },
  { name: 'race', route: '/races/sample-canal', shows: '江東運河めぐりマラソン' },
  { name: 'course', route: '/courses/sample-canal-loop', shows: /GPX/ },
];

const port = await freePort();
const settings = readSettings({ PORT: `${port}`, LOG_LEVEL: 'warn' });
const site = await openSite({ ...settings, isDemo: true, dataDir: null });
await seedDemo(site);
const server = await buildServer(site, {
  webRoot: path.resolve(process.env.WEB_ROOT ?? packageFile('dist/web')),
});
await server.listen({ port, host: '127.0.0.1' });

const browser = await chromium.launch(CHROMIUM);
try {
  for (const { name, route, shows } of SHOTS) {
    const page = await browser.newPage({
      viewport: browserTests.use?.viewport,
      deviceScaleFactor: 1.5,
      locale: 'ja-JP',
    });
    await page.goto(settings.publicUrl + route);
    await page.getByText(shows).filter({ visible: true }).first().waitFor();
    await page.evaluate(() => document.fonts.ready);
    const file = `docs/screenshots/${name}.png`;
    await page.screenshot({ path: packageFile(file) });
    console.log(file);
    await page.close();
  }
} finally {
  await browser.close();
  await server.close();
  await site.close();
}
