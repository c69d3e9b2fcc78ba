import { View } from 'react-native';
import { useWording } from '@/hooks/useSearch';
import { CORNER, SPACE, themedStyles } from '@/theme';
import { KINDS } from '@/utils/search/kinds';
import { sortOf } from '@/utils/search/search';
import { AppText, Rail, Tappable } from '../common';
import type { SearchControl } from './OptionChips';

/** Quieter than the filters' chips, so that the two rows are not taken for one another. */
export function SortChips({ search, onChange }: SearchControl) {
  const wording = useWording();
  const styles = useStyles();
  const sorts = KINDS[search.kind].sorts.map(({ value, label }) => ({ value, label: label(wording) }));
  if (sorts.length === 0) return null;

  const bestMatch = { value: undefined, label: wording.t('search.bestMatch') };
  return (
    <View role="radiogroup" aria-label={wording.t('search.sort')}>
      <Rail gap="xs">
        {(search.q ? [bestMatch, ...sorts] : sorts).map(({ value, label }) => {
          const isChosen = value === sortOf(search);
          return (
            <Tappable
              key={label}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange({ sort: value })}
              style={styles.target}
            >
              <View style={[styles.chip, isChosen && styles.chosen]}>
                <AppText
                  variant={isChosen ? 'smallBold' : 'small'}
                  color={isChosen ? 'background' : 'textSecond'}
                >
                  {label}
                </AppText>
              </View>
            </Tappable>
          );
        })}
      </Rail>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { justifyContent: 'center' },
  chip: { paddingHorizontal: SPACE.md, paddingVertical: 5, borderRadius: CORNER.pill },
  chosen: { backgroundColor: colors.text },
}));
