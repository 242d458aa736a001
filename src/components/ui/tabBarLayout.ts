import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme/spacing';

export const TAB_BAR_HEIGHT = 62;

/** Distance from the bottom of the screen to a bottom bar: the tab capsule or a screen's footer. */
export function useBottomBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Bottom padding that keeps a tab's content clear of the floating capsule. */
export function useTabBarInset(): number {
  return useBottomBarOffset() + TAB_BAR_HEIGHT + spacing.md;
}
