import type { CourseQuery } from '@domain/schemas/course';
import {
  COURSE_FACILITIES,
  COURSE_SHAPES,
  COURSE_SORTS,
  COURSE_SURFACES,
  COURSE_TERRAINS,
  COURSE_THEMES,
} from '@domain/vocabulary';
import type { Order } from '../../search/ranking';
import type { SearchPlan } from '../../search/search';
import type { CourseRow } from '../rows';
import type { CatalogueView } from '../view';
import { NEAR_PARAMS, nearestFirst, nearFilter } from './sharedFilters';

export function coursePlan({ courses }: CatalogueView): SearchPlan<CourseRow, CourseQuery> {
  const { columns } = courses;
  const orders: Record<(typeof COURSE_SORTS)[number], Order> = {
    featured: [columns.reader('featuredOrder'), columns.reader('prefecture')],
    distance: [columns.reader('distance'), columns.reader('gain')],
    gain: [columns.reader('gain'), columns.reader('distance')],
  };
  return {
    name: 'courses',
    index: courses,
    filters: (query) => [
      columns.oneOf('prefecture', query.prefecture),
      nearFilter(columns, query),
      query.featured && columns.isSet('featured'),
      columns.between('distance', query.distanceMin, query.distanceMax),
      columns.anyOf('themes', COURSE_THEMES, query.theme),
      columns.anyOf('terrain', COURSE_TERRAINS, query.terrain),
      columns.anyOf('shape', COURSE_SHAPES, query.shape),
      columns.anyOf('surface', COURSE_SURFACES, query.surface),
      query.lit && columns.isSet('lit'),
      query.noSignals && columns.between('signals', 0, 0),
      columns.allOf('facilities', COURSE_FACILITIES, query.facility),
    ],
    order: ({ sort = 'featured', near }) =>
      sort === 'near' ? [nearestFirst(columns, { near }), orders.featured[0]] : orders[sort],
    filterParams: [
      ['prefecture'],
      NEAR_PARAMS,
      ['featured'],
      ['distanceMin', 'distanceMax'],
      ['theme'],
      ['terrain'],
      ['shape'],
      ['surface'],
      ['lit'],
      ['noSignals'],
      ['facility'],
    ],
  };
}
