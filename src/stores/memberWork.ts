import { currentCredentials, type Credentials } from '@/services/credentials';

/**
 * Makes `work` run one at a time for the member who is in, and never for a guest. Calls that come while one waits
 * share it. `isStillIn` turns false once that member has left: work must then write and send nothing more.
 */
export function inTurnForMember(work: (isStillIn: () => boolean) => Promise<void>): () => Promise<void> {
  const queues = new WeakMap<Credentials, { last: Promise<void>; isWaiting: boolean }>();
  return async () => {
    const credentials = currentCredentials();
    if (!credentials) return;
    const queue = queues.get(credentials) ?? { last: Promise.resolve(), isWaiting: false };
    queues.set(credentials, queue);
    if (queue.isWaiting) return queue.last;

    const isStillIn = () => credentials === currentCredentials();
    const run = async () => {
      queue.isWaiting = false;
      if (isStillIn()) await work(isStillIn);
    };
    queue.isWaiting = true;
    queue.last = queue.last.then(run, run);
    return queue.last;
  };
}
