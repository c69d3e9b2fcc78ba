import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useWording } from '@/hooks/useSearch';
import { SPACE } from '@/theme';
import { hasBestMatch, sortOf, sortsFor } from '@/utils/search/search';
import { AppText, Column, Icon, RadioOption, Sheet, Tappable } from '../common';
import type { SearchControl } from './OptionChips';

/** Names the present order, and opens a sheet of the others. */
export function SortButton({ search, onChange }: SearchControl) {
  const wording = useWording();
  const { t } = wording;
  const [isChoosing, setChoosing] = useState(false);
  const sorts = sortsFor(search.kind, search).map(({ value, label }) => ({ value, label: label(wording) }));
  const orders = hasBestMatch(search)
    ? [{ value: undefined, label: t('search.bestMatch') }, ...sorts]
    : sorts;
  const chosen = orders.find(({ value }) => value === sortOf(search));
  if (sorts.length === 0 || !chosen) return null;

  function open() {
    Keyboard.dismiss();
    setChoosing(true);
  }

  function choose(sort: string | undefined) {
    setChoosing(false);
    onChange({ sort });
  }

  return (
    <>
      <Tappable
        aria-label={t('search.sortedBy', { order: chosen.label })}
        onPress={open}
        style={styles.button}
      >
        <Icon name="swap-vertical" size={16} />
        <AppText variant="smallBold" style={styles.label}>
          {chosen.label}
        </AppText>
      </Tappable>
      <Sheet visible={isChoosing} title={t('search.sort')} onClose={() => setChoosing(false)}>
        <Column gap="sm" role="radiogroup" aria-label={t('search.sort')}>
          {orders.map(({ value, label }) => (
            <RadioOption
              key={label}
              label={label}
              checked={value === chosen.value}
              onPress={() => choose(value)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    flexShrink: 1,
    paddingRight: SPACE.xs,
  },
  label: { flexShrink: 1 },
});
