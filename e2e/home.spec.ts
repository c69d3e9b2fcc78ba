import type { Page } from '@playwright/test';
import { HOUR_MS, MINUTE_MS } from '@domain/time';
import { entryFor, inDays, raceNamed } from '../src/tests/support/homeFeed';
import { expect, expectAccessible, openAs, test } from './support/fixtures';

const rail = (page: Page, section: string) => page.getByTestId(`${section}-rail`);
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

/** The app's own files still load, as a phone's do. */
const cutOffBackend = (page: Page) => page.route('**/api/**', (route) => route.abort());

async function openHomeAndCacheIt(page: Page) {
  await page.goto('/');
  await expect(page.getByTestId('hero')).toBeVisible();
  await page.waitForFunction(() => Object.values(localStorage).some((row) => row.includes('closingSoon')));
}

test('Home, its regions and each See all are accessible', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('hero')).toContainText('Minato Sea Breeze Marathon');
  await expectAccessible(page);
  await button(page, 'Choose home regions').click();
  await page.getByRole('checkbox', { name: 'Kanto' }).click();
  await expectAccessible(page);
  await button(page, 'Done').click();

  for (const [section, path, item] of [
    ['Opening soon', '/feed/opening', /Sapporo Poplar/],
    ['Closing soon', '/feed/closing', /Sakura Canola Half.*Closes/],
    ["Editors' picks", '/feed/picks', /仕事帰りの練習会/],
    ['Articles', '/articles', /シューズの選び方/],
  ] as const) {
    await button(page, `See all: ${section}`).click();
    await expect(page).toHaveURL(path);
    await expect(button(page, item).first()).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Back').click();
  }
});

test('the sections end on the 14th and the 7th day', async ({ page, standin }) => {
  const beyond = 10 * MINUTE_MS;
  await standin.addListings({
    races: [
      raceNamed('opens-at-14', inDays(14), inDays(60)),
      raceNamed('opens-past-14', inDays(14, beyond), inDays(60)),
      raceNamed('closes-at-7', inDays(-1), inDays(7)),
      raceNamed('closes-past-7', inDays(-1), inDays(7, beyond)),
    ],
  });
  await page.goto('/');
  await expect(rail(page, 'opening')).toContainText('opens-at-14');
  await expect(rail(page, 'closing')).toContainText('closes-at-7');
  await expect(page.getByText(/-past-/)).toHaveCount(0);

  await standin.setClock(inDays(0, beyond));
  await button(page, 'Refresh').click();
  await expect(page.getByText(/-past-/)).toHaveCount(2);
});

