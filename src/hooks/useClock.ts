import { useEffect, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { epochMs, type Instant } from '@domain/time';
import { clockReading, onTick, serverNow, tick } from '@/services/serverClock';

const LAST_STRETCH_MS = 2000;

/** React asks for a store's value several times in each render. */
function onceAReading<Value>(derive: (now: number) => Value): () => Value {
  let last: { now: number; value: Value } | undefined;
  return () => {
    const now = clockReading();
    if (last?.now !== now) last = { now, value: derive(now) };
    return last.value;
  };
}

const useReading = <Value>(derive: (now: number) => Value) =>
  useSyncExternalStore(onTick, onceAReading(derive));

/**
 * A value derived from the server's time. It is derived again each second, on returning to the foreground and
 * just after each of `instants`; the component re-renders only when it differs (arrays and objects by their members).
 */
export function useClock<Value>(
  derive: (now: number) => Value,
  instants: readonly (Instant | null | undefined)[] = [],
): Value {
  const value = useReading(useShallow(derive));

  const imminent = useReading((now) => {
    const ahead = instants.map((instant) => epochMs(instant ?? 0));
    return Math.min(...ahead.filter((instant) => instant >= now && instant - now < LAST_STRETCH_MS));
  });
  useEffect(() => {
    if (imminent === Infinity) return;
    const timer = setTimeout(tick, imminent - serverNow() + 2);
    return () => clearTimeout(timer);
  }, [imminent]);

  return value;
}
