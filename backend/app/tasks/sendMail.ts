import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Runtime } from '../db/runtime';
import { sendOwedMail } from '../services/notices/outbox';

/** With a pause after each run, 30,000 mails take a few minutes. A process that is busy, as at an opening, sends few. */
const MAILS_A_RUN = { idle: 128, busy: 8 };
const BUSY_SHARE = 0.5;
const GLANCE_MS = 20;

/** Judged by this moment and not by the last second, since an opening begins at a stroke. */
async function isBusy(): Promise<boolean> {
  const before = performance.eventLoopUtilization();
  await sleep(GLANCE_MS);
  return performance.eventLoopUtilization(before).utilization > BUSY_SHARE;
}

export async function sendMail(runtime: Runtime): Promise<void> {
  await sendOwedMail(runtime, (await isBusy()) ? MAILS_A_RUN.busy : MAILS_A_RUN.idle);
}
