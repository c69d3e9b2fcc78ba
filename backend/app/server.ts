import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { API_PREFIX, apiRoutes } from './api/routes';
import { packageFile } from './core/packageFiles';
import { notFound } from './core/refusal';
import { guardRoutes } from './http/access';
import { allowEmptyJsonBodies } from './http/jsonBodies';
import { preferredLanguage } from './http/language';
import { limitRates, MAX_BODY_BYTES } from './http/limits';
import { refuseAsJson } from './http/refusals';
import { forGuests } from './http/routes';
import { sendSecurityHeaders } from './http/securityHeaders';
import { appLinkFiles } from './pages/appLinks';
import { officePages } from './pages/office/routes';
import { portalPages } from './pages/portal/routes';
import { webAppPages } from './pages/webApp';
import { checkHealth } from './services/health';
import type { Site } from './services/site';

export interface ServerOptions {
  /** The folder of the web build. */
  webRoot?: string;
  /** Runs before any route is added, so that its hooks cover them all. */
  extend?(server: FastifyInstance): void;
}

export async function buildServer(site: Site, options: ServerOptions = {}): Promise<FastifyInstance> {
  const { settings } = site;
  const server = fastify({
    loggerInstance: site.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (log) => log,
    // Only the nearest proxy is believed: anything further left in X-Forwarded-For is the client's own word.
    trustProxy: settings.trustProxy && ((_address, hop) => hop === 0),
    bodyLimit: MAX_BODY_BYTES,
    routerOptions: { maxParamLength: 600 },
    frameworkErrors: refuseAsJson,
  });
  server.setValidatorCompiler(validatorCompiler);
  // Replies are held to their schemas by their types and by the tests, not by parsing each one again.
  server.setSerializerCompiler(() => JSON.stringify);
  server.decorateRequest('language', {
    getter() {
      return preferredLanguage(this.headers['accept-language']);
    },
  });
  allowEmptyJsonBodies(server);
  server.setErrorHandler(refuseAsJson);
  server.setNotFoundHandler(() => {
    throw notFound();
  });

  if (site.log.isLevelEnabled('debug')) {
    server.addHook('onResponse', async (req, { statusCode, elapsedTime }) =>
      req.log.debug({ req, status: statusCode, ms: Math.round(elapsedTime) }, 'request'),
    );
  }

  options.extend?.(server);
  sendSecurityHeaders(server, settings.publicUrl);
  guardRoutes(server, site);
  await limitRates(server);

  server.get('/healthz', { config: forGuests }, () => checkHealth(site));
  await server.register(apiRoutes, { prefix: API_PREFIX, site });
  await server.register(portalPages, { prefix: '/portal', site });
  await server.register(officePages, { prefix: '/office', site });
  await server.register(appLinkFiles, { prefix: '/.well-known', site });
  await server.register(webAppPages, { site, root: options.webRoot ?? packageFile('dist/web') });
  return server;
}
