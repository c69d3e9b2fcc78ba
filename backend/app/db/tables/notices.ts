import { sql } from 'drizzle-orm';
import { bigserial, boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { Notice } from '@domain/notices/notice';
import type { NoticeWords } from '@domain/notices/wording';
import { MAIL_FAULTS } from '../../core/mail';
import { instant } from './columns';

/**
 * What a member was told, and the mail that is owed for it. One is written with every entry of a rush, so it has no
 * foreign key to check: closing an account deletes the member's notices itself.
 */
export const notices = pgTable(
  'notices',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    userId: text().notNull(),
    entryId: text(),
    raceId: text(),
    eventId: text(),
    facts: jsonb().$type<Notice>().notNull(),
    createdAt: instant().notNull(),
    isRead: boolean().notNull().default(false),
    /** Null once the mail is sent or given up. */
    mailDueAt: instant(),
    mailAttempts: integer().notNull().default(0),
    /** Why the last attempt failed. Null once it is sent. */
    mailFault: text({ enum: MAIL_FAULTS }),
    /** The mail server's own words for that. */
    mailReply: text(),
  },
  (table) => [
    index().on(table.userId, table.id),
    index()
      .on(table.mailDueAt, table.id)
      .where(sql`mail_due_at is not null`),
    index()
      .on(table.mailFault)
      .where(sql`mail_fault is not null`),
  ],
);

/** An editor's message to the entrants of a race or event. */
export const entrantMessages = pgTable(
  'entrant_messages',
  {
    id: text().primaryKey(),
    raceId: text(),
    eventId: text(),
    words: jsonb().$type<NoticeWords>().notNull(),
    /** Null: members who read English get the same words. */
    wordsEn: jsonb().$type<NoticeWords>(),
    recipients: integer().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.sentAt)],
);
