import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** Single values of the site: its format version, its signing secret, the operator's texts. */
export const siteValues = pgTable('site_values', {
  key: text().primaryKey(),
  value: jsonb().notNull(),
});
