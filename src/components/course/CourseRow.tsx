import type { Course } from '@domain/schemas/course';
import type { PropsWithChildren } from 'react';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { AppText, Icon, IconLine, Inline, ListingRow, type ListingCardProps } from '../common';
import { CourseCover } from './CourseCover';
import { CourseTags } from './CourseTags';

/** Children are further lines at its foot, such as why it was picked. */
export function CourseRow({
  course,
  children,
  ...card
}: PropsWithChildren<ListingCardProps & { course: Course }>) {
  const { t } = useTexts();
  const format = useFormats();
  const gain = course.elevationGainM === null ? null : format.metres(course.elevationGainM);
  return (
    <ListingRow {...card} leading={<CourseCover course={course} shape="thumb" />} title={format.name(course)}>
      <Inline gap="md" wrap>
        <AppText variant="figure">{format.km(course.distanceKm)}</AppText>
        {gain !== null && (
          <Inline gap="xs" role="img" aria-label={t('common.gain', { metres: gain })}>
            <Icon name="trending-up" size={15} color="brandText" />
            <AppText variant="smallBold" color="textSecond">
              {gain}
            </AppText>
          </Inline>
        )}
      </Inline>
      <IconLine icon="location-outline">
        {format.joined(format.away(course.kmAway), format.place(course), course.nearestStation)}
      </IconLine>
      <Inline gap="xs" wrap>
        <CourseTags course={course} />
      </Inline>
      {children}
    </ListingRow>
  );
}
