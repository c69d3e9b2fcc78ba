import { FieldFrame, RadioChips, type FieldTexts, type RadioChipsProps } from '../common';

export function ChoiceField<Value>({ error, hint, ...chips }: FieldTexts & RadioChipsProps<Value>) {
  return (
    <FieldFrame label={chips.label} error={error} hint={hint}>
      <RadioChips wrap {...chips} />
    </FieldFrame>
  );
}
