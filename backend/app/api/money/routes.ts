import { idParams } from '@domain/schemas/common';
import { entrySchema } from '@domain/schemas/entry';
import { bankAccountSchema, entryMoneySchema } from '@domain/schemas/money';
import { orNotFound } from '../../core/refusal';
import { forMembers, type Routes } from '../../http/routes';
import { findEntryRow, ownEntry } from '../../services/entries/readEntries';
import { describeMoney } from '../../services/money/entryMoney';
import { saveRefundAccount } from '../../services/money/payees';
import { receiptOf } from './receipt';

export const moneyRoutes: Routes = async (server, { site }) => {
  const ownRow = async (userId: string, id: string) =>
    orNotFound(await findEntryRow(site, ownEntry(userId, id)));

  server.get(
    '/entries/:id/money',
    {
      config: forMembers,
      schema: {
        summary: "An entry's payments and refunds, how to pay, and its refund account",
        params: idParams,
        response: { 200: entryMoneySchema },
      },
    },
    async ({ userId, params, language }) => describeMoney(site.db, await ownRow(userId, params.id), language),
  );

  server.put(
    '/entries/:id/refund-account',
    {
      config: forMembers,
      schema: {
        summary: 'Give the bank account for a refund that is owed',
        params: idParams,
        body: bankAccountSchema,
        response: { 200: entrySchema },
      },
    },
    ({ userId, params, body }) => saveRefundAccount(site, params.id, body, userId),
  );

  server.get(
    '/entries/:id/receipt',
    {
      config: forMembers,
      schema: {
        summary: 'A receipt for what is paid and not owed back, as a page to save or print',
        params: idParams,
      },
    },
    async ({ userId, params, language }, reply) => {
      const receipt = await receiptOf(site, await ownRow(userId, params.id), language);
      return reply.type('text/html; charset=utf-8').send(receipt);
    },
  );
};
