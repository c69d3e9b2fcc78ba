// The embedded database takes one process, so `race-entry backup` asks the serving process for its backup. That
// listens on loopback, apart from the site, with a key in the data folder: only who can read the data can ask.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, get, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { writeBackup } from '../db/backup/write';
import type { Runtime } from '../db/runtime';

const addressFile = (dataDir: string) => path.join(dataDir, 'backup-address');

/** Returns the way to close it. */
export async function offerLiveBackups({ db, log }: Runtime, dataDir: string): Promise<() => Promise<void>> {
  const key = `/${randomBytes(32).toString('hex')}`;
  const listener = createServer((request, response) => {
    if (request.url !== key) return void response.writeHead(404).end();
    writeBackup(db, response).catch((err: unknown) => log.error({ err }, 'backup failed'));
  });
  // The site waits while a backup runs, so a reader that stalls is cut off.
  listener.setTimeout(10_000);
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const { port } = listener.address() as AddressInfo;
  await writeFile(addressFile(dataDir), `http://127.0.0.1:${port}${key}`, { mode: 0o600 });
  return async () => {
    await rm(addressFile(dataDir), { force: true });
    await once(listener.close(), 'close');
  };
}

export async function requestLiveBackup(dataDir: string): Promise<IncomingMessage> {
  const request = get(await readFile(addressFile(dataDir), 'utf8'), { timeout: 60_000 });
  request.on('timeout', () => request.destroy());
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  if (response.statusCode !== 200)
    throw new Error(`The running site refused the backup (${response.statusCode})`);
  return response;
}
