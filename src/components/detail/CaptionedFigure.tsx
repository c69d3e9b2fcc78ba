import type { ComponentProps } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../common';

interface CaptionedFigureProps extends Pick<ComponentProps<typeof AppText>, 'variant' | 'color'> {
  label: string;
  value: string;
  style?: StyleProp<ViewStyle>;
}

export function CaptionedFigure({ label, value, style, ...type }: CaptionedFigureProps) {
  return (
    <View accessible style={style}>
      <AppText variant="caption" color="textSecond">
        {label}
      </AppText>
      <AppText {...type}>{value}</AppText>
    </View>
  );
}
