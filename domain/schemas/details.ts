// A detail is its list item plus what is related to it, so a screen can paint from the item while the rest loads.
import { z } from 'zod';
import { GUIDE_SECTIONS } from '../raceGuide';
import { instantSchema } from './common';
import { courseSchema } from './course';
import { eventSchema } from './event';
import { articleSchema } from './feed';
import { raceSchema } from './race';
import { raceQuestionSchema } from './round';

const terms = z.string().describe("Its own entry terms, or else the operator's in the Accept-Language");

export const raceDetailSchema = raceSchema.extend({
  terms,
  questions: z.array(raceQuestionSchema),
  asksAddress: z.boolean(),
  givesShirt: z.boolean(),
  allowsSeveralDistances: z.boolean().describe('One person may enter more than one of its distances'),
  hasWaitingList: z.boolean(),
  daysToPay: z.int(),
  refundDeadline: z
    .string()
    .nullable()
    .describe('The last instant at which cancelling is refunded, or "never". Null refunds always'),
  changeDeadline: instantSchema.describe('Waiting, offers, releases and changes end here'),
  certifications: z.array(z.string()),
  gifts: z.array(z.string()),
  guidelines: z.array(z.object({ section: z.enum(GUIDE_SECTIONS), text: z.string() })),
  profiles: z
    .array(z.object({ distanceId: z.string(), heights: z.array(z.number()) }))
    .describe('Of the distances that have a track: metres at even steps from start to finish'),
  editions: z.array(raceSchema).describe("Its series' other editions, the latest first"),
  alternatives: z.array(raceSchema).describe('Open races like it, when it is full, closed or cancelled'),
  events: z.array(eventSchema).describe('Coming events that prepare for it'),
  articles: z.array(articleSchema),
});
export type RaceInDetail = z.infer<typeof raceDetailSchema>;

export const eventDetailSchema = eventSchema.extend({
  terms,
  otherDates: z.array(eventSchema).describe('The coming sessions of its series'),
  race: raceSchema.nullable(),
  course: courseSchema.nullable(),
});
export type EventInDetail = z.infer<typeof eventDetailSchema>;

export const courseDetailSchema = courseSchema.extend({
  events: z.array(eventSchema).describe('Coming events on it'),
  nearby: z.array(courseSchema),
});
export type CourseInDetail = z.infer<typeof courseDetailSchema>;
