import { setTimeout } from 'node:timers/promises';
import { expect, type Locator } from '@playwright/test';
import { addDays, tokyoDate } from '@domain/time';
import { expectAccessible, signUp } from './support/fixtures';
import { button, holdUpToCamera, link, preview, test, upload } from './support/office';

const RUNNER = { name: 'Aoi Runner', email: 'aoi@example.com', password: 'a long enough password' };
const RACE = 'Kawabe Riverside Marathon';

const inDays = (days: number) => addDays(tokyoDate(Date.now()), days);

test.describe.configure({ timeout: 240_000 });
test.use({ actionTimeout: 30_000 });

test('an editor runs a race on an empty server, from its listing to a badge', async ({
  server,
  office,
  page: app,
}) => {
  await test.step('the editor uploads a race and publishes a pick', async () => {
    await link(office, 'Races').first().click();
    await expect(office.getByText('Nothing is here yet.')).toBeVisible();
    await link(office, 'Import and export').click();
    await upload(
      office,
      '大会ID,大会名,英語名,開催日,都道府県,受付開始,受付終了,距離km,参加料,制限時間',
      `kawabe,かわべ水辺マラソン,${RACE},${inDays(60)},岐阜,${inDays(-1)},${inDays(30)},フル,8000円,6時間`,
    );
    await link(office, 'Back').click();
    await link(office, 'かわべ水辺マラソン').click();
    await link(office, 'Make a pick').click();
    await office.getByLabel('Comment').fill('Flat from start to finish');
    await button(office, 'Save').click();
    await expect(office.getByText('Saved.')).toBeVisible();
  });

  const entered = app.waitForResponse('**/api/v1/entries', { timeout: 0 });
  await test.step('a newcomer sees the pick, finds the race and enters', async () => {
    await app.goto('/');
    await expect(app.getByText('Flat from start to finish').first()).toBeVisible();
    await app.goto('/search');
    await app.getByRole('searchbox').fill('かわべ');
    await button(app, new RegExp(RACE)).click();
    await button(app, 'Enter').click();
    await signUp(app, RUNNER);
    await app.getByRole('radio', { name: 'M', exact: true }).click();
    await app.getByLabel('Estimated finish time (min)').fill('45');
    await app.getByRole('checkbox', { name: 'I agree to the entry terms' }).click();
    await button(app, 'Submit entry').click();
    await expect(app.getByText('Entry received')).toBeVisible();
  });

  await test.step('the editor confirms the payment by its reference', async () => {
    const { paymentReference } = await (await entered).json();
    await expect(app.getByText(paymentReference)).toBeVisible();
    await link(office, 'Money').first().click();
    await office.getByLabel('Payment reference').fill(paymentReference);
    await button(office, 'Find').click();
    await expectAccessible(office);
    await office.locator('#paidOn').fill(inDays(0));
    await button(office, 'Confirm payment').click();
    await expect(office.getByText('The payment is confirmed.')).toBeVisible();
  });

  await test.step("the pass is valid once, by a scanner or by a phone's camera", async () => {
    const pass = app
      .waitForResponse((reply) => reply.url().endsWith('/pass') && reply.ok())
      .then((reply) => reply.json());
    await app.reload();
    await button(app, 'Show check-in pass').click();
    const picture = await app.getByRole('img', { name: 'Check-in QR code' }).screenshot();
    const { codePayload } = await pass;

    await link(office, 'Race day').click();
    await link(office, 'かわべ水辺マラソン').click();
    for (const verdict of ['Valid. The runner is checked in.', 'This pass is already used.']) {
      await expect(office.getByLabel('Pass code')).toBeFocused();
      await office.keyboard.type(`${codePayload}\n`);
      await expect(office.getByText(verdict)).toBeVisible();
    }
    await holdUpToCamera(office, picture);
    await button(office, 'Undo check-in').click();
    await expect(office.getByText('Checked in: 0 / 1')).toBeVisible();
    await button(office, 'Use the camera').click();
    await expect(office.getByText('Checked in: 1 / 1')).toBeVisible();

    // The camera is on again with the pass still in view, and does not read it a second time.
    await expect
      .poll(() => office.locator('video').evaluate((video) => video.currentTime))
      .toBeGreaterThan(1);
    await expect(office.getByText('Valid. The runner is checked in.')).toBeVisible();
    await expectAccessible(office);
  });

  await test.step('the race is run, its results arrive by bib and the badge appears', async () => {
    await app.goto('/my/badges');
    await expect(app.getByLabel(/^Marathon Finisher, locked/)).toBeVisible();

    await office.goto(`${server.url}/office/races/edit?id=kawabe`);
    for (const label of ['Date (required)', 'Entry closes']) await office.getByLabel(label).fill(inDays(0));
    await button(office, 'Save').click();
    await link(office, 'Results').click();
    await upload(office, '順位,ナンバー,氏名,記録,5km', '7,1,Aoi,3:58:12,27:30', '1,900,Guest,2:20:00,16:30');
    await app.reload();
    await expect(app.getByLabel(/^Marathon Finisher, earned/)).toBeVisible();
    await app.goto('/my/records');
    await expect(app.getByText('#7')).toBeVisible();
  });

  await test.step('the member does not get into the office', async () => {
    await app.goto('/office');
    await app.getByLabel('Email address').fill(RUNNER.email);
    await app.getByLabel('Password').fill(RUNNER.password);
    await button(app, 'Sign in').click();
    await expect(app.getByText('This page is for editors')).toBeVisible();
  });
});

