import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** A page's form that was posted lately, so that a repeat gets its answer, whichever process takes it. */
export const formPosts = pgTable('form_posts', {
  id: text().primaryKey(),
  /** Null while the first post is at work. It can hold a session, so only the post itself decrypts it. */
  answer: text(),
  postedAt: instant().notNull(),
});
