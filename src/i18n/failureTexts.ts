import { CallError, hasStatus } from '@/types/callError';
import { translator } from './index';

/** What went wrong and what to do about it, in the backend's words where it gave any. */
export function describeFailure(error: unknown) {
  const known = error instanceof CallError ? error : undefined;
  const kind = known?.kind === 'offline' || known?.kind === 'timeout' ? known.kind : 'other';
  const isMissing = hasStatus(error, 404);
  const texts = `common.failure.${isMissing ? 'missing' : kind}` as const;
  const advice = (!isMissing && known?.message) || translator.t(`${texts}.advice`);
  return { kind, title: translator.t(`${texts}.title`), advice } as const;
}

/** One line for a toast or a form, after an action failed. */
export function failureLine(error: unknown): string {
  if (error instanceof CallError && error.message) return error.message;
  if (error instanceof CallError && error.kind === 'unconfirmed')
    return translator.t('common.failure.unconfirmed');
  return translator.t(`common.failure.${describeFailure(error).kind}.line`);
}
