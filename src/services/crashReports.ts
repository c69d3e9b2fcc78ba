import type { CallError } from '@/types/callError';
import { startCrashReporter, type CrashReporter } from './crashlytics';

let reporter: CrashReporter | undefined;

async function silently(work: () => unknown): Promise<void> {
  try {
    await work();
  } catch {
    // A report that cannot be made is dropped.
  }
}

export const startCrashReports = () => void silently(() => (reporter = startCrashReporter()));

export const tagCrashReports = (userId: string | undefined) =>
  void silently(() => reporter?.identify(userId ?? ''));

export const reportCrash = (error: Error) => void silently(() => reporter?.record(error));

/** Sends the route's pattern and the status alone: no address, body or token. Being offline is no failure. */
export function reportFailedCall(pattern: string, { kind, status }: CallError): void {
  if ((kind === 'refusal' && status !== 304) || kind === 'timeout')
    reportCrash(new Error(`${pattern} ${status ?? kind}`));
}
