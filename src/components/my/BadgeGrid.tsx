import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BadgeKind } from '@domain/badges';
import type { Badge } from '@domain/schemas/member';
import { tokyoDate } from '@domain/time';
import type { RaceCategory } from '@domain/vocabulary';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import { CORNER, SPACE, themedStyles, useTextRoom } from '@/theme';
import { AppText, Icon, Tappable, type IconName } from '../common';
import { CastleStamp } from './CastleStamp';

const KIND_ICONS: Partial<Record<BadgeKind, IconName>> = { prefecture_all: 'earth', castle_title: 'ribbon' };
const CATEGORY_ICONS: Record<RaceCategory, IconName> = {
  road: 'footsteps',
  trail: 'trail-sign',
  ekiden: 'people',
  castle: 'shield',
  other: 'sparkles',
};

function Medal({ badge: { kind, rule, earnedAt } }: { badge: Badge }) {
  const styles = useStyles();
  const color = earnedAt ? 'onBrand' : 'textSecond';
  return (
    <View style={[styles.medal, !!earnedAt && styles.gilded]}>
      {kind === 'distance' ? (
        <AppText variant="figure" color={color} maxFontSizeMultiplier={1}>
          {`${Math.floor(rule.minKm ?? 0)}K`}
        </AppText>
      ) : (
        <Icon name={KIND_ICONS[kind] ?? CATEGORY_ICONS[rule.category ?? 'other']} size={30} color={color} />
      )}
      {!earnedAt && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={12} color="textSecond" />
        </View>
      )}
    </View>
  );
}

/** An earned badge leads to the record that earned it, and a missing stamp to its race. */
function BadgeTile({ badge, children }: { badge: Badge; children: ReactNode }) {
  const { t } = useTexts();
  const format = useFormats();
  const styles = useStyles();
  const { title: name, earnedAt, raceRecordId, progress, castle } = badge;

  const toGo = progress ? `${progress.count} / ${progress.target}` : t('my.badges.lockedShort');
  const note = earnedAt ? format.yearMonth(tokyoDate(earnedAt)) : toGo;
  const label = earnedAt ? t('my.badges.earned', { name }) : t('my.badges.locked', { name });
  const open = raceRecordId
    ? () => openScreen('Record', { id: raceRecordId })
    : castle && (() => openScreen('Race', { id: castle.raceId }));
  const tile = { 'aria-label': format.joined(label, (earnedAt || progress) && note), style: styles.tile };
  const face = (
    <>
      {children}
      <AppText variant="smallBold" color={earnedAt ? 'text' : 'textSecond'} centered>
        {name}
      </AppText>
      <AppText variant="caption" color="textSecond" centered>
        {note}
      </AppText>
    </>
  );
  return open ? (
    <Tappable {...tile} onPress={open}>
      {face}
    </Tappable>
  ) : (
    <View {...tile} accessible role="img">
      {face}
    </View>
  );
}

const ROOM_PER_TILE = 96;

export function BadgeGrid({ badges }: { badges: Badge[] }) {
  const styles = useStyles();
  const columns = Math.max(1, Math.min(3, Math.floor(useTextRoom() / ROOM_PER_TILE)));
  return (
    <View style={styles.grid}>
      {badges.map((badge) => (
        <View key={badge.id} style={{ width: `${Math.floor(1000 / columns) / 10}%` }}>
          <BadgeTile badge={badge}>
            {badge.castle ? (
              <CastleStamp castle={badge.castle} isEarned={!!badge.earnedAt} />
            ) : (
              <Medal badge={badge} />
            )}
          </BadgeTile>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => {
  const disc = { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.pill } as const;
  return {
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.xl, marginHorizontal: -SPACE.xs },
    tile: { paddingHorizontal: SPACE.xs },
    medal: {
      ...disc,
      alignSelf: 'center',
      width: 72,
      height: 72,
      marginBottom: SPACE.sm,
      borderWidth: 4,
      borderColor: colors.border,
      backgroundColor: colors.fill,
    },
    gilded: { borderColor: colors.stars, backgroundColor: colors.achievement },
    lock: {
      ...disc,
      position: 'absolute',
      right: -6,
      bottom: -6,
      padding: 5,
      backgroundColor: colors.background,
    },
  };
});
