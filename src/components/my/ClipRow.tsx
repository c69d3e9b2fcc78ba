import { useRef } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView, Swipeable } from 'react-native-gesture-handler';
import type { ShownClip } from '@/hooks/useClips';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { haptics } from '@/services/haptics';
import { openScreen } from '@/services/navigation';
import { unclipRace } from '@/stores/clips';
import { CORNER, SPACE, themedStyles } from '@/theme';
import {
  AppText,
  Column,
  DateBlock,
  Icon,
  IconButton,
  IconLine,
  Inline,
  ListingRow,
  StatusTag,
  useToasts,
} from '../common';
import { RaceRow } from '../race/RaceRow';
import { MarkButton, MarkTag } from '../season/MarkControls';

const SWIPE_WIDTH = 120;

export function ClipRow({ clip }: { clip: ShownClip }) {
  const { race } = clip;
  const { t } = useTexts();
  const format = useFormats();
  const styles = useStyles();
  const toasts = useToasts();
  // In a browser, the end of a drag is also a click on the row.
  const isSwiping = useRef(false);

  function remove() {
    isSwiping.current = false;
    haptics.tap();
    toasts.offerUndo(t('my.clips.removed'), unclipRace(race));
  }

  const bin = (
    <IconButton
      icon="trash-outline"
      size="small"
      color="textSecond"
      label={t('my.clips.removeOne', { name: format.name(race) })}
      onPress={remove}
    />
  );

  const behind = () => (
    <View aria-hidden style={styles.behind}>
      <Icon name="trash" color="error" />
      <AppText variant="smallBold" color="error">
        {t('my.clips.remove')}
      </AppText>
    </View>
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      {/* Keyed, because the list recycles rows and a swiped one must not come back open. */}
      <Swipeable
        key={race.id}
        testID={`swipe-${race.id}`}
        renderRightActions={behind}
        rightThreshold={SWIPE_WIDTH * 0.75}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
        onSwipeableClose={() => (isSwiping.current = false)}
        onSwipeableOpen={remove}
      >
        {clip.isWithdrawn ? (
          <ListingRow
            leading={<DateBlock date={race.raceDate} />}
            tags={<StatusTag label={t('my.clips.withdrawn')} />}
            title={format.name(race)}
            trailing={bin}
            onPress={() => isSwiping.current || toasts.fail(t('my.clips.withdrawnHint'))}
          >
            <IconLine icon="location-outline">{format.place(race)}</IconLine>
            <ClipNotes clip={clip} />
          </ListingRow>
        ) : (
          <RaceRow
            race={race}
            onPress={() => isSwiping.current || openScreen('Race', { id: race.id })}
            trailing={bin}
          >
            <ClipNotes clip={clip} />
          </RaceRow>
        )}
      </Swipeable>
      {!clip.isWithdrawn && (
        <View style={styles.below}>
          <MarkButton race={race} />
        </View>
      )}
    </GestureHandlerRootView>
  );
}

function ClipNotes({ clip: { mark, note, isPending, hasDraft, isFromPortal } }: { clip: ShownClip }) {
  const { t } = useTexts();
  const styles = useStyles();
  if (!(mark || note || isPending || hasDraft || isFromPortal)) return null;
  return (
    <Column gap="xs" style={styles.clearOfBin}>
      <Inline wrap gap="xs">
        {mark && <MarkTag mark={mark} />}
        {isPending && <StatusTag tone="warning" icon="sync" label={t('my.clips.pending')} />}
        {hasDraft && <StatusTag tone="info" icon="create" label={t('my.clips.draft')} />}
        {isFromPortal && <StatusTag label={t('my.clips.fromPortal')} />}
      </Inline>
      {!!note && <IconLine icon="document-text-outline">{note}</IconLine>}
    </Column>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  clearOfBin: { paddingRight: SPACE.xxl },
  root: { flexGrow: 0 },
  below: { alignItems: 'flex-end', marginTop: -SPACE.xs, marginBottom: -SPACE.md },
  behind: {
    width: SWIPE_WIDTH,
    marginLeft: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: CORNER.card,
    backgroundColor: tones.error.tint,
  },
}));
