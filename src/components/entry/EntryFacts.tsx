import { useState } from 'react';
import { addressLine } from '@domain/form/address';
import { RUNNER_FIELDS } from '@domain/runnerDetails';
import type { Entry } from '@domain/schemas/entry';
import type { RaceQuestion } from '@domain/schemas/round';
import { useEntryStage } from '@/hooks/useEntries';
import { usePersonTexts } from '@/hooks/usePersonTexts';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { AppText, FactRow, LinkRow, RowGroup, Sheet, TitledSection } from '../common';
import { AmountRow, ChargeRow } from '../form/ChargeRows';

type Fact = [label: string, value: string | false | null | undefined];
type Participant = Entry['participants'][number];

const Facts = ({ facts }: { facts: Fact[] }) => (
  <RowGroup>
    {facts.map(([label, value], index) => !!value && <FactRow key={index} label={label} value={value} />)}
  </RowGroup>
);

function useParticipantFacts(questions: readonly RaceQuestion[]) {
  const { t } = useTexts();
  const format = useFormats();
  const { spell } = usePersonTexts();
  return ({ runner, answers, divisionLabel }: Participant): Fact[] => [
    [t('form.division'), divisionLabel],
    [t('entry.form.shirt'), answers.tshirtSize],
    [t('entry.form.finishTime'), !!answers.estimatedFinishMin && format.duration(answers.estimatedFinishMin)],
    ...RUNNER_FIELDS.map((field): Fact => [t(`entry.runner.${field}`), spell(runner, field)]),
    ...Object.entries(answers.questions ?? {}).map(([id, answer]): Fact => [
      questions.find((question) => question.id === id)?.label ?? t('form.question'),
      answer,
    ]),
  ];
}

/** Everything that was sent. `questions` are the race's, for their wording. */
export function EntryFacts({ entry, questions = [] }: { entry: Entry; questions?: readonly RaceQuestion[] }) {
  const { t, language } = useTexts();
  const format = useFormats();
  const { nameOf } = usePersonTexts();
  const factsOf = useParticipantFacts(questions);
  const { listing, participants, charges, address, paymentDeadline } = entry;
  const alone = participants.length === 1 && participants.find(({ isMember }) => isMember);
  const isItemised = charges.length > 1;
  const hasExpired = useEntryStage(entry) === 'expired';

  return (
    <>
      <TitledSection title={t('entry.answers')}>
        <Facts
          facts={[
            [t('race.distance'), listing.distanceLabel],
            [t('form.round'), entry.round?.label],
            [t('form.teamName'), entry.teamName],
            ...(alone ? factsOf(alone) : []),
            [t('form.address.title'), address && addressLine(address, language)],
            [t('form.guardianConsent'), entry.guardianConsent && t('form.consentGiven')],
            [
              t('common.fact.fee'),
              !isItemised &&
                format.joined(
                  format.yen(entry.feeYen),
                  entry.paysAtVenue && t('common.eventPayment.at_venue'),
                ),
            ],
            // The status card gives it for as long as it lies ahead.
            [t('entry.payBy'), hasExpired && paymentDeadline && format.dateTime(paymentDeadline)],
            [t('entry.reference'), entry.dueYen === 0 && paymentDeadline && entry.paymentReference],
            [t('entry.enteredAt'), format.dateTime(entry.createdAt)],
          ]}
        />
      </TitledSection>
      {!alone &&
        participants.map((participant, position) => (
          <TitledSection
            key={participant.id}
            icon="person"
            title={participants.length > 1 ? `${position + 1}. ${nameOf(participant)}` : nameOf(participant)}
          >
            <Facts facts={[[t('entry.bib'), participant.bibNumber], ...factsOf(participant)]} />
          </TitledSection>
        ))}
      {isItemised && (
        <TitledSection title={t('common.fact.fee')}>
          <RowGroup>
            {charges.map((line, index) => (
              <ChargeRow
                key={index}
                line={line}
                distanceLabel={listing.distanceLabel}
                participants={participants}
              />
            ))}
            <AmountRow isTotal label={t('form.total')} amount={format.yen(entry.feeYen)} />
          </RowGroup>
        </TitledSection>
      )}
    </>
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
