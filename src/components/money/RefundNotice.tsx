import { useState } from 'react';
import type { Entry } from '@domain/schemas/entry';
import { useEntryMoney } from '@/hooks/useEntryMoney';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { NoticeBanner } from '../common';
import { RefundAccountSheet } from './RefundAccountSheet';

/** What the member is owed, and where it will go. */
export function RefundNotice({ entry }: { entry: Entry }) {
  const { t } = useTexts();
  const format = useFormats();
  const [isEditing, setEditing] = useState(false);
  const account = useEntryMoney(entry)?.refundAccount;
  const { refundDueYen, hasRefundAccount } = entry;

  const destination = account
    ? t('money.refund.goesTo', { bank: account.bankName, digits: account.number.slice(-4) })
    : t('money.refund.onItsWay');
  return (
    <>
      <NoticeBanner
        tone={hasRefundAccount ? 'info' : 'warning'}
        icon="cash"
        title={t('entry.refundDue', { amount: format.yen(refundDueYen) })}
        message={hasRefundAccount ? destination : t('money.refund.needsAccount')}
        action={{
          label: t(hasRefundAccount ? 'money.refund.changeAccount' : 'money.refund.giveAccount'),
          onPress: () => setEditing(true),
        }}
      />
      <RefundAccountSheet
        entry={entry}
        saved={account}
        visible={isEditing}
        onClose={() => setEditing(false)}
      />
    </>
  );
}
