import { useMutation } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getInvisibleProfileIds } from '@domain/block';
import type { AppNotification } from '@domain/notification';
import type { Profile } from '@domain/profile';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData, useActiveProfile } from '@/contexts/SessionContext';
import { fetchNotificationTarget } from '@/database/notificationTargets';
import { fetchProfile } from '@/database/profiles';
import { useIsAppActive } from '@/hooks/connectivity/useIsAppActive';
import { localUserEntry } from '@/hooks/session/localUserData';
import { describeNotification, getNotificationPath } from './notificationContent';

type AlertRequest = { notification: AppNotification; recipient: Profile };

/** Equal for the listener's and the push's copy, and for one post near several own profiles. */
function getDeduplicationKey({ id, kind, targetId, createdAt }: AppNotification): string {
  return kind === 'nearby_post' ? targetId : `${id}:${createdAt}`;
}

/** Displays a notification once, unless its actor is blocked or its conversation is on screen. */
export function useDisplayAlert(): (notification: AppNotification) => void {
  const { t } = useTranslation();
  const { alerts, firestore, localStore } = useServices();
  const { account, profiles, blockList } = useAccountData();
  const activeProfileId = useActiveProfile().id;
  const pathname = usePathname();
  const isAppActive = useIsAppActive();
  const handledKeysRef = useRef(new Set<string>());

  const { mutate } = useMutation({
    async mutationFn({ notification, recipient }: AlertRequest) {
      const [actor, target] = await Promise.all([
        fetchProfile(firestore, notification.actorProfileId),
        fetchNotificationTarget(firestore, notification),
      ]);
      const hasSignedOut = localStore.read(localUserEntry)?.userId !== account.id;
      if (!actor || !target || hasSignedOut) return;
      await alerts.display({
        notification,
        title: describeNotification(notification, actor, t),
        subtitle: t('notifications.forProfile', { name: recipient.name }),
        body: target.excerpt,
        channelName: t('notifications.title'),
      });
    },
    // The bell and the list show the notification even when its alert fails.
    meta: { isErrorShownInline: true },
  });

  function isConversationOnScreen(notification: AppNotification): boolean {
    return (
      isAppActive &&
      notification.kind === 'message' &&
      notification.recipientProfileId === activeProfileId &&
      getNotificationPath(notification) === pathname
    );
  }

  return (notification) => {
    const { recipientProfileId, actorProfileId } = notification;
    const recipient = profiles.find(({ id }) => id === recipientProfileId);
    const isBlocked = getInvisibleProfileIds(blockList, recipientProfileId).has(actorProfileId);
    const key = getDeduplicationKey(notification);
    if (!recipient || isBlocked || handledKeysRef.current.has(key)) return;

    handledKeysRef.current.add(key);
    if (!isConversationOnScreen(notification)) mutate({ notification, recipient });
  };
}
