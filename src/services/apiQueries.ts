import { queryOptions, type QueryKey } from '@tanstack/react-query';
import type { PageOf } from '@domain/schemas/common';
import { callApi, isMemberRoute, type ApiAddress, type ApiRoute } from './api';
import { queryClient } from './queryCache';
import type { Keeping } from './storedQueries';

export interface ApiQuery extends ApiAddress {
  keep?: Keeping;
  quiet?: boolean;
}

const LARGEST_PAGE = 100;

/** Without an address it is the prefix of all the route's keys. */
export const apiKey = (route: ApiRoute, address?: ApiAddress): QueryKey => [
  isMemberRoute(route) ? 'member' : 'device',
  route,
  ...(address ? [{ params: address.params ?? {}, query: address.query ?? {} }] : []),
];

export const keptAs = (keep: Keeping | undefined) => keep && { meta: { keep }, gcTime: Infinity };

export const apiQuery = <Reply>(route: ApiRoute, { keep, ...call }: ApiQuery = {}) =>
  queryOptions({
    queryKey: apiKey(route, call),
    queryFn: () => callApi<Reply>('GET', route, call),
    ...keptAs(keep),
  });

export const fetchPage = <Page>(route: ApiRoute, call: ApiQuery, cursor: string | undefined) =>
  callApi<Page>('GET', route, { ...call, query: { ...call.query, cursor } });

/** Every page of a list as one array, for a member's own lists. */
export const wholeListQuery = <Item>(route: ApiRoute, { keep, ...call }: ApiQuery = {}) =>
  queryOptions({
    queryKey: [...apiKey(route, call), 'whole'] as QueryKey,
    async queryFn() {
      const inLargePages = { ...call, query: { ...call.query, limit: LARGEST_PAGE } };
      const items: Item[] = [];
      let cursor: string | undefined;
      do {
        const page = await fetchPage<PageOf<Item>>(route, inLargePages, cursor);
        items.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return items;
    },
    ...keptAs(keep),
  });

/** Fetches these routes again wherever they are on screen, and elsewhere when next shown. */
export const refreshRoutes = (...routes: ApiRoute[]) =>
  Promise.all(routes.map((route) => queryClient.invalidateQueries({ queryKey: apiKey(route) })));
