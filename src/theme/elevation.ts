import type { ViewStyle } from 'react-native';
import type { ThemeColors } from './colors';

/** Fill, border and shadow of a control above a map, a photo or scrolling content. */
export function getFloatingStyle(colors: ThemeColors): ViewStyle {
  return {
    backgroundColor: colors.surfaceFloating,
    borderWidth: 1,
    borderColor: colors.outlineFloating,
    boxShadow: '0 3px 12px rgba(10, 18, 32, 0.14)',
  };
}
