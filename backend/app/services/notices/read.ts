import { and, desc, eq, lt, lte, sql } from 'drizzle-orm';
import { wordNotice, type NoticeWords } from '@domain/notices/wording';
import type { NoticeList, NoticeListQuery } from '@domain/schemas/notice';
import type { Language } from '@domain/vocabulary';
import type { Database } from '../../db/database';
import { users } from '../../db/tables/accounts';
import { events, races } from '../../db/tables/catalogue';
import { entrantMessages, notices } from '../../db/tables/notices';

/** Notices with what their words are made from, and whom they are for. */
export const selectNotices = (db: Database) =>
  db
    .select({
      stored: notices,
      name: sql<string | null>`coalesce(${races.name}, ${events.title})`,
      nameEn: sql<string | null>`coalesce(${races.nameEn}, ${events.titleEn})`,
      message: entrantMessages.words,
      messageEn: entrantMessages.wordsEn,
      member: { email: users.email, emailVerified: users.emailVerified, language: users.language },
    })
    .from(notices)
    .leftJoin(users, eq(users.id, notices.userId))
    .leftJoin(races, eq(races.id, notices.raceId))
    .leftJoin(events, eq(events.id, notices.eventId))
    .leftJoin(entrantMessages, sql`${entrantMessages.id} = ${notices.facts} ->> 'messageId'`);

export type NoticeRow = Awaited<ReturnType<typeof selectNotices>>[number];

export function wordsOf(
  { stored, name, nameEn, message, messageEn }: NoticeRow,
  language: Language,
): NoticeWords {
  const english = language === 'en' ? { name: nameEn, message: messageEn } : undefined;
  const subject = { name: english?.name ?? name ?? '', message: english?.message ?? message };
  return wordNotice(stored.facts, subject, language);
}

const isUnreadBy = (userId: string) => and(eq(notices.userId, userId), eq(notices.isRead, false));

export const countUnread = async (db: Database, userId: string) => ({
  unreadCount: await db.$count(notices, isUnreadBy(userId)),
});

/** The newest first. */
export async function noticesOf(
  db: Database,
  userId: string,
  { limit, cursor }: NoticeListQuery,
  language: Language,
): Promise<NoticeList> {
  const rows = await selectNotices(db)
    .where(and(eq(notices.userId, userId), cursor ? lt(notices.id, Number(cursor)) : undefined))
    .orderBy(desc(notices.id))
    .limit(limit + 1);
  const items = rows.slice(0, limit).map((row) => {
    const { id, facts, createdAt, isRead, entryId } = row.stored;
    return { id: String(id), kind: facts.kind, ...wordsOf(row, language), createdAt, isRead, entryId };
  });
  const nextCursor = rows.length > limit ? (items.at(-1)?.id ?? null) : null;
  return { items, nextCursor, ...(await countUnread(db, userId)) };
}

/** A notice that came after the list was shown stays unread. */
export async function markRead(db: Database, userId: string, upTo: string) {
  await db
    .update(notices)
    .set({ isRead: true })
    .where(and(isUnreadBy(userId), lte(notices.id, Number(upTo))));
  return countUnread(db, userId);
}

export const forgetNotices = (tx: Database, userId: string) =>
  tx.delete(notices).where(eq(notices.userId, userId));
