import type { FastifyInstance, RouteOptions } from 'fastify';
import { afterAll, beforeAll, expect } from 'vitest';
import { readSettings, type Settings } from '@backend/core/settings';
import { buildServer } from '@backend/server';
import { openSite, type Site } from '@backend/services/site';
import { createSettableClock } from '../../standin/settableClock';
import { createScratchDatabase, postgresUrl } from './databases';

export const TEST_NOW = '2026-05-01T10:00:00+09:00';

interface CallOptions {
  as?: { token: string };
  body?: unknown;
  headers?: Record<string, string>;
}

/** Fails a reply that its route's schema, and so the OpenAPI document, does not describe exactly. */
function checkReplies(server: FastifyInstance) {
  server.addHook('preSerialization', async (request, reply, payload) => {
    const schema = request.routeOptions.schema?.response?.[reply.statusCode];
    const sent = JSON.parse(JSON.stringify(payload));
    if (schema) expect(sent, `reply of ${request.url}`).toEqual(schema.parse(sent));
    return payload;
  });
}

/** An empty site for one test file, on the embedded database or on PostgreSQL, its clock stopped at TEST_NOW. */
export function siteUnderTest(overrides: Partial<Settings> = {}) {
  const clock = createSettableClock();
  clock.freeze(TEST_NOW);
  let scratch;

  const context = {
    clock,
    site: undefined as Site,
    server: undefined as FastifyInstance,
    /** The server's route table. */
    routes: [] as RouteOptions[],
    member: async () => (await context.site.portal.accounts.enrol(1))[0],

    /** Calls the API, as in `api('GET /races?q=x')`. */
    async api(route: string, { as, body, headers }: CallOptions = {}) {
      const [method, ...path] = route.split(' ');
      const reply = await context.server.inject({
        method,
        url: encodeURI(`/api/v1${path.join(' ')}`).replace(/%25(?=[\dA-F]{2})/g, '%'),
        payload: body,
        headers: { ...(as && { authorization: `Bearer ${as.token}` }), ...headers },
      });
      const isJson = String(reply.headers['content-type']).includes('json') && reply.body;
      return { status: reply.statusCode, headers: reply.headers, body: isJson ? reply.json() : reply.body };
    },
  };

  beforeAll(async () => {
    scratch = postgresUrl && (await createScratchDatabase());
    const settings = { ...readSettings({ LOG_LEVEL: 'error' }), dataDir: null, databaseUrl: scratch?.url };
    context.site = await openSite({ ...settings, ...overrides }, clock);
    context.server = await buildServer(context.site, {
      extend(server) {
        checkReplies(server);
        server.addHook('onRoute', (route) => void context.routes.push(route));
      },
    });
  });

  afterAll(async () => {
    await context.server.close();
    await context.site.close();
    await scratch?.drop();
  });

  return context;
}
