import { useInfiniteQuery, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ApiAddress } from '@/services/api';
import { keptAs, pagedQuery, type QueryChoices } from '@/services/apiQueries';
import { useSession } from '@/stores/session';
import type { AddressOf, ListItem, ListRoute } from '@/types/api';

/** Also re-renders when the member changes, which lets go of the last one's data. */
function useMayAsk(queryKey: readonly unknown[]): boolean {
  return Boolean(useSession(({ member }) => queryKey[0] !== 'member' || member?.id));
}

/** `useQuery` for the options of `apiQuery` or `wholeListQuery`. A member's route waits while a guest is in. */
export function useApiQuery<Reply, Selected = Reply>(options: UseQueryOptions<Reply, Error, Selected>) {
  const mayAsk = useMayAsk(options.queryKey);
  return useQuery({ ...options, enabled: mayAsk && options.enabled });
}

interface PagingChoices extends QueryChoices {
  enabled?: boolean;
  /** Shows the last address's results until the new ones come, as while typing a keyword. */
  holdPrevious?: boolean;
}

/** A list read a page at a time. `firstPage` has what only the first carries, such as `total`. */
export function usePagedQuery<R extends ListRoute>(route: R, options: AddressOf<'GET', R> & PagingChoices) {
  const { enabled = true, holdPrevious, keep, ...call } = options as ApiAddress & PagingChoices;
  const paged = pagedQuery(route, call);
  const query = useInfiniteQuery({
    ...paged,
    enabled: useMayAsk(paged.queryKey) && enabled,
    placeholderData: (previous, previousQuery) =>
      holdPrevious && previousQuery?.queryKey[1] === route ? previous : undefined,
    ...keptAs(keep),
  });

  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items as ListItem<R>[]) ?? [], [pages]);
  return { query, items, firstPage: pages?.[0] };
}
