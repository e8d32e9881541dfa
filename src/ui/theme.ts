import { StyleSheet, useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  background: '#f6f4ef',
  surface: '#ffffff',
  /** The selected segment of a control whose track is `fill`. */
  surfaceRaised: '#ffffff',
  fill: '#eeebe4',
  border: '#e2ded5',
  text: '#1c2024',
  textMuted: '#5f656c',
  accent: '#1d5bd6',
  onAccent: '#ffffff',
  accentFill: '#e7eefc',
  pass: '#17713f',
  passFill: '#e2f3e8',
  warn: '#8a5a00',
  warnFill: '#fcf0d4',
  fail: '#bf2a1d',
  failFill: '#fce8e5',
  joist: '#e0c08e',
  beam: '#96602f',
  ledger: '#55697a',
  /** A failing member on the plan. In the dark scheme, `fail` is too close to `beam`. */
  weakMember: '#bf2a1d',
  deckFill: '#fdf9f0',
  house: '#e3e2dd',
  grid: '#e9e6de',
  sky: '#edf0f1',
  lawn: '#e5e9de',
  foliage: '#93b48a',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#14171a',
  surface: '#1e2226',
  surfaceRaised: '#434a52',
  fill: '#2a2f35',
  border: '#333940',
  text: '#f0eee9',
  textMuted: '#a3a9b0',
  accent: '#7fabff',
  onAccent: '#0d1b36',
  accentFill: '#1d2c49',
  pass: '#6fd397',
  passFill: '#173323',
  warn: '#f0bf5c',
  warnFill: '#3a2e12',
  fail: '#ff8a7d',
  failFill: '#41201c',
  joist: '#9c8158',
  beam: '#d79a5c',
  ledger: '#93a9bc',
  weakMember: '#ff453a',
  deckFill: '#24231f',
  house: '#272c31',
  grid: '#1f2428',
  sky: '#242b32',
  lawn: '#252d27',
  foliage: '#44644b',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 40 } as const;
export const RADII = { control: 12, card: 16, sheet: 22, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  raised: '0 1px 3px rgba(0, 0, 0, 0.12)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.1)',
} as const;

export const BACKDROP_COLOR = 'rgba(10, 12, 14, 0.5)';

/** Each weight of Inter is a separate font family; `fontWeight` does not select one on Android. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type Tone = 'neutral' | 'accent' | 'pass' | 'warn' | 'fail';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'fill' },
  accent: { foreground: 'accent', background: 'accentFill' },
  pass: { foreground: 'pass', background: 'passFill' },
  warn: { foreground: 'warn', background: 'warnFill' },
  fail: { foreground: 'fail', background: 'failFill' },
};

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

type StyleDefinitions = Parameters<typeof StyleSheet.create>[0];

/** Builds a style sheet for each color scheme and returns a hook that selects the current one. */
export function createThemedStyles<const Styles extends StyleDefinitions>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles(): Styles {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles;
  };
}
