import type { Course } from '@domain/schemas/course';
import type { PropsWithChildren } from 'react';
import { Cover, type CoverShape } from '../common';

export const THEME_MOTIFS = { castle: 'castle', waterside: 'water', night: 'night', hills: 'trail' } as const;

function motifOf({ themes: [theme], surface }: Course) {
  if (theme) return THEME_MOTIFS[theme];
  return surface === 'paved' ? 'road' : 'hills';
}

export function CourseCover({ course, ...cover }: PropsWithChildren<{ course: Course; shape: CoverShape }>) {
  return (
    <Cover
      motif={motifOf(course)}
      seed={course.id}
      profile={course.profile}
      imageUrl={course.imageUrl}
      {...cover}
    />
  );
}
