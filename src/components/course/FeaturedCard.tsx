import type { Course } from '@domain/schemas/course';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import { SPACE, themedStyles } from '@/theme';
import { AppText, cardSurface, Column, IconLine, Inline, Tappable } from '../common';
import { CourseCover } from './CourseCover';
import { CourseTags } from './CourseTags';

/** A page of the collection. */
export function FeaturedCard({ course }: { course: Course }) {
  const format = useFormats();
  const styles = useStyles();
  const reason = format.localised(course.featuredReason, course.featuredReasonEn);
  return (
    <Tappable onPress={() => openScreen('Course', { id: course.id })} style={styles.card}>
      <CourseCover course={course} shape="card">
        <Column gap="xs" style={styles.overCover}>
          <AppText variant="display" color="onInk">
            {format.km(course.distanceKm)}
          </AppText>
        </Column>
      </CourseCover>
      <Column gap="xs" style={styles.body}>
        <AppText variant="heading">{format.name(course)}</AppText>
        <IconLine icon="location-outline">{format.place(course)}</IconLine>
        {!!reason && <AppText>{reason}</AppText>}
        <Inline gap="xs" wrap style={styles.tags}>
          <CourseTags course={{ ...course, featured: false }} />
        </Inline>
      </Column>
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { ...cardSurface(theme), overflow: 'hidden' },
  overCover: { minHeight: 132, paddingLeft: SPACE.xs },
  body: { padding: SPACE.lg },
  tags: { paddingTop: SPACE.xs },
}));
