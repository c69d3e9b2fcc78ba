import { useEffect } from 'react';
import { useToasts } from '@/components/common';
import { useTexts } from '@/i18n';
import { failureLine } from '@/i18n/failureTexts';
import { useClipSending } from '@/stores/clips';

/** Says why a clip has gone again. The refusal can come long after the tap, on any screen. */
export function ClipRefusals() {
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
  return null;
}
