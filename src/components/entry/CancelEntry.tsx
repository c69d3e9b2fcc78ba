import { useState } from 'react';
import { canCancelEntry, changesEndAt, entryStatusAt, holdsPlace } from '@domain/entryRules';
import type { Entry } from '@domain/schemas/entry';
import { useClock } from '@/hooks/useClock';
import { useCancelEntry } from '@/hooks/useEntries';
import { useTexts } from '@/i18n';
import { failureLine } from '@/i18n/failureTexts';
import { hasStatus } from '@/types/callError';
import { AppText, Column, ConfirmDialog, PillButton } from '../common';

export function CancelEntry({ entry }: { entry: Entry }) {
  const { t } = useTexts();
  const { kind } = entry.listing;
  const [isAsking, setAsking] = useState(false);
  const { mutate, reset, isPending, error } = useCancelEntry(entry);
  const [mayCancel, holds] = useClock(
    (now) => [canCancelEntry(entry, now), holdsPlace(entryStatusAt(entry, now))],
    [changesEndAt(entry.listing)],
  );
  if (!mayCancel) return null;

  const isPrepaid = entry.status === 'paid' && entry.paymentDeadline !== null;
  function close() {
    setAsking(false);
    reset();
  }
  return (
    <Column gap="sm">
      <PillButton kind="danger" label={t(`entry.${kind}.cancel`)} onPress={() => setAsking(true)} />
      <AppText variant="small" color="textSecond" centered>
        {t(`entry.${kind}.cancelLimit`)}
      </AppText>
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t(`entry.${kind}.cancelQuestion`)}
        message={[holds && t('entry.cancelWarning'), isPrepaid && t('entry.refundLead')]
          .filter(Boolean)
          .join('\n')}
        confirmLabel={t('entry.cancelYes')}
        cancelLabel={t('entry.cancelNo')}
        busy={isPending}
        error={error && failureLine(error)}
        // The dialog would hide the Sign-in that a 401 opens.
        onConfirm={() => mutate(undefined, { onError: (failure) => hasStatus(failure, 401) && close() })}
        onCancel={close}
      />
    </Column>
  );
}