test('a large upload shows its progress while search answers', async ({ office, request }) => {
  const rows = Array.from(
    { length: 30_000 },
    (_, at) => `race-${at},第${at}回かわべマラソン,${inDays(60)},岐阜`,
  );
  await link(office, 'Races').first().click();
  await link(office, 'Import and export').click();
  await preview(office, '大会ID,大会名,開催日,都道府県', rows.join('\n'));
  await button(office, 'Apply').click();

  await expect(office.getByRole('progressbar')).toBeVisible();
  await expect(await request.get('/api/v1/races?q=かわべ')).toBeOK();
  await expect(office.getByText('The file is imported.')).toBeVisible({ timeout: 120_000 });
  await expect(office.getByRole('progressbar')).toHaveCount(0);
});

test('no work is lost to a double click, a language switch or an ended session', async ({
  office,
  server,
}) => {
  const open = (path: string) => office.goto(`${server.url}/office/${path}`);
  const devTools = await office.context().newCDPSession(office);
  await devTools.send('Animation.enable');
  /** A new page ignores clicks for the length of an animation, which stands still here however slow the machine is. */
  async function clickTwice(target: Locator, between?: () => Promise<unknown>) {
    await target.hover();
    await devTools.send('Animation.setPlaybackRate', { playbackRate: 0 });
    await office.mouse.down();
    await office.mouse.up();
    await between?.();
    await office.mouse.down();
    await office.mouse.up();
    await devTools.send('Animation.setPlaybackRate', { playbackRate: 1 });
  }

  await test.step('a refused form keeps its input in the other language', async () => {
    await open('races/new');
    await office.getByLabel('Name (required)').fill('二重クリック杯');
    await button(office, 'Save').click();
    await office.getByText('Paying and refunds').click();
    await office.getByLabel('Days to pay').fill('10');
    await link(office, '日本語').click();
    await expect(office.getByLabel('大会名（必須）')).toHaveValue('二重クリック杯');
    await link(office, 'English').click();
    await expect(office.getByLabel('Days to pay')).toHaveValue('10');
  });

  await test.step('it is there again after signing in anew', async () => {
    await office.getByLabel('Date (required)').fill(inDays(-1));
    await office.getByLabel('Prefecture (required)').selectOption('岐阜県');
    await office.context().clearCookies();
    await button(office, 'Save').click();
    await link(office, 'Sign in').click();
    await office.getByLabel('Email address').fill('editor@example.com');
    await office.getByLabel('Password').fill("the editor's password");
    await button(office, 'Sign in').click();
    await expect(office.getByText('What you typed is back in the form.')).toBeVisible();
    await expect(office.getByLabel('Prefecture (required)')).toHaveValue('岐阜県');
  });

  await test.step('a double click saves one race', async () => {
    await clickTwice(button(office, 'Save'));
    await expect(office.getByText('Saved.')).toBeVisible();
    await open('races');
    await expect(link(office, '二重クリック杯')).toHaveCount(1);
  });

  await test.step("a second click does not reach the row that has taken the first one's place", async () => {
    await link(office, '二重クリック杯').click();
    const raceId = new URL(office.url()).searchParams.get('id');
    await open('results');
    const rows = ['a', 'b', 'c'].map((name) => `${name}@example.com,${raceId},10,完走`);
    await upload(office, '会員メール,大会ID,距離km,完走', ...rows);
    await open(`races/results?id=${raceId}&done=deleted`);
    await clickTwice(button(office, 'Remove').first(), () => office.getByText('2 in all').waitFor());
    await open(`races/results?id=${raceId}`);
    await expect(button(office, 'Remove')).toHaveCount(2);
  });

  await test.step('a second tap while a sign-up is at work still signs the member in', async () => {
    await office.context().clearCookies();
    await office.goto(`${server.url}/portal/sign-up`);
    for (const [name, value] of Object.entries(RUNNER))
      await office.locator(`input[name=${name}]`).fill(value);
    await clickTwice(button(office, 'Create account'), () => setTimeout(120));
    await expect(office.getByRole('heading', { name: 'Your account' })).toBeVisible();
  });
});

test('the portal and the office pass axe, and nothing in them scrolls sideways at 320 points', async ({
  office,
  server,
}) => {
  async function expectUsable() {
    await office.locator('details').evaluateAll((folds) => folds.forEach((fold) => (fold.open = true)));
    await expectAccessible(office);
    const scrolling = await office
      .locator('html, main div, nav, details')
      .evaluateAll((boxes) =>
        boxes
          .filter((box) => box.scrollWidth > box.clientWidth + 1 && box.clientWidth > 0)
          .map((box) => box.className || box.tagName),
      );
    expect(scrolling, office.url()).toEqual([]);
  }

  await office.setViewportSize({ width: 320, height: 640 });
  await office.goto(`${server.url}/office/races/sheets`);
  await preview(
    office,
    '大会ID,大会名,開催日,都道府県,距離km,部門',
    `r,かわべ水辺マラソン,${inDays(60)},岐阜,10,男子40歳以上`,
  );
  await expectUsable();
  await button(office, 'Apply').click();
  await link(office, 'Back').click();
  await link(office, 'New').click();
  await button(office, 'Save').click();
  await expect(office.getByLabel('Name (required)')).toBeFocused();
  await expectUsable();

  const ofRace = ['distances', 'distance', 'rounds/edit', 'questions/edit', 'bibs'].map(
    (part) => `races/${part}?id=r&`,
  );
  const pages = [
    ...['sign-in', 'sign-up', 'forgot-password', 'account', 'nothing'].map((page) => `portal/${page}?`),
    ...['?', 'races?', 'log?', 'texts?', 'results?', 'passes?race=r&', ...ofRace].map(
      (page) => `office/${page}`,
    ),
  ];
  for (const page of pages) {
    await office.goto(`${server.url}/${page}lang=ja`);
    await expectUsable();
  }
});
