import { View } from 'react-native';
import { ChipRow, ChoiceChip } from './Chips';

export interface RadioChipsProps<Value> {
  /** Spoken, not shown. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  wrap?: boolean;
}

export function RadioChips<Value>({ label, options, value, onChange, wrap }: RadioChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow wrap={wrap}>
        {options.map((option, index) => (
          <ChoiceChip
            key={index}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
