import { View } from 'react-native';
import { useTexts } from '@/i18n';
import { CORNER, themedStyles } from '@/theme';
import { AppText, Panel } from '../common';

interface TallyProps {
  label: string;
  count: number;
  target: number;
}

/** How much of a collection is complete. */
export function Tally({ label, count, target }: TallyProps) {
  const { t } = useTexts();
  const styles = useStyles();
  return (
    <Panel ink gap="xs" accessible role="img" aria-label={t('my.badges.tally', { label, count, target })}>
      <AppText variant="smallBold" color="onInkSecond">
        {label}
      </AppText>
      <AppText variant="hero" color="achievement">
        {count}
        <AppText variant="figure" color="onInkSecond">{` / ${target}`}</AppText>
      </AppText>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${(100 * count) / Math.max(target, 1)}%` }]} />
      </View>
    </Panel>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: CORNER.pill, backgroundColor: colors.outline },
  done: { height: '100%', backgroundColor: colors.achievement },
}));
