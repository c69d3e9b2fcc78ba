import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  cutoffsOf,
  finishOutlook,
  hasUntimedGates,
  type CutoffOutlook,
  type FinishOutlook,
} from '@domain/finishing';
import type { Race, RaceDistance } from '@domain/schemas/race';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { usePreferences } from '@/stores/preferences';
import {
  AppText,
  Grow,
  Inline,
  NoticeBanner,
  Panel,
  PillButton,
  Rule,
  RadioChips,
  TitledSection,
} from '../common';
import { PaceSheet } from '../pace/PaceSheet';

interface FinishCheckProps {
  race: Race;
  /** The one that the runner searched for. */
  distanceId?: string;
}

/** "Can I finish?": the runner's margin at each gate and at the finish, for a distance that is always named. */
export function FinishCheck({ race, distanceId }: FinishCheckProps) {
  const { t } = useTexts();
  const [chosenId, setChosenId] = useState(distanceId);
  const distances = race.distances.filter(({ distanceKm }) => distanceKm !== null);
  const firstTimed = distances.find((distance) => cutoffsOf(distance).length > 0);
  if (!firstTimed) return null;

  const distance = distances.find(({ id }) => id === chosenId) ?? firstTimed;
  return (
    <TitledSection title={t('race.finish.title')} icon="speedometer">
      {race.distances.length > 1 && (
        <RadioChips
          wrap
          label={t('race.distance')}
          options={distances.map(({ id, label }) => ({ value: id, label }))}
          value={distance.id}
          onChange={setChosenId}
        />
      )}
      <Outlook distance={distance} />
    </TitledSection>
  );
}

function Outlook({ distance }: { distance: RaceDistance }) {
  const { t } = useTexts();
  const format = useFormats();
  const paceSec = usePreferences(({ paceSecPerKm }) => paceSecPerKm);
  const startDelayMin = usePreferences((preferences) => preferences.startDelayMin);
  const [isSetting, setSetting] = useState(false);

  // The pace that is needed does not depend on the runner's own.
  const outlook = finishOutlook(distance, { paceSec: paceSec ?? 0, startDelayMin });
  if (!outlook) return <NoticeBanner message={t('race.finish.noLimits', { name: distance.label })} />;

  return (
    <>
      <Panel>
        <Verdict outlook={outlook} hasPace={paceSec !== null} areGatesUntimed={hasUntimedGates(distance)} />
        {paceSec === null ? (
          <AppText variant="small" color="textSecond">
            {t('race.finish.lead')}
          </AppText>
        ) : (
          <>
            {outlook.cutoffs.map((cutoff) => (
              <CutoffLine key={`${cutoff.km}/${cutoff.closesAt}`} cutoff={cutoff} />
            ))}
            <Rule />
            <View>
              <AppText variant="smallBold">
                {format.joined(
                  t('race.finish.myPace', { pace: format.pace(paceSec) }),
                  t('race.finish.delay', { minutes: startDelayMin }),
                )}
              </AppText>
              <AppText variant="caption" color="textSecond">
                {t('race.finish.caveat')}
              </AppText>
            </View>
          </>
        )}
        <PillButton
          kind="secondary"
          label={t(paceSec === null ? 'race.finish.setPace' : 'race.finish.changePace')}
          onPress={() => setSetting(true)}
        />
      </Panel>
      <PaceSheet asksStartDelay visible={isSetting} onClose={() => setSetting(false)} />
    </>
  );
}

function Verdict({
  outlook: { tightest, canFinish },
  hasPace,
  areGatesUntimed,
}: {
  outlook: FinishOutlook;
  hasPace: boolean;
  areGatesUntimed: boolean;
}) {
  const { t } = useTexts();
  const format = useFormats();
  const needed =
    tightest.neededPaceSec === null
      ? t('race.finish.impossible')
      : t('race.finish.needed', { pace: format.pace(tightest.neededPaceSec) });
  if (areGatesUntimed && canFinish !== false)
    return (
      <NoticeBanner
        title={t('race.finish.untimedGates')}
        message={t('race.finish.forLimitAlone', { needed })}
      />
    );
  if (!hasPace) return <AppText variant="heading">{needed}</AppText>;
  if (canFinish === null) return <NoticeBanner title={t('race.finish.gatesOnly')} message={needed} />;
  return (
    <NoticeBanner
      tone={canFinish ? 'success' : 'warning'}
      title={t(canFinish ? 'race.finish.yes' : 'race.finish.no')}
      message={needed}
    />
  );
}

function CutoffLine({ cutoff: { km, closesAt, limitMin, marginSec } }: { cutoff: CutoffOutlook }) {
  const { t } = useTexts();
  const format = useFormats();
  const isLate = marginSec < 0;
  // Rounded against the runner, so that there is never less time than it says.
  const time = format.duration(Math.abs(Math.floor(marginSec / 60)));
  return (
    <Inline accessible>
      <Grow>
        <AppText variant="bodyBold">{closesAt ? format.km(km) : t('race.finish.goal')}</AppText>
        <AppText variant="small" color="textSecond">
          {closesAt
            ? t('race.finish.closesAt', { time: closesAt })
            : t('race.finish.limit', { time: format.duration(limitMin) })}
        </AppText>
      </Grow>
      <AppText variant="bodyBold" color={isLate ? 'error' : 'success'} style={styles.margin}>
        {t(isLate ? 'race.finish.behind' : 'race.finish.ahead', { time })}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({ margin: { maxWidth: '55%', textAlign: 'right' } });
