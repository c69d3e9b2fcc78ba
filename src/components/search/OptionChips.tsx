import { useWording } from '@/hooks/useSearch';
import type { Criteria, FilterOption } from '@/utils/search/filter';
import type { Search } from '@/utils/search/search';
import { ChipRow, ChoiceChip } from '../common';

/** What every control of a search takes. */
export interface SearchControl {
  search: Search;
  onChange: (changes: Criteria) => void;
}

export function OptionChips({ options, search, onChange }: SearchControl & { options: FilterOption[] }) {
  const wording = useWording();
  return (
    <ChipRow wrap>
      {options.map((option, index) => (
        <ChoiceChip
          key={index}
          label={option.label(wording)}
          selected={option.isOn(search)}
          onPress={() => onChange(option.toggle(search))}
        />
      ))}
    </ChipRow>
  );
}
