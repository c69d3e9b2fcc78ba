import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import { isServerPath, SERVICE_WORKER_PATH } from '@domain/serverPaths';
import { notFound } from '../core/refusal';
import { forGuests } from '../http/routes';

const FILE_PATHS = /^(_expo|assets)\/|^favicon\.ico$/;
const pathParams = z.object({ '*': z.string() });

/** Serves the web build. Every address that is neither a file nor the server's own is one of the app's screens. */
export const webAppPages: FastifyPluginAsync<{ root: string }> = async (server, { root }) => {
  await server.register(fastifyStatic, { root, serve: false, preCompressed: true, suppressWarning: true });

  server.get('/*', { config: forGuests }, (request, reply) => {
    const path = pathParams.parse(request.params)['*'];
    if (isServerPath(`/${path}`)) throw notFound();
    if (`/${path}` === SERVICE_WORKER_PATH) return reply.sendFile(path, { maxAge: 0 });
    // Files carry a hash of their content in their names.
    if (FILE_PATHS.test(path)) return reply.sendFile(path, { immutable: path.includes('/'), maxAge: '30d' });
    return reply.sendFile('index.html', { maxAge: 0 });
  });
};
