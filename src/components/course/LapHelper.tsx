import { HALF_MARATHON_KM, MARATHON_KM } from '@domain/distance';
import { lapsToCover } from '@domain/laps';
import type { Course } from '@domain/schemas/course';
import { useState } from 'react';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { usePreferences } from '@/stores/preferences';
import { AppText, Panel, RadioChips, TitledSection } from '../common';

const TARGETS_KM = [3, 5, 10, 15, HALF_MARATHON_KM, 30, MARATHON_KM];
const USUAL_TARGET_KM = 10;

/** Only for a course that ends where it began, and for distances that take at least one lap of it. */
export function LapHelper({ course: { shape, distanceKm } }: { course: Course }) {
  const { t } = useTexts();
  const format = useFormats();
  const pace = usePreferences(({ paceSecPerKm }) => paceSecPerKm);
  const [wantedKm, setWantedKm] = useState(USUAL_TARGET_KM);
  const targets = TARGETS_KM.filter((km) => km >= distanceKm);
  const targetKm = targets.find((km) => km >= wantedKm);
  if (targetKm === undefined || (shape !== 'loop' && shape !== 'out_and_back')) return null;

  const { laps: count, restKm } = lapsToCover(targetKm, distanceKm);
  const laps = t(`course.laps.${shape}`, { count });
  return (
    <TitledSection title={t('course.laps.title')} icon="sync">
      <RadioChips
        label={t('course.laps.target')}
        options={targets.map((km) => ({ value: km, label: format.distance(km) }))}
        value={targetKm}
        onChange={setWantedKm}
      />
      <Panel accessible aria-live="polite" gap="xs">
        <AppText variant="small" color="textSecond">
          {t('course.laps.basis', { target: format.km(targetKm), lap: format.km(distanceKm) })}
        </AppText>
        <AppText variant="subtitle">
          {restKm === 0 ? laps : t('course.laps.andRest', { laps, rest: format.km(restKm) })}
        </AppText>
        {pace !== null && (
          <AppText variant="small" color="textSecond">
            {t('course.laps.time', {
              pace: format.pace(pace),
              time: format.duration((pace * targetKm) / 60),
            })}
          </AppText>
        )}
      </Panel>
    </TitledSection>
  );
}
