import { readFile, rm, writeFile } from 'node:fs/promises';
import { hostname } from 'node:os';
import lockfile from 'proper-lockfile';
import { OperatorError } from '../core/settings';

/** Long, so that a busy owner is not taken for a dead one. */
const STALE_AFTER_MS = 60_000;

export class FolderInUse extends OperatorError {
  constructor(folder: string) {
    super(
      `The embedded database in ${folder} is in use by another process, and takes one at a time.\n` +
        'Stop that process first, or import and export in the back office at /office. ' +
        'With PostgreSQL (DATABASE_URL), any number can run at once.',
    );
  }
}

/** True only for an owner on this machine that is certainly gone. */
async function hasDied(ownerFile: string): Promise<boolean> {
  try {
    const { host, pid } = JSON.parse(await readFile(ownerFile, 'utf8')) as { host: string; pid: number };
    if (host === hostname()) process.kill(pid, 0);
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

/** Two processes on one folder would both open it and silently lose writes. Returns the release. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const ownerFile = `${folder}.owner`;
  if (await hasDied(ownerFile)) {
    // Only one of several starting processes can remove the file, and only that one breaks the lock.
    await rm(ownerFile).then(
      () => rm(`${folder}.lock`, { recursive: true, force: true }),
      () => undefined,
    );
  }
  const release = await lockfile.lock(folder, { stale: STALE_AFTER_MS, update: 5000 }).catch((error) => {
    throw error.code === 'ELOCKED' ? new FolderInUse(folder) : error;
  });
  await writeFile(ownerFile, JSON.stringify({ host: hostname(), pid: process.pid }));
  return () => rm(ownerFile, { force: true }).finally(release);
}
