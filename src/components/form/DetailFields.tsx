import type { TextInputProps } from 'react-native';
import { SHIRT_SIZES, type ShirtSize } from '@domain/form/answers';
import { RUNNER_SEXES, type RunnerDetails, type RunnerField } from '@domain/runnerDetails';
import { useTexts } from '@/i18n';
import { TextField } from '../common';
import { ChoiceField } from './ChoiceField';
import { FieldAnchor } from './FormFrame';

const KEYBOARDS: Record<Exclude<RunnerField, 'sex'>, Pick<TextInputProps, 'autoComplete' | 'inputMode'>> = {
  name: { autoComplete: 'name' },
  nameKana: { autoComplete: 'off' },
  birthDate: { autoComplete: 'off', inputMode: 'numeric' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  emergencyName: { autoComplete: 'off' },
  emergencyPhone: { autoComplete: 'off', inputMode: 'tel' },
};

interface DetailFieldsProps {
  fields: readonly RunnerField[];
  runner: Partial<RunnerDetails>;
  /** What was filled in for the runner. It may come after the form is drawn, and a field reads its text once. */
  prefilled?: Partial<RunnerDetails>;
  isMember?: boolean;
  /** Of these fields' paths in the request. */
  prefix?: string;
  errors: Record<string, string>;
  onChange: (typed: Partial<RunnerDetails>) => void;
}

/** A runner's name, birth date and the rest, in the entry form and under Companions. */
export function DetailFields(props: DetailFieldsProps) {
  const { fields, runner, prefilled, isMember, prefix = '', errors, onChange } = props;
  const { t } = useTexts();
  const hints: Partial<Record<RunnerField, string>> = {
    birthDate: t('entry.runner.birthDateHint'),
    phone: isMember ? undefined : t('form.phoneHint'),
  };
  return fields.map((field) => {
    const path = `${prefix}runner.${field}`;
    const texts = { label: t(`entry.runner.${field}`), error: errors[path], hint: hints[field] };
    return (
      <FieldAnchor key={field} path={path}>
        {field === 'sex' ? (
          <ChoiceField
            {...texts}
            options={RUNNER_SEXES.map((sex) => ({ value: sex, label: t(`entry.sex.${sex}`) }))}
            value={runner.sex}
            onChange={(sex) => onChange({ sex })}
          />
        ) : (
          <TextField
            key={prefilled?.[field]}
            {...texts}
            {...KEYBOARDS[field]}
            // The phone would offer its owner's name and number.
            {...(!isMember && { autoComplete: 'off' })}
            autoCorrect={false}
            defaultValue={runner[field]}
            onChangeText={(text) => onChange({ [field]: text })}
          />
        )}
      </FieldAnchor>
    );
  });
}

interface ShirtFieldProps {
  size: ShirtSize | null | undefined;
  error?: string;
  onChange: (size: ShirtSize) => void;
}

export function ShirtField({ size, error, onChange }: ShirtFieldProps) {
  const { t } = useTexts();
  return (
    <ChoiceField
      label={t('entry.form.shirt')}
      error={error}
      options={SHIRT_SIZES.map((each) => ({ value: each, label: each }))}
      value={size ?? undefined}
      onChange={onChange}
    />
  );
}
