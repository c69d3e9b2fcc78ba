import { JAPAN_REGIONS } from '@domain/prefectures';
import type { Course } from '@domain/schemas/course';
import { COURSE_THEMES } from '@domain/vocabulary';
import { View } from 'react-native';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { CORNER, themedStyles } from '@/theme';
import { coursesInView, type CollectionView } from '@/utils/featuredCollection';
import { AppText, Cover, Icon, Inline, Rail, Tappable, RadioChips, TitledSection } from '../common';
import { THEME_MOTIFS } from './CourseCover';

interface ChoicesProps {
  courses: readonly Course[];
  view: CollectionView;
  onChange: (view: CollectionView) => void;
}

/** The themes that the chosen area has, each with its count there, so no choice leads to an empty list. */
export function ThemeTiles({ courses, view, onChange }: ChoicesProps) {
  const { t } = useTexts();
  const styles = useStyles();
  const themes = COURSE_THEMES.map((theme) => ({
    theme,
    count: coursesInView(courses, { ...view, theme }).length,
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
              onPress={() => onChange({ ...view, theme: isChosen ? undefined : theme })}
              style={[styles.ring, isChosen && styles.chosen]}
            >
              <View style={styles.tile}>
                <Cover motifs={[THEME_MOTIFS[theme]]} seed={theme} shape="card">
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

  const withCounts = <Value,>(
    options: { value: Value; name: string }[],
    viewOf: (value: Value) => CollectionView,
  ) =>
    options.flatMap(({ value, name }) => {
      const count = coursesInView(courses, viewOf(value)).length;
      return count > 0 ? { value, label: `${name} ${count}` } : [];
    });
  const inRegion = (key: CollectionView['region']) => ({ theme, region: key });
  const inPrefecture = (prefectureCode: number | undefined) => ({ theme, region, prefectureCode });
  const regions = [
    { value: undefined, name: t('course.featured.everywhere') },
    ...JAPAN_REGIONS.map((each) => ({ value: each.key, name: each[language] })),
  ];
  const prefectures = [
    { value: undefined, name: t('course.featured.wholeRegion') },
    ...prefectureCodes.map((code) => ({ value: code, name: format.prefecture(code) })),
  ];

  return (
    <TitledSection title={t('course.featured.regions')}>
      <View>
        <RadioChips
          label={t('course.featured.regions')}
          options={withCounts(regions, inRegion)}
          value={region}
          onChange={(key) => onChange(inRegion(key))}
        />
        {prefectureCodes.length > 1 && (
          <RadioChips
            wrap
            label={t('course.featured.prefectures')}
            options={withCounts(prefectures, inPrefecture)}
            value={view.prefectureCode}
            onChange={(code) => onChange(inPrefecture(code))}
          />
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
