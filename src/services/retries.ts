import { isPassingFailure } from '@/types/callError';

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 60_000;

/**
 * Runs background work, and again after each passing failure until it gets through. The pauses grow, and are spread
 * so that those turned away together do not come back together. The result never rejects.
 */
export function retried(work: () => Promise<void>): () => Promise<void> {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return async function attempt() {
    clearTimeout(timer);
    try {
      await work();
      failures = 0;
    } catch (error) {
      if (!isPassingFailure(error)) return;
      const pause = Math.max(
        Math.min(FIRST_PAUSE_MS * 2 ** failures++, LONGEST_PAUSE_MS),
        error.retryAfterMs ?? 0,
      );
      clearTimeout(timer);
      timer = setTimeout(attempt, pause * (1 + Math.random() / 2));
    }
  };
}
