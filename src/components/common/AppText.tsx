import { StyleSheet } from 'react-native';
import {
  MAX_TEXT_GROWTH,
  scaledType,
  stylesFor,
  themedStyles,
  TYPE_SCALE,
  type AppTheme,
  type TypeVariant,
} from '@/theme';
import { PlainText } from './Plain';
import type { PlainTextProps } from './plainProps';

export type ColorName = keyof AppTheme['colors'];

export interface AppTextProps extends PlainTextProps {
  variant?: TypeVariant;
  color?: ColorName;
  centered?: boolean;
}

/** Large type grows less with the system's text size, as the platforms' own does. */
const growthLimit = (fontSize: number) => Math.max(1.2, Math.min(MAX_TEXT_GROWTH, 38 / fontSize));

export function AppText({ variant = 'body', color = 'text', centered, style, ...rest }: AppTextProps) {
  const inks = useInks();
  const face = TYPE_SCALE[variant];
  const limit = rest.maxFontSizeMultiplier ?? growthLimit(face.fontSize);
  return (
    <PlainText
      maxFontSizeMultiplier={limit}
      lineBreakStrategyIOS="standard"
      style={[face, scaledType(face, limit), inks[color], centered && styles.centered, style]}
      {...rest}
    />
  );
}

export const useInks = themedStyles(({ colors }) => stylesFor(colors, (color) => ({ color })));

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
