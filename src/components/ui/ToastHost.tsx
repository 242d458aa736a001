import { useEffect, type ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useScreenGutter } from '@/theme/layout';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import AppText from './AppText';
import { useTabBarInset } from './tabBarLayout';
import { hideToast, useToastStore } from './toast';

const TOAST_DURATION_MS = 4000;

/** Mount once, after the navigator, so that it draws above every screen. */
export default function ToastHost(): ReactElement {
  const styles = useStyles();
  const gutter = useScreenGutter();
  const bottom = useTabBarInset();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  // The store outlives the host, so a later mount would otherwise show the last toast again.
  useEffect(() => hideToast, []);

  return (
    <KeyboardStickyView style={[styles.host, { bottom, left: gutter, right: gutter }]}>
      {toast && (
        <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.toast}>
          <AppText role="alert" variant="subheadBold" color="onInverseSurface" align="center">
            {toast.message}
          </AppText>
        </Animated.View>
      )}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.inverseSurface,
  },
}));
