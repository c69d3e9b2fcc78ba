import { useState } from 'react';
import { View } from 'react-native';
import { raceBarrier } from '@domain/entryBarrier';
import type { RaceInDetail } from '@domain/schemas/details';
import type { Round } from '@domain/schemas/round';
import { useClock } from '@/hooks/useClock';
import { useLiveEntry } from '@/hooks/useEntries';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import { openInBrowser } from '@/services/webPages';
import { asMember } from '@/stores/signIn';
import { CORNER, SPACE, themedStyles, useAppTheme } from '@/theme';
import { formOf } from '@/utils/entryTarget';
import { instantOfEnd, statusIn } from '@/utils/raceRounds';
import { AppText, Column, Grow, Inline, Panel, PillButton, StatusTag, TitledSection } from '../common';
import { DrawSheet } from '../entry/DrawSheet';
import { OpeningCountdown } from '../entry/WindowLine';
import { STATUS_TONES } from './RaceTags';
import { RoundFacts } from './RoundFacts';

interface RoundProps {
  race: RaceInDetail;
  round: Round;
}

/** A race's rounds in the order of their openings: who may enter, when, at what fee, and which is open now. */
export function RoundTimeline({ race }: { race: RaceInDetail }) {
  const { t } = useTexts();
  const rounds = [...race.rounds].sort(
    (a, b) => instantOfEnd(a, 'opening') - instantOfEnd(b, 'opening') || 0,
  );
  return (
    <TitledSection title={t('race.rounds.title')} icon="calendar">
      <Panel role="list" style={useStyles().panel}>
        {rounds.map((round, index) => (
          <RoundStop key={round.id} race={race} round={round} isLast={index === rounds.length - 1} />
        ))}
      </Panel>
    </TitledSection>
  );
}

function RoundStop({ race, round, isLast }: RoundProps & { isLast: boolean }) {
  const { t } = useTexts();
  const styles = useStyles();
  const { tones } = useAppTheme();
  const status = useClock(
    (now) => (race.disruption ? 'closed' : statusIn(race, round, now)),
    [round.opensAt, round.closesAt],
  );
  const tone = STATUS_TONES[status];
  const { text: color } = tones[tone];
  return (
    <Inline role="listitem" gap="md" testID={`round-${round.id}`} style={styles.stop}>
      <View aria-hidden style={styles.track}>
        <View style={[styles.dot, { borderColor: color }, status === 'open' && { backgroundColor: color }]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Grow style={!isLast && styles.spaced}>
        <Column gap="xs">
          <AppText
            role="heading"
            aria-level={3}
            variant="bodyBold"
            color={status === 'closed' ? 'textSecond' : 'text'}
          >
            {round.label}
          </AppText>
          <Inline gap="xs" wrap>
            <StatusTag tone={tone} label={t(`common.windowStatus.${status}`)} />
            <StatusTag
              tone={round.method === 'lottery' ? 'brand' : 'neutral'}
              label={t(`race.rounds.method.${round.method}`)}
            />
          </Inline>
          <RoundFacts race={race} round={round} />
          {status !== 'closed' && <RoundAction race={race} round={round} />}
          {round.method === 'lottery' && status !== 'opening_soon' && <DrawLink round={round} />}
        </Column>
      </Grow>
    </Inline>
  );
}

function RoundAction({ race, round }: RoundProps) {
  const { t } = useTexts();
  const format = useFormats();
  const styles = useStyles();
  const barrier = useClock((now) => raceBarrier(race, now, round), [round.opensAt, round.closesAt]);
  const entry = useLiveEntry({ raceId: race.id });
  const button = (label: string, onPress: () => void) => (
    <PillButton
      kind="secondary"
      size="small"
      label={label}
      spokenLabel={format.joined(label, round.label)}
      onPress={onPress}
      style={styles.action}
    />
  );
  const url = round.url ?? race.officialUrl;
  if (barrier === 'entered_elsewhere')
    return url && button(t('entry.organiserSite'), () => openInBrowser(url));
  // The action bar does all this for a race's only round.
  if (entry || race.rounds.length === 1) return null;

  const openForm = () => asMember(() => openScreen(...formOf({ raceId: race.id }, round.id)));
  if (barrier === null)
    return button(t(round.method === 'lottery' ? 'race.rounds.apply' : 'race.rounds.enter'), openForm);
  return (
    barrier === 'opening_soon' && (
      <Inline wrap spread>
        <OpeningCountdown opensAt={instantOfEnd(round, 'opening')} />
        {button(t('entry.draft.prepare'), openForm)}
      </Inline>
    )
  );
}

function DrawLink({ round }: { round: Round }) {
  const { t } = useTexts();
  const format = useFormats();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PillButton
        kind="secondary"
        size="small"
        icon="shield-checkmark-outline"
        label={t('entry.draw.title')}
        spokenLabel={format.joined(t('entry.draw.title'), round.label)}
        onPress={() => setOpen(true)}
        style={useStyles().action}
      />
      <DrawSheet
        roundId={round.id}
        applicationNumber={null}
        visible={isOpen}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const STOP_MARK_WIDTH = 14;

const useStyles = themedStyles(({ colors }) => ({
  panel: { gap: 0 },
  stop: { alignItems: 'stretch' },
  spaced: { paddingBottom: SPACE.xl },
  track: { alignItems: 'center', gap: SPACE.xs, paddingTop: SPACE.xs },
  dot: { width: STOP_MARK_WIDTH, height: STOP_MARK_WIDTH, borderRadius: CORNER.pill, borderWidth: 2 },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  action: { alignSelf: 'flex-start' },
}));
