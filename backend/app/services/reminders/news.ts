import type { Reminder } from '@domain/schemas/member';
import { DAY_MS, epochMs } from '@domain/time';
import type { Language } from '@domain/vocabulary';
import { articleFilters, pickFilters } from '../catalogue/plans/articles';
import type { Site } from '../site';

const NEWS_LIFETIME_MS = 7 * DAY_MS;

const HEADINGS = {
  magazine: { ja: '新着記事', en: 'New article' },
  editors_pick: { ja: '編集部のおすすめ', en: "New editors' pick" },
};

/** An announcement of each article and pick of the last week that the feed shows, the newest first. */
export async function recentNews({ catalogue }: Site, language: Language): Promise<Reminder[]> {
  const published = await catalogue.read((view) => {
    const { articles, now } = view;
    const isRecent = articles.columns.between('from', now - NEWS_LIFETIME_MS);
    return [articleFilters(view), pickFilters(view)]
      .flatMap((filters) => [...articles.slotsMeeting([isRecent, ...filters])])
      .map((slot) => articles.rowAt(slot));
  });
  published.sort((a, b) => epochMs(b.publishedAt) - epochMs(a.publishedAt) || a.id.localeCompare(b.id));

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
