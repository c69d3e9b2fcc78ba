import type { ListingSheet } from './planning/listingSheet';
import { activitySheet } from './sheets/activity';
import { articleSheet, pickSheet } from './sheets/articles';
import { badgeSheet } from './sheets/badges';
import { courseSheet } from './sheets/courses';
import { eventSheet } from './sheets/events';
import { questionSheet } from './sheets/questions';
import { roundSheet } from './sheets/rounds';
import { raceSheet } from './sheets/races';
import { resultSheet } from './results/byAddress';
import type { Sheet } from './sheet';
import { teamSheet } from './sheets/teams';

/** The sheets whose listings editors also keep through forms. */
export const LISTING_SHEET_NAMES = [
  'races',
  'events',
  'courses',
  'teams',
  'articles',
  'picks',
  'badges',
] as const;
export type ListingSheetName = (typeof LISTING_SHEET_NAMES)[number];

/** What a race has several of, with sheets and forms of their own. */
const RACE_PART_SHEET_NAMES = ['rounds', 'questions'] as const;
export type RacePartSheetName = (typeof RACE_PART_SHEET_NAMES)[number];
export type EditedSheetName = ListingSheetName | RacePartSheetName;

export const SHEET_NAMES = [...LISTING_SHEET_NAMES, ...RACE_PART_SHEET_NAMES, 'results', 'activity'] as const;
export type SheetName = (typeof SHEET_NAMES)[number];

const LISTINGS: Record<EditedSheetName, ListingSheet> = {
  races: raceSheet,
  rounds: roundSheet,
  questions: questionSheet,
  events: eventSheet,
  courses: courseSheet,
  teams: teamSheet,
  articles: articleSheet,
  picks: pickSheet,
  badges: badgeSheet,
};

const SHEETS: Record<SheetName, Sheet> = { ...LISTINGS, results: resultSheet, activity: activitySheet };

export const sheetOf = (kind: SheetName): Sheet => SHEETS[kind];
export const listingOf = (kind: EditedSheetName): ListingSheet => LISTINGS[kind];
