import { useState } from 'react';
import { JAPAN_REGIONS } from '@domain/prefectures';
import { useTexts } from '@/i18n';
import { narrowHome, regionsWithKeys, useHomeArea } from '@/stores/homeArea';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { AppText, ChipRow, ChoiceChip, PillButton, Sheet } from '../common';

/** The chosen regions, which open the sheet that changes them, and the switch that narrows the view to them. */
export function HomeRegions() {
  const { t, language } = useTexts();
  const [isChoosing, setChoosing] = useState(false);
  const { isNarrowed } = useHomeArea();
  const keys = usePreferences(({ homeRegions }) => homeRegions);
  const [first = '', ...others] = regionsWithKeys(keys).map((region) => region[language]);
  const names = others.length > 0 ? t('home.regions.andMore', { name: first, count: others.length }) : first;

  const choose = (homeRegions: string[]) => setPreferences({ homeRegions });
  const close = () => setChoosing(false);

  return (
    <ChipRow wrap>
      <ChoiceChip
        icon="location"
        label={names || t('home.regions.choose')}
        onPress={() => setChoosing(true)}
      />
      {!!names && (
        <ChoiceChip
          icon={isNarrowed ? 'checkmark' : undefined}
          label={t('home.regions.only')}
          selected={isNarrowed}
          onPress={() => narrowHome(!isNarrowed)}
        />
      )}
      <Sheet
        visible={isChoosing}
        title={t('home.regions.title')}
        onClose={close}
        action={names ? { label: t('home.regions.clear'), onPress: () => choose([]) } : undefined}
        footer={<PillButton label={t('common.done')} onPress={close} />}
      >
        <AppText color="textSecond">{t('home.regions.explanation')}</AppText>
        <ChipRow wrap>
          {JAPAN_REGIONS.map(({ key, [language]: name }) => (
            <ChoiceChip
              key={key}
              label={name}
              selected={keys.includes(key)}
              onPress={() =>
                choose(keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key])
              }
            />
          ))}
        </ChipRow>
      </Sheet>
    </ChipRow>
  );
}
