import { needsGuardian } from '@domain/form/participants';
import type { FormSectionProps } from '@/hooks/useEntryForm';
import { useTexts } from '@/i18n';
import { setShared } from '@/utils/form/edits';
import { AppText, CheckRow, FieldError, Panel, TitledSection } from '../common';
import { FieldAnchor } from './FormFrame';

export function GuardianField({ form, errors }: FormSectionProps) {
  const { t } = useTexts();
  if (!form.unmade.some(({ runners, rules }) => rules && needsGuardian(runners, rules))) return null;
  return (
    <FieldAnchor path="guardianConsent">
      <CheckRow
        label={t('form.guardian')}
        checked={!!form.draft.guardianConsent}
        onChange={(guardianConsent) => form.edit(setShared({ guardianConsent }))}
      />
      <FieldError message={errors.guardianConsent} />
    </FieldAnchor>
  );
}

export function TermsSection({ form, errors }: FormSectionProps) {
  const { t } = useTexts();
  const { terms } = form.offer;
  return (
    <TitledSection title={t('entry.form.terms')}>
      <Panel>
        <AppText variant="small" selectable>
          {terms}
        </AppText>
      </Panel>
      <GuardianField form={form} errors={errors} />
      <FieldAnchor path="agreedToTerms">
        <CheckRow
          label={t('entry.form.agree')}
          checked={form.draft.agreedTerms === terms}
          onChange={(agreed) => form.edit(setShared({ agreedTerms: agreed ? terms : undefined }))}
        />
        <FieldError message={errors.agreedToTerms} />
      </FieldAnchor>
    </TitledSection>
  );
}
