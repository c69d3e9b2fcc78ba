import type { Page } from '@playwright/test';
import { familyRace, newParent } from '../src/tests/support/familyRace';
import { layoutFaults } from './support/layoutFaults';
import { expect, expectAccessible, openAs, test } from './support/fixtures';

const OPENS_AT = '2026-05-04T11:00:00.000Z';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

test('a parent prepares the half with parking and a child’s run, sends both with one tap, pays once and shows both passes offline', async ({
  page,
  standin,
}) => {
  await standin.addListings({ races: [familyRace({ entryOpensAt: OPENS_AT })] });
  const member = await newParent(standin);
  await openAs(page, member, '/races/family');
  await button(page, 'Prepare entry').click();
  await radio(page, /^Half/).click();
  await page.getByLabel('Estimated finish time (h)').fill('2');
  await radio(page, /^Lakeside lot/).click();
  await button(page, 'Add another distance').click();
  await radio(page, /^Fun run/)
    .last()
    .click();
  await page.getByRole('checkbox', { name: '山田 陸' }).last().click();
  await page.getByLabel('Estimated finish time (min)').last().fill('15');
  await page.getByLabel('Postal code').fill('520-0044');
  await expect(page.getByLabel('City and district')).toHaveValue('大津市京町');
  await page.getByRole('checkbox', { name: /^A guardian consents/ }).click();
  await page.getByRole('checkbox', { name: 'I agree to the entry terms' }).click();
  await expect(shown(page, '¥8,500')).toBeVisible();
  await expectAccessible(page);
  expect(await page.evaluate(layoutFaults)).toEqual([]);
  await button(page, 'Check and save').click();
  await expect(shown(page, 'Draft saved. You have not entered yet')).toBeVisible();

  await standin.setClock(OPENS_AT);
  await page.reload();
  await button(page, 'Submit entry').click();
  await expect(shown(page, 'Entry received')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Pay on portal').click();
  const payPage = page.frameLocator('iframe');
  await expect(payPage.getByText(/8,500/).first()).toBeVisible();
  await payPage.getByRole('button', { name: /test payment/i }).click();
  await button(page, 'Done').click();
  await expect(button(page, 'Show check-in pass')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('/pass/')).length))
    .toBe(2);

  await page.context().setOffline(true);
  await button(page, 'Show check-in pass').click();
  const code = page.getByRole('img', { name: 'Check-in QR code' });
  await expect(radio(page, 'Me · Half')).toBeChecked();
  await expect(code).toBeInViewport();
  await code.hover();
  await page.mouse.wheel(400, 0);
  await expect(radio(page, '山田 陸 · Fun run')).toBeChecked();
  await expect(code).toBeInViewport({ ratio: 1 });
  await expect(shown(page, '2 km')).toBeInViewport();
  await expectAccessible(page);
});
