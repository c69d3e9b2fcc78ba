// The one search behind races, events, courses, teams and articles.
import type { SearchPage } from '@domain/schemas/search';
import { cursorsFor } from './cursor';
import { scanned, type Filters } from './narrowing';
import { firstRanked, highestFirst, type Order } from './ranking';
import { type KeywordMatch } from './shelf';

export interface SearchQuery {
  q?: string;
  sort?: string;
  cursor?: string;
  limit: number;
}

interface Searchable<Row> {
  ids: readonly string[];
  listedSlots(): Int32Array;
  matching(keyword: string): KeywordMatch;
  scored(keyword: string, allowsSlips: boolean): KeywordMatch;
  rowAt(slot: number): Row;
}

/** What the parameters of one kind's search mean at this moment. */
export interface SearchPlan<Row, Query> {
  name: string;
  shelf: Searchable<Row>;
  /** The most selective and the cheapest first. */
  filters(query: Query): Filters;
  order(query: Query): Order;
  /** The parameters that make up each filter, as the runner sees them. */
  filterParams: (keyof Query & string)[][];
}

export interface Found<Row> extends SearchPage<Row> {
  /** The listings that meet the keyword under other filters, for figures beside the results. Use them at once. */
  slotsWith(filters: Filters): Int32Array;
}

const isSet = (value: unknown): boolean => value !== undefined && value !== false;

/** The first few of some listings, for a section or a list of related ones. */
export function firstRows<Row extends { id: string }>(
  shelf: Searchable<Row>,
  {
    slots = shelf.listedSlots(),
    filters,
    order,
    count,
  }: { slots?: Int32Array; filters: Filters; order: Order; count: number },
): Row[] {
  const ranked = firstRanked(scanned(slots, filters), order, shelf.ids, { count });
  return ranked.map(({ slot }) => shelf.rowAt(slot));
}

/** How many listings a search with this keyword alone would find, near spellings aside. */
export const exactMatchCount = (
  { shelf, filters }: Pick<SearchPlan<unknown, SearchQuery>, 'shelf' | 'filters'>,
  keyword: string,
): number => scanned(shelf.scored(keyword, false).slots, filters({ limit: 1 })).length;

function loosenings<Query extends SearchQuery>(
  { shelf, filters, filterParams }: SearchPlan<unknown, Query>,
  query: Query,
  matches: Int32Array,
) {
  const groups: (keyof Query & string)[][] = [...filterParams, ['q']];
  return groups
    .map((group) => group.filter((param) => isSet(query[param])))
    .filter((params) => params.length > 0)
    .map((params) => {
      const loosened = { ...query, ...Object.fromEntries(params.map((param) => [param, undefined])) };
      const slots = loosened.q === undefined ? shelf.listedSlots() : matches;
      return { params, total: scanned(slots, filters(loosened)).length };
    })
    .filter(({ total }) => total > 0)
    .sort((a, b) => b.total - a.total);
}

export function search<Row extends { id: string }, Query extends SearchQuery>(
  plan: SearchPlan<Row, Query>,
  query: Query,
  secret: string,
): Found<Row> {
  const { shelf } = plan;
  const keyword = query.q?.trim() || undefined;
  const cursors = cursorsFor(secret, JSON.stringify([plan.name, keyword, query.sort]));
  const after = query.cursor ? cursors.read(query.cursor) : undefined;

  const match = keyword === undefined ? undefined : shelf.matching(keyword);
  const matches = match?.slots ?? shelf.listedSlots();
  const slotsWith = (filters: Filters) => scanned(matches, filters);
  const slots = slotsWith(plan.filters(query));

  const asked = plan.order(query);
  const order: Order = match && !query.sort ? [highestFirst(match.scores), asked[0]] : asked;
  const ranked = firstRanked(slots, order, shelf.ids, { count: query.limit + 1, after });
  const lastShown = ranked.length > query.limit ? ranked[query.limit - 1] : undefined;

  return {
    items: ranked.slice(0, query.limit).map(({ slot }) => shelf.rowAt(slot)),
    nextCursor: lastShown ? cursors.write(lastShown.standing) : null,
    total: after ? undefined : slots.length,
    approximate: match?.isApproximate && slots.length > 0 ? true : undefined,
    loosen: !after && slots.length === 0 ? loosenings(plan, { ...query, q: keyword }, matches) : undefined,
    slotsWith,
  };
}
