import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { startServerProcess } from '../../../bench/support/serverProcess';
import { createScratchDatabase, postgresUrl } from '../databases';

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'race-entry-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings of a new site on the database that this run tests. */
export async function scratchEnvironment() {
  if (!postgresUrl) return { DATA_DIR: scratchFolder() };
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  return { DATABASE_URL: database.url };
}

export async function serverForTest(env, args?) {
  const server = await startServerProcess(env, args);
  onTestFinished(async () => void (await server.stop()));
  return server;
}
