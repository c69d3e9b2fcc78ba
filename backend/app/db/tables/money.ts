import { sql } from 'drizzle-orm';
import { bigint, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { BankAccount } from '@domain/money/bankAccount';
import { QUEUE_REASONS } from '@domain/money/matching';
import { PAYMENT_SOURCES } from '@domain/money/sameMoney';
import { instant } from './columns';
import { entries } from './entries';

/** Money that was received, whatever its amount and whoever sent it. */
export const payments = pgTable(
  'payments',
  {
    id: text().primaryKey(),
    /** The entry that it names. It may also pay for that member's others. Null while nobody knows whose it is. */
    entryId: text().references(() => entries.id),
    amountYen: integer().notNull(),
    paidAt: instant().notNull(),
    source: text({ enum: PAYMENT_SOURCES }).notNull().default('editor'),
    /** The reporting portal's own id for it. */
    externalId: text().unique(),
    /** With the balance, this tells a line of a statement that was imported before. */
    statementKey: text(),
    balanceYen: bigint({ mode: 'number' }),
    payerText: text(),
    queueReason: text({ enum: QUEUE_REASONS }),
    /** It was a mistake, or no entry's money. It counts for nothing, but keeps its line from being imported again. */
    voidedAt: instant(),
    /** For money of nobody known that was sent back. */
    returnedAt: instant(),
  },
  (table) => [
    index().on(table.entryId),
    index()
      .on(table.statementKey)
      .where(sql`statement_key is not null`),
  ],
);

/** Money that was paid back for an entry. What is still owed is derived from the entry. */
export const refunds = pgTable(
  'refunds',
  {
    id: text().primaryKey(),
    entryId: text()
      .notNull()
      .references(() => entries.id),
    amountYen: integer().notNull(),
    settledAt: instant().notNull(),
    undoneAt: instant(),
  },
  (table) => [index().on(table.entryId), index().on(table.settledAt)],
);

/** What is needed to pay an entry's refund, kept only while one is owed. */
export const payees = pgTable('payees', {
  entryId: text()
    .primaryKey()
    .references(() => entries.id),
  account: jsonb().$type<BankAccount>(),
  /** Of an account that was deleted while it was owed money. */
  formerMember: jsonb().$type<{ name: string; email: string }>(),
  /** The sum in the last file that was exported for the bank. */
  exportedYen: integer(),
});
