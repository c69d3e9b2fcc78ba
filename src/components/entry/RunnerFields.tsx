import type { TextInputProps } from 'react-native';
import { RUNNER_FIELDS, RUNNER_SEXES, type RunnerField } from '@domain/runnerDetails';
import type { FormSectionProps } from '@/hooks/useEntryForm';
import { useTexts } from '@/i18n';
import { AppText, TextField, TitledSection } from '../common';
import { ChoiceField } from './ChoiceField';
import { FieldAnchor } from './FieldAnchor';

const KEYBOARDS: Record<Exclude<RunnerField, 'sex'>, Pick<TextInputProps, 'autoComplete' | 'inputMode'>> = {
  name: { autoComplete: 'name' },
  nameKana: { autoComplete: 'off' },
  birthDate: { autoComplete: 'off', inputMode: 'numeric' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  emergencyName: { autoComplete: 'off' },
  emergencyPhone: { autoComplete: 'off', inputMode: 'tel' },
};

export function RunnerFields({ form: { runner, profile, changeRunner }, errors }: FormSectionProps) {
  const { t } = useTexts();
  return (
    <TitledSection title={t('entry.form.runner')}>
      <AppText variant="small" color="textSecond">
        {t('entry.form.runnerLead')}
      </AppText>
      {RUNNER_FIELDS.map((field) => {
        const texts = { label: t(`entry.runner.${field}`), error: errors[`runner.${field}`] };
        return (
          <FieldAnchor key={field} path={`runner.${field}`}>
            {field === 'sex' ? (
              <ChoiceField
                {...texts}
                options={RUNNER_SEXES.map((sex) => ({ value: sex, label: t(`entry.sex.${sex}`) }))}
                value={runner.sex}
                onChange={(sex) => changeRunner({ sex })}
              />
            ) : (
              <TextField
                // The saved details may come after the form is drawn, and a field reads its text only once.
                key={profile?.runner?.[field]}
                {...texts}
                {...KEYBOARDS[field]}
                hint={field === 'birthDate' ? t('entry.runner.birthDateHint') : undefined}
                autoCorrect={false}
                defaultValue={runner[field]}
                onChangeText={(text) => changeRunner({ [field]: text })}
              />
            )}
          </FieldAnchor>
        );
      })}
    </TitledSection>
  );
}
