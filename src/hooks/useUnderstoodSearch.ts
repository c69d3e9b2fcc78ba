import { useMemo } from 'react';
import { searchFrom } from '@/stores/searches';
import type { Criteria } from '@/utils/search/filter';
import { asMonth } from '@/utils/search/months';
import { nearCriteria } from '@/utils/search/nearFilter';
import { filtersSetIn, type Search } from '@/utils/search/search';
import { useWording } from './useSearch';
import type { SearchResults } from './useSearchResults';

/**
 * The search with its typed conditions as filters, for the chips and the sheet. They stay words in the keyword field,
 * so that a saved 来月 is next month for ever, until one of them is changed: then all become filters like any other.
 */
export function useUnderstoodSearch(
  search: Search,
  { firstPage, answered }: SearchResults,
  onChange: (changes: Criteria) => void,
) {
  const { today } = useWording();
  return useMemo(() => {
    const understood = (search.q && firstPage?.understood) || {};
    if (Object.keys(understood).length === 0) return { search, onChange };

    const [place] = (understood.near && firstPage?.around?.places) || [];
    const typed = searchFrom({
      kind: search.kind,
      ...understood,
      ...asMonth(understood, today),
      ...(place && nearCriteria(place)),
    });
    const whole = searchFrom({ ...typed, ...search, q: typed.q });
    const typedParams = ['q', ...filtersSetIn(typed).flatMap(({ params }) => params)];

    function change(changes: Criteria) {
      const touchesTyped = changes.sort === 'near' || typedParams.some((param) => param in changes);
      // Until the reply comes, what was understood is of the keyword before this one.
      onChange(touchesTyped && answered.q === search.q ? { ...whole, q: whole.q, ...changes } : changes);
    }
    return { search: whole, onChange: change };
  }, [search, firstPage, answered.q, today, onChange]);
}
