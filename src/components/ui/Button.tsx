import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import { useThemeColors } from '@/theme/useThemeColors';
import AppIcon from './AppIcon';
import AppPressable, { type AppPressableProps } from './AppPressable';
import AppText from './AppText';
import type { IconName } from './icons';

type Variant = 'primary' | 'secondary' | 'text' | 'destructive';
type ButtonColors = { fill?: ColorName; foreground: ColorName };

const VARIANT_COLORS: Record<Variant, ButtonColors> = {
  primary: { fill: 'primary', foreground: 'onPrimary' },
  secondary: { fill: 'primaryContainer', foreground: 'primary' },
  text: { foreground: 'primary' },
  destructive: { fill: 'errorContainer', foreground: 'error' },
};

function getButtonColors(variant: Variant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return VARIANT_COLORS[variant];
  return {
    fill: variant === 'text' ? undefined : 'surfaceVariant',
    foreground: 'onSurfaceVariant',
  };
}

type Props = Omit<AppPressableProps, 'children' | 'disabled' | 'onPress'> & {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** 44 pt high instead of 50, for buttons in rows and cards. */
  isCompact?: boolean;
};

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  style,
  ...pressableProps
}: Props): ReactElement {
  const colors = useThemeColors();
  const { fill, foreground } = getButtonColors(variant, isDisabled);
  return (
    <AppPressable
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <AppIcon name={icon} size={20} color={foreground} />}
      <AppText
        variant={isCompact ? 'subheadBold' : 'headline'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    borderRadius: radii.capsule,
  },
  regular: { minHeight: 50, paddingHorizontal: spacing.xl },
  compact: { paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
