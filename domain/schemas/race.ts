import { z } from 'zod';
import { SEARCH_LIMITS } from '../searchLimits';
import {
  BIB_PICKUPS,
  DISRUPTIONS,
  DISTANCE_BANDS,
  RACE_CATEGORIES,
  RACE_SORTS,
  WINDOW_STATUSES,
} from '../vocabulary';
import { dateSchema, instantSchema, prefectureCodeSchema, timeOfDaySchema } from './common';
import { commaList, flagParam, numberParam, paceParam, placeQuery, yenParam } from './search';

export const gateSchema = z.object({ km: z.number(), closesAt: timeOfDaySchema });
export type Gate = z.infer<typeof gateSchema>;

export const raceDistanceSchema = z
  .object({
    id: z.string(),
    raceId: z.string(),
    label: z.string(),
    distanceKm: z.number(),
    feeYen: z.int().nullable(),
    timeLimitMin: z.int().nullable(),
    startTime: timeOfDaySchema.nullable(),
    capacity: z.int().nullable(),
    placesLeft: z.int().nullable().describe('Null where the capacity is unknown'),
    gates: z.array(gateSchema),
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
    venue: z.string().nullable(),
    nearestStation: z.string().nullable(),
    raceDate: dateSchema,
    entryOpensAt: instantSchema.nullable(),
    entryClosesAt: instantSchema.nullable(),
    status: z.enum(WINDOW_STATUSES),
    isFull: z.boolean().describe('No distance has a place left'),
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
    category: z.enum(RACE_CATEGORIES),
    isCastleMarathon: z.boolean(),
    description: z.string().nullable(),
    bibPickup: z.enum(BIB_PICKUPS).nullable(),
    officialUrl: z.string().nullable(),
    imageUrl: z.string().nullable(),
    enteredElsewhere: z.boolean().describe('Entry is taken by the organiser, by lottery for example'),
    asksRunnerDetails: z.boolean(),
    disruption: z.enum(DISRUPTIONS).nullable(),
    notice: z.string().nullable(),
    isSample: z.boolean(),
    distances: z.array(raceDistanceSchema).describe('In a search, those that meet the filters'),
  })
  .meta({ id: 'Race' });
export type Race = z.infer<typeof raceSchema>;

export const raceQuerySchema = placeQuery.extend(
  z
    .object({
      dateFrom: dateSchema,
      dateTo: dateSchema,
      distance: commaList(z.enum(DISTANCE_BANDS)),
      category: commaList(z.enum(RACE_CATEGORIES)),
      minRating: numberParam(...SEARCH_LIMITS.rating),
      startFrom: timeOfDaySchema,
      startTo: timeOfDaySchema,
      minTimeLimit: numberParam(...SEARCH_LIMITS.timeLimitMin).describe('Minutes'),
      feeMin: yenParam,
      feeMax: yenParam,
      status: commaList(z.enum(WINDOW_STATUSES)),
      soon: z.enum(['opening', 'closing']).describe("The races of the feed's section"),
      hasPlaces: flagParam,
      noDayBeforePickup: flagParam,
      pace: paceParam.describe('Seconds a kilometre: only distances that can be finished at this pace'),
      startDelay: numberParam(...SEARCH_LIMITS.startDelayMin).describe(
        'With pace: minutes from the gun to the start line',
      ),
      sort: z.enum(RACE_SORTS),
    })
    .partial().shape,
);
export type RaceQuery = z.infer<typeof raceQuerySchema>;
