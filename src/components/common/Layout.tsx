import { StyleSheet } from 'react-native';
import { CORNER, SPACE, stylesFor, themedStyles, type AppTheme } from '@/theme';
import { PlainView } from './Plain';
import type { PlainViewProps } from './plainProps';

interface GapProps extends PlainViewProps {
  gap?: keyof typeof SPACE;
}

export function Column({ gap = 'md', style, ...rest }: GapProps) {
  return <PlainView style={[columnGaps[gap], style]} {...rest} />;
}

interface InlineProps extends GapProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Inline({ gap = 'sm', wrap, spread, style, ...rest }: InlineProps) {
  return (
    <PlainView style={[inlineGaps[gap], wrap && styles.wrap, spread && styles.spread, style]} {...rest} />
  );
}

/** Takes the room that is left in an `Inline`, and lets its text wrap. */
export function Grow({ style, ...rest }: PlainViewProps) {
  return <PlainView style={[styles.grow, style]} {...rest} />;
}

export const cardSurface = ({ colors, shadow }: AppTheme) => ({
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: CORNER.card,
  boxShadow: shadow,
});

/** `ink` is the one dark card that leads a screen; its text is `onInk`. */
export function Panel({ ink, gap = 'md', style, ...rest }: GapProps & { ink?: boolean }) {
  const themed = useStyles();
  return <Column gap={gap} style={[themed.panel, ink && themed.ink, style]} {...rest} />;
}

export function Rule() {
  return <PlainView style={useStyles().rule} />;
}

const columnGaps = StyleSheet.create(stylesFor(SPACE, (gap) => ({ gap })));
const inlineGaps = StyleSheet.create(
  stylesFor(SPACE, (columnGap) => ({
    flexDirection: 'row',
    alignItems: 'center',
    columnGap,
    rowGap: SPACE.xs,
  })),
);

const styles = StyleSheet.create({
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1, minWidth: 0 },
});

const useStyles = themedStyles((theme) => ({
  panel: { ...cardSurface(theme), padding: SPACE.xl },
  ink: { backgroundColor: theme.colors.ink, borderColor: theme.colors.ink, borderRadius: CORNER.hero },
  rule: { height: 1, backgroundColor: theme.colors.border },
}));
