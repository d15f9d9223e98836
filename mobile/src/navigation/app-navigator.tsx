import { createStaticNavigation, DefaultTheme, type Theme } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { COLORS, type ColorScheme } from '../ui/theme';
import { ColorSchemeContext } from '../ui/theme-context';
import { RootStack } from './root-stack';

const Navigation = createStaticNavigation(RootStack);

function buildNavigationTheme(colorScheme: ColorScheme): Theme {
  const { primary, background, surface, text, separator, danger } = COLORS[colorScheme];
  return {
    dark: colorScheme === 'dark',
    colors: { primary, background, card: surface, text, border: separator, notification: danger },
    fonts: DefaultTheme.fonts,
  };
}

const NAVIGATION_THEMES = { light: buildNavigationTheme('light'), dark: buildNavigationTheme('dark') };

export function AppNavigator(): ReactElement {
  return <Navigation theme={NAVIGATION_THEMES[use(ColorSchemeContext)]} />;
}
