import type { ListingKind } from '../listings/listingKind';
import { activityKind } from './activity';
import { articleKind, pickKind } from './articles';
import { badgeKind } from './badges';
import { courseKind } from './courses';
import { eventKind } from './events';
import { raceKind } from './races';
import { resultKind } from './results';
import type { SheetKind } from './sheetKind';
import { teamKind } from './teams';

/** The kinds that editors also keep through forms. */
export const LISTING_KINDS = ['races', 'events', 'courses', 'teams', 'articles', 'picks', 'badges'] as const;
export type ListingKindName = (typeof LISTING_KINDS)[number];

export const SHEET_KINDS = [...LISTING_KINDS, 'results', 'activity'] as const;
export type SheetKindName = (typeof SHEET_KINDS)[number];

const LISTINGS: Record<ListingKindName, ListingKind> = {
  races: raceKind,
  events: eventKind,
  courses: courseKind,
  teams: teamKind,
  articles: articleKind,
  picks: pickKind,
  badges: badgeKind,
};

const SHEETS: Record<SheetKindName, SheetKind> = { ...LISTINGS, results: resultKind, activity: activityKind };

export const sheetOf = (kind: SheetKindName): SheetKind => SHEETS[kind];
export const listingOf = (kind: ListingKindName): ListingKind => LISTINGS[kind];
