import { z } from 'zod';
import { pageOf } from '@domain/schemas/common';
import { requestedTeamSchema, teamRequestSchema } from '@domain/schemas/member';
import { forMembers, type Routes } from '../../http/routes';
import { leaveTeam, requestToJoin, teamRequestsOf } from '../../services/teams';

export const teamRequestRoutes: Routes = async (server, { site }) => {
  server.post(
    '/team-requests',
    {
      config: forMembers,
      schema: {
        summary: 'Ask to join a team; asking again gives the same request',
        body: requestedTeamSchema,
        response: { 200: teamRequestSchema, 201: teamRequestSchema },
      },
    },
    async ({ userId, body }, reply) => {
      const { request, isNew } = await requestToJoin(site, userId, body.teamId);
      return reply.status(isNew ? 201 : 200).send(request);
    },
  );

  server.get(
    '/me/team-requests',
    {
      config: forMembers,
      schema: { summary: 'Team requests, the newest first', response: { 200: pageOf(teamRequestSchema) } },
    },
    async ({ userId }) => ({ items: await teamRequestsOf(site, userId), nextCursor: null }),
  );

  server.delete(
    '/me/team-requests',
    {
      config: forMembers,
      schema: {
        summary: 'Withdraw a request to join a team, or leave the team',
        querystring: requestedTeamSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ userId, query }, reply) => {
      await leaveTeam(site.db, userId, query.teamId);
      return reply.status(204).send();
    },
  );
};
