import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { AppNotification } from '@domain/notification';
import { MINUTE_MS } from '@domain/time';
import type { ListState } from '@/components/ui/listState';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import {
  createNotificationSource,
  markAllNotificationsRead,
  markNotificationsRead,
  MAX_UNREAD_NOTIFICATIONS,
} from '@/database/notifications';
import { fetchNotificationTarget, type NotificationTarget } from '@/database/notificationTargets';
import { getPostQueryOptions } from '@/hooks/posts/postQueries';
import { useLiveHistory } from '@/hooks/queries/useLiveHistory';
import { useVisibleItems } from '@/hooks/queries/useVisibleItems';
import { useUnreadNotifications } from './useUnreadNotifications';

/** The active profile's notifications, without those from blocked profiles. */
export function useNotificationList(): ListState<AppNotification> {
  const { firestore } = useServices();
  const profileId = useActiveProfile().id;
  const unreadIds = useUnreadNotifications()?.map(({ id }) => id);
  const list = useLiveHistory({
    queryKey: ['notifications', profileId],
    source: createNotificationSource(firestore, profileId),
    isListening: useIsFocused(),
  });

  /** Older pages are not live, so their read state comes from the bell's listener. */
  function refreshReadState(notification: AppNotification): AppNotification {
    const hasAllUnreadIds = !!unreadIds && unreadIds.length < MAX_UNREAD_NOTIFICATIONS;
    const isStale = !notification.read && hasAllUnreadIds && !unreadIds.includes(notification.id);
    return isStale ? { ...notification, read: true } : notification;
  }

  const items = list.items.map(refreshReadState);
  return useVisibleItems({ ...list, items }, ({ actorProfileId }) => actorProfileId);
}

/** Null when the target is gone, and undefined while that is unknown. */
export function useNotificationTarget(
  notification: AppNotification,
): NotificationTarget | null | undefined {
  const { firestore } = useServices();
  const { targetType, targetId, createdAt } = notification;
  // A conversation keeps one notification, whose time changes with each message.
  const version = targetType === 'conversation' ? createdAt : null;
  const isPost = targetType === 'post';
  // The post's own query, so that the row follows an edit or a deletion on another screen.
  const post = useQuery({ ...getPostQueryOptions(firestore, targetId), enabled: isPost }).data;
  const otherTarget = useQuery({
    queryKey: ['notificationTarget', targetType, targetId, version],
    queryFn: () => fetchNotificationTarget(firestore, notification),
    enabled: !isPost,
    staleTime: MINUTE_MS,
  }).data;
  return isPost ? post && { excerpt: post.title, post } : otherTarget;
}

export function useMarkNotificationRead(): (notification: AppNotification) => void {
  const { firestore } = useServices();
  const { mutate } = useMutation({
    mutationFn: (notification: AppNotification) => markNotificationsRead(firestore, [notification]),
    // The row shows as unread again.
    meta: { isErrorShownInline: true },
  });
  return (notification) => {
    if (!notification.read) mutate(notification);
  };
}

export function useMarkAllNotificationsRead(): { markAllRead: () => void; isPending: boolean } {
  const { firestore } = useServices();
  const profileId = useActiveProfile().id;
  const { mutate, isPending } = useMutation({
    mutationFn: () => markAllNotificationsRead(firestore, profileId),
  });
  return { markAllRead: mutate, isPending };
}
