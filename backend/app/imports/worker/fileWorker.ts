// The process in which files are read. `inWorker` starts it, and the build makes a bundle of its own of it.
import { FileFault } from '../faults';
import { JOBS } from './jobs';
import type { JobReply, JobRequest } from './messages';

/** Resolves once the reply is on its way, so that pieces never pile up here. */
const send = (reply: JobReply) => new Promise((resolve) => process.send?.(reply, resolve));

async function run({ name, input }: JobRequest): Promise<JobReply> {
  const job = JOBS[name] as (...input: unknown[]) => Iterable<unknown> | AsyncIterable<unknown>;
  try {
    for await (const piece of job(...input)) await send({ type: 'piece', piece });
    return { type: 'done' };
  } catch (error) {
    return error instanceof FileFault
      ? { type: 'fault', messages: error.messages, row: error.row }
      : { type: 'error', error };
  }
}

process.on('message', async (request: JobRequest) => send(await run(request)));
process.on('disconnect', () => process.exit());
