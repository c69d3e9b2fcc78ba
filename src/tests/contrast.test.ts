import { APP_THEMES } from '@/theme';
import { COVER_COLORS } from '@/theme/coverColors';

// WCAG 2's relative luminance.
function luminance(hex: string): number {
  const channel = (start: number) => {
    const value = parseInt(hex.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

function contrast(pair: string[]): number {
  const shifted = pair.map((color) => luminance(color) + 0.05);
  return Math.max(...shifted) / Math.min(...shifted);
}

it.each(Object.values(APP_THEMES))('keeps text at a contrast of 4.5 in $scheme', ({ colors, tones }) => {
  const texts = [colors.text, colors.textThird, ...Object.values(tones).map(({ text }) => text)];
  const pairs = [
    ...texts.flatMap((text) => [colors.background, colors.card, colors.fill].map((ground) => [text, ground])),
    ...Object.values(tones).flatMap(({ text, tint }) =>
      [text, colors.textSecond].map((color) => [color, tint]),
    ),
    ...Object.values(COVER_COLORS).flatMap((colourings) => colourings.map(({ sky }) => [colors.onInk, sky])),
    [colors.onBrand, colors.brand],
    [colors.onInkSecond, colors.ink],
    [colors.textSecond, colors.raised],
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
