import { describeFailure } from '@/i18n/failureTexts';
import { EmptyNote } from './EmptyNote';
import { useRetryAction } from './useRetryAction';

const FAILURE_ICONS = {
  offline: 'cloud-offline-outline',
  timeout: 'hourglass-outline',
  other: 'alert-circle-outline',
} as const;

interface FailureNoteProps {
  error: unknown;
  onRetry: () => void;
  /** The screen's own words for being offline. */
  offlineTitle?: string;
}

export function FailureNote({ error, onRetry, offlineTitle }: FailureNoteProps) {
  const action = useRetryAction(error, onRetry);
  const { kind, title, advice } = describeFailure(error);
  return (
    <EmptyNote
      icon={FAILURE_ICONS[kind]}
      tone={kind === 'other' ? 'error' : 'neutral'}
      title={kind === 'offline' ? (offlineTitle ?? title) : title}
      message={advice}
      action={action}
    />
  );
}
