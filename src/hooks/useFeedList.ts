import type { PageOf } from '@domain/schemas/common';
import type { Feed } from '@domain/schemas/feed';
import type { ApiAddress, ApiRoute } from '@/services/api';
import { usePagedQuery } from './useApiQuery';
import { useCachedFeed } from './useFeed';

/** A section in full. Until its first page comes, and offline, the cached feed's part of it stands in. */
export function useFeedList<Page extends PageOf<unknown>>(
  route: ApiRoute,
  query: ApiAddress['query'],
  fromFeed: ((feed: Feed) => Page['items']) | undefined,
) {
  const list = usePagedQuery<Page>(route, { query, holdPrevious: true });
  const { data: feed, dataUpdatedAt } = useCachedFeed();
  if (list.query.data || !feed || !fromFeed) return list;

  const { error, isFetching, refetch } = list.query;
  return { ...list, query: { data: feed, dataUpdatedAt, error, isFetching, refetch }, items: fromFeed(feed) };
}
