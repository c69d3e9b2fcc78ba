import { DAYS_OF_WEEK } from '@domain/daysOfWeek';
import { severalOf, switchFilter } from '../choiceFilters';
import type { Filter, FilterOption, Worded } from '../filter';
import { rangeFilter } from '../rangeFilters';
import { SCALES } from '../scales';

/** What the runner can set in one segment of the Search tab. */
export interface SearchForm {
  /** In the sheet's order. */
  filters: Filter[];
  /** Offered above the results: an option applies at a tap, and a filter opens its own sheet. */
  quick: (FilterOption | Filter)[];
  /** The first applies where there is no keyword. */
  sorts: { value: string; label: Worded }[];
}

export const HAS_PLACES = switchFilter('hasPlaces');

export const DAY_OF_WEEK = severalOf({
  name: 'dayOfWeek',
  values: DAYS_OF_WEEK,
  label: (day, { t }) => t(`search.dayOfWeek.${day}`),
});

export const KM_RANGE = rangeFilter({
  name: 'km',
  scale: SCALES.km,
  from: 'distanceMin',
  to: 'distanceMax',
  presets: [],
});

export const feePresets = (...ceilings: number[]) => [
  { values: { feeMax: '0' }, label: (({ t }) => t('common.free')) satisfies Worded },
  ...ceilings.map((yen) => ({ values: { feeMax: String(yen) } })),
];
