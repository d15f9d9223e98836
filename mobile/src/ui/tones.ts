import type { ColorName } from './theme';

/** The color pairs of buttons, chips and badges. */
export const TONES = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'primary' },
  surface: { background: 'surface', foreground: 'text' },
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  muted: { background: 'surfaceMuted', foreground: 'textSecondary' },
  inverse: { background: 'text', foreground: 'background' },
  danger: { background: 'dangerContainer', foreground: 'danger' },
  plus: { background: 'plusContainer', foreground: 'plus' },
  disabled: { background: 'separator', foreground: 'textSecondary' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
