import { View } from 'react-native';
import { JAPAN_REGIONS, prefectureOf } from '@domain/prefectures';
import { useTexts } from '@/i18n';
import { CORNER, SPACE, themedStyles } from '@/theme';
import { AppText, Column, Icon, Inline } from '../common';

/** All 47 from north to south, region by region. */
export function PrefectureList({ covered }: { covered: number[] }) {
  const { t, language } = useTexts();
  const styles = useStyles();
  return JAPAN_REGIONS.map((region) => (
    <Column key={region.key} gap="sm">
      <Inline spread>
        <AppText role="heading" aria-level={2} variant="bodyBold" style={styles.region}>
          {region[language]}
        </AppText>
        <AppText variant="smallBold" color="textSecond">
          {`${region.prefectureCodes.filter((code) => covered.includes(code)).length} / ${region.prefectureCodes.length}`}
        </AppText>
      </Inline>
      <View style={styles.cells}>
        {region.prefectureCodes.map((code) => {
          const prefecture = prefectureOf(code);
          const isCovered = covered.includes(code);
          const label = t(isCovered ? 'my.badges.covered' : 'my.badges.uncovered', {
            name: prefecture[language],
          });
          return (
            <View
              key={code}
              accessible
              role="img"
              aria-label={label}
              style={[styles.cell, isCovered && styles.covered]}
            >
              {isCovered && <Icon name="checkmark" size={14} color="onBrand" />}
              <AppText
                variant={isCovered ? 'smallBold' : 'small'}
                color={isCovered ? 'onBrand' : 'textSecond'}
              >
                {language === 'ja' ? prefecture.short : prefecture.en}
              </AppText>
            </View>
          );
        })}
      </View>
    </Column>
  ));
}

const useStyles = themedStyles(({ colors }) => ({
  region: { flexShrink: 1 },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 62,
    padding: SPACE.sm,
    borderRadius: CORNER.thumb,
    backgroundColor: colors.fill,
  },
  covered: { backgroundColor: colors.achievement },
}));
