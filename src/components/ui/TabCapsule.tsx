import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { getFloatingStyle } from '@/theme/elevation';
import { useScreenGutter } from '@/theme/layout';
import { spacing } from '@/theme/spacing';
import { TAB_BAR_HEIGHT, useBottomBarOffset } from './tabBarLayout';
import TabCapsuleItem, { type TabItem } from './TabCapsuleItem';

/** The floating tab bar. It overlays the screen, whose content pads by `useTabBarInset()`. */
export default function TabCapsule({ items }: { items: readonly TabItem[] }): ReactElement {
  const styles = useStyles();
  const gutter = useScreenGutter();
  const bottom = useBottomBarOffset();
  const hasGlass = isLiquidGlassAvailable();
  const Surface = hasGlass ? GlassView : View;
  return (
    <Surface
      role="tablist"
      style={[styles.capsule, !hasGlass && styles.opaque, { bottom, left: gutter, right: gutter }]}
    >
      {items.map((item) => (
        <TabCapsuleItem key={item.key} item={item} />
      ))}
    </Surface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  capsule: {
    position: 'absolute',
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    padding: spacing.xs,
    borderRadius: TAB_BAR_HEIGHT / 2,
  },
  opaque: getFloatingStyle(colors),
}));
