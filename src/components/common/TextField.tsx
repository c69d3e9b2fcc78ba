import { StyleSheet } from 'react-native';
import { SPACE } from '@/theme';
import { AppText } from './AppText';
import { FieldFrame, type FieldTexts } from './FieldFrame';
import { InputBox, type UncontrolledInputProps } from './InputBox';

export function InputUnit({ children }: { children: string }) {
  return (
    <AppText variant="small" color="textSecond" style={styles.unit}>
      {children}
    </AppText>
  );
}

export function TextField({
  label,
  hint,
  error,
  unit,
  ...input
}: FieldTexts & UncontrolledInputProps & { unit?: string }) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox
        aria-label={label}
        invalid={!!error}
        trailing={unit ? <InputUnit>{unit}</InputUnit> : null}
        {...input}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: SPACE.lg } });
