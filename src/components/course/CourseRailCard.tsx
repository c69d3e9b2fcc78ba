import type { Course } from '@domain/schemas/course';
import { useFormats } from '@/i18n/formats';
import { AppText, IconLine, RailCard, SampleTag, type ListingCardProps } from '../common';
import { CourseCover } from './CourseCover';

export function CourseRailCard({ course, ...card }: ListingCardProps & { course: Course }) {
  const format = useFormats();
  const reason = format.localised(course.featuredReason, course.featuredReasonEn);
  const cover = (
    <CourseCover course={course} shape="card">
      <AppText variant="figure" color="onInk">
        {format.km(course.distanceKm)}
      </AppText>
    </CourseCover>
  );
  return (
    <RailCard {...card} cover={cover} title={format.name(course)} tags={course.isSample && <SampleTag />}>
      <IconLine icon="location-outline">{format.place(course)}</IconLine>
      {!!reason && (
        <AppText variant="small" color="textSecond" numberOfLines={3}>
          {reason}
        </AppText>
      )}
    </RailCard>
  );
}
