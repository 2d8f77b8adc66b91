import { createContext, useContext } from 'react';
import type { StyleSheet, TextStyle } from 'react-native';

export type ThemeName = 'dark' | 'light';
export type Tone = 'good' | 'warn' | 'bad' | 'neutral';

const shared = {
  accent: '#62C268',
  onAccent: '#000000',
  ringOut: '#8B8B8B',
  disc: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.62)',
  shadow: 'rgba(0, 0, 0, 0.2)',
};

const darkColors = {
  ...shared,
  page: '#000000',
  text: '#FFFFFF',
  muted: '#B0B0B0',
  field: '#222222',
  card: '#272727',
  cardEdge: '#272727',
  tile: '#101010',
  tileEdge: '#242424',
  sheet: '#161616',
  bar: '#111111',
  barEdge: '#363636',
  divider: '#444444',
  mapGround: '#0C130E',
  mapLine: '#1B2A1F',
  // The four tones as text, which must keep 4.5:1 on every surface.
  good: '#62C268',
  warn: '#FFA500',
  bad: '#FF7070',
  neutral: '#B0B0B0',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  ...shared,
  page: '#FFFFFF',
  text: '#000000',
  muted: '#5C5C5C',
  field: '#F1F1F1',
  card: '#FFFFFF',
  cardEdge: '#E0E0E0',
  tile: '#F6F6F6',
  tileEdge: '#ECECEC',
  sheet: '#FFFFFF',
  bar: '#F5F5F5',
  barEdge: '#C6C6C6',
  divider: '#E0E0E0',
  mapGround: '#F0F6F0',
  mapLine: '#DBE7DB',
  good: '#2E7D32',
  warn: '#8F5400',
  bad: '#C62828',
  neutral: '#5C5C5C',
};

export interface Theme {
  name: ThemeName;
  colors: Colors;
  /** The tones at full strength, for stripes, dots and bars. */
  fills: Record<Tone, string>;
  /** The tones as a faint ground under text. */
  tints: Record<Tone, string>;
}

const fills = {
  good: shared.accent,
  warn: '#FFA500',
  bad: '#FF4444',
  neutral: shared.ringOut,
};

export const themes: Record<ThemeName, Theme> = {
  dark: {
    name: 'dark',
    colors: darkColors,
    fills,
    tints: {
      good: '#132614',
      warn: '#2B1E04',
      bad: '#2E1010',
      neutral: '#222222',
    },
  },
  light: {
    name: 'light',
    colors: lightColors,
    fills,
    tints: {
      good: '#EDF8EE',
      warn: '#FFF4E0',
      bad: '#FFEEEE',
      neutral: '#F1F1F1',
    },
  },
};

export const fonts = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
};

export const typeScale = {
  display: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 34 },
  figure: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30 },
  headline: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 26 },
  title: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export const radii = { chip: 4, card: 10, dialog: 16, sheet: 20, pill: 999 };

export const sizes = {
  gutter: 20,
  wideGutter: 36,
  gap: 12,
  target: 48,
  field: 56,
  button: 57,
  header: 56,
  tabBar: 60,
  disc: 76,
  /** A screen narrower than this. */
  smallPhone: 360,
  /** On a tablet or a computer, the app is a column in the middle. */
  widest: 560,
} as const;

export const ThemeContext = createContext(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** A hook that gives styles for the current theme, built once for each. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const built: Partial<Record<ThemeName, Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (built[theme.name] ??= build(theme));
  };
}
