import { useState } from 'react';
import type { Entry } from '@domain/schemas/entry';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { AppText, FactRow, LinkRow, RowGroup, Sheet, TitledSection } from '../common';

export function EntryFacts({ entry }: { entry: Entry }) {
  const { t } = useTexts();
  const format = useFormats();
  const { listing, answers, paymentDeadline } = entry;
  const facts: [string, string | null | undefined][] = [
    [t('race.distance'), listing.distanceLabel],
    [t('entry.form.shirt'), answers.tshirtSize],
    [
      t('entry.form.finishTime'),
      answers.estimatedFinishMin ? format.duration(answers.estimatedFinishMin) : null,
    ],
    [
      t('common.fact.fee'),
      format.joined(format.yen(entry.feeYen), entry.paysAtVenue && t('common.eventPayment.at_venue')),
    ],
    [t('entry.payBy'), entry.status === 'paid' ? null : paymentDeadline && format.dateTime(paymentDeadline)],
    [t('entry.reference'), paymentDeadline && entry.paymentReference],
    [t('entry.enteredAt'), format.dateTime(entry.createdAt)],
  ];
  return (
    <TitledSection title={t('entry.answers')}>
      <RowGroup>
        {facts.map(([label, value]) => !!value && <FactRow key={label} label={label} value={value} />)}
      </RowGroup>
    </TitledSection>
  );
}

export function AgreedTerms({ terms }: { terms: string }) {
  const { t } = useTexts();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <LinkRow icon="document-text" label={t('entry.agreedTerms')} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={t('entry.agreedTerms')} onClose={() => setOpen(false)}>
        <AppText selectable>{terms}</AppText>
      </Sheet>
    </>
  );
}
