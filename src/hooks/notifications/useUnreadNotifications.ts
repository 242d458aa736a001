import type { AppNotification } from '@domain/notification';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { subscribeToUnreadNotifications } from '@/database/notifications';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useIsProfileVisible } from '@/hooks/session/useIsProfileVisible';

/** The active profile's newest unread notifications, including those from blocked profiles. */
export function useUnreadNotifications(): AppNotification[] | undefined {
  const { firestore } = useServices();
  const profileId = useActiveProfile().id;
  return useLiveQuery<AppNotification[]>({
    queryKey: ['unreadNotifications', profileId],
    subscribe: (observer) => subscribeToUnreadNotifications(firestore, profileId, observer),
  }).data;
}

export function useUnreadNotificationCount(): number {
  const isProfileVisible = useIsProfileVisible();
  const notifications = useUnreadNotifications() ?? [];
  return notifications.filter(({ actorProfileId }) => isProfileVisible(actorProfileId)).length;
}
