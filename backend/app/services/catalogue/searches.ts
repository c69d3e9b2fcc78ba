import type { PageOf } from '@domain/schemas/common';
import type { Course, CourseQuery } from '@domain/schemas/course';
import type { EventPage, EventQuery } from '@domain/schemas/event';
import type { ArticlePage, ArticleQuery, EditorsPick, PickQuery } from '@domain/schemas/feed';
import type { Race, RaceQuery } from '@domain/schemas/race';
import type { SearchPage } from '@domain/schemas/search';
import type { Team, TeamQuery } from '@domain/schemas/team';
import { SEARCH_KINDS } from '@domain/vocabulary';
import { exactMatchCount, search, type SearchPlan, type SearchQuery } from '../search/search';
import type { Site } from '../site';
import { articlePlan, mostUsedTags, pickPlan } from './kinds/articles';
import { coursePlan } from './kinds/courses';
import { comingHolidays, countByDay, eventFilters, eventPlan } from './kinds/events';
import { matchingDistances, racePlan } from './kinds/races';
import { teamPlan } from './kinds/teams';
import { showCourse, showTeam } from './presenting';
import type { Scene } from './shelves';

const PLANS = { races: racePlan, events: eventPlan, courses: coursePlan, teams: teamPlan };

function hitsElsewhere(scene: Scene, searched: string, keyword: string) {
  const counts = SEARCH_KINDS.filter((kind) => kind !== searched).map(
    (kind) => [kind, exactMatchCount(PLANS[kind](scene), keyword)] as const,
  );
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}

function pageOf<Row extends { id: string }, Query extends SearchQuery, Item>(
  { secret }: Site,
  scene: Scene,
  plan: SearchPlan<Row, Query>,
  query: Query,
  show: (row: Row) => Item,
) {
  const { items, slotsWith, ...facts } = search(plan, query, secret);
  const elsewhere =
    facts.total === 0 && query.q?.trim() ? hitsElsewhere(scene, plan.name, query.q) : undefined;
  return { page: { items: items.map(show), ...facts, elsewhere }, slotsWith };
}

export const searchRaces = (site: Site, query: RaceQuery): Promise<SearchPage<Race>> =>
  site.catalogue.read(
    (scene, show) => {
      const distancesOf = matchingDistances(scene, query);
      return pageOf(site, scene, racePlan(scene), query, (race) => show.race(race, distancesOf(race))).page;
    },
    { fullPools: query.hasPlaces },
  );

export const searchEvents = (site: Site, query: EventQuery): Promise<EventPage> =>
  site.catalogue.read(
    (scene, show) => {
      const { page, slotsWith } = pageOf(site, scene, eventPlan(scene), query, (event) => show.event(event));
      if (query.cursor) return page;
      const onAnyDate = slotsWith(eventFilters(scene, { ...query, dateFrom: undefined, dateTo: undefined }));
      return { ...page, dayCounts: countByDay(scene, onAnyDate), holidays: comingHolidays(scene) };
    },
    { fullPools: query.hasPlaces },
  );

export const searchCourses = (site: Site, query: CourseQuery): Promise<SearchPage<Course>> =>
  site.catalogue.read((scene) => pageOf(site, scene, coursePlan(scene), query, showCourse).page);

export const searchTeams = (site: Site, query: TeamQuery): Promise<SearchPage<Team>> =>
  site.catalogue.read((scene) => pageOf(site, scene, teamPlan(scene), query, showTeam).page);

export const searchArticles = (site: Site, query: ArticleQuery): Promise<ArticlePage> =>
  site.catalogue.read((scene, show) => ({
    ...pageOf(site, scene, articlePlan(scene), query, (article) => show.article(article)).page,
    tags: query.cursor ? undefined : mostUsedTags(scene),
  }));

export const listPicks = (site: Site, query: PickQuery): Promise<PageOf<EditorsPick>> =>
  site.catalogue.read((scene, show) => {
    const { items, nextCursor } = search(pickPlan(scene), query, site.secret);
    return { items: items.map((pick) => show.pick(pick)), nextCursor };
  });
