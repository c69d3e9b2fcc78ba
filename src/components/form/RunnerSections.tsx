import { Fragment, useState } from 'react';
import { askedFields } from '@domain/form/participants';
import { RUNNER_FIELDS, runnerProblems } from '@domain/runnerDetails';
import type { FormSectionProps } from '@/hooks/useEntryForm';
import { usePersonTexts } from '@/hooks/usePersonTexts';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { setDetails } from '@/utils/form/edits';
import { savedDetails } from '@/utils/form/prefill';
import { personPrefix } from '@/utils/form/problems';
import type { ShownRunner } from '@/utils/form/shownForm';
import { AppText, Column, LinkRow, RowGroup, SectionHead } from '../common';
import { AnswerFields } from './AnswerFields';
import { DetailFields } from './DetailFields';

function RunnerSection({
  form,
  errors,
  person,
  isAlone,
}: FormSectionProps & { person: ShownRunner; isAlone: boolean }) {
  const { t } = useTexts();
  const format = useFormats();
  const { nameOf, spell } = usePersonTexts();
  const { personId, isMember, runner } = person;
  const runs = form.unmade.flatMap((entry) =>
    entry.runners.filter((each) => each.personId === personId).map((each) => ({ entry, person: each })),
  );
  const fields = RUNNER_FIELDS.filter((field) =>
    runs.some(({ entry: { rules } }) => rules && askedFields(rules, isMember).includes(field)),
  );

  // A saved companion's details are one row, until they are opened or lack something.
  const isComplete = runnerProblems(runner, form.setting.now, fields).length === 0;
  const [isOpen, setOpen] = useState(isMember);
  if (!isComplete && !isOpen) setOpen(true);

  return (
    <Column gap="xl">
      {!isAlone && <SectionHead icon="person" title={nameOf(person)} />}
      {isAlone && fields.length > 0 && (
        <Column gap="xs">
          <SectionHead title={t('entry.form.runner')} />
          <AppText variant="small" color="textSecond">
            {t('entry.form.runnerLead')}
          </AppText>
        </Column>
      )}
      {isOpen ? (
        <DetailFields
          fields={fields}
          runner={runner}
          prefilled={savedDetails(form.setting.known, personId)}
          isMember={isMember}
          prefix={personPrefix(personId)}
          errors={errors}
          onChange={(typed) => form.edit(setDetails(personId, typed))}
        />
      ) : (
        <RowGroup>
          <LinkRow
            label={t('form.editDetails', { name: nameOf(person) })}
            detail={format.joined(...fields.map((field) => spell(runner, field)))}
            onPress={() => setOpen(true)}
          />
        </RowGroup>
      )}
      {runs.map(({ entry, person: answering }) => (
        <Fragment key={entry.position}>
          {form.entries.length > 1 && (
            <AppText variant="bodyBold" color="brandText">
              {entry.distance?.label}
            </AppText>
          )}
          <AnswerFields form={form} errors={errors} entry={entry} person={answering} />
        </Fragment>
      ))}
    </Column>
  );
}

/** Each person's details once, with their answers for each distance that they run. */
export function RunnerSections({ form, errors }: FormSectionProps) {
  const people = [
    ...new Map(form.unmade.flatMap(({ runners }) => runners).map((each) => [each.personId, each])).values(),
  ];
  const isAlone = people.every(({ isMember }) => isMember);
  return people.map((person) => (
    <RunnerSection key={person.personId} form={form} errors={errors} person={person} isAlone={isAlone} />
  ));
}
