import type { Course } from '@domain/schemas/course';
import type { CourseInDetail } from '@domain/schemas/details';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { haptics } from '@/services/haptics';
import { saveFile } from '@/services/saveFile';
import { forgetCourse, saveCourse, useSavedCourse } from '@/stores/savedCourses';
import { PillButton, useToasts } from '../common';
import { FileButton } from '../detail/FileButton';
import { ListingActions } from '../detail/ListingActions';

export function SaveCourseButton({ course, fetchedAt }: { course: CourseInDetail; fetchedAt: number }) {
  const { t } = useTexts();
  const format = useFormats();
  const toasts = useToasts();
  const isSaved = !!useSavedCourse(course.id);

  async function save() {
    if (!(await saveCourse(course, fetchedAt))) return toasts.fail(t('common.notSaved'));
    haptics.success();
    toasts.confirm(t('course.saved.done'));
  }

  return isSaved ? (
    <PillButton
      size="large"
      kind="secondary"
      icon="heart"
      label={t('course.saved.isSaved')}
      spokenLabel={t('course.saved.undo')}
      onPress={() =>
        toasts.offerUndo(t('common.removed', { name: format.name(course) }), forgetCourse(course.id))
      }
    />
  ) : (
    <PillButton size="large" icon="heart-outline" label={t('course.saved.save')} onPress={save} />
  );
}

export function GpxAndShare({ course }: { course: Course }) {
  const { t } = useTexts();
  const { id, hasGpx } = course;
  const title = useFormats().name(course);
  const saveGpx = () => saveFile('/courses/{id}/track.gpx', { params: { id } }, { title, type: 'gpx' });
  return (
    <ListingActions screen="Course" id={id} title={title}>
      {hasGpx && <FileButton icon="watch-outline" label={t('course.gpx')} save={saveGpx} />}
    </ListingActions>
  );
}
