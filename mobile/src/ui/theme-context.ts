import { createContext, use } from 'react';
import { COLORS, type Colors, type ColorScheme } from './theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return COLORS[use(ColorSchemeContext)];
}
