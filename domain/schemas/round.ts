import { z } from 'zod';
import { ROUND_METHODS, WINDOW_STATUSES } from '../vocabulary';
import { instantSchema, prefectureCodeSchema } from './common';

const distanceIds = z.array(z.string()).describe('The distances that it is for; empty for all');

export const raceRoundSchema = z
  .object({
    id: z.string(),
    label: z.string(),
    method: z.enum(ROUND_METHODS),
    opensAt: instantSchema.nullable(),
    closesAt: instantSchema.nullable(),
    closesWhenFull: z.boolean().describe('No closing is announced; closesAt is then just before race day'),
    resultAt: instantSchema.nullable().describe("A lottery's draw"),
    status: z.enum(WINDOW_STATUSES),
    eligibility: z.string().nullable().describe('Who may enter; null for anybody'),
    prefectureCodes: z
      .array(prefectureCodeSchema)
      .describe('Where its runners must live; empty for anywhere'),
    distanceIds,
    quota: z.int().nullable().describe('The places set aside for it in each of its distances'),
    feeYen: z.int().nullable().describe("In place of the distance's fee"),
    losersRoundId: z.string().nullable().describe('The round to which a lottery passes those not drawn'),
    odds: z
      .array(z.object({ distanceId: z.string(), applied: z.int(), places: z.int().nullable() }))
      .optional()
      .describe(
        "In a race's detail, until a lottery is drawn: the places asked for so far, and those to be drawn",
      ),
    placesLeft: z
      .record(z.string(), z.int().nullable())
      .optional()
      .describe(
        'In the detail of a race with quotas, until a first-come round closes: by distance, what a newcomer can take in it',
      ),
    url: z.string().nullable().describe('Where a round that is entered elsewhere takes its entries'),
  })
  .meta({ id: 'Round' });
export type RaceRound = z.infer<typeof raceRoundSchema>;
/** A round as the rules see it, which work its status out from the time. */
export type Round = Omit<RaceRound, 'status'>;

const optionSchema = z.object({
  label: z.string().describe('Also the answer that chooses it'),
  feeYen: z.int(),
  stock: z.int().nullable().describe('Null for no limit'),
});
export type QuestionOption = z.infer<typeof optionSchema>;

export const raceQuestionSchema = z
  .object({
    id: z.string(),
    label: z.string(),
    isRequired: z.boolean(),
    distanceIds,
    options: z
      .array(optionSchema.extend({ stockLeft: z.int().nullable() }))
      .describe('Empty for a question that is answered in free text'),
  })
  .meta({ id: 'Question' });
export type RaceQuestion = z.infer<typeof raceQuestionSchema>;
/** A question as the rules see it. */
export type Question = Omit<RaceQuestion, 'options'> & { options: QuestionOption[] };
