import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { ENTRY_STATUSES } from '@domain/vocabulary';
import { users } from './accounts';
import { events, raceDistances, races } from './catalogue';
import { instant } from './columns';

/** The places of one race distance or one event. Its row is the lock that entries queue on. */
export const pools = pgTable('pools', {
  id: text().primaryKey(),
  /** Its entries that are stored as paid or pending, overdue ones included. */
  held: integer().notNull().default(0),
});

/** An entry for a race distance, or an application for an event. */
export const entries = pgTable(
  'entries',
  {
    id: text().primaryKey(),
    userId: text().references(() => users.id, { onDelete: 'set null' }),
    poolId: text().notNull(),
    raceId: text().references(() => races.id),
    distanceId: text().references(() => raceDistances.id),
    eventId: text().references(() => events.id),
    status: text({ enum: ENTRY_STATUSES }).notNull(),
    feeYen: integer().notNull(),
    paymentDeadline: instant(),
    answers: jsonb().notNull(),
    bibNumber: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index()
      .on(table.paymentDeadline)
      .where(sql`status = 'pending_payment'`),
  ],
);
