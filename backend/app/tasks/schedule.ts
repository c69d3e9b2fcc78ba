import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS } from '@domain/time';
import { tidyEmbeddedDatabase } from '../db/maintenance';
import { discardOldPosts } from '../services/formPosts';
import { forgetPaidPayees } from '../services/money/payees';
import { sendOwedMail } from '../services/notices/outbox';
import { discardOldUploads } from '../services/office/uploads';
import type { Site } from '../services/site';
import { mailPaymentReminders } from './mailPaymentReminders';
import { pollArticles } from './pollArticles';
import { sendMail } from './sendMail';
import { sweepEntries } from './sweepEntries';

interface PeriodicTask {
  run(site: Site): Promise<unknown>;
  everyMs: number;
}

const discardExpiredSignIns = (site: Site) => site.portal.accounts.discardExpired();

/** Every process runs every task, so each must be safe to run twice at once. */
const TASKS: PeriodicTask[] = [
  { run: sweepEntries, everyMs: 10_000 },
  { run: mailPaymentReminders, everyMs: 10 * MINUTE_MS },
  { run: sendMail, everyMs: 1000 },
  { run: pollArticles, everyMs: 30 * MINUTE_MS },
  { run: discardExpiredSignIns, everyMs: HOUR_MS },
  { run: forgetPaidPayees, everyMs: 10 * MINUTE_MS },
  { run: discardOldPosts, everyMs: HOUR_MS },
  { run: discardOldUploads, everyMs: HOUR_MS },
  { run: tidyEmbeddedDatabase, everyMs: HOUR_MS },
];

/** For the stand-in, which runs no task by itself. */
export async function runEveryTask(site: Site): Promise<void> {
  for (const { run } of TASKS) await run(site);
  await sendOwedMail(site);
}

/** Returns the way to stop, which waits for the tasks that are running. */
export function startTasks(site: Site): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  const loops = TASKS.map(async ({ run, everyMs }) => {
    while (!signal.aborted) {
      await run(site).catch((err: unknown) => site.log.error({ err, task: run.name }, 'task failed'));
      await sleep(everyMs, undefined, { signal }).catch(() => undefined);
    }
  });

  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
