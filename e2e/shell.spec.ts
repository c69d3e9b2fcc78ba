import { expect, expectAccessible, openAs, signIn, signUp, test } from './support/fixtures';

const PROMPT = { name: 'Sign in or create an account' };

test('a guest creates an account in the pop-up, returns, and is still signed in after a reload', async ({
  page,
}) => {
  await page.goto('/my/entries');
  await page.getByRole('button', PROMPT).click();
  await expect(page.getByText('To your next start line')).toBeVisible();
  await expectAccessible(page);
  await signUp(page);

  await expect(page).toHaveURL('/my/entries');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Upcoming entries' })).toBeVisible();
  await expect(page.getByRole('button', PROMPT)).toHaveCount(0);
});

test('a member signs in', async ({ page, standin }) => {
  await page.goto('/sign-in');
  await signIn(page, await standin.newMember());
  await expect(page).toHaveURL('/my');
});

test("links survive a reload, and both the browser's Back and the header's work", async ({
  page,
  standin,
}) => {
  await openAs(page, await standin.newMember(), '/races/race-open');
  await expect(page).toHaveTitle(/Race Entry/);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/search');

  await page.getByRole('tab', { name: 'My' }).click();
  await expect(page).toHaveURL('/my');
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'My', selected: true })).toBeVisible();
  // The tabs are painted a moment before the app listens to the history.
  await expect(page.getByRole('button', { name: /Upcoming entries/ })).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/search');
  await expect(page.getByRole('tab', { name: 'Search', selected: true })).toBeVisible();
});

test('says when the browser is offline', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText("You're offline")).toBeHidden();
});

test('a second tab follows the first when the member changes', async ({ page, context, standin }) => {
  const second = await context.newPage();
  await second.goto('/my/entries');
  await expect(second.getByRole('button', PROMPT)).toBeVisible();

  await page.goto('/sign-in');
  await signIn(page, await standin.newMember());
  await expect(second.getByRole('button', PROMPT)).toHaveCount(0);
  await expect(second.getByRole('heading', { name: 'Upcoming entries' })).toBeVisible();
});
