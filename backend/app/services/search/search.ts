// The one search behind races, events, courses, teams and articles.
import type { SearchPage } from '@domain/schemas/search';
import { cursorsFor } from './cursor';
import { candidatesFor, exactMatch, type HasKeywords, type Leading, type Surroundings } from './matching';
import type { Filters } from './narrowing';
import type { Order } from './ranking';
import { countMeeting, narrowed, rankMeeting } from './scanning';

export interface SearchQuery {
  q?: string;
  sort?: string;
  cursor?: string;
  limit: number;
}

interface Searchable<Row> extends HasKeywords {
  ids: readonly string[];
  namesAt(slot: number): string[];
  rowAt(slot: number): Row;
}

/** What the parameters of one kind's search mean at this moment. */
export interface SearchPlan<Row, Query> {
  name: string;
  index: Searchable<Row>;
  /** The most selective and the cheapest first. */
  filters(query: Query): Filters;
  order(query: Query): Order;
  /** The parameters that make up each filter, as the runner sees them. */
  filterParams: (readonly (keyof Query & string)[])[];
  /** Other filters, for figures beside a first page's results. */
  sideFilters?(query: Query): Filters;
  /** Other queries with the same keyword, whose results are counted beside a first page's. */
  sideCounts?(query: Query, total: number): Record<string, Query | undefined>;
}

export interface Found<Row> extends SearchPage<Row> {
  /** The total, on every page. */
  count: number;
  sideCounts: Partial<Record<string, number>>;
  /** On a first page, the listings that meet the keyword and the plan's side filters. */
  sideSlots?: Int32Array;
}

export const isSet = (value: unknown): boolean => value !== undefined && value !== false;

/** The first few of some listings, for a section or a list of related ones. */
export function firstRows<Row extends { id: string }>(
  index: Searchable<Row>,
  {
    slots = index.listedSlots(),
    filters,
    order,
    count,
  }: { slots?: Int32Array; filters: Filters; order: Order; count: number },
): Row[] {
  const { ranked } = rankMeeting(slots, filters, { order, ids: index.ids, count });
  return ranked.map(({ slot }) => index.rowAt(slot));
}

/** How many listings a search with this keyword alone would find, near spellings aside. */
export const exactMatchCount = (
  { index, filters }: Pick<SearchPlan<unknown, SearchQuery>, 'index' | 'filters'>,
  keyword: string,
): number => countMeeting(exactMatch(index, keyword).slots, filters({ limit: 1 }));

function loosenings<Query extends SearchQuery>(
  { index, filters, filterParams }: SearchPlan<unknown, Query>,
  query: Query,
  matches: Int32Array,
) {
  const groups: typeof filterParams = [...filterParams, ['q']];
  return groups
    .map((group) => group.filter((param) => isSet(query[param])))
    .filter((params) => params.length > 0)
    .map((params) => {
      const loosened = { ...query, ...Object.fromEntries(params.map((param) => [param, undefined])) };
      const slots = loosened.q === undefined ? index.listedSlots() : matches;
      return { params, total: countMeeting(slots, filters(loosened)) };
    })
    .filter(({ total }) => total > 0)
    .sort((a, b) => b.total - a.total);
}

export interface SearchOptions {
  secret: string;
  /** The keyword as it was typed, where the query has only a part of it. */
  typed?: string;
  leading?: Leading;
  surroundings?: Surroundings;
}

export function search<Row extends { id: string }, Query extends SearchQuery>(
  plan: SearchPlan<Row, Query>,
  query: Query,
  { secret, typed = query.q, ...leads }: SearchOptions,
): Found<Row> {
  const { index } = plan;
  const keyword = query.q?.trim() || undefined;
  const cursors = cursorsFor(secret, JSON.stringify([plan.name, typed?.trim() || undefined, query.sort]));
  const after = query.cursor ? cursors.read(query.cursor) : undefined;

  const { slots, rank, isApproximate } = candidatesFor(index, keyword, leads);
  const asked = plan.order(query);
  const order: Order = rank && !query.sort ? [rank, asked[0]] : asked;
  const ranking = { order, ids: index.ids, count: query.limit + 1, after };
  const { ranked, total } = rankMeeting(slots, plan.filters(query), ranking);
  const lastShown = ranked.length > query.limit ? ranked[query.limit - 1] : undefined;
  const sides = Object.entries(after ? {} : (plan.sideCounts?.(query, total) ?? {}));

  return {
    items: ranked.slice(0, query.limit).map(({ slot }) => index.rowAt(slot)),
    nextCursor: lastShown ? cursors.write(lastShown.position) : null,
    total: after ? undefined : total,
    approximate: isApproximate && total > 0 ? true : undefined,
    loosen: !after && total === 0 ? loosenings(plan, { ...query, q: keyword }, slots) : undefined,
    count: total,
    sideCounts: Object.fromEntries(
      sides.map(([name, each]) => [name, each && countMeeting(slots, plan.filters(each))]),
    ),
    sideSlots: !after && plan.sideFilters ? narrowed(slots, plan.sideFilters(query)) : undefined,
  };
}
