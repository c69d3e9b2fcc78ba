import type { CourseQuery } from '@domain/schemas/course';
import { terrainOf } from '@domain/terrain';
import {
  COURSE_FACILITIES,
  COURSE_SHAPES,
  COURSE_SURFACES,
  COURSE_TERRAINS,
  COURSE_THEMES,
} from '@domain/vocabulary';
import { bitsOf } from '../../search/columns';
import type { Order } from '../../search/ranking';
import type { SearchPlan } from '../../search/search';
import { Shelf } from '../../search/shelf';
import type { CourseRow } from '../rows';
import type { Scene } from '../shelves';
import { placeTexts } from './listing';

/** Featured courses that an editor has not ordered follow those that are. */
const AFTER_THE_ORDERED = 2 ** 31;

export const createCourseShelf = () =>
  new Shelf({
    texts: (course: CourseRow) => ({
      name: course.name,
      reading: course.reading,
      englishName: course.nameEn,
      otherNames: course.aliases,
      places: placeTexts(course),
      details: [],
    }),
    measures: (course) => ({
      prefecture: course.prefectureCode,
      featured: Number(course.featured),
      featuredOrder: course.featured ? (course.featuredOrder ?? AFTER_THE_ORDERED) : null,
      distance: course.distanceKm,
      gain: course.elevationGainM,
      themes: bitsOf(COURSE_THEMES, ...course.themes),
      terrain: bitsOf(COURSE_TERRAINS, terrainOf(course)),
      shape: bitsOf(COURSE_SHAPES, course.shape),
      surface: bitsOf(COURSE_SURFACES, course.surface),
      lit: Number(course.lighting === 'all' || course.lighting === 'part'),
      signals: course.trafficSignals,
      facilities: bitsOf(COURSE_FACILITIES, ...COURSE_FACILITIES.filter((facility) => course[facility])),
    }),
  });

export function coursePlan({ courses }: Scene): SearchPlan<CourseRow, CourseQuery> {
  const { columns } = courses;
  const orders: Record<NonNullable<CourseQuery['sort']>, Order> = {
    featured: [columns.reader('featuredOrder'), columns.reader('prefecture')],
    distance: [columns.reader('distance'), columns.reader('gain')],
    gain: [columns.reader('gain'), columns.reader('distance')],
  };
  return {
    name: 'courses',
    shelf: courses,
    filters: (query) => [
      columns.oneOf('prefecture', query.prefecture),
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
    order: ({ sort = 'featured' }) => orders[sort],
    filterParams: [
      ['prefecture'],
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
