import { pageOf } from '@domain/schemas/common';
import { newTeamRequestSchema, teamRequestSchema } from '@domain/schemas/member';
import { forMembers, type Routes } from '../../http/routes';
import { requestToJoin, teamRequestsOf } from '../../services/teams';

export const teamRequestRoutes: Routes = async (server, { site }) => {
  server.post(
    '/team-requests',
    {
      config: forMembers,
      schema: {
        summary: 'Ask to join a team; asking again gives the standing request',
        body: newTeamRequestSchema,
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
    async ({ userId }) => ({ items: await teamRequestsOf(site.db, userId), nextCursor: null }),
  );
};
