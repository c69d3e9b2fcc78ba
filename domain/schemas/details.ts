// A detail is its list item plus what is related to it, so a screen can paint from the item while the rest loads.
import { z } from 'zod';
import { courseSchema } from './course';
import { eventSchema } from './event';
import { articleSchema } from './feed';
import { raceSchema } from './race';

const terms = z.string().describe("Its own entry terms, or else the operator's in the Accept-Language");

export const raceDetailSchema = raceSchema.extend({
  terms,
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
