import type { Feed } from '@domain/schemas/feed';
import type { AddressOf, ListItem } from '@/types/api';
import { usePagedQuery } from './useApiQuery';
import { useCachedFeed } from './useFeed';

type SectionRoute = '/races' | '/picks' | '/articles';

/** A section in full. Until its first page comes, and offline, the cached feed's part of it stands in. */
export function useFeedList<R extends SectionRoute>(
  route: R,
  address: AddressOf<'GET', R>,
  fromFeed: ((feed: Feed) => ListItem<R>[]) | undefined,
) {
  const list = usePagedQuery(route, { ...address, holdPrevious: true });
  const { data: feed, dataUpdatedAt } = useCachedFeed();
  if (list.query.data || !feed || !fromFeed) return list;

  const { error, isFetching, refetch } = list.query;
  return { ...list, query: { data: feed, dataUpdatedAt, error, isFetching, refetch }, items: fromFeed(feed) };
}
