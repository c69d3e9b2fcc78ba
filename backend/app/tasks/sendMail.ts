import type { Runtime } from '../db/runtime';
import { sendOwedMail } from '../services/notices/outbox';

/** With a pause after each run, 30,000 mails take a few minutes and leave the process to its entries. */
const MAILS_A_RUN = 128;

export const sendMail = (runtime: Runtime): Promise<void> => sendOwedMail(runtime, MAILS_A_RUN);
