import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { addServiceWorker } from '../scripts/webBuild';
import { memberWithPass } from '../src/tests/support/memberData';
import { spawnStandin } from '../src/tests/support/standinProcess.cjs';
import { expect, openAs, test as base } from './support/fixtures';

/** Serves a copy of the build, which a test may replace. */
const test = base.extend<object, { webRoot: string }>({
  webRoot: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern
    async ({}, provide) => {
      const folder = mkdtempSync(path.join(tmpdir(), 'race-entry-web-'));
      cpSync(process.env.WEB_ROOT ?? 'dist/web', folder, { recursive: true });
      await provide(folder);
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  origin: [
    async ({ webRoot }, provide) => provide(await spawnStandin({ PORT: '0', WEB_ROOT: webRoot })),
    { scope: 'worker', timeout: 120_000 },
  ],
});
test.use({ serviceWorkers: 'allow' });

const hero = (page: Page) => page.getByTestId('hero');
const keptBuilds = (page: Page) => page.evaluate(() => caches.keys());

async function untilKept(page: Page, ...texts: string[]) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  for (const text of texts)
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
}

/** Also empties the browser's own cache, which would hide a file that the worker lacks. */
async function goOffline(page: Page) {
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  const worker = page.context().serviceWorkers().at(-1)!;
  await expect(worker.evaluate(() => fetch('/healthz'))).rejects.toThrow('Failed to fetch');
}

test("check 8: offline, a reload reaches Home's feed, and a new tab the pass", async ({ page, standin }) => {
  const { member, pass, passPath } = await memberWithPass(standin);
  await openAs(page, member, '/');
  await untilKept(page, 'closingSoon', pass.codePayload);
  await goOffline(page);

  await page.reload();
  await expect(page.getByTestId('closing-rail')).toContainText('Sakura Canola Half');
  await expect(page.getByText(/^Last updated/)).toBeVisible();

  const tab = await page.context().newPage();
  await tab.goto(passPath);
  await expect(tab.getByRole('img', { name: 'Check-in QR code' })).toBeVisible();
  await expect(tab.getByText(/^Cached at/)).toBeVisible();
  const fonts = () => tab.evaluate(() => [...document.fonts].map(({ status }) => status));
  await expect.poll(fonts).toEqual(['loaded', 'loaded', 'loaded']);
});

test('the kept page stands in when the network hangs, and when a proxy answers 502', async ({ page }) => {
  await page.goto('/');
  await untilKept(page, 'closingSoon');

  const asked: string[] = [];
  await page.context().route(/\?(hangs|fails)$/, async (route) => {
    asked.push(new URL(route.request().url()).search);
    if (asked.at(-1) === '?fails') await route.fulfill({ status: 502, body: 'Bad gateway' });
  });
  for (const address of ['/?hangs', '/?fails']) {
    await page.goto(address);
    await expect(hero(page)).toBeVisible();
  }
  expect(asked).toEqual(['?hangs', '?fails']);
});

test('the API, the portal and the back office are never kept', async ({ page }) => {
  await page.goto('/');
  await untilKept(page);
  for (const address of ['/api/v1/feed', '/portal/sign-in', '/office']) {
    await page.context().setOffline(false);
    expect((await page.goto(address))!.fromServiceWorker()).toBe(false);
    await goOffline(page);
    const tab = await page.context().newPage();
    await expect(tab.goto(address)).rejects.toThrow('ERR_INTERNET_DISCONNECTED');
  }
});

test('a new build shows at the next visit, and replaces the kept one', async ({ page, webRoot }) => {
  await page.goto('/');
  await untilKept(page, 'closingSoon');
  const [oldBuild] = await keptBuilds(page);

  const index = path.join(webRoot, 'index.html');
  writeFileSync(index, readFileSync(index, 'utf8').replace('<body', '<body data-build="new"'));
  addServiceWorker(webRoot);
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-build', 'new');
  await expect.poll(() => keptBuilds(page)).toEqual([expect.not.stringContaining(oldBuild)]);

  await goOffline(page);
  await page.reload();
  await expect(hero(page)).toBeVisible();
  await expect(page.locator('body')).toHaveAttribute('data-build', 'new');
});
