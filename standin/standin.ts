import path from 'node:path';
import { freePort } from '@backend/core/network';
import { readSettings } from '@backend/core/settings';
import { buildServer } from '@backend/server';
import { openSite } from '@backend/services/site';
import { controlRoutes } from './controls';
import { createFaults } from './faults';
import { loadFixtures } from './fixtures/loadFixtures';
import { createMailbox } from './mailbox';
import { rememberNewSite } from './newSite';
import { createSettableClock } from './settableClock';

/** The real routes on an in-memory database, with fixtures and controls. Port 0 takes a free one. */
export async function startStandin(options: { port: number; webRoot?: string }) {
  // Sign-in is bound to the site's address, so the port is settled before the site opens.
  const port = options.port || (await freePort());
  const settings = readSettings({
    PORT: String(port),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    PORTAL_SECRET: process.env.PORTAL_SECRET,
  });
  const clock = createSettableClock();
  const mailbox = createMailbox();
  const site = await openSite({ ...settings, isDemo: true, dataDir: null }, clock, mailbox);
  const faults = createFaults();
  const server = await buildServer(site, {
    webRoot: options.webRoot && path.resolve(options.webRoot),
    extend: faults.attach,
  });

  const empty = await rememberNewSite(site);
  await server.register(controlRoutes, { prefix: '/__control', site, clock, faults, mailbox, empty });
  await loadFixtures(site);
  await server.listen({ port, host: settings.host });

  return {
    url: settings.publicUrl,
    async close() {
      // A delayed request would otherwise hold the server open.
      server.server.closeAllConnections();
      await server.close();
      await site.close();
    },
  };
}
