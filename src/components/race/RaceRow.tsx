import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { SPACE } from '@/theme';
import {
  AppText,
  DateBlock,
  Column,
  IconLine,
  Inline,
  ListingRow,
  Rule,
  type ListingCardProps,
} from '../common';
import { RaceRating } from './RaceRating';
import { RaceTags } from './RaceTags';
import { useDistanceLines, type DistanceLineParts } from './useDistanceLines';
import { useRaceDeadline, type ShownRace } from './useRaceStatus';

const DISTANCES_SHOWN = 3;

/** Children are further lines at its foot. */
export function RaceRow({
  race,
  section,
  children,
  ...card
}: PropsWithChildren<ListingCardProps & ShownRace>) {
  const { t } = useTexts();
  const format = useFormats();
  const deadline = useRaceDeadline(race, section);
  const lines = useDistanceLines(race);
  const hidden = race.distances.length - DISTANCES_SHOWN;
  return (
    <ListingRow
      {...card}
      leading={
        <Column gap="sm" style={styles.leading}>
          <DateBlock date={race.raceDate} />
          <RaceRating race={race} compact />
        </Column>
      }
      tags={<RaceTags race={race} section={section} />}
      title={format.name(race)}
    >
      <IconLine icon="location-outline">{format.place(race)}</IconLine>
      {deadline && (
        <IconLine icon="time-outline" urgent={deadline.isUrgent}>
          {deadline.text}
        </IconLine>
      )}
      <View style={styles.rule}>
        <Rule />
      </View>
      <View>
        {lines.slice(0, DISTANCES_SHOWN).map((line) => (
          <DistanceLine key={line.distance.id} {...line} marksFull={!race.isFull} />
        ))}
        {(hidden > 0 || race.distances.length === 0) && (
          <AppText variant="small" color="textSecond">
            {hidden > 0 ? t('common.moreDistances', { count: hidden }) : t('common.distancesUndecided')}
          </AppText>
        )}
      </View>
      {children}
    </ListingRow>
  );
}

function DistanceLine({
  distance,
  name,
  fee,
  feeYen,
  marksFull,
}: DistanceLineParts & { marksFull: boolean }) {
  const { t } = useTexts();
  return (
    <Inline wrap>
      <AppText variant="bodyBold" style={styles.name}>
        {name}
      </AppText>
      {marksFull && distance.placesLeft === 0 && (
        <AppText variant="captionBold" color="error">
          {t('common.full')}
        </AppText>
      )}
      <AppText variant="small" color={feeYen === null ? 'textSecond' : 'text'} style={styles.fee}>
        {fee}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  leading: { alignItems: 'center' },
  rule: { paddingVertical: SPACE.xs },
  name: { flexShrink: 1 },
  fee: { marginLeft: 'auto' },
});
