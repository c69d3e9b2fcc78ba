import type { UseQueryOptions } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { apiQuery, refreshRoutes } from '@/services/apiQueries';
import { cachedListing, type ListingKind } from '@/services/cachedListings';
import { forgetStoredReply } from '@/services/storedQueries';
import type { ReplyOf } from '@/types/api';
import { isDefiniteRefusal } from '@/types/callError';
import { useApiQuery } from './useApiQuery';

type DetailOf<Kind extends ListingKind> = ReplyOf<'GET', `/${Kind}/{id}`>;

export const detailQuery = <Kind extends ListingKind>(kind: Kind, id: string) =>
  apiQuery<`/${ListingKind}/{id}`>(`/${kind}/{id}`, { params: { id }, keep: 'recent' }) as UseQueryOptions<
    DetailOf<Kind>
  >;

/**
 * A listing's detail, for `QueryView`. Until it comes, and offline, the row that led here stands in, with `blanks`
 * (a constant) for what only the detail has. A listing that has been withdrawn is not shown from the cache, and the lists
 * that led to it are fetched again.
 */
export function useListingDetail<Kind extends ListingKind>(
  kind: Kind,
  id: string,
  blanks: Partial<DetailOf<Kind>>,
) {
  const { data, dataUpdatedAt, error, isFetching, refetch } = useApiQuery({
    ...detailQuery(kind, id),
    refetchOnMount: 'always',
  });
  const isWithdrawn = isDefiniteRefusal(error);
  useEffect(() => {
    if (!isWithdrawn) return;
    forgetStoredReply(detailQuery(kind, id).queryKey);
    void refreshRoutes('/feed', '/me/clips', '/me/event-clips', '/me/followed-events', `/${kind}`);
  }, [isWithdrawn, kind, id]);

  const isPartial = data === undefined;
  const row = useMemo(() => {
    const found = isPartial ? cachedListing(kind, id) : undefined;
    return (
      found && { data: { ...blanks, ...found.item } as DetailOf<Kind>, dataUpdatedAt: found.dataUpdatedAt }
    );
  }, [isPartial, kind, id, blanks]);

  const shown = row ?? { data, dataUpdatedAt };
  return {
    ...shown,
    ...(isWithdrawn && { data: undefined }),
    isPartial,
    error,
    isFetching,
    refetch,
  };
}
