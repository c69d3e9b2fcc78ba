import { z } from 'zod';
import { accountSchema } from '@domain/schemas/account';
import { idSchema } from '@domain/schemas/common';
import { forGuests, forMembers, type Routes } from '../../http/routes';
import { closeAccount, describeAccount, resendVerification } from '../../services/account';

const done = { 204: z.undefined() };

export const accountRoutes: Routes = async (server, { site }) => {
  server.get(
    '/me',
    { config: forMembers, schema: { summary: "The member's account", response: { 200: accountSchema } } },
    (request) => describeAccount(site, request.userId),
  );

  server.delete(
    '/me',
    { config: forMembers, schema: { summary: 'Delete the account and free its places', response: done } },
    async (request, reply) => {
      await closeAccount(site, request.userId);
      return reply.status(204).send();
    },
  );

  server.get(
    '/deleted-accounts/:id',
    {
      config: forGuests,
      schema: {
        summary: 'Whether an account has been deleted, for a device whose token is refused',
        params: z.object({ id: idSchema }),
        response: { 200: z.object({ isDeleted: z.boolean() }) },
      },
    },
    async ({ params }, reply) => {
      reply.header('cache-control', 'no-store');
      return { isDeleted: await site.portal.accounts.wasDeleted(params.id) };
    },
  );

  server.post(
    '/me/verification-mail',
    { config: forMembers, schema: { summary: 'Send the verification mail again', response: done } },
    async (request, reply) => {
      await resendVerification(site, request.userId, request.language);
      return reply.status(204).send();
    },
  );
};
