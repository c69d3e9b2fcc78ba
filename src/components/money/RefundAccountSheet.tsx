import { useState } from 'react';
import {
  ACCOUNT_TYPES,
  cleanAccount,
  faultsOfAccount,
  type AccountFaults,
  type BankAccount,
} from '@domain/money/bankAccount';
import type { Entry } from '@domain/schemas/entry';
import { useRefundAccountSaving } from '@/hooks/useEntryMoney';
import { useTexts } from '@/i18n';
import { failureLine } from '@/i18n/failureTexts';
import { hasStatus } from '@/types/callError';
import {
  AppText,
  FieldError,
  FieldFrame,
  PillButton,
  RadioChips,
  Sheet,
  TextField,
  useToasts,
} from '../common';

interface RefundAccountSheetProps {
  entry: Entry;
  saved: BankAccount | null | undefined;
  visible: boolean;
  onClose: () => void;
}

const BLANK: BankAccount = {
  bankName: '',
  bankCode: '',
  branchCode: '',
  type: 'ordinary',
  number: '',
  holder: '',
};

/** What is typed outlives the sheet's closing, and is never stored on the device. */
export function RefundAccountSheet({ entry, saved, visible, onClose }: RefundAccountSheetProps) {
  const { t, language } = useTexts();
  const toasts = useToasts();
  const saving = useRefundAccountSaving(entry);
  const [typed, setTyped] = useState<Partial<BankAccount>>({});
  const [faults, setFaults] = useState<AccountFaults>({});
  const holder = entry.participants.find(({ isMember }) => isMember)?.runner?.nameKana ?? '';
  const account = { ...BLANK, holder, ...saved, ...typed };

  function change(field: keyof BankAccount, value: string) {
    setTyped((before) => ({ ...before, [field]: value }));
    setFaults((before) => ({ ...before, [field]: undefined }));
  }

  function save() {
    const found = faultsOfAccount(cleanAccount(account));
    setFaults(found);
    if (Object.keys(found).length > 0 || saving.isPending) return;
    saving.mutate(account, {
      onSuccess() {
        onClose();
        toasts.confirm(t('money.account.saved'));
      },
      // The sheet would hide the Sign-in that a 401 opens.
      onError: (error) => hasStatus(error, 401) && onClose(),
    });
  }

  const fieldOf = (field: Exclude<keyof BankAccount, 'type'>) => ({
    label: t(`money.account.${field}`),
    defaultValue: account[field],
    error: faults[field]?.[language],
    onChangeText: (text: string) => change(field, text),
  });

  return (
    <Sheet
      visible={visible}
      title={t('money.account.title')}
      onClose={onClose}
      footer={
        <>
          <FieldError message={saving.error && failureLine(saving.error)} />
          <PillButton label={t('money.account.save')} busy={saving.isPending} onPress={save} />
        </>
      }
    >
      <AppText variant="small" color="textSecond">
        {t('money.account.lead')}
      </AppText>
      <TextField {...fieldOf('bankName')} />
      <TextField {...fieldOf('bankCode')} hint={t('money.account.codeHint')} inputMode="numeric" />
      <TextField {...fieldOf('branchCode')} inputMode="numeric" />
      <FieldFrame label={t('money.account.type')}>
        <RadioChips
          wrap
          label={t('money.account.type')}
          options={ACCOUNT_TYPES.map((value) => ({ value, label: t(`money.account.types.${value}`) }))}
          value={account.type}
          onChange={(type) => change('type', type)}
        />
      </FieldFrame>
      <TextField {...fieldOf('number')} inputMode="numeric" />
      <TextField {...fieldOf('holder')} autoCorrect={false} />
    </Sheet>
  );
}
