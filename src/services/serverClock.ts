import { DAY_MS } from '@domain/time';
import { readStored, writeStored } from './deviceStorage';
import { onForeground } from './foreground';

const OFFSET_KEY = 'device/clockOffset';
const TICK_MS = 1000;
const LAST_STRETCH_MS = 2 * TICK_MS;
/** More than any device's clock can be out. A date further off could not even be printed. */
const LARGEST_OFFSET_MS = 36_500 * DAY_MS;

let offsetMs = 0;
let reading = 0;
let stopTicking: (() => void) | undefined;
const listeners = new Set<() => void>();

/** The backend's time, in epoch milliseconds, whatever the device's clock says. */
export const serverNow = (): number => Date.now() + offsetMs;

/** Turns a reading of the device's clock, such as a query's `dataUpdatedAt`, into the backend's time. */
export const toServerTime = (deviceTime: number): number => deviceTime + offsetMs;

export function tick(): void {
  reading = serverNow();
  listeners.forEach((listener) => listener());
}

export function restoreClockOffset(): void {
  const stored = readStored(OFFSET_KEY);
  offsetMs = typeof stored === 'number' && Math.abs(stored) < LARGEST_OFFSET_MS ? stored : 0;
  tick();
}

/**
 * The backend stamped its reply at some moment between the two readings of the device's clock. An offset that
 * fits them stands, so a slow reply does not drag the clock back; a new one errs on the side of being late.
 */
export function noteServerTime(stamp: number, sentAt: number, receivedAt: number): void {
  if (offsetMs >= stamp - receivedAt && offsetMs <= stamp - sentAt) return;
  offsetMs = stamp - receivedAt;
  void writeStored(OFFSET_KEY, offsetMs);
  tick();
}

/** The time of the last tick, which holds still while React renders. */
export function clockReading(): number {
  if (Math.abs(serverNow() - reading) > 2 * TICK_MS) reading = serverNow();
  return reading;
}

function startTicking(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tickOnTheSecond = () => {
    timer = setTimeout(tickOnTheSecond, TICK_MS + 1 - (serverNow() % TICK_MS));
    tick();
  };
  tickOnTheSecond();
  const stopListening = onForeground(tick);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}

/** One timer serves all listeners, and runs only while there are some. */
export function onTick(listener: () => void): () => void {
  listeners.add(listener);
  stopTicking ??= startTicking();
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    stopTicking?.();
    stopTicking = undefined;
  };
}

/** Adds a tick just after each of these instants, which may fall between two seconds. Returns the way to stop. */
export function tickJustAfter(instants: readonly number[]): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function prepare() {
    const now = clockReading();
    const imminent = instants.filter((instant) => instant >= now && instant - now < LAST_STRETCH_MS);
    if (imminent.length === 0) return;
    clearTimeout(timer);
    timer = setTimeout(tick, Math.min(...imminent) - serverNow() + 2);
  }
  prepare();
  const stopListening = onTick(prepare);
  return () => {
    if (timer) clearTimeout(timer);
    stopListening();
  };
}
