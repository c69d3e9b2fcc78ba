import { USUAL_RADIUS_KM } from '@domain/conditions/listingRules';
import { TERRAIN_FROM } from '@domain/terrain';
import * as lists from '@domain/vocabulary';
import { AREA_FILTER, severalOf, switchFilter } from '../choiceFilters';
import type { Worded } from '../filter';
import { nearFilter } from '../nearFilter';
import { rangeFilter } from '../rangeFilters';
import { SCALES } from '../scales';
import type { SearchForm } from './searchForm';

const aboutKm = (km: number) => ({
  values: { distanceMin: String(km - km / 5), distanceMax: String(km + km / 5) },
  label: (({ t, format }) => t('search.aboutKm', { km: format.km(km) })) satisfies Worded,
});

export function courseSearchForm(): SearchForm {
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
  const near = nearFilter(USUAL_RADIUS_KM.courses, [3, 5, 10, 20, 50]);
  return {
    filters: [
      AREA_FILTER,
      near,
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
      near,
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
