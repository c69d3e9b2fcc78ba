import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import type { Division, Gate } from '@domain/schemas/race';
import {
  ARTICLE_KINDS,
  BIB_PICKUPS,
  COURSE_LIGHTINGS,
  COURSE_SHAPES,
  COURSE_SURFACES,
  COURSE_THEMES,
  DISRUPTIONS,
  EVENT_LEVELS,
  EVENT_PAYMENTS,
  EVENT_TYPES,
  FEE_UNITS,
  PICK_TARGETS,
  RACE_CATEGORIES,
  RAIN_POLICIES,
} from '@domain/vocabulary';
import { day, instant, kilometres, listingColumns, textList } from './columns';

/** What races and events share because people enter them. */
const enterableColumns = () => ({
  prefectureCode: smallint().notNull(),
  town: text(),
  venue: text(),
  nearestStation: text(),
  description: text(),
  officialUrl: text(),
  imageUrl: text(),
  /** Null takes the operator's terms. */
  terms: text(),
  disruption: text({ enum: DISRUPTIONS }),
  /** What goes back for each paid place once it is cancelled. Null is the whole fee. */
  callOffRefundYen: integer(),
  notice: text(),
  hasWaitingList: boolean().notNull().default(true),
});

export const races = pgTable(
  'races',
  {
    ...listingColumns(),
    name: text().notNull(),
    nameEn: text(),
    /** Null takes the name without its edition and year. */
    series: text(),
    raceDate: day().notNull(),
    entryOpensAt: instant(),
    entryClosesAt: instant(),
    closesWhenFull: boolean().notNull().default(false),
    ratingAvg: numeric({ precision: 2, scale: 1, mode: 'number' }),
    ratingCount: integer().notNull().default(0),
    category: text({ enum: RACE_CATEGORIES }).notNull().default('road'),
    isCastleMarathon: boolean().notNull().default(false),
    bibPickup: text({ enum: BIB_PICKUPS }),
    enteredElsewhere: boolean().notNull().default(false),
    asksRunnerDetails: boolean().notNull().default(false),
    asksAddress: boolean().notNull().default(false),
    givesShirt: boolean().notNull().default(true),
    allowsSeveralDistances: boolean().notNull().default(false),
    daysToPay: smallint().notNull().default(7),
    /** Null takes the operator's. */
    paymentInstructions: text(),
    /** The last instant at which cancelling is refunded, or `never`. Null refunds always. */
    refundDeadline: text(),
    /** Read it through `changeDeadlineOf`, which knows the default. */
    changeDeadline: instant(),
    tags: textList(),
    certifications: textList(),
    gifts: textList(),
    eligibility: text(),
    reception: text(),
    baggage: text(),
    aid: text(),
    access: text(),
    ...enterableColumns(),
  },
  (table) => [
    index('races_castles')
      .on(table.raceDate)
      .where(sql`is_castle_marathon or category = 'castle'`),
  ],
);

export const raceDistances = pgTable(
  'race_distances',
  {
    id: text().primaryKey(),
    raceId: text()
      .notNull()
      .references(() => races.id, { onDelete: 'cascade' }),
    position: smallint().notNull().default(0),
    label: text().notNull(),
    /** Null for a timed distance, which lasts for its time limit. */
    distanceKm: kilometres(),
    /** Null for the race's own day. */
    date: day(),
    feeYen: integer(),
    feeUnit: text({ enum: FEE_UNITS }).notNull().default('person'),
    partyMin: smallint().notNull().default(1),
    partyMax: smallint().notNull().default(1),
    elevationGainM: integer(),
    timeLimitMin: integer(),
    startTime: text(),
    capacity: integer(),
    gates: jsonb().$type<Gate[]>().notNull().default([]),
    bibFrom: integer(),
    bibTo: integer(),
    /** Fastest first, each for estimated times up to `upToMin`. */
    startBlocks: jsonb().$type<{ label: string; upToMin: number | null }[]>().notNull().default([]),
    divisions: jsonb().$type<Division[]>().notNull().default([]),
  },
  (table) => [index().on(table.raceId)],
);

