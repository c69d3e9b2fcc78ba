import { z } from 'zod';
import { MAX_KEYWORD_LENGTH, SEARCH_LIMITS } from '../searchLimits';
import {
  BIB_PICKUPS,
  DISRUPTIONS,
  DISTANCE_BANDS,
  DIVISION_SEXES,
  FEE_UNITS,
  RACE_CATEGORIES,
  RACE_SORTS,
  ROUND_METHODS,
  WINDOW_STATUSES,
} from '../vocabulary';
import { dateSchema, instantSchema, prefectureCodeSchema, textUpTo, timeOfDaySchema } from './common';
import { raceRoundSchema } from './round';
import {
  commaList,
  flagParam,
  numberParam,
  paceParam,
  kmParam,
  nearQuery,
  placedFields,
  dayParams,
  searchPageOf,
  yenParam,
} from './search';

const gateSchema = z.object({ km: z.number(), closesAt: timeOfDaySchema });
export type Gate = z.infer<typeof gateSchema>;

const divisionSchema = z
  .object({
    id: z.string(),
    label: z.string(),
    sex: z.enum(DIVISION_SEXES).nullable(),
    minAge: z.int().nullable().describe('On race day'),
    maxAge: z.int().nullable(),
    feeYen: z.int().nullable().describe("In place of the round's or the distance's fee"),
  })
  .meta({ id: 'Division' });
export type Division = z.infer<typeof divisionSchema>;

const raceDistanceSchema = z
  .object({
    id: z.string(),
    raceId: z.string(),
    label: z.string(),
    distanceKm: z.number().nullable().describe('Null for a timed distance, which lasts for timeLimitMin'),
    date: dateSchema.nullable().describe("Null for the race's own day"),
    feeYen: z.int().nullable(),
    feeUnit: z.enum(FEE_UNITS),
    partyMin: z.int().describe('The runners in one entry'),
    partyMax: z.int(),
    elevationGainM: z.int().nullable(),
    timeLimitMin: z.int().nullable(),
    startTime: timeOfDaySchema.nullable(),
    capacity: z.int().nullable().describe('Counts parties'),
    placesLeft: z.int().nullable().describe('Null where the capacity is unknown'),
    gates: z.array(gateSchema),
    divisions: z.array(divisionSchema),
  })
  .meta({ id: 'RaceDistance' });
export type RaceDistance = z.infer<typeof raceDistanceSchema>;

export const raceSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    nameEn: z.string().nullable(),
    series: z.string(),
    prefectureCode: prefectureCodeSchema,
    town: z.string().nullable(),
    ...placedFields,
    venue: z.string().nullable(),
    nearestStation: z.string().nullable(),
    raceDate: dateSchema,
    entryOpensAt: instantSchema.nullable(),
    entryClosesAt: instantSchema.nullable(),
    status: z.enum(WINDOW_STATUSES).describe("Like entryOpensAt and entryClosesAt, its leading round's"),
    rounds: z.array(raceRoundSchema).describe('At least one: a race without rounds has one of its own'),
    isFull: z.boolean().describe('No distance has a place left'),
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
    category: z.enum(RACE_CATEGORIES),
    isCastleMarathon: z.boolean(),
    description: z.string().nullable(),
    bibPickup: z.enum(BIB_PICKUPS).nullable(),
    officialUrl: z.string().nullable(),
    imageUrl: z.string().nullable(),
    enteredElsewhere: z.boolean().describe("The leading round's entries are taken by the organiser"),
    asksRunnerDetails: z.boolean(),
    disruption: z.enum(DISRUPTIONS).nullable(),
    notice: z.string().nullable(),
    tags: z.array(z.string()),
    isSample: z.boolean(),
    distances: z.array(raceDistanceSchema).describe('In a search, those that meet the filters'),
    allDistances: z.array(raceDistanceSchema).optional().describe('Only where the filters left some out'),
  })
  .meta({ id: 'Race' });
export type Race = z.infer<typeof raceSchema>;

export const raceQuerySchema = nearQuery.extend(
  z
    .object({
      ...dayParams,
      distanceMin: kmParam,
      distanceMax: kmParam,
      distance: commaList(z.enum(DISTANCE_BANDS)),
      category: commaList(z.enum(RACE_CATEGORIES)),
      tag: commaList(textUpTo(MAX_KEYWORD_LENGTH).min(1)),
      minRating: numberParam(...SEARCH_LIMITS.rating),
      startFrom: timeOfDaySchema,
      startTo: timeOfDaySchema,
      minTimeLimit: numberParam(...SEARCH_LIMITS.timeLimitMin).describe('Minutes'),
      feeMin: yenParam,
      feeMax: yenParam,
      status: commaList(z.enum(WINDOW_STATUSES)),
      method: commaList(z.enum(ROUND_METHODS)),
      soon: z.enum(['opening', 'closing']).describe("The races of the feed's section"),
      hasPlaces: flagParam,
      noDayBeforePickup: flagParam,
      pace: paceParam.describe('Seconds a kilometre: only distances that can be finished at this pace'),
      startDelay: numberParam(...SEARCH_LIMITS.startDelayMin).describe(
        'With pace: minutes from the gun to the start line',
      ),
      includeUnknown: flagParam.describe('A value that is unknown passes the filters on it'),
      sort: z.enum([...RACE_SORTS, 'near']),
    })
    .partial().shape,
);
export type RaceQuery = z.infer<typeof raceQuerySchema>;

export const racePageSchema = searchPageOf(raceSchema).extend({
  hiddenAsUnknown: z.int().optional().describe('On the first page: how many more includeUnknown would list'),
  past: z
    .int()
    .optional()
    .describe('On an empty result for a keyword without dates: how many were run before today'),
});
export type RacePage = z.infer<typeof racePageSchema>;

export const raceTagsSchema = z.object({
  items: z.array(z.object({ tag: z.string(), total: z.int() })),
  nextCursor: z.null(),
});
