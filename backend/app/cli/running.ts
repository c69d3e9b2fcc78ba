import { once } from 'node:events';
import { freePort } from '../core/network';
import { OperatorError, readSettings, type Settings } from '../core/settings';
import { buildServer } from '../server';
import type { Site } from '../services/site';
import { startTasks } from '../tasks/schedule';
import { offerLiveBackups } from './liveBackup';
import { rehearseOpening } from './rehearsal';

export const SETTINGS_HELP = `
Settings come from the environment:
  PORT, HOST        where to listen (8787, 127.0.0.1)
  DATA_DIR          the embedded database's folder (.data)
  DATABASE_URL      PostgreSQL, in place of the embedded database
  PUBLIC_URL        the address at which people reach the site
  SMTP_URL          the mail server; MAIL_FROM is the sender
  TRUST_PROXY       true behind one reverse proxy (false)
  PORTAL_SECRET     turns on signed calls from an outside portal
  ARTICLE_FEED_URL  the magazine's RSS or Atom feed, to poll
  APPLE_TEAM_ID, ANDROID_FINGERPRINTS
                    let shared links open the installed app
  LOG_LEVEL         silent, error, warn, info or debug (info)`;

export async function listeningSettings(environment: Record<string, string | undefined>): Promise<Settings> {
  return readSettings(
    environment.PORT === '0' ? { ...environment, PORT: `${await freePort()}` } : environment,
  );
}

const STOP_WITHIN_MS = 9000;

/** Serves until SIGINT or SIGTERM, then finishes the requests and tasks under way, for as long as Docker waits. */
export async function serveUntilStopped(site: Site, announce: () => void): Promise<void> {
  const { port, host, dataDir, databaseUrl } = site.settings;
  await site.catalogue.refresh();
  const server = await buildServer(site);
  await rehearseOpening(site, server);
  await server.listen({ port, host, backlog: 4096 }).catch((error) => {
    throw error.code === 'EADDRINUSE'
      ? new OperatorError(`Port ${port} is taken. Set PORT to another.`)
      : error;
  });
  const stopBackups = dataDir && !databaseUrl ? await offerLiveBackups(site, dataDir) : undefined;
  const stopTasks = startTasks(site);

  const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  announce();
  await stopSignal;
  site.log.info('stopping');
  // A connection that is kept alive after its last reply would otherwise hold the server open.
  setInterval(() => server.server.closeIdleConnections(), 50).unref();
  setTimeout(() => {
    site.log.error('stopped with work under way');
    process.exit(1);
  }, STOP_WITHIN_MS).unref();
  await Promise.all([server.close(), stopTasks(), stopBackups?.()]);
}
