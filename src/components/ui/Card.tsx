import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import AppPressable from './AppPressable';

type Props = ViewProps & {
  /** Makes the card one button. Pass `accessibilityLabel` with it. */
  onPress?: () => void;
  /** false lets a photo or rows reach the card's edges. */
  hasPadding?: boolean;
};

export default function Card({
  onPress,
  hasPadding = true,
  style,
  ...viewProps
}: Props): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, hasPadding && styles.padded, style];
  if (onPress) return <AppPressable onPress={() => onPress()} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg },
}));
