import path from 'node:path';
import { defineConfig } from 'vitest/config';

const folder = (name: string) => path.resolve(import.meta.dirname, name);

/** `npm test` runs the last of these; `npm run test:full` the other two. */
function suite(mode: string) {
  if (mode === 'release') return { include: ['release/*.test.ts'], testTimeout: 1_800_000 };
  if (process.env.TEST_DATABASE_URL) return { include: ['backend/tests/**/*.test.ts'] };
  return { include: ['{backend,domain,standin}/**/*.test.ts'], exclude: ['**/*.full.test.ts'] };
}

export default defineConfig(({ mode }) => ({
  resolve: { alias: { '@backend': folder('backend/app'), '@domain': folder('domain') } },
  // Files share their worker's modules, so the database, the dictionary and the server load once a worker.
  test: { isolate: false, testTimeout: 480_000, hookTimeout: 300_000, ...suite(mode) },
}));
