import { enterMarathon } from '../src/tests/support/memberData';
import { doubleTap, expect, openAs, test } from './support/fixtures';

test('a second tap neither unsaves a course nor removes the next one, and a removal can be undone', async ({
  page,
}) => {
  for (const id of ['course-hill', 'course-castle']) {
    await page.goto(`/courses/${id}`);
    await doubleTap(page.getByRole('button', { name: 'Save course' }));
    await expect(page.getByRole('button', { name: /^Saved\./ })).toBeVisible();
  }
  await page.goto('/saved-courses');
  const bins = page.getByRole('button', { name: /^Remove / });
  await doubleTap(bins.first());
  await expect(bins).toHaveCount(1);
  await page.getByRole('button', { name: /^Undo/ }).click();
  await expect(bins).toHaveCount(2);
});

test('a second tap does not close the dialog that the first one opened', async ({ page, standin }) => {
  const member = await standin.newMember();
  await openAs(page, member, `/my/entries/${await enterMarathon(standin, member)}`);
  await doubleTap(page.getByRole('button', { name: 'Cancel entry' }));
  await expect(page.getByRole('button', { name: 'Yes, cancel it' })).toBeVisible();
});
