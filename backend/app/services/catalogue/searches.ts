import { lastsSeveralDays } from '@domain/eventDays';
import type { PageOf } from '@domain/schemas/common';
import { courseQuerySchema, type Course, type CourseQuery } from '@domain/schemas/course';
import { eventQuerySchema, type EventPage, type EventQuery } from '@domain/schemas/event';
import type { ArticlePage, ArticleQuery, EditorsPick, PickQuery } from '@domain/schemas/feed';
import { raceQuerySchema, type RacePage, type RaceQuery } from '@domain/schemas/race';
import type { SearchPage } from '@domain/schemas/search';
import type { Team, TeamQuery } from '@domain/schemas/team';
import { countMeeting } from '../search/scanning';
import { search, type SearchPlan, type SearchQuery } from '../search/search';
import type { Site } from '../site';
import { TAG_LINK } from './indexes/races';
import { hitsElsewhere, listingSearch } from './listingSearch';
import { articlePlan, mostUsedTags, pickPlan } from './plans/articles';
import { coursePlan } from './plans/courses';
import { comingHolidays, countByDay, listedDays } from './plans/eventDays';
import { eventPlan } from './plans/events';
import { matchingDistances, raceFilters, racePlan } from './plans/races';
import { teamPlan } from './plans/teams';
import { showCourse, showTeam } from './items';
import type { CatalogueView } from './view';

const RACE_TAGS_OFFERED = 40;

export function searchRaces(site: Site, asked: RaceQuery): Promise<RacePage> {
  const { pageIn, needs } = listingSearch(site, 'races', raceQuerySchema, asked);
  return site.catalogue.read((view, show) => {
    const { query, found, page } = pageIn(view, racePlan(view));
    const { withUnknown = found.count, past } = found.sideCounts;
    const distancesOf = matchingDistances(view, query);
    return {
      hiddenAsUnknown: withUnknown - found.count || undefined,
      past: past || undefined,
      ...page((race) => show.race(race, distancesOf(race))),
    };
  }, needs);
}

export const listRaceTags = ({ catalogue }: Site): Promise<{ tag: string; total: number }[]> =>
  catalogue.read((view) => {
    const isComing = raceFilters(view, {});
    return view.races
      .linksStartingWith(TAG_LINK)
      .map((link) => ({
        tag: link.slice(TAG_LINK.length),
        total: countMeeting(view.races.linkedSlots(link), isComing),
      }))
      .filter(({ total }) => total > 0)
      .sort((a, b) => b.total - a.total || (a.tag < b.tag ? -1 : 1))
      .slice(0, RACE_TAGS_OFFERED);
  });

export function searchEvents(site: Site, asked: EventQuery): Promise<EventPage> {
  const { pageIn, needs } = listingSearch(site, 'events', eventQuerySchema, asked);
  return site.catalogue.read((view, show) => {
    const { query, found, page } = pageIn(view, eventPlan(view));
    const events = page((event) =>
      Object.assign(show.event(event), lastsSeveralDays(event) && { days: listedDays(view, query, event) }),
    );
    return found.sideSlots
      ? {
          dayCounts: countByDay(view, query, found.sideSlots),
          holidays: comingHolidays(view.today),
          ...events,
        }
      : events;
  }, needs);
}

export function searchCourses(site: Site, asked: CourseQuery): Promise<SearchPage<Course>> {
  const { pageIn } = listingSearch(site, 'courses', courseQuerySchema, asked);
  return site.catalogue.read((view) => pageIn(view, coursePlan(view)).page(showCourse));
}

/** For the kinds whose keyword is only a keyword. */
function plainPage<Row extends { id: string }, Query extends SearchQuery, Item>(
  { secret }: Site,
  view: CatalogueView,
  plan: SearchPlan<Row, Query>,
  query: Query,
  show: (row: Row) => Item,
): SearchPage<Item> {
  const { items, nextCursor, total, approximate, loosen } = search(plan, query, { secret });
  const elsewhere = total === 0 ? hitsElsewhere(view, plan.name, query.q) : undefined;
  return { items: items.map(show), nextCursor, total, approximate, loosen, elsewhere };
}

export const searchTeams = (site: Site, query: TeamQuery): Promise<SearchPage<Team>> =>
  site.catalogue.read((view) => plainPage(site, view, teamPlan(view), query, showTeam));

export const searchArticles = (site: Site, query: ArticleQuery): Promise<ArticlePage> =>
  site.catalogue.read((view, show) => ({
    ...plainPage(site, view, articlePlan(view), query, (article) => show.article(article)),
    tags: query.cursor ? undefined : mostUsedTags(view),
  }));

export const listPicks = (site: Site, query: PickQuery): Promise<PageOf<EditorsPick>> =>
  site.catalogue.read((view, show) => {
    const { items, nextCursor } = search(pickPlan(view), query, { secret: site.secret });
    return { items: items.map((pick) => show.pick(pick)), nextCursor };
  });
