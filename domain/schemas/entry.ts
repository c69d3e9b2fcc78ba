import { z } from 'zod';
import { END_REASONS } from '../entries/entryRecord';
import { SHIRT_SIZES } from '../form/answers';
import { DISRUPTIONS, ENTRY_STATUSES, ROUND_METHODS } from '../vocabulary';
import {
  dateSchema,
  idSchema,
  instantSchema,
  pagingQuery,
  prefectureCodeSchema,
  textUpTo,
  timeOfDaySchema,
} from './common';
import {
  addressSchema,
  answersSchema,
  chargeLineSchema,
  entryFormShape,
  runnerSchema,
  shownListingSchema,
} from './entryForm';

const shownFeeYen = z
  .int()
  .describe('The total that the runner saw. It is refused if that has changed since');

export const entryRequestSchema = z
  .object({
    raceId: idSchema,
    distanceId: idSchema,
    eventId: idSchema.describe('In place of raceId and distanceId'),
    roundId: idSchema.describe("Left out, it is the distance's leading round"),
    ...entryFormShape,
    waitlist: z.boolean().describe('Wait for a place if it is full, or if the lottery is lost'),
    shownFeeYen,
    shown: shownListingSchema,
    enterAgain: z.boolean().describe("Cancels the member's expired entry in the same transaction"),
  })
  .partial();
export type EntryRequest = z.infer<typeof entryRequestSchema>;

const { answers, runner, participants, teamName, address, guardianConsent } = entryFormShape;
const typedParticipants = participants.unwrap();

export const entryPatchSchema = z
  .object({
    distanceId: idSchema,
    runner: runner.describe('Fields to change, of the member or else of the first participant'),
    answers: answers.describe('Answers to change, of the same participant. An empty text takes one back'),
    participants: z
      .array(typedParticipants.element.extend({ id: idSchema.optional() }))
      .max(100)
      .describe('All who now run, in order. Whoever has a known id, or name and birth date, keeps their bib'),
    teamName,
    address,
    guardianConsent,
    shownFeeYen,
  })
  .partial();
export type EntryPatch = z.infer<typeof entryPatchSchema>;

export const idempotencyHeaders = z.object({ 'idempotency-key': textUpTo(200).min(1).optional() });

const entryListingSchema = z.object({
  kind: z.enum(['race', 'event']),
  name: z.string(),
  nameEn: z.string().nullable(),
  date: dateSchema,
  endDate: dateSchema.nullable().describe('The last day of an event that spans several'),
  startTime: timeOfDaySchema.nullable(),
  lateEntryUntil: instantSchema
    .optional()
    .describe('Only for an event of several days that takes applications after its start'),
  prefectureCode: prefectureCodeSchema,
  town: z.string().nullable(),
  townEn: z.string().nullable().optional(),
  venue: z.string().nullable(),
  distanceLabel: z.string().nullable(),
  distanceKm: z.number().nullable(),
  disruption: z.enum(DISRUPTIONS).nullable(),
  notice: z.string().nullable(),
  isSample: z.boolean(),
});
export type EntryListing = z.infer<typeof entryListingSchema>;

const participantSchema = z
  .object({
    id: z.string(),
    isMember: z.boolean().describe('False for a companion'),
    runner: runnerSchema.nullable().describe('What was asked of them'),
    answers: answersSchema,
    divisionId: z.string().nullable(),
    divisionLabel: z.string().nullable(),
    bibNumber: z.string().nullable(),
    startBlock: z.string().nullable().describe('Where an editor has set one'),
    checkedInAt: instantSchema.nullable(),
  })
  .meta({ id: 'Participant' });

