import { z } from 'zod';
import {
  DAY_KINDS,
  DISRUPTIONS,
  EVENT_LEVELS,
  EVENT_PAYMENTS,
  EVENT_SORTS,
  EVENT_TYPES,
  RAIN_POLICIES,
  TIMES_OF_DAY,
} from '../vocabulary';
import { dateSchema, instantSchema, prefectureCodeSchema, timeOfDaySchema } from './common';
import {
  commaList,
  flagParam,
  paceParam,
  kmParam,
  nearQuery,
  placedFields,
  dayParams,
  searchPageOf,
  yenParam,
} from './search';

export const eventSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    titleEn: z.string().nullable(),
    type: z.enum(EVENT_TYPES),
    series: z.string().nullable(),
    date: instantSchema.describe('The start; 00:00 in Tokyo where its time is unknown'),
    startDate: dateSchema,
    startTime: timeOfDaySchema.nullable(),
    endDate: dateSchema.nullable().describe('The last day, where it spans several'),
    days: z
      .array(dateSchema)
      .optional()
      .describe('In a search, where it spans several: those that meet the filters'),
    endTime: timeOfDaySchema.nullable(),
    applicationDeadline: instantSchema.nullable(),
    status: z.enum(['open', 'closed']),
    prefectureCode: prefectureCodeSchema,
    town: z.string().nullable(),
    ...placedFields,
    venue: z.string().nullable(),
    meetingPoint: z.string().nullable(),
    nearestStation: z.string().nullable(),
    organiser: z.string().nullable(),
    contact: z.string().nullable().describe('How to reach the organiser'),
    enteredElsewhere: z.boolean().describe('Somebody else runs it, and it cannot be applied for here'),
    howToApply: z.string().nullable(),
    description: z.string().nullable(),
    level: z.enum(EVENT_LEVELS).nullable(),
    fastestPaceSec: z.int().nullable(),
    slowestPaceSec: z.int().nullable(),
    distanceKm: z.number().nullable(),
    changingRoom: z.boolean().nullable(),
    lockers: z.boolean().nullable(),
    rainPolicy: z.enum(RAIN_POLICIES).nullable(),
    whatToBring: z.string().nullable(),
    feeYen: z.int().nullable(),
    payment: z.enum(EVENT_PAYMENTS).nullable(),
    capacity: z.int().nullable(),
    placesLeft: z
      .int()
      .nullable()
      .describe('Null where the capacity is unknown, or others take the applications'),
    hasWaitingList: z.boolean(),
    raceId: z.string().nullable().describe('The race that it prepares for'),
    courseId: z.string().nullable(),
    officialUrl: z.string().nullable(),
    imageUrl: z.string().nullable(),
    disruption: z.enum(DISRUPTIONS).nullable(),
    notice: z.string().nullable(),
    isSample: z.boolean(),
  })
  .meta({ id: 'Event' });
/** The specification's Event, renamed to keep clear of the DOM's. */
export type RunEvent = z.infer<typeof eventSchema>;

export const eventQuerySchema = nearQuery.extend(
  z
    .object({
      ...dayParams,
      distanceMin: kmParam,
      distanceMax: kmParam,
      type: commaList(z.enum(EVENT_TYPES)),
      days: z
        .enum(DAY_KINDS)
        .describe('holiday is Saturday, Sunday and public holidays; weekday is the rest'),
      timeOfDay: commaList(z.enum(TIMES_OF_DAY)),
      level: commaList(z.enum(EVENT_LEVELS)),
      pace: paceParam,
      feeMax: yenParam,
      hasPlaces: flagParam,
      sort: z.enum([...EVENT_SORTS, 'near']),
    })
    .partial().shape,
);
export type EventQuery = z.infer<typeof eventQuerySchema>;

export const eventPageSchema = searchPageOf(eventSchema).extend({
  dayCounts: z
    .record(dateSchema, z.int())
    .optional()
    .describe('On the first page: sessions a day for the coming eight weeks, by every filter but the dates'),
  holidays: z.array(dateSchema).optional().describe('On the first page: the public holidays of those weeks'),
});
export type EventPage = z.infer<typeof eventPageSchema>;
