import type { PropsWithChildren } from 'react';
import { useTexts } from '@/i18n';
import { FactRow, RowGroup } from '../common';

export type LabelledFact = [label: string, value: string | null];

interface FactTableProps {
  facts: LabelledFact[];
  /** What a missing value reads as: not yet decided, or not known to us. */
  missing: 'undecided' | 'unknown';
}

/** Children are further rows. */
export function FactTable({ facts, missing, children }: PropsWithChildren<FactTableProps>) {
  const { t } = useTexts();
  return (
    <RowGroup>
      {facts.map(([label, value]) => (
        <FactRow key={label} label={label} value={value ?? t(`common.${missing}`)} muted={value === null} />
      ))}
      {children}
    </RowGroup>
  );
}
