import { USUAL_RADIUS_KM } from '@domain/conditions/listingRules';
import { TIME_OF_DAY_FROM } from '@domain/timeOfDay';
import * as lists from '@domain/vocabulary';
import { AREA_FILTER, oneOf, severalOf } from '../choiceFilters';
import { nearFilter } from '../nearFilter';
import { paceFilter } from '../paceFilter';
import { datePresetOption, datesFilter, rangeFilter } from '../rangeFilters';
import { SCALES } from '../scales';
import { DAY_OF_WEEK, feePresets, HAS_PLACES, KM_RANGE, type SearchForm } from './searchForm';

export function eventSearchForm(): SearchForm {
  const days = oneOf({
    name: 'days',
    values: lists.DAY_KINDS,
    label: (kind, { t }) => t(`common.dayKind.${kind}`),
  });
  const timeOfDay = severalOf({
    name: 'timeOfDay',
    values: lists.TIMES_OF_DAY,
    label: (part, { t }) => t(`common.timeOfDay.${part}`),
    hint: ({ t }) => t('search.hint.timeOfDay', TIME_OF_DAY_FROM),
  });
  const level = severalOf({
    name: 'level',
    values: lists.EVENT_LEVELS,
    label: (value, { t }) => t(`common.eventLevel.${value}`),
  });
  const myPace = paceFilter('myPace');
  const fee = rangeFilter({
    name: 'fee',
    scale: SCALES.yen,
    to: 'feeMax',
    presets: feePresets(1000, 1500, 3000),
  });
  const near = nearFilter(USUAL_RADIUS_KM.events, [3, 5, 10, 20, 50]);
  return {
    filters: [
      AREA_FILTER,
      near,
      days,
      timeOfDay,
      myPace,
      HAS_PLACES,
      fee,
      datesFilter(['today', 'tomorrow', 'weekend', 'next_weekend']),
      level,
      severalOf({
        name: 'type',
        values: lists.EVENT_TYPES,
        label: (type, { t }) => t(`common.eventType.${type}`),
      }),
      DAY_OF_WEEK,
      KM_RANGE,
    ],
    quick: [
      AREA_FILTER,
      near,
      datePresetOption('weekend'),
      days.option('weekday'),
      timeOfDay.option('evening'),
      myPace,
      HAS_PLACES.option,
      fee,
      level.option('beginner'),
    ],
    sorts: lists.EVENT_SORTS.map((value) => ({ value, label: ({ t }) => t(`common.eventSort.${value}`) })),
  };
}