export const events = pgTable('events', {
  ...listingColumns(),
  title: text().notNull(),
  titleEn: text(),
  type: text({ enum: EVENT_TYPES }).notNull().default('other'),
  series: text(),
  startDate: day().notNull(),
  startTime: text(),
  endDate: day(),
  endTime: text(),
  applicationDeadline: instant(),
  meetingPoint: text(),
  organiser: text(),
  level: text({ enum: EVENT_LEVELS }),
  fastestPaceSec: smallint(),
  slowestPaceSec: smallint(),
  distanceKm: kilometres(),
  changingRoom: boolean(),
  lockers: boolean(),
  rainPolicy: text({ enum: RAIN_POLICIES }),
  whatToBring: text(),
  feeYen: integer(),
  payment: text({ enum: EVENT_PAYMENTS }),
  capacity: integer(),
  /** Somebody else runs it, so it takes no application or money here. */
  enteredElsewhere: boolean().notNull().default(false),
  howToApply: text(),
  contact: text(),
  raceId: text(),
  courseId: text(),
  ...enterableColumns(),
});

export const courses = pgTable('courses', {
  ...listingColumns(),
  name: text().notNull(),
  nameEn: text(),
  prefectureCode: smallint().notNull(),
  town: text(),
  nearestStation: text(),
  distanceKm: kilometres().notNull(),
  elevationGainM: integer(),
  profile: jsonb().$type<number[]>(),
  shape: text({ enum: COURSE_SHAPES }),
  surface: text({ enum: COURSE_SURFACES }),
  lighting: text({ enum: COURSE_LIGHTINGS }),
  trafficSignals: smallint(),
  toilets: boolean(),
  water: boolean(),
  lockers: boolean(),
  showers: boolean(),
  showerHours: text(),
  parking: boolean(),
  distanceMarkers: boolean(),
  routeText: text(),
  routeTextEn: text(),
  directions: textList(),
  featured: boolean().notNull().default(false),
  featuredOrder: integer(),
  featuredReason: text(),
  featuredReasonEn: text(),
  themes: text({ enum: COURSE_THEMES }).array().notNull().default([]),
  sources: textList(),
  factsDate: day(),
  imageUrl: text(),
});

export const courseTracks = pgTable('course_tracks', {
  courseId: text()
    .primaryKey()
    .references(() => courses.id, { onDelete: 'cascade' }),
  gpx: text().notNull(),
});

export const teams = pgTable('teams', {
  ...listingColumns(),
  name: text().notNull(),
  nameEn: text(),
  prefectureCode: smallint().notNull(),
  town: text(),
  membersCount: integer(),
  practiceDays: text(),
  intro: text(),
});

export const articles = pgTable('articles', {
  ...listingColumns(),
  kind: text({ enum: ARTICLE_KINDS }).notNull().default('magazine'),
  title: text().notNull(),
  /** Null for an article of our own, whose page the backend makes from `body`. */
  url: text(),
  /** Plain text: blank lines part paragraphs, `## ` starts a heading and `- ` a list item. */
  body: text(),
  summary: text(),
  imageUrl: text(),
  source: text(),
  tags: textList(),
  raceIds: textList(),
  publishedAt: instant().notNull(),
  publishedUntil: instant(),
  comment: text(),
  position: integer(),
  targetKind: text({ enum: PICK_TARGETS }),
  targetId: text(),
});

export const CATALOGUE_TABLES = { races, events, courses, teams, articles };
export const CATALOGUE_KINDS = ['races', 'events', 'courses', 'teams', 'articles'] as const;
export type CatalogueKind = (typeof CATALOGUE_KINDS)[number];

/** The revision at which each listing last changed or was deleted. Server processes follow it to stay current. */
export const catalogueChanges = pgTable(
  'catalogue_changes',
  {
    kind: text({ enum: CATALOGUE_KINDS }).notNull(),
    id: text().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.id] }), index().on(table.revision)],
);

/** What the magazine's feed last said of each article. It outlives the article, so a deleted one stays deleted. */
export const feedItems = pgTable('feed_items', {
  /** The article's. */
  id: text().primaryKey(),
  url: text().notNull(),
  cells: jsonb().$type<Record<string, string>>().notNull(),
});