export const entrySchema = z
  .object({
    id: z.string(),
    userId: z.string().nullable().describe('Null once the account is deleted'),
    raceId: z.string().nullable(),
    distanceId: z.string().nullable(),
    eventId: z.string().nullable(),
    roundId: z.string().nullable().describe('Null for an event'),
    round: z
      .object({
        label: z.string().nullable().describe('Null unless the race has several rounds'),
        method: z.enum(ROUND_METHODS),
        resultAt: instantSchema.nullable(),
      })
      .nullable(),
    status: z.enum(ENTRY_STATUSES),
    endReason: z.enum(END_REASONS).nullable().describe('Why it is cancelled, expired or not selected'),
    createdAt: instantSchema,
    idempotencyKey: z.string().nullable(),
    history: z.array(z.object({ at: instantSchema, kind: z.string().describe("As a notice's") })),
    terms: z.string().describe('As agreed on entering'),
    listing: entryListingSchema.describe('The race or event as it stands now'),

    participants: z.array(participantSchema),
    answers: answersSchema.describe("The first participant's, like bibNumber"),
    bibNumber: z.string().nullable(),
    hasPass: z.boolean(),
    teamName: z.string().nullable(),
    address: addressSchema.nullable(),
    guardianConsent: z.boolean(),

    feeYen: z.int().describe('The whole charge, as agreed'),
    charges: z.array(chargeLineSchema),
    paidYen: z.int(),
    dueYen: z.int(),
    refundDueYen: z.int(),
    repaidYen: z.int(),
    refundDeadline: z
      .string()
      .nullable()
      .describe('Until when cancelling is refunded: an instant, `never`, or null for always'),
    hasRefundAccount: z.boolean(),
    paysAtVenue: z.boolean().describe('The place is confirmed, and the fee is paid on the day'),
    paymentReference: z.string(),
    paymentDeadline: instantSchema.nullable().describe('Null where nothing is paid in advance, or not yet'),
    heldUntil: instantSchema.nullable().describe('An unpaid place goes to nobody else until then'),

    applicationNumber: z.int().nullable().describe('In a lottery'),
    odds: z
      .object({ applied: z.int(), places: z.int().nullable() })
      .nullable()
      .describe('While applied: the places asked for so far at its distance, and those to be drawn'),
    wantsToWait: z.boolean(),
    waitingPosition: z.int().nullable().describe('While waitlisted, from 1'),
    offerExpiresAt: instantSchema.nullable(),
    releasedAt: instantSchema.nullable().describe('Set while a paid place is on offer to those who wait'),
    hasWaitingList: z.boolean(),
    changeDeadline: instantSchema.describe('Waiting, offers, releases and changes end here'),
  })
  .meta({ id: 'Entry' });
export type Entry = z.infer<typeof entrySchema>;

export const entryListQuery = pagingQuery(100).extend({
  dateFrom: dateSchema.optional().describe('Leaves out what ended before this day'),
});
export type EntryListQuery = z.infer<typeof entryListQuery>;

const passShape = {
  codePayload: z.string().describe('Signed; holds no personal data'),
  bibNumber: z.string(),
  initials: z.string(),
  startBlock: z.string().nullable(),
};

export const checkInPassSchema = z
  .object({
    entryId: z.string(),
    ...passShape,
    issuedAt: instantSchema,
    listing: entryListingSchema,
    passes: z
      .array(z.object({ participantId: z.string(), isMember: z.boolean(), ...passShape }))
      .describe('One for each participant. The fields above repeat the first'),
  })
  .meta({ id: 'CheckInPass' });
export type CheckInPass = z.infer<typeof checkInPassSchema>;

export const payLinkSchema = z.object({ url: z.string(), expiresAt: instantSchema });
export type PayLink = z.infer<typeof payLinkSchema>;

export const runnerProfileSchema = z
  .object({
    tshirtSize: z.enum(SHIRT_SIZES).nullable(),
    runner: runnerSchema.nullable(),
    address: addressSchema.nullable().optional().describe('Left out, it stays as it is'),
  })
  .meta({ id: 'RunnerProfile' });
export type RunnerProfile = z.infer<typeof runnerProfileSchema>;

export const drawSchema = z
  .object({
    seedHash: z.string().describe('The hexadecimal SHA-256 of the seed'),
    seed: z.string().nullable().describe('Null until the draw'),
    order: z
      .array(z.int())
      .nullable()
      .describe('Application numbers, by the hexadecimal SHA-256 of SEED:NUMBER. Null until the draw'),
    drawnAt: instantSchema.nullable(),
    isOrganisersList: z.boolean().describe("The winners are the organiser's choice, and come first in order"),
  })
  .meta({ id: 'Draw' });
export type Draw = z.infer<typeof drawSchema>;
