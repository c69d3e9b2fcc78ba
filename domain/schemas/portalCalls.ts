// What an outside portal reports. An editor's sheets of results and activity figures are held to the same rules.
import { z } from 'zod';
import { MEMBERSHIP_STAGES } from '../activity';
import { idSchema, textUpTo } from './common';
import { MAX_RESULT_SEC, reportedInstant, splitSchema } from './member';

const MAX_REPORTED_ITEMS = 1000;

const address = z.string().trim().toLowerCase().pipe(z.email().max(254));
const seconds = z.int().positive().max(MAX_RESULT_SEC);
const wholeAmount = z.int().min(0).max(1_000_000_000);

export const paymentReportSchema = z.object({
  paymentId: textUpTo(200)
    .min(1)
    .describe("The portal's own id. A payment is counted once however often it is sent"),
  reference: textUpTo(200).min(1).describe('The payment reference on the pay page'),
  amountYen: wholeAmount,
  paidAt: reportedInstant,
});

export const resultReportSchema = z
  .object({
    email: address,
    raceId: idSchema,
    distanceKm: z.number().min(0.01).max(999),
    finished: z.boolean(),
    netTimeSec: seconds.nullable().optional(),
    grossTimeSec: seconds.nullable().optional(),
    rank: z.int().positive().max(1_000_000).nullable().optional(),
    splits: z.array(splitSchema).max(200).nullable().optional(),
  })
  .refine(({ netTimeSec, grossTimeSec }) => !netTimeSec || !grossTimeSec || netTimeSec <= grossTimeSec, {
    path: ['netTimeSec'],
    message: 'The net time is longer than the gross time',
  });
/** A time, the rank or the splits left out keep their stored value; null clears it. */
export type ResultReport = z.infer<typeof resultReportSchema>;

export const activityReportSchema = z
  .object({
    email: address,
    mileagePoints: wholeAmount.nullable().optional(),
    rewardPoints: wholeAmount.nullable().optional(),
    membershipStage: z.enum(MEMBERSHIP_STAGES).nullable().optional(),
    month: z
      .string()
      .regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Must be YYYY-MM')
      .optional(),
    monthDistanceKm: z.number().min(0).max(99_999.9).optional(),
  })
  .refine(({ month, monthDistanceKm }) => monthDistanceKm === undefined || month !== undefined, {
    path: ['month'],
    message: 'A distance needs its month',
  });
/** A figure left out keeps its stored value; null goes back to the derived one. */
export type ActivityReport = z.infer<typeof activityReportSchema>;

export const planReportSchema = z.object({ email: address, raceId: idSchema, planned: z.boolean() });
export type PlanReport = z.infer<typeof planReportSchema>;

export const batchOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item).max(MAX_REPORTED_ITEMS) });

export const paymentReceiptSchema = z.object({
  outcome: z.enum(['paid', 'short', 'refund_due']),
  isRepeat: z.boolean(),
  entryId: z.string(),
});

export const resultsReceiptSchema = z.object({ created: z.int(), updated: z.int() });

export const memberReceiptSchema = z.object({
  applied: z.int(),
  unmatched: z.array(z.string()).describe('Addresses that no verified member has. Their items were skipped'),
});
export type MemberReceipt = z.infer<typeof memberReceiptSchema>;
