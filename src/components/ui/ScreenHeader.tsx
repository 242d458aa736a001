import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, useScreenGutter } from '@/theme/layout';
import { spacing } from '@/theme/spacing';
import { BAR_TEXT_PROPS } from '@/theme/typography';
import { navigateBack } from '@/utils/navigation';
import AppText from './AppText';
import IconButton from './IconButton';

export type ScreenHeaderProps = {
  title?: string;
  /** The summary line under the title. */
  subtitle?: string;
  /**
   * 'large': the title scrolls with the content, then collapses into the bar.
   * 'compact': the title is always in the bar.
   * 'floating': the buttons overlay a photo, and the bar appears on scroll.
   */
  headerVariant?: 'large' | 'compact' | 'floating';
  navigationButton?: 'back' | 'close' | 'none';
  /** Defaults to `navigateBack`. */
  onNavigationPress?: () => void;
  /** IconButton elements, or short text, at the right of the bar. */
  headerActions?: ReactNode;
  /** Replaces the title in the bar and is left-aligned. */
  headerContent?: ReactNode;
};

type Props = ScreenHeaderProps & { isScrolled?: boolean };

export default function ScreenHeader({
  title,
  subtitle,
  headerVariant = 'compact',
  navigationButton = 'back',
  onNavigationPress = navigateBack,
  headerActions,
  headerContent,
  isScrolled = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const gutter = useScreenGutter();
  const [actionsWidth, setActionsWidth] = useState(MIN_TOUCH_SIZE);
  const isCompact = headerVariant === 'compact';
  const isTitleVisible = !headerContent && !!title && (isCompact || isScrolled);
  const titleProps = { ...BAR_TEXT_PROPS, align: 'center' } as const;

  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top + spacing.sm, paddingHorizontal: gutter },
        headerVariant === 'floating' && styles.floatingBar,
        isScrolled && styles.scrolledBar,
      ]}
    >
      {/* Sides of equal width centre the title on the screen. */}
      <View style={[styles.side, isTitleVisible && { width: actionsWidth }]}>
        {navigationButton !== 'none' && (
          <IconButton
            icon={navigationButton}
            label={t(`common.${navigationButton}`)}
            onPress={onNavigationPress}
          />
        )}
      </View>
      {!!headerContent && <View style={styles.customContent}>{headerContent}</View>}
      {isTitleVisible && (
        <View style={styles.title}>
          <AppText role="heading" variant="headline" {...titleProps}>
            {title}
          </AppText>
          {isCompact && !!subtitle && (
            <AppText variant="caption" color="onSurfaceVariant" {...titleProps}>
              {subtitle}
            </AppText>
          )}
        </View>
      )}
      {(!!headerActions || !headerContent) && (
        <View
          onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
          style={styles.actions}
        >
          {headerActions}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: 'transparent',
    pointerEvents: 'box-none',
  },
  floatingBar: { position: 'absolute', top: 0, left: 0, right: 0 },
  scrolledBar: {
    borderBottomColor: colors.outlineVariant,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  // The large `flexShrink` gives up the centring before a long title is truncated.
  side: { flexShrink: 1000, minWidth: MIN_TOUCH_SIZE },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: 'auto',
  },
  title: { flexGrow: 1, flexShrink: 1 },
  customContent: { flex: 1 },
}));
