import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import { isServerPath, SERVICE_WORKER_PATH } from '@domain/serverPaths';
import { notFound } from '../core/refusal';
import { forGuests } from '../http/routes';
import { linkPreviewOf, type LinkPreview } from '../services/catalogue/previews';
import type { Site } from '../services/site';
import { html } from './kit/html';

const FILE_PATHS = /^assets\/|^favicon\.ico$/;
const LISTING_PATH = /^(races|events|courses|teams)\/([^/]+)$/;
const pathParams = z.object({ '*': z.string() });

const previewTags = ({ title, description }: LinkPreview) =>
  html`<meta property="og:site_name" content="Race Entry" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />`;

/** Serves the web build. Every address that is neither a file nor the server's own is one of the app's screens. */
export const webAppPages: FastifyPluginAsync<{ site: Site; root: string }> = async (
  server,
  { site, root },
) => {
  await server.register(fastifyStatic, { root, serve: false, preCompressed: true, suppressWarning: true });

  server.get('/*', { config: forGuests }, async (request, reply) => {
    const path = pathParams.parse(request.params)['*'];
    if (isServerPath(`/${path}`)) throw notFound();
    if (`/${path}` === SERVICE_WORKER_PATH) return reply.sendFile(path, { maxAge: 0 });
    // Files carry a hash of their content in their names.
    if (FILE_PATHS.test(path)) return reply.sendFile(path, { immutable: path.includes('/'), maxAge: '30d' });

    const [, kind, id] = LISTING_PATH.exec(path) ?? [];
    // The app opens without the database, and says itself what it cannot load.
    const preview = kind && id && (await linkPreviewOf(site, kind, id).catch(() => undefined));
    if (!preview) return reply.sendFile('index.html', { maxAge: 0 });
    const page = await readFile(join(root, 'index.html'), 'utf8');
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(page.replace('</head>', () => `${previewTags(preview)}</head>`));
  });
};
