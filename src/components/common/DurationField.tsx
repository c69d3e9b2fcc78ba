import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { sixtieths, typedSixtieths } from '@domain/figures';
import { useTexts } from '@/i18n';
import { FieldFrame, type FieldTexts } from './FieldFrame';
import { InputBox } from './InputBox';
import { Inline } from './Layout';
import { InputUnit } from './TextField';

const UNITS = { 'h:mm': ['hours', 'minutes'], 'm:ss': ['minutes', 'seconds'] } as const;

interface DurationFieldProps extends FieldTexts {
  /** The value is in minutes for h:mm and in seconds for m:ss. */
  units: keyof typeof UNITS;
  defaultValue?: number | null;
  /** Null while the fields are empty or do not make a time. */
  onChange: (value: number | null) => void;
}

/** Two fields, because the number pad has no colon. */
export function DurationField({ units, defaultValue, onChange, label, hint, error }: DurationFieldProps) {
  const { t } = useTexts();
  const [parts, setParts] = useState(
    typeof defaultValue === 'number' ? sixtieths(defaultValue).split(':') : ['', ''],
  );

  function type(index: number, text: string) {
    const next = parts.map((part, position) => (position === index ? text : part));
    setParts(next);
    onChange(typedSixtieths(next));
  }

  const isUnreadable = parts.join('').trim() !== '' && typedSixtieths(parts) === null;
  const message = isUnreadable ? t('common.unreadableTime', { unit: t(`common.${UNITS[units][1]}`) }) : error;
  return (
    <FieldFrame label={label} hint={hint} error={message}>
      <Inline>
        {UNITS[units].map((unit, index) => (
          <InputBox
            key={unit}
            aria-label={t('common.partOf', { label, unit: t(`common.${unit}`) })}
            inputMode="numeric"
            selectTextOnFocus
            defaultValue={parts[index]}
            onChangeText={(text) => type(index, text)}
            invalid={!!message}
            trailing={<InputUnit>{t(`common.${unit}`)}</InputUnit>}
            style={styles.part}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ part: { flex: 1 } });
