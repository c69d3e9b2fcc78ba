import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { refusalSchema } from '@domain/schemas/common';
import { forGuests, type Routes } from '../http/routes';
import { accountRoutes } from './account/routes';
import { catalogueRoutes } from './catalogue/routes';
import { entryRoutes } from './entries/routes';
import { memberRoutes } from './member/routes';
import { moneyRoutes } from './money/routes';
import { portalCallRoutes } from './portalCalls/routes';

export const API_PREFIX = '/api/v1';

// Bearer tokens are the only credential here, so any origin may call, such as Expo's web dev server.
const FOR_ANY_ORIGIN = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'x-server-time, retry-after, etag',
};

export const apiRoutes: Routes = async (server, { site }) => {
  // In a scope of its own the plugin answers preflights, and does not work the same headers out for each request.
  await server.register(async (preflights) => {
    await preflights.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 3600 });
  });

  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Race Entry API', version: '1' },
      servers: [{ url: API_PREFIX }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, route, ...rest }) => {
      const security = route.config?.access === 'member' ? [{ bearer: [] }] : [];
      const response = { ...(schema?.response as object), default: refusalSchema };
      return jsonSchemaTransform({ ...rest, route, schema: { ...schema, security, response } });
    },
    transformObject: jsonSchemaTransformObject,
  });

  // It is async so that a batch's replies are all serialised before the first is written, which is quicker.
  server.addHook('onSend', async (_request, reply, payload) => {
    reply.headers(FOR_ANY_ORIGIN);
    // The app keeps its offset from this; the Date header has whole seconds only.
    reply.header('x-server-time', site.clock.now());
    // Told nothing, iOS guesses how long a reply keeps, and would show old places and an old time.
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-cache');
    // Left as text, it would be measured twice before it is encoded.
    return typeof payload === 'string' ? Buffer.from(payload) : payload;
  });

  server.get('/openapi.json', { config: forGuests, schema: { hide: true } }, () => server.swagger());
  for (const routes of [
    catalogueRoutes,
    entryRoutes,
    moneyRoutes,
    memberRoutes,
    accountRoutes,
    portalCallRoutes,
  ]) {
    await server.register(routes, { site });
  }
};
