import { canCancelEntry, changesEndAt, entryStatusAt, holdsPlace } from '@domain/entryRules';
import type { Entry } from '@domain/schemas/entry';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { AppText } from '../common';
import { ChangeButton } from './ChangeButton';

export function CancelEntry({ entry }: { entry: Entry }) {
  const { t } = useTexts();
  const { kind } = entry.listing;
  const [mayCancel, holds] = useClock(
    (now) => [canCancelEntry(entry, now), holdsPlace(entryStatusAt(entry, now))],
    [changesEndAt(entry.listing)],
  );
  if (!mayCancel) return null;

  const isPrepaid = entry.status === 'paid' && entry.paymentDeadline !== null;
  return (
    <ChangeButton
      entry={entry}
      change="cancel"
      label={t(`entry.${kind}.cancel`)}
      question={t(`entry.${kind}.cancelQuestion`)}
      message={[holds && t('entry.cancelWarning'), isPrepaid && t('entry.refundLead')]
        .filter(Boolean)
        .join('\n')}
      confirmLabel={t('entry.cancelYes')}
      cancelLabel={t('entry.cancelNo')}
      done={t(`entry.${kind}.cancelled`)}
    >
      <AppText variant="small" color="textSecond" centered>
        {t(`entry.${kind}.cancelLimit`)}
      </AppText>
    </ChangeButton>
  );
}
