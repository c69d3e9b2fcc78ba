import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { openScreen } from '@/services/navigation';
import { CORNER, SPACE, themedStyles, useAppTheme, useTextRoom } from '@/theme';
import type { Destination } from '@/types/navigation';
import { AppText, Column, Icon, Inline, Panel, Tappable, type IconName } from '../common';

interface HeroCardProps {
  icon: IconName;
  /** What the figure counts, or what the card is. */
  label: string;
  /** Such as あと2日: its digits are set large. */
  figure?: string;
  title: string;
  lines: (string | null | false | undefined)[];
  /** Beside the action. */
  note?: string;
  action: string;
  destination: Destination;
}

/** From this width the drawing fits beside the longest figure. */
const ROOMY_WIDTH = 375;

export function HeroCard({ icon, label, figure, title, lines, note, action, destination }: HeroCardProps) {
  const styles = useStyles();
  const hasRoom = useTextRoom() >= ROOMY_WIDTH && !!figure;
  return (
    <Tappable testID="hero" onPress={() => openScreen(...destination)} style={styles.target}>
      <Panel ink style={styles.card}>
        <TrackBend scale={hasRoom ? 1 : 0.5} />
        <View style={styles.lead}>
          <Inline gap="xs">
            <Icon name={icon} size={15} color="brand" />
            <AppText variant="smallBold" color="brand" style={styles.shrinks}>
              {label}
            </AppText>
          </Inline>
          {!!figure && <HeroFigure text={figure} />}
        </View>
        <Column gap="xs">
          <AppText variant={figure ? 'heading' : 'subtitle'} color="onInk" numberOfLines={3}>
            {title}
          </AppText>
          {lines.filter(Boolean).map((line, index) => (
            <AppText key={index} variant="small" color="onInkSecond" numberOfLines={3}>
              {line}
            </AppText>
          ))}
        </Column>
        <Inline wrap spread>
          <Inline gap="xs" style={styles.action}>
            <AppText variant="smallBold" color="onBrand" style={styles.shrinks}>
              {action}
            </AppText>
            <Icon name="arrow-forward" size={15} color="onBrand" />
          </Inline>
          {!!note && (
            <AppText variant="caption" color="onInkSecond">
              {note}
            </AppText>
          )}
        </Inline>
      </Panel>
    </Tappable>
  );
}

/** Splitting on a captured number leaves the numbers at the odd places. */
function HeroFigure({ text }: { text: string }) {
  const parts = text.split(/(\d[\d.:]*)/);
  return (
    <AppText variant="hero" color="onInk">
      {parts.map((part, index) =>
        index % 2 === 1 || parts.length === 1 ? (
          part
        ) : (
          <AppText key={index} variant="figure" color="onInk" style={UNIT}>
            {part}
          </AppText>
        ),
      )}
    </AppText>
  );
}

// iOS takes a line's height from its first run of text, so the small runs must not bring their own.
const UNIT = { lineHeight: undefined };

const LANE_RADII = [16, 28, 40, 52, 64];
const laneOf = (radius: number) => `M120 ${30 - radius}H72a${radius} ${radius} 0 0 0 0 ${2 * radius}H120`;

/** The bend of a running track, with a runner in the third lane. */
function TrackBend({ scale }: { scale: number }) {
  const { brand } = useAppTheme().colors;
  return (
    <View aria-hidden style={useStyles().bend}>
      <Svg width={120 * scale} height={100 * scale} viewBox="0 0 120 100" fill="none">
        <Path d={LANE_RADII.map(laneOf).join('')} stroke={brand} strokeWidth={1.5} opacity={0.4} />
        <Path d="M38 -1A46 46 0 0 0 72 76H90" stroke={brand} strokeWidth={5} strokeLinecap="round" />
        <Circle cx={101} cy={76} r={4.5} fill={brand} />
      </Svg>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { borderRadius: CORNER.hero },
  card: { position: 'relative', zIndex: 0, overflow: 'hidden', borderWidth: 0 },
  bend: { position: 'absolute', zIndex: -1, top: 0, right: 0 },
  lead: { paddingRight: SPACE.page },
  shrinks: { flexShrink: 1 },
  action: {
    minHeight: 36,
    maxWidth: '100%',
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.pill,
    backgroundColor: colors.brand,
  },
}));
