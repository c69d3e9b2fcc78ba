import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useWording } from '@/hooks/useSearch';
import { SPACE } from '@/theme';
import type { BoundParam, Criteria, RangeFilter, Scale } from '@/utils/search/filter';
import { readOnScale } from '@/utils/search/scales';
import { Column, DateField, FieldError, TextField, TimeField } from '../common';
import { OptionChips, type SearchControl } from './OptionChips';

export function RangeControl({ filter, search, onChange }: SearchControl & { filter: RangeFilter }) {
  const wording = useWording();
  const { scale } = filter;
  // Typed fields are uncontrolled, so a preset fills them by making them anew.
  const [presetsChosen, setPresetsChosen] = useState(0);
  // A date preset shows its days in the fields. Changing one of them keeps the other.
  const resolved = filter.resolve?.(search, wording.today);
  const ends: Criteria = { ...search, ...resolved };

  function choosePreset(changes: Criteria) {
    onChange(changes);
    setPresetsChosen(presetsChosen + 1);
  }

  const needsFullWidth = Platform.OS === 'ios' && !('limits' in scale);
  return (
    <Column gap="sm">
      <OptionChips options={filter.options} search={search} onChange={choosePreset} />
      {filter.optionsOn && (
        <OptionChips options={filter.optionsOn(wording.today)} search={search} onChange={choosePreset} />
      )}
      {filter.fields.length > 0 && (
        <View key={presetsChosen} style={styles.fields}>
          {filter.fields.map((param) => (
            <View
              key={param}
              style={needsFullWidth ? styles.wide : scale.input === 'date' ? styles.date : styles.half}
            >
              <EndField
                param={param}
                scale={scale}
                value={ends[param]}
                onChange={(value) => onChange({ ...resolved, [param]: value })}
              />
            </View>
          ))}
        </View>
      )}
      <FieldError message={filter.problem?.(search, wording)} />
    </Column>
  );
}

interface EndFieldProps {
  param: BoundParam;
  scale: Scale;
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function EndField({ param, scale, value, onChange }: EndFieldProps) {
  const wording = useWording();
  const { t, format } = wording;
  const [isUnreadable, setIsUnreadable] = useState(false);
  const label = t(`search.field.${param}`);

  if (!('limits' in scale)) {
    const Field = scale.input === 'date' ? DateField : TimeField;
    return <Field label={label} value={value} onChange={(picked) => onChange(picked ?? undefined)} />;
  }

  function type(text: string) {
    const typed = readOnScale(scale, text);
    setIsUnreadable(typed === undefined && text.trim() !== '');
    onChange(typed);
  }

  const [least, most] = scale.limits;
  return (
    <TextField
      label={label}
      error={isUnreadable ? t('search.numberBetween', { least, most: format.number(most) }) : null}
      unit={scale.unit?.(wording)}
      placeholder={t('common.notSet')}
      inputMode={scale.input === 'whole' ? 'numeric' : 'decimal'}
      defaultValue={value}
      onChangeText={type}
    />
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  half: { flexGrow: 1, flexBasis: 150 },
  date: { flexGrow: 1, flexBasis: 200 },
  wide: { width: '100%' },
});
