import { useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useTexts } from '@/i18n';
import { CORNER, SPACE } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type UncontrolledInputProps } from './InputBox';

interface SearchFieldProps extends Omit<UncontrolledInputProps, 'defaultValue' | 'ref'> {
  label: string;
  /** The input stays uncontrolled. Its text is replaced only when this changes to something that was not typed. */
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, text, onChangeText, ...input }: SearchFieldProps) {
  const { t } = useTexts();
  const inputRef = useRef<TextInput>(null);
  const [{ given, typed, replacements }, setField] = useState({ given: text, typed: text, replacements: 0 });

  if (text !== given) {
    const isEcho = text.trim() === typed.trim();
    setField({ given: text, typed: isEcho ? typed : text, replacements: replacements + (isEcho ? 0 : 1) });
  }

  function type(next: string) {
    setField((field) => ({ ...field, typed: next }));
    onChangeText(next);
  }

  function clear() {
    inputRef.current?.clear();
    inputRef.current?.focus();
    type('');
  }

  return (
    <InputBox
      key={replacements}
      ref={inputRef}
      role="searchbox"
      aria-label={label}
      defaultValue={typed}
      onChangeText={type}
      enterKeyHint="search"
      autoCapitalize="none"
      leading={<Icon name="search" color="textSecond" />}
      trailing={
        typed !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecond"
            size="small"
            label={t('common.clear', { name: label })}
            onPress={clear}
          />
        )
      }
      style={styles.box}
      {...input}
    />
  );
}

const styles = StyleSheet.create({ box: { borderRadius: CORNER.card, gap: SPACE.sm } });
