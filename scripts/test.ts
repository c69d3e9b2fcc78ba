// Runs the parts of a suite side by side: `quick` for `npm test`, `full` for `npm run test:full`.
// Further arguments choose parts. Each part's output is printed whole when it ends.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { packageFile } from '@backend/core/packageFiles';
import { startScratchPostgres } from '../bench/support/scratchPostgres';

type Part = () => Promise<void>;

/** Together these spare the tools about a quarter of their processor time. */
const NODE_OPTIONS = `--max-semi-space-size=64 --require ${JSON.stringify(packageFile('scripts/shortRun.cjs'))}`;

async function run(command: string, env = {}): Promise<void> {
  const startedAt = performance.now();
  const child = spawn(`${command} 2>&1`, { shell: true, env: { ...process.env, NODE_OPTIONS, ...env } });
  const [output, [code]] = await Promise.all([child.stdout.toArray(), once(child, 'close')]);
  console.log(`\n$ ${command} (${Math.round((performance.now() - startedAt) / 1000)} s)`);
  process.stdout.write(Buffer.concat(output));
  if (code !== 0) throw new Error(`${command} failed`);
}

let building: Promise<void> | undefined;
const built = () => (building ??= run('npm run -s build'));

const SUITES: Record<string, Record<string, Part>> = {
  quick: {
    // Lint resolves imports, among them the generated API types.
    source: () => run('npm run -s types && npm run -s lint'),
    backend: () => run('vitest run'),
    // One file goes first and fills Babel's cache, or every worker would compile the same app at the same time.
    ios: async () => {
      await run('jest src/tests/renderCounts --selectProjects ios');
      await run('jest --selectProjects ios --testPathIgnorePatterns renderCounts', { TOGETHER: true });
    },
  },
  full: {
    async postgres() {
      const postgres = await startScratchPostgres();
      await run('vitest run', { TEST_DATABASE_URL: postgres.url }).finally(postgres.remove);
    },
    android: () => run('jest --selectProjects android --maxWorkers 1', { TOGETHER: true }),
    browser: () => built().then(() => run('playwright test')),
    release: () => built().then(() => run('vitest run --mode release')),
  },
};

const [suite = 'quick', ...named] = process.argv.slice(2);
const parts = SUITES[suite] ?? {};
const chosen = named.length > 0 ? named : Object.keys(parts);
console.log(`Running ${chosen.join(', ')}…`);

const outcomes = await Promise.allSettled(
  chosen.map((name) => parts[name]?.() ?? Promise.reject(new Error(`There is no part called ${name}`))),
);
const failures = outcomes.flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason] : []));
console.log(`\n${failures.map(String).join('\n') || `Passed: ${chosen.join(', ')}`}`);
process.exitCode = failures.length > 0 ? 1 : 0;
