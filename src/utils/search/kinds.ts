import { TERRAIN_FROM } from '@domain/terrain';
import { TIME_OF_DAY_FROM } from '@domain/timeOfDay';
import * as lists from '@domain/vocabulary';
import { AREA_FILTER, oneOf, severalOf, switchFilter } from './choiceFilters';
import type { Filter, FilterOption, Worded } from './filter';
import { paceFilter } from './paceFilter';
import { datePresetOption, datesFilter, rangeFilter } from './rangeFilters';
import { SCALES } from './scales';

interface KindDescription {
  /** In the sheet's order. */
  filters: Filter[];
  /** Offered above the results: an option applies at a tap, and a filter opens its own sheet. */
  quick: (FilterOption | Filter)[];
  /** The first applies where there is no keyword. */
  sorts: { value: string; label: Worded }[];
}

const HAS_PLACES = switchFilter('hasPlaces');

const feePresets = (...ceilings: number[]) => [
  { values: { feeMax: '0' }, label: (({ t }) => t('common.free')) satisfies Worded },
  ...ceilings.map((yen) => ({ values: { feeMax: String(yen) } })),
];

function describeRaces(): KindDescription {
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
  return {
    filters: [
      AREA_FILTER,
      dates,
      distance,
      status,
      oneOf({ name: 'soon', values: ['closing', 'opening'], label: (end, { t }) => t(`search.soon.${end}`) }),
      HAS_PLACES,
      switchFilter('noDayBeforePickup', ({ t }) => t('search.hint.noDayBeforePickup')),
      rangeFilter({
        name: 'fee',
        scale: SCALES.yen,
        from: 'feeMin',
        to: 'feeMax',
        presets: feePresets(3000, 5000, 10_000),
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
    ],
    quick: [
      status.option('open'),
      AREA_FILTER,
      dates,
      distance.option('full'),
      distance.option('half'),
      HAS_PLACES.option,
      canFinish,
    ],
    sorts: lists.RACE_SORTS.map((value) => ({ value, label: ({ t }) => t(`common.raceSort.${value}`) })),
  };
}

function describeEvents(): KindDescription {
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
  return {
    filters: [
      AREA_FILTER,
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
    ],
    quick: [
      AREA_FILTER,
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

const aboutKm = (km: number) => ({
  values: { distanceMin: String(km - km / 5), distanceMax: String(km + km / 5) },
  label: (({ t, format }) => t('search.aboutKm', { km: format.km(km) })) satisfies Worded,
});

function describeCourses(): KindDescription {
  const distance = rangeFilter({
    name: 'distance',
    scale: SCALES.km,
    from: 'distanceMin',
    to: 'distanceMax',
    presets: [{ values: { distanceMax: '4' } }, aboutKm(5), aboutKm(10), { values: { distanceMin: '12' } }],
  });
  const terrain = severalOf({
    name: 'terrain',
    values: lists.COURSE_TERRAINS,
    label: (value, { t }) => t(`common.courseTerrain.${value}`),
    hint: ({ t }) => t('search.hint.terrain', TERRAIN_FROM),
  });
  const shape = severalOf({
    name: 'shape',
    values: lists.COURSE_SHAPES,
    label: (value, { t }) => t(`common.courseShape.${value}`),
  });
  const facility = severalOf({
    name: 'facility',
    values: lists.COURSE_FACILITIES,
    label: (value, { t }) => t(`common.courseFacility.${value}`),
    hint: ({ t }) => t('search.hint.facility'),
  });
  const lit = switchFilter('lit', ({ t }) => t('search.hint.lit'));
  const noSignals = switchFilter('noSignals');
  return {
    filters: [
      AREA_FILTER,
      distance,
      shape,
      lit,
      noSignals,
      facility,
      terrain,
      severalOf({
        name: 'surface',
        values: lists.COURSE_SURFACES,
        label: (value, { t }) => t(`common.courseSurface.${value}`),
      }),
      severalOf({
        name: 'theme',
        values: lists.COURSE_THEMES,
        label: (value, { t }) => t(`common.courseTheme.${value}`),
      }),
      switchFilter('featured'),
    ],
    quick: [
      AREA_FILTER,
      distance,
      lit.option,
      shape.option('loop'),
      facility.option('showers'),
      noSignals.option,
      terrain.option('flat'),
    ],
    sorts: lists.COURSE_SORTS.map((value) => ({ value, label: ({ t }) => t(`common.courseSort.${value}`) })),
  };
}

export const KINDS: Record<lists.SearchKind, KindDescription> = {
  races: describeRaces(),
  events: describeEvents(),
  courses: describeCourses(),
  teams: { filters: [AREA_FILTER], quick: [AREA_FILTER], sorts: [] },
};
