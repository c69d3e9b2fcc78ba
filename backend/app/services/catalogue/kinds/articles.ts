import type { ArticleQuery, PickQuery } from '@domain/schemas/feed';
import { epochMs } from '@domain/time';
import { narrowed, testsAmong, type Filters } from '../../search/narrowing';
import { highestFirst, type Order, type RankKey } from '../../search/ranking';
import type { SearchPlan } from '../../search/search';
import { Shelf } from '../../search/shelf';
import type { ArticleRow, CourseRow, EventRow, RaceRow } from '../rows';
import type { Scene } from '../shelves';
import { lastDayOf } from './events';
import { dayNumber } from './listing';

const TAGS_OFFERED = 20;
/** Picks that an editor has not ordered follow those that are. */
const AFTER_THE_ORDERED = 2 ** 31;

export const createArticleShelf = () =>
  new Shelf({
    texts: (article: ArticleRow) => ({
      name: article.title,
      reading: article.reading,
      englishName: null,
      otherNames: [...article.aliases, ...article.tags],
      places: [],
      details: [article.summary, article.source],
    }),
    measures: (article) => ({
      isPick: Number(article.kind === 'editors_pick'),
      from: epochMs(article.publishedAt),
      until: epochMs(article.publishedUntil ?? Infinity),
      position: article.position ?? AFTER_THE_ORDERED,
    }),
    links: (article) => article.raceIds,
  });

const inPeriod = ({ articles: { columns }, now }: Scene): Filters => [
  columns.between('from', undefined, now),
  columns.between('until', now),
];

export function publishedArticle(scene: Scene, id: string | null): ArticleRow | undefined {
  const slot = id === null ? undefined : scene.articles.slotOf(id);
  if (slot === undefined) return undefined;
  return testsAmong(inPeriod(scene)).every((test) => test(slot)) ? scene.articles.rowAt(slot) : undefined;
}

export interface PickTarget {
  race?: RaceRow;
  event?: EventRow;
  course?: CourseRow;
  article?: ArticleRow;
}

/** What a pick points to, which is nothing for one with a page of its own. Undefined where that is gone or over. */
export function targetOf(scene: Scene, { targetKind, targetId }: ArticleRow): PickTarget | undefined {
  switch (targetKind) {
    case null:
      return {};
    case 'race': {
      const race = scene.races.listedRow(targetId);
      return race && race.disruption !== 'cancelled' && dayNumber(race.raceDate) >= scene.today
        ? { race }
        : undefined;
    }
    case 'event': {
      const event = scene.events.listedRow(targetId);
      return event && event.disruption !== 'cancelled' && lastDayOf(event) >= scene.today
        ? { event }
        : undefined;
    }
    case 'course': {
      const course = scene.courses.listedRow(targetId);
      return course && { course };
    }
    case 'article': {
      const article = publishedArticle(scene, targetId);
      return article && { article };
    }
  }
}

export const articleFilters = (scene: Scene): Filters => [
  scene.articles.columns.between('isPick', 0, 0),
  ...inPeriod(scene),
];

export const pickFilters = (scene: Scene): Filters => [
  scene.articles.columns.isSet('isPick'),
  ...inPeriod(scene),
  (slot) => targetOf(scene, scene.articles.rowAt(slot)) !== undefined,
];

/** 0 for an article or pick about something in these prefectures, and 1 for the rest. */
export const homeFirst =
  (scene: Scene, home: readonly number[] | undefined): RankKey =>
  (slot) => {
    if (!home) return 0;
    const row = scene.articles.rowAt(slot);
    const { race, event, course, article = row } = targetOf(scene, row) ?? {};
    const subjects = [race, event, course, ...article.raceIds.map((id) => scene.races.listedRow(id))];
    return Number(!subjects.some((subject) => subject && home.includes(subject.prefectureCode)));
  };

export const newestFirst = ({ articles }: Scene): RankKey => highestFirst(articles.columns.values('from'));

export function pickOrder(scene: Scene, home: readonly number[] | undefined): Order {
  const [isAway, position] = [homeFirst(scene, home), scene.articles.columns.reader('position')];
  return [(slot) => isAway(slot) * 4 * AFTER_THE_ORDERED + position(slot), newestFirst(scene)];
}

export function mostUsedTags(scene: Scene): string[] {
  const uses = new Map<string, number>();
  for (const slot of narrowed(scene.articles.listedSlots(), articleFilters(scene))) {
    for (const tag of scene.articles.rowAt(slot).tags) uses.set(tag, (uses.get(tag) ?? 0) + 1);
  }
  return [...uses]
    .sort(([tagA, usesA], [tagB, usesB]) => usesB - usesA || (tagA < tagB ? -1 : 1))
    .slice(0, TAGS_OFFERED)
    .map(([tag]) => tag);
}

export const articlePlan = (scene: Scene): SearchPlan<ArticleRow, ArticleQuery> => ({
  name: 'articles',
  shelf: scene.articles,
  filters: ({ tag }) => [
    ...articleFilters(scene),
    tag ? (slot) => scene.articles.rowAt(slot).tags.includes(tag) : undefined,
  ],
  order: () => [newestFirst(scene), () => 0],
  filterParams: [['tag']],
});

export const pickPlan = (scene: Scene): SearchPlan<ArticleRow, PickQuery> => ({
  name: 'picks',
  shelf: scene.articles,
  filters: () => pickFilters(scene),
  order: ({ prefecture }) => pickOrder(scene, prefecture),
  filterParams: [],
});
