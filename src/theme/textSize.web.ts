import type { TypeSize } from './textSize';

// React Native for Web sets text in pixels, which the browser's own text size does not reach.
const FONT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useFontScale = (): number => FONT_SCALE;

export function scaledType({ fontSize, lineHeight }: TypeSize, limit: number): TypeSize | undefined {
  const scale = Math.min(FONT_SCALE, limit);
  return scale > 1 ? { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale } : undefined;
}
