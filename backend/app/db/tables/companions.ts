import { jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { SHIRT_SIZES } from '@domain/form/answers';
import type { RunnerDetails } from '@domain/runnerDetails';
import { users } from './accounts';
import { instant } from './columns';

/** Family and friends whom a member enters. An entry keeps its own copy of their details. */
export const companions = pgTable(
  'companions',
  {
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: text().notNull(),
    runner: jsonb().$type<Partial<RunnerDetails>>().notNull(),
    tshirtSize: text({ enum: SHIRT_SIZES }),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
