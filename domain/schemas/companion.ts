import { z } from 'zod';
import { SHIRT_SIZES } from '../form/answers';
import { idSchema, prefectureCodeSchema, textUpTo } from './common';
import { runnerSchema } from './entryForm';

export const companionSchema = z
  .object({
    id: idSchema.describe('Chosen by the caller, so that saving twice makes one companion'),
    runner: runnerSchema.describe('A name and a birth date are needed'),
    tshirtSize: z.enum(SHIRT_SIZES).nullable(),
  })
  .meta({ id: 'Companion' });
export type Companion = z.infer<typeof companionSchema>;

export const postalCodeSchema = z.object({ postalCode: textUpTo(20) });

export const postalAreaSchema = z.object({
  postalCode: z.string(),
  prefectureCode: prefectureCodeSchema,
  city: z.string().describe('The municipality, with the district where the code names one'),
});
export type PostalArea = z.infer<typeof postalAreaSchema>;
