import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormats } from '@/i18n/formats';
import { themedStyles, useAppTheme } from '@/theme';
import { profileLine, profileScale } from '@/utils/profileLine';
import { AppText } from '../common';

/** The heights are written in this much room to the left of the plot. */
export const AXIS_WIDTH = 44;
const PLOT_HEIGHT = 120;
/** Fill beneath the lowest point, so that a level stretch is still a shape. */
const FOOT = 12;
const VIEW_WIDTH = 1000;
const DOT = 12;
const GRID_SHARES = [0, 0.5, 1];

interface ProfilePlotProps {
  heights: readonly number[];
  markedIndex: number;
  /** How far along each gate stands, from 0 to 1. */
  gateShares: number[];
}

/** The drawing alone. It takes no touches, so that their positions are measured from the chart's own edge. */
export function ProfilePlot({ heights, markedIndex, gateShares }: ProfilePlotProps) {
  const { colors } = useAppTheme();
  const format = useFormats();
  const styles = useStyles();
  const { lowest, span } = profileScale(heights);
  const line = profileLine(heights, VIEW_WIDTH, PLOT_HEIGHT);
  const markedShare = ((heights[markedIndex] ?? lowest) - lowest) / span;
  return (
    <View aria-hidden style={styles.plot}>
      {GRID_SHARES.map((share) => (
        <View key={share} style={[styles.gridLine, { bottom: FOOT + share * PLOT_HEIGHT }]}>
          <AppText variant="caption" color="textSecond" maxFontSizeMultiplier={1.2}>
            {format.metres(lowest + share * span)}
          </AppText>
        </View>
      ))}
      <Svg
        width="100%"
        height={PLOT_HEIGHT + FOOT + 2}
        viewBox={`0 -2 ${VIEW_WIDTH} ${PLOT_HEIGHT + FOOT + 2}`}
        preserveAspectRatio="none"
      >
        <Path d={`${line}V${PLOT_HEIGHT + FOOT}H0Z`} fill={colors.brand} opacity={0.14} />
        <Path
          d={line}
          fill="none"
          stroke={colors.brand}
          strokeWidth={2}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
        {gateShares.map((share) => (
          <Path
            key={share}
            testID="gate-mark"
            d={`M${share * VIEW_WIDTH} 0V${PLOT_HEIGHT + FOOT}`}
            stroke={colors.text}
            strokeDasharray="3 3"
            vectorEffect="non-scaling-stroke"
          />
        ))}
      </Svg>
      <View style={[styles.marker, { left: `${(markedIndex / (heights.length - 1)) * 100}%` }]}>
        <View style={[styles.dot, { bottom: FOOT + markedShare * PLOT_HEIGHT - DOT / 2 }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  plot: { pointerEvents: 'none' },
  gridLine: {
    position: 'absolute',
    left: -AXIS_WIDTH,
    right: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  marker: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.outline },
  dot: {
    position: 'absolute',
    left: -DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.brandText,
  },
}));
