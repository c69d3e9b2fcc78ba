import { useWindowDimensions } from 'react-native';

export interface TypeSize {
  fontSize: number;
  lineHeight?: number;
}

/** How much larger than usual the reader wants text. */
export const useFontScale = (): number => useWindowDimensions().fontScale;

/** Nothing on a phone, which scales text itself up to `maxFontSizeMultiplier`. */
export const scaledType = (_size: TypeSize, _limit: number): TypeSize | undefined => undefined;
