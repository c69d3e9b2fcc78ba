import type { GestureResponderEvent, TextProps, ViewProps } from 'react-native';

type Meaning = 'role' | 'accessible' | 'aria-label' | 'aria-hidden';

export type PlainViewProps = Pick<ViewProps, 'style' | 'children' | 'testID' | 'aria-live' | Meaning>;

export interface PlainButtonProps
  extends PlainViewProps, Pick<ViewProps, 'aria-checked' | 'aria-busy' | 'aria-valuetext'> {
  onPress: (event: GestureResponderEvent) => void;
  disabled?: boolean;
}

type TextFlow = 'numberOfLines' | 'selectable' | 'lineBreakStrategyIOS';
type TextGrowth = 'allowFontScaling' | 'maxFontSizeMultiplier';

export interface PlainTextProps
  extends
    Pick<TextProps, 'style' | 'children' | Meaning | TextFlow | TextGrowth>,
    Pick<ViewProps, 'aria-live'> {
  'aria-level'?: 1 | 2 | 3;
}
