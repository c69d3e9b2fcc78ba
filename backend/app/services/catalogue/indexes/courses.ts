import { terrainOf } from '@domain/terrain';
import {
  COURSE_FACILITIES,
  COURSE_SHAPES,
  COURSE_SURFACES,
  COURSE_TERRAINS,
  COURSE_THEMES,
} from '@domain/vocabulary';
import { bitsOf } from '../../search/columns';
import { ListingIndex } from '../../search/listingIndex';
import type { CourseRow } from '../rows';
import { AFTER_THE_ORDERED, placeMeasures, placeTexts } from './listing';

export const createCourseIndex = () =>
  new ListingIndex({
    texts: (course: CourseRow) => ({
      name: course.name,
      reading: course.reading,
      englishName: course.nameEn,
      otherNames: course.aliases,
      places: placeTexts(course),
      details: [],
    }),
    measures: (course) => ({
      featured: Number(course.featured),
      ...placeMeasures(course),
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
