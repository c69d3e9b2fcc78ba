import type { Course } from '@domain/schemas/course';
import type { CourseInDetail } from '@domain/schemas/details';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { useTexts } from '@/i18n';
import { failureLine } from '@/i18n/failureTexts';
import { useFormats } from '@/i18n/formats';
import { haptics } from '@/services/haptics';
import { saveFile } from '@/services/saveFile';
import { forgetCourse, saveCourse, useSavedCourse } from '@/stores/savedCourses';
import { SPACE } from '@/theme';
import { Inline, PillButton, useToasts } from '../common';
import { ShareButton } from '../race/ShareAndCalendar';

export function SaveCourseButton({ course, fetchedAt }: { course: CourseInDetail; fetchedAt: number }) {
  const { t } = useTexts();
  const toasts = useToasts();
  const isSaved = !!useSavedCourse(course.id);

  function save() {
    saveCourse(course, fetchedAt);
    haptics.success();
    toasts.confirm(t('course.saved.done'));
  }

  return isSaved ? (
    <PillButton
      size="large"
      kind="secondary"
      icon="bookmark"
      label={t('course.saved.isSaved')}
      spokenLabel={t('course.saved.undo')}
      onPress={() => forgetCourse(course.id)}
    />
  ) : (
    <PillButton size="large" icon="bookmark-outline" label={t('course.saved.save')} onPress={save} />
  );
}

export function GpxAndShare({ course }: { course: Course }) {
  const { t } = useTexts();
  const toasts = useToasts();
  const { id, hasGpx } = course;
  const title = useFormats().name(course);
  const download = useMutation({
    mutationFn: () => saveFile('/courses/{id}/track.gpx', { params: { id } }, { title, type: 'gpx' }),
    onError: (error) => toasts.fail(failureLine(error)),
  });
  return (
    <Inline wrap style={styles.row}>
      {hasGpx && (
        <PillButton
          kind="secondary"
          icon="watch-outline"
          label={t('course.gpx')}
          busy={download.isPending}
          onPress={() => download.mutate()}
          style={styles.download}
        />
      )}
      <ShareButton screen="Course" id={id} title={title} />
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { rowGap: SPACE.sm }, download: { flexGrow: 1 } });
