import { View } from 'react-native';
import { ChipRow, ChoiceChip, FieldFrame, type FieldTexts } from '../common';

interface ChoiceFieldProps<Value> extends FieldTexts {
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: string | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceField<Value extends string>({
  options,
  labelOf,
  value,
  onChange,
  ...texts
}: ChoiceFieldProps<Value>) {
  return (
    <FieldFrame {...texts}>
      <View role="radiogroup" aria-label={texts.label}>
        <ChipRow wrap>
          {options.map((option) => (
            <ChoiceChip
              key={option}
              role="radio"
              label={labelOf(option)}
              selected={option === value}
              onPress={() => onChange(option)}
            />
          ))}
        </ChipRow>
      </View>
    </FieldFrame>
  );
}