test('an offline cold start shows the cached feed, whose cards open, and leave as they close', async ({
  page,
  standin,
}) => {
  await standin.addListings({ races: [raceNamed('last-call', inDays(-5), inDays(0, HOUR_MS))] });
  await page.clock.install();
  await openHomeAndCacheIt(page);
  await cutOffBackend(page);
  await page.reload();
  await expect(page.getByText(/^Last updated today/)).toBeVisible();

  await button(page, /last-call.*Open/).click();
  await expect(page.getByRole('heading', { name: 'last-call' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(rail(page, 'closing')).toContainText('last-call');
  await page.clock.fastForward(HOUR_MS + MINUTE_MS);
  await expect(rail(page, 'closing')).not.toContainText('last-call');
  await expect(rail(page, 'closing')).toContainText('Sakura Canola Half');
});

test('the cached feed is on screen before any request returns', async ({ page }) => {
  await openHomeAndCacheIt(page);
  await page.route('**/api/**', () => undefined);
  await page.reload();
  await expect(rail(page, 'opening')).toContainText('Sapporo Poplar Avenue Marathon');
});

test('a failed refresh keeps the feed, and an unchanged one is answered with 304', async ({
  page,
  standin,
}) => {
  await openHomeAndCacheIt(page);
  await standin.fault({ route: 'GET /feed', status: 500 });
  await button(page, 'Refresh').click();
  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await expect(rail(page, 'opening')).toContainText('Sapporo Poplar Avenue Marathon');

  const reply = page.waitForResponse('**/feed');
  await button(page, 'Retry').click();
  expect((await reply).status()).toBe(304);
  await expect(page.getByText(/^Last updated/)).toHaveCount(0);
});

test('the hero shows each kind of deadline in its turn', async ({ page, standin }) => {
  const member = await standin.newMember();
  for (const raceId of ['race-opening', 'race-closing'])
    await standin.api('PUT', '/me/clips', { as: member, body: { raceId } });
  const entry = await standin.api('POST', '/entries', { as: member, body: entryFor('race-open') });
  const hero = page.getByTestId('hero');
  await openAs(page, member, '/');
  await expect(hero).toContainText(/Entry opens.*In 3 days.*Sapporo/);
  await expectAccessible(page);

  const refreshAt = async (now: string) => {
    await standin.setClock(now);
    await button(page, 'Refresh').click();
  };
  await refreshAt(inDays(4));
  await expect(hero).toContainText(/Entry closes.*14 hours left.*Sakura/);
  await refreshAt(inDays(5));
  await expect(hero).toContainText(/Payment due.*2 days left.*Minato/);
  await standin.pay(entry.id);
  await standin.api('DELETE', '/me/clips?raceId=race-opening', { as: member });
  await refreshAt(inDays(6));
  await expect(hero).toContainText(/Your next race.*In 84 days.*Minato/);
  await hero.click();
  await expect(page).toHaveURL(`/my/entries/${entry.id}`);
});

test('our own article is framed, and Retry loads it after it has failed', async ({ page }) => {
  const PAGES = '**/portal/articles/**';
  await page.route(PAGES, (route) => route.abort());
  await page.goto('/articles/article-packing');
  await expect(page.getByText("You're offline, so this article can't load")).toBeVisible();
  await expect(page.getByText('前日までにそろえるものをまとめました。').last()).toBeVisible();
  await expectAccessible(page);

  await page.unroute(PAGES);
  await page.route(PAGES, (route) =>
    route.fulfill({ status: 502, contentType: 'text/html', body: 'Bad gateway' }),
  );
  await button(page, 'Retry').click();
  await expect(page.getByText("Couldn't load this")).toBeVisible();

  await page.unroute(PAGES);
  await button(page, 'Retry').click();
  await expect(page.frameLocator('iframe').getByText('必ず持っていくもの')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expectAccessible(page);
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith('readArticles')));
  await button(page, 'Back').click();
  await expect(rail(page, 'articles').getByText('Read', { exact: true })).toHaveCount(1);
});

test("another site's article opens in a new tab", async ({ page, context }) => {
  const address = 'https://magazine.example/shoes';
  await context.route(address, (route) => route.fulfill({ contentType: 'text/html', body: 'Shoes' }));
  await page.goto('/articles/article-partner');
  await expect(page.getByText('試し履きで見るところを紹介します。').last()).toBeVisible();
  await expectAccessible(page);
  await expect(page.locator('iframe')).toHaveCount(0);

  const opening = context.waitForEvent('page');
  await button(page, 'Read in a new tab').click();
  await expect(await opening).toHaveURL(address);
});

test('See all puts the home regions first within each day', async ({ page, standin }) => {
  await standin.reset({ fixtures: false });
  const inOsaka = { prefectureCode: 27 };
  await standin.addListings({
    races: [
      raceNamed('far-first-day', inDays(2), inDays(60), inOsaka),
      raceNamed('far-next-day', inDays(3), inDays(60), inOsaka),
      raceNamed('near-next-day', inDays(3, HOUR_MS), inDays(60)),
    ],
  });
  await page.goto('/feed/opening');
  const titles = page.getByText(/^(far|near)-/).filter({ visible: true });
  await expect(titles).toHaveText(['far-first-day', 'far-next-day', 'near-next-day']);
  await button(page, 'Choose home regions').click();
  await page.getByRole('checkbox', { name: 'Kanto' }).click();
  await button(page, 'Done').click();
  await expect(titles).toHaveText(['far-first-day', 'near-next-day', 'far-next-day']);
});
