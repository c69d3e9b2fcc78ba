import { useEffect, useEffectEvent } from 'react';
import { useHasUnsavedData } from '@/hooks/useHasUnsavedData';
import { useTexts } from '@/i18n';
import { failureLine } from '@/i18n/failureTexts';
import { useClipSending } from '@/stores/clips';
import { useDeletedAccount } from '@/stores/deletedAccount';
import { useToasts } from '../common';

/** Tells of what can fail long after the tap, on any screen: a refused clip, a save to the device, and an account
 * that has been deleted. */
export function BackgroundFailures() {
  const { t } = useTexts();
  const toasts = useToasts();
  useEffect(
    () =>
      useClipSending.subscribe(({ refusal }, before) => {
        if (refusal && refusal !== before.refusal)
          toasts.fail(t('my.clips.refused', { why: failureLine(refusal) }));
      }),
    [t, toasts],
  );

  useEffect(() => useDeletedAccount.subscribe(() => toasts.confirm(t('my.settings.deleted'))), [t, toasts]);

  const hasUnsavedData = useHasUnsavedData();
  const tellUnsaved = useEffectEvent(() => toasts.fail(t('common.notSaved')));
  useEffect(() => {
    if (hasUnsavedData) tellUnsaved();
  }, [hasUnsavedData]);
  return null;
}
