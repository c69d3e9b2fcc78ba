import type { Page } from '@playwright/test';
import { expect, expectAccessible, openAs, signIn, test } from './support/fixtures';

const TRACK = `<gpx version="1.1" creator="test"><trk><trkseg>
  <trkpt lat="35.60" lon="139.7"><ele>5</ele></trkpt><trkpt lat="35.61" lon="139.7"><ele>25</ele></trkpt>
</trkseg></trk></gpx>`;

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('leafing through the featured collection to a course and its laps', async ({ page }) => {
  await page.goto('/search?kind=courses');
  await button(page, 'See all: Featured courses').click();
  await page.getByRole('radio', { name: 'Kansai 2' }).click();
  await page.getByRole('radio', { name: 'Shiga 1' }).click();
  await expect(button(page, /Rokko Lookout Climb/)).toBeHidden();
  await expectAccessible(page);
  await button(page, /Hikone Moat Loop/).click();
  await expect(page.getByText('4 laps and 1.6 km')).toBeVisible();
});

test('the profile is read by mouse and by keyboard', async ({ page }) => {
  await page.goto('/courses/course-hill');
  const chart = page.getByRole('slider', { name: /The highest point is 520 metres, at kilometre 6/ });
  await chart.hover();
  await expect(chart).toHaveAttribute('aria-valuetext', 'Kilometre 6, 520 metres high, level');
  await chart.press('ArrowRight');
  await expect(chart).toHaveAttribute('aria-valuetext', 'Kilometre 7.5, 390 metres high, 9.7% downhill');
  await expect(page.getByText('-9.7%')).toBeVisible();
  await chart.press('Home');
  await expect(chart).toHaveAttribute('aria-valuenow', '0');
  await expectAccessible(page);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('the profile is read by a finger', async ({ page }) => {
    await page.goto('/courses/course-hill');
    await page.getByRole('slider').tap();
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^Kilometre 6,/);
  });
});

test('the GPX downloads', async ({ page, standin }) => {
  await standin.importSheet('gpx', 'track.gpx', TRACK, '&course=course-unknown');
  await page.goto('/courses/course-unknown');
  const download = page.waitForEvent('download');
  await button(page, 'Download GPX').click();
  expect((await download).suggestedFilename()).toBe('Ishikari-Riverbank.gpx');
});

test('a course that the device has no room for is not called saved', async ({ page }) => {
  await page.goto('/courses/course-night-loop');
  await expect(button(page, /Toyosu Meadow Loop/)).toBeVisible();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await button(page, 'Save course').click();
  await expect(page.getByText(/^Couldn't save on this device/)).toBeVisible();
  await expect(button(page, 'Save course')).toBeVisible();
});

test('a saved course opens after a restart with the server out of reach', async ({ page }) => {
  await page.goto('/courses/course-night-loop');
  await expect(button(page, /Toyosu Meadow Loop/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save course').click();
  await page.goto('/healthz');
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith('v2/device/reply/')) localStorage.removeItem(key);
  });
  await page.route('**/api/**', (route) => route.abort());

  await page.goto('/saved-courses');
  const row = button(page, /^Canal Night Loop/);
  await expect(row).toBeVisible();
  await expectAccessible(page);
  await row.click();
  await expect(page.getByText('7:00〜22:30')).toBeVisible();
  await expect(page.getByText(/Last updated/)).toBeVisible();
});

test('an event and its course lead to each other', async ({ page }) => {
  await page.goto('/events/event-beginner');
  await expect(page.getByText('運河ひろばの時計前')).toBeVisible();
  await expectAccessible(page);
  await button(page, /Canal Night Loop/).click();
  await expect(page).toHaveURL('/courses/course-night-loop');
  await button(page, /First Night Run/)
    .last()
    .click();
  await expect(page).toHaveURL('/events/event-beginner-next');
});

test('a guest asks to join a team, signs in and sees it pending', async ({ page, standin }) => {
  await page.goto('/teams/team-tokyo');
  await button(page, 'Ask to join').click();
  await signIn(page, await standin.newMember());
  await expect(button(page, 'Request pending')).toBeDisabled();
  await expectAccessible(page);
});

test("the team's answer is shown, and after a refusal the member may ask again", async ({
  page,
  standin,
}) => {
  const request = {
    id: 'request',
    teamId: 'team-tokyo',
    status: 'declined',
    createdAt: '2026-04-01T00:00:00Z',
  };
  await page.route('**/me/team-requests*', (route) =>
    route.fulfill({ json: { items: [request], nextCursor: null } }),
  );
  await openAs(page, await standin.newMember(), '/teams/team-tokyo');
  await expect(page.getByText('Your last request was declined.')).toBeVisible();
  await expect(button(page, 'Ask again')).toBeEnabled();
  request.status = 'accepted';
  await page.reload();
  await expect(page.getByText("You're a member")).toBeVisible();
  await expect(button(page, /^Ask/)).toBeHidden();
});
