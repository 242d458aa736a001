import { router, usePathname, useSegments } from 'expo-router';
import type { AppNotification } from '@domain/notification';
import { useAccountData, useActiveProfile } from '@/contexts/SessionContext';
import { useSwitchProfile } from '@/hooks/session/useSwitchProfile';
import { returnToTabs } from '@/utils/navigation';
import { getNotificationPath } from './notificationContent';
import { useMarkNotificationRead } from './notificationQueries';

/** Marks the notification read and opens its target as the profile that received it. */
export function useOpenNotification(): (notification: AppNotification) => void {
  const { profileIds } = useAccountData().account;
  const activeProfileId = useActiveProfile().id;
  const pathname = usePathname();
  const isInMainStack = useSegments()[0] === '(main)';
  const switchProfile = useSwitchProfile();
  const markNotificationRead = useMarkNotificationRead();

  return (notification) => {
    const { recipientProfileId } = notification;
    // An alert can outlast its profile, and a push can reach the device's next account.
    if (!profileIds.includes(recipientProfileId)) return;
    markNotificationRead(notification);

    const isForOtherProfile = recipientProfileId !== activeProfileId;
    // From a root screen such as /support, navigating would mount a second main stack above it.
    if (isForOtherProfile || !isInMainStack) returnToTabs();
    if (isForOtherProfile) switchProfile(recipientProfileId);
    const path = getNotificationPath(notification);
    if (isForOtherProfile || path !== pathname) router.navigate(path);
  };
}
