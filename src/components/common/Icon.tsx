import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';
import { CORNER, styleFor, useToneStyles, type Tone } from '@/theme';
import { useInks, type ColorName } from './AppText';
import { PlainText, PlainView } from './Plain';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes the place of `color`. */
  tone?: Tone;
}

/**
 * Always decoration: the control or the text beside it carries the name. Its font loads with the app's own, so it is
 * a plain text; the library's component would look the font up again for each icon.
 */
export function Icon({ name, size = 20, color = 'text', tone }: IconProps) {
  const inks = useInks();
  const tones = useToneStyles();
  return (
    <PlainText
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, glyphOfSize(size), tone ? tones.text[tone] : inks[color]]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </PlainText>
  );
}

export function IconDisc({ name, size = 36, tone = 'brand' }: Omit<IconProps, 'color'>) {
  const { tint } = useToneStyles();
  return (
    <PlainView style={[styles.disc, square(size), tint[tone]]}>
      <Icon name={name} size={Math.round(size * 0.52)} tone={tone} />
    </PlainView>
  );
}

export const square = styleFor((size: number) => ({ width: size, height: size }));
const glyphOfSize = styleFor((size: number) => ({ ...square(size), fontSize: size, lineHeight: size }));

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.pill },
  glyph: {
    fontFamily: Ionicons.getFontFamily(),
    flexShrink: 0,
    textAlign: 'center',
    includeFontPadding: false,
    userSelect: 'none',
  },
});
