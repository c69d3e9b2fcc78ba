import type { Clock } from '@backend/core/clock';
import { epochMs, type Instant } from '@domain/time';

export interface SettableClock extends Clock {
  /** Sets the time, from where it runs on. */
  set(now: Instant): void;
  /** Stops the time at an instant, for a test of an edge. */
  freeze(now: Instant): void;
}

export function createSettableClock(): SettableClock {
  let read = Date.now;
  return {
    now: () => read(),
    set(now) {
      const offset = epochMs(now) - Date.now();
      read = () => Date.now() + offset;
    },
    freeze(now) {
      read = () => epochMs(now);
    },
  };
}
