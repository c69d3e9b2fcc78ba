import { and, between, desc, eq, gte, isNull, or } from 'drizzle-orm';
import type { Reminder } from '@domain/schemas/member';
import { DAY_MS, isoInstant } from '@domain/time';
import type { Language } from '@domain/vocabulary';
import type { Runtime } from '../../db/runtime';
import { articles } from '../../db/tables/catalogue';

const NEWS_LIFETIME_MS = 7 * DAY_MS;

const HEADINGS = {
  magazine: { ja: '新着記事', en: 'New article' },
  editors_pick: { ja: '編集部のおすすめ', en: "New editors' pick" },
};

/** An announcement of each article and pick of the last week, the newest first. */
export async function recentNews({ db }: Runtime, language: Language, now: number): Promise<Reminder[]> {
  const { id, kind, title, publishedAt, publishedUntil, targetKind, targetId } = articles;
  const published = await db
    .select({ id, kind, title, publishedAt, targetKind, targetId })
    .from(articles)
    .where(
      and(
        eq(articles.withdrawn, false),
        between(publishedAt, isoInstant(now - NEWS_LIFETIME_MS), isoInstant(now)),
        or(isNull(publishedUntil), gte(publishedUntil, isoInstant(now))),
      ),
    )
    .orderBy(desc(publishedAt), id);

  return published.map((article) => ({
    id: `news:${article.id}`,
    type: 'news',
    fireAt: article.publishedAt,
    isOverdue: true,
    offsetMin: null,
    deadline: null,
    title: HEADINGS[article.kind][language],
    body: article.title,
    opens:
      article.targetKind && article.targetId
        ? { kind: article.targetKind, id: article.targetId }
        : { kind: 'article', id: article.id },
    raceId: null,
    entryId: null,
  }));
}
