import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

const palette = {
  chalk: '#F6F4EE',
  paper: '#FFFDF9',
  pine: '#14403E',
  ink: '#12302F',
  night: '#0B1716',
  moss: '#142523',
  mint: '#A9D8CB',
  rust: '#B3450E',
  apricot: '#FFA566',
};

const light = {
  page: palette.chalk,
  card: palette.paper,
  well: '#E8ECE5',
  line: '#D3DAD2',
  edge: '#718783',
  text: palette.ink,
  quiet: '#4A6360',
  action: palette.pine,
  onAction: palette.paper,
  accent: palette.rust,
  accentWell: '#FBEADB',
  danger: '#A8231B',
  water: '#1F6FB2',
  scrim: '#0B171699',
  /** Cold to hot. */
  heatScale: ['#4B3F9E', '#2A62B8', '#1F93B0', '#2F9468', '#B08E0A', '#DB6A14', '#B5261E'],
  /** Dry to heavy. */
  rainScale: ['#94A39E', '#8CC7DE', '#4C9FD6', '#1F62B0', '#3A2E8F'],
  /** Tailwind to strong headwind. */
  windScale: ['#1E8A6E', '#94A39E', '#E08A22', '#B5261E'],
};

export type Colors = typeof light;
export type ColorRole = {
  [Role in keyof Colors]: Colors[Role] extends string ? Role : never;
}[keyof Colors];

const dark: Colors = {
  page: palette.night,
  card: palette.moss,
  well: '#1F3633',
  line: '#2B423E',
  edge: '#6B8882',
  text: '#ECF2EE',
  quiet: '#A3BAB4',
  action: palette.mint,
  onAction: palette.night,
  accent: palette.apricot,
  accentWell: '#36261A',
  danger: '#FF9C91',
  water: '#74B9F2',
  scrim: '#000000B3',
  heatScale: ['#A99BFF', '#6FA2FF', '#4CCBE6', '#5FD39B', '#E8CE4F', '#FFA04F', '#FF6F61'],
  rainScale: ['#6B8882', '#C4E6F2', '#84C8F2', '#3F93E8', '#B39DFF'],
  windScale: ['#5FD3AE', '#6B8882', '#FFB85C', '#FF6F61'],
};

export const space = { hair: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { tag: 8, control: 12, card: 20 } as const;
export const TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 800;

export const fonts = { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold' } as const;

export const textStyles = StyleSheet.create({
  headline: { fontFamily: fonts.strong, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.strong, fontSize: 19, lineHeight: 25, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  plain: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  smallStrong: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 19 },
  overline: {
    fontFamily: fonts.strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});

/** Set once at the root: a subscription to the system's setting in every text would be slow. */
export const DarkContext = createContext(false);

export function useIsDark(): boolean {
  return useContext(DarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? dark : light;
}
