import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AlertPermissionBanner from '@/components/notifications/AlertPermissionBanner';
import NotificationRow from '@/components/notifications/NotificationRow';
import UnreadSummary from '@/components/notifications/UnreadSummary';
import ProfileRowsSkeleton from '@/components/skeletons/ProfileRowsSkeleton';
import EmptyView from '@/components/ui/EmptyView';
import IconButton from '@/components/ui/IconButton';
import ListRow from '@/components/ui/ListRow';
import ListScreen from '@/components/ui/ListScreen';
import ListSection from '@/components/ui/ListSection';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useNotificationList } from '@/hooks/notifications/notificationQueries';
import { useLatestModerationNotice } from '@/hooks/safety/moderationNoticeQueries';
import { spacing } from '@/theme/spacing';

export default function NotificationListScreen(): ReactElement {
  const { t } = useTranslation();
  const { name } = useActiveProfile();
  const notifications = useNotificationList();
  const hasHiddenContent = useLatestModerationNotice() !== undefined;
  const feedAction = {
    label: t('notifications.emptyAction'),
    onPress: () => router.dismissTo('/feed'),
  };

  return (
    <ListScreen
      title={t('notifications.title')}
      subtitle={t('notifications.forProfile', { name })}
      headerActions={
        <IconButton
          icon="settings"
          label={t('notifications.openSettings')}
          onPress={() => router.navigate('/settings/notifications')}
        />
      }
      listHeader={
        <>
          <AlertPermissionBanner />
          {hasHiddenContent && (
            <ListSection>
              <ListRow
                icon="hide"
                title={t('safety.notices.title')}
                onPress={() => router.navigate('/hidden-content')}
              />
            </ListSection>
          )}
          {notifications.items.length > 0 && <UnreadSummary />}
        </>
      }
      list={notifications}
      getItemKey={({ id }) => id}
      renderItem={(notification) => <NotificationRow notification={notification} />}
      itemGap={spacing.sm}
      estimatedItemSize={96}
      skeleton={<ProfileRowsSkeleton />}
      emptyView={
        <EmptyView
          icon="bell"
          title={t('notifications.emptyTitle')}
          message={t('notifications.emptyMessage')}
          action={feedAction}
        />
      }
    />
  );
}
