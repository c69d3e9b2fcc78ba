import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal, signInNeeded } from '../core/refusal';
import type { Site } from '../services/site';
import { namedLanguage } from './language';
import type { Access } from './routes';

const bearerToken = (request: FastifyRequest): string | undefined =>
  request.headers.authorization?.match(/^Bearer (\S{1,500})$/i)?.[1];

const editorsOnly = () =>
  new Refusal(403, 'forbidden', { ja: 'このページは編集者専用です', en: 'This page is for editors' });

/** Holds each route to the access that it declares. A route that declares none stops the server from starting. */
export function guardRoutes(server: FastifyInstance, { portal: { accounts } }: Site): void {
  server.decorateRequest('userId', '');

  const guardFor = (access: Access) => async (request: FastifyRequest, reply: FastifyReply) => {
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
  };

  server.addHook('onRoute', (route) => {
    const { method, url, config: { access } = {}, onRequest = [] } = route;
    if (!access && method !== 'OPTIONS') throw new Error(`${method} ${url} declares no access`);
    if (access && access !== 'guest') route.onRequest = [guardFor(access), onRequest].flat();
  });
}
