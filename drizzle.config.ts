import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './backend/app/db/tables/*.ts',
  out: './backend/migrations',
});
