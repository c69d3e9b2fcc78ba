// Files are read in a process of their own, one at a time. A thread would not do: one that runs out of memory in a
// single large allocation takes its whole process down.
import { fork, type ChildProcess } from 'node:child_process';
import { packageFile } from '../../core/packageFiles';
import { FileFault } from '../faults';
import { READING_CAPS } from '../limits';
import type { InputOf, JobName, PieceOf } from './jobs';
import type { JobReply, JobRequest } from './messages';

type Caps = typeof READING_CAPS;

/** A worker is kept this long for the next file, such as the import that follows a preview. */
const IDLE_MS = 30_000;
/** After a file above this size it is ended at once, which gives its memory back. */
const SMALL_FILE_BYTES = 256 * 1024;

const tooHeavy = ({ memoryMb }: Caps) =>
  new FileFault({
    ja: `このファイルの読み込みには${memoryMb} MBを超えるメモリが必要です。ファイルを分けてください`,
    en: `Reading this file takes more than ${memoryMb} MB of memory. Split it into several files`,
  });

const tooSlow = ({ seconds }: Caps) =>
  new FileFault({
    ja: `このファイルの読み込みが${seconds}秒で終わりませんでした。ファイルを分けてください`,
    en: `Reading this file takes more than ${seconds} seconds. Split it into several files`,
  });

function start({ memoryMb }: Caps): ChildProcess {
  const isSource = import.meta.url.endsWith('.ts');
  const worker = fork(new URL(isSource ? 'fileWorker.ts' : 'fileWorker.js', import.meta.url), {
    cwd: packageFile(),
    execArgv: [`--max-old-space-size=${memoryMb}`, ...(isSource ? ['--import', 'tsx'] : [])],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  // An idle worker keeps no command from ending. During a job, the job's timer does.
  worker.unref();
  worker.channel?.unref();
  // A job hears of these itself.
  return worker.on('error', () => undefined);
}

function piecesFrom(worker: ChildProcess, request: JobRequest, caps: Caps): Promise<unknown[]> {
  const pieces: unknown[] = [];
  return new Promise((resolve, reject) => {
    function finish(error?: unknown) {
      clearTimeout(timer);
      worker.off('message', onReply).off('exit', onExit).off('error', finish);
      if (error) reject(error);
      else resolve(pieces);
    }
    function onReply(reply: JobReply) {
      if (reply.type === 'piece') pieces.push(reply.piece);
      else if (reply.type === 'fault') finish(new FileFault(reply.messages, reply.row));
      else finish(reply.type === 'error' ? reply.error : undefined);
    }
    // V8 aborts at its cap, and a system that is short of memory kills.
    const onExit = (code: number | null, signal: string | null) =>
      finish(signal || code === 134 ? tooHeavy(caps) : new Error(`The file worker ended with code ${code}`));
    const timer = setTimeout(() => {
      worker.kill('SIGKILL');
      finish(tooSlow(caps));
    }, caps.seconds * 1000);
    worker.on('message', onReply).on('exit', onExit).on('error', finish);
    worker.send(request, () => undefined);
  });
}

let idle: { worker: ChildProcess; caps: Caps; timer: NodeJS.Timeout } | undefined;
let lastJob: Promise<unknown> = Promise.resolve();

function takeWorker(caps: Caps): ChildProcess {
  const kept = idle;
  idle = undefined;
  clearTimeout(kept?.timer);
  if (kept?.caps === caps && kept.worker.connected && !kept.worker.killed) return kept.worker;
  kept?.worker.kill();
  return start(caps);
}

/** Runs a job on a file, which is its first input. Past a cap it rejects with a FileFault. */
export function inWorker<Name extends JobName>(
  name: Name,
  input: InputOf<Name>,
  caps = READING_CAPS,
): Promise<PieceOf<Name>[]> {
  const job = lastJob.then(async () => {
    const worker = takeWorker(caps);
    try {
      return (await piecesFrom(worker, { name, input }, caps)) as PieceOf<Name>[];
    } finally {
      if (input[0].length > SMALL_FILE_BYTES) worker.kill();
      else idle = { worker, caps, timer: setTimeout(() => worker.kill(), IDLE_MS).unref() };
    }
  });
  lastJob = job.then(
    () => undefined,
    () => undefined,
  );
  return job;
}
