import { View } from 'react-native';
import { useTexts } from '@/i18n';
import { INPUT_TYPE, SPACE, TAP_TARGET, useAppTheme } from '@/theme';
import { useFieldStyles } from './FieldFrame';
import { IconButton } from './IconButton';
import type { PickerBoxProps } from './pickerProps';

export function PickerBox({ mode, label, value, onChange, invalid }: PickerBoxProps) {
  const { t } = useTexts();
  const { colors, scheme } = useAppTheme();
  const field = useFieldStyles();
  return (
    <View style={[field.box, invalid && field.invalid]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        // Without a maximum, browsers take years of six digits.
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: TAP_TARGET,
          padding: 0,
          marginRight: value ? 0 : SPACE.md,
          border: 0,
          background: 'none',
          ...INPUT_TYPE,
          color: value ? colors.text : colors.textSecond,
          colorScheme: scheme,
        }}
      />
      {!!value && (
        <IconButton
          icon="close-circle"
          color="textSecond"
          size="small"
          label={t('common.clear', { name: label })}
          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
}
