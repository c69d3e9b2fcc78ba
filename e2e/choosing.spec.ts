import { aDistance, aRace } from '../backend/tests/listings';
import { expect, expectAccessible, openAs, test } from './support/fixtures';

const TRACK = `<gpx><trk><trkseg>${Array.from(
  { length: 423 },
  (_, step) =>
    `<trkpt lat="${35 + step * 0.0009}" lon="139"><ele>${60 + 50 * Math.sin(step / 40)}</ele></trkpt>`,
).join('')}</trkseg></trk></gpx>`;

test('four whole races fit the screen, also under a row of chips', async ({ page }) => {
  await page.goto('/search?status=open');
  const fourth = page.getByRole('switch', { name: /^Clip / }).nth(3);
  await expect(fourth).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'Near', exact: true }).click();
  await page.getByRole('searchbox', { name: 'Town or station' }).fill('Shinjuku');
  await page.getByRole('button', { name: /^Shinjuku Station/ }).waitFor();
  await page.getByRole('button', { name: /^Shinjuku Station/ }).click();
  await expect(page.getByRole('checkbox', { name: 'My town: Shinjuku Station' })).toBeChecked();
  await expectAccessible(page);
});

test("a member reviews the race that they ran, and the next edition's page has all to choose by", async ({
  page,
  standin,
}) => {
  const member = await standin.newMember();
  const gates = [
    { km: 20, closesAt: '12:00' },
    { km: 35, closesAt: '14:00' },
  ];
  await standin.addListings({
    races: [
      aRace({
        id: 'ran',
        name: '第1回 湖畔マラソン',
        raceDate: '2026-03-01',
        entryOpensAt: '2025-09-20T11:00:00.000Z',
        entryClosesAt: '2025-12-01T00:00:00.000Z',
        ratingAvg: 4,
        ratingCount: 3,
      }),
      aRace({
        id: 'next',
        name: '第2回 湖畔マラソン',
        raceDate: '2027-03-07',
        entryOpensAt: null,
        entryClosesAt: null,
        tags: ['フラット', '温泉'],
        certifications: ['JAAF', 'WA'],
        gifts: ['タオル'],
        baggage: '会場でお預かりします。',
        access: '駅から徒歩5分。',
        distances: [aDistance({ gates })],
      }),
    ],
  });
  await standin.importSheet('gpx', 'course.gpx', TRACK, '&race=next');
  await standin.importSheet(
    'results',
    'results.csv',
    `会員メール,大会ID,距離km,完走\n${member.email},ran,42.195,完走\n`,
  );

  await openAs(page, member, '/races/ran');
  await page.getByRole('button', { name: 'Write a review' }).click();
  await page.getByLabel('Comment (optional)').fill('Cheering all the way');
  await page.getByRole('button', { name: 'Post' }).click();
  await expect(page.getByText('Choose how many stars')).toBeVisible();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Post' }).click();
  await expect(page.getByText('Your comment is waiting for an editor.')).toBeVisible();
  await expect(page.getByText('Members who ran')).toBeVisible();

  await page
    .getByRole('button', { name: /第2回 湖畔マラソン/ })
    .first()
    .click();
  await expect(page.getByText('For the 2026 race, entries opened on Sat, Sep 20, 2025 20:00.')).toBeVisible();
  await expect(page.getByText('JAAF · World Athletics')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Baggage' })).toBeVisible();
  await expect(page.getByTestId('gate-mark')).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('button', { name: '温泉' }).click();
  await expect(page.getByRole('heading', { name: '1 race', exact: true })).toBeVisible();
});
