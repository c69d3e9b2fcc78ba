import { useEffect, useRef, useState } from 'react';
import type { EntryRequest } from '@domain/schemas/entry';
import { MINUTE_MS } from '@domain/time';
import { currentCredentials } from '@/services/credentials';
import { network } from '@/services/network';
import { serverNow } from '@/services/serverClock';
import { submitEntry } from '@/stores/entrySubmission';
import { CallError, hasStatus, isDefiniteRefusal } from '@/types/callError';
import type { EntryTarget } from '@/utils/entryTarget';

const MAX_ATTEMPTS = 6;
const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 8000;

export type Sending =
  | { step: 'idle' | 'sending' }
  | { step: 'waiting'; error: unknown; until: number }
  | { step: 'failed'; error: unknown };

/** No verdict came, and the runner is still here and online. An entry is never queued for later. */
const isWorthRepeating = (error: unknown) =>
  error instanceof CallError &&
  error.kind !== 'dropped' &&
  !isDefiniteRefusal(error) &&
  !hasStatus(error, 401) &&
  network.getState().isOnline;

/** Stretched at random, so that those turned away together do not come back together. */
const pauseAfter = (attempt: number) =>
  Math.min(FIRST_PAUSE_MS * 2 ** (attempt - 1), LONGEST_PAUSE_MS) * (0.5 + Math.random());

/** The attempts that follow one press. */
interface Run {
  /** The form has changed since. */
  isOutdated: boolean;
  isWaiting: boolean;
}

/** A request, with the position of its entry in the draft. */
export interface Submission {
  position: number;
  request: EntryRequest;
}

/**
 * Submits a form's entries in turn, up to the first that is refused, and repeats while the server is busy or silent.
 * Success shows in the member's entries. `shown` stands for all that the form would send: once it changes, nothing
 * more goes out. Leaving the screen ends the repeating too; `onEnteredAway` tells of
 * a success that came after that.
 */
export function useEntrySending(target: EntryTarget, shown: string, onEnteredAway: () => void) {
  const [sending, setSending] = useState<Sending>({ step: 'idle' });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const run = useRef<Run>(undefined);
  /** A Retry-After also holds for the runner's own next press. */
  const holdOff = useRef<{ error: unknown; until: number }>(undefined);

  function endRun() {
    clearTimeout(timer.current);
    run.current = undefined;
  }
  useEffect(() => endRun, []);

  function finish(outcome: Sending) {
    endRun();
    setSending(outcome);
  }
  const fail = (error: unknown) => finish({ step: 'failed', error });
  const stop = () => sending.step === 'waiting' && fail(sending.error);

  const [lastShown, setLastShown] = useState(shown);
  if (shown !== lastShown) {
    setLastShown(shown);
    if (sending.step === 'waiting') setSending({ step: 'failed', error: sending.error });
  }
  useEffect(() => {
    if (run.current) run.current.isOutdated = true;
  }, [shown]);

  function send(submissions: readonly Submission[]) {
    if (run.current?.isOutdated && run.current.isWaiting) endRun();
    if (run.current) return;
    const thisRun: Run = { isOutdated: false, isWaiting: false };
    run.current = thisRun;
    const sender = currentCredentials();
    const queue = [...submissions];

    function attemptAt(attempt: number, pause: { error: unknown; until: number }) {
      thisRun.isWaiting = true;
      setSending({ step: 'waiting', ...pause });
      timer.current = setTimeout(() => {
        // A retry must never go out as the next member.
        if (sender !== currentCredentials()) fail(new CallError('dropped'));
        else if (!network.getState().isOnline) fail(new CallError('offline'));
        // The app was suspended, and the runner may have changed their mind since.
        else if (thisRun.isOutdated || serverNow() > pause.until + MINUTE_MS) fail(pause.error);
        else void attemptNow(attempt);
      }, pause.until - serverNow());
    }

    async function attemptNow(attempt: number) {
      thisRun.isWaiting = false;
      setSending({ step: 'sending' });
      try {
        for (const { position, request } of [...queue]) {
          await submitEntry(target, position, request);
          queue.shift();
          if (thisRun.isOutdated) break;
        }
        if (run.current === thisRun) finish({ step: 'idle' });
        else if (queue.length === 0) onEnteredAway();
      } catch (error) {
        if (run.current !== thisRun) return;
        const retryAfterMs = error instanceof CallError ? error.retryAfterMs : undefined;
        const waitMs = retryAfterMs ? retryAfterMs + Math.random() * FIRST_PAUSE_MS : pauseAfter(attempt);
        const pause = { error, until: serverNow() + waitMs };
        if (retryAfterMs) holdOff.current = pause;
        if (attempt < MAX_ATTEMPTS && isWorthRepeating(error) && !thisRun.isOutdated)
          attemptAt(attempt + 1, pause);
        else fail(error);
      }
    }

    if (holdOff.current && holdOff.current.until > serverNow()) attemptAt(1, holdOff.current);
    else void attemptNow(1);
  }

  /** For a verdict on a form that the runner has changed since. */
  const putAway = () => setSending((now) => (now.step === 'failed' ? { step: 'idle' } : now));
  return { sending, send, stop, putAway };
}
