import cors from '@fastify/cors';
import type { FastifyError } from 'fastify';
import { z } from 'zod';
import { textUpTo } from '@domain/schemas/common';
import { SIGN_IN } from '@domain/signIn';
import { refuse } from '../../http/refusals';
import { forGuests, type Routes } from '../../http/routes';

const underPortal = (path: string) => path.replace('/portal', '');

const parameter = textUpTo(500);
const authorizeQuery = z.record(z.string(), parameter);
const tokenBody = z.object({
  grant_type: z.enum(['authorization_code', 'refresh_token']),
  client_id: parameter,
  code: parameter.optional(),
  code_verifier: parameter.optional(),
  redirect_uri: parameter.optional(),
  refresh_token: parameter.optional(),
});

const forApps = { ...forGuests, takesAnyOrigin: true };

/** What the app calls by itself. No cookie counts here, so any origin may. */
const tokenRoutes: Routes = async (server, { site }) => {
  await server.register(cors);
  server.setErrorHandler((error: FastifyError, request, reply) => {
    const { status, message } = refuse(error, request, reply);
    return {
      error: status < 500 ? 'invalid_request' : 'temporarily_unavailable',
      error_description: message,
    };
  });

  server.post(
    underPortal(SIGN_IN.tokenPath),
    { config: forApps, schema: { body: tokenBody } },
    async (request, reply) => {
      const { status, body } = await site.portal.accounts.grantTokens(request.body);
      return reply.status(status).header('cache-control', 'no-store').send(body);
    },
  );

  server.post(
    underPortal(SIGN_IN.revokePath),
    { config: forApps, schema: { body: z.object({ token: parameter }) } },
    async (request) => {
      await site.portal.accounts.revoke(request.body.token);
      return {};
    },
  );
};

export const oauthRoutes: Routes = async (server, { site }) => {
  await server.register(tokenRoutes, { site });

  server.get(
    underPortal(SIGN_IN.authorizePath),
    { config: forGuests, schema: { querystring: authorizeQuery } },
    async (request, reply) => {
      const asked = new URLSearchParams(request.query);
      const page = asked.get('prompt')?.includes('create') ? 'sign-up' : 'sign-in';
      const onward = new URLSearchParams({ authorize: asked.toString(), lang: request.language });
      return reply.redirect((await site.portal.accounts.authorize(asked)) ?? `/portal/${page}?${onward}`);
    },
  );
};
