import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { getFloatingStyle } from '@/theme/elevation';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { radii } from '@/theme/radii';
import { useThemeColors } from '@/theme/useThemeColors';
import { joinAccessibilityLabel } from './accessibility';
import AppIcon from './AppIcon';
import AppPressable, { type AppPressableProps } from './AppPressable';
import CountBadge from './CountBadge';
import type { IconName } from './icons';

const ICON_COLORS = {
  floating: 'onSurface',
  filled: 'onPrimary',
  tonal: 'primary',
  success: 'onSuccess',
  plain: 'onSurfaceVariant',
} satisfies Record<string, ColorName>;

type Props = Omit<AppPressableProps, 'children' | 'disabled' | 'onPress'> & {
  icon: IconName;
  /** The accessibility label. A non-zero `badgeCount` is appended to it. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
};

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'floating',
  badgeCount = 0,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const iconColor = isDisabled ? 'outline' : ICON_COLORS[variant];
  return (
    <AppPressable
      accessibilityLabel={joinAccessibilityLabel(label, badgeCount)}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && variant !== 'plain' && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[iconColor]} />
      ) : (
        <AppIcon name={icon} color={iconColor} />
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  floating: getFloatingStyle(colors),
  filled: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  success: { backgroundColor: colors.success },
  plain: {},
  disabled: { backgroundColor: colors.surfaceVariant },
  badge: { position: 'absolute', top: -5, right: -5 },
}));
