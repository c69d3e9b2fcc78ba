import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, smallint, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { COMMENT_STATUSES } from '@domain/reviews';
import { users } from './accounts';
import { raceDistances, races } from './catalogue';
import { instant, kilometres } from './columns';

export const distanceProfiles = pgTable('distance_profiles', {
  distanceId: text()
    .primaryKey()
    .references(() => raceDistances.id, { onDelete: 'cascade' }),
  trackKm: kilometres().notNull(),
  /** Metres at even steps from start to finish. */
  heights: jsonb().$type<number[]>().notNull(),
});

export const reviews = pgTable(
  'reviews',
  {
    /** New whenever the comment changes, so that an editor approves only the words that they read. */
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    raceId: text()
      .notNull()
      .references(() => races.id, { onDelete: 'cascade' }),
    stars: smallint().notNull(),
    comment: text(),
    commentStatus: text({ enum: COMMENT_STATUSES }),
    writtenAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.raceId),
    index().on(table.raceId),
    index('reviews_waiting')
      .on(table.writtenAt)
      .where(sql`comment_status = 'waiting'`),
  ],
);
