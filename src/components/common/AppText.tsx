import { Text, type TextProps } from 'react-native';
import { TYPE_SCALE, useAppTheme, type AppTheme, type TypeVariant } from '@/theme';

export type ColorName = keyof AppTheme['colors'];

export interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
  centered?: boolean;
}

/** Large type grows less with the system's text size, as the platforms' own does. */
const growthLimit = (fontSize: number) => Math.max(1.2, Math.min(2, 38 / fontSize));

export function AppText({ variant = 'body', color = 'text', centered, style, ...rest }: AppTextProps) {
  const { colors } = useAppTheme();
  const face = TYPE_SCALE[variant];
  return (
    <Text
      maxFontSizeMultiplier={growthLimit(face.fontSize)}
      style={[face, { color: colors[color] }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
