import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import CountBadge from '@/components/ui/CountBadge';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { useMarkAllNotificationsRead } from '@/hooks/notifications/notificationQueries';
import { useUnreadNotificationCount } from '@/hooks/notifications/useUnreadNotifications';
import { spacing } from '@/theme/spacing';

export default function UnreadSummary(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const unreadCount = useUnreadNotificationCount();
  const { markAllRead, isPending } = useMarkAllNotificationsRead();
  if (unreadCount === 0 && !isPending) return null;

  return (
    <View style={styles.row}>
      <AppText variant="label" color="onSurfaceVariant">
        {t('notifications.unreadHeading')}
      </AppText>
      <CountBadge count={unreadCount} />
      <Button
        isCompact
        variant="text"
        label={t('notifications.markAllRead')}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={markAllRead}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  button: { marginLeft: 'auto', paddingHorizontal: 0 },
});
