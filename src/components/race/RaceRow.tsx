import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { SPACE, TAP_TARGET } from '@/theme';
import { AppText, DateBlock, Inline, ListingRow, type ListingCardProps } from '../common';
import { RaceRating } from './RaceRating';
import { RaceTags } from './RaceTags';
import { useDistanceLines, type DistanceLineParts } from './useDistanceLines';
import { useRaceDeadline, type ShownRace } from './useRaceStatus';

const DISTANCES_SHOWN = 2;

/** Four lines, so that four races fit a phone's screen. Children are further lines at its foot. */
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
    <ListingRow {...card} dense leading={<DateBlock date={race.raceDate} />} title={format.name(race)}>
      <Inline gap="xs">
        <AppText variant="small" color="textSecond" numberOfLines={1} style={styles.grows}>
          {format.joined(format.away(race.kmAway), format.place(race))}
        </AppText>
        <RaceRating race={race} compact />
      </Inline>
      <Inline gap="xs" wrap style={styles.tight}>
        <RaceTags race={race} section={section} />
        {deadline && (
          <AppText
            variant={deadline.isUrgent ? 'captionBold' : 'caption'}
            color={deadline.isUrgent ? 'brandText' : 'textSecond'}
            style={styles.shrinks}
          >
            {deadline.text}
          </AppText>
        )}
        {!!deadline?.roundName && (
          <AppText
            variant="caption"
            color="textSecond"
            numberOfLines={1}
            style={[styles.shrinks, !!card.trailing && styles.besideTrailing]}
          >
            {deadline.roundName}
          </AppText>
        )}
      </Inline>
      <Inline wrap style={[styles.tight, !!card.trailing && styles.besideTrailing]}>
        {lines.slice(0, DISTANCES_SHOWN).map((line) => (
          <DistanceAndFee key={line.distance.id} {...line} marksFull={!race.isFull} />
        ))}
        {(hidden > 0 || race.distances.length === 0) && (
          <AppText
            variant="caption"
            color="textSecond"
            aria-label={hidden > 0 ? t('common.moreDistances', { count: hidden }) : undefined}
          >
            {hidden > 0 ? `+${hidden}` : t('common.distancesUndecided')}
          </AppText>
        )}
      </Inline>
      {children}
    </ListingRow>
  );
}

function DistanceAndFee({
  distance,
  name,
  fee,
  feeYen,
  marksFull,
}: DistanceLineParts & { marksFull: boolean }) {
  const { t } = useTexts();
  return (
    <Inline gap="xs" wrap style={[styles.tight, styles.shrinks]}>
      <AppText variant="smallBold" style={styles.shrinks}>
        {name}
      </AppText>
      <AppText variant="small" color={feeYen === null ? 'textSecond' : 'text'}>
        {fee}
      </AppText>
      {marksFull && distance.placesLeft === 0 && (
        <AppText variant="captionBold" color="error">
          {t('common.full')}
        </AppText>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tight: { rowGap: 0 },
  grows: { flex: 1 },
  shrinks: { flexShrink: 1 },
  besideTrailing: { paddingRight: TAP_TARGET - SPACE.xl },
});
