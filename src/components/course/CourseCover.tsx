import type { Course } from '@domain/schemas/course';
import type { PropsWithChildren } from 'react';
import type { CoverMotif } from '@/theme/coverColors';
import { motifsFor } from '@/utils/coverMotifs';
import { Cover, type CoverShape } from '../common';

export const THEME_MOTIFS = {
  castle: 'castle',
  waterside: 'river',
  night: 'night',
  hills: 'mountain',
} as const;

function motifsOf({ name, themes: [theme], prefectureCode }: Course): CoverMotif[] {
  if (theme === 'castle') return ['castle'];
  return motifsFor({ words: [name], prefectureCode }, theme && [THEME_MOTIFS[theme]]);
}

export function CourseCover({ course, ...cover }: PropsWithChildren<{ course: Course; shape: CoverShape }>) {
  return (
    <Cover
      motifs={motifsOf(course)}
      seed={course.id}
      profile={course.profile}
      imageUrl={course.imageUrl}
      {...cover}
    />
  );
}
