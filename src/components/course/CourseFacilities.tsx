import type { Course } from '@domain/schemas/course';
import { COURSE_FACILITIES, type CourseFacility } from '@domain/vocabulary';
import { View } from 'react-native';
import { useTexts } from '@/i18n';
import { CORNER, SPACE, themedStyles, useIsCramped } from '@/theme';
import { AppText, Grow, IconDisc, TitledSection, type IconName } from '../common';

const FACILITY_ICONS: Record<CourseFacility, IconName> = {
  toilets: 'body',
  water: 'water',
  lockers: 'lock-closed',
  showers: 'rainy',
  parking: 'car',
  distanceMarkers: 'flag',
};

export function CourseFacilities({ course }: { course: Course }) {
  const { t } = useTexts();
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <TitledSection title={t('course.facilities')} icon="water">
      <View style={styles.grid}>
        {COURSE_FACILITIES.map((facility) => {
          const isThere = course[facility];
          const hours = facility === 'showers' && isThere !== false && course.showerHours;
          return (
            <View
              key={facility}
              accessible
              style={[styles.tile, isCramped && styles.wide, isThere === null && styles.unknown]}
            >
              <IconDisc name={FACILITY_ICONS[facility]} tone={isThere ? 'success' : 'neutral'} size={32} />
              <Grow>
                <AppText variant="small" color="textSecond">
                  {t(`common.courseFacility.${facility}`)}
                </AppText>
                <AppText
                  variant={isThere === null ? 'body' : 'bodyBold'}
                  color={isThere ? 'text' : 'textSecond'}
                >
                  {isThere === null ? t('common.unknown') : t(`common.presence.${isThere ? 'yes' : 'no'}`)}
                </AppText>
                {!!hours && <AppText variant="caption">{hours}</AppText>}
              </Grow>
            </View>
          );
        })}
      </View>
    </TitledSection>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: 10,
    borderRadius: CORNER.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wide: { flexBasis: '100%' },
  unknown: { borderStyle: 'dashed', backgroundColor: colors.background },
}));
