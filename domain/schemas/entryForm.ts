// The shapes of what the entry form sends. What makes them valid is in `domain/entryForm.ts`, which the app shares.
import { z } from 'zod';
import { SHIRT_SIZES } from '../form/answers';
import { RUNNER_SEXES } from '../runnerDetails';
import { dateSchema, idSchema, prefectureCodeSchema, textUpTo, timeOfDaySchema } from './common';

const MAX_PARTICIPANTS = 100;

const typed = textUpTo(200);

export const answersSchema = z
  .object({
    tshirtSize: z.enum(SHIRT_SIZES).describe('Needed where the race has givesShirt'),
    estimatedFinishMin: z.int().describe('Needed for a race, unless the distance takes a party'),
    divisionId: idSchema.describe('Needed only where several divisions fit the runner'),
    questions: z.record(idSchema, textUpTo(2000)).describe("By question id: a text, or an option's label"),
  })
  .partial()
  .describe('An event has none');

export const runnerSchema = z
  .object({
    name: typed,
    nameKana: typed,
    birthDate: typed.describe('Year first; stored as YYYY-MM-DD'),
    sex: typed.describe(RUNNER_SEXES.join(', ')),
    phone: typed,
    emergencyName: typed,
    emergencyPhone: typed,
  })
  .partial()
  .describe(
    'All are needed where the race has asksRunnerDetails. Otherwise a companion needs a name and a birth date, ' +
      'divisions need a birth date and a sex, and an address needs a name',
  );

export const addressSchema = z.object({
  country: typed.nullable().describe('Null in Japan'),
  postalCode: typed,
  prefectureCode: prefectureCodeSchema.nullable().describe('Null abroad'),
  city: typed,
  street: typed,
});

export const entryFormShape = z
  .object({
    answers: answersSchema,
    runner: runnerSchema,
    participants: z
      .array(z.object({ isMember: z.boolean(), runner: runnerSchema, answers: answersSchema }).partial())
      .max(MAX_PARTICIPANTS)
      .describe("In running order, in place of the member's own runner and answers"),
    teamName: typed.describe('For a party; a pair may leave it out'),
    address: addressSchema
      .partial()
      .describe('Needed where the race has asksAddress, or the round names prefectures'),
    guardianConsent: z.boolean().describe('Must be true where a participant is under 18 on race day'),
    meetsEligibility: z.boolean().describe('Must be true where the round says who may enter'),
    agreedToTerms: z.boolean().describe('Must be true'),
  })
  .partial().shape;

export const shownListingSchema = z
  .object({
    date: dateSchema,
    startTime: timeOfDaySchema.nullable(),
    venue: textUpTo(2000).nullable(),
    termsChecksum: z.int().describe("Of the terms, as Java's String.hashCode"),
  })
  .partial()
  .describe('What the runner saw. The entry is refused with listing_changed if any of it has changed since');

export const chargeLineSchema = z.object({
  kind: z.enum(['fee', 'option']),
  label: z
    .string()
    .nullable()
    .describe("The division, or the question with its option; null for a distance's fee"),
  participant: z.int().nullable().describe('Whose it is, from 0; null for the fee of a whole party'),
  amountYen: z.int(),
});
