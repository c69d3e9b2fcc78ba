import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useWording } from '@/hooks/useSearch';
import type { Listing, SearchResults } from '@/hooks/useSearchResults';
import { openScreen } from '@/services/navigation';
import { rememberKeyword } from '@/stores/searches';
import type { Filter } from '@/utils/search/filter';
import type { Search } from '@/utils/search/search';
import { NoticeBanner } from '../common';
import type { ListHandle } from '../common/longListProps';
import { PagedList } from '../common/PagedList';
import { RESULT_VIEWS } from './resultViews';
import { NoMatches } from './NoMatches';
import type { SearchControl } from './OptionChips';
import { AroundNote, UnknownNote } from './ResultNotes';
import { ResultsHead } from './ResultsHead';

interface ResultListProps extends SearchControl {
  /** The search with its typed conditions still in the keyword. */
  asTyped: SearchControl;
  results: SearchResults;
  /** Stands first, and scrolls with the results. */
  chips: ReactNode;
  onShow: (search: Search) => void;
  onOpenFilter: (filter: Filter) => void;
}

export function ResultList({ asTyped, results, chips, onShow, onOpenFilter, ...control }: ResultListProps) {
  const wording = useWording();
  const { search } = control;
  const { query, items, firstPage, answered, problem, isCatchingUp } = results;
  const view = RESULT_VIEWS[search.kind];

  const { hasNextPage } = query;
  const rows = useMemo(
    () => view.arrange?.(items, answered, hasNextPage) ?? items,
    [view, items, answered, hasNextPage],
  );

  const list = useRef<ListHandle>(null);
  const searchKey = JSON.stringify(asTyped.search);
  useEffect(() => list.current?.scrollToTop(), [searchKey]);

  const renderItem = useCallback(
    (item: Listing) => {
      const open = () => {
        rememberKeyword(answered.q);
        openScreen(...view.detailOf(item));
      };
      return view.row(item, open, answered);
    },
    [view, answered],
  );

  const groupOf = useCallback(
    (item: Listing) => view.headingOf?.(item, answered, wording) ?? '',
    [view, answered, wording],
  );

  const refusal = problem && (
    <NoticeBanner
      tone="error"
      message={problem.message}
      action={{ label: wording.t('search.fixRange'), onPress: () => onOpenFilter(problem.filter) }}
    />
  );

  return (
    <PagedList
      key={search.kind}
      listRef={list}
      query={problem ? { ...query, hasNextPage: false, refetch: () => undefined } : query}
      items={problem ? [] : rows}
      keyOf={view.keyOf}
      renderItem={renderItem}
      groupOf={groupOf}
      header={
        <>
          {chips}
          {view.lead?.({ ...control, page: firstPage })}
          {!problem && (
            <ResultsHead
              {...control}
              typed={asTyped.search}
              firstPage={firstPage}
              answered={answered}
              isCatchingUp={isCatchingUp}
              hasSamples={items.some(({ isSample }) => isSample)}
            />
          )}
          {!problem && firstPage && <AroundNote page={firstPage} {...asTyped} />}
          {!problem && firstPage && <UnknownNote page={firstPage} onChange={control.onChange} />}
        </>
      }
      skeleton={refusal}
      empty={
        refusal ?? (
          <NoMatches
            search={isCatchingUp ? answered : search}
            typed={answered.q}
            page={firstPage}
            onChange={control.onChange}
            onShow={onShow}
          />
        )
      }
    />
  );
}
