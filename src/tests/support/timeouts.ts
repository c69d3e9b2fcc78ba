import { act } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '@/config/backend';

const { setTimeout: realSet, clearTimeout: realClear } = globalThis;

afterEach(() => void Object.assign(globalThis, { setTimeout: realSet, clearTimeout: realClear }));

/** Returns the way to make the 15-second time-outs that are set from now on run out at once. Other timers stay real. */
export function watchTimeouts(): () => Promise<void> {
  const waiting = new Map<unknown, () => void>();
  Object.assign(globalThis, {
    setTimeout(run: () => void, ms: number, ...rest: []) {
      const timer = realSet(run, ms, ...rest);
      if (ms === REQUEST_TIMEOUT_MS) waiting.set(timer, run);
      return timer;
    },
    clearTimeout(timer: number) {
      waiting.delete(timer);
      realClear(timer);
    },
  });
  return () =>
    act(async () => {
      for (const [timer, run] of [...waiting]) {
        clearTimeout(timer as number);
        run();
      }
    });
}
