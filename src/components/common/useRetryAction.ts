import { useTexts } from '@/i18n';
import { openScreen } from '@/services/navigation';
import { hasStatus } from '@/types/callError';
import type { LabelledAction } from './PillButton';

/** The way on after a failed read. Once the session has expired, only signing in helps. */
export function useRetryAction(error: unknown, retry: () => unknown): LabelledAction {
  const { t } = useTexts();
  return hasStatus(error, 401)
    ? { label: t('auth.signInAgain'), onPress: () => openScreen('SignIn') }
    : { label: t('common.retry'), onPress: () => retry() };
}
