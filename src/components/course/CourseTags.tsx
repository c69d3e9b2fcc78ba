import type { Course } from '@domain/schemas/course';
import { useTexts } from '@/i18n';
import { SampleTag, StatusTag } from '../common';

/** Only what is known. Put it in a wrapping `Inline`. */
export function CourseTags({ course }: { course: Course }) {
  const { t } = useTexts();
  const { featured, shape, terrain, lighting, showers, isSample } = course;
  return (
    <>
      {featured && <StatusTag tone="brand" icon="ribbon" label={t('common.featured')} />}
      {shape && <StatusTag label={t(`common.courseShape.${shape}`)} />}
      {terrain && <StatusTag label={t(`common.courseTerrain.${terrain}`)} />}
      {lighting && lighting !== 'none' && <StatusTag label={t(`common.courseLighting.${lighting}`)} />}
      {showers && <StatusTag label={t('common.courseFacility.showers')} />}
      {isSample && <SampleTag />}
    </>
  );
}
