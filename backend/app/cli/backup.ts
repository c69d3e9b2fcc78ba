import { createWriteStream } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Command } from 'commander';
import { createLog } from '../core/log';
import { readSettings, type Settings } from '../core/settings';
import { restoreBackup } from '../db/backup/restore';
import { writeBackup } from '../db/backup/write';
import { connect } from '../db/connect';
import type { Database } from '../db/database';
import { FolderInUse } from '../db/folderLock';
import { requestBackup } from './backupHatch';

async function withDatabase(settings: Settings, work: (db: Database) => Promise<void>): Promise<void> {
  const { db, close } = await connect(settings, createLog(settings.logLevel));
  await work(db).finally(close);
}

async function backUp(settings: Settings, destination: Writable): Promise<void> {
  try {
    await withDatabase(settings, (db) => writeBackup(db, destination));
  } catch (error) {
    if (!(error instanceof FolderInUse) || settings.dataDir === null) throw error;
    const backup = await requestBackup(settings.dataDir).catch(() => Promise.reject(error));
    await pipeline(backup, destination);
  }
}

export const backupCommand = new Command('backup')
  .description('write the whole site to a file; the site may be running')
  .argument('<file>', "the backup to write; it holds members' personal data")
  .action(async (file: string) => {
    // An earlier backup of the same name is replaced only by a whole one.
    const partial = `${file}.partial`;
    const fd = await open(partial, 'w', 0o600);
    try {
      await backUp(readSettings(process.env), createWriteStream(partial, { fd, flush: true }));
      await rename(partial, file);
    } finally {
      await rm(partial, { force: true });
    }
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
