import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { joinAccessibilityLabel } from '@/components/ui/accessibility';
import type { MenuAction } from '@/components/ui/ActionMenuSheet';
import AppIcon from '@/components/ui/AppIcon';
import AppPressable from '@/components/ui/AppPressable';
import AppText from '@/components/ui/AppText';
import type { DraftPhoto } from '@/services/drafts/postDraft';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { useThemeColors } from '@/theme/useThemeColors';

type Props = {
  uri: string;
  label: string;
  isCover: boolean;
  /** Absent until the user publishes. */
  status?: DraftPhoto['status'];
  /** Offered to screen readers directly. A tap opens them as a menu. */
  actions: MenuAction[];
  isDisabled: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
};

export default function PhotoTile({
  uri,
  label,
  isCover,
  status,
  actions,
  isDisabled,
  onPress,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  const coverLabel = isCover ? t('composer.photos.cover') : undefined;
  const statusLabel = status && t(`composer.photos.status.${status}`);
  const enabledActions = isDisabled ? [] : actions;

  return (
    <AppPressable
      accessibilityLabel={joinAccessibilityLabel(label, coverLabel, statusLabel)}
      accessibilityActions={enabledActions.map((action) => ({
        name: action.label,
        label: action.label,
      }))}
      onAccessibilityAction={({ nativeEvent }) =>
        enabledActions.find((action) => action.label === nativeEvent.actionName)?.onPress()
      }
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}
    >
      <Image source={uri} style={StyleSheet.absoluteFill} />
      {status && status !== 'done' && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
      {status === 'waiting' && <AppIcon name="clock" color="onMedia" />}
      {status === 'uploading' && <ActivityIndicator aria-hidden color={colors.onMedia} />}
      {status === 'failed' && (
        <View style={[styles.badge, styles.failedBadge]}>
          <AppIcon name="error" color="error" />
        </View>
      )}
      {status === 'done' && (
        <View style={[styles.badge, styles.doneBadge]}>
          <AppIcon name="check" size={16} color="onSuccess" />
        </View>
      )}
      {isCover && (
        <View style={styles.coverBadge}>
          <AppText variant="badge" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {coverLabel}
          </AppText>
        </View>
      )}
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim, opacity: 0.5 },
  badge: { padding: 3, borderRadius: radii.capsule },
  failedBadge: { backgroundColor: colors.errorContainer },
  doneBadge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    backgroundColor: colors.success,
  },
  coverBadge: {
    position: 'absolute',
    bottom: spacing.xs,
    left: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.capsule,
    backgroundColor: colors.surfaceFloating,
  },
}));
