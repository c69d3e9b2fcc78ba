import type { FastifyInstance, FastifyRequest } from 'fastify';
import { invalidInput, notFound } from '../../core/refusal';
import { admitCall } from '../../services/portalCalls/signature';
import type { Site } from '../../services/site';

const MAX_CALL_BYTES = 2 * 1024 * 1024;

const header = ({ headers }: FastifyRequest, name: string) => String(headers[name] ?? '');

function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    throw invalidInput('body', { ja: '本文がJSONではありません', en: 'The body is not JSON' });
  }
}

/** The signature covers a body's very bytes, so they are read as JSON only once it has been checked. */
export function admitOnlySignedCalls(server: FastifyInstance, site: Site): void {
  const secret = site.settings.portalSecret;
  if (!secret) {
    server.addHook('onRequest', () => Promise.reject(notFound()));
    return;
  }

  server.removeAllContentTypeParsers();
  server.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer', bodyLimit: MAX_CALL_BYTES },
    (_request, body, done) => done(null, body),
  );
  server.addHook('preValidation', async (request) => {
    const body = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
    await admitCall(site, secret, {
      time: header(request, 'x-portal-time'),
      id: header(request, 'x-portal-id'),
      signature: header(request, 'x-portal-signature'),
      path: request.url,
      body,
    });
    request.body = parseJson(body);
  });
}
