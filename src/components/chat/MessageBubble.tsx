import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinAccessibilityLabel } from '@/components/ui/accessibility';
import AppIcon from '@/components/ui/AppIcon';
import AppPressable from '@/components/ui/AppPressable';
import AppText from '@/components/ui/AppText';
import LinkedText from '@/components/ui/LinkedText';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { spacing } from '@/theme/spacing';
import { playLongPressHaptic } from '@/utils/haptics';
import type { MessageRowData } from './messageRows';

type Props = { row: MessageRowData; timeText: string; onOpenMenu: () => void };

export default function MessageBubble({ row, timeText, onOpenMenu }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, isOwn, status } = row;

  if (row.isHidden) {
    return (
      <View style={[styles.bubble, styles.hidden]}>
        <AppIcon name="hide" size={18} color="onSurfaceVariant" />
        <AppText variant="subhead" color="onSurfaceVariant" style={styles.hiddenText}>
          {t('chat.hiddenMessage')}
        </AppText>
      </View>
    );
  }

  function handleLongPress(): void {
    playLongPressHaptic();
    onOpenMenu();
  }

  const hasFailed = status === 'failed';
  const isFilled = isOwn && !hasFailed;
  return (
    <AppPressable
      accessibilityLabel={joinAccessibilityLabel(
        isOwn ? t('chat.ownText', { text }) : text,
        timeText,
      )}
      accessibilityActions={[
        { name: 'activate' },
        { name: 'longpress', label: t('chat.messageOptions') },
      ]}
      onAccessibilityAction={onOpenMenu}
      onLongPress={handleLongPress}
      style={[styles.bubble, isFilled && styles.filled, hasFailed && styles.failed]}
    >
      <LinkedText
        text={text}
        onLinkLongPress={handleLongPress}
        color={isFilled ? 'onPrimary' : 'onSurface'}
      />
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  failed: { borderColor: colors.error, backgroundColor: colors.errorContainer },
  hidden: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    backgroundColor: colors.surfaceVariant,
  },
  hiddenText: { flexShrink: 1 },
}));
