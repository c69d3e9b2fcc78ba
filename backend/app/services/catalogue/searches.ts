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
import { articlePlan, mostUsedTags, pickPlan } from './plans/articles';
import { coursePlan } from './plans/courses';
import { comingHolidays, countByDay, eventPlan } from './plans/events';
import { matchingDistances, racePlan } from './plans/races';
import { teamPlan } from './plans/teams';
import { showCourse, showTeam } from './presenting';
import type { CatalogueView } from './view';

const PLANS = { races: racePlan, events: eventPlan, courses: coursePlan, teams: teamPlan };

function hitsElsewhere(view: CatalogueView, searched: string, keyword: string) {
  const counts = SEARCH_KINDS.filter((kind) => kind !== searched).map(
    (kind) => [kind, exactMatchCount(PLANS[kind](view), keyword)] as const,
  );
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}

function pageOf<Row extends { id: string }, Query extends SearchQuery, Item>(
  { secret }: Site,
  view: CatalogueView,
  plan: SearchPlan<Row, Query>,
  query: Query,
  show: (row: Row) => Item,
) {
  const { items, sideSlots, ...facts } = search(plan, query, secret);
  const elsewhere =
    facts.total === 0 && query.q?.trim() ? hitsElsewhere(view, plan.name, query.q) : undefined;
  return { page: { items: items.map(show), ...facts, elsewhere }, sideSlots };
}

export const searchRaces = (site: Site, query: RaceQuery): Promise<SearchPage<Race>> =>
  site.catalogue.read(
    (view, show) => {
      const distancesOf = matchingDistances(view, query);
      return pageOf(site, view, racePlan(view), query, (race) => show.race(race, distancesOf(race))).page;
    },
    { fullPools: query.hasPlaces },
  );

export const searchEvents = (site: Site, query: EventQuery): Promise<EventPage> =>
  site.catalogue.read(
    (view, show) => {
      const { page, sideSlots } = pageOf(site, view, eventPlan(view), query, (event) => show.event(event));
      if (!sideSlots) return page;
      return { ...page, dayCounts: countByDay(view, sideSlots), holidays: comingHolidays(view) };
    },
    { fullPools: query.hasPlaces },
  );

export const searchCourses = (site: Site, query: CourseQuery): Promise<SearchPage<Course>> =>
  site.catalogue.read((view) => pageOf(site, view, coursePlan(view), query, showCourse).page);

export const searchTeams = (site: Site, query: TeamQuery): Promise<SearchPage<Team>> =>
  site.catalogue.read((view) => pageOf(site, view, teamPlan(view), query, showTeam).page);

export const searchArticles = (site: Site, query: ArticleQuery): Promise<ArticlePage> =>
  site.catalogue.read((view, show) => ({
    ...pageOf(site, view, articlePlan(view), query, (article) => show.article(article)).page,
    tags: query.cursor ? undefined : mostUsedTags(view),
  }));

export const listPicks = (site: Site, query: PickQuery): Promise<PageOf<EditorsPick>> =>
  site.catalogue.read((view, show) => {
    const { items, nextCursor } = search(pickPlan(view), query, site.secret);
    return { items: items.map((pick) => show.pick(pick)), nextCursor };
  });
