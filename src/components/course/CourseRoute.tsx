import { gradientLengthM } from '@domain/elevation';
import type { Course } from '@domain/schemas/course';
import { View } from 'react-native';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { CORNER, SPACE, themedStyles } from '@/theme';
import { ProfileChart } from '../charts/ProfileChart';
import { AppText, Grow, TitledSection } from '../common';

/** The description, the profile and the directions: whichever of them the course has. */
export function CourseRoute({ course }: { course: Course }) {
  const { t } = useTexts();
  const styles = useStyles();
  const { profile, distanceKm, directions } = course;
  const format = useFormats();
  const description = format.localised(course.routeText, course.routeTextEn);
  return (
    <>
      {profile && profile.length > 1 && (
        <TitledSection title={t('course.profile.title')} icon="trending-up">
          <ProfileChart heights={profile} distanceKm={distanceKm} />
          <AppText aria-hidden variant="caption" color="textSecond">
            {t('course.profile.hint', {
              length: format.metres(gradientLengthM({ heights: profile, distanceKm })),
            })}
          </AppText>
        </TitledSection>
      )}
      {!!description && (
        <TitledSection title={t('course.route')} icon="trail-sign">
          <AppText selectable>{description}</AppText>
        </TitledSection>
      )}
      {directions.length > 0 && (
        <TitledSection title={t('course.directions')} icon="navigate">
          {directions.map((direction, index) => (
            <View key={index} accessible style={styles.step}>
              <View style={styles.number}>
                <AppText variant="smallBold">{index + 1}</AppText>
              </View>
              <Grow style={styles.direction}>
                <AppText selectable>{direction}</AppText>
              </Grow>
            </View>
          ))}
        </TitledSection>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: colors.fill,
  },
  direction: { paddingTop: 2 },
}));
