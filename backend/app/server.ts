import helmet from '@fastify/helmet';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { API_PREFIX, apiRoutes } from './api/routes';
import { packageFile } from './core/packageFiles';
import { notFound } from './core/refusal';
import { guardRoutes } from './http/access';
import { preferredLanguage } from './http/language';
import { limitRates, MAX_BODY_BYTES } from './http/limits';
import { refuseAsJson } from './http/refusals';
import { forGuests } from './http/routes';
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

function securityHeaders(isHttps: boolean) {
  return {
    strictTransportSecurity: isHttps,
    // Sign-in on the web runs in a pop-up that reports back to the window that opened it.
    crossOriginOpenerPolicy: false,
    referrerPolicy: { policy: 'same-origin' as const },
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'https:'],
        // Browsers apply this to a form's redirect too, and sign-in ends by redirecting to the app.
        formAction: null,
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  };
}

export async function buildServer(site: Site, options: ServerOptions = {}): Promise<FastifyInstance> {
  const { settings } = site;
  const server = fastify({
    loggerInstance: site.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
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
  await server.register(helmet, securityHeaders(settings.publicUrl.startsWith('https:')));
  guardRoutes(server, site);
  await limitRates(server);

  server.get('/healthz', { config: forGuests }, () => checkHealth(site));
  await server.register(apiRoutes, { prefix: API_PREFIX, site });
  await server.register(portalPages, { prefix: '/portal', site });
  await server.register(officePages, { prefix: '/office', site });
  await server.register(webAppPages, { root: options.webRoot ?? packageFile('dist/web') });
  return server;
}
