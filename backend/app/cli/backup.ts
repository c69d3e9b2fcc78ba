import { createWriteStream, existsSync } from 'node:fs';
import { open, realpath, rename, rm, stat } from 'node:fs/promises';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Command } from 'commander';
import { createLog } from '../core/log';
import { OperatorError, readSettings, type Settings } from '../core/settings';
import { restoreBackup } from '../db/backup/restore';
import { writeBackup } from '../db/backup/write';
import { connect } from '../db/connect';
import type { Database } from '../db/database';
import { databaseFolder } from '../db/embedded';
import { FolderInUse } from '../db/folderLock';
import { holdsData } from '../db/holdsData';
import { requestLiveBackup } from './liveBackup';

async function withDatabase(settings: Settings, work: (db: Database) => Promise<void>): Promise<void> {
  const { db, close } = await connect(settings, createLog(settings.logLevel));
  await work(db).finally(close);
}

/** A mistyped setting leads to an empty site, whose backup must not take the place of a good one. */
const nothingToBackUp = ({ databaseUrl, dataDir }: Settings) =>
  new OperatorError(
    `There is no site with any data ${databaseUrl ? 'at DATABASE_URL' : `in ${dataDir} (DATA_DIR)`}. Nothing was written.`,
  );

async function backUp(settings: Settings, destination: Writable): Promise<void> {
  const folder = settings.databaseUrl ? null : settings.dataDir;
  if (folder && !existsSync(databaseFolder(folder))) throw nothingToBackUp(settings);
  try {
    await withDatabase(settings, async (db) => {
      if (!(await holdsData(db))) throw nothingToBackUp(settings);
      await writeBackup(db, destination);
    });
  } catch (error) {
    if (!(error instanceof FolderInUse) || !folder) throw error;
    const backup = await requestLiveBackup(folder).catch(() => Promise.reject(error));
    await pipeline(backup, destination);
  }
}

/** An earlier backup of the same name is replaced only by a whole one. */
async function backUpToFile(settings: Settings, file: string): Promise<void> {
  const partial = `${file}.partial`;
  const fd = await open(partial, 'w', 0o600);
  try {
    await backUp(settings, createWriteStream(partial, { fd, flush: true }));
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

export const backupCommand = new Command('backup')
  .description('write the whole site to a file or a pipe; the site may be running')
  .argument('<file>', "the backup to write; it holds members' personal data")
  .action(async (file: string) => {
    const settings = readSettings(process.env);
    const target = await stat(file).catch(() => undefined);
    // A pipe may be standard output, so nothing is printed after it.
    if (target && !target.isFile())
      return backUp(settings, createWriteStream(file, { fd: await open(file, 'w') }));
    await backUpToFile(settings, target ? await realpath(file) : file);
    console.log(`Backed up to ${file}`);
  });

export const restoreCommand = new Command('restore')
  .description('fill an empty, stopped site from a backup, on either kind of database')
  .argument('<file>', 'a file that "backup" wrote')
  .action(async (file: string) => {
    const source = (await open(file)).createReadStream();
    await withDatabase(readSettings(process.env), (db) => restoreBackup(db, source));
    console.log(`Restored from ${file}`);
  });
