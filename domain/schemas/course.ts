import { z } from 'zod';
import {
  COURSE_FACILITIES,
  COURSE_LIGHTINGS,
  COURSE_SHAPES,
  COURSE_SORTS,
  COURSE_SURFACES,
  COURSE_TERRAINS,
  COURSE_THEMES,
} from '../vocabulary';
import { dateSchema, prefectureCodeSchema } from './common';
import { commaList, flagParam, kmParam, nearQuery, placedFields } from './search';

export const courseSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    nameEn: z.string().nullable(),
    prefectureCode: prefectureCodeSchema,
    town: z.string().nullable(),
    ...placedFields,
    nearestStation: z.string().nullable(),
    distanceKm: z.number(),
    elevationGainM: z.int().nullable(),
    terrain: z.enum(COURSE_TERRAINS).nullable().describe('From the gain a kilometre'),
    profile: z.array(z.number()).nullable().describe('Heights in metres at even steps from start to finish'),
    hasGpx: z.boolean(),
    shape: z.enum(COURSE_SHAPES).nullable(),
    surface: z.enum(COURSE_SURFACES).nullable(),
    lighting: z.enum(COURSE_LIGHTINGS).nullable(),
    trafficSignals: z.int().nullable(),
    toilets: z.boolean().nullable(),
    water: z.boolean().nullable(),
    lockers: z.boolean().nullable(),
    showers: z.boolean().nullable(),
    showerHours: z.string().nullable(),
    parking: z.boolean().nullable(),
    distanceMarkers: z.boolean().nullable(),
    routeText: z.string().nullable(),
    routeTextEn: z.string().nullable(),
    directions: z.array(z.string()),
    featured: z.boolean(),
    featuredOrder: z.int().nullable(),
    featuredReason: z.string().nullable(),
    featuredReasonEn: z.string().nullable(),
    themes: z.array(z.enum(COURSE_THEMES)),
    sources: z.array(z.string()).describe('Where its facts come from: addresses or names'),
    factsDate: dateSchema.nullable(),
    imageUrl: z.string().nullable(),
    isSample: z.boolean(),
  })
  .meta({ id: 'Course' });
export type Course = z.infer<typeof courseSchema>;

export const courseQuerySchema = nearQuery.extend(
  z
    .object({
      featured: flagParam,
      theme: commaList(z.enum(COURSE_THEMES)),
      distanceMin: kmParam,
      distanceMax: kmParam,
      terrain: commaList(z.enum(COURSE_TERRAINS)),
      shape: commaList(z.enum(COURSE_SHAPES)),
      surface: commaList(z.enum(COURSE_SURFACES)),
      lit: flagParam.describe('Lit all the way or in part'),
      noSignals: flagParam,
      facility: commaList(z.enum(COURSE_FACILITIES)).describe('Has every one of these'),
      sort: z.enum([...COURSE_SORTS, 'near']),
    })
    .partial().shape,
);
export type CourseQuery = z.infer<typeof courseQuerySchema>;
