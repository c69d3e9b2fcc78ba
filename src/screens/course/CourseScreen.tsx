import type { CourseInDetail } from '@domain/schemas/details';
import { NoticeBanner, QueryView, SampleNotice, ScreenFrame, TitledSection } from '@/components/common';
import { GpxAndShare, SaveCourseButton } from '@/components/course/CourseActions';
import { CourseFacilities } from '@/components/course/CourseFacilities';
import { CourseFacts, CourseSources } from '@/components/course/CourseFacts';
import { CourseFigures, CourseHero } from '@/components/course/CourseHero';
import { CourseRail } from '@/components/course/CourseRail';
import { CourseRoute } from '@/components/course/CourseRoute';
import { LapHelper } from '@/components/course/LapHelper';
import { RelatedEvents } from '@/components/detail/RelatedEvents';
import { DetailSkeleton } from '@/components/skeleton/Skeletons';
import { useCourse } from '@/hooks/useCourses';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import type { ScreenProps } from '@/types/navigation';

export function CourseScreen({ route }: ScreenProps<'Course'>) {
  const format = useFormats();
  const query = useCourse(route.params.id);
  const bar = query.data && <SaveCourseButton course={query.data} fetchedAt={query.dataUpdatedAt} />;
  return (
    <ScreenFrame
      scrolledTitle={query.data && format.name(query.data)}
      onRefresh={query.refetch}
      actionBar={bar}
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(course) => <CourseSections course={course} isWithdrawn={query.isWithdrawn} />}
      </QueryView>
    </ScreenFrame>
  );
}

function CourseSections({ course, isWithdrawn }: { course: CourseInDetail; isWithdrawn: boolean }) {
  const { t } = useTexts();
  const reason = useFormats().localised(course.featuredReason, course.featuredReasonEn);
  return (
    <>
      <CourseHero course={course} />
      {isWithdrawn && (
        <NoticeBanner
          tone="error"
          icon="alert-circle"
          title={t('course.saved.withdrawn')}
          message={t('course.saved.withdrawnAdvice')}
        />
      )}
      <CourseFigures course={course} />
      {course.featured && !!reason && (
        <NoticeBanner tone="brand" icon="ribbon" title={t('course.featured.why')} message={reason} />
      )}
      <CourseRoute course={course} />
      <CourseFacilities course={course} />
      <CourseFacts course={course} />
      <LapHelper course={course} />
      <GpxAndShare course={course} />
      <RelatedEvents folded title={t('course.events')} events={course.events} />
      {course.nearby.length > 0 && (
        <TitledSection title={t('course.nearby')} icon="compass" tone="success">
          <CourseRail courses={course.nearby} />
        </TitledSection>
      )}
      <CourseSources course={course} />
      {course.isSample && <SampleNotice />}
    </>
  );
}
