import { Fragment, useState } from 'react';
import { useWording } from '@/hooks/useSearch';
import type { SearchResults } from '@/hooks/useSearchResults';
import { filterTitle, without, type Filter } from '@/utils/search/filter';
import { countLabel } from '@/utils/search/search';
import { FieldError, PillButton, Rule, Sheet } from '../common';
import { FilterControl } from './FilterControl';
import type { SearchControl } from './OptionChips';

interface FilterSheetProps extends SearchControl {
  /** All of a kind's filters, or just one. */
  filters: Filter[];
  results: SearchResults;
  onClose: () => void;
}

/** Each change applies at once, so the button's count is the list's own and closing the sheet loses nothing. */
export function FilterSheet({ filters, results, onClose, ...control }: FilterSheetProps) {
  const wording = useWording();
  const { t } = wording;
  const [resets, setResets] = useState(0);
  const only = filters.length === 1 ? filters[0] : undefined;
  const { problem } = results;
  const total = problem || results.isCatchingUp ? undefined : results.firstPage?.total;

  function reset() {
    control.onChange(without(filters.flatMap(({ params }) => params)));
    setResets(resets + 1);
  }

  function buttonLabel() {
    if (results.isCatchingUp && !problem) return t('search.counting');
    if (total === undefined) return t('search.showResults');
    if (total === 0) return t('search.showNone');
    return t('search.showCount', { results: countLabel(control.search.kind, total, wording) });
  }

  return (
    <Sheet
      visible
      title={only ? filterTitle(only.name)(wording) : t('search.filters')}
      onClose={onClose}
      action={{ label: t('search.reset'), onPress: reset }}
      footer={
        <>
          {problem && problem.filter !== only && (
            <FieldError
              message={t('search.checkRange', { name: filterTitle(problem.filter.name)(wording) })}
            />
          )}
          <PillButton
            kind={total === 0 ? 'secondary' : 'primary'}
            label={buttonLabel()}
            disabled={!!problem}
            onPress={onClose}
          />
        </>
      }
    >
      {filters.map((filter, index) => (
        <Fragment key={`${filter.name}:${resets}`}>
          {index > 0 && <Rule />}
          <FilterControl filter={filter} alone={!!only} {...control} />
        </Fragment>
      ))}
    </Sheet>
  );
}
