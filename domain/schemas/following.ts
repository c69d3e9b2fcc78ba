import { z } from 'zod';
import { idSchema, textUpTo } from './common';
import { eventSchema } from './event';

export const clippedEventSchema = z.object({ eventId: idSchema });

export const eventClipSchema = z
  .object({ eventId: z.string(), event: eventSchema })
  .meta({ id: 'EventClip' });
export type EventClip = z.infer<typeof eventClipSchema>;

export const followTargetSchema = z
  .object({
    organiser: textUpTo(500).min(1),
    series: textUpTo(500).min(1).describe("With it, only that organiser's series of this name"),
  })
  .partial();
export type FollowTarget = z.infer<typeof followTargetSchema>;

export const followSchema = z
  .object({ id: z.string(), organiser: z.string().nullable(), series: z.string().nullable() })
  .meta({ id: 'Followed' });
export type Followed = z.infer<typeof followSchema>;

export const followedEventSchema = z.object({
  event: eventSchema,
  isNew: z
    .boolean()
    .describe('Listed after the member began to follow, and first shown within the last week'),
});
export type FollowedEvent = z.infer<typeof followedEventSchema>;
