import { z } from 'zod';
import { MAX_KEYWORD_LENGTH } from '../searchLimits';
import { prefectureCodeSchema, textUpTo } from './common';

export const placeSchema = z
  .object({
    near: z.string().describe('Names this place and no other, as the `near` of a search'),
    kind: z.enum(['town', 'station']),
    name: z.string(),
    nameEn: z.string(),
    prefectureCode: prefectureCodeSchema,
    town: z
      .string()
      .nullable()
      .describe('For a station whose name its prefecture has twice: the nearest town'),
  })
  .meta({ id: 'Place' });
export type PlaceChoice = z.infer<typeof placeSchema>;

export const placeNameParam = textUpTo(MAX_KEYWORD_LENGTH).trim().min(1);
export const placeLookupSchema = z.object({ q: placeNameParam });
export const placeListSchema = z.object({ items: z.array(placeSchema), nextCursor: z.null() });
