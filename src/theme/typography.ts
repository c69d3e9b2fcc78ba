import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { scaledType } from './textSize';

/** A family a weight, because Android ignores `fontWeight` for bundled fonts. */
export const FONT_NAMES = { regular: 'NotoSansJP-Regular', heavy: 'NotoSansJP-ExtraBold' } as const;

// The browser paints with its own Japanese font until ours has arrived.
const withFallback = (name: string) =>
  Platform.OS === 'web' ? `${name}, "Hiragino Sans", "Yu Gothic UI", sans-serif` : name;

export const FONT_FAMILY = {
  regular: withFallback(FONT_NAMES.regular),
  heavy: withFallback(FONT_NAMES.heavy),
};

const face = (weight: keyof typeof FONT_FAMILY, fontSize: number, lineHeight: number) =>
  ({
    fontFamily: FONT_FAMILY[weight],
    fontSize,
    lineHeight,
    letterSpacing: fontSize >= 20 ? -0.02 * fontSize : 0,
    includeFontPadding: false,
  }) satisfies TextStyle;

export const TYPE_SCALE = StyleSheet.create({
  caption: face('regular', 11, 16),
  captionBold: face('heavy', 11, 16),
  small: face('regular', 13, 19),
  smallBold: face('heavy', 13, 19),
  body: face('regular', 15, 23),
  bodyBold: face('heavy', 15, 22),
  heading: face('heavy', 17, 24),
  figure: face('heavy', 20, 27),
  subtitle: face('heavy', 24, 32),
  title: face('heavy', 28, 37),
  display: face('heavy', 34, 43),
  hero: face('heavy', 48, 58),
});
export type TypeVariant = keyof typeof TYPE_SCALE;

export const MAX_TEXT_GROWTH = 2;

// Safari zooms the page in on any smaller input.
const input = { fontFamily: FONT_FAMILY.regular, fontSize: 16 };
export const INPUT_TYPE = { ...input, ...scaledType(input, MAX_TEXT_GROWTH) };
