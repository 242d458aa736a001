import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useThemeColors } from '@/theme/useThemeColors';
import { ICONS, type IconName } from './icons';

// A Material glyph has padding inside its box, whereas an SF Symbol fills its frame.
const SYMBOL_MARGIN_RATIO = 0.1;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Hidden from screen readers: the control around an icon carries the label. */
export default function AppIcon({ name, size = 22, color = 'onSurface' }: Props): ReactElement {
  const colors = useThemeColors();
  const { symbol, glyph } = ICONS[name];
  if (Platform.OS === 'ios') {
    const margin = size * SYMBOL_MARGIN_RATIO;
    return (
      <SymbolView
        aria-hidden
        name={symbol}
        size={size - 2 * margin}
        weight="medium"
        tintColor={colors[color]}
        style={{ margin }}
      />
    );
  }
  return <MaterialCommunityIcons aria-hidden name={glyph} size={size} color={colors[color]} />;
}
