import { useState } from 'react';
import { useTexts } from '@/i18n';
import { goBack } from '@/services/navigation';
import { closeDraft } from '@/stores/entrySubmission';
import type { EntryOffer } from '@/utils/entryOffer';
import { ConfirmDialog, PillButton } from '../common';

export function DiscardDraft({ offer }: { offer: EntryOffer }) {
  const { t } = useTexts();
  const [isAsking, setAsking] = useState(false);
  function discard() {
    setAsking(false);
    closeDraft(offer);
    goBack();
  }
  return (
    <>
      <PillButton kind="quiet" label={t('entry.draft.discard')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('entry.draft.discardQuestion')}
        confirmLabel={t('entry.draft.discardYes')}
        onConfirm={discard}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
