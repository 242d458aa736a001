import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '@/components/ui/IconButton';
import { useUnreadNotificationCount } from '@/hooks/notifications/useUnreadNotifications';

export default function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="bell"
      label={t('notifications.title')}
      badgeCount={unreadCount}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
