import path from 'node:path';
import { defineConfig } from 'vitest/config';

const folder = (name: string) => path.resolve(import.meta.dirname, name);
const hasPostgres = Boolean(process.env.TEST_DATABASE_URL);

export default defineConfig({
  resolve: { alias: { '@backend': folder('backend/app'), '@domain': folder('domain') } },
  test: {
    include: [hasPostgres ? 'backend/tests/**/*.test.ts' : '{backend,domain,standin}/**/*.test.ts'],
    // Files named *.full.test.ts need PostgreSQL.
    exclude: hasPostgres ? [] : ['**/*.full.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
