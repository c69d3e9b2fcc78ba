import type { RaceInDetail } from '@domain/schemas/details';
import { useState } from 'react';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { ProfileChart } from '../charts/ProfileChart';
import { AppText, RadioChips, TitledSection } from '../common';

/** A profile is drawn over its distance's own length, so that the gates stand where the organiser counts them. */
export function RaceProfiles({ race, distanceId }: { race: RaceInDetail; distanceId?: string }) {
  const { t } = useTexts();
  const format = useFormats();
  const [chosenId, choose] = useState(distanceId);
  const profiled = race.distances.flatMap(({ distanceKm, ...distance }) => {
    const profile = race.profiles.find((each) => each.distanceId === distance.id);
    return profile && distanceKm !== null ? [{ ...distance, distanceKm, heights: profile.heights }] : [];
  });
  const shown = profiled.find(({ id }) => id === chosenId) ?? profiled[0];
  if (!shown) return null;

  const { id, label, distanceKm, heights, gates, elevationGainM } = shown;
  const gain = elevationGainM !== null && t('common.gain', { metres: format.metres(elevationGainM) });
  return (
    <TitledSection title={t('raceGuide.profiles')} icon="trending-up">
      {profiled.length > 1 && (
        <RadioChips
          label={t('race.distances')}
          options={profiled.map((each) => ({ value: each.id, label: each.label }))}
          value={id}
          onChange={choose}
        />
      )}
      <AppText variant="smallBold">{format.joined(profiled.length === 1 && label, gain)}</AppText>
      <ProfileChart key={id} distanceKm={distanceKm} heights={heights} gatesKm={gates.map(({ km }) => km)} />
      {gates.length > 0 && (
        <AppText variant="caption" color="textSecond">
          {t('raceGuide.gateMarks', {
            gates: format.joined(...gates.map(({ km, closesAt }) => `${format.km(km)} ${closesAt}`)),
          })}
        </AppText>
      )}
    </TitledSection>
  );
}
