import { StyleSheet, View } from 'react-native';
import { distanceBarrier } from '@domain/entryBarrier';
import { currentFee, pricingRound } from '@domain/fees';
import { leadingRound, roundsFor } from '@domain/rounds';
import type { Race, RaceDistance } from '@domain/schemas/race';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { SPACE, useIsCramped } from '@/theme';
import { isJustKm } from '@/utils/entryOffer';
import { hasFewPlaces } from '@/utils/places';
import { AppText, Column, Inline, Panel, Rule, StatusTag } from '../common';
import { CaptionedFigure } from '../detail/CaptionedFigure';
import { DivisionList } from './DivisionList';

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

function PlacesTag({ race, distance }: { race: Race; distance: RaceDistance }) {
  const { t } = useTexts();
  const format = useFormats();
  const quota = useClock((now) => leadingRound(roundsFor(race, distance.id), now)?.quota);
  const { placesLeft: count } = distance;
  if (count === null) return null;
  if (count === 0) return <StatusTag tone="error" label={t('common.full')} />;
  return (
    <StatusTag
      tone={hasFewPlaces([distance], quota) ? 'warning' : 'success'}
      label={
        distance.partyMax > 1
          ? t('form.partiesLeft', { left: format.number(count) })
          : t('common.placesLeft', { count })
      }
    />
  );
}

export function DistanceCard({ race, distance }: { race: Race; distance: RaceDistance }) {
  const { t } = useTexts();
  const format = useFormats();
  const { label, distanceKm, timeLimitMin, capacity, gates, partyMin, partyMax, elevationGainM } = distance;
  const [round, feeYen, countsPlaces] = useClock(
    (now) =>
      [
        pricingRound(race, distance.id, now),
        currentFee(race, distance, now),
        // Where the places are not given out here and now, a count would mislead.
        distanceBarrier(race, distance, now) === null,
      ] as const,
  );
  const km = distanceKm === null ? format.duration(timeLimitMin) : format.km(distanceKm);
  const isParty = partyMax > 1;

  function feeText(amount: number): string {
    const fee = format.yen(amount);
    if (!isParty || amount === 0) return fee;
    return t(distance.feeUnit === 'party' ? 'race.party.fee' : 'race.party.feeEach', { fee });
  }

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
            <PlacesTag race={race} distance={distance} />
          </View>
        )}
      </Inline>
      <Inline wrap style={styles.figures}>
        <Figure label={t('common.fact.fee')} value={feeYen === null ? null : feeText(feeYen)} />
        {distanceKm !== null && (
          <Figure
            label={t('race.timeLimit')}
            value={timeLimitMin === null ? null : format.duration(timeLimitMin)}
          />
        )}
        {!!distance.date && <Figure label={t('common.fact.date')} value={format.day(distance.date)} />}
        <Figure label={t('race.start')} value={distance.startTime} />
        <Figure
          label={t('common.fact.capacity')}
          value={
            capacity === null
              ? null
              : t(isParty ? 'race.party.capacity' : 'race.people', { figure: format.number(capacity) })
          }
        />
        {isParty && (
          <Figure
            label={t('race.party.size')}
            value={t('race.party.runners', { size: format.range(String(partyMin), String(partyMax)) })}
          />
        )}
        {elevationGainM !== null && <Figure label={t('race.gain')} value={format.metres(elevationGainM)} />}
      </Inline>
      {distance.divisions.length > 0 && (
        <>
          <Rule />
          <DivisionList distance={distance} round={round} />
        </>
      )}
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
