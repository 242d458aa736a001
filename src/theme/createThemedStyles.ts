import { StyleSheet } from 'react-native';
import { palettes, type ThemeColors } from './colors';
import { useThemeName } from './useThemeColors';

/** Builds one style sheet per colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: ThemeColors) => T,
): () => T {
  const sheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useThemeName()];
  };
}
