import { createContext, type PropsWithChildren, use, useEffect } from 'react';
import { Appearance as SystemAppearance, useColorScheme } from 'react-native';

import type { Appearance } from '@/domain/settings';

import { COLORS, type Colors, type ColorScheme, NIGHT_COLORS } from './colors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

export const THEMES = {
  light: { colorScheme: 'light', colors: COLORS.light },
  dark: { colorScheme: 'dark', colors: COLORS.dark },
  night: { colorScheme: 'dark', colors: NIGHT_COLORS },
} satisfies Record<string, Theme>;

export const ThemeContext = createContext<Theme>(THEMES.light);

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Appearance }>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // Keyboards, pickers and share sheets are native, and follow only this setting.
  useEffect(() => {
    SystemAppearance.setColorScheme(appearance === 'automatic' ? 'unspecified' : appearance);
  }, [appearance]);

  const theme = THEMES[appearance === 'automatic' ? systemScheme : appearance];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
