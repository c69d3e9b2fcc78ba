import type { Page } from '@playwright/test';
import { aRace, anEvent } from '../backend/tests/listings';
import { expect, expectAccessible, openAs, signIn, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const count = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const choose = (page: Page, filter: string, option: string) =>
  page
    .getByRole('group', { name: filter, exact: true })
    .getByRole('checkbox', { name: option, exact: true })
    .click();
const clippable = (page: Page) =>
  page
    .getByRole('switch', { name: /^Clip / })
    .evaluateAll((clips) => clips.map((clip) => clip.ariaLabel?.slice(5)));

test('check 2: Tokyo and a fee of up to ¥5,000 list only that, and the address opens the same search', async ({
  page,
  standin,
}) => {
  await openAs(page, await standin.newMember(), '/search');
  await button(page, 'Filters').click();
  await button(page, 'Choose prefectures').click();
  await choose(page, 'Area', 'Tokyo');
  await page.getByLabel('Lowest fee', { exact: true }).fill('9000');
  await page.getByLabel('Highest fee').pressSequentially('5000');
  await expect(
    page.getByRole('dialog').getByText('The minimum (¥9,000) is above the maximum (¥5,000).'),
  ).toBeVisible();
  await expect(button(page, 'Show results')).toBeDisabled();
  await expectAccessible(page);
  await page.getByLabel('Lowest fee', { exact: true }).clear();
  await button(page, 'Show 2 races').click();

  await expect(page).toHaveURL('/search?kind=races&prefecture=13&feeMax=5000');
  await page.reload();
  await expect(page.getByText(/, Tokyo$/)).toHaveCount(2);
  await expect(page.getByText(/^¥/)).toHaveText(['¥2,500', '¥4,000']);
  await expectAccessible(page);

  await button(page, 'Sort by: Open first').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Top rated' }).click();
  await expect.poll(() => clippable(page)).toEqual(['Minato Sea Breeze Marathon', 'Edogawa Sunset Run']);
  await button(page, /Edogawa Sunset Run.*Tokyo/).click();
  await expect(page).toHaveURL('/races/race-cheap');
  await page.goBack();
  await expect(count(page, '2 races')).toBeVisible();
});

test('the week strip scrolls to a far-off day that a link has chosen', async ({ page }) => {
  await page.goto('/search?kind=events&dateFrom=2026-06-10&dateTo=2026-06-10');
  await expect(page.getByRole('checkbox', { name: /^Wed, Jun 10/, checked: true })).toBeInViewport({
    ratio: 1,
  });
});

test('the filter sheet shows a chosen prefecture without unfolding the others', async ({ page }) => {
  await page.goto('/search?prefecture=13');
  await button(page, 'Filters, 1 set').click();
  await expect(page.getByRole('checkbox', { name: 'Tokyo' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Chiba' })).toHaveCount(0);
});

test('a beginner finds a weeknight session in Tokyo at 7:30/km, with room, under ¥1,500, and holds a place', async ({
  page,
  standin,
}) => {
  const member = await standin.newMember();
  await page.goto('/search');
  await page.getByRole('radio', { name: 'Events' }).click();
  await button(page, 'Filters').click();
  await button(page, 'Choose prefectures').click();
  await choose(page, 'Area', 'Tokyo');
  await choose(page, 'Days', 'Weekdays');
  await choose(page, 'Time of day', 'Evening');
  await page.getByLabel('Pace per km (min)').fill('7');
  await page.getByLabel('Pace per km (sec)').fill('30');
  await page.getByRole('switch', { name: 'Places left' }).click();
  await choose(page, 'Fee', 'Up to ¥1,500');
  await button(page, 'Show 2 events').click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Wed, May 13', 'Wed, May 20']);
  await expectAccessible(page);

  await button(page, /First Night Run/)
    .first()
    .click();
  await button(page, 'Apply').click();
  await signIn(page, member);
  await page.getByRole('checkbox', { name: 'I agree to the entry terms' }).click();
  await button(page, 'Submit application').click();
  await expect(page.getByText('Application received').first()).toBeVisible();
  const { items } = await standin.api('GET', '/me/entries', { as: member });
  expect(items).toMatchObject([{ eventId: 'event-beginner', status: 'pending_payment' }]);
});

test('on a business trip: a lit loop of about 5 km near my station, with showers', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('radio', { name: 'Courses' }).click();
  await expect(count(page, '5 courses')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('豊洲駅');
  await expect(count(page, '2 courses')).toBeVisible();
  await button(page, 'Distance').click();
  await choose(page, 'Distance', 'About 5 km');
  await button(page, 'Show 2 courses').click();
  for (const chip of ['Lit', 'Loop', 'Showers']) await button(page, chip).click();
  await expect(count(page, '1 course')).toBeVisible();
  await button(page, /Canal Night Loop/).click();
  await expect(page).toHaveURL('/courses/course-night-loop');
  await expect(page.getByText(/7:00〜22:30/)).toBeVisible();
});

test("at 23:30 in Tokyo the presets are Tokyo's days on a device in Los Angeles", async ({
  page,
  standin,
}) => {
  await standin.reset({ fixtures: false, now: '2026-05-08T23:30:00+09:00' });
  const days = ['2026-05-08', '2026-05-09', '2026-05-10', '2026-05-11'];
  await standin.addListings({ events: days.map((startDate) => anEvent({ startDate, startTime: '23:45' })) });
  for (const [when, headings] of Object.entries({
    today: ['Fri, May 8'],
    tomorrow: ['Sat, May 9'],
    weekend: ['Sat, May 9', 'Sun, May 10'],
  })) {
    await page.goto(`/search?kind=events&when=${when}`);
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(headings);
  }
});

test('scrolling brings the later pages, and a new search starts at the top', async ({ page, standin }) => {
  await standin.reset({ fixtures: false });
  const races = Array.from({ length: 45 }, (_, index) =>
    aRace({ name: `Run ${index + 1}`, prefectureCode: index + 1 }),
  );
  await standin.addListings({ races });
  await page.goto('/search');
  await expect(count(page, '45 races')).toBeVisible();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('Run 45')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await page.getByRole('searchbox').fill('run');
  await expect(count(page, '45 races')).toBeInViewport();
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP', permissions: ['clipboard-read', 'clipboard-write'] });

  test('results follow a composition without ending it', async ({ page }) => {
    await page.goto('/search');
    const field = page.getByRole('searchbox');
    await field.click();
    const keyboard = await page.context().newCDPSession(page);
    const compose = (text: string) =>
      keyboard.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      });

    await compose('さっぽr');
    await expect(count(page, '1件の大会')).toBeVisible();
    await compose('さっぽろ');
    await keyboard.send('Input.insertText', { text: '札幌' });
    await expect(field).toHaveValue('札幌');
    await expect(field).toBeFocused();
    await expect(page).toHaveURL(`/search?kind=races&q=${encodeURIComponent('札幌')}`);

    await field.press('Enter');
    await button(page, 'キーワードをクリア').click();
    await expect(count(page, '15件の大会')).toBeVisible();
    await button(page, '札幌').click();
    await expect(field).toHaveValue('札幌');
  });

  test('an empty result helps, and can be saved and shared', async ({ page, standin }) => {
    const address = `/search?kind=races&q=${encodeURIComponent('彦根')}&distance=ultra`;
    await page.goto(address);
    await expect(button(page, /ウルトラを外す.*1件の大会/)).toBeVisible();
    await expect(button(page, '1件のコース')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'この検索を共有').click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe(standin.origin + address);
    await page.getByRole('switch', { name: 'この条件を保存' }).click();
    await button(page, '条件をクリア').click();
    await expect(count(page, '15件の大会')).toBeVisible();
    await button(page, '保存した条件').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectAccessible(page);
    await button(page, /^「彦根」・ウルトラ\s*大会/).click();
    await expect(page).toHaveURL(address);
  });
});
