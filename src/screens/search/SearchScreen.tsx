import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { ScreenFrame } from '@/components/common';
import { FilterChips } from '@/components/search/FilterChips';
import { FilterSheet } from '@/components/search/FilterSheet';
import { ResultList } from '@/components/search/ResultList';
import { SavedSearchesSheet } from '@/components/search/SavedSearchesSheet';
import { SearchBar } from '@/components/search/SearchBar';
import { useSeeingSaved } from '@/hooks/useHomeSearches';
import { useSearch } from '@/hooks/useSearch';
import { useSearchResults } from '@/hooks/useSearchResults';
import { useUnderstoodSearch } from '@/hooks/useUnderstoodSearch';
import type { ScreenProps } from '@/types/navigation';
import type { Filter } from '@/utils/search/filter';
import { filtersSetIn } from '@/utils/search/search';
import { SEARCH_FORMS } from '@/utils/search/searchForms';

type OpenSheet = 'all filters' | 'saved searches' | Filter;

export function SearchScreen(props: ScreenProps<'Search'>) {
  const { search, foresee, show, change, switchTo } = useSearch(props);
  const results = useSearchResults(search);
  useSeeingSaved(search, useIsFocused());
  const control = useUnderstoodSearch(search, results, change);
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = () => setSheet(undefined);

  const open = useCallback((next: OpenSheet) => {
    Keyboard.dismiss();
    setSheet(next);
  }, []);

  const filterCount = filtersSetIn(control.search).length;
  // Each page of results renders this screen again, in the middle of a scroll. These two stay as they are.
  const bar = useMemo(
    () => (
      <SearchBar
        search={search}
        onChange={change}
        onLikely={foresee}
        filterCount={filterCount}
        onSwitch={switchTo}
        onOpenFilters={() => open('all filters')}
      />
    ),
    [search, change, foresee, filterCount, switchTo, open],
  );
  const chips = useMemo(
    () => <FilterChips {...control} onOpenFilter={open} onOpenSaved={() => open('saved searches')} />,
    [control, open],
  );

  return (
    <ScreenFrame headerless scrolls={false} top={bar}>
      <ResultList
        {...control}
        asTyped={{ search, onChange: change }}
        results={results}
        chips={chips}
        onShow={show}
        onOpenFilter={open}
      />
      {sheet === 'saved searches' && <SavedSearchesSheet onChoose={show} onClose={close} />}
      {sheet && sheet !== 'saved searches' && (
        <FilterSheet
          {...control}
          filters={sheet === 'all filters' ? SEARCH_FORMS[search.kind].filters : [sheet]}
          results={results}
          onClose={close}
        />
      )}
    </ScreenFrame>
  );
}
