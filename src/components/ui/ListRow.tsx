import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing } from '@/theme/spacing';
import { joinAccessibilityLabel } from './accessibility';
import AppIcon from './AppIcon';
import AppPressable from './AppPressable';
import AppText from './AppText';
import type { IconName } from './icons';

export type ListRowProps = AccessibilityProps & {
  title: string;
  subtitle?: string;
  /** The current setting, shown before the chevron. */
  value?: string;
  icon?: IconName;
  /** Replaces the chevron that a pressable row shows. null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** false aligns a row outside a ListSection with the content around it. */
  hasPadding?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function ListRow({
  title,
  subtitle,
  value,
  icon,
  trailing,
  onPress,
  isDestructive = false,
  isDisabled = false,
  hasPadding = true,
  style,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const hasChevron = !!onPress && trailing === undefined && !isDestructive;
  const rowStyle = [styles.row, hasPadding && styles.padded, isDisabled && styles.disabled, style];
  const content = (
    <>
      {icon && <AppIcon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText color={isDestructive ? 'error' : 'onSurface'}>{title}</AppText>
          {!!value && (
            <AppText variant="subhead" color="onSurfaceVariant">
              {value}
            </AppText>
          )}
        </View>
        {!!subtitle && (
          <AppText variant="subhead" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <AppIcon name="chevronRight" size={20} color="outline" />}
    </>
  );

  if (!onPress)
    return (
      <View style={rowStyle} {...accessibilityProps}>
        {content}
      </View>
    );
  return (
    <AppPressable
      accessibilityLabel={joinAccessibilityLabel(title, value, subtitle)}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
      {...accessibilityProps}
    >
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  padded: { paddingHorizontal: spacing.lg },
  disabled: { opacity: 0.5 },
  text: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
