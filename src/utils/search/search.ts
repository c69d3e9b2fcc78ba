import { statesOnlyConditions } from '@domain/conditions/readConditions';
import { SEARCH_KINDS, type SearchKind } from '@domain/vocabulary';
import type { SearchParams } from '@/types/navigation';
import { isSet, without, type ActiveChip, type Criteria, type RememberedPace, type Wording } from './filter';
import { tidyKeyword, withoutHalfTypedKana } from './keyword';
import { SEARCH_FORMS } from './searchForms';

/** A search as its link spells it, with nothing that the API would refuse. */
export type Search = SearchParams & { kind: SearchKind };

const present = (criteria: Criteria): Criteria =>
  Object.fromEntries(Object.entries(criteria).filter(([, value]) => value));

const NEAREST = { value: 'near', label: ({ t }: Wording) => t('search.near.sort') };

export const sortsFor = (kind: SearchKind, { near }: Criteria) => [
  ...SEARCH_FORMS[kind].sorts,
  ...(near ? [NEAREST] : []),
];

/** Whether some listings can match its keyword better than others. */
export const hasBestMatch = ({ kind, q }: Search): boolean => !!q && !statesOnlyConditions(q, kind);

/** Reads a link or a saved search. What it cannot use is left out, and the chips show what is left. */
export function readSearch(given: Criteria | undefined = {}, mine: RememberedPace): Search {
  const kind = SEARCH_KINDS.find((each) => each === given.kind) ?? 'races';
  const { filters } = SEARCH_FORMS[kind];
  const criteria: Criteria = Object.assign(
    { q: tidyKeyword(given.q ?? '') },
    ...filters.map((filter) => filter.read(given, mine)),
  );
  const sort = sortsFor(kind, criteria).find(({ value }) => value === given.sort)?.value;
  return { kind, ...present({ ...criteria, sort }) };
}

export function apiQueryOf(search: Search, today: string): Criteria {
  const resolved = SEARCH_FORMS[search.kind].filters.map((filter) => filter.resolve?.(search, today));
  const q = withoutHalfTypedKana(search.q ?? '');
  return present(Object.assign({}, search, ...resolved, { kind: undefined, q, sort: sortOf(search) }));
}

export const filtersSetIn = (search: Search) =>
  SEARCH_FORMS[search.kind].filters.filter((filter) => isSet(filter, search));

export const isNarrowed = (search: Search): boolean => !!search.q || filtersSetIn(search).length > 0;

export const withoutFilters = ({ kind }: Search): Criteria =>
  without(SEARCH_FORMS[kind].filters.flatMap(({ params }) => params));

export const activeChips = (search: Search, wording: Wording): ActiveChip[] =>
  SEARCH_FORMS[search.kind].filters.flatMap((filter) => filter.chips(search, wording));

export function firstProblem(search: Search, wording: Wording) {
  for (const filter of SEARCH_FORMS[search.kind].filters) {
    const message = filter.problem?.(search, wording);
    if (message) return { filter, message };
  }
  return undefined;
}

const keywordLabel = ({ q }: Search, { t }: Wording) => q && t('search.quoted', { keyword: q });

/** 「金沢」・受付中・フル; empty for a search of everything. */
export const searchName = (search: Search, wording: Wording): string =>
  wording.format.joined(
    keywordLabel(search, wording),
    ...activeChips(search, wording).map(({ label }) => label),
  );

/** The keyword or the filter that some parameters of the API belong to, as one chip. */
export function chipForParams(search: Search, params: string[], wording: Wording): ActiveChip | undefined {
  const keyword = params.includes('q') && keywordLabel(search, wording);
  if (keyword) return { label: keyword, removal: { q: undefined } };
  const filters = filtersSetIn(search).filter((each) => each.params.some((param) => params.includes(param)));
  const labels = filters.flatMap((filter) => filter.chips(search, wording)).map(({ label }) => label);
  const removal = without(filters.flatMap((filter) => filter.params));
  return filters.length > 0 ? { label: wording.format.joined(...labels), removal } : undefined;
}

/** Undefined stands for the best match, which is the order of a keyword search until another is chosen. */
export const sortOf = (search: Search): string | undefined =>
  search.sort ??
  (hasBestMatch(search) ? undefined : (search.soon ?? SEARCH_FORMS[search.kind].sorts[0]?.value));

export const countLabel = (kind: SearchKind, count: number, { t, format }: Wording): string =>
  t(`search.count.${kind}`, { count, figure: format.number(count) });
