import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { SHIRT_SIZES } from '@domain/entryForm';
import type { RunnerDetails } from '@domain/runnerDetails';
import type { EntryAnswers } from '@domain/schemas/entry';
import { ENTRY_STATUSES } from '@domain/vocabulary';
import { users } from './accounts';
import { events, raceDistances } from './catalogue';
import { instant } from './columns';

/** The entries of one race or one event. Its row is the lock that every change to them takes. */
export const rosters = pgTable('rosters', {
  id: text().primaryKey(),
  lastBib: integer().notNull().default(0),
});

/**
 * The places of one race distance or one event. It has a row from its first entry on, whose foreign key keeps the
 * listing from being deleted. On `entries` that key would be checked again for each entry of a rush.
 */
export const pools = pgTable('pools', {
  id: text().primaryKey(),
  distanceId: text().references(() => raceDistances.id),
  eventId: text().references(() => events.id),
  /** Its entries that are stored as paid or pending, overdue ones included. */
  held: integer().notNull().default(0),
});

/** Each wording of the terms that somebody agreed to, stored once under its hash. */
export const agreedTerms = pgTable('agreed_terms', {
  id: text().primaryKey(),
  wording: text().notNull(),
});

/** An entry for a race distance, or an application for an event. */
export const entries = pgTable(
  'entries',
  {
    id: text().primaryKey(),
    userId: text().references(() => users.id, { onDelete: 'set null' }),
    rosterId: text().notNull(),
    poolId: text().notNull(),
    raceId: text(),
    distanceId: text(),
    eventId: text(),
    /** Still pending for a while after its deadline: read it through `entryStatusAt`. */
    status: text({ enum: ENTRY_STATUSES }).notNull(),
    feeYen: integer().notNull(),
    paysAtVenue: boolean().notNull(),
    termsId: text().notNull(),
    paymentReference: text().notNull().unique(),
    paymentDeadline: instant(),
    answers: jsonb().$type<EntryAnswers>().notNull(),
    runner: jsonb().$type<RunnerDetails>(),
    bibNumber: text(),
    /** When it became paid, which is when its pass was issued. */
    confirmedAt: instant(),
    checkedInAt: instant(),
    idempotencyKey: text(),
    /** Tells a retry from another request under the same key. */
    requestHash: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.idempotencyKey),
    index().on(table.rosterId, table.createdAt),
    index()
      .on(table.paymentDeadline)
      .where(sql`status = 'pending_payment'`),
  ],
);

export const REFUND_REASONS = ['cancelled', 'called_off', 'late', 'full', 'paid_twice'] as const;
export type RefundReason = (typeof REFUND_REASONS)[number];

/** Money that was received. It either pays for its entry or is owed back. */
export const payments = pgTable(
  'payments',
  {
    id: text().primaryKey(),
    entryId: text()
      .notNull()
      .references(() => entries.id),
    /** The reporting system's own id for it. */
    externalId: text().unique(),
    amountYen: integer().notNull(),
    paidAt: instant().notNull(),
    refundReason: text({ enum: REFUND_REASONS }),
    refundedAt: instant(),
  },
  (table) => [index().on(table.entryId)],
);

/** What the entry form is prefilled with. */
export const runnerProfiles = pgTable('runner_profiles', {
  userId: text()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  tshirtSize: text({ enum: SHIRT_SIZES }),
  runner: jsonb().$type<RunnerDetails>(),
});
