import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import type { StockHeld } from '@domain/entries/counts';
import { END_REASONS, type EntryRecord } from '@domain/entries/entryRecord';
import type { Address } from '@domain/form/address';
import { SHIRT_SIZES } from '@domain/form/answers';
import type { UsedBibs } from '@domain/raceDay/bibNumbers';
import type { RunnerDetails } from '@domain/runnerDetails';
import { ENTRY_STATUSES } from '@domain/vocabulary';
import { users } from './accounts';
import { events, raceDistances } from './catalogue';
import { instant, textList } from './columns';

const count = () => integer().notNull().default(0);

/** The entries of one race or one event. Its row is the lock that every change to them takes. */
export const entryBooks = pgTable('entry_books', {
  id: text().primaryKey(),
  usedBibs: jsonb().$type<UsedBibs>().notNull().default([]),
  lastApplicationNumber: count(),
  lastQueueNumber: count(),
  stockHeld: jsonb().$type<StockHeld>().notNull().default({}),
});

/**
 * A pool has a row for each round from its first entry on, whose foreign key keeps the listing from being deleted.
 * On `entries` that key would be checked again for each entry of a rush.
 */
export const placeCounts = pgTable(
  'place_counts',
  {
    poolId: text().notNull(),
    roundId: text().notNull(),
    bookId: text().notNull(),
    distanceId: text().references(() => raceDistances.id),
    eventId: text().references(() => events.id),
    held: count(),
    waiting: count(),
    applied: count(),
    released: count(),
  },
  (table) => [primaryKey({ columns: [table.poolId, table.roundId] }), index().on(table.bookId)],
);

/** Each wording of the terms that somebody agreed to, stored once under its hash. */
export const agreedTerms = pgTable('agreed_terms', {
  id: text().primaryKey(),
  wording: text().notNull(),
});

const listOf = <Field extends keyof EntryRecord>() =>
  jsonb()
    .$type<EntryRecord[Field]>()
    .notNull()
    .default(sql`'[]'`);

/**
 * A row is an EntryRecord, which explains its fields. It has no foreign key, since a rush would check each for every
 * entry: entering locks the member instead, and deleting an account goes through the member's books.
 */
export const entries = pgTable(
  'entries',
  {
    id: text().primaryKey(),
    userId: text(),
    bookId: text().notNull(),
    poolId: text().notNull(),
    raceId: text(),
    distanceId: text(),
    eventId: text(),
    roundId: text().notNull(),
    status: text({ enum: ENTRY_STATUSES }).notNull(),
    endReason: text({ enum: END_REASONS }),
    places: integer().notNull().default(1),
    participants: listOf<'participants'>(),
    options: listOf<'options'>(),
    teamName: text(),
    address: jsonb().$type<Address>(),
    guardianConsent: boolean().notNull().default(false),
    termsId: text().notNull(),
    charges: listOf<'charges'>(),
    feeYen: integer().notNull(),
    waivedYen: count(),
    paidYen: count(),
    repaidYen: count(),
    paysAtVenue: boolean().notNull(),
    paymentReference: text().notNull().unique(),
    paymentDeadline: instant(),
    heldUntil: instant(),
    dueAt: instant(),
    applicationNumber: integer(),
    wantsToWait: boolean().notNull().default(false),
    queueNumber: integer(),
    releasedAt: instant(),
    successorId: text(),
    takesOverIds: textList(),
    borrowedPlaces: count(),
    confirmedAt: instant(),
    history: listOf<'history'>(),
    idempotencyKey: text(),
    requestHash: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.idempotencyKey),
    index().on(table.bookId, table.createdAt),
    index()
      .on(table.dueAt)
      .where(sql`due_at is not null`),
    index('entries_waiting')
      .on(table.poolId, table.roundId, table.queueNumber)
      .where(sql`status = 'waitlisted'`),
    index('entries_released')
      .on(table.bookId)
      .where(sql`released_at is not null`),
  ],
);

/** A lottery has a row from the first time that its seed's hash is asked for. */
export const draws = pgTable('draws', {
  roundId: text().primaryKey(),
  seed: text().notNull(),
  drawnAt: instant(),
  /** Application numbers. */
  drawnOrder: jsonb().$type<number[]>(),
  isOrganisersList: boolean().notNull().default(false),
});

/** What the entry form is prefilled with. */
export const runnerProfiles = pgTable('runner_profiles', {
  userId: text()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  tshirtSize: text({ enum: SHIRT_SIZES }),
  runner: jsonb().$type<Partial<RunnerDetails>>(),
  address: jsonb().$type<Address>(),
});
