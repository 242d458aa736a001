import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useScreenGutter } from '@/theme/layout';
import { spacing } from '@/theme/spacing';
import { useBottomBarOffset } from './tabBarLayout';

/** The part of a footer's bottom padding that the open keyboard may cover. */
export function useFooterKeyboardOverlap(): number {
  return useBottomBarOffset() - spacing.md;
}

export default function ScreenFooter(
  props: Pick<ViewProps, 'children' | 'onLayout'>,
): ReactElement {
  const styles = useStyles();
  const paddingHorizontal = useScreenGutter();
  const paddingBottom = useBottomBarOffset();
  return <View style={[styles.footer, { paddingHorizontal, paddingBottom }]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
}));
