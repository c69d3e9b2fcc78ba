import { z } from 'zod';
import { prefectureCodeSchema } from './common';
import type { placeQuery } from './search';

export const teamSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    nameEn: z.string().nullable(),
    prefectureCode: prefectureCodeSchema,
    town: z.string().nullable(),
    townEn: z.string().nullable(),
    membersCount: z.int().nullable(),
    practiceDays: z.string().nullable(),
    intro: z.string().nullable(),
    isSample: z.boolean(),
  })
  .meta({ id: 'Team' });
export type Team = z.infer<typeof teamSchema>;

export type TeamQuery = z.infer<typeof placeQuery>;
