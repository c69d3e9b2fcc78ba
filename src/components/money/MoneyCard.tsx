import { bookIdOf } from '@domain/entries/entryRecord';
import { sumOf } from '@domain/lists';
import { accountNumberIn } from '@domain/money/bankAccount';
import type { Entry } from '@domain/schemas/entry';
import { tokyoDate } from '@domain/time';
import { useClock } from '@/hooks/useClock';
import { useKnownEntries } from '@/hooks/useEntries';
import { useEntryMoney, useReceiptSaving } from '@/hooks/useEntryMoney';
import { useTexts } from '@/i18n';
import { failureLine } from '@/i18n/failureTexts';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import { dueNow } from '@/utils/entryMoney';
import { FactRow, LinkRow, NoticeBanner, RowGroup, TitledSection, useToasts } from '../common';
import { CopyRow } from './CopyRow';

/** What is paid, due and owed back, with all that a transfer needs. An entry that involves no money has none. */
export function MoneyCard({ entry }: { entry: Entry }) {
  const isInvolved = useClock((now) => dueNow(entry, now) > 0) || entry.paidYen > 0;
  return isInvolved && <Sums entry={entry} />;
}

function Sums({ entry }: { entry: Entry }) {
  const { t } = useTexts();
  const format = useFormats();
  const toasts = useToasts();
  const money = useEntryMoney(entry);
  const receipt = useReceiptSaving(entry);
  const inSameRace = useKnownEntries().filter((other) => bookIdOf(other) === bookIdOf(entry));
  const [dueYen, totalDueYen] = useClock((now) => [
    dueNow(entry, now),
    sumOf(inSameRace, (other) => dueNow(other, now)),
  ]);

  const { paidYen, repaidYen, refundDueYen } = entry;
  const daysOf = (movements: { at: string }[] = []) => movements.map(({ at }) => format.day(tokyoDate(at)));
  const sums = [
    [t('money.paid'), paidYen, daysOf(money?.payments)],
    // Until something is paid, the card that leads the entry says what is due.
    [t('money.due'), paidYen > 0 ? dueYen : 0, []],
    [t('money.owedBack'), refundDueYen, []],
    [t('money.repaid'), repaidYen, daysOf(money?.refunds)],
  ] as const;
  const instructions = dueYen > 0 && money?.instructions;
  const accountNumber = instructions && accountNumberIn(instructions);

  function saveReceipt() {
    if (!receipt.isPending)
      receipt.mutate(undefined, { onError: (error) => toasts.fail(failureLine(error)) });
  }

  return (
    <TitledSection title={t('money.title')}>
      {dueYen > 0 && totalDueYen > dueYen && (
        <NoticeBanner icon="cash" message={t('money.payTogether', { sum: format.yen(totalDueYen) })} />
      )}
      <RowGroup>
        {sums.map(
          ([label, yen, days]) =>
            yen > 0 && <FactRow key={label} label={label} value={format.joined(format.yen(yen), ...days)} />,
        )}
        {dueYen > 0 && <CopyRow label={t('entry.reference')} value={entry.paymentReference} />}
        {!!accountNumber && <CopyRow label={t('money.account.number')} value={accountNumber} />}
        {!!instructions && <CopyRow isLong label={t('money.howToPay')} value={instructions} />}
        {dueYen > 0 && entry.status === 'paid' && (
          <LinkRow
            icon="card"
            label={t('entry.pay')}
            onPress={() => openScreen('Pay', { entryId: entry.id })}
          />
        )}
        {paidYen > repaidYen + refundDueYen && (
          <LinkRow icon="receipt" label={t('money.saveReceipt')} onPress={saveReceipt} />
        )}
      </RowGroup>
    </TitledSection>
  );
}
