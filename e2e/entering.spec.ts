import type { Page } from '@playwright/test';
import { NEIGHBOURING_JOG } from '../src/tests/support/memberData';
import { expect, expectAccessible, openAs, signIn, signUp, test } from './support/fixtures';

const OPENS_AT = Date.parse('2026-05-04T11:00:00Z');

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
const shirt = (page: Page) => page.getByRole('radio', { name: 'M', exact: true });
const minutes = (page: Page) => page.getByLabel('Estimated finish time (min)');

async function fillForm(page: Page) {
  await shirt(page).click();
  await minutes(page).fill('45');
  await page.getByRole('checkbox', { name: 'I agree to the entry terms' }).click();
}

async function expectFormKept(page: Page) {
  await expect(shirt(page)).toBeChecked();
  await expect(minutes(page)).toHaveValue('45');
  await expect(page.getByRole('checkbox')).toBeChecked();
}

test('check 3: a closed race reads Closed, Enter is disabled, and open races are suggested', async ({
  page,
}) => {
  await page.goto('/races/race-closed');
  await expect(shown(page, 'Closed')).toBeVisible();
  await expect(button(page, 'Enter')).toBeDisabled();
  await expect(shown(page, 'Similar races that are open')).toBeVisible();
  await expectAccessible(page);
});

test('check 4: a full distance is refused with "Full", and the form is kept', async ({ page, standin }) => {
  await page.goto('/races/race-full');
  await button(page, 'Enter').click();
  await signIn(page, await standin.newMember());
  await fillForm(page);
  await button(page, 'Submit entry').click();
  await expect(page.getByRole('alert').getByText('Full', { exact: true })).toBeInViewport();
  await expectFormKept(page);
  await expectAccessible(page);
});

test('check 5: a guest signs up, enters, sees the entry in Upcoming, pays and cancels', async ({ page }) => {
  await page.goto('/races/race-open');
  await button(page, 'Enter').click();
  await signUp(page);
  await page.getByRole('radio', { name: /フルマラソン/ }).click();
  await fillForm(page);
  await expect(shown(page, 'Fri, May 8, 2026 23:59')).toBeVisible();
  await button(page, 'Submit entry').click();
  await expect(shown(page, 'Entry received')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'All upcoming entries').click();
  const row = button(page, /Minato Sea Breeze Marathon/);
  await expect(row).toContainText('Payment pending');
  await expect(row).toContainText('Fri, May 8 23:59');
  await expectAccessible(page);

  await row.click();
  await button(page, 'Pay on portal').click();
  const portal = page.frameLocator('iframe');
  await portal.getByRole('button', { name: 'Make a test payment' }).click();
  await expect(portal.getByText('Your payment is confirmed')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(button(page, 'Show check-in pass')).toBeVisible();

  await button(page, 'Cancel entry').click();
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, 'Refund due: ¥12,000')).toBeVisible();
});

test('a race of several distances gives its lowest fee, and one that is over reads Closed', async ({
  page,
  standin,
}) => {
  await page.goto('/races/race-open');
  await expect(shown(page, '¥4,000+')).toBeVisible();

  await page.goto('/races/race-unannounced');
  await expect(shown(page, 'Not announced')).toBeVisible();
  await standin.setClock('2028-01-01T00:00:00Z');
  await page.reload();
  await expect(shown(page, 'Closed')).toBeVisible();
});

test('detail works out the margins, and gives a calendar file', async ({ page }) => {
  await page.goto('/races/race-open');
  await button(page, 'Set my pace').click();
  await page.getByLabel('Pace per km (min)').fill('8');
  await page.getByLabel('Start delay').fill('10');
  await button(page, 'Save').click();
  await expect(shown(page, 'Pace needed: 7:40/km')).toBeVisible();
  await expect(shown(page, /^10.min late$/)).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  expect((await download).suggestedFilename()).toBe('Minato-Sea-Breeze-Marathon.ics');
});

