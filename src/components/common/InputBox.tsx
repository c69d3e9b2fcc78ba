import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { INPUT_TYPE, MAX_TEXT_GROWTH, SPACE, themedStyles, useAppTheme } from '@/theme';
import { useFieldStyles } from './FieldFrame';

/** No `value` and no `maxLength`: either breaks Japanese composition on iOS. */
export interface UncontrolledInputProps extends Omit<TextInputProps, 'value' | 'maxLength' | 'style'> {
  ref?: Ref<TextInput>;
}

interface InputBoxProps extends UncontrolledInputProps {
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** `defaultValue` is read once. To replace the text, give the field a new `key`. */
export function InputBox({
  invalid,
  leading,
  trailing,
  style,
  defaultValue,
  onFocus,
  onBlur,
  ...input
}: InputBoxProps) {
  const { colors, scheme } = useAppTheme();
  const field = useFieldStyles();
  const styles = useStyles();
  const [initialText] = useState(defaultValue);
  const [focused, setFocused] = useState(false);
  return (
    <View style={[field.box, focused && field.focused, invalid && field.invalid, style]}>
      {leading}
      <TextInput
        defaultValue={initialText}
        aria-invalid={invalid}
        placeholderTextColor={colors.textSecond}
        selectionColor={colors.brand}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_TEXT_GROWTH}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={styles.input}
        {...input}
      />
      {trailing}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 45,
    paddingVertical: SPACE.sm,
    paddingLeft: 0,
    paddingRight: SPACE.sm,
    ...INPUT_TYPE,
    includeFontPadding: false,
    color: colors.text,
    // The box shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
