import type { ScreenName } from '@/types/navigation';

export const TAB_ROOTS = { HomeTab: 'Home', SearchTab: 'Search', MyTab: 'My' } as const;
export type TabName = keyof typeof TAB_ROOTS;

interface ScreenFacts {
  path: string;
  /** The tab that it opens in when a link starts the app. */
  tab: TabName;
  /** Shown over the tabs rather than inside one. */
  covers?: true;
  forMembers?: true;
}

export const SCREENS: Record<ScreenName, ScreenFacts> = {
  Home: { path: '', tab: 'HomeTab' },
  FeedSection: { path: 'feed/:section(opening|closing|picks)', tab: 'HomeTab' },
  Articles: { path: 'articles', tab: 'HomeTab' },
  Article: { path: 'articles/:id', tab: 'HomeTab' },
  Search: { path: 'search', tab: 'SearchTab' },
  Race: { path: 'races/:id', tab: 'SearchTab' },
  Event: { path: 'events/:id', tab: 'SearchTab' },
  Course: { path: 'courses/:id', tab: 'SearchTab' },
  Featured: { path: 'featured-courses', tab: 'SearchTab' },
  SavedCourses: { path: 'saved-courses', tab: 'SearchTab' },
  Team: { path: 'teams/:id', tab: 'SearchTab' },
  EntryForm: { path: 'races/:raceId/enter', tab: 'SearchTab', forMembers: true },
  EventApplication: { path: 'events/:eventId/apply', tab: 'SearchTab', forMembers: true },
  Upcoming: { path: 'my/entries', tab: 'MyTab', forMembers: true },
  Entry: { path: 'my/entries/:id', tab: 'MyTab', forMembers: true },
  EntryChange: { path: 'my/entries/:entryId/change', tab: 'MyTab', forMembers: true },
  Pay: { path: 'my/entries/:entryId/pay', tab: 'MyTab', forMembers: true },
  Pass: { path: 'my/entries/:entryId/pass', tab: 'MyTab', covers: true, forMembers: true },
  My: { path: 'my', tab: 'MyTab' },
  Records: { path: 'my/records', tab: 'MyTab', forMembers: true },
  Record: { path: 'my/records/:id', tab: 'MyTab', forMembers: true },
  Notices: { path: 'my/notices', tab: 'MyTab', forMembers: true },
  Season: { path: 'my/season', tab: 'MyTab', forMembers: true },
  Clips: { path: 'my/clips', tab: 'MyTab', forMembers: true },
  Badges: { path: 'my/badges', tab: 'MyTab', forMembers: true },
  Companions: { path: 'my/companions', tab: 'MyTab', forMembers: true },
  Companion: { path: 'my/companions/:id', tab: 'MyTab', forMembers: true },
  Following: { path: 'my/following', tab: 'MyTab', forMembers: true },
  MyTeams: { path: 'my/teams', tab: 'MyTab', forMembers: true },
  Settings: { path: 'my/settings', tab: 'MyTab' },
  SignIn: { path: 'sign-in', tab: 'MyTab', covers: true },
};

export const SCREEN_NAMES = Object.keys(SCREENS) as ScreenName[];

export const isTabRoot = (name: ScreenName): boolean => TAB_ROOTS[SCREENS[name].tab] === name;
