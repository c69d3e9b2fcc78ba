import { createArticleIndex } from './indexes/articles';
import { createCourseIndex } from './indexes/courses';
import { createEventIndex } from './indexes/events';
import { createRaceIndex } from './indexes/races';
import { createTeamIndex } from './indexes/teams';

export interface Indexes {
  races: ReturnType<typeof createRaceIndex>;
  events: ReturnType<typeof createEventIndex>;
  courses: ReturnType<typeof createCourseIndex>;
  teams: ReturnType<typeof createTeamIndex>;
  articles: ReturnType<typeof createArticleIndex>;
}

export const emptyIndexes = (): Indexes => ({
  races: createRaceIndex(),
  events: createEventIndex(),
  courses: createCourseIndex(),
  teams: createTeamIndex(),
  articles: createArticleIndex(),
});

/** The catalogue as one request sees it. */
export interface CatalogueView extends Indexes {
  now: number;
  /** Tokyo's date, as `dayNumber` counts it. */
  today: number;
  /** Read only for a request that asks about places; empty otherwise. */
  fullPools: ReadonlySet<string>;
}
