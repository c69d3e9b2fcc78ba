import { z } from 'zod';
import { dateSchema, instantSchema } from './common';

const timingSchema = z.union([
  z.object({ firstDay: dateSchema, lastDay: dateSchema }),
  z.object({ start: instantSchema, end: instantSchema.optional() }),
]);

const calendarItemSchema = z.object({
  id: z.string(),
  title: z.string(),
  timing: timingSchema,
  location: z.string().optional(),
  isCancelled: z.boolean().optional(),
});

export const calendarSchema = z
  .object({
    name: z.string(),
    url: z.string(),
    notes: z.string(),
    items: z
      .array(calendarItemSchema)
      .describe('The race or event itself, then its openings, closings and results'),
  })
  .meta({ id: 'Calendar' });

export type CalendarTiming = z.infer<typeof timingSchema>;
export type CalendarItem = z.infer<typeof calendarItemSchema>;
export type ListingCalendar = z.infer<typeof calendarSchema>;
