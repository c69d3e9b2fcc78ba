import { useMemo } from 'react';
import { apiQuery } from '@/services/apiQueries';
import { cachedListing, type ListingKind } from '@/services/cachedListings';
import { isDefiniteRefusal } from '@/types/callError';
import { useApiQuery } from './useApiQuery';

export const detailQuery = <Detail>(kind: ListingKind, id: string) =>
  apiQuery<Detail>(`/${kind}/{id}`, { params: { id }, keep: 'recent' });

/**
 * A listing's detail, for `QueryView`. Until it comes, and offline, the row that led here stands in, with `blanks`
 * (a constant) for what only the detail has. A listing that has been withdrawn is not shown from the cache.
 */
export function useListingDetail<Detail>(kind: ListingKind, id: string, blanks: Partial<Detail>) {
  const { data, dataUpdatedAt, error, isFetching, refetch } = useApiQuery({
    ...detailQuery<Detail>(kind, id),
    refetchOnMount: 'always',
  });
  const isPartial = data === undefined;
  const row = useMemo(() => {
    const found = isPartial ? cachedListing(kind, id) : undefined;
    return found && { data: { ...blanks, ...found.item } as Detail, dataUpdatedAt: found.dataUpdatedAt };
  }, [isPartial, kind, id, blanks]);

  const shown = row ?? { data, dataUpdatedAt };
  return {
    ...shown,
    ...(isDefiniteRefusal(error) && { data: undefined }),
    isPartial,
    error,
    isFetching,
    refetch,
  };
}
