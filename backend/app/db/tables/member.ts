import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { CLIP_SOURCES, MEMBERSHIP_STAGES, TEAM_REQUEST_STATUSES } from '@domain/activity';
import { CLIP_MARKS } from '@domain/clipMarks';
import { DEVICE_PLATFORMS } from '@domain/reminders';
import type { Split } from '@domain/schemas/member';
import { TOPIC_KEYS } from '@domain/vocabulary';
import { users } from './accounts';
import { races, teams } from './catalogue';
import { instant, kilometres } from './columns';

const memberId = () => text().references(() => users.id, { onDelete: 'cascade' });
const generatedId = () =>
  text()
    .primaryKey()
    .default(sql`gen_random_uuid()`);

/** A clip in the app and a plan on the portal are this one row, so the two cannot drift apart. */
export const plans = pgTable(
  'plans',
  {
    id: generatedId(),
    userId: memberId().notNull(),
    raceId: text()
      .notNull()
      .references(() => races.id, { onDelete: 'cascade' }),
    source: text({ enum: CLIP_SOURCES }).notNull(),
    hasDraft: boolean().notNull().default(false),
    mark: text({ enum: CLIP_MARKS }),
    /** Not a reference: the mark outlasts a distance that an editor removes. */
    distanceId: text(),
    note: text(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.raceId), index().on(table.raceId)],
);

/** Only the topics that a member has set. */
export const topicChoices = pgTable(
  'topic_choices',
  { userId: memberId().notNull(), key: text({ enum: TOPIC_KEYS }).notNull(), enabled: boolean().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    userId: memberId().notNull(),
    platform: text({ enum: DEVICE_PLATFORMS }).notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** When a device shows a reminder. Once that moment has passed, the reminder counts as delivered. */
export const reminderDeliveries = pgTable(
  'reminder_deliveries',
  {
    userId: memberId().notNull(),
    reminderId: text().notNull(),
    deviceToken: text().notNull(),
    shownAt: instant().notNull(),
    /** What it tells of. Null for news. */
    deadline: instant(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.reminderId, table.deviceToken] })],
);

export const raceRecords = pgTable(
  'race_records',
  {
    id: generatedId(),
    email: text().notNull(),
    /** Null until a member has verified the address. */
    userId: memberId(),
    raceId: text()
      .notNull()
      .references(() => races.id),
    /** Tells apart one runner's results, in a race that allows several distances. */
    ordinal: smallint().notNull().default(0),
    distanceKm: kilometres().notNull(),
    netTimeSec: integer(),
    grossTimeSec: integer(),
    rank: integer(),
    splits: jsonb().$type<Split[]>(),
    finished: boolean().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.email, table.raceId, table.ordinal),
    index().on(table.userId),
    index().on(table.raceId),
  ],
);

/** What was last reported. A null figure is derived. */
export const activityFigures = pgTable('activity_figures', {
  userId: memberId().primaryKey(),
  mileagePoints: integer(),
  rewardPoints: integer(),
  membershipStage: text({ enum: MEMBERSHIP_STAGES }),
});

export const monthDistances = pgTable(
  'month_distances',
  {
    userId: memberId().notNull(),
    month: text().notNull(),
    distanceKm: numeric({ precision: 6, scale: 1, mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.month] })],
);

export const teamRequests = pgTable(
  'team_requests',
  {
    id: generatedId(),
    userId: memberId().notNull(),
    teamId: text()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    status: text({ enum: TEAM_REQUEST_STATUSES }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex('team_requests_one_standing')
      .on(table.teamId, table.userId)
      .where(sql`status <> 'declined'`),
  ],
);

/** The ids of recent signed calls, kept for as long as their signatures hold. */
export const portalCalls = pgTable(
  'portal_calls',
  { id: text().primaryKey(), expiresAt: instant().notNull() },
  (table) => [index().on(table.expiresAt)],
);
