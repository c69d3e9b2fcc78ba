import type { Bilingual } from '@domain/vocabulary';

/** A request that is turned down for a reason that its sender can read. Any other error is a fault of ours. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly messages: Bilingual,
    readonly details: { field?: string; retryAfterSec?: number } = {},
  ) {
    // Nobody reads its stack, and taking one would be the dearest part of telling a crowd "Full".
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    super(messages.en);
    Error.stackTraceLimit = stackTraceLimit;
  }
}

export const notFound = () => new Refusal(404, 'not_found', { ja: '見つかりませんでした', en: 'Not found' });

export const signInNeeded = () =>
  new Refusal(401, 'unauthorized', { ja: 'ログインしてください', en: 'Please sign in' });

export const invalidInput = (field: string, messages: Bilingual) =>
  new Refusal(400, 'invalid', messages, { field });

export const overloaded = () =>
  new Refusal(
    503,
    'busy',
    {
      ja: 'ただいま混み合っています。少し待ってからお試しください',
      en: 'We are busy. Try again in a moment',
    },
    { retryAfterSec: 2 },
  );

export function orNotFound<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw notFound();
  return value;
}
