import fs from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createLog } from '@backend/core/log';
import { readSettings } from '@backend/core/settings';
import { connect, DATABASE_FORMAT } from '@backend/db/connect';
import { writeSiteValue } from '@backend/db/siteValues';
import { scratchFolder } from './scratch';

const open = (DATA_DIR: string) => connect(readSettings({ DATA_DIR }), createLog('silent'));

test('the embedded database syncs each commit to disk, locks its folder and refuses a newer format', async () => {
  const fsyncSync = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => fsyncSync.mockRestore());
  const folder = scratchFolder();
  const { db, close } = await open(folder);

  for (const count of [1, 2, 3]) {
    fsyncSync.mockClear();
    await writeSiteValue(db, 'probe', { count });
    expect(fsyncSync).toHaveBeenCalled();
  }
  await expect(open(folder)).rejects.toThrow('in use by another process');

  await writeSiteValue(db, 'format', { version: DATABASE_FORMAT + 1 });
  await close();
  await expect(open(folder)).rejects.toThrow('from a newer release');
});
