import { SEARCH_KINDS, type SearchKind } from '@domain/vocabulary';
import { useState } from 'react';
import { View } from 'react-native';
import { useTypedKeyword } from '@/hooks/useSearch';
import { useTexts } from '@/i18n';
import { rememberKeyword } from '@/stores/searches';
import { CORNER, SPACE, themedStyles } from '@/theme';
import { AppText, Grow, Icon, Inline, SearchField, Segments, Tappable } from '../common';
import type { SearchControl } from './OptionChips';
import { RecentKeywords } from './RecentKeywords';

interface SearchBarProps extends SearchControl {
  /** The search that the typing is about to lead to. */
  onLikely: SearchControl['onChange'];
  filterCount: number;
  onSwitch: (kind: SearchKind) => void;
  onOpenFilters: () => void;
}

export function SearchBar({
  search,
  onChange,
  onLikely,
  filterCount,
  onSwitch,
  onOpenFilters,
}: SearchBarProps) {
  const { t } = useTexts();
  const keyword = useTypedKeyword(
    search.q ?? '',
    (q) => onChange({ q }),
    (q) => onLikely({ ...search, q }),
  );
  // Not tied to the focus itself: in a browser the field loses that just before a chip is pressed.
  const [focusedOn, setFocusedOn] = useState<string>();
  const filtersKey = JSON.stringify({ ...search, q: undefined });

  return (
    <>
      <Inline>
        <Grow>
          <SearchField
            label={t('search.keyword')}
            placeholder={t(`search.placeholder.${search.kind}`)}
            text={keyword.text}
            onChangeText={keyword.type}
            onFocus={() => setFocusedOn(filtersKey)}
            onSubmitEditing={() => rememberKeyword(keyword.send())}
          />
        </Grow>
        <FilterButton count={filterCount} onPress={onOpenFilters} />
      </Inline>
      {focusedOn === filtersKey && keyword.text === '' && (
        <RecentKeywords onChoose={(q) => onChange({ q })} />
      )}
      <Segments
        label={t('search.whatToSearch')}
        options={SEARCH_KINDS.map((kind) => ({ value: kind, label: t(`common.searchKind.${kind}`) }))}
        value={search.kind}
        onChange={onSwitch}
      />
    </>
  );
}

function FilterButton({ count, onPress }: { count: number; onPress: () => void }) {
  const { t } = useTexts();
  const styles = useStyles();
  return (
    <Tappable
      aria-label={count > 0 ? t('search.filtersSet', { count }) : t('search.filters')}
      onPress={onPress}
      style={[styles.button, count > 0 && styles.inUse]}
    >
      <Icon name="options" size={22} color={count > 0 ? 'brandText' : 'text'} />
      {count > 0 && (
        <View style={styles.badge}>
          <AppText variant="captionBold" color="onBrand">
            {count}
          </AppText>
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  button: {
    position: 'relative',
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.card,
    backgroundColor: colors.fill,
  },
  inUse: { borderWidth: 1, borderColor: colors.brand, backgroundColor: tones.brand.tint },
  badge: {
    position: 'absolute',
    top: -SPACE.xs,
    right: -SPACE.xs,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: colors.brand,
  },
}));
