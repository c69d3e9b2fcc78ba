import type { FastifyInstance } from 'fastify';

/** Many clients say `content-type: application/json` on every request, also where they send no body. */
export function allowEmptyJsonBodies(server: FastifyInstance): void {
  const parse = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parse(request, body, done),
  );
}
