import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import { hostname, uptime } from 'node:os';
import lockfile from 'proper-lockfile';
import { OperatorError } from '../core/settings';

/** For an owner on another machine. Long, so that a busy one is not taken for a dead one. */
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

/** Only an owner on this machine can be asked after. One that is paused still counts as alive. */
async function stateOfOwner(ownerFile: string): Promise<'alive' | 'gone' | 'unknown'> {
  try {
    const { host, pid } = JSON.parse(await readFile(ownerFile, 'utf8')) as { host: string; pid: number };
    // A restarted container gives its process the same id again.
    if (host !== hostname() || pid === process.pid) return 'unknown';
    if ((await stat(ownerFile)).mtimeMs < Date.now() - uptime() * 1000) return 'unknown';
    process.kill(pid, 0);
    return 'alive';
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    return code === 'ESRCH' ? 'gone' : code === 'EPERM' ? 'alive' : 'unknown';
  }
}

/** Two processes on one folder would both open it and silently lose writes. Returns the release. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const ownerFile = `${folder}.owner`;
  const owner = await stateOfOwner(ownerFile);
  if (owner === 'alive') throw new FolderInUse(folder);
  if (owner === 'gone') {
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
