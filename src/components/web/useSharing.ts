import { useTexts } from '@/i18n';
import { failureLine } from '@/i18n/failureTexts';
import { shareLink } from '@/services/shareLink';
import { useToasts } from '../common';

/** What a Share button does. A browser without a share sheet copies the address, and a toast says so. */
export function useSharing(title: string, url: string): () => void {
  const { t } = useTexts();
  const toasts = useToasts();
  return () =>
    void shareLink(title, url).then(
      (outcome) => outcome === 'copied' && toasts.confirm(t('common.page.linkCopied')),
      (error: unknown) => toasts.fail(failureLine(error)),
    );
}
