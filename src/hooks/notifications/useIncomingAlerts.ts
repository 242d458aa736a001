import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AppNotification } from '@domain/notification';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData, useActiveProfile } from '@/contexts/SessionContext';
import { subscribeToNewNotifications } from '@/database/notifications';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useDisplayAlert } from './useDisplayAlert';

/** Alerts for what any of the account's profiles receives from now on, until it is read. */
export function useIncomingAlerts(): void {
  const { alerts, firestore, push, reportError } = useServices();
  const { profileIds } = useAccountData().account;
  const activeProfileId = useActiveProfile().id;
  const displayAlert = useDisplayAlert();
  const [startedAt] = useState(Date.now);
  const previousIdsRef = useRef<string[]>([]);
  const { data: unreadNotifications } = useLiveQuery<AppNotification[]>({
    queryKey: ['newNotifications', profileIds, startedAt],
    subscribe: (observer) =>
      subscribeToNewNotifications(firestore, profileIds, startedAt, observer),
  });

  const syncAlerts = useEffectEvent((notifications: AppNotification[]) => {
    const unreadIds = notifications.map(({ id }) => id);
    const readIds = previousIdsRef.current.filter((id) => !unreadIds.includes(id));
    previousIdsRef.current = unreadIds;
    readIds.forEach((id) => alerts.cancel(id).catch(reportError));

    // The active profile goes first, so that a post's one alert opens without a profile switch.
    const isForActiveProfile = (item: AppNotification): boolean =>
      item.recipientProfileId === activeProfileId;
    notifications.filter(isForActiveProfile).forEach(displayAlert);
    notifications.filter((item) => !isForActiveProfile(item)).forEach(displayAlert);
  });
  useEffect(() => {
    if (unreadNotifications) syncAlerts(unreadNotifications);
  }, [unreadNotifications]);

  const handlePush = useEffectEvent(displayAlert);
  useEffect(() => push.onReceive((notification) => handlePush(notification)), [push]);
}
