import { View } from 'react-native';
import { CORNER, SPACE, themedStyles } from '@/theme';
import { AppText } from './AppText';

export interface StripFigure {
  label: string;
  value: string;
  unit?: string;
  accent?: boolean;
}

/** Two or three figures side by side. They move onto further lines rather than shrink. */
export function FigureStrip({ figures }: { figures: readonly StripFigure[] }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value, unit, accent }) => (
        <View key={label} accessible style={styles.cell}>
          <AppText variant="figure" color={accent ? 'brandText' : 'text'} centered>
            {value}
            {!!unit && <AppText variant="captionBold" color="textSecond">{` ${unit}`}</AppText>}
          </AppText>
          <AppText variant="caption" color="textSecond" centered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, borderRadius: CORNER.card, overflow: 'hidden' },
  cell: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    gap: 2,
    paddingVertical: SPACE.lg,
    paddingHorizontal: SPACE.sm,
    backgroundColor: colors.surface,
  },
}));
