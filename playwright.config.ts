import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

function chromiumPath(): string {
  const candidates = String(process.env.PATH)
    .split(path.delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => path.join(folder, name)));
  const found = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!found)
    throw new Error('Install Chromium (on Debian: apt-get install chromium), or set CHROMIUM_PATH.');
  return found;
}

export const CHROMIUM = {
  executablePath: chromiumPath(),
  // Nothing leaves this machine. Refusing requests with `route` would turn the browser's cache off.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
};

export default defineConfig({
  testDir: 'e2e',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: '75%',
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    // Otherwise each test would download the whole build a second time. offline.spec.ts allows them.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    // A test's page is gone before compiling its scripts ahead, or optimising them, could repay the time.
    launchOptions: {
      ...CHROMIUM,
      args: [...CHROMIUM.args, '--js-flags=--max-lazy --no-turbofan', '--disable-gpu'],
    },
  },
});
