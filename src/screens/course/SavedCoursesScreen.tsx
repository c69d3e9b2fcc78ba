import type { Course } from '@domain/schemas/course';
import { AppText, Column, IconButton, Inline, ScreenFrame, StatusTag, useToasts } from '@/components/common';
import { CourseRow } from '@/components/course/CourseRow';
import { SearchInstead } from '@/components/search/SearchInstead';
import { useCourse } from '@/hooks/useCourses';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import { forgetCourse, useSavedCourses } from '@/stores/savedCourses';

export function SavedCoursesScreen() {
  const { t } = useTexts();
  const saved = useSavedCourses();
  return (
    <ScreenFrame>
      {saved.length === 0 ? (
        <SearchInstead
          kind="courses"
          icon="heart-outline"
          title={t('course.saved.none')}
          message={t('course.saved.noneAdvice')}
        />
      ) : (
        <Column>
          <AppText variant="small" color="textSecond">
            {t('course.saved.about')}
          </AppText>
          {saved.map(({ course }) => (
            <SavedCourseRow key={course.id} course={course} />
          ))}
        </Column>
      )}
    </ScreenFrame>
  );
}

/** Asks the server about its course, which renews the copy or shows that the course has been withdrawn. */
function SavedCourseRow({ course }: { course: Course }) {
  const { t } = useTexts();
  const format = useFormats();
  const toasts = useToasts();
  const { isWithdrawn } = useCourse(course.id);
  return (
    <CourseRow
      course={course}
      onPress={() => openScreen('Course', { id: course.id })}
      trailing={
        <IconButton
          icon="trash-outline"
          size="small"
          color="textSecond"
          label={t('course.saved.remove', { name: format.name(course) })}
          onPress={() =>
            toasts.offerUndo(t('common.removed', { name: format.name(course) }), forgetCourse(course.id))
          }
        />
      }
    >
      {isWithdrawn && (
        <Inline>
          <StatusTag tone="error" label={t('course.saved.withdrawn')} />
        </Inline>
      )}
    </CourseRow>
  );
}
