import { z } from 'zod';
import { pageOf } from '@domain/schemas/common';
import { clippedRaceSchema, clipSchema, clipRequestSchema } from '@domain/schemas/member';
import { forMembers, type Routes } from '../../http/routes';
import { clipRace, clipsOf } from '../../services/clips';

export const clipRoutes: Routes = async (server, { site }) => {
  server.get(
    '/me/clips',
    {
      config: forMembers,
      schema: {
        summary: "All clips and the portal's plans, the newest first",
        response: { 200: pageOf(clipSchema) },
      },
    },
    async ({ userId }) => ({ items: await clipsOf(site, userId), nextCursor: null }),
  );

  server.put(
    '/me/clips',
    {
      config: forMembers,
      schema: { summary: 'Clip a race', body: clipRequestSchema, response: { 200: clipSchema } },
    },
    ({ userId, body }) => clipRace(site, userId, body),
  );

  server.delete(
    '/me/clips',
    {
      config: forMembers,
      schema: {
        summary: 'Remove a clip and its plan',
        querystring: clippedRaceSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ userId, query }, reply) => {
      await site.portal.plans.remove(userId, query.raceId);
      return reply.status(204).send();
    },
  );
};
