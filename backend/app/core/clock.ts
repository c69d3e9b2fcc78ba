/** The server's time, in epoch milliseconds. Every rule takes it from here, so that tests can set it. */
export interface Clock {
  now(): number;
}

export const systemClock: Clock = { now: Date.now };
