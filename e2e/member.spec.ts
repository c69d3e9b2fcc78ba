import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import {
  clipBehindTheApp,
  enterMarathon,
  HOUR,
  importResults,
  memberWithPass,
  PAY_BY,
  plansOf,
  raceInEveryPrefecture,
} from '../src/tests/support/memberData';
import { expect, expectAccessible, openAs, signIn, test } from './support/fixtures';

const NAME = 'Minato Sea Breeze Marathon';

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const storedText = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
const returnToForeground = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

async function decodedCode(page: Page) {
  await expect(page.getByRole('img', { name: 'Check-in QR code' })).toBeVisible();
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' })?.data;
}

/** Collects the bodies of the browser's real notifications, across reloads. */
async function watchNotifications(page: Page): Promise<string[]> {
  const bodies: string[] = [];
  await page.context().grantPermissions(['notifications']);
  await page.exposeFunction('noteNotification', (body: string) => bodies.push(body));
  await page.addInitScript(`
    Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.lastNotification = this;
        noteNotification(options.body);
      }
    };
  `);
  return bodies;
}

async function reloadAndSync(page: Page) {
  const reported = page.waitForResponse(/reminders\/report/);
  await page.reload();
  await reported;
}

test("check 1: a guest's Clip opens Sign-in, and the race is then clipped and shown in Clips", async ({
  page,
  standin,
}) => {
  const member = await standin.newMember();
  await page.goto('/races/race-open');
  await page.getByRole('switch', { name: `Clip ${NAME}` }).click();
  await signIn(page, member);
  await expect(page.getByRole('switch', { name: `Clip ${NAME}` })).toBeChecked();
  await page.getByTestId('MyTab').click();
  await expect(shown(page, 'Not reported yet this month')).toBeVisible();
  await expectAccessible(page);
  await button(page, /Clips/).click();
  await expect(button(page, `Remove ${NAME}`)).toBeVisible();
  await expectAccessible(page);
  expect(await plansOf(standin, member)).toEqual(['race-open']);
});

test('check 6: with the page open, the reminder arrives once at 72 hours and opens its entry', async ({
  page,
  standin,
}) => {
  const member = await standin.newMember();
  const entryId = await enterMarathon(standin, member);
  const bodies = await watchNotifications(page);
  await openAs(page, member, '/my/settings');
  await reloadAndSync(page);
  expect(bodies).toEqual([]);

  await standin.setClock(PAY_BY - 72 * HOUR - 3000);
  await returnToForeground(page);
  await expect.poll(() => bodies).toEqual([expect.stringMatching(/^Pay by .*8 May 2026, 23:59/)]);
  await page.evaluate("lastNotification.dispatchEvent(new Event('click'))");
  await expect(page).toHaveURL(new RegExp(`/my/entries/${entryId}$`));
  await reloadAndSync(page);
  expect(bodies).toHaveLength(1);
});

test('check 7: with the payment topic turned off, no further reminder arrives', async ({ page, standin }) => {
  const member = await standin.newMember();
  await enterMarathon(standin, member);
  await standin.setClock(PAY_BY - 70 * HOUR);
  const bodies = await watchNotifications(page);
  await openAs(page, member, '/my/settings');
  await expect.poll(() => bodies).toHaveLength(1);
  await expectAccessible(page);

  await page.getByRole('switch', { name: /Payment deadlines/ }).click();
  await expect
    .poll(() => standin.api('GET', '/me/topics', { as: member }))
    .toMatchObject({ payment_deadline: false });
  await standin.setClock(PAY_BY - HOUR);
  await reloadAndSync(page);
  expect(bodies).toHaveLength(1);
});

test('check 8: offline, the pass shows with its time, and a decoder reads it in both themes', async ({
  page,
  standin,
}) => {
  const { member, pass } = await memberWithPass(standin);
  await openAs(page, member, '/my/entries');
  await expect.poll(() => storedText(page)).toContain(pass.codePayload);
  await button(page, NAME).click();
  await page.context().setOffline(true);
  await button(page, 'Show check-in pass').click();
  await expect(shown(page, /^Cached at Fri, May 1, 2026 09:0/)).toBeVisible();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => decodedCode(page)).toBe(pass.codePayload);
  }
  await page.setViewportSize({ width: 320, height: 568 });
  await expect.poll(() => decodedCode(page)).toBe(pass.codePayload);
  await expectAccessible(page);
});

test('check 9: a finish in a 47th prefecture earns the badge for all of them', async ({ page, standin }) => {
  const member = await standin.newMember();
  const results = await raceInEveryPrefecture(standin);
  await importResults(standin, member, [
    ...results.slice(0, 46),
    'race-past,42.195,yes,3:28:05,3:30:41,10km 0:50:00',
  ]);
  await openAs(page, member, '/my/badges');
  await expect(page.getByLabel('All 47 Prefectures, locked')).toBeVisible();
  await importResults(standin, member, results.slice(46));
  await page.reload();
  await expect(page.getByLabel('All 47 Prefectures, earned')).toBeVisible();

  for (const name of ['Finishes', 'Prefectures', 'Castles']) {
    await page.getByRole('radio', { name }).click();
    await expectAccessible(page);
  }
  await button(page, 'Matsue Moatside Marathon, earned').click();
  await expect(shown(page, '3:28:05')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/my/records');
  await expect(shown(page, 'Gross').first()).toBeVisible();
  await expectAccessible(page);
});

test('check 10: a clip swiped away offline is hidden, and its plan is deleted on reconnect', async ({
  page,
  standin,
}) => {
  const member = await standin.newMember();
  for (const raceId of ['race-open', 'race-cheap']) await clipBehindTheApp(standin, member, raceId);
  await openAs(page, member, '/my/clips');
  await shown(page, NAME).hover();
  const { y } = (await shown(page, NAME).boundingBox())!;
  await page.context().setOffline(true);

  await page.mouse.move(300, y + 40);
  await page.mouse.down();
  await page.mouse.move(80, y + 40, { steps: 12 });
  await page.mouse.up();
  await expect(shown(page, '1 change is not synced yet')).toBeVisible();
  await expect(shown(page, NAME)).toHaveCount(0);
  await expect(page).toHaveURL(/\/my\/clips$/);
  expect(await plansOf(standin, member)).toEqual(['race-cheap', 'race-open']);

  await page.context().setOffline(false);
  await expect.poll(() => plansOf(standin, member)).toEqual(['race-cheap']);
});

test('check 11: sign-out shows the prompt and clears the pass, and the next member finds nothing', async ({
  page,
  standin,
}) => {
  const { member, entryId, pass, passPath } = await memberWithPass(standin);
  await openAs(page, member, '/my/settings');
  await expect.poll(() => storedText(page)).toContain(pass.codePayload);
  await button(page, 'Sign out').click();
  await button(page, 'Yes, sign out').click();
  await expect(page).toHaveURL(/\/my$/);
  await expect(shown(page, 'Sign in to continue')).toBeVisible();
  await expectAccessible(page);
  expect(await storedText(page)).not.toContain(entryId);

  await button(page, 'Sign in or create an account').click();
  await signIn(page, await standin.newMember());
  await page.goto(passPath);
  await expect(shown(page, 'This entry has no pass')).toBeVisible();
  expect(await storedText(page)).not.toContain(member.id);
});
