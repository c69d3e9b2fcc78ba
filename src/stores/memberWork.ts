import { currentCredentials, type Credentials } from '@/services/credentials';
import { retried } from '@/services/retries';

type MemberWork = (isStillIn: () => boolean) => Promise<void>;

function queueFor(credentials: Credentials, work: MemberWork): () => Promise<void> {
  const isStillIn = () => credentials === currentCredentials();
  let last = Promise.resolve();
  let isWaiting = false;
  async function run() {
    isWaiting = false;
    if (isStillIn()) await work(isStillIn);
  }
  return retried(() => {
    if (!isWaiting) last = last.then(run, run);
    isWaiting = true;
    return last;
  });
}

/**
 * Makes `work` run one at a time for the member who is in, and never for a guest. Calls that come while one waits
 * share it, and work that throws a passing failure is tried again by itself. `isStillIn` turns false once that member
 * has left: work must then write and send nothing more.
 */
export function inTurnForMember(work: MemberWork): () => Promise<void> {
  const queues = new WeakMap<Credentials, () => Promise<void>>();
  return async () => {
    const credentials = currentCredentials();
    if (!credentials) return;
    const enqueue = queues.get(credentials) ?? queueFor(credentials, work);
    queues.set(credentials, enqueue);
    await enqueue();
  };
}
