import { regionOf } from '@domain/prefectures';
import type { Course } from '@domain/schemas/course';

/** The part of the featured collection that is in view. */
export interface CollectionView {
  theme?: Course['themes'][number];
  /** A key of JAPAN_REGIONS. */
  region?: string;
  prefectureCode?: number;
}

export const coursesInView = (
  courses: readonly Course[],
  { theme, region, prefectureCode }: CollectionView,
) =>
  courses.filter(
    (course) =>
      (!theme || course.themes.includes(theme)) &&
      (!region || regionOf(course.prefectureCode).key === region) &&
      (!prefectureCode || course.prefectureCode === prefectureCode),
  );

export const prefecturesCovered = (courses: readonly Course[]): number =>
  new Set(courses.map(({ prefectureCode }) => prefectureCode)).size;
