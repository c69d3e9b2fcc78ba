import { z } from 'zod';
import { ACCOUNT_TYPES } from '../money/bankAccount';
import { instantSchema, textUpTo } from './common';

export const bankAccountSchema = z
  .object({
    bankName: textUpTo(60),
    bankCode: textUpTo(20).describe('Four digits'),
    branchCode: textUpTo(20).describe('Three digits'),
    type: z.enum(ACCOUNT_TYPES),
    number: textUpTo(20).describe('Up to seven digits'),
    holder: textUpTo(100).describe('In kana or A to Z'),
  })
  .meta({ id: 'BankAccount' });

const movementSchema = z.object({ id: z.string(), amountYen: z.int(), at: instantSchema });

export const entryMoneySchema = z
  .object({
    payments: z
      .array(movementSchema)
      .describe("Those that name this entry. One may also pay for the member's others"),
    refunds: z.array(movementSchema).describe('Those that have been paid back'),
    instructions: z.string().describe("How to pay: the race's own words, or else the operator's"),
    refundAccount: bankAccountSchema.nullable(),
  })
  .meta({ id: 'EntryMoney' });
export type EntryMoney = z.infer<typeof entryMoneySchema>;
