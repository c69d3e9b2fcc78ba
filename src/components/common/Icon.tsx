import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text, View } from 'react-native';
import { useAppTheme, type Tone } from '@/theme';
import type { ColorName } from './AppText';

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
  const { colors, tones } = useAppTheme();
  return (
    <View aria-hidden style={[styles.centre, { width: size, height: size }]}>
      <Text
        allowFontScaling={false}
        style={[styles.glyph, { fontSize: size, color: tone ? tones[tone].text : colors[color] }]}
      >
        {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
      </Text>
    </View>
  );
}

export function IconDisc({ name, size = 36, tone = 'brand' }: Omit<IconProps, 'color'>) {
  const { tones } = useAppTheme();
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: tones[tone].tint };
  return (
    <View style={[styles.centre, disc]}>
      <Icon name={name} size={Math.round(size * 0.52)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
