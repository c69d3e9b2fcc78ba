// Runs the tests that need Chromium or PostgreSQL. Arguments choose parts: postgres, browser, release.
import { spawnSync } from 'node:child_process';
import { startScratchPostgres } from '../bench/support/scratchPostgres';

const passes = (command: string, env = {}) =>
  spawnSync(command, { shell: true, stdio: 'inherit', env: { ...process.env, ...env } }).status === 0;

const PARTS: Record<string, () => boolean | Promise<boolean>> = {
  async postgres() {
    const postgres = await startScratchPostgres();
    const passed = passes('vitest run', { TEST_DATABASE_URL: postgres.url });
    await postgres.remove();
    return passed;
  },
  browser: () => passes('npm run -s build') && passes('playwright test'),
  release: () => passes('vitest run --mode release'),
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PARTS);
const failed: string[] = [];
for (const name of chosen) {
  const passed = await Promise.resolve(PARTS[name]?.()).catch((error: Error) => console.error(error.message));
  if (!passed) failed.push(name);
}
console.log(failed.length > 0 ? `Failed: ${failed.join(', ')}` : `Passed: ${chosen.join(', ')}`);
process.exitCode = failed.length > 0 ? 1 : 0;
