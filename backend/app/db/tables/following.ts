import { index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { events } from './catalogue';

const memberId = () =>
  text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** Apart from `plans`, because the portal plans only races. */
export const eventClips = pgTable(
  'event_clips',
  {
    userId: memberId(),
    eventId: text()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.eventId] }), index().on(table.eventId)],
);

export const follows = pgTable(
  'follows',
  {
    userId: memberId(),
    /** Made from the two names, so that following twice is following once. */
    id: text().notNull(),
    organiser: text(),
    series: text(),
    /** When each coming event was first shown, in epoch milliseconds; 0 for those listed before the follow. */
    firstShown: jsonb().$type<Record<string, number>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
