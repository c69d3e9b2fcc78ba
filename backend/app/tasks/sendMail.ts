import { performance } from 'node:perf_hooks';
import type { Runtime } from '../db/runtime';
import { sendOwedMail } from '../services/notices/outbox';

/** With a pause after each run, 30,000 mails take a few minutes. A process that is busy, as at an opening, sends few. */
const MAILS_A_RUN = { idle: 128, busy: 8 };
const BUSY_SHARE = 0.5;

let lastRunEnded = performance.eventLoopUtilization();

export async function sendMail(runtime: Runtime): Promise<void> {
  const isBusy = performance.eventLoopUtilization(lastRunEnded).utilization > BUSY_SHARE;
  await sendOwedMail(runtime, isBusy ? MAILS_A_RUN.busy : MAILS_A_RUN.idle);
  lastRunEnded = performance.eventLoopUtilization();
}
