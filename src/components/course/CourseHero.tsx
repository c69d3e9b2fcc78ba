import { kmFigure } from '@domain/figures';
import type { Course } from '@domain/schemas/course';
import { useState } from 'react';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { usePreferences } from '@/stores/preferences';
import { AppText, Column, FigureStrip, PillButton } from '../common';
import { DetailHead } from '../detail/DetailHead';
import { PaceSheet } from '../pace/PaceSheet';
import { CourseCover } from './CourseCover';
import { CourseTags } from './CourseTags';

export function CourseHero({ course }: { course: Course }) {
  const { t } = useTexts();
  const format = useFormats();
  const cover = (
    <CourseCover course={course} shape="hero">
      <AppText variant="smallBold" color="onInk">
        {course.themes.map((theme) => t(`common.courseTheme.${theme}`)).join(' / ')}
      </AppText>
      <AppText variant="title" color="onInk">
        {format.prefecture(course.prefectureCode)}
      </AppText>
    </CourseCover>
  );
  return (
    <DetailHead
      cover={cover}
      tags={<CourseTags course={course} />}
      name={format.name(course)}
      japaneseName={course.name}
      place={format.joined(format.place(course), course.nearestStation)}
    />
  );
}

export function CourseFigures({ course: { distanceKm, elevationGainM } }: { course: Course }) {
  const { t } = useTexts();
  const format = useFormats();
  const pace = usePreferences(({ paceSecPerKm }) => paceSecPerKm);
  const [isSettingPace, setSettingPace] = useState(false);
  const gain =
    elevationGainM === null
      ? { value: t('common.unknown') }
      : { value: format.number(elevationGainM), unit: 'm' };
  const time = pace === null ? '–' : format.duration((pace * distanceKm) / 60);
  return (
    <Column gap="xs">
      <FigureStrip
        figures={[
          { label: t('common.fact.distance'), value: kmFigure(distanceKm), unit: 'km', accent: true },
          { label: t('course.gain'), ...gain },
          { label: t('course.time'), value: time },
        ]}
      />
      <PillButton
        kind="quiet"
        size="small"
        icon="speedometer-outline"
        label={pace === null ? t('course.setPace') : t('course.changePace', { pace: format.pace(pace) })}
        onPress={() => setSettingPace(true)}
      />
      <PaceSheet visible={isSettingPace} onClose={() => setSettingPace(false)} />
    </Column>
  );
}
