import { MINUTE_MS } from '../time';

const FIRST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 30 * MINUTE_MS;

/** About three days of trying. */
export const MAX_MAIL_ATTEMPTS = 150;

/** When a mail that has failed so many times is tried again. Null leaves it for an editor. */
export const nextMailAttemptAt = (attempts: number, now: number): number | null =>
  attempts >= MAX_MAIL_ATTEMPTS ? null : now + Math.min(FIRST_WAIT_MS * 2 ** (attempts - 1), LONGEST_WAIT_MS);
