import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { freePort } from '@backend/core/network';
import { addDays, tokyoDate } from '@domain/time';
import { runCli, startServerProcess, type ServerProcess } from '../bench/support/serverProcess';
import { expectAccessible, signUp } from './support/fixtures';

const RUNNER = { name: 'Aoi Runner', email: 'aoi@example.com', password: 'a long enough password' };
const RACE = 'Kawabe Riverside Marathon';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const link = (page: Page, name: string) => page.getByRole('link', { name, exact: true });
const inDays = (days: number) => addDays(tokyoDate(Date.now()), days);

/** Each test gets the real service, empty, and an editor who has just followed the printed link. */
const test = base.extend<{ server: ServerProcess & { editorLink: string }; office: Page }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern
  async server({}, provide) {
    const env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'office-')), PORT: `${await freePort()}` };
    const { stdout } = await runCli(['editor', 'editor@example.com'], env);
    const server = await startServerProcess(env);
    await provide({ ...server, editorLink: stdout.match(/http\S+/)![0] });
    await server.stop();
    await rm(env.DATA_DIR, { recursive: true });
  },
  baseURL: ({ server }, provide) => provide(server.url),
  async office({ browser, server }, provide) {
    const office = await (await browser.newContext({ viewport: { width: 1200, height: 800 } })).newPage();
    await office.goto(server.editorLink);
    await office.getByLabel('Password').fill("the editor's password");
    await button(office, 'Set password').click();
    await provide(office);
    await office.context().close();
  },
});

test.describe.configure({ timeout: 240_000 });
test.use({ actionTimeout: 30_000 });

async function preview(office: Page, ...rows: string[]) {
  const buffer = Buffer.from(rows.join('\n'));
  await office.getByLabel('File').setInputFiles({ name: 'sheet.csv', mimeType: 'text/csv', buffer });
  await button(office, 'Preview').click();
  await expect(office.getByText('This is a preview.')).toBeVisible({ timeout: 120_000 });
}

async function upload(office: Page, ...rows: string[]) {
  await preview(office, ...rows);
  await button(office, 'Apply').click();
  await expect(office.getByText('The file is imported.')).toBeVisible();
}

test('an editor runs a race on an empty server, from its listing to a badge', async ({
  server,
  office,
  page: app,
}) => {
  await test.step('the editor uploads a race and publishes a pick', async () => {
    await link(office, 'Races').click();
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
    await link(office, 'Payments').click();
    await office.getByLabel('Payment reference').fill(paymentReference);
    await button(office, 'Find').click();
    await expectAccessible(office);
    await button(office, 'Confirm payment').click();
    await expect(office.getByText('The payment is confirmed.')).toBeVisible();
  });

  await test.step('the pass is valid once', async () => {
    const pass = app
      .waitForResponse((reply) => reply.url().endsWith('/pass') && reply.ok())
      .then((reply) => reply.json());
    await app.reload();
    await button(app, 'Show check-in pass').click();
    await expect(app.getByRole('img', { name: 'Check-in QR code' })).toBeVisible();
    const { codePayload } = await pass;

    await link(office, 'Check-in').click();
    for (const verdict of ['Valid. The runner is checked in.', 'This pass is already used.']) {
      await expect(office.getByLabel('Pass code')).toBeFocused();
      await office.keyboard.type(`${codePayload}\n`);
      await expect(office.getByText(verdict)).toBeVisible();
    }
  });

  await test.step('the member verifies their address, results arrive and the badge appears', async () => {
    await app.goto(server.printed.stdout.match(/http\S+\/verify\S+/)![0]);
    await button(app, 'Verify').click();
    await expect(app.getByText('Your address is verified.')).toBeVisible();
    await app.goto('/my/badges');
    await expect(app.getByLabel(/^Marathon Finisher, locked/)).toBeVisible();

    await link(office, 'Results').click();
    await upload(
      office,
      '会員メール,大会ID,距離km,完走,ネットタイム',
      `${RUNNER.email},kawabe,42.195,完走,3:58:12`,
    );
    await app.reload();
    await expect(app.getByLabel(/^Marathon Finisher, earned/)).toBeVisible();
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
  await link(office, 'Import and export').click();
  await preview(office, '大会ID,大会名,開催日,都道府県', rows.join('\n'));
  await button(office, 'Apply').click();

  await expect(office.getByRole('progressbar')).toBeVisible();
  await expect(await request.get('/api/v1/races?q=かわべ')).toBeOK();
  await expect(office.getByText('The file is imported.')).toBeVisible({ timeout: 120_000 });
  await expect(office.getByRole('progressbar')).toHaveCount(0);
});

test('the portal and the office pass axe and fit 320 points', async ({ office, server }) => {
  await office.setViewportSize({ width: 320, height: 640 });
  async function expectUsable() {
    await expectAccessible(office);
    expect(await office.evaluate(() => document.documentElement.scrollWidth), office.url()).toBe(320);
  }

  await link(office, 'New').click();
  await button(office, 'Save').first().click();
  await expect(office.getByLabel('Name (required)')).toBeFocused();
  await expectUsable();

  const pages = [
    'portal/sign-in',
    'portal/sign-up',
    'portal/forgot-password',
    'portal/account',
    'portal/nothing',
  ];
  for (const page of [...pages, 'office/badges', 'office/results', 'office/passes', 'office/texts']) {
    await office.goto(`${server.url}/${page}?lang=ja`);
    await expectUsable();
  }
});
