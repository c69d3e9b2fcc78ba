import { FieldFrame, type FieldTexts } from './FieldFrame';
import { PickerBox } from './PickerBox';
import type { PickerBoxProps } from './pickerProps';

type PickerFieldProps = FieldTexts & Omit<PickerBoxProps, 'mode' | 'invalid'>;

function PickerField({ hint, error, ...picker }: PickerFieldProps & Pick<PickerBoxProps, 'mode'>) {
  return (
    <FieldFrame label={picker.label} hint={hint} error={error}>
      <PickerBox {...picker} invalid={!!error} />
    </FieldFrame>
  );
}

/** Give it the full width: on iOS its wheels open below it. */
export const DateField = (props: PickerFieldProps) => <PickerField mode="date" {...props} />;

export const TimeField = (props: PickerFieldProps) => <PickerField mode="time" {...props} />;
