import { View } from 'react-native';
import { useWording } from '@/hooks/useSearch';
import { usePreferences } from '@/stores/preferences';
import { useKeptSearches } from '@/stores/searches';
import { filterTitle, isSet, type Filter, type FilterOption } from '@/utils/search/filter';
import { SEARCH_FORMS } from '@/utils/search/searchForms';
import { activeChips } from '@/utils/search/search';
import { ChipRow, ChoiceChip, RemovableChip } from '../common';
import type { SearchControl } from './OptionChips';

interface FilterChipsProps extends SearchControl {
  onOpenFilter: (filter: Filter) => void;
  onOpenSaved: () => void;
}

/** The commonest filters that are still off, and under them those that are on. */
export function FilterChips({ search, onChange, onOpenFilter, onOpenSaved }: FilterChipsProps) {
  const wording = useWording();
  const hasSaved = useKeptSearches(({ saved }) => saved.length > 0);
  const hasPace = usePreferences(({ paceSecPerKm }) => paceSecPerKm !== null);

  function quickChip(quick: Filter | FilterOption) {
    if (!('control' in quick)) {
      const label = quick.label(wording);
      const turnOn = () => onChange(quick.toggle(search));
      return !quick.isOn(search) && <ChoiceChip key={label} icon="add" label={label} onPress={turnOn} />;
    }
    if (quick.control === 'pace' && (hasPace || isSet(quick, search))) return quickChip(quick.option);
    const title = filterTitle(quick.name)(wording);
    return <ChoiceChip key={title} icon="chevron-down" label={title} onPress={() => onOpenFilter(quick)} />;
  }

  return (
    <View>
      <ChipRow>
        {hasSaved && <ChoiceChip icon="star" label={wording.t('search.saved')} onPress={onOpenSaved} />}
        {SEARCH_FORMS[search.kind].quick.map(quickChip)}
      </ChipRow>
      <ChipRow wrap>
        {activeChips(search, wording).map(({ label, removal }) => (
          <RemovableChip key={label} label={label} onRemove={() => onChange(removal)} />
        ))}
      </ChipRow>
    </View>
  );
}
