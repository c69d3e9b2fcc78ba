import { JAPAN_REGIONS } from '@domain/prefectures';
import type { Course } from '@domain/schemas/course';
import { COURSE_THEMES } from '@domain/vocabulary';
import { View } from 'react-native';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { CORNER, themedStyles } from '@/theme';
import { coursesInView, type CollectionView } from '@/utils/featuredCollection';
import { AppText, ChipRow, ChoiceChip, Cover, Icon, Inline, Rail, Tappable, TitledSection } from '../common';
import { THEME_MOTIFS } from './CourseCover';

interface ChoicesProps {
  courses: readonly Course[];
  view: CollectionView;
  onChange: (view: CollectionView) => void;
}

/** A theme starts again from the whole country, so no choice leads to an empty list. */
export function ThemeTiles({ courses, view, onChange }: ChoicesProps) {
  const { t } = useTexts();
  const styles = useStyles();
  const themes = COURSE_THEMES.map((theme) => ({
    theme,
    count: coursesInView(courses, { theme }).length,
  })).filter(({ count }) => count > 0);
  if (themes.length === 0) return null;
  return (
    <TitledSection title={t('course.featured.themes')}>
      <Rail gap="xs">
        {themes.map(({ theme, count }) => {
          const isChosen = theme === view.theme;
          return (
            <Tappable
              key={theme}
              role="checkbox"
              aria-checked={isChosen}
              onPress={() => onChange(isChosen ? {} : { theme })}
              style={[styles.ring, isChosen && styles.chosen]}
            >
              <View style={styles.tile}>
                <Cover motif={THEME_MOTIFS[theme]} seed={theme} shape="card">
                  <Inline gap="xs">
                    {isChosen && <Icon name="checkmark-circle" size={16} color="onInk" />}
                    <AppText variant="bodyBold" color="onInk">
                      {t(`common.courseTheme.${theme}`)}
                    </AppText>
                  </Inline>
                  <AppText variant="captionBold" color="onInk">
                    {t('course.featured.count', { count })}
                  </AppText>
                </Cover>
              </View>
            </Tappable>
          );
        })}
      </Rail>
    </TitledSection>
  );
}

/** The regions, then the chosen one's prefectures, each with its count within the theme. */
export function AreaChips({ courses, view, onChange }: ChoicesProps) {
  const { t, language } = useTexts();
  const format = useFormats();
  const { theme, region } = view;
  const prefectureCodes = JAPAN_REGIONS.find(({ key }) => key === region)?.prefectureCodes ?? [];

  function chip(name: string, leadsTo: CollectionView, selected: boolean) {
    const count = coursesInView(courses, leadsTo).length;
    const label = `${name} ${count}`;
    return (
      count > 0 && (
        <ChoiceChip
          key={name}
          role="radio"
          label={label}
          selected={selected}
          onPress={() => onChange(leadsTo)}
        />
      )
    );
  }

  return (
    <TitledSection title={t('course.featured.regions')}>
      <View>
        <View role="radiogroup" aria-label={t('course.featured.regions')}>
          <ChipRow>
            {chip(t('course.featured.everywhere'), { theme }, !region)}
            {JAPAN_REGIONS.map((each) =>
              chip(each[language], { theme, region: each.key }, each.key === region),
            )}
          </ChipRow>
        </View>
        {prefectureCodes.length > 1 && (
          <View role="radiogroup" aria-label={t('course.featured.prefectures')}>
            <ChipRow wrap>
              {chip(t('course.featured.wholeRegion'), { theme, region }, !view.prefectureCode)}
              {prefectureCodes.map((code) =>
                chip(
                  format.prefecture(code),
                  { ...view, prefectureCode: code },
                  code === view.prefectureCode,
                ),
              )}
            </ChipRow>
          </View>
        )}
      </View>
    </TitledSection>
  );
}

const RING = 2;

const useStyles = themedStyles(({ colors }) => ({
  ring: { padding: RING, borderWidth: RING, borderColor: 'transparent', borderRadius: CORNER.card },
  chosen: { borderColor: colors.brand },
  tile: { minWidth: 168, borderRadius: CORNER.row, overflow: 'hidden' },
}));
