import type { ViewStyle } from 'react-native';
import type { ThemeColors } from '@/theme/colors';
import { radii } from '@/theme/radii';

/** The outlined row that holds a form field's value. */
export function buildFieldBoxStyle(colors: ThemeColors): ViewStyle {
  return {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  };
}
