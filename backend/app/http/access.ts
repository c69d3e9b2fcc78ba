import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal, signInNeeded } from '../core/refusal';
import type { Site } from '../services/site';
import { namedLanguage } from './language';

const bearerToken = (request: FastifyRequest): string | undefined =>
  request.headers.authorization?.match(/^Bearer (\S{1,500})$/i)?.[1];

const editorsOnly = () =>
  new Refusal(403, 'forbidden', { ja: 'このページは編集者専用です', en: 'This page is for editors' });

/** Holds each route to the access that it declares. A route that declares none stops the server from starting. */
export function guardRoutes(server: FastifyInstance, { portal: { accounts } }: Site): void {
  server.decorateRequest('userId', '');

  server.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access && method !== 'OPTIONS') throw new Error(`${method} ${url} declares no access`);
  });

  server.addHook('onRequest', async (request, reply) => {
    const { access = 'guest' } = request.routeOptions.config;
    if (access === 'guest') return;
    reply.header('cache-control', 'no-store');

    if (access === 'member') {
      const token = bearerToken(request);
      const language = namedLanguage(request.headers['accept-language']);
      const memberId = token && (await accounts.memberOfToken({ token, language }));
      if (!memberId) throw signInNeeded();
      request.userId = memberId;
    } else if (access !== 'signed') {
      const visitor = await accounts.visitorOf(request.headers);
      if (!visitor) throw signInNeeded();
      if (access === 'editor' && !visitor.isEditor) throw editorsOnly();
      request.userId = visitor.id;
    }
  });
}
