import { hasCheckedIn } from '@domain/entries/entryRecord';
import { canCancelEntry, changesEndAt, entryStatusAt, isEntered } from '@domain/entryRules';
import type { Entry } from '@domain/schemas/entry';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { refundIfCancelled } from '@/utils/entryMoney';
import { AppText } from '../common';
import { RefundTerms } from '../money/RefundTerms';
import { ChangeButton } from './ChangeButton';

export function CancelEntry({ entry }: { entry: Entry }) {
  const { t } = useTexts();
  const { kind } = entry.listing;
  const format = useFormats();
  const [mayCancel, holds, refundYen] = useClock(
    (now) => [
      canCancelEntry(entry, now),
      isEntered(entryStatusAt(entry, now)),
      refundIfCancelled(entry, now),
    ],
    [changesEndAt(entry.listing), entry.refundDeadline === 'never' ? null : entry.refundDeadline],
  );
  if (!mayCancel || hasCheckedIn(entry)) return null;

  const keptYen = entry.paidYen - entry.repaidYen - refundYen;
  const consequences = [
    holds && t('entry.cancelWarning'),
    refundYen > 0 && t('money.cancelling.refunded', { sum: format.yen(refundYen) }),
    keptYen > 0 && t('money.cancelling.kept', { sum: format.yen(keptYen) }),
  ];
  return (
    <ChangeButton
      entry={entry}
      change="cancel"
      label={t(`entry.${kind}.cancel`)}
      question={t(`entry.${kind}.cancelQuestion`)}
      message={consequences.filter(Boolean).join('\n')}
      confirmLabel={t('entry.cancelYes')}
      cancelLabel={t('entry.cancelNo')}
      done={t(`entry.${kind}.cancelled`)}
    >
      <AppText variant="small" color="textSecond" centered>
        {t(`entry.${kind}.cancelLimit`)}
      </AppText>
      {holds && !entry.paysAtVenue && (
        <RefundTerms centered refundDeadline={entry.refundDeadline} yen={entry.feeYen} />
      )}
    </ChangeButton>
  );
}
