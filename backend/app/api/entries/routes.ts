import { idParams, pageOf } from '@domain/schemas/common';
import {
  checkInPassSchema,
  entryListQuery,
  entryRequestSchema,
  entrySchema,
  idempotencyHeaders,
  payLinkSchema,
  runnerProfileSchema,
} from '@domain/schemas/entry';
import { forMembers, type Routes } from '../../http/routes';
import { cancelEntry } from '../../services/entries/cancelling';
import { memberPass } from '../../services/entries/passes';
import { memberEntries, memberEntry } from '../../services/entries/readEntries';
import { conflict } from '../../services/entries/refusals';
import { readRunnerProfile, saveRunnerProfile } from '../../services/entries/runnerProfiles';
import { changeRoutes } from './changes';

export const entryRoutes: Routes = async (server, { site }) => {
  await server.register(changeRoutes, { site });

  server.post(
    '/entries',
    {
      config: forMembers,
      schema: {
        summary: 'Enter a race or apply for an event',
        description: 'A retry with the same Idempotency-Key returns the original entry, even after closing.',
        headers: idempotencyHeaders,
        body: entryRequestSchema,
        response: { 201: entrySchema },
      },
    },
    ({ userId, body, language, headers }, reply) => {
      reply.status(201).type('application/json; charset=utf-8');
      const idempotencyKey = headers['idempotency-key'];
      // The body is sent as it was encoded, which the route's type cannot express.
      return site.entryQueue.enterForJson({
        userId,
        request: body,
        language,
        idempotencyKey,
      }) as Promise<never>;
    },
  );

  server.get(
    '/me/entries',
    {
      config: forMembers,
      schema: {
        summary: "The member's entries and applications, by the date of the race or event",
        querystring: entryListQuery,
        response: { 200: pageOf(entrySchema) },
      },
    },
    ({ userId, query }) => memberEntries(site, userId, query),
  );

  server.get(
    '/entries/:id',
    {
      config: forMembers,
      schema: { summary: 'One entry', params: idParams, response: { 200: entrySchema } },
    },
    ({ userId, params }) => memberEntry(site, userId, params.id),
  );

  server.post(
    '/entries/:id/cancel',
    {
      config: forMembers,
      schema: {
        summary: 'Cancel an entry, withdraw an application, leave a waiting list or decline an offer',
        params: idParams,
        response: { 200: entrySchema },
      },
    },
    ({ userId, params }) => cancelEntry(site, userId, params.id),
  );

  server.post(
    '/entries/:id/pay-link',
    {
      config: forMembers,
      schema: {
        summary: "A short-lived link to the entry's pay page",
        params: idParams,
        response: { 200: payLinkSchema },
      },
    },
    async ({ userId, params, language }) => {
      const entry = await memberEntry(site, userId, params.id);
      if (entry.paymentDeadline === null) throw conflict('nothing_to_pay');
      return site.portal.payments.payLink(entry.id, language);
    },
  );

  server.get(
    '/entries/:id/pass',
    {
      config: forMembers,
      schema: {
        summary: 'The check-in pass of a paid race entry',
        params: idParams,
        response: { 200: checkInPassSchema },
      },
    },
    ({ userId, params }) => memberPass(site, userId, params.id),
  );

  server.get(
    '/me/runner',
    {
      config: forMembers,
      schema: { summary: 'What the entry form is prefilled with', response: { 200: runnerProfileSchema } },
    },
    ({ userId }) => readRunnerProfile(site, userId),
  );

  server.put(
    '/me/runner',
    {
      config: forMembers,
      schema: {
        summary: 'Replace the saved runner details and shirt size. Entering a race saves them too',
        body: runnerProfileSchema,
        response: { 200: runnerProfileSchema },
      },
    },
    ({ userId, body }) => saveRunnerProfile(site, userId, body),
  );
};
