import { FieldFrame, type FieldTexts } from '../common';
import { RadioChips, type RadioChipsProps } from '../common/RadioChips';

export function ChoiceField<Value>({ error, hint, ...chips }: FieldTexts & RadioChipsProps<Value>) {
  return (
    <FieldFrame label={chips.label} error={error} hint={hint}>
      <RadioChips wrap {...chips} />
    </FieldFrame>
  );
}
