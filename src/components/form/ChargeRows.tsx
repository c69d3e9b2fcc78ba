import { StyleSheet } from 'react-native';
import type { ChargeLine } from '@domain/form/charges';
import type { Person } from '@domain/form/participants';
import { usePersonTexts } from '@/hooks/usePersonTexts';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { SPACE } from '@/theme';
import { AppText, Inline, RowCaption } from '../common';

interface AmountRowProps {
  label: string;
  detail?: string;
  amount: string;
  isTotal?: boolean;
}

export function AmountRow({ amount, isTotal, ...caption }: AmountRowProps) {
  return (
    <Inline accessible gap="md" style={styles.row}>
      <RowCaption {...caption} bold={isTotal} />
      <AppText variant={isTotal ? 'figure' : 'bodyBold'}>{amount}</AppText>
    </Inline>
  );
}

interface ChargeRowProps {
  line: ChargeLine;
  distanceLabel: string | null | undefined;
  participants: readonly Person[];
}

/** One line of an itemised total: what it is for, and for whom. */
export function ChargeRow({ line, distanceLabel, participants }: ChargeRowProps) {
  const { t } = useTexts();
  const format = useFormats();
  const { nameOf } = usePersonTexts();
  const person = line.participant === null ? undefined : participants[line.participant];
  return (
    <AmountRow
      label={format.joined(line.kind === 'fee' && distanceLabel, line.label) || t('common.fact.fee')}
      detail={person ? nameOf(person) : t('form.wholeParty')}
      amount={format.yen(line.amountYen)}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.md } });
