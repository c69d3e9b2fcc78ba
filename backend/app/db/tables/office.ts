import { bigserial, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { Bilingual } from '@domain/vocabulary';
import { users } from './accounts';
import { instant } from './columns';

const EDITOR_ACTIONS = [
  'create',
  'update',
  'withdraw',
  'restore',
  'delete',
  'import',
  'export',
  'confirm_payment',
  'correct_payment',
  'settle_refund',
  'undo_refund',
  'export_refunds',
  'call_off',
  'message',
  'check_in',
  'undo_check_in',
  'draw',
  'accepted',
  'declined',
] as const;

/** Who did what in the back office. It names the editor by address, so that it outlives their account. */
export const editorChanges = pgTable('editor_changes', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  madeAt: instant().notNull(),
  editorEmail: text().notNull(),
  action: text({ enum: EDITOR_ACTIONS }).notNull(),
  section: text().notNull(),
  /** An id or a payment reference, and never a member's name. */
  subject: text().notNull(),
  detail: jsonb().$type<Bilingual>().notNull(),
});

/** A file between its preview and its import. It is kept here since another server process may get the next request. */
export const uploads = pgTable('uploads', {
  id: text().primaryKey(),
  editorId: text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  kind: text().notNull(),
  /** The course, the race or the lottery that the file belongs to, where it belongs to one. */
  subjectId: text(),
  fileName: text().notNull(),
  /** Base64. Null from the moment that its import starts. */
  content: text(),
  /** Of the finished import. */
  report: jsonb(),
  uploadedAt: instant().notNull(),
});
