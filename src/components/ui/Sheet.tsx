import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MAX_CONTENT_WIDTH } from '@/theme/layout';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import AppText from './AppText';
import { useIsReduceMotionEnabled } from './useIsReduceMotionEnabled';

type Props = {
  isVisible: boolean;
  /** Called for the backdrop, a swipe down and Android's back button. */
  onClose: () => void;
  /** Called after the closing animation. Open an alert, a picker or another sheet only from here. */
  onHidden?: () => void;
  title?: string;
  /** Right-aligned text beside the title, such as "3 of 5". */
  detail?: string;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

export default function Sheet({
  isVisible,
  onClose,
  onHidden,
  title,
  detail,
  footer,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const paddingBottom = Math.max(spacing.xl, insets.bottom - spacing.sm);
  // At onModalHide, iOS still presents the modal, and would present a share sheet on top of it.
  const hiddenEventProps =
    Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden };

  return (
    <Modal
      isVisible={isVisible}
      onModalWillShow={() => Keyboard.dismiss()}
      onBackButtonPress={onClose}
      onSwipeComplete={() => onClose()}
      {...hiddenEventProps}
      swipeDirection="down"
      propagateSwipe
      animationIn={isReduceMotionEnabled ? 'fadeIn' : 'slideInUp'}
      animationOut={isReduceMotionEnabled ? 'fadeOut' : 'slideOutDown'}
      animationOutTiming={200}
      // A backdrop that fades out flickers at the end of the animation.
      backdropTransitionOutTiming={0}
      backdropOpacity={0.45}
      customBackdrop={
        <Pressable
          role="button"
          accessibilityLabel={t('common.dismiss')}
          onPress={() => onClose()}
          style={[styles.backdrop, { width, height }]}
        />
      }
      statusBarTranslucent
      style={[styles.modal, { marginTop: insets.top + spacing.lg }]}
    >
      <View onAccessibilityEscape={onClose} style={[styles.sheet, { paddingBottom }]}>
        <View style={styles.handle} />
        {!!title && (
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            {!!detail && (
              <AppText variant="subhead" color="onSurfaceVariant">
                {detail}
              </AppText>
            )}
          </View>
        )}
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          {/* Claims the touch, so that a drag here scrolls instead of starting the modal's swipe. */}
          <View onStartShouldSetResponder={() => true} style={styles.content}>
            {children}
          </View>
        </ScrollView>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  modal: { alignItems: 'center', justifyContent: 'flex-end', margin: spacing.sm },
  backdrop: { flexGrow: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outlineFloating,
    borderRadius: radii.sheet,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.capsule,
    backgroundColor: colors.outlineVariant,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
}));
