import { isCancellingRefunded, type RefundDeadline } from '@domain/money/refundTerms';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { AppText } from '../common';

interface RefundTermsProps {
  refundDeadline: RefundDeadline;
  /** What is paid in advance. Null while it is not known yet. */
  yen: number | null;
  centered?: boolean;
}

/** Until when cancelling gives the fee back, with the exact sum. */
export function RefundTerms({ refundDeadline, yen, centered }: RefundTermsProps) {
  const { t } = useTexts();
  const format = useFormats();
  const isRefunded = useClock((now) => isCancellingRefunded(refundDeadline, now));
  if (yen === 0) return null;

  const sum = yen === null ? t('money.terms.theFee') : format.yen(yen);
  const refunded = refundDeadline
    ? () => t('money.terms.until', { sum, when: format.dateTime(refundDeadline) })
    : () => t('money.terms.always', { sum });
  return (
    <AppText variant="small" color="textSecond" centered={centered}>
      {isRefunded ? refunded() : t('money.terms.never', { sum })}
    </AppText>
  );
}