test('the first problem is scrolled into view, and runner details are kept as typed', async ({
  page,
  standin,
}) => {
  const member = await standin.newMember();
  await openAs(page, member, '/races/race-details/enter');
  await page.getByRole('checkbox').click();
  await button(page, 'Submit entry').click();
  await expect(shown(page, 'Choose a T-shirt size')).toBeInViewport();
  await expectAccessible(page);

  await shirt(page).click();
  await minutes(page).fill('45');
  const typed = {
    'Full name': '髙﨑 𠮷田',
    'Name in kana': 'ﾀｶｻｷ',
    'Birth date': '１９９００４０１',
    Phone: '09012345678',
    'Emergency contact': "O'Brien-Smith",
  };
  for (const [label, text] of Object.entries(typed)) await page.getByLabel(label, { exact: true }).fill(text);
  await page.getByRole('radio', { name: 'Female' }).click();
  await shirt(page).scrollIntoViewIfNeeded();
  await button(page, 'Submit entry').click();
  await expect(shown(page, /^Enter a phone number/)).toBeInViewport();

  await page.getByLabel("Emergency contact's phone").fill('０３－１２３４－５６７８');
  await button(page, 'Submit entry').click();
  await expect(shown(page, 'Entry received')).toBeVisible();
  const { runner } = await standin.api('GET', '/me/runner', { as: member });
  expect(runner).toMatchObject({ name: '髙﨑 𠮷田', nameKana: 'タカサキ', emergencyPhone: '0312345678' });
});

for (const [wrong, deviceTime] of Object.entries({
  fast: OPENS_AT + 3_600_000,
  slow: OPENS_AT - 7_200_000,
})) {
  test(`a prepared entry is sent at the opening from a device whose clock is ${wrong}`, async ({
    page,
    standin,
  }) => {
    await standin.setClock(OPENS_AT - 20 * 60_000);
    await page.clock.setSystemTime(deviceTime);
    await openAs(page, await standin.newMember(), '/races/race-opening');
    await expect(shown(page, /^Opens in \d\d:\d\d$/)).toBeVisible();
    await expect(button(page, 'Enter')).toBeDisabled();
    await button(page, 'Prepare entry').click();
    await fillForm(page);
    await button(page, 'Check and save').click();
    await expect(shown(page, 'Draft saved. You have not entered yet')).toBeVisible();

    await standin.setClock(OPENS_AT - 6000);
    await page.goto('/races/race-opening');
    await expect(page.getByRole('switch', { name: /^Clip/ })).toBeChecked();
    await button(page, 'Enter').click();
    await expectFormKept(page);
    await button(page, 'Submit entry').click();
    await expect(shown(page, 'Entry received')).toBeVisible();
  });
}

test('a 429, a 504, an expired token and a lost reply in a row end in one entry', async ({
  page,
  standin,
}) => {
  const member = await standin.newMember();
  await openAs(page, member, '/races/race-cheap/enter');
  await fillForm(page);
  await standin.fault({ route: 'POST /entries', status: 429, retryAfterSec: 3 });
  await button(page, 'Submit entry').click();
  await expect(shown(page, 'The server is busy')).toBeVisible();
  await standin.fault({ route: 'POST /entries', status: 504 });
  await expect(shown(page, 'No answer came back')).toBeVisible();
  await button(page, 'Stop retrying').click();

  await standin.fault({ route: 'POST /entries', status: 401 });
  await button(page, 'Submit entry').click();
  await expect(page).toHaveURL('/sign-in');
  await page.route('**/api/v1/entries', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await signIn(page, member);
  await expect(shown(page, 'Entry received')).toBeVisible();
  expect((await standin.api('GET', '/me/entries', { as: member })).items).toHaveLength(1);
});

test('an entry on the next day is warned of, and an expired one is entered again', async ({
  page,
  standin,
}) => {
  const member = await standin.newMember();
  await standin.addListings({ events: [NEIGHBOURING_JOG] });
  await openAs(page, member, '/events/eve');
  await button(page, 'Apply').click();
  await page.getByRole('checkbox').click();
  await button(page, 'Submit application').click();
  await expect(shown(page, 'Application received')).toBeVisible();

  await page.goto('/races/race-cheap/enter');
  await expect(shown(page, 'Sun, Jun 14 前日ジョグ')).toBeVisible();
  await fillForm(page);
  await button(page, 'Submit entry').click();
  await expect(shown(page, 'Entry received')).toBeVisible();

  await standin.setClock('2026-05-09T00:00:00Z');
  await page.reload();
  await button(page, 'Enter again').click();
  await fillForm(page);
  await button(page, 'Enter again').click();
  await expect(shown(page, 'Payment pending')).toBeVisible();
});
