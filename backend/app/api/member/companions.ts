import { z } from 'zod';
import { idParams, pageOf } from '@domain/schemas/common';
import { companionSchema, postalAreaSchema, postalCodeSchema } from '@domain/schemas/companion';
import { forMembers, type Routes } from '../../http/routes';
import { companionsOf, removeCompanion, saveCompanion } from '../../services/companions';
import { findPostalArea } from '../../services/postalCodes';

/** What the entry form is filled in from. */
export const companionRoutes: Routes = async (server, { site }) => {
  server.get(
    '/me/companions',
    {
      config: forMembers,
      schema: { summary: 'The people whom the member enters', response: { 200: pageOf(companionSchema) } },
    },
    async ({ userId }) => ({ items: await companionsOf(site.db, userId), nextCursor: null }),
  );

  server.put(
    '/me/companions',
    {
      config: forMembers,
      schema: {
        summary: 'Add a companion, or replace the one with this id',
        body: companionSchema,
        response: { 200: companionSchema },
      },
    },
    ({ userId, body }) => saveCompanion(site, userId, body),
  );

  server.delete(
    '/me/companions',
    {
      config: forMembers,
      schema: {
        summary: 'Forget a companion. Their entries stay',
        querystring: idParams,
        response: { 204: z.undefined() },
      },
    },
    async ({ userId, query }, reply) => {
      await removeCompanion(site.db, userId, query.id);
      return reply.status(204).send();
    },
  );

  server.post(
    '/postal-codes/lookup',
    {
      config: forMembers,
      schema: {
        summary: 'The prefecture and town of a Japanese postal code',
        description: "A POST, so that no part of a runner's address is in a URL or a proxy's log.",
        body: postalCodeSchema,
        response: { 200: postalAreaSchema },
      },
    },
    ({ body }) => findPostalArea(body.postalCode),
  );
};
