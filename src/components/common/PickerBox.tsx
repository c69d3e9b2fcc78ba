import { tokyoDate } from '@domain/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { SPACE } from '@/theme';
import { AppText } from './AppText';
import { useFieldStyles } from './FieldFrame';
import { IconButton } from './IconButton';
import type { PickerBoxProps } from './pickerProps';
import { PillButton } from './PillButton';
import { Tappable } from './Tappable';

// The picker gets no zone and no bounds, which together crash iOS. It only carries the digits of a wall clock,
// at an hour and on a day that daylight saving never skips.
const MODES = {
  date: { pattern: 'YYYY-MM-DD', toDate: (date: string) => dayjs(`${date}T12:00`).toDate() },
  time: { pattern: 'HH:mm', toDate: (time: string) => dayjs(`2020-01-15T${time}`).toDate() },
};

export function PickerBox({ mode, label, value, onChange, startAt, placeholder, invalid }: PickerBoxProps) {
  const { t, language } = useTexts();
  const format = useFormats();
  const field = useFieldStyles();
  const today = useClock(tokyoDate);
  const [wheelsShown, setWheelsShown] = useState(false);

  const current = value ?? startAt ?? (mode === 'date' ? today : '09:00');
  const picker = {
    mode,
    value: MODES[mode].toDate(current),
    onValueChange: (_event: unknown, picked: Date) => onChange(dayjs(picked).format(MODES[mode].pattern)),
  };

  function open() {
    Keyboard.dismiss();
    // Android's picker opens twice when it is rendered as a component.
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...picker, is24Hour: true });
    else setWheelsShown(!wheelsShown);
  }

  function acceptWheels() {
    onChange(current);
    setWheelsShown(false);
  }

  const shown = value ? (mode === 'date' ? format.date(value) : value) : (placeholder ?? t('common.notSet'));
  return (
    <View>
      <View style={[field.box, wheelsShown && field.focused, invalid && field.invalid]}>
        <Tappable aria-label={label} aria-valuetext={shown} onPress={open} style={styles.value}>
          <AppText color={value ? 'text' : 'textSecond'}>{shown}</AppText>
        </Tappable>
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
      {wheelsShown && (
        <>
          <DateTimePicker {...picker} display="spinner" locale={language === 'ja' ? 'ja-JP' : 'en-GB'} />
          <PillButton kind="quiet" label={t('common.done')} onPress={acceptWheels} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, justifyContent: 'center', paddingRight: SPACE.sm } });
