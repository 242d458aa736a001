import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/radii';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { playLongPressHaptic } from '@/utils/haptics';
import { joinAccessibilityLabel } from './accessibility';
import AppIcon from './AppIcon';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Avatar, { type AvatarProfile } from './Avatar';
import CountBadge from './CountBadge';
import type { IconName } from './icons';

export type TabItem = {
  key: string;
  label: string;
  isSelected: boolean;
  /** A non-zero count is also appended to the accessibility label: "Chats, 3". */
  badgeCount?: number;
  /** Shows a dot while there is no count. A screen reader speaks this text as the hint. */
  dotLabel?: string;
  onPress: () => void;
  /** `label` names the action in a screen reader's action menu. */
  longPressAction?: { label: string; onPress: () => void };
} & ({ icon: IconName; selectedIcon: IconName } | { profile: AvatarProfile });

export default function TabCapsuleItem({ item }: { item: TabItem }): ReactElement {
  const styles = useStyles();
  const { label, isSelected, badgeCount = 0, dotLabel, onPress, longPressAction } = item;
  const color = isSelected ? 'primary' : 'onSurface';
  const longPressProps = longPressAction && {
    accessibilityActions: [{ name: 'longpress', label: longPressAction.label }],
    onAccessibilityAction: () => longPressAction.onPress(),
    onLongPress: () => {
      playLongPressHaptic();
      longPressAction.onPress();
    },
  };

  return (
    <AppPressable
      role="tab"
      accessibilityLabel={joinAccessibilityLabel(label, badgeCount)}
      accessibilityHint={dotLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.tab, isSelected && styles.selectedTab]}
      {...longPressProps}
    >
      <View style={styles.iconSlot}>
        {'profile' in item ? (
          <Avatar profile={item.profile} size="tiny" />
        ) : (
          <AppIcon name={isSelected ? item.selectedIcon : item.icon} size={26} color={color} />
        )}
        <CountBadge count={badgeCount} style={styles.badge} />
        {!!dotLabel && badgeCount === 0 && <View style={styles.dot} />}
      </View>
      <AppText
        variant="badge"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Sized from its content, so a long label takes width from the shorter ones on a small screen.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.capsule,
  },
  selectedTab: { backgroundColor: colors.primaryContainer },
  iconSlot: { width: 48, height: 26, alignItems: 'center', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    top: -2,
    right: 3,
    width: 10,
    height: 10,
    borderRadius: radii.capsule,
    backgroundColor: colors.primary,
  },
  badge: { position: 'absolute', top: -5, right: -2 },
}));
