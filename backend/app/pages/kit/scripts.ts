import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { FastifyInstance } from 'fastify';
import { packageFile } from '../../core/packageFiles';
import { forGuests } from '../../http/routes';
import { html } from './html';

/** Pages work without them. Each adds what only a browser can do. */
const SCRIPTS = {
  typedInput: packageFile('backend/browser/typedInput.js'),
  scanPass: packageFile('backend/browser/scanPass.js'),
  qrReader: createRequire(import.meta.url).resolve('jsqr'),
};

export const script = (name: keyof typeof SCRIPTS) =>
  html`<script type="module" src="/portal/scripts/${name}.js"></script>`;

export async function scriptRoutes(server: FastifyInstance): Promise<void> {
  for (const [name, file] of Object.entries(SCRIPTS)) {
    const source = await readFile(file);
    server.get(`/scripts/${name}.js`, { config: forGuests }, (_request, reply) =>
      reply.type('text/javascript; charset=utf-8').header('cache-control', 'max-age=600').send(source),
    );
  }
}
