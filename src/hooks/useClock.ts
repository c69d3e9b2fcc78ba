import { useEffect, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { epochMs, type Instant } from '@domain/time';
import { clockReading, onTick, tickJustAfter } from '@/services/serverClock';

/** React asks for a store's value several times in each render. */
function onceAReading<Value>(derive: (now: number) => Value): () => Value {
  let last: { now: number; value: Value } | undefined;
  return () => {
    const now = clockReading();
    if (last?.now !== now) last = { now, value: derive(now) };
    return last.value;
  };
}

/**
 * A value derived from the server's time. It is derived again each second, on returning to the foreground and
 * just after each of `instants`; the component re-renders only when it differs (arrays and objects by their members).
 */
export function useClock<Value>(
  derive: (now: number) => Value,
  instants: readonly (Instant | null | undefined)[] = [],
): Value {
  // As text, so that a new array of the same instants changes nothing.
  const awaited = instants.flatMap((instant) => (instant ? epochMs(instant) : [])).join();
  useEffect(() => {
    if (awaited) return tickJustAfter(awaited.split(',').map(Number));
  }, [awaited]);
  return useSyncExternalStore(onTick, onceAReading(useShallow(derive)));
}
