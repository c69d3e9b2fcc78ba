import type { Page } from '@playwright/test';
import {
  enterTenKm,
  lotteryRace,
  ONE_PLACE_RACE,
  RESULT_AT,
  THREE_ROUND_RACE,
} from '../src/tests/support/roundRaces';
import { expect, expectAccessible, openAs, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

async function fillForm(page: Page) {
  await page.getByRole('radio', { name: 'M', exact: true }).click();
  await page.getByLabel('Estimated finish time (min)').fill('45');
  await page.getByRole('checkbox', { name: 'I agree to the entry terms' }).click();
}

async function payAndShowPass(page: Page) {
  await button(page, 'Pay on portal').click();
  const portal = page.frameLocator('iframe');
  await portal.getByRole('button', { name: 'Make a test payment' }).click();
  await expect(portal.getByText('Your payment is confirmed')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Show check-in pass').click();
  await expect(page).toHaveURL(/\/pass$/);
  await expect(shown(page, 'Show this screen at the check-in desk')).toBeVisible();
}

test('a lottery, from applying to the pass', async ({ page, standin }) => {
  await standin.addListings({ races: [lotteryRace(4)] });
  await enterTenKm(standin, 'lottery');
  await openAs(page, await standin.newMember(), '/races/lottery');
  await button(page, 'Apply for the draw').click();
  await fillForm(page);
  await button(page, 'Apply for the draw').click();
  await expect(shown(page, 'You are in the draw')).toBeVisible();
  await expect(shown(page, '2 applied for 4')).toBeVisible();
  await expectAccessible(page);

  await standin.setClock(RESULT_AT + 1000);
  await standin.sweep();
  await page.reload();
  await expect(shown(page, 'You have been drawn')).toBeVisible();
  await button(page, 'Check the draw').click();
  await expect(shown(page, /^Checked on this device/)).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await payAndShowPass(page);
});

test('a wait, from "Full" to the pass', async ({ page, standin }) => {
  await standin.addListings({ races: [ONE_PLACE_RACE] });
  const holder = await enterTenKm(standin, 'tiny');
  await standin.pay(holder.entry.id);
  await openAs(page, await standin.newMember(), '/races/tiny');
  await button(page, 'Enter').click();
  await fillForm(page);
  await button(page, 'Submit entry').click();
  await button(page, 'Join the waiting list').click();
  await expect(shown(page, 'No. 1')).toBeVisible();
  await expectAccessible(page);

  await standin.api('POST', `/entries/${holder.entry.id}/release`, { as: holder.member });
  await page.goto('/');
  await page.getByTestId('hero').filter({ hasText: 'A place has come free' }).click();
  await button(page, 'Accept the place').click();
  await payAndShowPass(page);
  const handedOn = await standin.api('GET', `/entries/${holder.entry.id}`, { as: holder.member });
  expect(handedOn).toMatchObject({ status: 'cancelled', refundDueYen: 4000 });
});

test('a round is chosen from the timeline', async ({ page, standin }) => {
  await standin.addListings({ races: [THREE_ROUND_RACE] });
  await openAs(page, await standin.newMember(), '/races/zelkova');
  await expect(page.getByTestId('round-residents')).toContainText('Residents of Miyagi');
  await expectAccessible(page);
  await button(page, 'Prepare entry · 一般枠').click();
  await expect(page).toHaveURL(/roundId=general/);
  await expect(shown(page, 'Fill this in before entry opens')).toBeVisible();
});
