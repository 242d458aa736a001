import { DefaultTheme, type Theme } from 'expo-router';
import { palettes } from './colors';
import { useThemeName } from './useThemeColors';

/** The value of expo-router's ThemeProvider, which colours the area behind a screen transition. */
export function useNavigationTheme(): Theme {
  const themeName = useThemeName();
  const colors = palettes[themeName];
  return {
    ...DefaultTheme,
    dark: themeName === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.primary,
    },
  };
}
