import { z } from 'zod';
import { SHIRT_SIZES } from '../entryForm';
import { RUNNER_SEXES } from '../runnerDetails';
import { DISRUPTIONS, ENTRY_STATUSES } from '../vocabulary';
import {
  dateSchema,
  idSchema,
  instantSchema,
  pagingQuery,
  prefectureCodeSchema,
  textUpTo,
  timeOfDaySchema,
} from './common';

const answersSchema = z
  .object({ tshirtSize: z.enum(SHIRT_SIZES), estimatedFinishMin: z.int() })
  .partial()
  .describe('A race needs both; an event has none');
export type EntryAnswers = z.infer<typeof answersSchema>;

const typed = textUpTo(200);

/** The shape alone: what makes the details valid is in `runnerDetails.ts`, which the form shares. */
const runnerSchema = z
  .object({
    name: typed,
    nameKana: typed,
    birthDate: typed.describe('Year first; stored as YYYY-MM-DD'),
    sex: typed.describe(RUNNER_SEXES.join(', ')),
    phone: typed,
    emergencyName: typed,
    emergencyPhone: typed,
  })
  .meta({ id: 'RunnerDetails' });

export const entryRequestSchema = z
  .object({
    raceId: idSchema,
    distanceId: idSchema,
    eventId: idSchema.describe('In place of raceId and distanceId'),
    answers: answersSchema,
    runner: runnerSchema.describe('Needed where the race has asksRunnerDetails'),
    agreedToTerms: z.boolean().describe('Must be true'),
    shownFeeYen: z
      .int()
      .describe('The fee that the runner saw. The entry is refused if it has changed since'),
    enterAgain: z.boolean().describe("Cancels the member's expired entry in the same transaction"),
  })
  .partial();
export type EntryRequest = z.infer<typeof entryRequestSchema>;

export const idempotencyHeaders = z.object({ 'idempotency-key': textUpTo(200).min(1).optional() });

const entryListingSchema = z.object({
  kind: z.enum(['race', 'event']),
  name: z.string(),
  nameEn: z.string().nullable(),
  date: dateSchema,
  endDate: dateSchema.nullable().describe('The last day of an event that spans several'),
  startTime: timeOfDaySchema.nullable(),
  prefectureCode: prefectureCodeSchema,
  town: z.string().nullable(),
  venue: z.string().nullable(),
  distanceLabel: z.string().nullable(),
  distanceKm: z.number().nullable(),
  disruption: z.enum(DISRUPTIONS).nullable(),
  notice: z.string().nullable(),
  isSample: z.boolean(),
});
export type EntryListing = z.infer<typeof entryListingSchema>;

export const entrySchema = z
  .object({
    id: z.string(),
    userId: z.string().nullable().describe('Null once the account is deleted'),
    raceId: z.string().nullable(),
    distanceId: z.string().nullable(),
    eventId: z.string().nullable(),
    status: z.enum(ENTRY_STATUSES),
    paymentDeadline: instantSchema.nullable().describe('Null where nothing is paid in advance'),
    answers: answersSchema,
    bibNumber: z.string().nullable(),
    createdAt: instantSchema,
    feeYen: z.int().describe('As agreed on entering'),
    paysAtVenue: z.boolean().describe('The place is confirmed, and the fee is paid on the day'),
    terms: z.string().describe('As agreed on entering'),
    paymentReference: z.string(),
    refundDueYen: z.int(),
    hasPass: z.boolean(),
    listing: entryListingSchema.describe('The race or event as it stands now'),
  })
  .meta({ id: 'Entry' });
export type Entry = z.infer<typeof entrySchema>;

export const entryListQuery = pagingQuery(100).extend({
  dateFrom: dateSchema.optional().describe('Leaves out what ended before this day'),
});
export type EntryListQuery = z.infer<typeof entryListQuery>;

export const checkInPassSchema = z
  .object({
    entryId: z.string(),
    codePayload: z.string().describe('Signed; holds no personal data'),
    issuedAt: instantSchema,
    bibNumber: z.string(),
    initials: z.string(),
    listing: entryListingSchema,
  })
  .meta({ id: 'CheckInPass' });
export type CheckInPass = z.infer<typeof checkInPassSchema>;

export const payLinkSchema = z.object({ url: z.string(), expiresAt: instantSchema });
export type PayLink = z.infer<typeof payLinkSchema>;

export const runnerProfileSchema = z
  .object({ tshirtSize: z.enum(SHIRT_SIZES).nullable(), runner: runnerSchema.nullable() })
  .meta({ id: 'RunnerProfile' });
export type RunnerProfile = z.infer<typeof runnerProfileSchema>;
