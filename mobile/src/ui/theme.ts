const LIGHT_COLORS = {
  background: '#F4F4F0',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  surfaceMuted: '#EDEEE9',
  separator: '#E4E6E0',
  text: '#14201C',
  textSecondary: '#5A6661',
  primary: '#0A7362',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFF1EC',
  danger: '#B9302A',
  dangerContainer: '#FCEAE8',
  plus: '#7D5700',
  plusContainer: '#FBF0D2',
  intake: '#E46F25',
  expenditure: '#0F9884',
  activeEnergy: '#075E51',
  weight: '#6560E3',
  bodyFat: '#B153C9',
  protein: '#DE4B73',
  fat: '#C08600',
  carb: '#4D9E3A',
  salt: '#6F8296',
  steps: '#2E9E5B',
  sleep: '#7C5CD6',
  water: '#2490DE',
  scrim: '#0C100F8C',
  switchThumb: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#0C100F',
  surface: '#181E1C',
  surfaceRaised: '#46514D',
  surfaceMuted: '#252D2A',
  separator: '#2A322F',
  text: '#F1F4F2',
  textSecondary: '#9DAAA4',
  primary: '#4FD6BC',
  onPrimary: '#04241E',
  primaryContainer: '#14352E',
  danger: '#FF8D85',
  dangerContainer: '#3B1C1A',
  plus: '#F2CB6B',
  plusContainer: '#372D12',
  intake: '#FF9A57',
  expenditure: '#27B9A1',
  activeEnergy: '#93EEDB',
  weight: '#9B98FF',
  bodyFat: '#D98CEB',
  protein: '#FF80A2',
  fat: '#F2BE45',
  carb: '#84CF70',
  salt: '#9FB2C6',
  steps: '#5BD08A',
  sleep: '#AE94F7',
  water: '#5DB8F7',
  scrim: '#000000A6',
  switchThumb: '#FFFFFF',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Inter has no Japanese glyphs, so Japanese text falls back to the system font. */
export const FONT_FAMILY = 'Inter';

export const FONT_WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export const TYPOGRAPHY = {
  hero: { fontSize: 46, lineHeight: 50, fontWeight: '700', letterSpacing: -1.6 },
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.7 },
  value: { fontSize: 24, lineHeight: 29, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.3 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400', letterSpacing: -0.1 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '500', letterSpacing: 0 },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '500', letterSpacing: 0 },
  tabLabel: { fontSize: 10.5, lineHeight: 14, fontWeight: '600', letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** How far the system text size enlarges each variant. Sizes that are already large grow less. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  hero: 1.2,
  largeTitle: 1.4,
  value: 1.5,
  title: 2,
  body: 2,
  label: 2,
  caption: 2,
  tabLabel: 1,
};

/** For units, buttons and headers, which would otherwise crowd out the content they serve. */
export const COMPACT_MAX_FONT_SCALE = 1.4;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { badge: 7, control: 14, card: 22, sheet: 28, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const ANIMATION_DURATION_MS = 250;

/** Appends an alpha channel to a six-digit hex color. `opacity` is in [0, 1]. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
