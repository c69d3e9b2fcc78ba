import { PALETTES, type Palette } from '@domain/palette';

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'error' | 'info';

export interface AppTheme {
  scheme: 'light' | 'dark';
  colors: Palette & {
    /** Fields, chips and tracks: shows on the background and on a card. */
    fill: string;
    /** The outline of a control that is off, at 3:1. */
    outline: string;
    /** The chosen segment, on `fill`. */
    thumb: string;
    warning: string;
    info: string;
    scrim: string;
    /** Near-black in both schemes: the hero card, toasts and the offline bar. */
    ink: string;
    onInk: string;
    onInkSecond: string;
  };
  /** `text` passes AA on its `tint`, on a card and on the background. */
  tones: Record<Tone, { text: string; tint: string }>;
  shadow: string;
}

const ON_INK = { onInk: '#FFFFFF', onInkSecond: '#B8B8B8' };

function compose(
  scheme: AppTheme['scheme'],
  further: Omit<AppTheme['colors'], keyof Palette | keyof typeof ON_INK>,
  tints: Record<Exclude<Tone, 'neutral'>, string>,
): AppTheme {
  const colors = { ...PALETTES[scheme], ...ON_INK, ...further };
  return {
    scheme,
    colors,
    tones: {
      neutral: { text: colors.textSecond, tint: colors.fill },
      brand: { text: colors.brandText, tint: tints.brand },
      success: { text: colors.success, tint: tints.success },
      warning: { text: colors.warning, tint: tints.warning },
      error: { text: colors.error, tint: tints.error },
      info: { text: colors.info, tint: tints.info },
    },
    shadow: '0 1px 6px rgba(0, 0, 0, 0.04)',
  };
}

export const APP_THEMES = {
  light: compose(
    'light',
    {
      fill: PALETTES.light.surface,
      outline: '#8A8A8A',
      thumb: '#FFFFFF',
      warning: '#8A5A00',
      info: '#1D5FC2',
      scrim: 'rgba(0, 0, 0, 0.45)',
      ink: '#161616',
    },
    { brand: '#FFF1E9', success: '#E7F7F0', warning: '#FFF3D6', error: '#FDEFEF', info: '#EAF2FE' },
  ),
  dark: compose(
    'dark',
    {
      fill: PALETTES.dark.raised,
      outline: '#707070',
      thumb: '#3A3A3A',
      warning: '#FFC45C',
      info: '#7DB4FF',
      scrim: 'rgba(0, 0, 0, 0.65)',
      ink: '#242424',
    },
    { brand: '#2B180D', success: '#0C241B', warning: '#281E0A', error: '#2C1414', info: '#101E32' },
  ),
};
