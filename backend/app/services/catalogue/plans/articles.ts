import type { ArticleQuery, PickQuery } from '@domain/schemas/feed';
import { dayNumber } from '@domain/time';
import { testsAmong, type Filters } from '../../search/narrowing';
import { highestFirst, type Order, type RankKey } from '../../search/ranking';
import type { SearchPlan } from '../../search/search';
import { lastDayNumberOf } from '../indexes/events';
import { AFTER_THE_ORDERED } from '../indexes/listing';
import type { ArticleRow, CourseRow, EventRow, RaceRow } from '../rows';
import type { CatalogueView } from '../view';

const TAGS_OFFERED = 20;
const inPeriod = ({ articles: { columns }, now }: CatalogueView): Filters => [
  columns.between('from', undefined, now),
  columns.between('until', now),
];

export function publishedArticle(view: CatalogueView, id: string | null): ArticleRow | undefined {
  const slot = id === null ? undefined : view.articles.slotOf(id);
  if (slot === undefined) return undefined;
  return testsAmong(inPeriod(view)).every((test) => test(slot)) ? view.articles.rowAt(slot) : undefined;
}

export interface PickTarget {
  race?: RaceRow;
  event?: EventRow;
  course?: CourseRow;
  article?: ArticleRow;
}

/** What a pick points to, which is nothing for one with a page of its own. Undefined where that is gone or over. */
export function targetOf(view: CatalogueView, { targetKind, targetId }: ArticleRow): PickTarget | undefined {
  switch (targetKind) {
    case null:
      return {};
    case 'race': {
      const race = view.races.listedRow(targetId);
      return race && race.disruption !== 'cancelled' && dayNumber(race.raceDate) >= view.today
        ? { race }
        : undefined;
    }
    case 'event': {
      const event = view.events.listedRow(targetId);
      return event && event.disruption !== 'cancelled' && lastDayNumberOf(event) >= view.today
        ? { event }
        : undefined;
    }
    case 'course': {
      const course = view.courses.listedRow(targetId);
      return course && { course };
    }
    case 'article': {
      const article = publishedArticle(view, targetId);
      return article && { article };
    }
  }
}

export const articleFilters = (view: CatalogueView): Filters => [
  view.articles.columns.between('isPick', 0, 0),
  ...inPeriod(view),
];

export const pickFilters = (view: CatalogueView): Filters => [
  view.articles.columns.isSet('isPick'),
  ...inPeriod(view),
  (slot) => targetOf(view, view.articles.rowAt(slot)) !== undefined,
];

/** 0 for an article or pick about something in these prefectures, and 1 for the rest. */
export const homeFirst =
  (view: CatalogueView, home: readonly number[] | undefined): RankKey =>
  (slot) => {
    if (!home) return 0;
    const row = view.articles.rowAt(slot);
    const { race, event, course, article = row } = targetOf(view, row) ?? {};
    const subjects = [race, event, course, ...article.raceIds.map((id) => view.races.listedRow(id))];
    return Number(!subjects.some((subject) => subject && home.includes(subject.prefectureCode)));
  };

export const newestFirst = ({ articles }: CatalogueView): RankKey =>
  highestFirst(articles.columns.values('from'));

export function pickOrder(view: CatalogueView, home: readonly number[] | undefined): Order {
  const [isAway, position] = [homeFirst(view, home), view.articles.columns.reader('position')];
  return [(slot) => isAway(slot) * 4 * AFTER_THE_ORDERED + position(slot), newestFirst(view)];
}

export function mostUsedTags(view: CatalogueView): string[] {
  const uses = new Map<string, number>();
  for (const slot of view.articles.slotsMeeting(articleFilters(view))) {
    for (const tag of view.articles.rowAt(slot).tags) uses.set(tag, (uses.get(tag) ?? 0) + 1);
  }
  return [...uses]
    .sort(([tagA, usesA], [tagB, usesB]) => usesB - usesA || (tagA < tagB ? -1 : 1))
    .slice(0, TAGS_OFFERED)
    .map(([tag]) => tag);
}

export const articlePlan = (view: CatalogueView): SearchPlan<ArticleRow, ArticleQuery> => ({
  name: 'articles',
  index: view.articles,
  filters: ({ tag }) => [
    ...articleFilters(view),
    tag ? (slot) => view.articles.rowAt(slot).tags.includes(tag) : undefined,
  ],
  order: () => [newestFirst(view), () => 0],
  filterParams: [['tag']],
});

export const pickPlan = (view: CatalogueView): SearchPlan<ArticleRow, PickQuery> => ({
  name: 'picks',
  index: view.articles,
  filters: () => pickFilters(view),
  order: ({ prefecture }) => pickOrder(view, prefecture),
  filterParams: [],
});
