import { USUAL_RADIUS_KM } from '@domain/conditions/listingRules';
import * as lists from '@domain/vocabulary';
import { AREA_FILTER, oneOf, severalOf, switchFilter, TAG_FILTER } from '../choiceFilters';
import { nearFilter } from '../nearFilter';
import { paceFilter } from '../paceFilter';
import { datesFilter, rangeFilter } from '../rangeFilters';
import { SCALES } from '../scales';
import { DAY_OF_WEEK, feePresets, HAS_PLACES, KM_RANGE, type SearchForm } from './searchForm';

export function raceSearchForm(): SearchForm {
  const dates = datesFilter(['weekend', 'month', 'next_month', 'three_months']);
  const distance = severalOf({
    name: 'distance',
    values: lists.DISTANCE_BANDS,
    label: (band, { t }) => t(`common.distanceBand.${band}`),
  });
  const status = severalOf({
    name: 'status',
    values: lists.WINDOW_STATUSES,
    label: (value, { t }) => t(`common.windowStatus.${value}`),
  });
  const canFinish = paceFilter('canFinish');
  const near = nearFilter(USUAL_RADIUS_KM.races, [10, 30, 50, 100, 200]);
  return {
    filters: [
      AREA_FILTER,
      near,
      dates,
      distance,
      status,
      severalOf({
        name: 'method',
        values: lists.ROUND_METHODS,
        label: (method, { t }) => t(`race.rounds.method.${method}`),
      }),
      oneOf({ name: 'soon', values: ['closing', 'opening'], label: (end, { t }) => t(`search.soon.${end}`) }),
      HAS_PLACES,
      switchFilter('noDayBeforePickup', ({ t }) => t('search.hint.noDayBeforePickup')),
      rangeFilter({
        name: 'fee',
        scale: SCALES.yen,
        from: 'feeMin',
        to: 'feeMax',
        presets: feePresets(3000, 5000, 10_000, 15_000, 20_000),
      }),
      canFinish,
      rangeFilter({
        name: 'timeLimit',
        scale: SCALES.minutes,
        from: 'minTimeLimit',
        presets: [3, 5, 6, 7].map((hours) => ({ values: { minTimeLimit: String(hours * 60) } })),
        titled: true,
      }),
      rangeFilter({
        name: 'start',
        scale: SCALES.time,
        from: 'startFrom',
        to: 'startTo',
        presets: [
          { values: { startTo: '08:00' } },
          { values: { startFrom: '09:00' } },
          { values: { startFrom: '10:00' } },
        ],
        titled: true,
      }),
      TAG_FILTER,
      rangeFilter({
        name: 'rating',
        scale: SCALES.stars,
        from: 'minRating',
        presets: ['1', '2', '3', '4', '4.5', '5'].map((minRating) => ({ values: { minRating } })),
        presetsOnly: true,
      }),
      severalOf({
        name: 'type',
        param: 'category',
        values: lists.RACE_CATEGORIES,
        label: (category, { t }) => t(`common.raceCategory.${category}`),
      }),
      DAY_OF_WEEK,
      KM_RANGE,
      switchFilter('includeUnknown', ({ t }) => t('search.hint.includeUnknown')),
    ],
    quick: [
      status.option('open'),
      AREA_FILTER,
      dates,
      near,
      distance.option('full'),
      distance.option('half'),
      HAS_PLACES.option,
      canFinish,
      TAG_FILTER,
    ],
    sorts: lists.RACE_SORTS.map((value) => ({ value, label: ({ t }) => t(`common.raceSort.${value}`) })),
  };
}
