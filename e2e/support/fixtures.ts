import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { standinControls, type TestMember } from '../../src/tests/support/standinControls';
import { spawnStandin } from '../../src/tests/support/standinProcess.cjs';
import { storedSession } from '../../src/tests/support/storedSession';

export { expect };
export { expectAccessible } from './accessibility';

/** Playwright clicks faster than a person, so the app would take two clicks in one place for a double tap. */
function tapAtLeisure() {
  let delayMs = 0;
  function delay(event: Event) {
    if (event.type === 'mousedown' && !('isDoubleTapping' in window)) delayMs += 1000;
    Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + delayMs });
  }
  for (const type of ['mousedown', 'mouseup', 'click']) addEventListener(type, delay, true);
}

/** Taps a control, and the same place again a moment later, whatever is there by then. */
export async function doubleTap(control: Locator): Promise<void> {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const devTools = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (const timestamp of [start, start + 0.3]) {
    const mouse = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1, timestamp } as const;
    await devTools.send('Input.dispatchMouseEvent', { type: 'mousePressed', ...mouse });
    await devTools.send('Input.dispatchMouseEvent', { type: 'mouseReleased', ...mouse });
    await page.evaluate((isFirst) => {
      if (isFirst) Object.assign(window, { isDoubleTapping: true });
      else Reflect.deleteProperty(window, 'isDoubleTapping');
      return new Promise(requestAnimationFrame);
    }, timestamp === start);
  }
}

export const test = base.extend<{ standin: ReturnType<typeof standinControls> }, { origin: string }>({
  origin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern
    async ({}, provide) => provide(await spawnStandin({ PORT: '0' })),
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ origin }, provide) => provide(origin),
  standin: [
    async ({ origin }, provide) => {
      const standin = standinControls(origin, fetch);
      await standin.reset();
      await provide(standin);
    },
    { auto: true },
  ],
  // Whatever a test is about, the app must not throw.
  async page({ page }, provide) {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    await page.addInitScript(tapAtLeisure);
    await provide(page);
    expect(faults).toEqual([]);
  },
});

async function goThroughPortal(page: Page, button: RegExp, typed: Record<string, string>): Promise<void> {
  await expect(page).toHaveURL(/\/sign-in$/);
  const opening = page.waitForEvent('popup');
  await page.getByRole('button', { name: button }).click();
  const portal = await opening;
  for (const [name, value] of Object.entries(typed))
    await portal.locator(`input[name="${name}"]`).fill(value);
  await portal.locator('form button').first().click({ noWaitAfter: true });
  await expect(page).not.toHaveURL(/\/sign-in$/);
}

/** From the Sign-in screen, through the portal's pop-up, and back. */
export const signIn = (page: Page, { email, password }: Pick<TestMember, 'email' | 'password'>) =>
  goThroughPortal(page, /^(Sign in|ログイン)$/, { email, password });

export const signUp = (
  page: Page,
  account = { name: 'Aoi Runner', email: 'aoi@example.com', password: 'a long enough password' },
) => goThroughPortal(page, /^(Create a free account|無料でアカウントを作成)$/, account);

export async function storeSession(page: Page, member: TestMember): Promise<void> {
  await page.goto('/healthz');
  const { storage, keychain } = storedSession(member);
  await page.evaluate((rows) => Object.assign(localStorage, rows) && undefined, { ...storage, ...keychain });
}

/** Opens a screen as a member who signed in on an earlier visit. */
export async function openAs(page: Page, member: TestMember, path: string): Promise<void> {
  await storeSession(page, member);
  await page.goto(path);
}
