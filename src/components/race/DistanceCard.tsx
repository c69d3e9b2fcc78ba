import { StyleSheet, View } from 'react-native';
import type { RaceDistance } from '@domain/schemas/race';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { SPACE, useIsCramped } from '@/theme';
import { isJustKm } from '@/utils/entryOffer';
import { hasFewPlaces } from '@/utils/places';
import { AppText, Column, Inline, Panel, Rule, StatusTag } from '../common';
import { CaptionedFigure } from '../detail/CaptionedFigure';

function Figure({ label, value }: { label: string; value: string | null }) {
  const { t } = useTexts();
  const isCramped = useIsCramped();
  const type = value === null ? ({ color: 'textSecond' } as const) : ({ variant: 'bodyBold' } as const);
  return (
    <CaptionedFigure
      label={label}
      value={value ?? t('common.undecided')}
      style={!isCramped && styles.figure}
      {...type}
    />
  );
}

function PlacesTag({ distance }: { distance: RaceDistance }) {
  const { t } = useTexts();
  const { placesLeft: count } = distance;
  if (count === null) return null;
  if (count === 0) return <StatusTag tone="error" label={t('common.full')} />;
  return (
    <StatusTag
      tone={hasFewPlaces([distance]) ? 'warning' : 'success'}
      label={t('common.placesLeft', { count })}
    />
  );
}

/** `countsPlaces` is off where the places are not given out here, so that the count would mislead. */
export function DistanceCard({ distance, countsPlaces }: { distance: RaceDistance; countsPlaces: boolean }) {
  const { t } = useTexts();
  const format = useFormats();
  const { label, feeYen, timeLimitMin, capacity, gates } = distance;
  const km = distance.distanceKm === null ? format.duration(timeLimitMin) : format.km(distance.distanceKm);
  return (
    <Panel>
      <Inline wrap spread>
        <View style={styles.name}>
          <AppText role="heading" aria-level={3} variant="figure">
            {km}
          </AppText>
          {!isJustKm(distance) && (
            <AppText variant="small" color="textSecond">
              {label}
            </AppText>
          )}
        </View>
        {(countsPlaces || distance.placesLeft === 0) && (
          <View>
            <PlacesTag distance={distance} />
          </View>
        )}
      </Inline>
      <Inline wrap style={styles.figures}>
        <Figure label={t('common.fact.fee')} value={feeYen === null ? null : format.yen(feeYen)} />
        <Figure
          label={t('race.timeLimit')}
          value={timeLimitMin === null ? null : format.duration(timeLimitMin)}
        />
        <Figure label={t('race.start')} value={distance.startTime} />
        <Figure
          label={t('common.fact.capacity')}
          value={capacity === null ? null : t('race.people', { figure: format.number(capacity) })}
        />
      </Inline>
      {gates.length > 0 && (
        <>
          <Rule />
          <Column gap="xs">
            <AppText variant="caption" color="textSecond">
              {t('race.gates')}
            </AppText>
            <Inline gap="xs" wrap>
              {gates.map((gate) => (
                <StatusTag key={gate.km} label={`${format.km(gate.km)}  ${gate.closesAt}`} />
              ))}
            </Inline>
          </Column>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  figures: { columnGap: SPACE.lg, rowGap: SPACE.md, alignItems: 'flex-start' },
  figure: { flexGrow: 1, flexBasis: '40%' },
});
