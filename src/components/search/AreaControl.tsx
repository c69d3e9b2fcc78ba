import { JAPAN_REGIONS } from '@domain/prefectures';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '@/i18n';
import { SPACE } from '@/theme';
import { prefectureOptions, regionOption } from '@/utils/search/choiceFilters';
import { AppText, Column, PillButton } from '../common';
import { OptionChips, type SearchControl } from './OptionChips';

export function AreaControl({ unfolded, ...control }: SearchControl & { unfolded: boolean }) {
  const { t, language } = useTexts();
  const { search } = control;
  const [showsPrefectures, setShowsPrefectures] = useState(unfolded);
  // Those chosen one by one stay in sight without the other forty, which would bury the rest of the sheet.
  const chosenSingly = JAPAN_REGIONS.filter((region) => !regionOption(region).isOn(search))
    .flatMap(prefectureOptions)
    .filter(({ isOn }) => isOn(search));
  const inSight = [...JAPAN_REGIONS.map(regionOption), ...(showsPrefectures ? [] : chosenSingly)];
  return (
    <Column gap="sm">
      <OptionChips options={inSight} {...control} />
      {showsPrefectures ? (
        JAPAN_REGIONS.filter(({ prefectureCodes }) => prefectureCodes.length > 1).map((region) => (
          <Column key={region.key} gap="xs">
            <AppText variant="smallBold" color="textSecond">
              {region[language]}
            </AppText>
            <OptionChips options={prefectureOptions(region)} {...control} />
          </Column>
        ))
      ) : (
        <PillButton
          kind="quiet"
          size="small"
          icon="chevron-down"
          label={t('search.byPrefecture')}
          onPress={() => setShowsPrefectures(true)}
          style={styles.unfold}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ unfold: { alignSelf: 'flex-start', marginLeft: -SPACE.lg } });
