import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { typography, type TextVariant } from '@/theme/typography';
import { useThemeColors } from '@/theme/useThemeColors';

// Above this size a single word of a title is wider than a 320 pt screen.
const MAX_SCALED_FONT_SIZE = 46;

type Props = TextProps & { variant?: TextVariant; color?: ColorName; align?: 'center' | 'right' };

export default function AppText({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / typography[variant].fontSize}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
