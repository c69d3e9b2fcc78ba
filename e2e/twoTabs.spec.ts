import { expect, openAs, test } from './support/fixtures';

test('two tabs keep what each has saved, and a sign-out in one reaches the other', async ({
  page,
  context,
  standin,
}) => {
  await openAs(page, await standin.newMember(), '/courses/course-night-loop');
  const other = await context.newPage();
  await other.goto(new URL('/courses/course-unknown', page.url()).href);
  for (const tab of [page, other]) await tab.getByRole('button', { name: 'Save course' }).waitFor();
  for (const tab of [page, other]) await tab.getByRole('button', { name: 'Save course' }).click();

  await page.goto('/saved-courses');
  for (const name of ['Canal Night Loop', 'Ishikari Riverbank'])
    await expect(page.getByText(name)).toBeVisible();

  await page.goto('/my/entries');
  await expect(page.getByText('No entries yet')).toBeVisible();
  await other.goto(new URL('/my/settings', page.url()).href);
  await other.getByRole('button', { name: /Sign out$/ }).click();
  await other.getByRole('button', { name: 'Yes, sign out' }).click();
  await expect(page.getByText('Sign in to continue')).toBeVisible();
});
