import { infiniteQueryOptions, queryOptions, type QueryKey } from '@tanstack/react-query';
import type { PageOf } from '@domain/schemas/common';
import type {
  AddressOf,
  ApiRoute,
  LastArgument,
  ListItem,
  ListPage,
  ListRoute,
  ReplyOf,
  RouteFor,
} from '@/types/api';
import { callApiForText, isMemberRoute, type ApiAddress } from './api';
import { jsonOf } from './http';
import { queryClient } from './queryCache';
import type { Keeping } from './storedQueries';

export interface QueryChoices {
  keep?: Keeping;
  quiet?: boolean;
}

type ApiQuery = ApiAddress & QueryChoices;
type QueryArgument<R extends ApiRoute> = LastArgument<AddressOf<'GET', R> & QueryChoices>;

const LARGEST_PAGE = 100;

/** Without an address it is the prefix of all the route's keys. */
export const apiKey = (route: ApiRoute, address?: ApiAddress): QueryKey => [
  isMemberRoute(route) ? 'member' : 'device',
  route,
  ...(address ? [{ params: address.params ?? {}, query: address.query ?? {} }] : []),
];

export const keptAs = (keep: Keeping | undefined) => keep && { meta: { keep }, gcTime: Infinity };

const fetchJson = async <Reply>(route: ApiRoute, call: ApiQuery) =>
  jsonOf<Reply>(await callApiForText('GET', route, call));

export function apiQuery<R extends RouteFor<'GET'>>(route: R, ...[options]: QueryArgument<R>) {
  const { keep, ...call } = (options ?? {}) as ApiQuery;
  return queryOptions({
    queryKey: apiKey(route, call),
    queryFn: () => fetchJson<ReplyOf<'GET', R>>(route, call),
    ...keptAs(keep),
  });
}

const fetchPage = <Page>(route: ApiRoute, call: ApiQuery, cursor: string | null) =>
  fetchJson<Page>(route, { ...call, query: { ...call.query, cursor: cursor ?? undefined } });

/** A list read a page at a time. */
export const pagedQuery = <R extends ListRoute>(route: R, call: ApiQuery) =>
  infiniteQueryOptions({
    queryKey: [...apiKey(route, call), 'paged'],
    queryFn: ({ pageParam }) => fetchPage<ListPage<R>>(route, call, pageParam),
    // Not undefined, which a kept list would read back as null.
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });

/** Every page of a list as one array, for a member's own lists. */
export function wholeListQuery<R extends ListRoute>(route: R, ...[options]: QueryArgument<R>) {
  const { keep, ...call } = (options ?? {}) as ApiQuery;
  return queryOptions({
    queryKey: [...apiKey(route, call), 'whole'] as QueryKey,
    async queryFn() {
      const inLargePages = { ...call, query: { ...call.query, limit: LARGEST_PAGE } };
      const items: ListItem<R>[] = [];
      let cursor: string | null = null;
      do {
        const page: PageOf<ListItem<R>> = await fetchPage(route, inLargePages, cursor);
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
    ...keptAs(keep),
  });
}

/** Fetches these routes again wherever they are on screen, and elsewhere when next shown. */
export const refreshRoutes = (...routes: ApiRoute[]) =>
  Promise.all(routes.map((route) => queryClient.invalidateQueries({ queryKey: apiKey(route) })));
