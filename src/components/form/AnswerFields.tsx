import { unitFee } from '@domain/fees';
import { ageOn } from '@domain/form/age';
import { asksFinishTime, chosenOption, type Answers } from '@domain/form/answers';
import { divisionFor, divisionProblems, fittingDivisions } from '@domain/form/divisions';
import type { FormRules } from '@domain/form/rules';
import { birthDateOf } from '@domain/runnerDetails';
import type { RaceQuestion } from '@domain/schemas/round';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { setAnswers } from '@/utils/form/edits';
import { prefilledAnswers } from '@/utils/form/prefill';
import { answersPrefix, stockFor } from '@/utils/form/problems';
import type { ShownRunner } from '@/utils/form/shownForm';
import { AppText, Column, DurationField, FieldFrame, RadioOption, TextField } from '../common';
import { ShirtField } from './DetailFields';
import type { EntrySectionProps } from './DistanceField';
import { FieldAnchor } from './FormFrame';

interface AnswerProps {
  person: ShownRunner;
  error: string | undefined;
  onChange: (answers: Answers) => void;
}

function DivisionField({
  rules,
  person: { runner, answers },
  error,
  onChange,
}: AnswerProps & { rules: FormRules }) {
  const { t, language } = useTexts();
  const format = useFormats();
  const birthDate = runner.sex ? birthDateOf(runner) : null;
  const fitting = birthDate ? fittingDivisions(rules, runner) : [];
  const chosen = divisionFor(rules, runner, answers.divisionId);
  // That none fits is said at once, before the rest is filled in for nothing.
  const [whyNone] = birthDate && fitting.length === 0 ? divisionProblems(rules, runner) : [];
  return (
    <FieldFrame
      label={t('form.division')}
      error={error ?? whyNone?.message[language]}
      hint={
        birthDate ? t('form.ageOnRaceDay', { age: ageOn(birthDate, rules.raceDay) }) : t('form.divisionHint')
      }
    >
      {fitting.length > 0 && (
        <Column gap="sm" role="radiogroup" aria-label={t('form.division')}>
          {fitting.map((division) => (
            <RadioOption
              key={division.id}
              label={division.label}
              trailing={<AppText variant="bodyBold">{format.fee(unitFee(rules, null, division))}</AppText>}
              checked={division === chosen}
              onPress={() => onChange({ divisionId: division.id })}
            />
          ))}
        </Column>
      )}
    </FieldFrame>
  );
}

interface QuestionProps extends AnswerProps {
  question: RaceQuestion;
  stockOf: (option: RaceQuestion['options'][number]) => number;
}

function QuestionField({ question, stockOf, person: { answers }, error, onChange }: QuestionProps) {
  const { t } = useTexts();
  const format = useFormats();
  const { id, isRequired, options } = question;
  const label = isRequired ? question.label : t('form.optional', { label: question.label });
  const answer = (text: string) => onChange({ questions: { [id]: text } });
  if (options.length === 0)
    return (
      <TextField label={label} error={error} defaultValue={answers.questions?.[id]} onChangeText={answer} />
    );

  const chosen = chosenOption(question, answers);
  return (
    <FieldFrame label={label} error={error}>
      <Column gap="sm" role="radiogroup" aria-label={label}>
        {!isRequired && (
          <RadioOption label={t('form.noOption')} checked={!chosen && !error} onPress={() => answer('')} />
        )}
        {options.map((option) => {
          const left = stockOf(option);
          return (
            <RadioOption
              key={option.label}
              label={option.label}
              detail={
                left === Infinity ? undefined : left > 0 ? t('form.stockLeft', { left }) : t('form.soldOut')
              }
              trailing={
                option.feeYen > 0 && <AppText variant="bodyBold">+{format.yen(option.feeYen)}</AppText>
              }
              checked={option === chosen}
              disabled={left <= 0 && option !== chosen}
              onPress={() => answer(option.label)}
            />
          );
        })}
      </Column>
    </FieldFrame>
  );
}

/** What one person answers for one distance. */
export function AnswerFields({ form, entry, errors, person }: EntrySectionProps & { person: ShownRunner }) {
  const { t } = useTexts();
  const format = useFormats();
  const { rules, distance } = entry;
  if (!rules) return null;

  const { personId, answers } = person;
  const pathOf = (field: string) => `${answersPrefix(entry, personId)}answers.${field}`;
  const onChange = (typed: Answers) => form.edit(setAnswers(entry, personId, typed));
  const propsAt = (field: string) => ({ person, error: errors[pathOf(field)], onChange });

  const limit = rules.timeLimitMin;
  const finishMin = answers.estimatedFinishMin || undefined;
  const finishError = errors[pathOf('estimatedFinishMin')];
  const suggested = prefilledAnswers(form.setting.known, personId, distance).estimatedFinishMin;
  return (
    <>
      {rules.divisions.length > 0 && (
        <FieldAnchor path={pathOf('divisionId')}>
          <DivisionField rules={rules} {...propsAt('divisionId')} />
        </FieldAnchor>
      )}
      {rules.givesShirt && (
        <FieldAnchor path={pathOf('tshirtSize')}>
          <ShirtField
            size={answers.tshirtSize}
            error={errors[pathOf('tshirtSize')]}
            onChange={(tshirtSize) => onChange({ tshirtSize })}
          />
        </FieldAnchor>
      )}
      {asksFinishTime(rules) && (
        <FieldAnchor path={pathOf('estimatedFinishMin')}>
          <DurationField
            // The suggestion follows the distance, and a field reads its text only once.
            key={suggested}
            units="h:mm"
            label={t('entry.form.finishTime')}
            hint={limit ? t('entry.form.finishHint', { limit: format.duration(limit) }) : undefined}
            error={finishError && !limit && !finishMin ? t('entry.form.finishMissing') : finishError}
            defaultValue={finishMin}
            // 0 keeps an emptied field from being filled in again.
            onChange={(minutes) => onChange({ estimatedFinishMin: minutes ?? 0 })}
          />
        </FieldAnchor>
      )}
      {rules.questions.map((question) => (
        <FieldAnchor key={question.id} path={pathOf(`questions.${question.id}`)}>
          <QuestionField
            question={question}
            stockOf={(option) => stockFor(question, option, form.setting)}
            {...propsAt(`questions.${question.id}`)}
          />
        </FieldAnchor>
      ))}
    </>
  );
}
