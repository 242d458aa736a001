import { useColorScheme } from 'react-native';
import { palettes, type ThemeColors, type ThemeName } from './colors';

export function useThemeName(): ThemeName {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useThemeColors(): ThemeColors {
  return palettes[useThemeName()];
}
