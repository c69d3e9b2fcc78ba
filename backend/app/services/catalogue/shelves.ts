import { createArticleShelf } from './kinds/articles';
import { createCourseShelf } from './kinds/courses';
import { createEventShelf } from './kinds/events';
import { createRaceShelf } from './kinds/races';
import { createTeamShelf } from './kinds/teams';

export interface Shelves {
  races: ReturnType<typeof createRaceShelf>;
  events: ReturnType<typeof createEventShelf>;
  courses: ReturnType<typeof createCourseShelf>;
  teams: ReturnType<typeof createTeamShelf>;
  articles: ReturnType<typeof createArticleShelf>;
}

export const emptyShelves = (): Shelves => ({
  races: createRaceShelf(),
  events: createEventShelf(),
  courses: createCourseShelf(),
  teams: createTeamShelf(),
  articles: createArticleShelf(),
});

/** The catalogue as one request sees it. */
export interface Scene extends Shelves {
  now: number;
  /** Tokyo's date, as `dayNumber` counts it. */
  today: number;
  /** Read only for a request that asks about places; empty otherwise. */
  fullPools: ReadonlySet<string>;
}
